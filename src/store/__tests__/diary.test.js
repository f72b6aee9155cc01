import * as fc from 'fast-check';
import { bean, brew, entries, gear } from '../../__tests__/support/records';
import { query } from '../../__tests__/support/sqlite';
import { readRecord } from '../../domain/records';
import { openDatabase } from '../database';
import { deleteBean } from '../deleteCommands';
import { emptyDiary, find, withRecords } from '../diary';
import { amend, saveBrew } from '../saveCommands';
import { createStore } from '../state';
import { merge } from '../write';

const stamp = (second) => new Date(second * 1000).toISOString();
const small = fc.integer({ min: 0, max: 3 });
const version = fc
  .tuple(fc.boolean(), fc.boolean(), small, small, small, small)
  .map(([isLink, dead, id, at, x, y]) => {
    const content = isLink ? { brewId: `b${x}`, equipmentId: `e${y}` } : { brewedAt: stamp(x), overall: y };
    const stamps = {
      id: `${isLink ? 'l' : 'b'}${id}`,
      updatedAt: stamp(at),
      deletedAt: dead ? stamp(at) : null,
    };
    return { collection: isLink ? 'brewEquipment' : 'brews', record: { ...stamps, ...(!dead && content) } };
  });

test('any order of arrival gives the same timeline, newest first, with the right gear', () => {
  fc.assert(
    fc.property(fc.array(version, { maxLength: 40 }), (versions) => {
      const oneByOne = versions.reduce((diary, entry) => withRecords(diary, [entry]), emptyDiary);
      const { records, timeline } = withRecords(emptyDiary, [...versions].reverse());
      expect(oneByOne.timeline).toEqual(timeline);

      const live = (table) => [...table.values()].filter(({ deletedAt }) => !deletedAt);
      const gearOf = ({ id }) =>
        live(records.brewEquipment).flatMap((link) => (link.brewId === id ? link.equipmentId : []));
      const expected = live(records.brews)
        .sort((a, b) => (b.brewedAt + b.id).localeCompare(a.brewedAt + a.id))
        .map((record) => ({ brew: record, gearIds: [...new Set(gearOf(record))].sort() }));
      expect(timeline).toEqual(expected);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a tie goes to the tombstone, and a later edit beats it', () => {
  const { collection, record } = bean('Ridge');
  const dead = { id: record.id, updatedAt: record.updatedAt, deletedAt: record.updatedAt };
  const after = (...versions) =>
    find(
      withRecords(
        emptyDiary,
        versions.map((one) => ({ collection, record: one })),
      ),
      'beans',
      record.id,
    );
  expect([after(record, dead), after(dead, record)]).toEqual([undefined, undefined]);
  expect(after(dead, { ...record, updatedAt: stamp(2e9) }).name).toBe('Ridge');
});

test('timestamps are read in one spelling, and a tombstone drops its content', () => {
  const { collection, record } = bean('Ridge', { updatedAt: '2027-01-06T09:00:00+09:00' });
  expect(readRecord({ collection, record }).record.updatedAt).toBe('2027-01-06T00:00:00.000Z');
  expect(readRecord({ collection, record: { ...record, deletedAt: stamp(1) } }).record).not.toHaveProperty(
    'name',
  );
});

async function storeWith(...built) {
  const db = await openDatabase('diary.db');
  const store = createStore(db);
  await store.dispatch(merge(entries(built)));
  return { db, store, read: (collection, id) => find(store.getState().diary, collection, id) };
}

test('an edit moves forward from a stamp that is ahead of this clock', async () => {
  const bag = bean('Ridge', { updatedAt: '2099-01-01T00:00:00.000Z' });
  const { store, read } = await storeWith(bag);
  await store.dispatch(amend('beans', bag.record, { finished: true }));
  expect(read('beans', bag.id).updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('an editor’s save keeps what arrived while it was open, and survives a deletion', async () => {
  const bag = bean('Ridge');
  const { store, read } = await storeWith(bag);
  await store.dispatch(amend('beans', bag.record, { origin: 'Peru' }));
  await store.dispatch(amend('beans', bag.record, { name: 'Renamed', origin: null }));
  expect(read('beans', bag.id)).toMatchObject({ name: 'Renamed', origin: 'Peru' });
  await store.dispatch(deleteBean(bag.id));
  await store.dispatch(amend('beans', bag.record, { name: 'Typed meanwhile' }));
  expect(read('beans', bag.id).name).toBe('Typed meanwhile');
});

test('a cup whose last link cannot be written leaves nothing behind', async () => {
  const [bag, mill] = [bean('Ridge'), gear('Mill', 'grinder')];
  const { store } = await storeWith(bag, mill);
  query(
    `CREATE TRIGGER full BEFORE INSERT ON records WHEN new.body LIKE '%"last"%' BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  const { id, ...content } = brew(bag).record;
  await expect(store.dispatch(saveBrew({ ...content, gearIds: [mill.id, 'last'] }))).rejects.toThrow('full');
  expect([query('SELECT id FROM records').length, store.getState().diary.timeline]).toEqual([2, []]);
});
