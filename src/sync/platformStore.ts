import type { Database } from '../store/database';
import type { SyncStore } from './SyncStore';

/** A browser has no iCloud. */
export const platformStore = (_db: Database): SyncStore | null => null;
