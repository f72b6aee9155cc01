import { useContext } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectBeans, selectGear, selectRecipes } from '../store/selectors';
import { EngineContext } from '../sync/useSyncTriggers';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState, Loading, Notice } from '../ui/states';
import { reportFailure } from '../ui/toast';

export function RestoreScreen() {
  const engine = useContext(EngineContext);
  const { syncState, account, looking } = useAppSelector((state) => state.sync);
  const count = useAppSelector(
    (state) =>
      state.diary.timeline.length +
      selectBeans(state).length +
      selectRecipes(state).length +
      selectGear(state).length,
  );
  const progress = looking && count === 0 ? t('restore.looking') : t('restore.count', { count });
  const found = account === 'found';
  return (
    <Screen>
      <EmptyState
        icon="cup"
        title={t(found ? 'restore.title' : 'restore.checking')}
        body={found ? progress : ''}
      >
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
