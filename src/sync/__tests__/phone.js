// A phone without screens: the real database, store, engine and iCloud store.
import { randomUUID } from 'node:crypto';
import { createPhoneDrive } from '../../__tests__/support/fakeICloud';
import { bean } from '../../__tests__/support/records';
import { disk, putOnDisk, query } from '../../__tests__/support/sqlite';
import { openDatabase } from '../../store/database';
import { liveIn } from '../../store/diary';
import { loadFirstScreen, loadRest } from '../../store/load';
import { saveBean } from '../../store/saveCommands';
import { createStore } from '../../store/state';
import { createEngine } from '../engine';
import { createICloudStore } from '../icloudStore';

/** Lets fake time run until the promise has settled. */
export async function finish(promise) {
  let done = false;
  const mark = () => (done = true);
  promise.then(mark, mark);
  await jest.advanceTimersByTimeAsync(0);
  while (!done) await jest.advanceTimersToNextTimerAsync();
  return promise;
}

export const contentOf = ({ record: { id, createdAt, updatedAt, deletedAt, ...content } }) => content;

export const iCloudOn = (drive, db, device = 'phone', api = drive.api) =>
  createICloudStore({
    connect: () => api,
    db,
    deviceId: async () => device,
    isOnline: async () => drive.online,
  });

/** Syncs with `cloud` if given, else with iCloud on `account`. `wrap` may intercept all I/O of one launch. */
export async function createPhone({
  account,
  cloud,
  backupOf,
  device = randomUUID(),
  wrap,
  ...driveOptions
}) {
  const file = randomUUID();
  if (backupOf) putOnDisk(file, disk.get(backupOf.file).export());
  const phone = {
    file,
    device,
    drive: account && createPhoneDrive(account, driveOptions),
    async launch() {
      const through = wrap?.(phone) ?? ((io) => io);
      const db = through(await openDatabase(file));
      const store = createStore(db);
      await store.dispatch(loadFirstScreen());
      await store.dispatch(loadRest());
      const syncStore = cloud ?? iCloudOn(phone.drive, db, device, through(phone.drive.api));
      Object.assign(phone, { store, engine: await createEngine(store, db, syncStore) });
    },
    sync: () => finish(phone.engine.sync()),
    run: (command) => phone.store.dispatch(command),
    report: () => phone.store.getState().sync,
    all: (collection) => liveIn(phone.store.getState().diary.records[collection]),
    beanNames: () =>
      phone
        .all('beans')
        .map(({ name }) => name)
        .sort(),
    addBean: (name, content) => phone.run(saveBean(contentOf(bean(name, content)))),
    queued: () => query('SELECT id FROM records WHERE queued = 1', [], file).length,
  };
  await phone.launch();
  return phone;
}
