import { StyleSheet, View } from 'react-native';
import { changeText, comparedText } from '../domain/changeWording';
import { COMPARED_FIELDS, differences } from '../domain/differences';
import type { Setup } from '../domain/setup';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/theme';

export function DifferenceTable({ older, newer }: { older: Setup; newer: Setup }) {
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const found = differences(older, newer, unitsAndGear);
  return COMPARED_FIELDS.map((field) => {
    const differs = found.includes(field);
    return (
      <TableRow
        key={field}
        testID={`compare-row-${field}`}
        label={t(`field.${field}`)}
        values={[comparedText(field, older, unitsAndGear), comparedText(field, newer, unitsAndGear)]}
        differs={differs}
        change={differs ? changeText(field, older, newer, unitsAndGear) : undefined}
      />
    );
  });
}

type RowProps = {
  label: string;
  values: [older: string, newer: string];
  differs?: boolean;
  change?: string;
  testID?: string;
};

/** A difference stands by the newer value. */
export function TableRow({ label, values: [older, newer], differs, change, testID }: RowProps) {
  const spoken = [older, newer, change, differs && t('compare.differs')].filter(Boolean).join(', ');
  const variant = differs ? 'strong' : 'body';
  return (
    <View
      accessible
      role="group"
      testID={testID}
      aria-label={t('labelled', { label, value: spoken })}
      style={[styles.row, differs && styles.differs]}
    >
      <Text variant="small">{label}</Text>
      <View style={columns.pair}>
        <Text variant={variant} style={columns.one}>
          {older}
        </Text>
        <View style={[columns.one, styles.newer]}>
          <Text variant={variant}>{newer}</Text>
          {differs && (
            <Text variant="label" tone="accent">
              {change ?? t('compare.differs')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

export const columns = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  one: { flex: 1, minWidth: 0 },
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.hair, borderRadius: radius.tag },
  newer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  differs: { backgroundColor: color.highlight },
});
