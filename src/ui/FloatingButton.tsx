import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { color, radius, shadow, size, space } from './theme';

type Props = { icon: IconName; label: string; onPress: () => void };

/** A tab's main action, above the tab bar and under the thumb. */
export function FloatingButton({ icon, label, onPress }: Props) {
  const bottom = Math.max(useSafeAreaInsets().bottom, space.md) + size.tabBar + space.md;
  return (
    <Press aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} tint={color.card} side={space.xl} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: size.floating,
    height: size.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.accent,
    ...shadow.floating,
  },
});
