import { justAfter, now, tombstoneOf } from '../domain/merge';
import { isLiveEntry, readRecord, type Brew, type SyncRecord, type Wipe } from '../domain/records';
import { adjusted, entriesIn, removed } from '../store/changes';
import { recordIn, type Database } from '../store/database';
import { find, lastWipe, liveEntriesOf, ownVersion, type Diary } from '../store/diary';
import { parseJson } from '../store/json';
import { wholeState } from '../store/load';
import type { Store } from '../store/state';
import { write } from '../store/write';
import { openBookmark } from './bookmark';
import { createIntake } from './intake';
import type { Pulled, SyncStore } from './SyncStore';

/** A pass sends and reads back this often at most, so a cloud that drops writes cannot hold it. */
const ROUNDS = 3;

/** A cup travels with its bean, which another phone may have deleted, and a tombstone with the wipe. */
function withCompanions(diary: Diary, records: SyncRecord[]) {
  const wipe = records.some(({ record }) => record.deletedAt) ? lastWipe(diary) : undefined;
  const beanIds = new Set(records.filter(isLiveEntry).map(({ record }) => (record as Partial<Brew>).beanId));
  const beans = [...beanIds].map((id) => find(diary, 'beans', id));
  const sent = new Set(records.map(({ record }) => record.id));
  const companions = [...entriesIn('wipes', [wipe]), ...entriesIn('beans', beans)];
  return [...companions.filter(({ record }) => !sent.has(record.id)), ...records];
}

/** A diary that comes from elsewhere is not touched by this cloud's past wipes, and brings none of its own. */
const joinCloud = () =>
  write(({ diary }) => ({
    own: [
      ...liveEntriesOf(diary).map(({ collection, record }) =>
        adjusted(collection, record, { joinedAt: now() }),
      ),
      ...removed(entriesIn('wipes', [lastWipe(diary)]), justAfter),
    ],
  }));

/** A wipe covers pulled records that could not be read too, where their ids could. */
const deleteSkipped = (keys: string[], { at }: Wipe) =>
  write(({ diary }) => ({
    own: keys.flatMap((key) => {
      const [collection, id] = (parseJson(key) ?? []) as [unknown, string];
      const record = at && tombstoneOf({ id, createdAt: at, updatedAt: at }, at);
      const entry = readRecord({ collection, record });
      return entry && !ownVersion(diary, entry) ? entry : [];
    }),
  }));

/** What one sync pass does: pull, push, and erase what was deleted. Passes must not overlap. */
export async function createExchange(store: Store, db: Database, cloud: Required<SyncStore>) {
  const bookmark = await openBookmark(store, db);
  const { place, move } = bookmark;
  const pull = createIntake(store, db, cloud, bookmark);
  const wholeDiary = async () => (await store.dispatch(wholeState())).diary;

  function unclearedWipe(diary: Diary) {
    const wipe = lastWipe(diary);
    return wipe?.updatedAt === place().clearedWipe ? undefined : wipe;
  }

  async function push(): Promise<boolean> {
    const wipe = unclearedWipe(await wholeDiary());
    if (wipe && place().skipped.length > 0) await store.dispatch(deleteSkipped(place().skipped, wipe));
    let sent = false;
    for (let rows = await db.queuePage(); rows.length > 0; rows = await db.queuePage(rows.at(-1))) {
      const records = rows.flatMap((row) => recordIn(row) ?? []);
      if (records.some(({ record }) => record.deletedAt)) await move({ eraseDue: true });
      if (records.length > 0) await cloud.push(withCompanions(await wholeDiary(), records));
      await db.dequeue(rows);
      sent ||= records.length > 0;
    }
    return sent;
  }

  /** Resolves to whether there was anything to do. */
  async function erase(page: Pulled) {
    // Read before the queue is, so that a wipe counts as cleared only once its tombstones have been sent.
    const diary = await wholeDiary();
    const wipe = unclearedWipe(diary);
    if ((!wipe && !place().eraseDue) || (await db.queuePage()).length > 0) return false;
    const done = await cloud.erase({
      wipe: lastWipe(diary),
      latest: (collection, id) => diary.records[collection].get(id),
    });
    const cleared = wipe && done && page.complete && { clearedWipe: wipe.updatedAt, skipped: [] };
    await move({ eraseDue: !done, ...cleared });
    return true;
  }

  return {
    place,

    async status() {
      const status = await cloud.status();
      if (status !== 'unavailable' && place().noAccount) await store.dispatch(joinCloud());
      await move({ noAccount: status === 'unavailable' && place().cursor === null });
      return status;
    },

    async adopt() {
      await store.dispatch(joinCloud());
      await cloud.adopt();
    },

    /** Resolves to the last pull. Pulling comes first, so that nothing already deleted is sent. */
    async run(stalled: boolean): Promise<Pulled> {
      let page = await pull(stalled);
      for (let round = 0; round < ROUNDS && !page.foreign && (await push()); round++) {
        page = await pull(stalled);
      }
      return !page.foreign && (await erase(page)) ? pull(stalled) : page;
    },
  };
}
