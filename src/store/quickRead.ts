import { fits, LENGTH, RANGE, within, type Range } from '../domain/limits';
import { readRecord, type StoredRecord, type SyncRecord } from '../domain/records';
import { ATTRIBUTES, METHODS } from '../domain/vocabulary';
import type { HistoryPage } from './database';
import { parseJson } from './json';

// Brews and their links are nearly all of a diary, and running their schemas would take longer than all
// the rest of loading or restoring it. These checks accept nothing that `readRecord` would refuse or
// change, and whatever fails them is left to `readRecord`.

type Fields = Record<string, unknown>;

/** Leaves out 29 February, for `isStamp` to look up. */
const STAMP =
  /^\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const isStamp = (value: unknown) =>
  typeof value === 'string' &&
  (STAMP.test(value) || (value.length === 24 && new Date(value).toJSON() === value));
const isId = (value: unknown) => typeof value === 'string' && value !== '' && fits(value, LENGTH.line);
const isNumber = (value: unknown, range: Range) => typeof value === 'number' && within(value, range);
const isWhole = (value: unknown, range: Range) => Number.isInteger(value) && within(value as number, range);
const isTextOrNull = (value: unknown, max: number) =>
  value === null || (typeof value === 'string' && fits(value, max));

const isBrew = (brew: Fields) =>
  isStamp(brew.brewedAt) &&
  isId(brew.beanId) &&
  (brew.recipeId === null || isId(brew.recipeId)) &&
  (METHODS as readonly unknown[]).includes(brew.method) &&
  isNumber(brew.doseG, RANGE.doseG) &&
  isNumber(brew.waterG, RANGE.waterG) &&
  isWhole(brew.timeSec, RANGE.timeSec) &&
  (brew.tempC === null || isNumber(brew.tempC, RANGE.tempC)) &&
  isTextOrNull(brew.grind, LENGTH.grind) &&
  ATTRIBUTES.every((name) => isWhole(brew[name], RANGE.score)) &&
  (brew.notTasted === undefined || typeof brew.notTasted === 'boolean') &&
  isWhole(brew.overall, RANGE.score) &&
  isTextOrNull(brew.notes, LENGTH.notes);

const isLink = (link: Fields) => isId(link.brewId) && isId(link.equipmentId);

const hasSoundMarks = ({ afterWipe, joinedAt }: Fields) =>
  (afterWipe === undefined || isStamp(afterWipe)) && (joinedAt === undefined || isStamp(joinedAt));

const isTombstone = (record: Fields) =>
  isStamp(record.deletedAt) && Object.keys(record).length === (isId(record.beanId) ? 5 : 4);

const isIntact = (record: Fields | null | undefined, hasContent: (record: Fields) => boolean) =>
  record &&
  isId(record.id) &&
  isStamp(record.createdAt) &&
  (record.updatedAt === record.createdAt || isStamp(record.updatedAt)) &&
  (record.deletedAt === null ? hasContent(record) && hasSoundMarks(record) : isTombstone(record));

/** Answers as `readRecord` does. */
export function readQuickly(candidate: unknown): SyncRecord | null {
  const { collection, record } = (candidate ?? {}) as Partial<SyncRecord>;
  const isHistory = collection === 'brews' || collection === 'brewEquipment';
  const intact = isHistory && record && isIntact(record, collection === 'brews' ? isBrew : isLink);
  return intact ? { collection, record } : readRecord(candidate);
}

function intactIn(bodies: string | null, hasContent: (record: Fields) => boolean) {
  const records = parseJson(`[${bodies ?? ''}]`) as (Fields | null)[] | undefined;
  return records?.every((record) => isIntact(record, hasContent)) ? (records as StoredRecord[]) : null;
}

/** The page's records, if every one of them is as the app writes it. */
export function intactRecords(page: HistoryPage) {
  const brews = intactIn(page.brews, isBrew);
  const links = intactIn(page.links, isLink);
  return brews && links && brews.length + links.length === page.rowCount ? { brews, links } : null;
}
