import { sameGrind } from './grind';
import { ratioOf } from './ratio';
import type { BrewParameters } from './records';
import { gearOf, type Setup, type UnitsAndGear } from './setup';
import { shownTemperature, type Units } from './units';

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
export type Parameter = Exclude<ComparedField, 'equipment' | 'steps'>;

/** The one judge of what differs. Two values that read the same on screen do not. */
export function differsIn(field: Parameter, a: BrewParameters, b: BrewParameters, { tempUnit }: Units) {
  switch (field) {
    case 'method':
      return a.method !== b.method;
    case 'dose':
      return a.doseG !== b.doseG;
    case 'water':
      return a.waterG !== b.waterG;
    case 'ratio':
      return ratioOf(a) !== ratioOf(b);
    case 'time':
      return a.timeSec !== b.timeSec;
    case 'temperature':
      if (a.tempC === null || b.tempC === null) return a.tempC !== b.tempC;
      return shownTemperature(a.tempC, tempUnit) !== shownTemperature(b.tempC, tempUnit);
    case 'grind':
      return !sameGrind(a.grind, b.grind);
  }
}

export function differsInGear(a: readonly string[], b: readonly string[], unitsAndGear: UnitsAndGear) {
  const inOneOnly = [...a, ...b].filter((id) => a.includes(id) !== b.includes(id));
  return gearOf(inOneOnly, unitsAndGear).length > 0;
}

export const differences = (a: Setup, b: Setup, unitsAndGear: UnitsAndGear) =>
  COMPARED_FIELDS.filter((field) => {
    if (field === 'equipment') return differsInGear(a.gearIds, b.gearIds, unitsAndGear);
    if (field === 'steps') return a.steps !== undefined && b.steps !== undefined && a.steps !== b.steps;
    return differsIn(field, a, b, unitsAndGear.units);
  });
