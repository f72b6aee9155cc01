import { StyleSheet, View } from 'react-native';
import type { Combination } from '../domain/combinations';
import type { Gear } from '../domain/records';
import { meanText } from '../domain/statistics';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectCombinations } from '../store/selectors';
import { Card, layout } from '../ui/layout';
import { Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { color } from '../ui/theme';

/** Every pair in the diary, ranked. The pairs with this item in them come first. */
export function CombinationsCard({ gear }: { gear: Gear }) {
  const pairs = useAppSelector(selectCombinations);
  return (
    <Card title={t('gear.combinations')} testID="combinations">
      {pairs ? <Ranking pairs={pairs} gear={gear} /> : <Loading />}
    </Card>
  );
}

function Ranking({ pairs, gear }: { pairs: Combination[]; gear: Gear }) {
  if (pairs.length === 0) return <Text tone="secondary">{t('gear.noCombinations')}</Text>;
  const ranked = pairs.map((pair, index) => ({
    ...pair,
    place: t('gear.rank', { rank: index + 1, pairs: pairs.length }),
    isOwn: pair.grinder.id === gear.id || pair.dripper.id === gear.id,
  }));
  const own = ranked.filter(({ isOwn }) => isOwn);
  const others = ranked.filter(({ isOwn }) => !isOwn);
  const canPair = gear.type === 'grinder' || gear.type === 'dripper';
  return (
    <>
      <Text variant="small">{t('gear.ownPairs')}</Text>
      {own.length === 0 && (
        <Text tone="secondary">{t(canPair ? 'gear.noOwnPairs' : 'gear.neverPaired')}</Text>
      )}
      {own.map(pairRow)}
      {others.length > 0 && <Text variant="small">{t('gear.otherPairs')}</Text>}
      {others.map(pairRow)}
    </>
  );
}

const pairRow = ({
  grinder,
  dripper,
  tally,
  place,
  isOwn,
}: Combination & { place: string; isOwn: boolean }) => (
  <View
    key={grinder.id + dripper.id}
    accessible
    testID="combination"
    style={[layout.row, layout.inset, isOwn && styles.own]}
  >
    <View style={layout.fill}>
      <Text variant={isOwn ? 'title' : 'body'}>
        {t('gear.pair', { grinder: grinder.name, dripper: dripper.name })}
      </Text>
      <Text variant="caption">{joined([t('cups', { count: tally.count }), place])}</Text>
    </View>
    <Text variant="figure" style={layout.rigid}>
      {meanText(tally)}
    </Text>
  </View>
);

const styles = StyleSheet.create({ own: { backgroundColor: color.highlight } });
