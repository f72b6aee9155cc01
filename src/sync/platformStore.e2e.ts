import type { SyncStore } from './SyncStore';

export const platformStore = () => (globalThis as { testSyncStore?: SyncStore }).testSyncStore ?? null;
