import { nextStamp } from '../domain/merge';
import type { SyncRecord } from '../domain/records';
import type { SyncStore } from './SyncStore';
import { pause } from './time';

type MemoryCloud = { reachedAt: string; json: string }[];

const EPOCH = new Date(0).toISOString();

/** The stand-in for iCloud. Stores made on one `cloud` are phones on one account. */
export function createMemoryStore(cloud: MemoryCloud = []) {
  const switches = { offline: false, unavailable: false, error: false, slowMs: 0 };
  const latest = () => cloud.at(-1)?.reachedAt ?? EPOCH;

  async function status() {
    if (switches.slowMs > 0) await pause(switches.slowMs);
    if (switches.unavailable) return 'unavailable';
    return switches.offline ? 'offline' : 'available';
  }

  async function reach() {
    if ((await status()) !== 'available' || switches.error) throw new Error('The store did not answer');
  }

  const store: SyncStore = {
    status,
    async pull(since) {
      await reach();
      const batches = cloud.filter(({ reachedAt }) => since === null || reachedAt > since);
      const records = batches.flatMap(({ json }) => JSON.parse(json) as SyncRecord[]);
      return { records, until: latest(), complete: true };
    },
    async push(records) {
      await reach();
      cloud.push({ reachedAt: nextStamp(latest()), json: JSON.stringify(records) });
    },
  };
  return { ...store, switches };
}
