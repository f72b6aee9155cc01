import { DRAFTS_KEY, draftsStored, type Draft } from './drafts';
import type { Command } from './state';

/** Stores drafts by key, in one write; null drops one. */
export const changeDrafts =
  (changes: Record<string, Draft | null>): Command =>
  (dispatch, getState, { db, inTurn }) =>
    inTurn(async () => {
      const before = getState().drafts;
      if (Object.entries(changes).every(([key, draft]) => !draft && !before[key])) return;
      const entries = Object.entries({ ...before, ...changes });
      const drafts = Object.fromEntries(entries.flatMap(([key, draft]) => (draft ? [[key, draft]] : [])));
      await db.writeMeta({ [DRAFTS_KEY]: drafts });
      dispatch(draftsStored(drafts));
    });
