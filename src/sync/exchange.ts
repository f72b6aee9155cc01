import { beats } from '../domain/merge';
import { keyOf, readRecord, type SyncRecord } from '../domain/records';
import { recordIn, type Database } from '../store/database';
import { WIPE_KEY, type Wipe } from '../store/deleteCommands';
import { entriesOf, ownVersion } from '../store/diary';
import type { Store } from '../store/state';
import { merge } from '../store/write';
import { BOOKMARK_KEY, bookmarkSchema, type Bookmark } from './bookmark';
import type { Pulled, SyncStore } from './SyncStore';
import { withTimeout } from './time';

const CALL_TIMEOUT_MS = 60_000;
const PURGE_TIMEOUT_MS = 600_000;
/** Records merged in one write. A save waits for one such write at most. */
const BATCH = 2000;
/** A pass sends and reads back this often at most, so a cloud that drops writes cannot hold it. */
const ROUNDS = 3;
const SKIPPED_KEPT = 1000;

const keyFor = (entry: SyncRecord) => keyOf(entry.collection, entry.record.id);
const keyOfBad = (entry: Partial<SyncRecord> | null) =>
  JSON.stringify([entry?.collection, entry?.record?.id]).slice(0, 100);

const settled = (page: Pulled) => page.complete || page.waiting === 'damaged';

/** What one sync pass does: pull, push, and keep the cloud whole. Passes must not overlap. */
export async function createExchange(store: Store, db: Database, cloud: SyncStore) {
  let bookmark = bookmarkSchema.parse(await db.readMeta(BOOKMARK_KEY));
  /** During an audit: the records of which the cloud has been seen to hold the latest version. */
  let confirmed: Set<string> | null = null;
  const diary = () => store.getState().diary;

  async function advance(changes: Partial<Bookmark>, records: SyncRecord[] = []) {
    const next = { ...bookmark, ...changes };
    const moved = JSON.stringify(next) !== JSON.stringify(bookmark);
    await store.dispatch(merge(records, moved ? { [BOOKMARK_KEY]: next } : undefined));
    bookmark = next;
  }

  async function takeIn(page: Pulled, wipe: Wipe | undefined, seen: Set<string> | null) {
    const skipped = new Set(bookmark.skipped);
    let purgeDue = bookmark.purgeDue;
    for (let start = 0; ; start += BATCH) {
      const records: SyncRecord[] = [];
      for (const candidate of page.records.slice(start, start + BATCH)) {
        const entry = readRecord(candidate);
        if (!entry) {
          if (skipped.size < SKIPPED_KEPT) skipped.add(keyOfBad(candidate));
          continue;
        }
        if (skipped.size > 0) skipped.delete(keyOfBad(entry));
        const ours = ownVersion(diary(), entry);
        if (!ours || !beats(ours, entry.record)) seen?.add(keyFor(entry));
        else if (wipe && ours.deletedAt && !entry.record.deletedAt && ours.createdAt <= wipe.upTo) {
          purgeDue = true;
        }
        records.push(entry);
      }
      if (start + BATCH < page.records.length) await advance({}, records);
      else {
        const auditDue = bookmark.auditDue || Boolean(page.doubt);
        return advance({ cursor: page.until, skipped: [...skipped], purgeDue, auditDue }, records);
      }
    }
  }

  async function pull(wipe: Wipe | undefined): Promise<Pulled> {
    for (;;) {
      const startsAudit = bookmark.auditDue && !confirmed;
      const page = await withTimeout(cloud.pull(startsAudit ? null : bookmark.cursor), CALL_TIMEOUT_MS);
      if (page.foreign) return page;
      const seen = startsAudit ? new Set<string>() : confirmed;
      await takeIn(page, wipe, seen);
      confirmed = page.doubt ? null : seen;
      if (page.doubt || page.waiting === 'more') continue;
      if (seen && settled(page)) {
        await db.enqueue(entriesOf(diary()).filter((entry) => !seen.has(keyFor(entry))));
        await advance({ auditDue: false });
        confirmed = null;
      }
      return page;
    }
  }

  async function push(): Promise<boolean> {
    let sent = false;
    for (let rows = await db.queuePage(); rows.length > 0; rows = await db.queuePage(rows.at(-1))) {
      const records = rows.flatMap((row) => recordIn(row) ?? []);
      if (records.length > 0) await withTimeout(cloud.push(records), CALL_TIMEOUT_MS);
      await db.dequeue(rows);
      sent ||= records.length > 0;
    }
    return sent;
  }

  async function purge(wipe: Wipe | undefined): Promise<boolean> {
    if (!cloud.purge || !wipe || (!bookmark.purgeDue && bookmark.purgedWipeId === wipe.id)) return false;
    await withTimeout(cloud.purge(), PURGE_TIMEOUT_MS);
    await advance({ purgeDue: false, purgedWipeId: wipe.id });
    return true;
  }

  return {
    bookmark: () => bookmark,
    status: () => withTimeout(cloud.status(), CALL_TIMEOUT_MS),
    adopt: async () => cloud.adopt && withTimeout(cloud.adopt(), CALL_TIMEOUT_MS),

    /** Resolves to the last pull. Pulling comes first, so that nothing already beaten is sent. */
    async run(): Promise<Pulled> {
      // Read before the queue is, so that this wipe's tombstones are sent before its purge.
      const wipe = (await db.readMeta(WIPE_KEY)) as Wipe | undefined;
      let page = await pull(wipe);
      for (let round = 0; round < ROUNDS && !page.foreign; round++) {
        const sent = await push();
        const purged = settled(page) && (await purge(wipe));
        if (!sent && !purged) break;
        page = await pull(wipe);
      }
      return page;
    },
  };
}
