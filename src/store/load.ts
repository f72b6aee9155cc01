import type { Collection, SyncRecord } from '../domain/records';
import { recordIn, type Row } from './database';
import { emptyDiary, withRecords } from './diary';
import { historyLoaded, rowsLoaded, type Command, type UnreadableRow } from './state';

function readRows(rows: Row[], unreadable: UnreadableRow[] = []) {
  const records: SyncRecord[] = [];
  for (const row of rows) {
    const entry = recordIn(row);
    if (entry) records.push(entry);
    else unreadable.push({ collection: row.collection as Collection, id: row.id });
  }
  return { records, unreadable };
}

export const loadFirstScreen =
  (): Command =>
  async (dispatch, _, { db }) => {
    dispatch(rowsLoaded({ ...readRows(await db.firstScreen()), stage: 'newest' }));
  };

/**
 * Reads the rest of the diary, once however often it is called. Brews are read a page at a time, so
 * that taps get through, and published together.
 */
export const loadRest = (): Command => (dispatch, _, services) =>
  (services.rest ??= (async () => {
    const { db } = services;
    dispatch(rowsLoaded({ ...readRows(await db.shelf()), stage: 'shelf' }));
    const unreadable: UnreadableRow[] = [];
    let history = emptyDiary;
    let rows = await db.brewPage();
    while (rows.length > 0) {
      // SQLite reads the next page while this one is parsed.
      const next = db.brewPage(rows.at(-1));
      history = withRecords(history, readRows(rows, unreadable).records);
      rows = await next;
    }
    dispatch(historyLoaded({ history, unreadable, stage: 'whole' }));
  })());
