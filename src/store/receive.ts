import { beats, earliestChange, justAfter, tombstoneOf } from '../domain/merge';
import { isLiveEntry, keyOf, type Bean, type SyncRecord, type Tombstone } from '../domain/records';
import { comebackBar, isDatedAhead, isWiped } from '../domain/wipe';
import { adjusted, removed } from './changes';
import type { Meta } from './database';
import { cupsOfBean, find, lastWipe, liveEntriesOf, ownVersion, withRecords, type Diary } from './diary';
import { write } from './write';

/** A bean's tombstone stands for those of its brews too, which may be in a file that comes later. */
function withNamedBrews(entry: SyncRecord): SyncRecord | SyncRecord[] {
  const { collection, record } = entry;
  if (collection !== 'beans' || !record.deletedAt) return entry;
  const brews = Object.entries(record.brews ?? {}).map(([id, stamp]) =>
    tombstoneOf({ ...record, id }, stamp),
  );
  return [entry, ...brews.map((brew): SyncRecord => ({ collection: 'brews', record: brew }))];
}

function winnersOver(diary: Diary, arrived: SyncRecord[]) {
  const winners = new Map<string, SyncRecord>();
  for (const entry of arrived) {
    const key = keyOf(entry.collection, entry.record.id);
    if (beats(entry.record, winners.get(key)?.record ?? ownVersion(diary, entry))) winners.set(key, entry);
  }
  return [...winners.values()];
}

/** Whether a cup outlived its bean. A tombstone that names no brews leaves only the clocks to go by. */
const isStillUsed = (diary: Diary, { id, brews, deletedAt }: Tombstone) =>
  cupsOfBean(diary, id).some(({ brew }) => brews || brew.updatedAt > deletedAt);

/** Brings back each deleted bean that a cup still needs, from the latest of the `versions` at hand. */
function revivedBeans(diary: Diary, versions: Bean[]): SyncRecord[] {
  const latest = new Map<string, Bean>();
  for (const bean of versions) if (beats(bean, latest.get(bean.id))) latest.set(bean.id, bean);
  return [...latest.values()].flatMap((bean) => {
    const tombstone = diary.records.beans.get(bean.id);
    if (!tombstone?.deletedAt || !isStillUsed(diary, tombstone)) return [];
    const updatedAt = justAfter(comebackBar(tombstone.updatedAt, lastWipe(diary)));
    return { collection: 'beans', record: { ...bean, updatedAt } };
  });
}

/**
 * Takes in the records that beat this phone's own. In the same write it deletes what a wipe covers and
 * brings back the beans of cups that stay, and queues both for the other phones.
 */
export const receive = (arrived: SyncRecord[], meta?: Meta) =>
  write(({ diary, drafts }) => {
    const pulled = winnersOver(diary, arrived.flatMap(withNamedBrews));
    const merged = withRecords(diary, pulled);
    const wipe = lastWipe(merged);
    const doubted = wipe && isDatedAhead(wipe) ? [adjusted('wipes', wipe, { at: null })] : [];
    const inForce = doubted.length > 0 ? undefined : wipe;
    const isNew = inForce?.at && inForce !== lastWipe(diary);

    const suspects = isNew ? liveEntriesOf(merged) : pulled.filter(isLiveEntry);
    const wiped = suspects.filter((entry) => entry.collection !== 'wipes' && isWiped(entry.record, inForce));
    const deletions = [...doubted, ...removed(wiped, earliestChange)];

    const beans = [...arrived, ...wiped]
      .filter(({ collection }) => collection === 'beans')
      .flatMap(({ record }) => [record, find(diary, 'beans', record.id)])
      .filter((bean): bean is Bean => bean?.deletedAt === null);
    const own = [...deletions, ...revivedBeans(withRecords(merged, deletions), beans)];

    const keptDrafts = Object.entries(drafts).filter(
      ([, { changedAt }]) => !isWiped({ updatedAt: changedAt }, inForce),
    );
    return { pulled, own, meta, drafts: isNew ? Object.fromEntries(keptDrafts) : undefined };
  });
