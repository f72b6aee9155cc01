import { useMemo } from 'react';
import type { Cup } from '../domain/records';
import { meanText, tallyOf } from '../domain/statistics';
import { t } from '../i18n';
import { Figure } from '../ui/facts';
import { Card, Wrap } from '../ui/layout';
import { Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { TasteRadar } from './TasteRadar';

/** The count, average score and radar of some cups; null cups are still being read. */
export function TasteCard({ cups, radar = true }: { cups: readonly Cup[] | null; radar?: boolean }) {
  const tally = useMemo(() => cups && tallyOf(cups), [cups]);
  return (
    <Card title={t('taste.title')}>
      {!tally && <Loading />}
      {tally?.count === 0 && <Text tone="secondary">{t('taste.noCups')}</Text>}
      {tally && tally.count > 0 && (
        <>
          <Wrap>
            <Figure label={t('taste.average')} value={meanText(tally)} />
            <Figure label={t('taste.count', { count: tally.count })} value={String(tally.count)} />
          </Wrap>
          {radar && <TasteRadar tally={tally} />}
        </>
      )}
    </Card>
  );
}
