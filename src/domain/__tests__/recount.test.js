import * as fc from 'fast-check';
import { bestVersion, versionsOf } from '../asWritten';
import { bestCup, lastCup } from '../bag';
import { familyOf } from '../lineage';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const UNITS = { tempUnit: 'C', waterUnit: 'g' };
const HOUR = 3_600_000;

const settings = fc.record({
  method: fc.constantFrom('v60', 'v60', 'v60', 'moka'),
  doseG: fc.constantFrom(15, 15, 16),
  waterG: fc.constantFrom(250, 250, 260),
  tempC: fc.constantFrom(93, 93, null),
  grind: fc.constantFrom('18', '16'),
  timeSec: fc.integer({ min: 100, max: 200 }),
});
const score = fc.integer({ min: 1, max: 5 });
const spelling = ({ method, doseG, waterG, tempC, grind }) => [method, doseG, waterG, tempC, grind].join();

test('the best cup is the newest of the highest scored, and neither it nor the last is in the future', () => {
  const hoursAgo = fc.integer({ min: -20, max: 200 });
  fc.assert(
    fc.property(fc.uniqueArray(fc.tuple(hoursAgo, score), { selector: ([hours]) => hours }), (drawn) => {
      const cups = drawn
        .sort(([a], [b]) => a - b)
        .map(([hours, overall]) => ({
          hours,
          brew: { overall, brewedAt: new Date(Date.now() - hours * HOUR).toISOString() },
        }));
      const past = cups.filter(({ hours }) => hours >= 0);
      const top = Math.max(...past.map(({ brew }) => brew.overall));
      expect(lastCup(cups)).toBe(past[0]);
      expect(bestCup(cups)).toBe(past.find(({ brew }) => brew.overall === top));
    }),
    SEEDED,
  );
});

test('as-written scores agree with a plain recount', () => {
  const versions = fc.array(fc.tuple(settings, fc.nat()), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(
      versions,
      fc.array(fc.tuple(settings, fc.nat(), score), { size: 'medium' }),
      fc.nat(),
      (written, brewed, opened) => {
        const family = written.map(([values, parent], index) => ({
          ...values,
          id: `r${index}`,
          parentRecipeId: index ? `r${parent % index}` : null,
        }));
        const stranger = { ...family[0], id: 'stranger' };
        const owners = [...family, stranger];
        const brews = brewed.map(([values, owner, overall]) => ({
          ...values,
          overall,
          recipeId: owners[owner % owners.length].id,
        }));
        const cupsOf = (id) => brews.filter(({ recipeId }) => recipeId === id).map((brew) => ({ brew }));

        const scores = Object.fromEntries(family.map(({ id }) => [id, []]));
        for (const brew of brews.filter(({ recipeId }) => recipeId !== 'stranger')) {
          const matching = family.filter((recipe) => spelling(recipe) === spelling(brew)).map(({ id }) => id);
          scores[matching.includes(brew.recipeId) ? brew.recipeId : matching.at(-1)]?.push(brew.overall);
        }
        const sum = (id) => scores[id].reduce((a, b) => a + b, 0);
        const mean = (id) => sum(id) / scores[id].length || 0;

        const found = versionsOf(
          familyOf(family[opened % family.length], [...owners].reverse()),
          cupsOf,
          UNITS,
        );
        expect(found.map(({ recipe, tally }) => [recipe.id, tally.count, tally.overall])).toEqual(
          family.map(({ id }) => [id, scores[id].length, sum(id)]),
        );
        const best = bestVersion(found);
        expect(best ? mean(best.recipe.id) : 0).toBe(Math.max(...family.map(({ id }) => mean(id))));
      },
    ),
    SEEDED,
  );
});
