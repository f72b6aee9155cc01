import { z } from 'zod';
import { t } from '../i18n';
import { fits, RANGE, type Range } from './limits';
import { inRange, plainText, readNumber, refused, type Reading, type Suffixes } from './typedNumber';
import { storedTemperature, type TempUnit, type Units } from './units';
import { amountText, temperatureText } from './wording';

const thousand = (value: number) => value * 1000;
const MASS: Suffixes = [[/^(g|gr|gm|grams?|grammes?|г|克|그램)\.?$/], [/^(kg|кг)$/, thousand]];
const VOLUME: Suffixes = [[/^(ml|cc|мл)$/], [/^l$/, thousand]];

export const readGrams = (label: string, text: string, range: Range) =>
  inRange(label, readNumber(label, text, MASS), range, (limit) => amountText(limit, t('unit.g')));

export function readWater(text: string, unit: Units['waterUnit']): Reading {
  const label = t('field.water');
  const reading = readNumber(label, text, [...MASS, ...VOLUME]);
  return inRange(label, reading, RANGE.waterG, (limit) => amountText(limit, t(`unit.${unit}`)));
}

/** In °C to a tenth. A unit typed after the number outranks the chosen one. */
export function readTemperature(text: string, unit: TempUnit): Reading {
  const label = t('field.temperature');
  const reading = readNumber(label, text, [
    [/^[°º˚]?\s*c$/, (value) => storedTemperature(value, 'C')],
    [/^[°º˚]?\s*f$/, (value) => storedTemperature(value, 'F')],
    [/^[°º˚도度]?$/, (value) => storedTemperature(value, unit)],
  ]);
  return inRange(label, reading, RANGE.tempC, (limit) => temperatureText(limit, unit));
}

/** The x of 1:x, from "16", "1:16" or "1/16". */
export function readRatio(text: string): Reading {
  const label = t('field.ratio');
  const parts = plainText(text).replace(/^1\s*[:/]/, '');
  if (/[:/]/.test(parts)) return refused(t('problem.ratio'));
  const reading = readNumber(label, parts);
  return reading.value === 0 ? refused(t('problem.ratio')) : reading;
}

const TIME_PARTS = [
  ['hours', 3600, /^(h|hrs?|hours?)$/],
  ['minutes', 60, /^(m|mins?|minutes?|['’])$/],
  ['seconds', 1, /^(s|secs?|seconds?|["”])$/],
] as const;

/** In seconds. Parts may overflow (210 seconds), and "3:30" may be pasted into Minutes. */
export function readTime(typed: Record<'hours' | 'minutes' | 'seconds', string>): Reading {
  const clock = typed.seconds.trim() ? null : /^(\d+):([0-5]\d)$/.exec(plainText(typed.minutes));
  const parts = clock ? { ...typed, minutes: clock[1] ?? '', seconds: clock[2] ?? '' } : typed;
  let total: number | null = null;
  for (const [part, seconds, suffix] of TIME_PARTS) {
    const label = t(`field.${part}`);
    const { value, problem } = readNumber(label, parts[part], [[suffix]]);
    if (problem) return refused(problem);
    // 3.30 minutes could be 3:30 or 3:18.
    if (value !== null && !Number.isInteger(value)) return refused(t('problem.whole', { label }));
    if (value !== null) total = (total ?? 0) + value * seconds;
  }
  return inRange(t('field.time'), { value: total }, RANGE.timeSec, (limit) =>
    limit < 60 ? amountText(limit, t('unit.seconds')) : amountText(limit / 3600, t('unit.hours')),
  );
}

export function readText(label: string, typed: string, max: number): Reading<string> {
  const text = typed.trim();
  return fits(text, max) ? { value: text || null } : refused(t('problem.length', { label, max }));
}

/** A form field that holds typed text and yields what `read` makes of it. */
export const typedField = <T>(read: (text: string) => Reading<T>) =>
  z.string().transform((text, context) => {
    const { value, problem } = read(text);
    if (problem) context.addIssue(problem);
    return value;
  });

export const textField = (label: string, max: number) => typedField((text) => readText(label, text, max));

export const nameField = (max: number) =>
  textField(t('field.name'), max).pipe(z.string(t('problem.required', { label: t('field.name') })));
