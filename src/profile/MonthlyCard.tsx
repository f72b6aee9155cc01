import { StyleSheet, View } from 'react-native';
import { monthText } from '../domain/dates';
import { RANGE } from '../domain/limits';
import type { Cup } from '../domain/records';
import { monthlyTallies } from '../domain/profile';
import { meanOf, meanText } from '../domain/statistics';
import { ATTRIBUTES } from '../domain/vocabulary';
import { t } from '../i18n';
import { Card, layout } from '../ui/layout';
import { LineChart } from '../ui/LineChart';
import { Text } from '../ui/Text';

/** One line per attribute, each in its own band: six lines in one frame cannot be told apart over years. */
export function MonthlyCard({ cups }: { cups: readonly Cup[] }) {
  const months = monthlyTallies(cups).map(([month, tally]) => ({ month, tally, name: monthText(month) }));
  const ends = [...new Set([months[0]?.name, months.at(-1)?.name])];
  return (
    <Card title={t('profile.monthly')}>
      <Text variant="caption">{t('profile.monthlyNote')}</Text>
      {ATTRIBUTES.map((attribute) => {
        const label = t(`attribute.${attribute}`);
        const values = months.map(({ name, tally }) => `${name} ${meanText(tally, attribute)}`);
        return (
          <View key={attribute} style={layout.tight}>
            <View style={styles.ends}>
              <Text variant="label">{label}</Text>
              <Text variant="label" tone="accent">
                {meanText(months.at(-1)?.tally, attribute)}
              </Text>
            </View>
            <LineChart
              range={RANGE.score}
              points={months.map(({ month, tally }) => ({ x: month, y: meanOf(tally, attribute) }))}
              description={t('labelled', { label, value: values.reverse().join(', ') })}
            />
            <View aria-hidden style={[styles.ends, ends.length === 1 && styles.middle]}>
              {ends.map((name) => (
                <Text key={name} variant="small">
                  {name}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  middle: { justifyContent: 'center' },
});
