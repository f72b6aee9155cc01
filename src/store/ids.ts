import { randomUUID } from 'expo-crypto';

/** A version 7 UUID. Ids that rise with time are appended to SQLite's indexes, not scattered through them. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
