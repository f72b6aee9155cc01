import { Nunito_300Light } from '@expo-google-fonts/nunito/300Light';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { loadAsync } from 'expo-font';
import { openDatabase } from '../store/database';
import { loadFirstScreen } from '../store/load';
import { loadSettings } from '../store/settings';
import { createStore } from '../store/state';
import { createEngine } from '../sync/engine';
import { platformStore } from '../sync/platformStore';
import { afterHandOver } from './handOver';

async function openDiary() {
  const db = await afterHandOver(openDatabase('diary.db'));
  const store = createStore(db);
  await Promise.all([store.dispatch(loadFirstScreen()), store.dispatch(loadSettings())]);
  const cloud = platformStore(db);
  return { store, engine: cloud && (await createEngine(store, db, cloud)) };
}

/** Gets ready what the first screen needs, and no more. */
async function prepare() {
  const [app] = await Promise.all([
    openDiary(),
    loadAsync({ Nunito_300Light, Nunito_400Regular, Nunito_700Bold }),
  ]);
  return app;
}

export type Booted = Awaited<ReturnType<typeof prepare>>;

let headStart: Promise<Booted> | undefined;

/** Lets SQLite and the fonts load on their own threads while the router starts. `boot` reports a failure. */
export function bootAhead() {
  headStart = prepare();
  headStart.catch(() => undefined);
}

export function boot() {
  const booting = headStart ?? prepare();
  headStart = undefined;
  return booting;
}
