import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { VirtualizedList } from 'react-native';

const STEP_MS = 32;
/** A row this near the start is in view at the list's top. */
const NEAR_TOP = 2;
/** How many screens and rows are drawn in one step of the way down. */
const STRIDE = { windowSize: 21, maxToRenderPerBatch: 100, updateCellsBatchingPeriod: 0 };

/**
 * Scrolls a list to a row. Rows differ in height, so the list can only reach one that it has measured:
 * it is drawn afresh, since an inserted row outdates the measures below it, and walks down from its top.
 */
export function useReveal<T>(
  list: RefObject<VirtualizedList<T> | null>,
  key: string | undefined,
  indexOf: (key: string) => number,
) {
  const [asked, setAsked] = useState<{ key?: string; index?: number; generation: number }>({ generation: 0 });
  const [reached, setReached] = useState<string>();
  const missed = useRef(false);

  // A covered list has no layout in a browser.
  const found = useIsFocused() && key !== undefined && key !== asked.key ? indexOf(key) : -1;
  if (found >= 0) setAsked({ key, index: found, generation: asked.generation + (found > NEAR_TOP ? 1 : 0) });

  const walking = (asked.index ?? 0) > NEAR_TOP && asked.key !== reached;
  useEffect(() => {
    if (asked.key !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, asked]);

  const index = walking ? indexOf(asked.key!) : -1;
  useEffect(() => {
    if (index < 0) return;
    const timer = setInterval(() => {
      missed.current = false;
      list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
      if (!missed.current) setReached(asked.key);
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [list, index, asked.key]);

  const seeking = {
    ...STRIDE,
    onScrollBeginDrag: () => setReached(asked.key),
    onScrollToIndexFailed({ highestMeasuredFrameIndex }: { highestMeasuredFrameIndex: number }) {
      list.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      missed.current = true;
    },
  };
  return { generation: asked.generation, seeking: index < 0 ? undefined : seeking };
}
