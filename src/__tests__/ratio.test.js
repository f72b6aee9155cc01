import { TextInput } from 'react-native';
import {
  choose,
  field,
  fill,
  fireEvent,
  go,
  lacks,
  launch,
  relaunch,
  screen,
  seed,
  sees,
  stored,
  tap,
  valueOf,
  within,
} from './support/app';
import { bean, recipe } from './support/records';

const liveRatio = () => within(screen.getByTestId('ratio-figure')).getByText(/^1:/).props.children;

async function newRecipe(values) {
  await launch('/recipe/new');
  await fill({ Name: 'Daily', Dose: '15', Water: '250', Minutes: '3', ...values });
}

async function chooseUnit(unit) {
  await go('/settings');
  await tap(unit);
}

test('check 4: dose 15 and water 250 are listed as 1:16.7', async () => {
  await newRecipe();
  expect([liveRatio(), valueOf('Ratio')]).toEqual(['1:16.7', '16.7']);
  await tap('Save');
  sees('V60 · 1:16.7 · Trial');
  expect(stored('recipes')[0]).toMatchObject({ tempC: null, grind: null, timeSec: 180 });
});

test('a decimal comma is saved with the field still focused', async () => {
  await newRecipe();
  fireEvent(field('Dose'), 'focus');
  fireEvent.changeText(field('Dose'), '15,5');
  await tap('Save');
  sees(/1:16\.1/);
  expect(stored('recipes')[0].doseG).toBe(15.5);
});

test('tapping a number selects it', async () => {
  await newRecipe();
  TextInput.prototype.setSelection.mockClear();
  fireEvent(field('Water'), 'focus');
  fireEvent(field('Grind'), 'focus');
  expect(TextInput.prototype.setSelection.mock.calls).toEqual([[0, 3]]);
});

test('changing the dose leaves the water, and offers to keep the ratio', async () => {
  await newRecipe();
  lacks(/^Keep/);
  for (const typed of ['', '1', '12']) await fill({ Dose: typed });
  expect([valueOf('Water'), liveRatio()]).toEqual(['250', '1:20.8']);
  await tap('Keep 1:16.7 · 200 g');
  expect([valueOf('Water'), liveRatio()]).toEqual(['200', '1:16.7']);
  lacks(/^Keep/);
  await fill({ Dose: '18' });
  sees('Keep 1:16.7 · 300 g');
  await fill({ Water: '270' });
  lacks(/^Keep/);
});

test('with water typed first, the digits of the first dose offer nothing', async () => {
  await launch('/recipe/new');
  await fill({ Water: '250' });
  fireEvent.changeText(field('Dose'), '1');
  await fill({ Dose: '15' });
  lacks(/^Keep/);
  await fill({ Dose: '18' });
  sees('Keep 1:16.7 · 300 g');
});

test.each(['2.3', '1:2,3'])('ratio typed as %s sets the water', async (Ratio) => {
  await newRecipe({ Dose: '18', Ratio });
  expect([valueOf('Water'), valueOf('Dose'), liveRatio()]).toEqual(['41.4', '18', '1:2.3']);
});

test('a ratio typed before the dose is offered once there is one', async () => {
  await launch('/recipe/new');
  await fill({ Ratio: '16', Dose: '20' });
  await tap('Keep 1:16.0 · 320 g');
  expect(valueOf('Water')).toBe('320');
});

test('water out of range gets the usual message, however it came about', async () => {
  await newRecipe({ Dose: '100', Ratio: '25' });
  sees('Water must be from 10 g to 2000 g');
  await fill({ Ratio: '2:3' });
  sees(/Ratio must be parts of water/);
  await tap('Save');
  expect(stored('recipes')).toEqual([]);
});

test('limits are named inline, and nothing is wrapped or zeroed', async () => {
  await newRecipe({ Dose: '340', Minutes: '', Temperature: '101', Grind: 'g'.repeat(31) });
  await choose('Method', 'Cold brew');
  await fill({ Hours: '36' });
  await tap('Save');
  sees('Dose must be from 1 g to 100 g');
  sees('Time must be from 5 s to 24 h');
  sees('Temperature must be from 0 °C to 100 °C');
  sees('Grind can be at most 30 characters');
  expect([valueOf('Dose'), valueOf('Hours'), stored('recipes')]).toEqual(['340', '36', []]);
});

test.each([
  [
    'V60',
    { Dose: '15', Water: '250', Minutes: '3', Temperature: '95', Grind: '4.6@500rpm' },
    ['1:16.7', '3:00', '95 °C', '4.6@500rpm'],
  ],
  [
    'AeroPress',
    { Dose: '11', Water: '200', Minutes: '3', Seconds: '28', Temperature: '100', Grind: '1.5.2' },
    ['1:18.2', '3:28', '100 °C', '1.5.2'],
  ],
  [
    'French press',
    { Dose: '30', Water: '500', Minutes: '12', Seconds: '5', Grind: '018' },
    ['1:16.7', '12:05', '—', '018'],
  ],
  [
    'Espresso',
    { Dose: '7', Water: '25', Seconds: '25', Temperature: '88' },
    ['1:3.6', '0:25', '88 °C', 'Water (yield)'],
  ],
  ['Moka', { Dose: '20', Water: '333', Seconds: '210' }, ['1:16.7', '3:30']],
  ['Cold brew', { Dose: '100', Water: '1 000', Hours: '12' }, ['1:10.0', '12 h']],
])('a %s recipe fits', async (method, values, shown) => {
  await launch('/recipe/new');
  await choose('Method', method);
  expect(Boolean(screen.queryByText(/water means the yield in the cup/))).toBe(method === 'Espresso');
  await fill({ Name: 'Published', ...values });
  await tap('Save');
  await tap(/Published/);
  shown.forEach(sees);
});

test('200 °F is stored as 93.3 °C and reopens as 200 °F after a restart', async () => {
  await launch();
  await chooseUnit('°F');
  await go('/recipe/new');
  await fill({ Name: 'Hot', Dose: '15', Water: '250', Minutes: '3', Temperature: '213' });
  sees('Temperature must be from 32 °F to 212 °F');
  await fill({ Temperature: '200' });
  await tap('Save');
  const [{ id, tempC }] = stored('recipes');
  expect(tempC).toBe(93.3);
  await relaunch(`/recipe/${id}`);
  sees('200 °F');
  await tap('Edit');
  expect(valueOf('Temperature')).toBe('200');
});

test('in °F, untouched values stay exact through edit, revision and prefill', async () => {
  const daily = recipe('Daily', { doseG: 18.3, tempC: 93 });
  await seed(daily, bean('Ridge'));
  await launch();
  await chooseUnit('°F');
  await go(`/recipe/${daily.id}`);
  await tap('Edit');
  await fill({ Name: 'Renamed' });
  await tap('Save');
  await tap('Duplicate as revision');
  await tap('Save');
  await tap('Brew this');
  expect(valueOf('Temperature')).toBe('199');
  lacks(/^Recipe: /);
  await choose('Bean', 'Ridge');
  await tap('Overall 3 of 5');
  await tap('Save');
  expect([...stored('recipes'), ...stored('brews')]).toMatchObject(Array(3).fill({ doseG: 18.3, tempC: 93 }));
});

test('ml relabels water only, on screens already open', async () => {
  const daily = recipe('Daily');
  await seed(daily);
  await launch(`/recipe/${daily.id}`);
  await chooseUnit('ml');
  await tap('Back');
  ['15 g', '250 ml', '1:16.7'].forEach(sees);
});
