import { useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion } from './theme';

// Not Reanimated, which sets up a worklet for each control as it is drawn, and a screen has dozens.
const SpringPressable = Animated.createAnimatedComponent(Pressable);

function createSpring() {
  const scale = new Animated.Value(1);
  async function springTo(toValue: number) {
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    Animated.spring(scale, { ...motion.spring, toValue, useNativeDriver: Platform.OS !== 'web' }).start();
  }
  return {
    style: { transform: [{ scale }] },
    press: () => void springTo(motion.pressedScale),
    release: () => void springTo(1),
  };
}

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; selected?: boolean };

/** Anything tappable that is not a Paper button. */
export function Press({ style, selected, ...rest }: Props) {
  const [spring] = useState(createSpring);
  return (
    <SpringPressable
      role="button"
      // VoiceOver reads the first, a browser the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPressIn={spring.press}
      onPressOut={spring.release}
      style={[style, spring.style]}
      {...rest}
    />
  );
}
