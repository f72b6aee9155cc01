import { t } from '../i18n';
import { within, type Range } from './limits';
import { rounded } from './rounding';

/** What typed text means. A blank field has neither a value nor a problem. */
export type Reading<T = number> = { value: T | null; problem?: string };

/** The units that may follow a number, each with its conversion to the field's own unit. */
export type Suffixes = [pattern: RegExp, convert?: (value: number) => number][];

const LONGEST = 30;

// The zero of each script whose ten digits run in order: Arabic, Persian, the Indic scripts, Thai,
// Lao, Tibetan, Myanmar, Khmer and full width. NFKC would also turn "18²" into 182.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0,
];

/** Digits and punctuation of other scripts as ASCII, without invisible marks or outer spaces. */
export function plainText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
    .replace(/[\uff01-\uff5e\u2103\u2109]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u2212\u2010-\u2014]/g, '-')
    .replace(/[\u301c\u2248]/g, '~')
    .replace(/[\u0660-\u17e9]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero ? String(code - zero) : character;
    })
    .trim()
    .toLowerCase();
}

export const refused = (problem: string): Reading<never> => ({ value: null, problem });

/** Plain text without the "~" of an estimate. */
export const numberText = (typed: string) => plainText(typed).replace(/^~\s*/, '');

/**
 * Messages name the cause and never propose a number: dropping a unit or a separator changes the value.
 * A `fine` number, such as a ratio, is never in the thousands and may have any decimals.
 */
export function readNumber(label: string, typed: string, suffixes: Suffixes = [], fine = false): Reading {
  if (!plainText(typed)) return { value: null };
  const text = numberText(typed);
  if (text.length > LONGEST) return refused(t('problem.notNumber', { label }));
  if (/^-\s*[\d.,]/.test(text)) return refused(t('problem.negative', { label }));
  if (/\d\D*(-|~|to)\s*\d/.test(text)) return refused(t('problem.oneValue', { label }));

  const [, digits = '', suffix = ''] = /^\+?(\d{1,3}\s\d{3}(?!\d)[\d.,]*|[\d.,]+)\s*(.*)$/.exec(text) ?? [];
  if (!/\d/.test(digits)) return refused(t('problem.notNumber', { label }));
  const unit = suffixes.find(([pattern]) => pattern.test(suffix));
  if (suffix && !unit) return refused(t('problem.extra', { label, suffix }));

  const [whole = '', fraction = '', ...more] = digits.replace(/\s/, '').split(/[.,]/);
  if (more.length > 0) return refused(t('problem.separators', { label }));
  if ((fine ? fraction === '000' : fraction.length === 3) && /^[1-9]\d{0,2}$/.test(whole)) {
    return refused(t('problem.thousands', { label, digits }));
  }
  const number = Number(`${whole || 0}.${fraction || 0}`);
  const value = rounded(unit?.[1]?.(number) ?? number, 6);
  return fine || value === rounded(value, 2) ? { value } : refused(t('problem.decimals', { label }));
}

export function inRange(label: string, reading: Reading, range: Range, show: (limit: number) => string) {
  if (reading.value === null || within(reading.value, range)) return reading;
  return refused(t('problem.range', { label, min: show(range.min), max: show(range.max) }));
}

export const required = <T>(label: string, reading: Reading<T>) =>
  reading.value === null && !reading.problem ? refused(t('problem.required', { label })) : reading;
