import { quotient, rounded } from './rounding';

export type Proportion = { doseG: number; waterG: number };

const WHOLE_GRAMS_FROM = 100;

export const ratioOf = ({ doseG, waterG }: Proportion) => quotient(waterG, doseG, 1);

/** `grams / divisor` as a kitchen scale is read: whole grams from 100 g up, else tenths. */
export function weighed(grams: number, divisor = 1): number {
  const tenths = quotient(grams, divisor, 1);
  return tenths < WHOLE_GRAMS_FROM ? tenths : quotient(grams, divisor, 0);
}

/** An amount and its neighbours, one of which lies on the right side of a ratio's rounding. */
const around = (amount: number, places: number) =>
  [0, 1, -1].map((step) => rounded(amount + step / 10 ** places, places));

/** The water for a dose, at a typed proportion or a kept one: the roundest amount that shows its ratio. */
export function waterFor(proportion: Proportion, doseG: number): number {
  const grams = doseG * proportion.waterG;
  const roundest = weighed(grams, proportion.doseG);
  const amounts = [roundest, ...around(quotient(grams, proportion.doseG, 1), 1)];
  return amounts.find((waterG) => ratioOf({ doseG, waterG }) === ratioOf(proportion)) ?? roundest;
}

/** The dose for some water: tenths of a gram, or hundredths where tenths would show another ratio. */
export function doseFor(proportion: Proportion, waterG: number): number {
  const to = (places: number) => quotient(waterG * proportion.doseG, proportion.waterG, places);
  const amounts = [to(1), ...around(to(2), 2)];
  return amounts.find((doseG) => ratioOf({ doseG, waterG }) === ratioOf(proportion)) ?? to(2);
}
