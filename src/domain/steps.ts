import { differsIn } from './differences';
import { weighed } from './ratio';
import type { BrewParameters } from './records';
import { readNumber } from './typedNumber';
import type { Units } from './units';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Only in a recipe for a litre or more: elsewhere "pour 2 100 g" is not 2100 g.
const THOUSANDS = String.raw`[12][\s.,]\d{3}`;
const UNIT = String.raw`\s?(?:g|gr|grams?|grammes?|ml)\b(?!\s?(?:\/|per\b))`;

/**
 * A recipe's steps for a cup that is the recipe scaled: each gram or ml amount is followed by its scaled
 * value, as in "to 300 g (600 g)". Rates such as 4 g/s are left alone. For any other cup, the steps as written.
 */
export function scaledSteps(
  steps: string,
  recipe: BrewParameters,
  cup: BrewParameters,
  units: Units,
): string {
  if (!differsIn('dose', recipe, cup, units) || differsIn('ratio', recipe, cup, units)) return steps;
  const isLarge = recipe.waterG >= 1000;
  const number = isLarge ? `(?:${THOUSANDS}|${NUMBER})` : NUMBER;
  function scaled(text: string) {
    const grams = readNumber('', isLarge ? text.replace(/^([12])\D(\d{3})$/, '$1$2') : text).value ?? NaN;
    if (grams === recipe.waterG) return cup.waterG;
    return grams === recipe.doseG ? cup.doseG : weighed(grams * cup.waterG, recipe.waterG);
  }
  // The first alternative steps over a time, so that "0:45-100 g" is not read as a range.
  const amounts = new RegExp(String.raw`\d+:\d\d|(${number})(?:([-–])(${number}))?(${UNIT})`, 'gi');
  return steps.replace(amounts, (written, first?: string, dash?: string, second?: string, unit?: string) => {
    const values = [first, second].flatMap((text) => (text ? scaled(text) : []));
    return values.length > 0 && values.every(Boolean) ? `${written} (${values.join(dash)}${unit})` : written;
  });
}
