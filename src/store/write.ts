import { beats } from '../domain/merge';
import { keyOf, readRecord, type SyncRecord } from '../domain/records';
import { t } from '../i18n';
import type { Meta } from './database';
import { ownVersion, type Diary } from './diary';
import { recordsWritten, type Command } from './state';

/**
 * The one door to the diary: SQLite first, then Redux. Writes take turns, so each plan sees the
 * result of the write before it.
 */
const write =
  (plan: (diary: Diary) => SyncRecord[], own: boolean, meta?: Meta): Command =>
  (dispatch, getState, { db, inTurn }) =>
    inTurn(async () => {
      const records = plan(getState().diary);
      if (records.length > 0 || meta) await db.write(records, own, meta);
      if (records.length > 0) dispatch(recordsWritten({ records, own }));
    });

function checked(entry: SyncRecord): SyncRecord {
  const valid = readRecord(entry);
  if (!valid) throw new Error(t('problem.record'));
  return valid;
}

/** A change by the user, queued for sync. Nothing is written that could not be read back. */
export const commit = (plan: (diary: Diary) => SyncRecord[], meta?: Meta) =>
  write((diary) => plan(diary).map(checked), true, meta);

/** Takes in pulled records that beat the ones held. */
export const merge = (pulled: SyncRecord[], meta?: Meta) =>
  write(
    (diary) => {
      const winners = new Map<string, SyncRecord>();
      for (const entry of pulled) {
        const key = keyOf(entry.collection, entry.record.id);
        if (beats(entry.record, winners.get(key)?.record ?? ownVersion(diary, entry)))
          winners.set(key, entry);
      }
      return [...winners.values()];
    },
    false,
    meta,
  );
