import { recipeForm, type RecipeDraft } from '../domain/forms';
import {
  blankSetup,
  newRecipeDraft,
  recipeDraftFromCup,
  resumedSetup,
  revisionDraft,
  savedRecipeDraft,
} from '../domain/prefill';
import { t } from '../i18n';
import { find } from '../store/diary';
import { useCup, useRecipeWithGear } from '../store/hooks';
import { saveRecipe } from '../store/saveCommands';
import { selectRecipes, selectUnitsAndGear } from '../store/selectors';
import type { State } from '../store/state';
import { formFields } from '../ui/formFields';
import { Card } from '../ui/layout';
import { GearSelect } from '../widgets/GearSelect';
import { Absent, useAsOpened, useCanOpen, useParams } from '../widgets/opening';
import { ParameterFields } from '../widgets/ParameterFields';
import { RecordEditor } from '../widgets/RecordEditor';
import { showInstead } from '../widgets/routes';
import { SetupReader } from '../widgets/setupForm';
import { STATUS_OPTIONS } from './statusOptions';

const { FormInput, FormSelect } = formFields<RecipeDraft>();

export function RecipeEditor() {
  const { id, revise, brew } = useParams<'id' | 'revise' | 'brew'>();
  const source = useAsOpened(useRecipeWithGear(id ?? revise));
  const cup = useAsOpened(useCup(brew));
  const canOpen = useCanOpen(!brew || cup !== undefined);
  if ((id && !source) || !canOpen) return <Absent />;
  const opened = id ? source : undefined;

  function draft(state: State): RecipeDraft {
    const [unitsAndGear, book] = [selectUnitsAndGear(state), selectRecipes(state)];
    if (opened) return savedRecipeDraft(opened, state.units);
    if (source) return revisionDraft(source, book, unitsAndGear);
    if (!cup) return newRecipeDraft(blankSetup(state.units));
    const bean = find(state.diary, 'beans', cup.brew.beanId);
    const parent = find(state.diary, 'recipes', cup.brew.recipeId);
    return recipeDraftFromCup(cup, { bean, parent, book }, unitsAndGear);
  }

  return (
    <RecordEditor
      kind="recipes"
      params={{ id, revise, brew }}
      title={t(opened ? 'recipe.edit' : 'recipe.new')}
      schema={recipeForm}
      draft={draft}
      resume={(values, state) => ({
        ...values,
        setup: resumedSetup(values.setup, Boolean(opened), selectUnitsAndGear(state)),
      })}
      save={(values, key) => saveRecipe(values, { opened, brewId: cup?.brew.id }, key)}
      // A recipe made from another page opens, since going back would not show it.
      afterSave={(revise ?? brew) ? (savedId) => showInstead('recipes', savedId) : undefined}
    >
      <Card>
        <FormInput name="name" label={t('field.name')} />
      </Card>
      <SetupReader>
        <ParameterFields />
        <GearSelect />
      </SetupReader>
      <Card>
        <FormInput name="steps" kind="notes" label={t('field.steps')} />
        <FormSelect name="status" label={t('field.status')} options={STATUS_OPTIONS} />
      </Card>
    </RecordEditor>
  );
}
