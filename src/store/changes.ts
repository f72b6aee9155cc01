import { nextStamp, now, tombstoneOf } from '../domain/merge';
import type { Collection, Content, Live, StoredRecord, SyncRecord } from '../domain/records';
import { find, gearIdsOf, linksOf, OWNER_FIELD, type Diary, type LinkCollection } from './diary';
import { newId } from './ids';

// Builders of the records that a command writes.

export function created<C extends Collection>(collection: C, id: string, content: Content<C>): SyncRecord {
  const stamp = now();
  const record = { id, createdAt: stamp, updatedAt: stamp, deletedAt: null, ...content };
  return { collection, record: record as unknown as StoredRecord };
}

/**
 * Writes only the fields that differ from `opened`, over the record as it is now, so that a change which
 * arrived while the editor was open is kept. A record deleted meanwhile comes back with the edit.
 */
export function edited<C extends Collection>(
  diary: Diary,
  collection: C,
  opened: Live<C>,
  content: Partial<Content<C>>,
): SyncRecord[] {
  const changes = Object.entries(content).filter(
    ([field, value]) => opened[field as keyof Live<C>] !== value,
  );
  const present = find(diary, collection, opened.id);
  if (present && changes.length === 0) return [];
  const { updatedAt } = diary.records[collection].get(opened.id) ?? opened;
  const record = { ...(present ?? opened), ...Object.fromEntries(changes), updatedAt: nextStamp(updatedAt) };
  return [{ collection, record: record as StoredRecord }];
}

export const removed = (
  collection: Collection,
  records: readonly (StoredRecord | undefined)[],
): SyncRecord[] => records.flatMap((record) => (record ? { collection, record: tombstoneOf(record) } : []));

/** Links what the user added to `before` and unlinks what they took from it. */
export function relinked(
  diary: Diary,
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
  return [...added.map((id) => created(collection, newId(), link(id))), ...removed(collection, dropped)];
}
