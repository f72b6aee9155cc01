import type { CloudStorage } from 'react-native-cloud-storage';
import type { Database } from '../store/database';
import { createTurns } from '../store/turns';
import { createDrive, type Listing } from './icloudDrive';
import { doubt, withLedger, type Ledger } from './icloudLedger';
import { readChanges } from './icloudRead';
import { append, purge } from './icloudWrite';
import type { SyncStore } from './SyncStore';
import { pause } from './time';

/** iCloud can report no account for a moment after launch. */
const SECOND_LOOK_MS = 1000;

type Phone = {
  /** Throws where the native module is missing, so it is called on first use. */
  connect: () => CloudStorage;
  db: Database;
  deviceId: () => Promise<string>;
  isOnline: () => Promise<boolean>;
};

export function createICloudStore({ connect, db, deviceId, isOnline }: Phone): Required<SyncStore> {
  const drive = createDrive(connect);
  // A call that the engine gave up on may still be running.
  const inTurn = createTurns();
  const withListing = <T>(job: (ledger: Ledger, listing: Listing) => Promise<T>) =>
    inTurn(async () => withLedger(db, await deviceId(), async (ledger) => job(ledger, await drive.list())));

  const replacedBy = new Map<string, string[]>();

  /** No file this install knew is there, nor one that replaced it after Delete all data. */
  async function isForeign(ledger: Ledger, listing: Listing): Promise<boolean> {
    const known = Object.keys(ledger.files);
    if (known.length === 0 || known.some((name) => listing.has(name))) return false;
    for (const name of listing.keys()) {
      if (!replacedBy.has(name)) {
        const file = await drive.read(name);
        if (typeof file !== 'string') replacedBy.set(name, file.replaces ?? []);
      }
      if (replacedBy.get(name)?.some((replaced) => replaced in ledger.files)) return false;
    }
    return true;
  }

  const writing = (job: (ledger: Ledger, listing: Listing) => Promise<void>) =>
    withListing(async (ledger, listing) => {
      if (await isForeign(ledger, listing)) throw new Error('The iCloud account has changed');
      await job(ledger, listing);
    });

  let justLaunched = true;

  return {
    async status() {
      if (justLaunched && !(await drive.isAvailable())) await pause(SECOND_LOOK_MS);
      justLaunched = false;
      if (!(await drive.isAvailable())) return 'unavailable';
      return (await isOnline()) ? 'available' : 'offline';
    },
    pull: (since) =>
      withListing(async (ledger, listing) =>
        (await isForeign(ledger, listing))
          ? { records: [], until: since ?? ledger.clock, complete: false, foreign: true }
          : readChanges(drive, ledger, listing, since),
      ),
    push: (records) => writing((ledger) => append(drive, ledger, records)),
    purge: () => writing((ledger, listing) => purge(drive, ledger, listing)),
    adopt: () =>
      withListing(async (ledger) => {
        ledger.files = {};
        doubt(ledger);
      }),
  };
}
