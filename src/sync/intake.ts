import { beats } from '../domain/merge';
import { keyOf, readRecord, TEXT_COLLECTIONS, type SyncRecord } from '../domain/records';
import { isWiped } from '../domain/wipe';
import type { Database } from '../store/database';
import { entriesOf, lastWipe, ownVersion, type Diary } from '../store/diary';
import { wholeState } from '../store/load';
import type { Store } from '../store/state';
import type { Bookmark } from './bookmark';
import type { Pulled, SyncStore } from './SyncStore';

/** Records merged in one write. A save waits for one such write at most. */
const BATCH = 2000;
const SKIPPED_KEPT = 1000;

type Candidate = Partial<SyncRecord> | null;

const keyFor = (entry: SyncRecord) => keyOf(entry.collection, entry.record.id);
const skippedKey = (entry: Candidate) => JSON.stringify([entry?.collection, entry?.record?.id]).slice(0, 100);

/** A wipe comes first, so that nothing it covers is shown. A bean's fate is decided after all the cups'. */
function inMergeOrder(records: Candidate[]) {
  const beans = records.filter((entry) => entry?.collection === 'beans');
  return records
    .filter((entry) => entry?.collection === 'wipes')
    .concat(
      beans.filter((entry) => !entry?.record?.deletedAt),
      records.filter((entry) => entry?.collection !== 'wipes' && entry?.collection !== 'beans'),
      beans,
    );
}

/** Whether a pulled record is a deletion new to this phone, or text that has been deleted. */
function callsForErasing(diary: Diary, entry: SyncRecord) {
  const { collection, record } = entry;
  if (collection === 'wipes') return false;
  if (!record.deletedAt && isWiped(record, lastWipe(diary))) return true;
  if (!TEXT_COLLECTIONS.includes(collection)) return false;
  const own = ownVersion(diary, entry);
  return record.deletedAt ? beats(record, own) : Boolean(own?.deletedAt);
}

/** Returns the pulling half of a pass. */
export function createIntake(store: Store, db: Database, cloud: SyncStore, { place, move }: Bookmark) {
  /** During an audit: the records of which the cloud has been seen to hold the latest version. */
  let confirmed: Set<string> | null = null;
  let damagedFiles = 0;
  const state = () => store.dispatch(wholeState());

  async function takeIn(page: Pulled, seen: Set<string> | null) {
    const candidates = inMergeOrder(page.records);
    const skipped = new Set(place().skipped);
    let eraseDue = place().eraseDue || (page.files?.damaged ?? 0) > damagedFiles;
    damagedFiles = page.files?.damaged ?? 0;
    for (let start = 0; ; start += BATCH) {
      const { diary } = await state();
      const records: SyncRecord[] = [];
      for (const candidate of candidates.slice(start, start + BATCH)) {
        const entry = readRecord(candidate);
        eraseDue ||= !entry || callsForErasing(diary, entry);
        if (!entry) {
          if (skipped.size < SKIPPED_KEPT) skipped.add(skippedKey(candidate));
          continue;
        }
        if (skipped.size > 0) skipped.delete(skippedKey(entry));
        const own = seen && ownVersion(diary, entry);
        if (!own || !beats(own, entry.record)) seen?.add(keyFor(entry));
        records.push(entry);
      }
      if (start + BATCH < candidates.length) await move({ eraseDue }, records);
      else {
        const auditDue = place().auditDue || Boolean(page.doubt);
        return move({ cursor: page.until, skipped: [...skipped], eraseDue, auditDue }, records);
      }
    }
  }

  /** Reads all that can be read now. An audit waits for downloads, unless they have `stalled`. */
  return async function pull(stalled: boolean): Promise<Pulled> {
    const soughtRows = Object.keys((await state()).runtime.unreadable)
      .sort()
      .join();
    if (soughtRows !== place().soughtRows) {
      const auditDue = place().auditDue || soughtRows !== '' || place().soughtRows === null;
      await move({ soughtRows, auditDue });
    }
    for (;;) {
      const startsAudit = place().auditDue && !confirmed;
      const page = await cloud.pull(startsAudit ? null : place().cursor);
      if (page.foreign) return page;
      const seen = startsAudit ? new Set<string>() : confirmed;
      await takeIn(page, seen);
      confirmed = page.doubt ? null : seen;
      if (page.doubt || page.waiting === 'more') continue;
      if (seen && (page.complete || (stalled && page.waiting === 'downloads'))) {
        const { diary } = await state();
        await db.enqueue(entriesOf(diary).filter((entry) => !seen.has(keyFor(entry))));
        await move({ auditDue: false });
        confirmed = null;
      }
      return page;
    }
  };
}
