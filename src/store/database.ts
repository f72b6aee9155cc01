import { openDatabaseAsync } from 'expo-sqlite';
import { readRecord, type Brew, type Collection, type Live, type SyncRecord } from '../domain/records';
import { parseJson } from './json';

const FORMAT = 1;
const NEWEST_BREWS = 20;
const PAGE = 1000;
const HISTORY_ROWS = 2000;

export class NewerDatabaseError extends Error {}

export type Row = { position: number; collection: string; id: string; body: string };

/** The bodies of a page's brews and links, joined by commas: a string costs far less to hand over than rows. */
type HistoryPage = { rowCount: number; brews: string | null; links: string | null };

/** Small named JSON values that must change together with the records, such as the sync cursor. */
export type Meta = Record<string, unknown>;

const SCHEMA = `
  BEGIN;
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    lookup TEXT,
    queued INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
  CREATE INDEX records_by_lookup ON records (collection, lookup) WHERE lookup IS NOT NULL;
  CREATE INDEX records_queued ON records (queued) WHERE queued = 1;
  PRAGMA user_version = ${FORMAT};
  COMMIT;`;

const SELECT = 'SELECT rowid AS position, collection, id, body FROM records';

const FIRST_SCREEN = `
  WITH newest AS (
    ${SELECT} WHERE collection = 'brews' AND lookup IS NOT NULL ORDER BY lookup DESC LIMIT ${NEWEST_BREWS}
  ), valid AS (SELECT body FROM newest WHERE json_valid(body))
  SELECT * FROM newest
  UNION ALL ${SELECT} WHERE collection = 'brewEquipment' AND lookup IN (SELECT id FROM newest)
  UNION ALL ${SELECT} WHERE collection = 'beans' AND id IN (SELECT body ->> 'beanId' FROM valid)
  UNION ALL ${SELECT} WHERE collection = 'recipes' AND id IN (SELECT body ->> 'recipeId' FROM valid)`;

// The plus keeps SQLite walking the page's own rows rather than the index of collections.
const IN_HISTORY_PAGE = `
  +collection IN ('brews', 'brewEquipment') AND rowid > ?1 * ${HISTORY_ROWS} AND rowid <= (?1 + 1) * ${HISTORY_ROWS}`;

const HISTORY_PAGE = `
  SELECT count(*) AS rowCount,
    group_concat(body) FILTER (WHERE collection = 'brews') AS brews,
    group_concat(body) FILTER (WHERE collection = 'brewEquipment') AS links
  FROM records WHERE ${IN_HISTORY_PAGE}`;

// One statement is atomic without a transaction, which the browser's SQLite cannot overlap.
const WRITE = `
  INSERT INTO records (collection, id, lookup, queued, body)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
  ON CONFLICT (collection, id) DO UPDATE
  SET lookup = excluded.lookup, queued = excluded.queued, body = excluded.body`;

/** What the first screen finds a row by: a brew's time, or the brew that a link belongs to. */
function lookupOf({ collection, record }: SyncRecord): string | null {
  if (record.deletedAt) return null;
  if (collection === 'brews') return (record as Brew).brewedAt;
  return collection === 'brewEquipment' ? (record as Live<'brewEquipment'>).brewId : null;
}

export const recordIn = ({ collection, body }: Row) => readRecord({ collection, record: parseJson(body) });

/** The page's records, unless one of its rows is damaged. */
export function recordsIn({ rowCount, brews, links }: HistoryPage) {
  const read = (collection: Collection, bodies: string | null) =>
    ((parseJson(`[${bodies ?? ''}]`) ?? []) as unknown[]).map((record) => readRecord({ collection, record }));
  const entries = read('brews', brews).concat(read('brewEquipment', links));
  return entries.length === rowCount && entries.every((entry) => entry !== null) ? entries : null;
}

export async function openDatabase(name: string) {
  const db = await openDatabaseAsync(name);
  const format = (await db.getAllAsync<{ user_version: number }>('PRAGMA user_version'))[0]?.user_version;
  if (format && format > FORMAT) throw new NewerDatabaseError();
  // Deleted notes are overwritten, not left behind in free pages.
  await db.execAsync(`PRAGMA secure_delete = ON; ${format ? '' : SCHEMA}`);

  /** `queued` says whether the records wait to be pushed, or which of them do. */
  async function write(records: SyncRecord[], queued: boolean | ReadonlySet<SyncRecord>, meta: Meta = {}) {
    const rows = [
      ...records.map((entry) => [
        entry.collection,
        entry.record.id,
        lookupOf(entry),
        Number(typeof queued === 'boolean' ? queued : queued.has(entry)),
        JSON.stringify(entry.record),
      ]),
      ...Object.entries(meta).map(([key, value]) => ['meta', key, null, 0, JSON.stringify(value)]),
    ];
    await db.runAsync(WRITE, JSON.stringify(rows));
  }

  return {
    /** The newest brews, with their links, beans and recipes. */
    firstScreen: () => db.getAllAsync<Row>(FIRST_SCREEN),
    shelf: () =>
      db.getAllAsync<Row>(
        `${SELECT} WHERE collection IN ('beans', 'recipes', 'equipment', 'recipeEquipment', 'wipes')`,
      ),
    isEmpty: async () => (await db.getAllAsync(`${SELECT} WHERE collection != 'meta' LIMIT 1`)).length === 0,
    async pageCount() {
      const [table] = await db.getAllAsync<{ end: number | null }>('SELECT max(rowid) AS "end" FROM records');
      return Math.ceil((table?.end ?? 0) / HISTORY_ROWS);
    },
    historyPage: async (page: number) => (await db.getAllAsync<HistoryPage>(HISTORY_PAGE, page))[0]!,
    /** The same page row by row, for telling which of its rows are damaged. */
    historyRows: (page: number) => db.getAllAsync<Row>(`${SELECT} WHERE ${IN_HISTORY_PAGE}`, page),
    queuePage: (after?: Row) =>
      db.getAllAsync<Row>(
        `${SELECT} WHERE queued = 1 AND rowid > ? ORDER BY rowid LIMIT ${PAGE}`,
        after?.position ?? 0,
      ),

    write,
    writeMeta: (meta: Meta) => write([], false, meta),

    /** A row that changed since it was read stays queued. */
    async dequeue(rows: Row[]) {
      await db.runAsync(
        `UPDATE records SET queued = 0 WHERE (rowid, body) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        JSON.stringify(rows.map(({ position, body }) => [position, body])),
      );
    },

    async enqueue(records: SyncRecord[]) {
      await db.runAsync(
        `UPDATE records SET queued = 1 WHERE (collection, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        JSON.stringify(records.map(({ collection, record }) => [collection, record.id])),
      );
    },

    async readMeta(key: string): Promise<unknown> {
      const [row] = await db.getAllAsync<Row>(`${SELECT} WHERE collection = 'meta' AND id = ?`, key);
      return parseJson(row?.body);
    },
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
