import { z } from 'zod';

export const BOOKMARK_KEY = 'sync';

/** Where sync has got to. It is saved in the same statement as the records that moved it. */
export const bookmarkSchema = z
  .object({
    cursor: z.string().nullable(),
    /** The whole cloud must be read again, to queue what it lacks. */
    auditDue: z.boolean(),
    /** Content that Delete all data covered has turned up in the cloud again. */
    purgeDue: z.boolean(),
    purgedWipeId: z.string().nullable(),
    /** Keys of the pulled records that failed validation. */
    skipped: z.array(z.string()),
  })
  // Reading everything again is always safe.
  .catch({ cursor: null, auditDue: false, purgeDue: false, purgedWipeId: null, skipped: [] });

export type Bookmark = z.output<typeof bookmarkSchema>;
