import { StyleSheet, View } from 'react-native';
import { meanText } from '../domain/statistics';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectCombinations } from '../store/selectors';
import { Card, layout } from '../ui/layout';
import { Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { color } from '../ui/theme';

/** Every pair in the diary, ranked. The pairs with `gearId` in them stand out. */
export function CombinationsCard({ gearId }: { gearId: string }) {
  const combinations = useAppSelector(selectCombinations);
  return (
    <Card title={t('gear.combinations')}>
      {!combinations && <Loading />}
      {combinations?.length === 0 && <Text tone="secondary">{t('gear.noCombinations')}</Text>}
      {combinations?.map(({ grinder, dripper, tally }) => {
        const own = grinder.id === gearId || dripper.id === gearId;
        return (
          <View
            key={grinder.id + dripper.id}
            accessible
            testID="combination"
            style={[layout.row, layout.inset, own && styles.own]}
          >
            <View style={layout.fill}>
              <Text variant={own ? 'title' : 'body'}>
                {t('gear.pair', { grinder: grinder.name, dripper: dripper.name })}
              </Text>
              <Text variant="caption">
                {joined([t('cups', { count: tally.count }), own && t('gear.ownPair')])}
              </Text>
            </View>
            <Text variant="figure" style={layout.rigid}>
              {meanText(tally)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ own: { backgroundColor: color.highlight } });
