import type { Collection, SyncRecord } from '../domain/records';
import { recordIn, type Row } from './database';
import { emptyDiary, withRecords } from './diary';
import { firstScreenLoaded, historyLoaded, type Command, type UnreadableRow } from './state';

function readRows(rows: Row[], unreadable: UnreadableRow[]): SyncRecord[] {
  const records: SyncRecord[] = [];
  for (const row of rows) {
    const entry = recordIn(row);
    if (entry) records.push(entry);
    else unreadable.push({ collection: row.collection as Collection, id: row.id });
  }
  return records;
}

export const loadFirstScreen =
  (): Command =>
  async (dispatch, _, { db }) => {
    const unreadable: UnreadableRow[] = [];
    const records = readRows(await db.firstScreen(), unreadable);
    dispatch(firstScreenLoaded({ records, unreadable }));
  };

/** Reads every brew, a page at a time so that taps get through, and publishes them at once. Runs once. */
export const loadHistory = (): Command => (dispatch, _, services) =>
  (services.history ??= (async () => {
    const unreadable: UnreadableRow[] = [];
    let history = emptyDiary;
    let rows = await services.db.brewPage();
    while (rows.length > 0) {
      // SQLite reads the next page while this one is parsed.
      const next = services.db.brewPage(rows.at(-1));
      history = withRecords(history, readRows(rows, unreadable));
      rows = await next;
    }
    dispatch(historyLoaded({ history, unreadable }));
  })());
