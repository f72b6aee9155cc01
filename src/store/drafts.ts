import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The meta row that holds every draft. */
export const DRAFTS_KEY = 'drafts';

/** What an editor holds and has not saved. It stays on this phone and counts in no figure. */
export type Draft = { changedAt: string; values: unknown };

export type Drafts = Record<string, Draft>;

export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: { draftsStored: (_, { payload }: PayloadAction<Drafts>) => payload },
});

export const { draftsStored } = drafts.actions;
