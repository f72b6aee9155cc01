const SCALE = 1_000_000;

const whole = (value: number) => Math.round(value * SCALE);

/**
 * `dividend / divisor` with halves rounded up. It divides whole numbers, because in binary fractions
 * 333 / 20 and 110 / 17.6 fall just short of their halves.
 */
export function quotient(dividend: number, divisor: number, places: number): number {
  const shift = 10 ** places;
  return Math.floor((2 * shift * whole(dividend) + whole(divisor)) / (2 * whole(divisor))) / shift;
}

export const rounded = (value: number, places: number) => quotient(value, 1, places);
