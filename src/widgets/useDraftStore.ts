import { useEffect, useState } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { AppState } from 'react-native';
import { now } from '../domain/merge';
import { changeDrafts } from '../store/draftCommands';
import { draftKey, type Opening } from '../store/drafts';
import { useAppStore } from '../store/hooks';
import { newId } from '../store/ids';
import type { Store } from '../store/state';

/** Long enough to keep the write out of a keystroke's way. */
const PAUSE_MS = 200;

/** What a form remembers under the name `memory` is not a change of its values. */
const spelled = (value: unknown) =>
  JSON.stringify(value, (name, part: unknown) => (name === 'memory' ? undefined : part));

function createKeeper(store: Store, opening: Opening, fresh: FieldValues) {
  const key = draftKey(opening);
  const freshText = new Map(Object.entries(fresh).map(([name, value]) => [name, spelled(value)]));
  let unsaved: FieldValues | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const draftFor = (place: Opening) => unsaved && { ...place, changedAt: now(), values: unsaved };

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush() {
    if (timer === undefined || closed) return;
    stopTimer();
    // A database that cannot be written is reported by Save, when it matters.
    store.dispatch(changeDrafts({ [key]: draftFor(opening) })).catch(() => undefined);
  }

  /** Runs the write that ends the draft. Nothing is stored after it, unless it fails. */
  async function close<T>(write: () => Promise<T>): Promise<T> {
    closed = true;
    try {
      return await write();
    } catch (error) {
      closed = false;
      flush();
      throw error;
    }
  }

  return {
    flush,
    close,
    /** Says whether the values differ from a fresh editor's. */
    note(values: FieldValues) {
      const changes = Object.entries(values).filter(
        ([name, value]) => spelled(value) !== freshText.get(name),
      );
      // An edit keeps its changes only, so that it does not undo what sync brings meanwhile.
      unsaved = changes.length === 0 ? null : opening.params.id ? Object.fromEntries(changes) : values;
      return unsaved !== null;
    },
    schedule() {
      timer ??= setTimeout(flush, PAUSE_MS);
    },
    drop: () => store.dispatch(changeDrafts({ [key]: null })),
    /** Moves the draft to a place of its own, so that the next new record starts fresh. */
    keepForLater() {
      const place = { kind: opening.kind, params: { kept: newId() } };
      return store.dispatch(changeDrafts({ [key]: null, [draftKey(place)]: draftFor(place) }));
    },
  };
}

/** Stores a form's unsaved values as they change, so that they outlive the app. */
export function useDraftStore<Draft extends FieldValues>(
  opening: Opening,
  start: { fresh: Draft; values: Draft },
  subscribe: UseFormSubscribe<Draft>,
) {
  const store = useAppStore();
  const [keeper] = useState(() => createKeeper(store, opening, start.fresh));
  const [changed, setChanged] = useState(() => keeper.note(start.values));
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        setChanged(keeper.note(values));
        keeper.schedule();
      },
    });
    // An iPhone app leaves the foreground before it is closed.
    const appState = AppState.addEventListener('change', keeper.flush);
    return () => {
      unsubscribe();
      appState.remove();
      keeper.flush();
    };
  }, [keeper, subscribe]);
  return { changed, keeper };
}
