import { earliestChange, laterBy, laterOf, now } from './merge';
import type { Live, Wipe } from './records';

// Delete all data is one record, which syncs like any other. Each later wipe is a new version of it.

export const WIPE_ID = 'all';

/** Clocks that are set by the network differ by far less. */
const DRIFT_MS = 60_000;

type Stamps = Pick<Live, 'updatedAt' | 'afterWipe' | 'joinedAt'>;

/** Whether a version was saved before the wipe. The clocks are asked only if its phone had not seen it. */
export function isWiped({ updatedAt, afterWipe = '', joinedAt = '' }: Stamps, wipe: Wipe | undefined) {
  if (!wipe?.at || afterWipe >= wipe.updatedAt) return false;
  return laterOf(updatedAt, joinedAt) <= wipe.at;
}

/** One of two clocks is wrong then, so the date cannot tell what came before the wipe. */
export const isDatedAhead = ({ at }: Wipe) => at !== null && at > laterBy(DRIFT_MS, now());

/** What a record must beat to come back: its tombstone, and any that the wipe has yet to make. */
export const comebackBar = (deletedAt: string, wipe: Wipe | undefined) =>
  wipe?.at ? laterOf(deletedAt, earliestChange(wipe.at)) : deletedAt;
