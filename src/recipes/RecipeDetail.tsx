import type { RecipeWithGear } from '../domain/records';
import { setupOf } from '../domain/setup';
import { t } from '../i18n';
import { deleteRecipe } from '../store/deleteCommands';
import { useCupsOf, useRecipeWithGear } from '../store/hooks';
import { Button } from '../ui/Button';
import { BelowTheFold, Card, layout, Wrap } from '../ui/layout';
import { List } from '../ui/List';
import { cupSection } from '../widgets/CupRow';
import { DetailScreen, DetailTitle } from '../widgets/DetailScreen';
import { Absent, useParams } from '../widgets/opening';
import { brewThis, compare, revise } from '../widgets/routes';
import { SetupCard } from '../widgets/SetupCard';
import { StepsCard } from '../widgets/StepsCard';
import { TasteCard } from '../widgets/TasteCard';
import { StatusSelect } from './StatusSelect';
import { VersionsCard } from './VersionsCard';

export function RecipeDetail() {
  const source = useRecipeWithGear(useParams().id);
  return source ? <RecipePage source={source} /> : <Absent />;
}

function RecipePage({ source }: { source: RecipeWithGear }) {
  const { recipe } = source;
  const { id } = recipe;
  const cups = useCupsOf('recipe', id);
  const header = (
    <>
      <DetailTitle name={recipe.name} caption={t(`method.${recipe.method}`)} />
      <SetupCard setup={setupOf(source)}>
        <Button icon="cup" label={t('action.brewThis')} onPress={() => brewThis(id)} />
      </SetupCard>
      <Wrap>
        <Button kind="soft" label={t('action.revise')} onPress={() => revise(id)} style={layout.grow} />
        <Button
          kind="soft"
          label={t('action.compare')}
          onPress={() => compare({ a: id })}
          style={layout.grow}
        />
      </Wrap>
      {recipe.steps && <StepsCard steps={recipe.steps} />}
      <VersionsCard recipe={recipe} />
      <BelowTheFold>
        <Card>
          <StatusSelect recipe={recipe} />
        </Card>
        <TasteCard cups={cups} />
      </BelowTheFold>
    </>
  );
  return (
    <DetailScreen
      kind="recipes"
      id={id}
      consequence={cups && t('recipe.deleteBody', { count: cups.length })}
      deletion={deleteRecipe(id)}
    >
      <List header={header} sections={[cupSection(cups, { on: 'recipe', recipe: source })]} />
    </DetailScreen>
  );
}
