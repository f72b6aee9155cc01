import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { goBack } from './navigation';
import { Page, Screen } from './Screen';
import { Text } from './Text';
import { color, radius, size, space } from './theme';

type Props = { icon: IconName; title: string; body: string; above?: ReactNode; children?: ReactNode };

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ icon, title, body, above, children }: Props) {
  return (
    <Page>
      {above}
      <View style={styles.empty}>
        <View style={styles.badge}>
          <Icon name={icon} side={size.largeIcon} tint={color.fill} />
        </View>
        <Text variant="figure" role="heading" center>
          {title}
        </Text>
        <Text tone="secondary" center style={styles.body}>
          {body}
        </Text>
        {children}
      </View>
    </Page>
  );
}

export const Loading = () => (
  <ActivityIndicator
    accessible
    accessibilityLabel={t('loading')}
    color={color.accent}
    style={styles.loading}
  />
);

export const LoadingScreen = () => (
  <Screen>
    <Loading />
  </Screen>
);

export function MissingScreen() {
  return (
    <Screen>
      <EmptyState icon="cup" title={t('missing.title')} body={t('missing.body')}>
        <Button label={t('missing.back')} onPress={() => goBack()} />
      </EmptyState>
    </Screen>
  );
}

export function Notice({ text, error, children }: { text: string; error?: boolean; children?: ReactNode }) {
  return (
    <View style={styles.notice}>
      <Text role="alert" variant="caption" tone={error ? 'error' : 'text'} style={styles.noticeText}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  badge: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.highlight,
  },
  body: { marginBottom: space.sm },
  loading: { flexGrow: 1, padding: space.xl },
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: color.highlight,
  },
  noticeText: { flex: 1, paddingVertical: space.md },
});
