import type { Recipe } from '../domain/records';
import { scaledSteps } from '../domain/steps';
import { t } from '../i18n';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { useSetup } from '../widgets/setupForm';

export function RecipeSteps({ recipe, steps }: { recipe: Recipe; steps: string }) {
  const { draft, reading } = useSetup();
  return (
    <Card title={t('field.steps')}>
      <Text>{scaledSteps(steps, recipe, reading.setup, draft.units)}</Text>
    </Card>
  );
}
