import type { StoredRecord, Tombstone } from './records';

export const now = () => new Date(Date.now()).toISOString();

export const justAfter = (stamp: string) => new Date(Date.parse(stamp) + 1).toISOString();

/** The later of now and 1 ms after `previous`, so a change beats what it replaces even on a slow clock. */
export function nextStamp(previous: string): string {
  const present = now();
  return present > previous ? present : justAfter(previous);
}

export function tombstoneOf({ id, createdAt, updatedAt }: Omit<Tombstone, 'deletedAt'>): Tombstone {
  const stamp = nextStamp(updatedAt);
  return { id, createdAt, updatedAt: stamp, deletedAt: stamp };
}

const contentOrder = (record: StoredRecord) =>
  JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));

/** Last writer wins. A tie goes to the tombstone, then to a fixed order of content, so all devices agree. */
export function beats(challenger: StoredRecord, holder: StoredRecord | undefined): boolean {
  if (!holder) return true;
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if (!challenger.deletedAt !== !holder.deletedAt) return !holder.deletedAt;
  return contentOrder(challenger) > contentOrder(holder);
}
