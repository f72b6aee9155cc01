import { beats, earliestChange, justAfter, tombstoneOf } from '../domain/merge';
import {
  isLiveEntry,
  keyOf,
  type Bean,
  type Collection,
  type LiveEntry,
  type SyncRecord,
  type Tombstone,
  type Wipe,
} from '../domain/records';
import { comebackBar, isDatedAhead, isWiped } from '../domain/wipe';
import { adjusted, removed } from './changes';
import type { Meta } from './database';
import { cupsOfBean, find, lastWipe, liveEntriesOf, ownVersion, withRecords, type Diary } from './diary';
import type { Drafts } from './drafts';
import { write } from './write';

const only = (name: Collection, entries: SyncRecord[]) =>
  entries.filter(({ collection }) => collection === name);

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

/** What a wipe calls for: it loses a date that cannot be right, or deletes what it covers. */
function underWipe(wipe: Wipe, suspects: LiveEntry[]): SyncRecord[] {
  if (isDatedAhead(wipe)) return [adjusted('wipes', wipe, { at: null })];
  const wiped = suspects.filter(({ collection, record }) => collection !== 'wipes' && isWiped(record, wipe));
  return removed(wiped, earliestChange);
}

const draftsSparedBy = (wipe: Wipe, drafts: Drafts): Drafts =>
  Object.fromEntries(
    Object.entries(drafts).filter(([, draft]) => !isWiped({ updatedAt: draft.changedAt }, wipe)),
  );

/**
 * Takes in the records that beat this phone's own. In the same write it deletes what a wipe covers and
 * brings back the beans of cups that stay, and queues both for the other phones.
 */
export const receive = (arrived: SyncRecord[], meta?: Meta) =>
  write(({ diary, drafts }) => {
    const pulled = winnersOver(diary, arrived.flatMap(withNamedBrews));
    const wipe = lastWipe(withRecords(diary, only('wipes', pulled)));
    const isNewWipe = wipe !== undefined && wipe !== lastWipe(diary);
    const suspects = isNewWipe ? liveEntriesOf(withRecords(diary, pulled)) : pulled.filter(isLiveEntry);
    const deletions = wipe ? underWipe(wipe, suspects) : [];

    const beans = only('beans', arrived.concat(deletions))
      .flatMap(({ record }) => [record, find(diary, 'beans', record.id)])
      .filter((bean): bean is Bean => bean?.deletedAt === null);
    const revived = beans.length > 0 ? revivedBeans(withRecords(diary, pulled.concat(deletions)), beans) : [];

    return {
      pulled,
      own: deletions.concat(revived),
      drafts: isNewWipe && !isDatedAhead(wipe) ? draftsSparedBy(wipe, drafts) : undefined,
      meta,
    };
  });
