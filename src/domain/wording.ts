import { t } from '../i18n';
import { ratioOf, type Proportion } from './ratio';
import type { BrewParameters } from './records';
import { shownTemperature, type TempUnit, type Units } from './units';

export const PARAMETER_FIELDS = ['dose', 'water', 'time', 'temperature', 'grind'] as const;
export type ParameterField = (typeof PARAMETER_FIELDS)[number];

export const joined = (parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');

export const amountText = (amount: number | string, unit: string) => t('amount', { amount, unit });

/** The x of 1:x. */
export const ratioParts = (proportion: Proportion) => ratioOf(proportion).toFixed(1);

export const ratioText = (proportion: Proportion) => t('ratio', { parts: ratioParts(proportion) });

export const temperatureText = (celsius: number, unit: TempUnit) =>
  amountText(shownTemperature(celsius, unit), t(`unit.${unit}`));

export const clockParts = (timeSec: number) => ({
  hours: Math.floor(timeSec / 3600),
  minutes: Math.floor(timeSec / 60) % 60,
  seconds: timeSec % 60,
});

export function durationText(timeSec: number): string {
  const { hours, minutes, seconds } = clockParts(timeSec);
  if (hours === 0) return `${minutes}:${String(seconds).padStart(2, '0')}`;
  return [
    amountText(hours, t('unit.hours')),
    minutes && amountText(minutes, t('unit.minutes')),
    seconds && amountText(seconds, t('unit.seconds')),
  ]
    .filter(Boolean)
    .join(' ');
}

export function parameterText(
  field: ParameterField | 'method' | 'ratio',
  values: BrewParameters,
  units: Units,
): string {
  switch (field) {
    case 'method':
      return t(`method.${values.method}`);
    case 'dose':
      return amountText(values.doseG, t('unit.g'));
    case 'water':
      return amountText(values.waterG, t(`unit.${units.waterUnit}`));
    case 'ratio':
      return ratioText(values);
    case 'time':
      return durationText(values.timeSec);
    case 'temperature':
      return values.tempC === null ? t('none') : temperatureText(values.tempC, units.tempUnit);
    case 'grind':
      return values.grind ?? t('none');
  }
}
