import { justAfter, now, tombstoneOf } from '../domain/merge';
import { COLLECTIONS, type SyncRecord } from '../domain/records';
import { removed } from './changes';
import type { Meta } from './database';
import { entriesOf, find, linksOf, liveIn, type Diary, type LinkCollection } from './diary';
import { newId } from './ids';
import { loadRest } from './load';
import type { Command } from './state';
import { commit } from './write';

/** What Delete all data leaves for sync, which clears from iCloud deleted records created `upTo` then. */
export type Wipe = { id: string; upTo: string };
export const WIPE_KEY = 'wipe';

/** A deletion reaches into old brews, so it waits until all of them are read. */
const deletion =
  (plan: (diary: Diary) => SyncRecord[], meta?: () => Meta): Command =>
  async (dispatch) => {
    await dispatch(loadRest());
    await dispatch(commit(plan, meta?.()));
  };

const brewRemoval = (diary: Diary, id: string) => [
  ...removed('brews', [find(diary, 'brews', id)]),
  ...removed('brewEquipment', linksOf(diary, 'brewEquipment', id)),
];

export const deleteBrew = (id: string) => commit((diary) => brewRemoval(diary, id));

export const deleteBean = (id: string) =>
  deletion((diary) => [
    ...removed('beans', [find(diary, 'beans', id)]),
    ...diary.timeline.flatMap(({ brew }) => (brew.beanId === id ? brewRemoval(diary, brew.id) : [])),
  ]);

export const deleteRecipe = (id: string) =>
  deletion((diary) => [
    ...removed('recipes', [find(diary, 'recipes', id)]),
    ...removed('recipeEquipment', linksOf(diary, 'recipeEquipment', id)),
    ...diary.timeline
      .filter(({ brew }) => brew.recipeId === id)
      .map(({ brew }): SyncRecord => ({
        collection: 'brews',
        // The smallest step forward, so that it cannot beat a real edit made elsewhere.
        record: { ...brew, recipeId: null, updatedAt: justAfter(brew.updatedAt) },
      })),
  ]);

export const deleteGear = (id: string) =>
  deletion((diary) => [
    ...removed('equipment', [find(diary, 'equipment', id)]),
    ...(['recipeEquipment', 'brewEquipment'] as const).flatMap((collection) =>
      removed(
        collection,
        liveIn<LinkCollection>(diary.records[collection]).filter((link) => link.equipmentId === id),
      ),
    ),
  ]);

function wipeOf(diary: Diary): Wipe {
  const stamps = entriesOf(diary).map(({ record }) => record.updatedAt);
  const latest = stamps.reduce((a, b) => (a > b ? a : b), now());
  return { id: newId(), upTo: latest };
}

export const deleteAll = (): Command => (dispatch, getState) =>
  dispatch(
    deletion(
      (diary) => [
        ...COLLECTIONS.flatMap((collection) => removed(collection, liveIn(diary.records[collection]))),
        ...Object.values(getState().runtime.unreadable).map(({ collection, id }) => ({
          collection,
          record: tombstoneOf({ id, createdAt: now(), updatedAt: now() }),
        })),
      ],
      () => ({ [WIPE_KEY]: wipeOf(getState().diary) }),
    ),
  );
