import { now } from '../domain/merge';
import type { Database } from '../store/database';
import { loadRest } from '../store/load';
import { reportPass } from '../store/settings';
import type { Store } from '../store/state';
import { syncReported, type SyncReport } from '../store/syncReport';
import { merge } from '../store/write';
import { createExchange } from './exchange';
import type { SyncStore } from './SyncStore';

const RESTORING_KEY = 'restoring';
/** On a new phone iCloud lists nothing at first, and gives no sign of when it has caught up. */
const EMPTY_CLOUD_PATIENCE_MS = 3000;
/** A pass that ends sooner than this is never shown as syncing, so the status does not flicker. */
const QUIET_MS = 300;
const NEXT_PASS_MS = {
  restoring: 500,
  change: 400,
  syncing: 3000,
  offline: 3000,
  unavailable: 5000,
  error: 10_000,
  idle: 30_000,
};

/** Decides when passes run, one at a time, and turns their results into what the screens show. */
export async function createEngine(store: Store, db: Database, cloud: SyncStore) {
  const [exchange, interrupted] = await Promise.all([
    createExchange(store, db, cloud),
    db.readMeta(RESTORING_KEY),
  ]);
  const report = () => store.getState().sync;
  const neverPulled = () => exchange.bookmark().cursor === null;

  async function setRestoring(restoring: boolean) {
    if (restoring === report().restoring) return;
    store.dispatch(syncReported({ restoring }));
    await store.dispatch(merge([], { [RESTORING_KEY]: restoring }));
  }

  let firstAnswerAt: number | undefined;

  async function pass(): Promise<Partial<SyncReport>> {
    // A merge has to know every record that the phone holds.
    await store.dispatch(loadRest());
    const status = await exchange.status();
    if (status !== 'available') {
      if (neverPulled() || status === 'unavailable') await setRestoring(false);
      return { syncState: status, paused: false };
    }
    const page = await exchange.run();
    firstAnswerAt ??= Date.now();
    const patient = Date.now() - firstAnswerAt < EMPTY_CLOUD_PATIENCE_MS && (await db.isEmpty());
    if (page.foreign || (page.complete && !patient)) await setRestoring(false);
    if (page.foreign) return { syncState: 'error', paused: true };
    return {
      syncState: page.complete ? 'idle' : 'syncing',
      lastSyncAt: now(),
      paused: false,
      newerFormat: Boolean(page.newerFormat),
      damaged: page.waiting === 'damaged',
      skipped: exchange.bookmark().skipped.length,
    };
  }

  let started = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let wanted = false;

  function syncIn(ms: number) {
    clearTimeout(timer);
    if (started) timer = setTimeout(() => void sync(), ms);
  }

  async function runWhileWanted() {
    while (wanted) {
      wanted = false;
      const slow = setTimeout(() => store.dispatch(syncReported({ syncState: 'syncing' })), QUIET_MS);
      const result = await pass().catch((): Partial<SyncReport> => ({ syncState: 'error' }));
      clearTimeout(slow);
      // The report is on screen either way, and the next pass stores it again.
      await store.dispatch(reportPass(result)).catch(() => undefined);
    }
    running = undefined;
    syncIn(NEXT_PASS_MS[report().restoring ? 'restoring' : report().syncState]);
  }

  /** Resolves once a pass that began after this call has ended. Never rejects. */
  function sync(): Promise<void> {
    wanted = true;
    return (running ??= runWhileWanted());
  }

  store.dispatch(syncReported({ syncState: 'syncing' }));
  await setRestoring(interrupted === true || (neverPulled() && (await db.isEmpty())));

  return {
    sync,
    skipRestore: () => setRestoring(false),
    async uploadHere() {
      await exchange.adopt();
      await sync();
    },
    /** Syncs now, after each change, and now and then. Returns the way to stop. */
    start() {
      started = true;
      let { ownWrites } = store.getState().runtime;
      const unsubscribe = store.subscribe(() => {
        if (ownWrites === store.getState().runtime.ownWrites) return;
        ({ ownWrites } = store.getState().runtime);
        if (running) wanted = true;
        else syncIn(NEXT_PASS_MS.change);
      });
      void sync();
      return () => {
        started = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}

export type Engine = Awaited<ReturnType<typeof createEngine>>;
