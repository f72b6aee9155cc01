import { StyleSheet, View } from 'react-native';
import { bestVersion, type Version } from '../domain/asWritten';
import { changeSummary } from '../domain/changeWording';
import type { Recipe } from '../domain/records';
import { setupOf } from '../domain/setup';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector, useRecipeWithGear } from '../store/hooks';
import { selectRecipeLabels } from '../store/labels';
import { selectIsWhole, selectUnitsAndGear } from '../store/selectors';
import { Card, layout } from '../ui/layout';
import { Press } from '../ui/Press';
import { SectionTitle, Text } from '../ui/Text';
import { color, radius, size, space } from '../ui/theme';
import { openRecord } from '../widgets/routes';
import { AverageTag } from '../widgets/ScoreTag';
import { useVersions } from './useVersions';

/** The whole family of a recipe, each version with its score as written. */
export function VersionsCard({ recipe }: { recipe: Recipe }) {
  const versions = useVersions(recipe);
  const best = versions.length > 1 ? bestVersion(versions) : undefined;
  return (
    <Card compact>
      <View style={styles.head}>
        <SectionTitle>{t('recipe.versions')}</SectionTitle>
        <Text variant="fine">{t('recipe.asWrittenNote')}</Text>
      </View>
      {versions.map((version) => (
        <VersionRow
          key={version.recipe.id}
          version={version}
          isBest={version === best}
          isOpen={version.recipe.id === recipe.id}
        />
      ))}
    </Card>
  );
}

type RowProps = { version: Version; isBest: boolean; isOpen: boolean };

function VersionRow({ version: { recipe, tally }, isBest, isOpen }: RowProps) {
  const own = useRecipeWithGear(recipe.id);
  const parent = useRecipeWithGear(recipe.parentRecipeId);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const label = useAppSelector((state) => selectRecipeLabels(state).get(recipe.id));
  const isCounted = useAppSelector(selectIsWhole);
  const changes =
    own && parent && (changeSummary(setupOf(parent), setupOf(own), unitsAndGear) || t('change.same'));
  const body = (
    <>
      <View style={layout.fill}>
        <Text variant="title">{label}</Text>
        {changes && (
          <Text variant="label" tone="accent">
            {changes}
          </Text>
        )}
        <Text variant="caption">
          {joined([
            t(`status.${recipe.status}`),
            isCounted && t('recipe.asWritten', { count: tally.count }),
            isOpen && t('recipe.thisVersion'),
          ])}
        </Text>
      </View>
      <View style={styles.score}>
        <AverageTag tally={tally} />
        {isBest && (
          <Text variant="small" tone="green">
            {t('recipe.best')}
          </Text>
        )}
      </View>
    </>
  );
  return isOpen ? (
    <View accessible testID="version-row" style={[layout.row, styles.row, styles.open]}>
      {body}
    </View>
  ) : (
    <Press
      testID="version-row"
      onPress={() => openRecord('recipes', recipe.id)}
      style={[layout.row, styles.row]}
    >
      {body}
    </Press>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, padding: space.sm },
  row: { minHeight: size.target, padding: space.sm, borderRadius: radius.field },
  open: { backgroundColor: color.page },
  score: { alignItems: 'center', gap: space.hair },
});
