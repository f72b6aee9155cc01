import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { t } from '../i18n';
import { NewerDatabaseError } from '../store/database';
import { Button } from '../ui/Button';
import { paperTheme } from '../ui/paperTheme';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { reasonOf } from '../ui/toast';

function Failure({ title, body, error }: { title: string; body: string; error: unknown }) {
  return (
    <Screen>
      <EmptyState icon="cup" title={title} body={body}>
        <Button label={t('action.retry')} onPress={() => void reloadAppAsync()} />
        <Text variant="caption" center selectable>
          {reasonOf(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

export function OpenFailure({ error }: { error: unknown }) {
  const advice = Platform.OS === 'web' ? t('failure.openBodyWeb') : t('failure.openBody');
  const body = error instanceof NewerDatabaseError ? t('failure.newerBody') : advice;
  return <Failure title={t('failure.openTitle')} body={body} error={error} />;
}

/** Takes the place of the whole app, providers included. */
export const CrashScreen = ({ error }: ErrorBoundaryProps) => (
  <PaperProvider theme={paperTheme}>
    <Failure title={t('failure.crashTitle')} body={t('failure.crashBody')} error={error} />
  </PaperProvider>
);
