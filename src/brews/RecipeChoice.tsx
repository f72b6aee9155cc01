import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { differences } from '../domain/differences';
import { copyOf } from '../domain/prefill';
import type { Cup, RecipeWithGear } from '../domain/records';
import { setupOf } from '../domain/setup';
import type { SetupDraft } from '../domain/setupDraft';
import { canUndo, withFill, withUndo } from '../domain/setupEdits';
import { t } from '../i18n';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectRecipeChoices } from '../store/labels';
import { findRecipeWithGear, selectUnitsAndGear } from '../store/selectors';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Select } from '../ui/Select';
import { useEditSetup, useSetup, useTakeOffer } from '../widgets/setupForm';
import { useField } from './brewFields';

type Props = { recipe?: RecipeWithGear; saved?: Cup };

/** Choosing a recipe fills a new cup. A `saved` cup keeps what was recorded, with the recipe's settings a tap away. */
export function RecipeChoice({ recipe, saved }: Props) {
  const store = useAppStore();
  const field = useField('recipeId');
  const choices = useAppSelector(selectRecipeChoices);
  const options = useMemo(() => [{ value: '', label: t('brew.noRecipe') }, ...choices], [choices]);
  const edit = useEditSetup();

  function choose(id: string) {
    const state = store.getState();
    const chosen = findRecipeWithGear(state.diary, id);
    field.onChange(id);
    if (chosen && !saved) edit((draft) => withFill(draft, copyOf(chosen, selectUnitsAndGear(state))));
  }

  const isAnother = saved && recipe?.recipe.id !== saved.brew.recipeId;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Select
          caption="inside"
          label={t('field.recipe')}
          options={options}
          value={field.value}
          onChange={choose}
        />
      </View>
      <FillAction onOffer={isAnother ? recipe : undefined} />
    </View>
  );
}

/** Undo, once a recipe or an earlier cup has replaced an entry; else the way to a recipe that is on offer. */
function FillAction({ onOffer }: { onOffer?: RecipeWithGear }) {
  const { draft, reading } = useSetup();
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const takeOffer = useTakeOffer();
  if (canUndo(draft)) return <UndoChip />;
  if (!onOffer || differences(setupOf(onOffer), reading.setup, unitsAndGear).length === 0) return null;
  return (
    <Chip
      label={t('brew.useRecipe')}
      onPress={() => takeOffer((present) => withFill(present, copyOf(onOffer, unitsAndGear)))}
    />
  );
}

const UndoChip = memo(function UndoChip() {
  const takeOffer = useTakeOffer();
  const { onChange: setRecipe } = useField('recipeId');
  function undo(draft: SetupDraft) {
    const undone = withUndo(draft);
    if (draft.memory.broughtRecipe && !undone.memory.broughtRecipe) setRecipe('');
    return undone;
  }
  return (
    <Chip icon="again" label={t('action.undo')} hint={t('brew.undoHint')} onPress={() => takeOffer(undo)} />
  );
});
