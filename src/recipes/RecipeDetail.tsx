import { changeSummary } from '../domain/comparison';
import { revisionsOf } from '../domain/lineage';
import type { RecipeSetup } from '../domain/prefill';
import { t } from '../i18n';
import { deleteRecipe } from '../store/deleteCommands';
import { useAppDispatch, useAppSelector, useCupsOf, useRecipeSetup } from '../store/hooks';
import { amend } from '../store/saveCommands';
import { selectUnitsAndGear, selectRecipes } from '../store/selectors';
import { Button } from '../ui/Button';
import { Card, layout, Wrap } from '../ui/layout';
import { List, section } from '../ui/List';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { reportFailure } from '../ui/toast';
import { cupSection } from '../widgets/cupRows';
import { DetailScreen, DetailTitle } from '../widgets/DetailScreen';
import { Absent, useParams } from '../widgets/opening';
import { RecipeRow } from '../widgets/RecipeRow';
import { SetupCard } from '../widgets/SetupCard';
import { TasteCard } from '../widgets/TasteCard';
import { brewThis, compare, revise } from '../widgets/routes';
import { STATUS_OPTIONS } from './statusOptions';

export function RecipeDetail() {
  const recipe = useRecipeSetup(useParams().id);
  return recipe ? <RecipePage recipe={recipe} /> : <Absent />;
}

function RecipePage({ recipe }: { recipe: RecipeSetup }) {
  const { id } = recipe;
  const dispatch = useAppDispatch();
  const cups = useCupsOf('recipe', id);
  const book = useAppSelector(selectRecipes);
  const parent = book.filter((other) => other.id === recipe.parentRecipeId);

  const header = (
    <>
      <DetailTitle name={recipe.name} caption={t(`method.${recipe.method}`)} />
      <SetupCard setup={recipe} />
      <Button icon="cup" label={t('action.brewThis')} onPress={() => brewThis(id)} />
      <Wrap>
        <Button kind="soft" label={t('action.revise')} onPress={() => revise(id)} style={layout.grow} />
        <Button
          kind="soft"
          label={t('action.compare')}
          onPress={() => compare({ a: id })}
          style={layout.grow}
        />
      </Wrap>
      {recipe.steps && (
        <Card title={t('field.steps')}>
          <Text selectable>{recipe.steps}</Text>
        </Card>
      )}
      <Card>
        <Select
          label={t('field.status')}
          value={recipe.status}
          options={STATUS_OPTIONS}
          onChange={(status) => void reportFailure(dispatch(amend('recipes', recipe.recipe, { status })))}
        />
      </Card>
      <TasteCard cups={cups} />
    </>
  );
  const relatives = (relation: Relation, recipes: typeof book) =>
    section(relation, recipes, {
      title: t(`recipe.${relation}`),
      key: (relative) => relative.id,
      render: (relative) => <RelativeRow id={relative.id} relation={relation} of={recipe} />,
    });

  return (
    <DetailScreen
      kind="recipes"
      id={id}
      consequence={cups && t('recipe.deleteBody', { count: cups.length })}
      deletion={deleteRecipe(id)}
    >
      <List
        header={header}
        sections={[
          relatives('parent', parent),
          relatives('revisions', revisionsOf(recipe, book)),
          cupSection(cups, recipe),
        ]}
      />
    </DetailScreen>
  );
}

type Relation = 'parent' | 'revisions';

/** A change always reads from the older recipe to its revision. */
function RelativeRow({ id, relation, of }: { id: string; relation: Relation; of: RecipeSetup }) {
  const relative = useRecipeSetup(id);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  if (!relative) return null;
  const isParent = relation === 'parent';
  const changes = isParent
    ? changeSummary(relative, of, unitsAndGear)
    : changeSummary(of, relative, unitsAndGear);
  const note = isParent ? t('recipe.changedSince', { changes }) : changes;
  return <RecipeRow recipe={relative} note={changes ? note : t('change.same')} />;
}
