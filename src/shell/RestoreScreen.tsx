import { useContext } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { EngineContext } from '../sync/useSyncTriggers';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState, Loading, Notice } from '../ui/states';
import { reportFailure } from '../ui/toast';

export function RestoreScreen() {
  const engine = useContext(EngineContext);
  const syncState = useAppSelector((state) => state.sync.syncState);
  const count = useAppSelector(({ diary: { records } }) =>
    [records.beans, records.recipes, records.equipment, records.brews].reduce(
      (sum, { size }) => sum + size,
      0,
    ),
  );
  return (
    <Screen>
      <EmptyState icon="cup" title={t('restore.title')} body={t('restore.count', { count })}>
        <View>
          <Loading />
        </View>
        {(syncState === 'error' || syncState === 'offline') && <Notice text={t('restore.failed')} />}
        {engine && (
          <Button
            kind="soft"
            label={t('restore.skip')}
            onPress={() => void reportFailure(engine.skipRestore())}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
