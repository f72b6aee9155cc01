import { useContext } from 'react';
import { momentText } from '../domain/dates';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import type { SyncReport } from '../store/syncReport';
import { EngineContext } from '../sync/useSyncTriggers';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { Notice } from '../ui/states';
import { Text } from '../ui/Text';
import { reportFailure } from '../ui/toast';

function headlineOf({ syncState, paused, looking, missingFiles, newerFormat }: SyncReport) {
  if (paused) return 'paused';
  if (syncState === 'syncing' && looking) return 'looking';
  return syncState === 'idle' && (missingFiles > 0 || newerFormat) ? 'partial' : syncState;
}

export function SyncCard() {
  const engine = useContext(EngineContext);
  const report = useAppSelector((state) => state.sync);
  const { lastSyncAt, paused, newerFormat, missingFiles, skipped } = report;
  const unreadable = useAppSelector((state) => Object.keys(state.runtime.unreadable).length);
  const shown = headlineOf(report);
  return (
    <Card title={t('sync.title')}>
      <Text variant="figure">{t(`sync.state.${shown}`)}</Text>
      <Text variant="caption">{t(`sync.advice.${shown}`)}</Text>
      {paused && engine && (
        <Button label={t('sync.upload')} onPress={() => void reportFailure(engine.uploadHere())} />
      )}
      {lastSyncAt && <Text variant="label">{t('sync.lastSynced', { date: momentText(lastSyncAt) })}</Text>}
      {newerFormat && <Notice text={t('sync.newer')} />}
      {missingFiles > 0 && <Notice text={t('sync.missing', { count: missingFiles })} />}
      {skipped > 0 && <Notice text={t('sync.skipped', { count: skipped })} />}
      {unreadable > 0 && <Notice text={t('sync.unreadable', { count: unreadable })} />}
    </Card>
  );
}
