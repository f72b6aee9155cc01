import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGE, SCORES } from '../domain/limits';
import { t } from '../i18n';
import { Field } from '../ui/Field';
import { Card, layout, Wrap } from '../ui/layout';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { color, radius, size, space } from '../ui/theme';
import { useField } from './brewFields';

export function OverallScore() {
  const { value, onChange, problem } = useField('overall');
  return (
    <Card compact>
      <Field problem={problem}>
        <Wrap style={styles.row}>
          <Text variant="label" aria-hidden style={layout.grow}>
            {t('field.overall')}
          </Text>
          <View style={styles.scores}>
            {SCORES.map((score) => (
              <Score key={score} score={score} chosen={score === value} onChoose={onChange} />
            ))}
          </View>
        </Wrap>
      </Field>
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
  row: { alignItems: 'center' },
  scores: { flexDirection: 'row', gap: space.xs, flexBasis: size.wideControl, flexGrow: 1 },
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
