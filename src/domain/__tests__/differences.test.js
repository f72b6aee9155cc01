import { changeSummary, changeText } from '../changeWording';
import { rankCombinations } from '../combinations';
import { differences } from '../differences';
import { steppedGrind } from '../grind';
import { readTemperature } from '../typedValues';

const GEAR = { mill: 'grinder', burr: 'grinder', cone: 'dripper', wave: 'dripper' };
const shelf = new Map(Object.entries(GEAR).map(([id, type]) => [id, { id, name: id, type }]));
const unitsAndGear = (tempUnit = 'C') => ({
  units: { tempUnit, waterUnit: 'g' },
  gear: (id) => shelf.get(id),
});
const BASE = {
  method: 'v60',
  doseG: 15,
  waterG: 250,
  timeSec: 180,
  tempC: 93,
  grind: '18',
  gearIds: ['mill'],
};

function found(newer, older, unit) {
  const pair = [{ ...BASE, ...older }, { ...BASE, ...newer }, unitsAndGear(unit)];
  return differences(...pair).map((field) => ({ field, change: changeText(field, ...pair) }));
}

test('grind gets a number only for plain numbers on the same grinder', () => {
  expect(found({ grind: '16,5' })).toEqual([{ field: 'grind', change: '−1.5' }]);
  for (const grind of ['1.5.2', '016', 'fine']) expect(found({ grind })).toEqual([{ field: 'grind' }]);
  expect(found({ grind: '16', gearIds: ['burr'] })).toEqual([{ field: 'grind' }, { field: 'equipment' }]);
  expect(found({ grind: '16', gearIds: [] }, { gearIds: [] })).toEqual([{ field: 'grind' }]);
});

test('temperatures differ only where they read differently', () => {
  expect(found({ tempC: 95 }, {}, 'F')).toEqual([{ field: 'temperature', change: '+4 °F' }]);
  expect(found({ tempC: 93.4 }, { tempC: 93.3 }, 'F')).toEqual([]);
  expect(found({ tempC: 93.4 }, { tempC: 93.3 })).toEqual([{ field: 'temperature', change: '+0.1 °C' }]);
  expect(found({ tempC: readTemperature('199', 'F').value }, { tempC: 93 }, 'F')).toEqual([]);
  expect(found({ tempC: null }, { tempC: 0 })).toEqual([{ field: 'temperature' }]);
});

test.each([
  ['6.0', '6'],
  ['6,5', '6.50'],
  ['coarse', 'Coarse'],
  ['２４', '24'],
])('grind %s is grind %s', (a, b) => expect(found({ grind: a }, { grind: b })).toEqual([]));

test('a dial code is not the number that it resembles', () => {
  expect(found({ grind: '018' }, { grind: '18' })).toEqual([{ field: 'grind' }]);
});

test.each([
  ['15', '14', '16'],
  ['10.5', '10.4', '10.6'],
  ['10,0', '9,9', '10,1'],
  ['0.25', '0.24', '0.26'],
  ['0', null, '1'],
  ...['018', '1.5.2', '4.6@500rpm', 'fine', ''].map((text) => [text, null, null]),
])('grind "%s" steps to %s and %s', (grind, down, up) =>
  expect([steppedGrind(grind, -1), steppedGrind(grind, 1)]).toEqual([down, up]),
);

test('a change of time reads like the times beside it', () => {
  expect(found({ timeSec: 45_000 }, { timeSec: 43_200 })).toEqual([
    { field: 'time', change: '+30\u00a0min' },
  ]);
});

test('a scaled recipe has the same ratio, and gear that is gone does not count', () => {
  expect(found({ doseG: 18.3, waterG: 305, gearIds: ['deleted', 'mill'] })).toEqual([
    { field: 'dose', change: '+3.3 g' },
    { field: 'water', change: '+55 g' },
  ]);
});

test('a summary names each change', () => {
  const other = {
    method: 'moka',
    doseG: 16,
    waterG: 240,
    timeSec: 165,
    tempC: null,
    grind: null,
    gearIds: [],
  };
  expect(changeSummary(BASE, other, unitsAndGear())).toBe(
    'Moka · no grind · no temperature · dose +1 g · water −10 g · −0:15 · other gear',
  );
});

const ranking = (...groups) =>
  rankCombinations(
    groups.flatMap(([gearIds, scores]) => scores.map((overall) => ({ brew: { overall }, gearIds }))),
    unitsAndGear(),
  ).map(({ grinder, dripper, tally }) => `${grinder.id}+${dripper.id} ${tally.count}`);

test('two drippers count for both pairs, two grinders for none, and one brew is too few', () => {
  expect(
    ranking(
      [
        ['mill', 'cone', 'wave'],
        [4, 4],
      ],
      [
        ['mill', 'burr', 'cone'],
        [1, 1],
      ],
      [['burr', 'wave'], [5]],
    ),
  ).toEqual(['mill+cone 2', 'mill+wave 2']);
});

test('pairs rank by their exact mean, then by brew count', () => {
  const justUnder = [...Array(19).fill(4), 3];
  expect(
    ranking(
      [['burr', 'cone'], justUnder],
      [
        ['mill', 'cone'],
        [4, 4],
      ],
      [
        ['mill', 'wave'],
        [3, 4, 5],
      ],
    ),
  ).toEqual(['mill+wave 3', 'mill+cone 2', 'burr+cone 20']);
});
