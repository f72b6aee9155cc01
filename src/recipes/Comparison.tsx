import { StyleSheet, View } from 'react-native';
import {
  COMPARED_FIELDS,
  comparedText,
  differences,
  type ComparedField,
  type Difference,
} from '../domain/comparison';
import type { RecipeSetup } from '../domain/prefill';
import { emptyTally, type Tally } from '../domain/statistics';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear, selectRecipeTallies } from '../store/selectors';
import { Button } from '../ui/Button';
import { Card, layout, Wrap } from '../ui/layout';
import { Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/theme';
import { AverageTag } from '../widgets/ScoreTag';
import { TasteOverlay } from '../widgets/TasteRadar';
import { brewThis } from '../widgets/routes';

export function Comparison({ a, b }: { a: RecipeSetup; b: RecipeSetup }) {
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const tallies = useAppSelector(selectRecipeTallies);
  const found = differences(a, b, unitsAndGear);
  const tallyFor = ({ id }: RecipeSetup) => tallies?.get(id) ?? emptyTally();
  return (
    <>
      <Card style={styles.table}>
        <View style={styles.columns}>
          {[a, b].map((recipe, side) => (
            <ColumnHead key={side} recipe={recipe} tally={tallies && tallyFor(recipe)} />
          ))}
        </View>
        {COMPARED_FIELDS.map((field) => (
          <Row
            key={field}
            field={field}
            values={[comparedText(field, a, unitsAndGear), comparedText(field, b, unitsAndGear)]}
            difference={found.find((difference) => difference.field === field)}
          />
        ))}
        <View style={[styles.columns, styles.actions]}>
          {[a, b].map(({ id }, side) => (
            <Button
              key={side}
              label={t('action.brewThis')}
              onPress={() => brewThis(id)}
              style={layout.fill}
            />
          ))}
        </View>
      </Card>
      <Card title={t('taste.title')}>
        {tallies ? (
          <TasteOverlay profiles={[a, b].map((recipe) => ({ name: recipe.name, tally: tallyFor(recipe) }))} />
        ) : (
          <Loading />
        )}
      </Card>
    </>
  );
}

function ColumnHead({ recipe, tally }: { recipe: RecipeSetup; tally: Tally | null }) {
  return (
    <View accessible testID="compare-head" style={[styles.cell, styles.head]}>
      <Text variant="title">{recipe.name}</Text>
      <Text variant="caption">{t(`status.${recipe.status}`)}</Text>
      {tally && (
        <Wrap style={styles.figures}>
          <AverageTag tally={tally} />
          <Text variant="caption">{t('cups', { count: tally.count })}</Text>
        </Wrap>
      )}
    </View>
  );
}

type RowProps = { field: ComparedField; values: [string, string]; difference?: Difference };

function Row({ field, values, difference }: RowProps) {
  const label = t(`field.${field}`);
  const spoken = [...values, difference?.change, difference && t('compare.differs')]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="group"
      testID={`compare-row-${field}`}
      aria-label={t('labelled', { label, value: spoken })}
      style={[styles.columns, difference && styles.differs]}
    >
      {values.map((value, side) => (
        <View key={side} style={styles.cell}>
          <Text variant="small" tone={difference && 'accent'}>
            {side === 0 ? label : difference ? (difference.change ?? t('compare.differs')) : ' '}
          </Text>
          <Text variant={difference && field !== 'steps' ? 'title' : 'body'}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: space.sm, gap: space.xs },
  columns: { flexDirection: 'row', gap: space.sm, borderRadius: radius.field },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: space.sm, paddingVertical: space.xs },
  head: { paddingVertical: space.sm },
  figures: { alignItems: 'center', marginTop: space.xs },
  differs: { backgroundColor: color.highlight },
  actions: { padding: space.sm },
});
