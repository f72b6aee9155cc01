import { t } from '../i18n';
import { ratioOf } from './ratio';
import type { BrewParameters, Cup, Gear } from './records';
import { rounded } from './rounding';
import { shownTemperature, toFahrenheit, type Units } from './units';
import { amountText, durationText, joined, parameterText } from './wording';

export const COMPARED_FIELDS = [
  'method',
  'dose',
  'water',
  'ratio',
  'time',
  'temperature',
  'grind',
  'equipment',
  'steps',
] as const;
export type ComparedField = (typeof COMPARED_FIELDS)[number];

/** How a cup is made. Recipes have steps; brews do not. */
export type Setup = BrewParameters & { gearIds: readonly string[]; steps?: string | null };

export const setupOf = ({ brew, gearIds }: Cup): Setup => ({ ...brew, gearIds });

/** What a comparison needs to know of the diary. Gear that is deleted or has not arrived is undefined. */
export type UnitsAndGear = { units: Units; gear: (id: string) => Gear | undefined };

/** `change` states the way from the first setup to the second, where a number can say it. */
export type Difference = { field: ComparedField; change?: string };

export const gearOf = (ids: readonly string[], { gear }: Pick<UnitsAndGear, 'gear'>) =>
  ids.flatMap((id) => gear(id) ?? []);

export const sameSet = <T>(a: readonly T[], b: readonly T[]) =>
  a.every((item) => b.includes(item)) && b.every((item) => a.includes(item));

/** The grinder of a setup that has exactly one. */
export function onlyGrinder(gear: Gear[]): Gear | undefined {
  const grinders = gear.filter(({ type }) => type === 'grinder');
  return grinders.length === 1 ? grinders[0] : undefined;
}

function signed(from: number, to: number, show: (size: number) => string = String): string | undefined {
  const size = rounded(Math.abs(to - from), 2);
  return size ? (to > from ? '+' : '−') + show(size) : undefined;
}

function temperatureChange(from: number | null, to: number | null, { tempUnit }: Units) {
  if (from === null || to === null) return undefined;
  const show = (size: number) => amountText(size, t(`unit.${tempUnit}`));
  const exact = (celsius: number) => (tempUnit === 'F' ? toFahrenheit(celsius, 1) : celsius);
  return (
    signed(shownTemperature(from, tempUnit), shownTemperature(to, tempUnit), show) ??
    signed(exact(from), exact(to), show)
  );
}

// A leading zero marks a dial code ("018"), which does not count evenly.
const plainNumber = (grind: string | null) =>
  grind && /^(0|[1-9]\d*)([.,]\d{1,2})?$/.test(grind) ? Number(grind.replace(',', '.')) : NaN;

/** The one judge of what differs, for Compare, revisions, brew rows and the editor. */
export function differences(a: Setup, b: Setup, unitsAndGear: UnitsAndGear): Difference[] {
  const { units } = unitsAndGear;
  const [gearA, gearB] = [gearOf(a.gearIds, unitsAndGear), gearOf(b.gearIds, unitsAndGear)];
  const grinder = onlyGrinder(gearA);
  const oneGrinder = grinder !== undefined && grinder === onlyGrinder(gearB);
  const findings: Record<ComparedField, [differs: boolean, change?: string]> = {
    method: [a.method !== b.method],
    dose: [a.doseG !== b.doseG, signed(a.doseG, b.doseG, (size) => amountText(size, t('unit.g')))],
    water: [
      a.waterG !== b.waterG,
      signed(a.waterG, b.waterG, (size) => amountText(size, t(`unit.${units.waterUnit}`))),
    ],
    ratio: [ratioOf(a) !== ratioOf(b), signed(ratioOf(a), ratioOf(b), (size) => size.toFixed(1))],
    time: [a.timeSec !== b.timeSec, signed(a.timeSec, b.timeSec, durationText)],
    temperature: [a.tempC !== b.tempC, temperatureChange(a.tempC, b.tempC, units)],
    grind: [a.grind !== b.grind, oneGrinder ? signed(plainNumber(a.grind), plainNumber(b.grind)) : undefined],
    equipment: [!sameSet(gearA, gearB)],
    steps: [a.steps !== undefined && b.steps !== undefined && a.steps !== b.steps],
  };
  return COMPARED_FIELDS.filter((field) => findings[field][0]).map((field) => ({
    field,
    change: findings[field][1],
  }));
}

export function comparedText(field: ComparedField, setup: Setup, unitsAndGear: UnitsAndGear): string {
  if (field === 'steps') return setup.steps ?? t('none');
  if (field !== 'equipment') return parameterText(field, setup, unitsAndGear.units);
  const names = gearOf(setup.gearIds, unitsAndGear).map(({ name }) => name);
  return names.sort().join(', ') || t('none');
}

// What a brewer changes most often comes first. The ratio follows from dose and water.
const SUMMARY = ['method', 'grind', 'temperature', 'dose', 'water', 'time', 'equipment', 'steps'] as const;

/** One line on how `b` departs from `a`, such as "grind 16 · +2 °C". Empty when nothing differs. */
export function changeSummary(
  a: Setup,
  b: Setup,
  unitsAndGear: UnitsAndGear,
  as: 'changes' | 'values' = 'changes',
) {
  const found = differences(a, b, unitsAndGear);
  return joined(
    SUMMARY.map((field) => {
      const difference = found.find((candidate) => candidate.field === field);
      if (!difference) return null;
      if (field === 'grind' && b.grind === null) return t('change.noGrind');
      if (field === 'temperature' && b.tempC === null) return t('change.noTemperature');
      const change = as === 'changes' && field !== 'grind' ? difference.change : undefined;
      return t(`change.${field}`, { value: change ?? comparedText(field, b, unitsAndGear) });
    }),
  );
}
