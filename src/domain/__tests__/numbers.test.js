import * as fc from 'fast-check';
import { RANGE } from '../limits';
import { ratioOf, waterAt, waterKeeping } from '../ratio';
import { emptyTally, meanText } from '../statistics';
import { readGrams, readRatio, readTemperature, readTime, readWater } from '../typedValues';
import { shownTemperature } from '../units';
import { durationText, ratioText } from '../wording';

const SEEDED = { seed: 20270106, numRuns: 5000 };
const dose = (text) => readGrams('Dose', text, RANGE.doseG);
const time = (typed) => readTime({ hours: '', minutes: '', seconds: '', ...typed });

test.each([
  ' 18 ',
  '18.',
  '18,',
  '18 g',
  '18G',
  '18 grams',
  '１８',
  '１８．０ ｇ',
  '١٨',
  '۱۸',
  '१८',
  '+18',
  '018',
  '\u200e18\u00a0g',
  '0,018 kg',
])('"%s" is 18', (text) => expect(dose(text)).toEqual({ value: 18 }));

test.each([
  ['1,000', /ambiguous: 1,000 could be thousands or decimals/],
  ['1.000', /ambiguous/],
  ['1.2.3', /more than one decimal separator/],
  ['15abc', /remove “abc”/],
  ['1e2', /remove “e2”/],
  ['1 5', /remove “5”/],
  ['18²', /remove “²”/],
  ['2 oz', /remove “oz”/],
  ['-5', /can't be negative/],
  ['−5', /can't be negative/],
  ['18.2555', /at most two decimals/],
  ['.', /must be a number/],
  ['Infinity', /must be a number/],
  ['9'.repeat(5000), /must be a number/],
  ['0', /from 1 g to 100 g/],
])('dose %# is refused with its cause', (text, cause) =>
  expect(dose(text)).toEqual({ value: null, problem: expect.stringMatching(cause) }),
);

test('water takes either unit, and spaced thousands', () => {
  expect(
    ['250 ml', '250g', '0,25 l', '1\u202f200', '١٥٫٥'].map((text) => readWater(text, 'g').value),
  ).toEqual([250, 250, 250, 1200, 15.5]);
});

test('a temperature is none when blank, and a typed unit outranks the chosen one', () => {
  expect(readTemperature(' ', 'C')).toEqual({ value: null });
  expect(['0', '93°', '92,55', '200 °F', '９３℃'].map((text) => readTemperature(text, 'C').value)).toEqual([
    0, 93, 92.6, 93.3, 93,
  ]);
  expect(readTemperature('93c', 'F').value).toBe(93);
});

test('every whole °F comes back as typed', () => {
  for (let typed = 32; typed <= 212; typed++) {
    expect(shownTemperature(readTemperature(String(typed), 'F').value, 'F')).toBe(typed);
  }
});

test.each([
  [{ minutes: '3', seconds: '30' }, '3:30'],
  [{ seconds: '210' }, '3:30'],
  [{ minutes: '3:30' }, '3:30'],
  [{ minutes: '3 min', seconds: '5s' }, '3:05'],
  [{ hours: '12' }, '12 h'],
  [{ minutes: '90', seconds: '1' }, '1 h 30 min 1 s'],
])('time %j is %s', (typed, text) => expect(durationText(time(typed).value)).toBe(text));

test('3.30 minutes is not guessed at', () => {
  expect(time({ minutes: '3.30' }).problem).toBe('Minutes must be a whole number');
});

test('a ratio is read with or without its one', () => {
  expect(['16', '1:16', '1 / 16', '１：１６'].map((text) => readRatio(text).value)).toEqual([16, 16, 16, 16]);
  expect(['0', '2:30'].map((text) => readRatio(text).problem)).toEqual(
    Array(2).fill(expect.stringMatching(/such as 16/)),
  );
});

test('halves round up, in ratios and averages', () => {
  const ratios = [
    [20, 333],
    [17.6, 110],
    [20, 300],
  ].map(([doseG, waterG]) => ratioText({ doseG, waterG }));
  expect(ratios).toEqual(['1:16.7', '1:6.3', '1:15.0']);
  expect(meanText({ ...emptyTally(), overall: 87, count: 20 })).toBe('4.4');
});

test.each([
  [15, 250, 18, 300],
  [15, 250, 12, 200],
  [30, 500, 20, 333],
  [18, 41, 19, 43.3],
])('%d / %d kept at %d g is %d', (doseG, waterG, next, kept) =>
  expect(waterKeeping({ doseG, waterG }, next)).toBe(kept),
);

const halfUp = (dividend, divisor) =>
  Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));
// In hundredths of a gram. Round figures are where exact halves occur.
const hundredths = ({ min, max }) =>
  fc.oneof(
    ...[1, 10, 100].map((step) =>
      fc.integer({ min: (min * 100) / step, max: (max * 100) / step }).map((n) => n * step),
    ),
  );

test('the ratio agrees with exact arithmetic', () => {
  fc.assert(
    fc.property(hundredths(RANGE.doseG), hundredths(RANGE.waterG), (d, w) => {
      expect(ratioOf({ doseG: d / 100, waterG: w / 100 })).toBe(halfUp(10 * w, d) / 10);
    }),
    SEEDED,
  );
});

test('kept water agrees with exact arithmetic', () => {
  fc.assert(
    fc.property(hundredths(RANGE.doseG), hundredths(RANGE.waterG), hundredths(RANGE.doseG), (d, w, next) => {
      const exact = next * w >= 10_000 * d ? halfUp(next * w, 100 * d) : halfUp(next * w, 10 * d) / 10;
      expect(waterKeeping({ doseG: d / 100, waterG: w / 100 }, next / 100)).toBe(exact);
    }),
    SEEDED,
  );
});

test('the ratio that was typed is the ratio that is shown', () => {
  fc.assert(
    fc.property(hundredths({ min: 2, max: 100 }), fc.integer({ min: 10, max: 300 }), (d, tenths) => {
      expect(ratioOf({ doseG: d / 100, waterG: waterAt(tenths / 10, d / 100) })).toBe(tenths / 10);
    }),
    SEEDED,
  );
});
