import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { TEMP_UNITS, WATER_UNITS, type Units } from '../domain/units';
import { parseJson } from './json';
import { unitsChanged, type Command } from './state';
import { SYNC_STATES, syncReported, type SyncReport } from './syncReport';

const storedUnits = z.object({ tempUnit: z.enum(TEMP_UNITS), waterUnit: z.enum(WATER_UNITS) });
const storedSync = z.object({ syncState: z.enum(SYNC_STATES), lastSyncAt: z.iso.datetime().nullable() });

const read = async <T>(key: string, schema: z.ZodType<T>) =>
  schema.safeParse(parseJson((await AsyncStorage.getItem(key)) ?? undefined)).data;

export const loadSettings = (): Command => async (dispatch) => {
  const [units, sync] = await Promise.all([read('units', storedUnits), read('sync', storedSync)]);
  if (units) dispatch(unitsChanged(units));
  if (sync) dispatch(syncReported(sync));
};

export const chooseUnits =
  (choice: Partial<Units>): Command =>
  (dispatch, getState, { inTurn }) =>
    inTurn(async () => {
      const units = { ...getState().units, ...choice };
      await AsyncStorage.setItem('units', JSON.stringify(units));
      dispatch(unitsChanged(units));
    });

/** Shows how a sync pass ended, and keeps it for the next launch. */
export const reportPass =
  (report: Partial<SyncReport>): Command =>
  async (dispatch, getState) => {
    dispatch(syncReported(report));
    const { syncState, lastSyncAt } = getState().sync;
    const text = JSON.stringify({ syncState, lastSyncAt });
    if (text !== (await AsyncStorage.getItem('sync'))) await AsyncStorage.setItem('sync', text);
  };
