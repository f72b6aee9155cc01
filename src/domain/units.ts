import { quotient, rounded } from './rounding';

export const TEMP_UNITS = ['C', 'F'] as const;
export const WATER_UNITS = ['g', 'ml'] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];
export type Units = { tempUnit: TempUnit; waterUnit: (typeof WATER_UNITS)[number] };

export const toFahrenheit = (celsius: number, places = 0) => quotient(celsius * 9 + 160, 5, places);

export const shownTemperature = (celsius: number, unit: TempUnit) =>
  unit === 'F' ? toFahrenheit(celsius) : rounded(celsius, 1);

export const storedTemperature = (typed: number, unit: TempUnit) =>
  unit === 'F' ? quotient((typed - 32) * 5, 9, 1) : rounded(typed, 1);
