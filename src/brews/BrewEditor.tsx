import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { setupOf } from '../domain/comparison';
import { brewForm, type BrewDraft } from '../domain/forms';
import { blankSetup, copyOf, newBrewDraft, savedBrewDraft, type RecipeSetup } from '../domain/prefill';
import type { Cup } from '../domain/records';
import { t } from '../i18n';
import { find } from '../store/diary';
import { useAppStore, useCup, useRecipeSetup } from '../store/hooks';
import { saveBrew } from '../store/saveCommands';
import { selectUnitsAndGear } from '../store/selectors';
import type { State } from '../store/state';
import { Editor } from '../ui/Editor';
import { FormDate, FormInput } from '../ui/formFields';
import { BelowTheFold, Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { GearSelect } from '../widgets/GearSelect';
import { Absent, useAsOpened, useParams } from '../widgets/opening';
import { ParameterFields } from '../widgets/ParameterFields';
import { BeanChoice } from './BeanChoice';
import { LastCupOffer } from './LastCupOffer';
import { RecipeChoice } from './RecipeChoice';
import { OverallScore, TasteSliders } from './scoreFields';

function freshDraft(state: State, again?: Cup, recipe?: RecipeSetup): BrewDraft {
  const unitsAndGear = selectUnitsAndGear(state);
  const last = again ?? state.diary.timeline[0];
  const source = again ? setupOf(again) : recipe;
  return newBrewDraft(
    source ? copyOf(source, unitsAndGear) : blankSetup(unitsAndGear, last),
    find(state.diary, 'beans', last?.brew.beanId),
    again ? find(state.diary, 'recipes', again.brew.recipeId) : recipe,
  );
}

export function BrewEditor() {
  const params = useParams<'id' | 'again' | 'recipe'>();
  const store = useAppStore();
  const cup = useAsOpened(useCup(params.id ?? params.again));
  const recipe = useRecipeSetup(params.recipe);
  if ((params.id ?? params.again) && !cup) return <Absent />;
  const opened = params.id ? cup : undefined;
  return (
    <Editor
      title={t(opened ? 'brew.edit' : 'brew.new')}
      home="/"
      schema={brewForm}
      draft={() =>
        opened
          ? savedBrewDraft(opened, selectUnitsAndGear(store.getState()))
          : freshDraft(store.getState(), cup, recipe)
      }
      save={(values) => store.dispatch(saveBrew(values, opened))}
      afterSave={opened ? undefined : () => router.dismissTo('/')}
    >
      <BrewFields opened={opened} />
    </Editor>
  );
}

function BrewFields({ opened }: { opened?: Cup }) {
  const recipe = useRecipeSetup(useWatch<BrewDraft, 'recipeId'>({ name: 'recipeId' }));

  return (
    <>
      <Card>
        <BeanChoice openedWith={opened?.brew.beanId} />
        <RecipeChoice recipe={recipe} />
        {recipe && !opened && <LastCupOffer recipe={recipe} />}
      </Card>
      <OverallScore />
      <ParameterFields recipe={recipe} />
      {recipe?.steps && (
        <Card title={t('field.steps')}>
          <Text>{recipe.steps}</Text>
        </Card>
      )}
      <BelowTheFold>
        <TasteSliders />
        <GearSelect recipe={recipe} />
        <Card>
          <FormInput name="notes" kind="notes" label={t('field.notes')} />
          <FormDate name="brewedAt" kind="moment" label={t('field.brewedAt')} />
        </Card>
      </BelowTheFold>
    </>
  );
}
