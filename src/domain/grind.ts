import { plainText } from './typedNumber';

// A leading zero marks a dial code ("018"), which does not count evenly.
const PLAIN = /^(0|[1-9]\d{0,5})(?:([.,])(\d{1,3}))?$/;

/** NaN unless the grind is a plain number. */
export function grindNumber(grind: string | null): number {
  const text = plainText(grind ?? '');
  return PLAIN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

const spelling = (grind: string | null) => plainText(grind ?? '').replace(/\s+/g, ' ');

/** "6.0" is "6", and "Coarse" is "coarse". */
export const sameGrind = (a: string | null, b: string | null) =>
  a === b || spelling(a) === spelling(b) || grindNumber(a) === grindNumber(b);

/** One unit of the last digit down or up, spelled as it was. Null for any other grind, and below zero. */
export function steppedGrind(grind: string, step: 1 | -1): string | null {
  const [, whole, separator = '', fraction = ''] = PLAIN.exec(plainText(grind)) ?? [];
  const units = Number(whole + fraction) + step;
  if (!whole || units < 0) return null;
  return (units / 10 ** fraction.length).toFixed(fraction.length).replace('.', separator);
}
