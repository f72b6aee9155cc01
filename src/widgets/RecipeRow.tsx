import type { Recipe } from '../domain/records';
import { joined, ratioText } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectRecipeRowExtras } from '../store/labels';
import { selectRecipeTallies } from '../store/selectors';
import { section } from '../ui/List';
import { RowCard } from '../ui/RowCard';
import { METHOD_ICONS } from './methodIcons';
import { AverageTag } from './ScoreTag';
import { openRecord } from './routes';

function RecipeRow({ recipe }: { recipe: Recipe }) {
  const extra = useAppSelector((state) => selectRecipeRowExtras(state).get(recipe.id));
  const tally = useAppSelector((state) => selectRecipeTallies(state)?.get(recipe.id));
  return (
    <RowCard
      icon={METHOD_ICONS[recipe.method]}
      title={recipe.name}
      lines={[joined([t(`method.${recipe.method}`), ratioText(recipe), t(`status.${recipe.status}`)]), extra]}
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
