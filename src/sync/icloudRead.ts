import type { SyncRecord } from '../domain/records';
import type { Drive, Listing } from './icloudDrive';
import { doubt, tick, type Ledger } from './icloudLedger';
import type { Pulled } from './SyncStore';

/** About 2 MB, which keeps a restore's memory and each call's time small. */
const FILES_PER_PULL = 8;

export async function readChanges(drive: Drive, ledger: Ledger, listing: Listing, since: string | null) {
  // A ledger that was lost must not hand out times the caller has already passed.
  if (since && since > ledger.clock) {
    ledger.clock = since;
    doubt(ledger);
  }
  for (const [name, known] of Object.entries(ledger.files)) {
    if (!listing.has(name)) {
      delete ledger.files[name];
      doubt(ledger, name);
    } else if (since === null || known.readAt > since) known.signature = null;
  }

  const batches: unknown[][] = [];
  const waiting = new Set<Pulled['waiting']>();
  for (const [name, signature] of listing) {
    const known = ledger.files[name];
    if (signature && signature === known?.signature) continue;
    if (batches.length === FILES_PER_PULL) {
      waiting.add('more');
      break;
    }
    const file = signature ? await drive.read(name) : 'undownloaded';
    if (file === 'undownloaded') waiting.add('downloads');
    else if (file === 'torn') {
      waiting.add('damaged');
      if (known?.count) {
        ledger.files[name] = { ...known, signature: null, count: 0 };
        doubt(ledger, name);
      }
    } else if (file === 'newer') {
      ledger.files[name] = { signature, readAt: tick(ledger), count: 0, newer: true };
    } else {
      const overwritten = name === ledger.open?.name && file.stamp !== ledger.open.stamp;
      if (overwritten || file.records.length < (known?.count ?? 0)) doubt(ledger, name);
      ledger.files[name] = { signature, readAt: tick(ledger), count: file.records.length };
      batches.push(file.records);
    }
  }

  return {
    records: batches.flat() as SyncRecord[],
    until: ledger.clock,
    complete: waiting.size === 0,
    waiting: (['more', 'downloads', 'damaged'] as const).find((kind) => waiting.has(kind)),
    doubt: since !== null && ledger.doubtAt > since,
    newerFormat: Object.values(ledger.files).some((file) => file.newer),
  } satisfies Pulled;
}
