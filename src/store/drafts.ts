import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The meta row that holds every draft. */
export const DRAFTS_KEY = 'drafts';

/** How an editor was opened: its kind of record, and the parameters of its route. */
export type Opening = {
  kind: 'brews' | 'beans' | 'recipes' | 'equipment';
  params: Record<string, string | undefined>;
};

/** What an editor holds and has not saved. It stays on this phone and counts in no figure. */
export type Draft = Opening & { changedAt: string; values: Record<string, unknown> };

/** An editor that is opened the same way again finds its draft. */
export const draftKey = ({ kind, params }: Opening) => `${kind} ${JSON.stringify(params)}`;

export type Drafts = Record<string, Draft>;

/** By key; null drops a draft. */
export type DraftChanges = Record<string, Draft | null>;

/** Undefined when there is nothing to store or drop. */
export function draftsAfter(before: Drafts, changes: DraftChanges): Drafts | undefined {
  if (Object.entries(changes).every(([key, draft]) => !draft && !before[key])) return undefined;
  const entries = Object.entries({ ...before, ...changes });
  return Object.fromEntries(entries.flatMap(([key, draft]) => (draft ? [[key, draft]] : [])));
}

export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: { draftsStored: (_, { payload }: PayloadAction<Drafts>) => payload },
});

export const { draftsStored } = drafts.actions;
