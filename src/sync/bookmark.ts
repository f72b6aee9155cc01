import { z } from 'zod';
import type { SyncRecord } from '../domain/records';
import type { Database } from '../store/database';
import { receive } from '../store/receive';
import type { Store } from '../store/state';

const BOOKMARK_KEY = 'sync';

const placeSchema = z.object({
  cursor: z.string().nullable(),
  /** The whole cloud must be read again, to queue what it lacks. */
  auditDue: z.boolean(),
  /** The cloud may still hold deleted text. */
  eraseDue: z.boolean().default(false),
  /** The `updatedAt` of the last wipe that this phone has seen carried out in the cloud. */
  clearedWipe: z.string().nullable().default(null),
  /** The unreadable rows for which the whole cloud has been read. Release 1.0.0 left null: read it once. */
  soughtRows: z.string().nullable().default(null),
  /** The diary has only ever been kept without an account. */
  noAccount: z.boolean().default(false),
  /** Keys of the pulled records that failed validation. */
  skipped: z.array(z.string()),
});

type Place = z.output<typeof placeSchema>;

// Reading everything again is always safe.
const START = placeSchema.parse({ cursor: null, auditDue: false, soughtRows: '', skipped: [] });

/** Where sync has got to. */
export async function openBookmark(store: Store, db: Database) {
  let place = placeSchema.safeParse(await db.readMeta(BOOKMARK_KEY)).data ?? START;
  return {
    place: () => place,
    /** Saves the changes in the same statement as the pulled records that led to them. */
    async move(changes: Partial<Place>, pulled?: SyncRecord[]) {
      const next = { ...place, ...changes };
      const meta = JSON.stringify(next) === JSON.stringify(place) ? undefined : { [BOOKMARK_KEY]: next };
      if (pulled) await store.dispatch(receive(pulled, meta));
      else if (meta) await db.writeMeta(meta);
      place = next;
    },
  };
}

export type Bookmark = Awaited<ReturnType<typeof openBookmark>>;
