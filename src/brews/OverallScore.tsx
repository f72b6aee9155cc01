import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RANGE, SCORES } from '../domain/limits';
import { t } from '../i18n';
import { Card } from '../ui/layout';
import { Press } from '../ui/Press';
import { SettingRow } from '../ui/SettingRow';
import { Text } from '../ui/Text';
import { color, radius, size } from '../ui/theme';
import { useField } from './brewFields';

export function OverallScore() {
  const { value, onChange, problem } = useField('overall');
  return (
    <Card compact>
      <SettingRow label={t('field.overall')} problem={problem} least={size.wideControl}>
        {SCORES.map((score) => (
          <Score key={score} score={score} chosen={score === value} onChoose={onChange} />
        ))}
      </SettingRow>
    </Card>
  );
}

type ScoreProps = { score: number; chosen: boolean; onChoose: (score: number) => void };

const Score = memo(function Score({ score, chosen, onChoose }: ScoreProps) {
  return (
    <Press
      aria-label={t('taste.score', { label: t('field.overall'), score, max: RANGE.score.max })}
      selected={chosen}
      style={[styles.score, chosen && styles.chosen]}
      onPress={() => {
        onChoose(score);
        void selectionAsync();
      }}
    >
      <Text variant="figure" tone={chosen ? 'card' : 'text'}>
        {score}
      </Text>
    </Press>
  );
});

const styles = StyleSheet.create({
  score: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.page,
  },
  chosen: { backgroundColor: color.accent },
});
