import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from './theme';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; selected?: boolean };

/** Anything tappable that is not a Paper button. Reanimated drops the spring under Reduce Motion. */
export function Press({ style, selected, ...rest }: Props) {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringPressable
      role="button"
      // VoiceOver reads the first, a browser the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, spring]}
      {...rest}
    />
  );
}
