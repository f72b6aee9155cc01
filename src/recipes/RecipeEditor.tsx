import { router } from 'expo-router';
import { recipeForm, type RecipeDraft } from '../domain/forms';
import {
  blankSetup,
  newRecipeDraft,
  recipeDraftFromCup,
  revisionDraft,
  savedRecipeDraft,
} from '../domain/prefill';
import { t } from '../i18n';
import { find } from '../store/diary';
import { useAppStore, useCup, useRecipeSetup } from '../store/hooks';
import { saveRecipe } from '../store/saveCommands';
import { selectUnitsAndGear, selectRecipes } from '../store/selectors';
import { Editor } from '../ui/Editor';
import { FormInput, FormSelect } from '../ui/formFields';
import { Card } from '../ui/layout';
import { GearSelect } from '../widgets/GearSelect';
import { Absent, useAsOpened, useParams } from '../widgets/opening';
import { ParameterFields } from '../widgets/ParameterFields';
import { STATUS_OPTIONS } from './statusOptions';

export function RecipeEditor() {
  const params = useParams<'id' | 'revise' | 'brew'>();
  const store = useAppStore();
  const recipe = useAsOpened(useRecipeSetup(params.id ?? params.revise));
  const cup = useAsOpened(useCup(params.brew));
  if (((params.id ?? params.revise) && !recipe) || (params.brew && !cup)) return <Absent />;
  const opened = params.id ? recipe : undefined;

  function draft(): RecipeDraft {
    const state = store.getState();
    const [unitsAndGear, book] = [selectUnitsAndGear(state), selectRecipes(state)];
    if (opened) return savedRecipeDraft(opened, unitsAndGear);
    if (recipe) return revisionDraft(recipe, book, unitsAndGear);
    if (!cup) return newRecipeDraft(blankSetup(unitsAndGear));
    const bean = find(state.diary, 'beans', cup.brew.beanId);
    const parent = find(state.diary, 'recipes', cup.brew.recipeId);
    return recipeDraftFromCup(cup, { bean, parent, book }, unitsAndGear);
  }

  // A recipe made from another page opens, since going back would not show it.
  const isDerived = !opened && Boolean(recipe ?? cup);
  return (
    <Editor
      title={t(opened ? 'recipe.edit' : 'recipe.new')}
      home="/recipes"
      schema={recipeForm}
      draft={draft}
      save={(values) => store.dispatch(saveRecipe(values, { opened, brewId: cup?.brew.id }))}
      afterSave={isDerived ? (id) => router.replace({ pathname: '/recipe/[id]', params: { id } }) : undefined}
    >
      <Card>
        <FormInput name="name" label={t('field.name')} />
      </Card>
      <ParameterFields />
      <GearSelect />
      <Card>
        <FormInput name="steps" kind="notes" label={t('field.steps')} />
        <FormSelect name="status" label={t('field.status')} options={STATUS_OPTIONS} />
      </Card>
    </Editor>
  );
}
