import { z } from 'zod';
import { nextStamp } from '../domain/merge';
import type { Database } from '../store/database';

const LEDGER_KEY = 'icloud';
const EPOCH = new Date(0).toISOString();

const ledgerSchema = z
  .object({
    device: z.string(),
    /** The store's own clock. File times will not do: an old file can arrive at any moment. */
    clock: z.string(),
    doubtAt: z.string(),
    open: z.object({ name: z.string(), stamp: z.string() }).nullable(),
    files: z.record(
      z.string(),
      z.object({
        /** Size and time when last read; null when it has to be read. */
        signature: z.string().nullable(),
        readAt: z.string(),
        /** Files only grow, so a lower count means that records were lost. */
        count: z.number(),
        newer: z.boolean().optional(),
      }),
    ),
  })
  .catch(() => ({ device: '', clock: EPOCH, doubtAt: EPOCH, open: null, files: {} }));

/** What this install knows of the files in iCloud. */
export type Ledger = z.output<typeof ledgerSchema>;

export const tick = (ledger: Ledger) => (ledger.clock = nextStamp(ledger.clock));

/** Notes that the cloud may lack records, and gives up the open file, which may not be ours alone. */
export function doubt(ledger: Ledger, name?: string) {
  ledger.doubtAt = tick(ledger);
  if (name === undefined || name === ledger.open?.name) ledger.open = null;
}

/** Runs a job on the ledger and stores what it changed, also when the job fails. */
export async function withLedger<T>(db: Database, device: string, job: (ledger: Ledger) => Promise<T>) {
  const ledger = ledgerSchema.parse(await db.readMeta(LEDGER_KEY));
  const before = JSON.stringify(ledger);
  if (ledger.device !== device) {
    // Restored from a backup: the old phone keeps the open file, and its last writes may never arrive.
    ledger.device = device;
    doubt(ledger);
  }
  try {
    return await job(ledger);
  } finally {
    if (JSON.stringify(ledger) !== before) await db.write([], false, { [LEDGER_KEY]: ledger });
  }
}
