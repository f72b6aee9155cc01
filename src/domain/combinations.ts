import { gearOf, onlyGrinder, type UnitsAndGear } from './setup';
import type { Cup, Gear } from './records';
import { addTo, emptyTally, meanOf, type Tally } from './statistics';

export type Combination = { grinder: Gear; dripper: Gear; tally: Tally };

const CUPS_PER_PAIR = 2;

/** Every grinder + dripper pair with two cups or more, best mean first; a tie goes to more cups. */
export function rankCombinations(
  cups: readonly Cup[],
  unitsAndGear: Pick<UnitsAndGear, 'gear'>,
): Combination[] {
  const pairs = new Map<string, Combination>();
  const pairsIn = (gearIds: readonly string[]) => {
    const gear = gearOf(gearIds, unitsAndGear);
    const grinder = onlyGrinder(gear);
    if (!grinder) return [];
    return gear
      .filter(({ type }) => type === 'dripper')
      .map((dripper) => {
        const key = `${grinder.id} ${dripper.id}`;
        const pair = pairs.get(key) ?? { grinder, dripper, tally: emptyTally() };
        pairs.set(key, pair);
        return pair;
      });
  };

  // Years of cups share a few sets of gear, so each set is examined once.
  const sets = new Map<string, Combination[]>();
  for (const { brew, gearIds } of cups) {
    const key = gearIds.join('\n');
    let used = sets.get(key);
    if (!used) sets.set(key, (used = pairsIn(gearIds)));
    for (const { tally } of used) addTo(tally, brew);
  }

  return [...pairs.values()]
    .filter(({ tally }) => tally.count >= CUPS_PER_PAIR)
    .sort((a, b) => meanOf(b.tally, 'overall') - meanOf(a.tally, 'overall') || b.tally.count - a.tally.count);
}
