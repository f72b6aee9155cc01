import { StyleSheet } from 'react-native';
import { go, lacks, launch, path, screen, seed, sees, tap, today, valueOf, within } from './support/app';
import { bean, brew, gear, recipe } from './support/records';

const SHOT = { method: 'espresso', doseG: 18, waterG: 36, timeSec: 28 };
const at = (local) => new Date(local).toISOString();
const rows = () => screen.getAllByTestId('brew-row').map((row) => within(row));
const FIGURES = /→|^1:|^\d:\d\d$|^grind|°C$/;

/** The figures that are drawn in bold and outlined. */
const standingOut = (row) =>
  row
    .getAllByText(FIGURES)
    .filter(({ props }) => {
      const { fontFamily, borderColor, backgroundColor } = StyleSheet.flatten(props.style);
      return /Bold/.test(fontFamily) && borderColor !== backgroundColor;
    })
    .map(({ props }) => props.children);

test('a row marks what changed since the previous cup of its bean and method', async () => {
  const [ridge, other] = [bean('Ridge'), bean('Other')];
  await seed(
    ridge,
    other,
    brew(ridge, { ...SHOT, grind: '15' }),
    brew(other, { ...SHOT, grind: '12', tempC: 90 }),
    brew(ridge),
    brew(ridge, { ...SHOT, grind: '12', waterG: 40 }),
  );
  await launch();
  const [newest, ...older] = rows();
  expect(newest.getAllByText(FIGURES).map(({ props }) => props.children)).toEqual([
    '18 → 40 g',
    '1:2.2',
    '0:28',
    'grind 12',
    '93 °C',
  ]);
  expect(standingOut(newest)).toEqual(['18 → 40 g', '1:2.2', 'grind 12']);
  expect(newest.getByRole('button', { name: /0:28 · grind 12 \(changed\) · 93 °C$/ })).toBeTruthy();
  expect(older.map(standingOut)).toEqual([[], [], []]);
});

test('every day has its heading', async () => {
  today('2027-01-06T12:00');
  const bag = bean('Ridge');
  const moments = ['2027-01-02T08:00', '2027-01-05T08:00', '2027-01-05T23:59', '2027-01-06T00:00'];
  await seed(bag, ...moments.map((local) => brew(bag, { brewedAt: at(local) })));
  await launch();
  expect(screen.getAllByText(/Jan 2027$/).map(({ props }) => props.children)).toEqual([
    'Today · Wed 6 Jan 2027',
    'Yesterday · Tue 5 Jan 2027',
    'Sat 2 Jan 2027',
  ]);
});

test('a bean’s page leads with its best cup, and its rows with their dates', async () => {
  const bag = bean('Ridge');
  const best = brew(bag, { grind: '16', overall: 5, notes: 'Sweet', brewedAt: at('2026-05-04T08:15') });
  await seed(bag, best, brew(bag, { grind: '12', overall: 4, brewedAt: at('2026-05-05T08:15') }));
  await launch(`/brew/${best.id}`);
  await tap(/^Ridge/);
  expect(path()).toBe(`/bean/${bag.id}`);
  ['Best cup', '16', 'Sweet'].forEach(sees);
  expect(rows()[0].getByText('5 May 2026, 08:15')).toBeTruthy();
  expect(rows()[0].queryByText('Ridge')).toBeNull();
  await tap('Brew again');
  expect(valueOf('Grind')).toBe('16');
});

test('a change of gear alone is an edit of the recipe too', async () => {
  const [bag, daily] = [bean('Ridge'), recipe('Daily')];
  await seed(bag, daily, gear('Mill', 'grinder'), brew(bag, { recipeId: daily.id }));
  await launch(`/recipe/${daily.id}`);
  await tap('Edit');
  await tap('Mill', { role: 'checkbox' });
  await tap('Save');
  sees('other gear, against the recipe as it is now');
});

test('a cup differs from its recipe “as it is now” only once the recipe was edited after it', async () => {
  const bag = bean('Ridge');
  const [kept, edited] = [recipe('Kept'), recipe('Edited', { updatedAt: new Date().toISOString() })];
  await seed(bag, kept, edited, ...[kept, edited].map(({ id }) => brew(bag, { recipeId: id, grind: '16' })));
  await launch(`/recipe/${kept.id}`);
  lacks(/as it is now/);
  await go(`/recipe/${edited.id}`);
  sees('grind 16, against the recipe as it is now');
});
