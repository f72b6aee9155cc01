import { useEffect, useLayoutEffect, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { size } from './theme';

/** Longer than the gap in a double tap, and no longer than a screen takes to come in. */
const RAISED_MS = 350;

/** How far from the first tap the second may land. */
const REACH = size.target;

let lastTouch = { pageX: 0, pageY: 0 };

/** For the root view's `onStartShouldSetResponderCapture`: sees where each touch starts, and claims none. */
export function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  lastTouch = { pageX, pageY };
  return false;
}

const listeners = new Set<() => void>();

/** For a tap that puts another control under the finger. */
export const raiseTapShield = () => listeners.forEach((listener) => listener());

/** For what changes the screen under a finger: as it comes, as it goes, and whenever `showing` changes. */
export function useTapShield(showing?: string) {
  useLayoutEffect(() => {
    raiseTapShield();
    return raiseTapShield;
  }, [showing]);
}

/** Covers the place of the last tap for a moment, so that the second half of a double tap lands on nothing. */
export function TapShield() {
  const [place, setPlace] = useState<{ left: number; top: number }>();
  useLayoutEffect(() => {
    const listener = () => setPlace({ left: lastTouch.pageX - REACH, top: lastTouch.pageY - REACH });
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
  useEffect(() => {
    if (!place) return;
    const timer = setTimeout(() => setPlace(undefined), RAISED_MS);
    return () => clearTimeout(timer);
  }, [place]);
  // iOS leaves out a view that draws nothing, unless it is told not to.
  return place && <View testID="tap-shield" collapsable={false} style={[SQUARE, place]} />;
}

const SQUARE = { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' } as const;
