import type { Recipe } from '../domain/records';
import { joined, ratioText } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectRecipeTallies } from '../store/selectors';
import { section } from '../ui/List';
import { RowCard } from '../ui/RowCard';
import { AverageTag } from './ScoreTag';
import { openRecord } from './routes';

export function RecipeRow({ recipe, note }: { recipe: Recipe; note?: string }) {
  const tally = useAppSelector((state) => selectRecipeTallies(state)?.get(recipe.id));
  return (
    <RowCard
      title={recipe.name}
      note={note}
      lines={[joined([t(`method.${recipe.method}`), ratioText(recipe), t(`status.${recipe.status}`)])]}
      trailing={<AverageTag tally={tally} />}
      onPress={() => openRecord('recipes', recipe.id)}
    />
  );
}

export const recipeSection = (recipes: readonly Recipe[], title?: string) =>
  section('recipe', recipes, {
    title,
    key: ({ id }) => id,
    render: (recipe) => <RecipeRow recipe={recipe} />,
  });
