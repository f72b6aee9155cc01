import type { StoredRecord, Tombstone } from './records';

export const now = () => new Date(Date.now()).toISOString();

export const laterBy = (ms: number, stamp: string) => new Date(Date.parse(stamp) + ms).toISOString();

export const laterOf = (a: string, b: string) => (a > b ? a : b);

/** The stamp of a write that the app makes on its own, which any change by the user beats. */
export const justAfter = (previous: string) => laterBy(1, previous);

/** The earliest stamp of a change by the user. It leaves room for the app's own writes beneath it. */
export const earliestChange = (previous: string) => laterBy(10, previous);

/** Now, unless the clock is too slow for the change to beat what it replaces. */
export const nextStamp = (previous: string) => laterOf(now(), earliestChange(previous));

export const tombstoneOf = (
  { id, createdAt, updatedAt }: Pick<Tombstone, 'id' | 'createdAt' | 'updatedAt'>,
  stamp = nextStamp(updatedAt),
): Tombstone => ({ id, createdAt, updatedAt: stamp, deletedAt: stamp });

const contentOrder = (record: StoredRecord) =>
  JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));

const isCopyOf = (a: Record<string, unknown>, b: Record<string, unknown>) =>
  Object.keys(a).length === Object.keys(b).length && Object.keys(a).every((field) => a[field] === b[field]);

/** Last writer wins. A tie goes to the tombstone, then to a fixed order of content, so all devices agree. */
export function beats(challenger: StoredRecord, holder: StoredRecord | undefined): boolean {
  if (!holder) return true;
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if (!challenger.deletedAt !== !holder.deletedAt) return !holder.deletedAt;
  // Nearly every tie is one version read twice, which is far quicker to see than to order.
  return !isCopyOf(challenger, holder) && contentOrder(challenger) > contentOrder(holder);
}
