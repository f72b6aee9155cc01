import { lruMemoize } from '@reduxjs/toolkit';
import { Map as Table } from 'immutable';
import { beats } from '../domain/merge';
import {
  COLLECTIONS,
  type Brew,
  type Collection,
  type Cup,
  type GearLink,
  type Live,
  type StoredRecord,
  type SyncRecord,
} from '../domain/records';
import { reordered } from './timeline';

export type LinkCollection = 'recipeEquipment' | 'brewEquipment';
export type Records = Table<string, StoredRecord>;

/** Persistent maps share all that a write leaves alone, so a save costs the same in any diary. */
export type Diary = {
  /** Every record by id, tombstones included. */
  records: Record<Collection, Records>;
  /** Live links by the id of their recipe or brew. */
  links: Record<LinkCollection, Table<string, readonly GearLink[]>>;
  /** Live brews with their gear, newest first. */
  timeline: readonly Cup[];
};

export const OWNER_FIELD = { recipeEquipment: 'recipeId', brewEquipment: 'brewId' } as const;

export const emptyDiary: Diary = {
  records: Object.fromEntries(COLLECTIONS.map((name) => [name, Table()])) as Diary['records'],
  links: { recipeEquipment: Table(), brewEquipment: Table() },
  timeline: [],
};

const isLive = <C extends Collection>(record: StoredRecord | undefined): record is Live<C> =>
  record?.deletedAt === null;

export function find<C extends Collection>(diary: Diary, collection: C, id: string | null | undefined) {
  const record = id ? diary.records[collection].get(id) : undefined;
  return isLive<C>(record) ? record : undefined;
}

export const held = (diary: Diary, { collection, record }: SyncRecord) =>
  diary.records[collection].get(record.id);

export const liveIn = <C extends Collection>(records: Records) =>
  records
    .valueSeq()
    .toArray()
    .filter(isLive<C>);

export const entriesOf = (diary: Diary, collections = COLLECTIONS): SyncRecord[] =>
  collections.flatMap((collection) =>
    diary.records[collection]
      .valueSeq()
      .toArray()
      .map((record) => ({ collection, record })),
  );

export const linksOf = (diary: Diary, collection: LinkCollection, ownerId: string) =>
  diary.links[collection].get(ownerId) ?? [];

const gearSets = new Map<string, readonly string[]>();

/**
 * Two phones can each link the same gear, so links are read as a set. Equal sets are one array:
 * years of cups share a few, and they can be compared by identity.
 */
export function gearIdsOf(diary: Diary, collection: LinkCollection, ownerId: string): readonly string[] {
  const ids = [...new Set(linksOf(diary, collection, ownerId).map((link) => link.equipmentId))].sort();
  const key = ids.join('\n');
  if (!gearSets.has(key)) gearSets.set(key, ids);
  return gearSets.get(key)!;
}

export const cupOf = (diary: Diary, brew: Brew): Cup => ({
  brew,
  gearIds: gearIdsOf(diary, 'brewEquipment', brew.id),
});

const ownerOf = (link: GearLink, collection: LinkCollection) =>
  (link as unknown as Record<'recipeId' | 'brewId', string>)[OWNER_FIELD[collection]];

/** Takes in each record that beats the one held. Order does not matter, and repeats change nothing. */
export function withRecords(diary: Diary, incoming: readonly SyncRecord[]): Diary {
  const next: Diary = { ...diary, records: { ...diary.records }, links: { ...diary.links } };
  const touchedBrews = new Set<string>();

  function relink(
    collection: LinkCollection,
    link: GearLink,
    edit: (links: readonly GearLink[]) => GearLink[],
  ) {
    const owner = ownerOf(link, collection);
    next.links[collection] = next.links[collection].asMutable().update(owner, [], edit);
    if (collection === 'brewEquipment') touchedBrews.add(owner);
  }

  for (const entry of incoming) {
    const { collection, record } = entry;
    const previous = held(next, entry);
    if (!beats(record, previous)) continue;
    next.records[collection] = next.records[collection].asMutable().set(record.id, record);
    if (collection === 'brews') touchedBrews.add(record.id);
    if (collection !== 'brewEquipment' && collection !== 'recipeEquipment') continue;
    if (isLive<LinkCollection>(previous))
      relink(collection, previous, (all) => all.filter((link) => link !== previous));
    if (isLive<LinkCollection>(record)) relink(collection, record, (all) => all.concat(record));
  }
  for (const table of [...Object.values(next.records), ...Object.values(next.links)]) table.asImmutable();

  if (touchedBrews.size === 0) return next;
  const brewsIn = (state: Diary) => [...touchedBrews].flatMap((id) => find(state, 'brews', id) ?? []);
  const arriving = brewsIn(next).map((brew) => cupOf(next, brew));
  return { ...next, timeline: reordered(diary.timeline, brewsIn(diary), arriving) };
}

/** Puts the brews read in the background under a diary that holds only the newest ones. */
export function withHistory(diary: Diary, history: Diary): Diary {
  const { brews, brewEquipment } = history.records;
  const whole: Diary = {
    records: { ...diary.records, brews, brewEquipment },
    links: { ...diary.links, brewEquipment: history.links.brewEquipment },
    timeline: history.timeline,
  };
  return withRecords(whole, entriesOf(diary, ['brews', 'brewEquipment']));
}

const NO_CUPS: readonly Cup[] = [];

function grouping(field: 'id' | 'beanId' | 'recipeId') {
  const groupsIn = lruMemoize((timeline: readonly Cup[]) => {
    const groups = new Map<string | null, Cup[]>();
    for (const cup of timeline) {
      if (!groups.get(cup.brew[field])?.push(cup)) groups.set(cup.brew[field], [cup]);
    }
    return groups;
  });
  return (diary: Diary, id: string | null | undefined): readonly Cup[] =>
    (id && groupsIn(diary.timeline).get(id)) || NO_CUPS;
}

/** Newest first, among the cups read so far. */
export const cupsOfBean = grouping('beanId');
export const cupsOfRecipe = grouping('recipeId');

const cupsWithId = grouping('id');
export const findCup = (diary: Diary, id: string | null | undefined): Cup | undefined =>
  cupsWithId(diary, id)[0];
