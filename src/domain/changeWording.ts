import { t } from '../i18n';
import { differences, type ComparedField } from './differences';
import { grindNumber } from './grind';
import { ratioOf } from './ratio';
import type { Cup, RecipeWithGear } from './records';
import { rounded } from './rounding';
import { gearOf, onlyGrinder, setupOf, type Setup, type UnitsAndGear } from './setup';
import { shownTemperature } from './units';
import { amountText, durationText, joined, parameterText } from './wording';

// Every change here reads from `older` to `newer`.

export const gearText = (ids: readonly string[], unitsAndGear: UnitsAndGear) =>
  gearOf(ids, unitsAndGear)
    .map(({ name }) => name)
    .sort()
    .join(', ');

export function comparedText(field: ComparedField, setup: Setup, unitsAndGear: UnitsAndGear): string {
  if (field === 'steps') return setup.steps ?? t('none');
  if (field === 'equipment') return gearText(setup.gearIds, unitsAndGear) || t('none');
  return parameterText(field, setup, unitsAndGear.units);
}

/** The size of a change, such as "+2 °C", where a number can say it. */
export function changeText(field: ComparedField, older: Setup, newer: Setup, unitsAndGear: UnitsAndGear) {
  const { tempUnit, waterUnit } = unitsAndGear.units;
  function signed(measure: (setup: Setup) => number, show: (size: number) => string) {
    const change = measure(newer) - measure(older);
    const size = rounded(Math.abs(change), 3);
    return size ? (change > 0 ? '+' : '−') + show(size) : undefined;
  }
  const inUnit = (unit: 'g' | 'ml' | 'C' | 'F') => (size: number) => amountText(size, t(`unit.${unit}`));
  const grinderOf = ({ gearIds }: Setup) => onlyGrinder(gearOf(gearIds, unitsAndGear));
  switch (field) {
    case 'dose':
      return signed(({ doseG }) => doseG, inUnit('g'));
    case 'water':
      return signed(({ waterG }) => waterG, inUnit(waterUnit));
    case 'ratio':
      return signed(ratioOf, (size) => size.toFixed(1));
    case 'time':
      return signed(
        ({ timeSec }) => timeSec,
        (size) => durationText(size, Math.max(older.timeSec, newer.timeSec)),
      );
    case 'temperature':
      return signed(({ tempC }) => shownTemperature(tempC ?? NaN, tempUnit), inUnit(tempUnit));
    case 'grind':
      if (!grinderOf(older) || grinderOf(older) !== grinderOf(newer)) return undefined;
      return signed(({ grind }) => grindNumber(grind), String);
    default:
      return undefined;
  }
}

// What a brewer changes most often comes first. The ratio follows from dose and water.
const SUMMARY = ['method', 'grind', 'temperature', 'dose', 'water', 'time', 'equipment', 'steps'] as const;

function summarised(older: Setup, newer: Setup, unitsAndGear: UnitsAndGear) {
  const found = differences(older, newer, unitsAndGear);
  return SUMMARY.filter((field) => found.includes(field));
}

/** Such as "grind 16 · +2 °C". Empty when nothing differs. */
export const changeSummary = (older: Setup, newer: Setup, unitsAndGear: UnitsAndGear) =>
  joined(
    summarised(older, newer, unitsAndGear).map((field) => {
      if (field === 'grind' && newer.grind === null) return t('change.noGrind');
      if (field === 'temperature' && newer.tempC === null) return t('change.noTemperature');
      const change = field === 'grind' ? undefined : changeText(field, older, newer, unitsAndGear);
      return t(`change.${field}`, { value: change ?? comparedText(field, newer, unitsAndGear) });
    }),
  );

/** How a cup departs from its recipe, which may have been edited since. */
export function departureSummary(cup: Cup, source: RecipeWithGear, unitsAndGear: UnitsAndGear) {
  const changes = changeSummary(setupOf(source), setupOf(cup), unitsAndGear);
  const { createdAt, updatedAt } = source.recipe;
  const editedSince = updatedAt > createdAt && updatedAt > cup.brew.brewedAt;
  if (!changes) return t('change.asRecipe');
  return editedSince ? t('change.fromRecipeNow', { changes }) : changes;
}

/** Such as "grind 27 → 24 · ★5 → ★2". */
export function progressSummary(older: Cup, newer: Cup, unitsAndGear: UnitsAndGear) {
  const [before, after] = [setupOf(older), setupOf(newer)];
  const changes = summarised(before, after, unitsAndGear).map((field) => {
    const [from, to] = [before, after].map((setup) => comparedText(field, setup, unitsAndGear));
    return t(`change.${field}`, { value: t('change.fromTo', { from, to }) });
  });
  const scores = t('change.scores', { from: older.brew.overall, to: newer.brew.overall });
  return joined([joined(changes) || t('change.same'), scores]);
}
