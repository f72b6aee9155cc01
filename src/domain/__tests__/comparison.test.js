import { rankCombinations } from '../combinations';
import { changeSummary, differences } from '../comparison';

const GEAR = { mill: 'grinder', burr: 'grinder', cone: 'dripper', wave: 'dripper' };
const shelf = new Map(Object.entries(GEAR).map(([id, type]) => [id, { id, name: id, type }]));
const context = (tempUnit = 'C') => ({ units: { tempUnit, waterUnit: 'g' }, gear: (id) => shelf.get(id) });
const BASE = {
  method: 'v60',
  doseG: 15,
  waterG: 250,
  timeSec: 180,
  tempC: 93,
  grind: '18',
  gearIds: ['mill'],
};
const found = (b, a, unit) => differences({ ...BASE, ...a }, { ...BASE, ...b }, context(unit));

test('grind gets a number only for plain numbers on the same grinder', () => {
  expect(found({ grind: '16,5' })).toEqual([{ field: 'grind', change: '−1.5' }]);
  for (const grind of ['1.5.2', '016', 'fine']) expect(found({ grind })).toEqual([{ field: 'grind' }]);
  expect(found({ grind: '16', gearIds: ['burr'] })).toEqual([{ field: 'grind' }, { field: 'equipment' }]);
  expect(found({ grind: '16', gearIds: [] }, { gearIds: [] })).toEqual([{ field: 'grind' }]);
});

test('stored temperatures are compared, even where °F shows them alike', () => {
  expect(found({ tempC: 95 }, {}, 'F')).toEqual([{ field: 'temperature', change: '+4 °F' }]);
  expect(found({ tempC: 93.4 }, { tempC: 93.3 }, 'F')).toEqual([{ field: 'temperature', change: '+0.2 °F' }]);
  expect(found({ tempC: null }, { tempC: 0 })).toEqual([{ field: 'temperature' }]);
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
  expect(changeSummary(BASE, other, context())).toBe(
    'Moka · no grind · no temperature · dose +1 g · water −10 g · −0:15 · other gear',
  );
});

const ranking = (...groups) =>
  rankCombinations(
    groups.flatMap(([gearIds, scores]) => scores.map((overall) => ({ brew: { overall }, gearIds }))),
    context(),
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
