import { useMemo } from 'react';
import { lastCup } from '../domain/bag';
import { brewForm, type BrewDraft } from '../domain/forms';
import { blankSetup, copyOf, newBrewDraft, resumedSetup, savedBrewDraft } from '../domain/prefill';
import type { Cup, RecipeWithGear } from '../domain/records';
import { setupOf } from '../domain/setup';
import { t } from '../i18n';
import { cupsOfRecipe, find } from '../store/diary';
import { useAppSelector, useCup, useRecipeWithGear } from '../store/hooks';
import { saveBrew } from '../store/saveCommands';
import { selectUnitsAndGear } from '../store/selectors';
import type { State } from '../store/state';
import { BelowTheFold, Card } from '../ui/layout';
import { GearSelect } from '../widgets/GearSelect';
import { Absent, useAsOpened, useCanOpen, useParams } from '../widgets/opening';
import { ParameterFields } from '../widgets/ParameterFields';
import { RecordEditor } from '../widgets/RecordEditor';
import { showHome } from '../widgets/routes';
import { SetupReader } from '../widgets/setupForm';
import { BeanChoice } from './BeanChoice';
import { FormDate, FormInput, useField } from './brewFields';
import { CupOffers } from './CupOffers';
import { OverallScore } from './OverallScore';
import { RecipeChoice } from './RecipeChoice';
import { RecipeSteps } from './RecipeSteps';
import { TasteSliders } from './TasteSliders';

function freshDraft(state: State, again?: Cup, recipe?: RecipeWithGear): BrewDraft {
  const { diary, units } = state;
  const beanOf = (cup?: Cup) => find(diary, 'beans', cup?.brew.beanId);
  const copy = (source: Cup | RecipeWithGear) => copyOf(source, selectUnitsAndGear(state));
  if (again) return newBrewDraft(copy(again), beanOf(again), find(diary, 'recipes', again.brew.recipeId));
  const last = lastCup(diary.timeline);
  if (!recipe) return newBrewDraft(blankSetup(units, last), beanOf(last));
  const beans = [lastCup(cupsOfRecipe(diary, recipe.recipe.id)), last].map(beanOf);
  return newBrewDraft(
    copy(recipe),
    beans.find((bean) => bean && !bean.finished),
    recipe.recipe,
  );
}

function resumed(draft: BrewDraft, state: State, isSaved: boolean): BrewDraft {
  const setup = resumedSetup(draft.setup, isSaved, selectUnitsAndGear(state));
  if (isSaved) return { ...draft, setup };
  const beanId = find(state.diary, 'beans', draft.beanId)?.id ?? '';
  return { ...draft, setup, beanId, recipeId: find(state.diary, 'recipes', draft.recipeId)?.id ?? '' };
}

export function BrewEditor() {
  const {
    id,
    again,
    recipe: recipeId,
    kept,
    first,
  } = useParams<'id' | 'again' | 'recipe' | 'kept' | 'first'>();
  const cup = useAsOpened(useCup(id ?? again));
  const recipe = useRecipeWithGear(recipeId);
  const saved = id ? cup : undefined;
  const schema = useMemo(() => brewForm(saved?.brew), [saved]);
  // The bean last used with a recipe may be among the cups that are still being read.
  const knowsBean = useAppSelector(({ diary }) => !recipeId || cupsOfRecipe(diary, recipeId).length > 0);
  const canOpen = useCanOpen(knowsBean && (!again || cup !== undefined));
  if ((id && !cup) || !canOpen) return <Absent />;
  return (
    <RecordEditor
      kind="brews"
      params={{ id, again, recipe: recipeId, kept }}
      title={t(saved ? 'brew.edit' : 'brew.new')}
      schema={schema}
      draft={(state) => (saved ? savedBrewDraft(saved, state.units) : freshDraft(state, cup, recipe))}
      resume={(draft, state) => resumed(draft, state, Boolean(saved))}
      save={(values, key) => saveBrew(values, saved, key)}
      afterSave={saved ? undefined : () => showHome('brews')}
      keepsForLater={!saved}
    >
      <SetupReader>
        <BrewFields saved={saved} sourceBeanId={cup?.brew.beanId} tasteFirst={first === 'taste'} />
      </SetupReader>
    </RecordEditor>
  );
}

type FieldsProps = { saved?: Cup; sourceBeanId?: string; tasteFirst: boolean };

function BrewFields({ saved, sourceBeanId, tasteFirst }: FieldsProps) {
  const chosen = useRecipeWithGear(useField('recipeId').value);
  const setup = useMemo(() => chosen && setupOf(chosen), [chosen]);
  return (
    <>
      {tasteFirst && <TasteSliders />}
      <Card compact>
        <BeanChoice sourceId={sourceBeanId} isSaved={Boolean(saved)} />
        <RecipeChoice recipe={chosen} saved={saved} />
        {!saved && <CupOffers recipeId={chosen?.recipe.id ?? null} />}
      </Card>
      {/* Above the parameters, where the keypad does not cover it while the time is typed. */}
      <OverallScore />
      <ParameterFields recipe={setup} />
      <BelowTheFold>
        {chosen?.recipe.steps && <RecipeSteps recipe={chosen.recipe} steps={chosen.recipe.steps} />}
        {!tasteFirst && <TasteSliders />}
        <GearSelect recipe={setup} />
        <Card>
          <FormInput name="notes" kind="notes" label={t('field.notes')} />
          <FormDate name="brewedAt" kind="moment" label={t('field.brewedAt')} />
        </Card>
      </BelowTheFold>
    </>
  );
}
