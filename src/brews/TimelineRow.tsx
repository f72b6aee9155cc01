import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockText, dayHeading, dayOf, momentText } from '../domain/dates';
import type { Brew } from '../domain/records';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { ListHeading } from '../ui/List';
import { RowBody } from '../ui/RowCard';
import { Press } from '../ui/Press';
import { BAR_TEXT, Text } from '../ui/Text';
import { color, radius, size, space } from '../ui/theme';
import { brewAgain, openBrew, useBrewNames } from '../widgets/cupRows';
import { ScoreTag } from '../widgets/ScoreTag';

type Props = { brew: Brew; opensDay: boolean; newest: boolean };

export const TimelineRow = memo(function TimelineRow({ brew, opensDay, newest }: Props) {
  const { beanName, recipeName, howMade } = useBrewNames(brew);
  const today = useAppSelector((state) => state.runtime.today);
  return (
    <View testID="brew-row">
      {opensDay && <ListHeading>{dayHeading(dayOf(brew.brewedAt), today)}</ListHeading>}
      <View style={styles.row}>
        <Text variant="small" {...BAR_TEXT} style={styles.clock}>
          {clockText(brew.brewedAt)}
        </Text>
        <View style={styles.track}>
          <View style={styles.spine} />
          <View style={styles.dot} />
        </View>
        <View style={[layout.card, styles.card]}>
          <Press
            accessibilityHint={momentText(brew.brewedAt)}
            onPress={() => openBrew(brew)}
            style={styles.open}
          >
            <RowBody
              title={beanName}
              lines={[recipeName, howMade]}
              trailing={<ScoreTag score={brew.overall} />}
            />
          </Press>
          {newest && (
            <View style={styles.again}>
              <Chip icon="again" label={t('action.brewAgain')} onPress={() => brewAgain(brew)} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  clock: { width: size.clock, paddingTop: space.lg + size.spine, textAlign: 'center' },
  track: { width: space.lg, alignItems: 'center', paddingTop: space.lg + space.xs },
  spine: { position: 'absolute', top: 0, bottom: 0, width: size.spine, backgroundColor: color.inset },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill, backgroundColor: color.fill },
  card: { flex: 1, padding: 0, gap: 0, marginBottom: space.sm },
  open: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
  again: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
