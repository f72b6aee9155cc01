import { memo } from 'react';
import { t } from '../i18n';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';

export const StepsCard = memo(function StepsCard({ steps }: { steps: string }) {
  return (
    <Card title={t('field.steps')}>
      <Text selectable>{steps}</Text>
    </Card>
  );
});
