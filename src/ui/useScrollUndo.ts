import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** How far a finger moves before its direction is clear. */
const SLOP = 8;

type Touch<T> = { x: number; y: number; before: T; isScroll?: boolean };

/**
 * Props for a view around sliders. A slider reports a value for a finger that only starts a scroll on it,
 * so a touch that sets off up or down puts back the value that it found.
 */
export function useScrollUndo<T>(value: T, restore: (value: T) => void) {
  const touch = useRef<Touch<T>>(undefined);

  function onTouchStart({ nativeEvent: { touches } }: GestureResponderEvent) {
    touch.current = touches[0] && { x: touches[0].pageX, y: touches[0].pageY, before: value };
  }

  function onTouchMove({ nativeEvent: { touches } }: GestureResponderEvent) {
    const [start, now] = [touch.current, touches[0]];
    if (!start || !now || start.isScroll !== undefined) return;
    const [across, down] = [Math.abs(now.pageX - start.x), Math.abs(now.pageY - start.y)];
    if (Math.max(across, down) > SLOP) start.isScroll = down > across;
  }

  function onTouchEnd() {
    const ended = touch.current;
    // The slider's own last report comes after this event.
    if (ended?.isScroll) setTimeout(() => restore(ended.before));
  }

  return { onTouchStart, onTouchMove, onTouchEnd, onTouchCancel: onTouchEnd };
}
