// Three phones and a clone, on an iCloud that delivers late and out of order, or on the stand-in.
// SYNC_SEEDS=10000 runs more seeds, and SYNC_FIRST_SEED starts elsewhere.
import { createAccount, putFile, textIn } from '../../__tests__/support/fakeICloud';
import { bean, brew, gear, recipe } from '../../__tests__/support/records';
import { query, resetDisk } from '../../__tests__/support/sqlite';
import { deleteAll, deleteBean, deleteBrew, deleteGear, deleteRecipe } from '../../store/deleteCommands';
import { entriesOf, lastWipe } from '../../store/diary';
import { amend, saveBean, saveBrew, saveGear, saveRecipe } from '../../store/saveCommands';
import { createMemoryStore } from '../memoryStore';
import { contentOf, createPhone, DAY, finish } from './phone';
import { createLog } from './promises';

let mockRandom;
jest.mock('expo-crypto', () => ({ randomUUID: () => `${mockRandom()}${mockRandom()}`.replaceAll('.', '') }));

const SEEDS = Number(process.env.SYNC_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS_PER_TEST = 50;
const STEPS = 70;

function generator(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), state | 1);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

// The merge rule stated again, as one sort key, so that the app is not its own judge.
const rank = (record) =>
  record.deletedAt
    ? `${record.updatedAt} 1 ${record.id}`
    : `${record.updatedAt} 0 ${JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)))}`;
const listed = (records) => records.map(rank).sort();

const shownOn = (phone) =>
  new Map(
    ['beans', 'brews', 'recipes', 'equipment'].flatMap((collection) =>
      phone.all(collection).map((record) => [record.id, { collection, record }]),
    ),
  );

async function simulate(seed) {
  const random = (mockRandom = generator(seed));
  const chance = (odds) => random() < odds;
  const pick = (items) => items[Math.floor(random() * items.length)];
  const account = createAccount();
  const winners = new Map();
  const rows = chance(0.15) && [];
  const cloudText = () => (rows ? rows.map(({ json }) => json).join() : textIn(account));
  const longNotes = pick([0, 0.15, 0.15, 0.9]);
  const log = createLog();
  const trueClocks = chance(0.6);
  let uploadedElsewhere = false;
  let time = Date.UTC(2027, 0, 1);

  /** Notes each saved record. When a phone's `callsLeft` run out, the app is killed, before or after that call. */
  const wrap = (phone) => {
    let killed = false;
    phone.callsLeft = Infinity;
    const intercept =
      (name, call) =>
      async (...args) => {
        if (killed) throw new Error('killed');
        killed = --phone.callsLeft < 0;
        if (killed && chance(0.5)) throw new Error('killed');
        const result = await call(...args);
        for (const { record } of name === 'write' ? args[1] : []) {
          if (!winners.has(record.id) || rank(record) > rank(winners.get(record.id)))
            winners.set(record.id, record);
        }
        if (killed) throw new Error('killed');
        return result;
      };
    return (io) =>
      Object.fromEntries(Object.entries(io).map(([name, call]) => [name, intercept(name, call)]));
  };
  async function join(backupOf) {
    const cloud = rows ? createMemoryStore(rows) : undefined;
    const phone = await createPhone({
      account,
      cloud,
      backupOf,
      wrap,
      prompt: false,
      placeholders: chance(0.5),
    });
    if (cloud) Object.defineProperty(cloud.switches, 'offline', { get: () => !phone.drive.online });
    phone.skew = trueClocks ? 0 : pick([0, 0, 3, -30_000, DAY, -3 * DAY, 1500 * DAY]);
    return phone;
  }
  const phones = [await join(), await join(), await join()];

  let words = 0;
  const notes = () => `word${++words}x`.padEnd(chance(longNotes) ? 10_000 : 0, '커');
  const run = (phone, command, isWipe = false) =>
    phone.onItsClock(async () => {
      const before = shownOn(phone);
      const wipeStamp = () => lastWipe(phone.diary())?.updatedAt;
      const seenWipe = wipeStamp();
      const { brews } = phone.diary().records;
      const known = (id) => brews.get(id)?.updatedAt;
      await phone.run(command);
      log.noteCommand(before, shownOn(phone), { isWipe, seenWipe, wipeStamp: wipeStamp(), known });
    });
  const someGear = (phone) =>
    phone
      .all('equipment')
      .filter(() => chance(0.5))
      .map(({ id }) => id);
  const withOne = (collection, command) => (phone) => {
    const record = pick(phone.all(collection));
    return record && run(phone, command(record, phone));
  };
  const addBrew = withOne('beans', (bag, phone) => {
    const content = contentOf(brew(bag, { brewedAt: new Date(time).toISOString(), notes: notes() }));
    return saveBrew({
      ...content,
      recipeId: pick(phone.all('recipes'))?.id ?? null,
      gearIds: someGear(phone),
    });
  });

  const ACTIONS = [
    [5, (phone) => run(phone, saveBean(contentOf(bean('Bag', { flavourNotes: notes() }))))],
    [2, (phone) => run(phone, saveGear(contentOf(gear('Mill', 'grinder', { suitsNotes: notes() }))))],
    [
      2,
      (phone) => {
        const content = { ...contentOf(recipe('Daily', { steps: notes() })), gearIds: someGear(phone) };
        return run(phone, saveRecipe(content, { brewId: pick(phone.all('brews'))?.id }));
      },
    ],
    [8, addBrew],
    [6, withOne('beans', (bag) => amend('beans', bag, { flavourNotes: notes() }))],
    [
      4,
      (phone) => {
        const cup = pick(phone.store.getState().diary.timeline);
        return cup && run(phone, saveBrew({ notes: notes(), gearIds: someGear(phone) }, cup));
      },
    ],
    [2, withOne('beans', ({ id }) => deleteBean(id))],
    [2, withOne('brews', ({ id }) => deleteBrew(id))],
    [1, withOne('recipes', ({ id }) => deleteRecipe(id))],
    [1, withOne('equipment', ({ id }) => deleteGear(id))],
    [1, (phone) => run(phone, deleteAll(), true)],
    [1, (phone) => phone.drive.evict()],
    [
      1,
      () => {
        const [name, file] = pick([...account.files]) ?? [];
        if (file && chance(0.3))
          putFile(account, name, file.text.slice(0, random() * 2000), { mtimeMs: file.mtimeMs });
      },
    ],
    [24, (phone) => phone.sync()],
    [22, (phone) => phone.drive.deliver(() => chance(0.75))],
    [2, (phone) => (Object.assign(phone, { backAt: time + 7 * DAY }).drive.online = false)],
    [2, () => (time += 7 * DAY)],
    [
      5,
      async (phone) => {
        phone.callsLeft = Math.floor(random() * 30);
        await phone.sync();
        await phone.launch();
      },
    ],
    [
      4,
      async (phone) => {
        const fault = pick([
          'hang',
          'ERR_WRITE_ERROR',
          'ERR_READ_ERROR',
          'ERR_NETWORK_ERROR',
          async (call) => Promise.reject(call()),
        ]);
        phone.drive.faults = {
          [pick(['writeFile', 'writeFile', 'readFile', 'readdir', 'stat', 'triggerSync'])]: fault,
        };
        await phone.sync();
        phone.drive.faults = {};
      },
    ],
    [
      1,
      async (phone) => {
        const clone = await join(phone);
        // Half the time the old phone is gone, with whatever it had not uploaded.
        if (chance(0.5)) phones[phones.indexOf(phone)] = clone;
        else phones.push(clone);
      },
    ],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  async function on(phone, action) {
    jest.setSystemTime(time);
    if (time >= phone.backAt) phone.drive.online = true;
    await action(phone);
    time = Math.max(time, Date.now());
  }

  for (let step = 0; step < STEPS; step++) {
    time += pick([trueClocks ? 100 : 0, 100, 1000, 3_600_000]);
    await on(pick(phones), pick(ACTIONS));
  }

  time += 8 * DAY;
  const busy = ({ report, queued }) => report().syncState !== 'idle' || queued() > 0;
  for (let round = 0, calm = 0; calm < 2; round++) {
    if (round === 30) throw new Error('The phones never settled');
    if (round === 2) phones.push(await join());
    time += 240_000;
    const textBefore = cloudText();
    for (const phone of phones) {
      await on(phone, async ({ drive, sync, report, engine }) => {
        drive.deliver();
        await sync();
        // A clone whose only file never left the old phone has to ask.
        if (report().paused && round >= 4) {
          uploadedElsewhere = true;
          await finish(engine.uploadHere());
        }
        drive.deliver();
      });
    }
    calm = round > 2 && textBefore === cloudText() && !phones.some(busy) ? calm + 1 : 0;
  }

  const expected = listed([...winners.values()]);
  for (const { store, file } of phones) {
    expect(listed(entriesOf(store.getState().diary).map(({ record }) => record))).toEqual(expected);
    const onDisk = query(`SELECT body FROM records WHERE collection != 'meta'`, [], file);
    expect(listed(onDisk.map(({ body }) => JSON.parse(body)))).toEqual(expected);
  }
  log.check(shownOn(phones[0]), {
    text: cloudText() + phones.map((phone) => phone.text()).join(),
    trueClocks,
    uploadedElsewhere,
  });
}

const batches = Array.from(
  { length: Math.ceil(SEEDS / SEEDS_PER_TEST) },
  (_, n) => FIRST_SEED + n * SEEDS_PER_TEST,
);

test.each(batches)('phones converge and keep their promises, from seed %d', async (first) => {
  jest.useFakeTimers();
  for (let seed = first; seed < Math.min(first + SEEDS_PER_TEST, FIRST_SEED + SEEDS); seed++) {
    await simulate(seed).catch((error) => {
      throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
    });
    resetDisk();
    jest.clearAllTimers();
    jest.clearAllMocks();
  }
});
