import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SectionList } from 'react-native';

const STEP_MS = 32;
/** A row this near the start is in view at the list's top. */
const NEAR_TOP = 1;
/** How many screens and rows are drawn in one step of the way down. */
const STRIDE = { windowSize: 21, maxToRenderPerBatch: 100, updateCellsBatchingPeriod: 0 };

type Scrollable = Pick<SectionList, 'getScrollResponder' | 'scrollToLocation'> | null;

export const scrollToTop = (list: Scrollable) =>
  list?.getScrollResponder()?.scrollTo({ y: 0, animated: false });

/** Cells are counted through all sections, as the list counts those that it has measured. */
const scrollToCell = (list: Scrollable, cell: number, viewPosition = 0) =>
  list?.scrollToLocation({ sectionIndex: 0, itemIndex: cell, viewPosition, animated: false });

/**
 * Scrolls a list to a row. Rows differ in height, so the list can only reach one that it has measured:
 * it is drawn afresh, since an inserted row outdates the measures below it, and walks down from its top.
 */
export function useReveal(
  list: RefObject<Scrollable>,
  key: string | undefined,
  placeOf: (key: string) => { row: number; cell: number } | undefined,
) {
  const [asked, setAsked] = useState<{ key?: string; isFar?: boolean; generation: number }>({
    generation: 0,
  });
  const [reached, setReached] = useState<string>();
  const missed = useRef(false);

  const found = key !== undefined && key !== asked.key && placeOf(key);
  if (found) {
    const isFar = found.row > NEAR_TOP;
    setAsked({ key, isFar, generation: asked.generation + (isFar ? 1 : 0) });
  }

  useEffect(() => {
    if (asked.key !== undefined) scrollToTop(list.current);
  }, [list, asked]);

  const cell = asked.isFar && asked.key !== reached ? placeOf(asked.key!)?.cell : undefined;
  useEffect(() => {
    if (cell === undefined) return;
    const timer = setInterval(() => {
      missed.current = false;
      scrollToCell(list.current, cell, 0.3);
      if (!missed.current) setReached(asked.key);
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [list, cell, asked.key]);

  const seeking = {
    ...STRIDE,
    onScrollBeginDrag: () => setReached(asked.key),
    onScrollToIndexFailed({ highestMeasuredFrameIndex }: { highestMeasuredFrameIndex: number }) {
      scrollToCell(list.current, highestMeasuredFrameIndex);
      missed.current = true;
    },
  };
  return { generation: asked.generation, seeking: cell === undefined ? undefined : seeking };
}
