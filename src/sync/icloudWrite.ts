import { randomUUID } from 'expo-crypto';
import { beats } from '../domain/merge';
import { keyOf, readRecord, type SyncRecord } from '../domain/records';
import type { Drive, Listing } from './icloudDrive';
import { byteLength, emptyFile, FULL_BYTES, newFileName, type DiaryFile } from './icloudFile';
import { doubt, type Ledger } from './icloudLedger';

type Target = { name: string; file: DiaryFile };

const newTarget = (file = emptyFile()): Target => ({ name: newFileName(), file });

/** The open file, only if it reads back exactly as this install left it. */
async function openTarget(drive: Drive, ledger: Ledger): Promise<Target> {
  const { open } = ledger;
  if (!open) return newTarget();
  const file = await drive.read(open.name);
  if (typeof file === 'string') return newTarget();
  if (file.stamp === open.stamp) return { name: open.name, file };
  doubt(ledger);
  return newTarget();
}

async function fill(drive: Drive, ledger: Ledger, first: Target, records: unknown[]) {
  let next = 0;
  for (let { name, file } = first; ; { name, file } = newTarget()) {
    let bytes = byteLength(file);
    for (; next < records.length && bytes < FULL_BYTES; next++) {
      file.records.push(records[next]);
      bytes += byteLength(records[next]) + 1;
    }
    const stamp = randomUUID();
    // A write that times out can still land later, so its file is never written again.
    ledger.open = null;
    await drive.write(name, { ...file, stamp });
    ledger.files[name] = { signature: null, readAt: ledger.clock, count: file.records.length };
    if (bytes < FULL_BYTES) ledger.open = { name, stamp };
    if (next === records.length) return;
  }
}

export const append = async (drive: Drive, ledger: Ledger, records: SyncRecord[]) =>
  fill(drive, ledger, await openTarget(drive, ledger), records);

/** Removes each file that holds the content of a deleted record, once what else it holds is in a new file. */
export async function purge(drive: Drive, ledger: Ledger, listing: Listing) {
  const files = [];
  const winners = new Map<string, SyncRecord>();
  const winnerOver = ({ collection, record }: SyncRecord) => winners.get(keyOf(collection, record.id));
  for (const name of listing.keys()) {
    const file = await drive.read(name);
    if (file === 'undownloaded') throw new Error(`${name} is not downloaded`);
    if (typeof file === 'string') continue;
    const entries = file.records.map((stored) => ({ stored, entry: readRecord(stored) }));
    for (const { entry } of entries) {
      if (entry && beats(entry.record, winnerOver(entry)?.record)) {
        winners.set(keyOf(entry.collection, entry.record.id), entry);
      }
    }
    files.push({ name, replaces: file.replaces ?? [], entries });
  }

  const stale = files.filter(({ entries }) =>
    entries.some(({ entry }) => entry && !entry.record.deletedAt && winnerOver(entry)?.record.deletedAt),
  );
  if (stale.length === 0) return;
  // A copy is kept even when another file has one, since another phone may be removing that file.
  const kept = stale
    .flatMap(({ entries }) => entries)
    .filter(({ entry }) => !entry || !beats(winnerOver(entry)!.record, entry.record))
    .map(({ stored }) => stored);
  const replaces = [...new Set(stale.flatMap((file) => [file.name, ...file.replaces]))];
  await fill(drive, ledger, newTarget({ ...emptyFile(), replaces }), kept);
  for (const { name } of stale) {
    await drive.remove(name);
    delete ledger.files[name];
  }
}
