import { justAfter, nextStamp, now, tombstoneOf } from '../domain/merge';
import type {
  Brew,
  Collection,
  Content,
  Live,
  LiveEntry,
  StoredRecord,
  SyncRecord,
  Tombstone,
} from '../domain/records';
import { comebackBar } from '../domain/wipe';
import { t } from '../i18n';
import { find, gearIdsOf, lastWipe, linksOf, OWNER_FIELD, type LinkCollection, type Lookups } from './diary';
import { newId } from './ids';

// Builders of the records that a command writes.

export function created<C extends Collection>(collection: C, id: string, content: Content<C>): SyncRecord {
  const stamp = now();
  const record = { id, createdAt: stamp, updatedAt: stamp, deletedAt: null, ...content };
  return { collection, record: record as unknown as StoredRecord };
}

/**
 * Writes only the fields that differ from `opened`, over the record as it is now, so that a change which
 * arrived while the editor was open is kept. A record deleted meanwhile comes back only with an edit.
 */
export function edited<C extends Collection>(
  diary: Lookups,
  collection: C,
  opened: Live<C>,
  content: Partial<Content<C>>,
  gearChanged = false,
): SyncRecord[] {
  const changes = Object.entries(content).filter(
    ([field, value]) => opened[field as keyof Live<C>] !== value,
  );
  const present = find(diary, collection, opened.id);
  if (changes.length === 0 && !gearChanged) {
    if (present) return [];
    throw new Error(t('sync.deletedMeanwhile'));
  }
  const { updatedAt } = diary.records[collection].get(opened.id) ?? opened;
  const stamp = nextStamp(present ? updatedAt : comebackBar(updatedAt, lastWipe(diary)));
  const record = { ...(present ?? opened), ...Object.fromEntries(changes), updatedAt: stamp };
  return [{ collection, record: record as StoredRecord }];
}

/** A change that the app makes on its own. It loses to any edit or deletion made elsewhere. */
export const adjusted = <C extends Collection>(
  collection: C,
  record: Live<C>,
  changes: Partial<Live<C>>,
): SyncRecord => ({
  collection,
  record: { ...record, ...changes, updatedAt: justAfter(record.updatedAt) } as StoredRecord,
});

export const entriesIn = (collection: Collection, records: readonly (Live | undefined)[]): LiveEntry[] =>
  records.flatMap((record) => (record ? { collection, record } : []));

/** A bean's tombstone names its brews, so that a phone can tell them from one that it must keep. */
export function removed(
  entries: readonly LiveEntry[],
  stampAfter = nextStamp,
  deletedBefore: Tombstone[] = [],
): SyncRecord[] {
  const beans = entries.filter(({ collection }) => collection === 'beans');
  const brewsByBean = new Map(beans.map(({ record }) => [record.id, {} as Record<string, string>]));
  function name({ id, deletedAt }: Tombstone, beanId = '') {
    const brews = brewsByBean.get(beanId);
    if (brews) brews[id] = deletedAt;
  }
  for (const brew of deletedBefore) name(brew, brew.beanId);
  return entries.map(({ collection, record }) => {
    const tombstone = tombstoneOf(record, stampAfter(record.updatedAt));
    if (collection === 'beans') tombstone.brews = brewsByBean.get(record.id);
    if (collection === 'brews') name(tombstone, (record as Brew).beanId);
    return { collection, record: tombstone };
  });
}

/** Links what the user added to `before` and unlinks what they took from it. */
export function relinked(
  diary: Lookups,
  collection: LinkCollection,
  ownerId: string,
  before: readonly string[],
  after: readonly string[],
): SyncRecord[] {
  const linked = gearIdsOf(diary, collection, ownerId);
  const added = after.filter((id) => !before.includes(id) && !linked.includes(id));
  const dropped = linksOf(diary, collection, ownerId).filter(
    ({ equipmentId }) => before.includes(equipmentId) && !after.includes(equipmentId),
  );
  const link = (equipmentId: string) =>
    ({ [OWNER_FIELD[collection]]: ownerId, equipmentId }) as Content<LinkCollection>;
  return [
    ...added.map((id) => created(collection, newId(), link(id))),
    ...removed(entriesIn(collection, dropped)),
  ];
}
