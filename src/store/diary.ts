import { beats } from '../domain/merge';
import {
  COLLECTIONS,
  isLiveEntry,
  type Collection,
  type Cup,
  type GearLink,
  type Live,
  type StoredRecord,
  type SyncRecord,
} from '../domain/records';
import { WIPE_ID } from '../domain/wipe';
import { Table } from './table';
import { newestFirst, NO_CUPS, positionOf, regrouped, reordered, type Timeline } from './timeline';

export type LinkCollection = 'recipeEquipment' | 'brewEquipment';
export type Records = Table<StoredRecord>;
type Id = string | null | undefined;

/** The live links of one recipe or brew. Two phones can each link the same gear, so the ids are a set. */
type Kit = { links: GearLink[]; gearIds: readonly string[] };

/** Whatever a write leaves alone keeps its identity, down to each cup and each list of cups. */
export type Diary = {
  /** Every record by id, tombstones included. */
  records: Record<Collection, Records>;
  /** By the id of the recipe or brew. */
  kits: Record<LinkCollection, Table<Kit>>;
  /** Live brews with their gear. */
  timeline: Timeline;
  timelineByBean: Table<Timeline>;
  timelineByRecipe: Table<Timeline>;
};

/** As much of a diary as is sound before all of it is read: records by id, and no way to list them. */
export type Lookups = {
  records: Record<Collection, Pick<Records, 'get'>>;
  kits: Record<LinkCollection, Pick<Table<Kit>, 'get'>>;
};

export const OWNER_FIELD = { recipeEquipment: 'recipeId', brewEquipment: 'brewId' } as const;

const NO_KIT: Kit = { links: [], gearIds: [] };

const byCollection = <T>(valueOf: (collection: Collection) => T) =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, valueOf(name)])) as Record<Collection, T>;

export const emptyDiary: Diary = {
  records: byCollection(() => new Table()),
  kits: { recipeEquipment: new Table(), brewEquipment: new Table() },
  timeline: NO_CUPS,
  timelineByBean: new Table(),
  timelineByRecipe: new Table(),
};

const isLive = <C extends Collection>(record: StoredRecord | undefined): record is Live<C> =>
  record?.deletedAt === null;

export function find<C extends Collection>(diary: Lookups, collection: C, id: Id) {
  const record = id ? diary.records[collection].get(id) : undefined;
  return isLive<C>(record) ? record : undefined;
}

export const lastWipe = (diary: Lookups) => find(diary, 'wipes', WIPE_ID);

export function findCup(diary: Diary, id: Id): Cup | undefined {
  const brew = find(diary, 'brews', id);
  return brew && diary.timeline[positionOf(diary.timeline, brew)];
}

/** Newest first, among the cups read so far. */
export const cupsOfBean = (diary: Diary, id: Id) => (id && diary.timelineByBean.get(id)) || NO_CUPS;

/** Newest first, among the cups read so far. */
export const cupsOfRecipe = (diary: Diary, id: Id) => (id && diary.timelineByRecipe.get(id)) || NO_CUPS;

/** The diary's own version of a record, which may be a tombstone. */
export const ownVersion = (diary: Lookups, { collection, record }: SyncRecord) =>
  diary.records[collection].get(record.id);

export const liveIn = <C extends Collection>(records: Records) => records.values().filter(isLive<C>);

export const entriesOf = (diary: Diary, collections = COLLECTIONS): SyncRecord[] =>
  collections.flatMap((collection) =>
    diary.records[collection].values().map((record) => ({ collection, record })),
  );

/** Every record that the user made and has not deleted. */
export const liveEntriesOf = (diary: Diary) =>
  entriesOf(diary)
    .filter(isLiveEntry)
    .filter(({ collection }) => collection !== 'wipes');

const kitOf = (diary: Lookups, collection: LinkCollection, ownerId: string) =>
  diary.kits[collection].get(ownerId) ?? NO_KIT;

export const linksOf = (diary: Lookups, collection: LinkCollection, ownerId: string): readonly GearLink[] =>
  kitOf(diary, collection, ownerId).links;

/** Sorted, and the same array until the owner's links change. */
export const gearIdsOf = (diary: Lookups, collection: LinkCollection, ownerId: string) =>
  kitOf(diary, collection, ownerId).gearIds;

function gearIdsIn(links: readonly GearLink[]) {
  const ids = links.map((link) => link.equipmentId).sort();
  return ids.filter((id, index) => id !== ids[index - 1]);
}

/** Gathers changes to a diary, which stays as it is, and then builds the next diary once. */
export function revisionOf(diary: Diary) {
  const records = byCollection(() => new Map<string, StoredRecord>());
  const kits = { recipeEquipment: new Map<string, Kit>(), brewEquipment: new Map<string, Kit>() };

  function linksBeside(link: GearLink, collection: LinkCollection) {
    const owner = (link as unknown as Record<'recipeId' | 'brewId', string>)[OWNER_FIELD[collection]];
    let kit = kits[collection].get(owner);
    if (!kit)
      kits[collection].set(owner, (kit = { links: linksOf(diary, collection, owner).slice(), gearIds: [] }));
    return kit.links;
  }

  return {
    /** Takes in a record that beats the diary's own. Order does not matter, and repeats change nothing. */
    take(collection: Collection, record: StoredRecord) {
      const previous = records[collection].get(record.id) ?? diary.records[collection].get(record.id);
      if (record === previous || !beats(record, previous)) return;
      records[collection].set(record.id, record);
      if (collection !== 'brewEquipment' && collection !== 'recipeEquipment') return;
      if (isLive<LinkCollection>(previous)) {
        const links = linksBeside(previous, collection);
        links.splice(links.indexOf(previous), 1);
      }
      if (isLive<LinkCollection>(record)) linksBeside(record, collection).push(record);
    },

    finish(): Diary {
      for (const changed of Object.values(kits))
        changed.forEach((kit) => (kit.gearIds = gearIdsIn(kit.links)));

      const leaving: Cup[] = [];
      const arriving: Cup[] = [];
      function replaceCup(brew: StoredRecord | undefined, id: string) {
        const before = findCup(diary, id);
        if (before) leaving.push(before);
        const { gearIds } = kits.brewEquipment.get(id) ?? kitOf(diary, 'brewEquipment', id);
        if (isLive<'brews'>(brew)) arriving.push({ brew, gearIds });
      }
      records.brews.forEach(replaceCup);
      kits.brewEquipment.forEach(
        (_, id) => records.brews.has(id) || replaceCup(diary.records.brews.get(id), id),
      );
      // Brews mostly arrive oldest first, and a sort has least to do on a list that is nearly in order.
      arriving.reverse().sort(newestFirst);

      return {
        records: byCollection((name) => diary.records[name].with(records[name])),
        kits: {
          recipeEquipment: diary.kits.recipeEquipment.with(kits.recipeEquipment),
          brewEquipment: diary.kits.brewEquipment.with(kits.brewEquipment),
        },
        timeline: reordered(diary.timeline, leaving, arriving),
        timelineByBean: regrouped(diary.timelineByBean, 'beanId', leaving, arriving),
        timelineByRecipe: regrouped(diary.timelineByRecipe, 'recipeId', leaving, arriving),
      };
    },
  };
}

export function withRecords(diary: Diary, incoming: readonly SyncRecord[]): Diary {
  const revision = revisionOf(diary);
  for (const { collection, record } of incoming) revision.take(collection, record);
  return revision.finish();
}

/** Puts the brews read in the background under a diary that may have been written to meanwhile. */
export function withHistory(diary: Diary, history: Diary): Diary {
  const { brews, brewEquipment } = history.records;
  const whole: Diary = {
    ...history,
    records: { ...diary.records, brews, brewEquipment },
    kits: { ...diary.kits, brewEquipment: history.kits.brewEquipment },
  };
  return withRecords(whole, entriesOf(diary, ['brews', 'brewEquipment']));
}
