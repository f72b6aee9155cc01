import { quotient } from './rounding';

export type Proportion = { doseG: number; waterG: number };

const WHOLE_GRAMS_FROM = 100;

export const ratioOf = ({ doseG, waterG }: Proportion) => quotient(waterG, doseG, 1);

/** The water that keeps a proportion at another dose: whole grams from 100 g up, else tenths. */
export function waterKeeping(proportion: Proportion, doseG: number): number {
  const tenths = quotient(doseG * proportion.waterG, proportion.doseG, 1);
  return tenths < WHOLE_GRAMS_FROM ? tenths : quotient(doseG * proportion.waterG, proportion.doseG, 0);
}

/** The water for a typed ratio. It keeps its tenths where whole grams would show another ratio. */
export function waterAt(ratio: number, doseG: number): number {
  const typed = { doseG: 1, waterG: ratio };
  const waterG = waterKeeping(typed, doseG);
  return ratioOf({ doseG, waterG }) === ratioOf(typed) ? waterG : quotient(doseG * ratio, 1, 1);
}
