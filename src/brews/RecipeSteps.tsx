import type { Recipe } from '../domain/records';
import { scaledSteps } from '../domain/steps';
import { useSetup } from '../widgets/setupForm';
import { StepsCard } from '../widgets/StepsCard';

export function RecipeSteps({ recipe, steps }: { recipe: Recipe; steps: string }) {
  const { draft, reading } = useSetup();
  return <StepsCard steps={scaledSteps(steps, recipe, reading.setup, draft.units)} />;
}
