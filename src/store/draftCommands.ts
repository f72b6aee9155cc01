import type { DraftChanges } from './drafts';
import { writeEarly } from './write';

export const changeDrafts = (changes: DraftChanges) => writeEarly(() => [], changes);
