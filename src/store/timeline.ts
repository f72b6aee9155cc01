import type { Brew, Cup } from '../domain/records';

const isNewer = (a: Brew, b: Brew) => (a.brewedAt === b.brewedAt ? a.id > b.id : a.brewedAt > b.brewedAt);

function positionOf(timeline: readonly Cup[], brew: Brew): number {
  let [low, high] = [0, timeline.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isNewer(timeline[middle]!.brew, brew)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The timeline, newest first, after a change. Only the change is sorted, never the years before it. */
export function reordered(timeline: readonly Cup[], leaving: Brew[], arriving: Cup[]): readonly Cup[] {
  const gone = new Set(leaving.map((brew) => positionOf(timeline, brew)));
  const kept = gone.size > 0 ? timeline.filter((_, position) => !gone.has(position)) : timeline;
  const merged: Cup[] = [];
  let next = 0;
  for (const cup of [...arriving].sort((a, b) => (isNewer(a.brew, b.brew) ? -1 : 1))) {
    for (const end = positionOf(kept, cup.brew); next < end; next++) merged.push(kept[next]!);
    merged.push(cup);
  }
  return merged.concat(kept.slice(next));
}
