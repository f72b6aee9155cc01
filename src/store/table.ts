/**
 * An immutable map by id, made of native Maps, which fill several times faster than a persistent trie.
 * A change is a new layer over the shared older ones. It absorbs only layers of about its own size, so
 * there are few of them and a save copies none of the years beneath.
 */
export class Table<V> {
  /** `layers` run newest first. */
  constructor(private readonly layers: readonly ReadonlyMap<string, V>[] = []) {}

  get(id: string): V | undefined {
    for (let depth = 0; depth < this.layers.length; depth++) {
      const value = this.layers[depth]!.get(id);
      if (value !== undefined) return value;
    }
    return undefined;
  }

  /** In no set order. */
  values(): V[] {
    if (this.layers.length === 1) return Array.from(this.layers[0]!.values());
    return Array.from(this.layers.reduce(absorb, new Map<string, V>()).values());
  }

  /** Takes over `changes`, which the caller must not use again. */
  with(changes: Map<string, V>): Table<V> {
    if (changes.size === 0) return this;
    const older = [...this.layers];
    while (older[0] && older[0].size <= changes.size * 2) absorb(changes, older.shift()!);
    return new Table([changes, ...older]);
  }
}

function absorb<V>(newer: Map<string, V>, older: ReadonlyMap<string, V>) {
  older.forEach((value, id) => newer.has(id) || newer.set(id, value));
  return newer;
}
