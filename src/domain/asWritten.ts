import { differsIn } from './differences';
import type { Brew, Cup, Recipe } from './records';
import { meanOf, tallyOf, type Tally } from './statistics';
import type { Units } from './units';

// Time is measured rather than set, so it may differ.
const SET_BY_RECIPE = ['method', 'dose', 'water', 'temperature', 'grind'] as const;

const follows = (brew: Brew, recipe: Recipe, units: Units) =>
  SET_BY_RECIPE.every((field) => !differsIn(field, recipe, brew, units));

/** A recipe with the cups that were brewed as it is written, whichever of its family they were logged under. */
export type Version = { recipe: Recipe; cups: Cup[]; tally: Tally };

/** Each cup counts for its own recipe if it follows that, else for the newest version it follows. `family` runs oldest first. */
export function versionsOf(
  family: readonly Recipe[],
  cupsOf: (recipeId: string) => readonly Cup[],
  units: Units,
): Version[] {
  const newestFirst = [...family].reverse();
  const counted = new Map(family.map((recipe) => [recipe, [] as Cup[]]));
  for (const own of family) {
    const candidates = [own, ...newestFirst];
    for (const cup of cupsOf(own.id)) {
      const version = candidates.find((recipe) => follows(cup.brew, recipe, units));
      if (version) counted.get(version)?.push(cup);
    }
  }
  return [...counted].map(([recipe, cups]) => ({ recipe, cups, tally: tallyOf(cups) }));
}

/** The highest exact mean; a tie goes to more cups, then to the newer version. */
export const bestVersion = (versions: readonly Version[]): Version | undefined =>
  versions
    .filter(({ tally }) => tally.count > 0)
    .sort((a, b) => meanOf(a.tally, 'overall') - meanOf(b.tally, 'overall') || a.tally.count - b.tally.count)
    .at(-1);
