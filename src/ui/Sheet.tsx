import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { Button } from './Button';
import { layout } from './layout';
import { useTapShield } from './TapShield';
import { SectionTitle } from './Text';
import { color, radius, size, space } from './theme';

/** A drag this far, or a flick this fast in points a second, puts the sheet away. */
const AWAY = { distance: 80, speed: 600 };

type Props<T> = {
  title: string;
  initial: T;
  wheel: (spunTo: T, spin: (to: T) => void) => ReactNode;
  onDone: (spunTo: T) => void;
  onClose: () => void;
  extra?: ReactNode;
};

/** Holds a picker wheel. Nothing is chosen until Done, so spinning past an option has no effect. */
export function Sheet<T>(props: Props<T>) {
  useTapShield();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

function Panel<T>({ title, initial, wheel, onDone, onClose, extra }: Props<T>) {
  // Held inside the portal, which passes props on a commit late: the wheel would jump back after each spin.
  const [spunTo, spin] = useState(initial);
  const { bottom } = useSafeAreaInsets();
  const { drag, dragged } = useDragAway(onClose);
  return (
    // Only sheets are dragged, so the gesture library starts with the first of them and not with the app.
    <GestureHandlerRootView accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.cover}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim}>
        <Pressable role="button" aria-label={t('action.close')} onPress={onClose} style={layout.fill} />
      </Animated.View>
      <Animated.View entering={SlideInDown} exiting={SlideOutDown}>
        <Animated.View testID="sheet" style={[styles.sheet, { paddingBottom: bottom + space.sm }, dragged]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              <View style={styles.grip} />
              <View style={layout.row}>
                <SectionTitle style={layout.fill}>{title}</SectionTitle>
                {extra}
                <Button inBar label={t('action.done')} onPress={() => onDone(spunTo)} />
              </View>
            </View>
          </GestureDetector>
          {wheel(spunTo, spin)}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

/** Only the sheet's head is dragged: the wheel needs its own drags. */
function useDragAway(onAway: () => void) {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && (translationY > AWAY.distance || velocityY > AWAY.speed)) onAway();
      else offset.set(withTiming(0));
    });
  return { drag, dragged: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })) };
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: color.scrim },
  sheet: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, backgroundColor: color.card },
  head: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  grip: {
    alignSelf: 'center',
    width: size.target,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.line,
  },
});
