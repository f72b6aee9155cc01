import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { t } from '../i18n';
import { Text } from './Text';
import { color, radius, shadow, size, space } from './theme';

const VISIBLE_MS = { success: 1800, error: 6000 };

export function toast(text: string, kind: keyof typeof VISIBLE_MS = 'success') {
  Toast.show({ type: kind, text1: text, visibilityTime: VISIBLE_MS[kind] });
  AccessibilityInfo.announceForAccessibility(text);
}

export const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** For a write made outside an editor: says so if it fails, and resolves to whether it was made. */
export const reportFailure = (write: Promise<unknown>) =>
  write.then(
    () => true,
    (error: unknown) => {
      toast(t('notSaved', { reason: reasonOf(error) }), 'error');
      return false;
    },
  );

const pill: ToastConfig[string] = ({ text1, isVisible, type }) =>
  isVisible && (
    <View role="status" style={[styles.pill, type === 'error' && styles.error]}>
      <Text variant="label" tone="card">
        {text1}
      </Text>
    </View>
  );

const config = { success: pill, error: pill };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={config} position="bottom" bottomOffset={bottom + size.tabBar + space.xl} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: color.text,
    ...shadow.floating,
  },
  error: { backgroundColor: color.error },
});
