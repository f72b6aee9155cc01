import {
  choose,
  fill,
  go,
  lacks,
  launch,
  screen,
  seed,
  sees,
  stored,
  tap,
  valueOf,
  wait,
  within,
} from './support/app';
import { bean, brew, recipe } from './support/records';
import { faults } from './support/sqlite';

const offer = (kind) => within(screen.getByTestId(`${kind}-cup`));
const buttons = () =>
  screen
    .queryAllByRole('button', { name: /^Use (last|best) cup$/ })
    .map(({ props }) => props.accessibilityLabel);

test('a bag offers its last cup and its best, and none that is in use has a button', async () => {
  const [bag, daily] = [bean('Ridge'), recipe('Daily')];
  await seed(
    bag,
    daily,
    brew(bag, { grind: '20', overall: 5 }),
    brew(bag, { grind: '16', overall: 5, notes: 'Sweet', recipeId: daily.id }),
    brew(bag, { grind: '12', overall: 2, notes: 'Bitter' }),
  );
  await launch('/brew/new');
  expect(buttons()).toEqual(['Use last cup', 'Use best cup']);
  for (const text of ['Last cup · ★ 2', /grind 12/, 'Bitter'])
    expect(offer('last').getByText(text)).toBeTruthy();
  for (const text of ['Best cup · ★ 5', /grind 16/, 'Sweet'])
    expect(offer('best').getByText(text)).toBeTruthy();

  await tap('Use last cup');
  expect([valueOf('Grind'), valueOf('Recipe'), buttons()]).toEqual(['12', 'No recipe', ['Use best cup']]);
  await tap('Use best cup');
  expect([valueOf('Grind'), valueOf('Recipe'), buttons()]).toEqual(['16', 'Daily', []]);
  sees('Last and best with this recipe · ★ 5');
  expect(screen.queryByTestId('best-cup')).toBeNull();
});

test('Undo takes back the recipe that a cup brought, and leaves one that was chosen', async () => {
  const [bag, daily] = [bean('Ridge'), recipe('Daily')];
  await seed(bag, daily, brew(bag, { grind: '16', overall: 5, recipeId: daily.id }), brew(bag));
  await launch('/brew/new');
  await fill({ Grind: '9' });
  await tap('Use best cup');
  await tap('Undo');
  expect([valueOf('Grind'), valueOf('Recipe')]).toEqual(['9', 'No recipe']);
  await choose('Recipe', 'Daily');
  await tap('Use last cup');
  await tap('Undo');
  expect([valueOf('Grind'), valueOf('Recipe')]).toEqual(['9', 'Daily']);
});

test('a recipe without cups of this bag leaves the bag’s own on offer, and stays chosen', async () => {
  const [bag, used, fresh] = [bean('Ridge'), recipe('Used'), recipe('Fresh')];
  await seed(bag, used, fresh, brew(bag, { grind: '12', recipeId: used.id }));
  await launch(`/brew/new?recipe=${fresh.id}`);
  sees('Last and best cup · ★ 3');
  await tap('Use last cup');
  expect([valueOf('Grind'), valueOf('Recipe')]).toEqual(['12', 'Fresh']);
});

test('a new bag borrows from the latest earlier bag of the same name and roaster, and says so', async () => {
  const hill = (content) => bean('Ridge', { roaster: 'Hill', finished: true, ...content });
  const [first, second, stranger] = [hill(), hill(), hill({ roaster: 'Dale' })];
  const cups = [brew(second, { grind: '14' }), brew(first, { grind: '30' }), brew(stranger, { grind: '40' })];
  await seed(first, second, stranger, hill({ finished: false }), ...cups);
  await launch('/brew/new');
  await choose('Bean', 'Ridge');
  sees(/^From an earlier bag of this coffee/);
  await tap('Use last cup');
  expect(valueOf('Grind')).toBe('14');
  await tap('Overall 4 of 5');
  await tap('Save');
  expect(stored('brews').at(-1).beanId).toBe(stored('beans').at(-1).id);
  await tap('Log a brew');
  lacks(/^From an earlier bag/);
});

test('no cup is called the best while older cups are still being read', async () => {
  const bag = bean('Ridge');
  await seed(bag, brew(bag, { overall: 5, grind: '7' }), ...Array.from({ length: 25 }, () => brew(bag)));
  let release;
  faults.historyGate = new Promise((resolve) => (release = resolve));
  await launch('/brew/new');
  sees('Last cup · ★ 3');
  lacks(/best cup/i);
  release();
  await wait();
  sees('Best cup · ★ 5');
});

test('Brew this opens on the bean last used with the recipe, if it is still active', async () => {
  const [ridge, done, latest] = [bean('Ridge'), bean('Done', { finished: true }), bean('Latest')];
  const [daily, old] = [recipe('Daily'), recipe('Old')];
  const cups = [brew(ridge, { recipeId: daily.id }), brew(done, { recipeId: old.id }), brew(latest)];
  await seed(ridge, done, latest, daily, old, ...cups);
  await launch();
  for (const [{ id }, name] of [
    [daily, 'Ridge'],
    [old, 'Latest'],
  ]) {
    await go(`/recipe/${id}`);
    await tap('Brew this');
    expect(valueOf('Bean')).toBe(name);
    await tap('Cancel');
  }
});

test('Brew again is on the newest cup of each active bag', async () => {
  const [a, b, done] = [bean('A'), bean('B'), bean('Done', { finished: true })];
  await seed(
    a,
    b,
    done,
    brew(a, { grind: '10' }),
    brew(a, { grind: '18' }),
    brew(done),
    brew(b, { grind: '24' }),
  );
  await launch();
  const rows = screen.getAllByTestId('brew-row');
  expect(rows.map((row) => within(row).queryByText('Brew again') !== null)).toEqual([
    true,
    false,
    true,
    false,
  ]);
  await tap('Brew again', { inside: within(rows[2]) });
  expect([valueOf('Bean'), valueOf('Grind')]).toEqual(['A', '18']);
});

test('the steps of a scaled recipe show each amount scaled, and are stored as written', async () => {
  const steps = 'Bloom 40–50 ml for 0:45 at 4 g/s.\nPour to 300 g, 2 swirls.';
  const daily = recipe('Daily', { doseG: 18, waterG: 300, steps });
  await seed(bean('Ridge'), daily);
  await launch(`/brew/new?recipe=${daily.id}`);
  await fill({ Dose: '36' });
  sees(steps);
  await tap('Keep 1:16.7 · 600 g');
  sees('Bloom 40–50 ml (80–100 ml) for 0:45 at 4 g/s.\nPour to 300 g (600 g), 2 swirls.');
  await choose('Bean', 'Ridge');
  await tap('Overall 4 of 5');
  await tap('Save');
  expect([stored('brews')[0].waterG, stored('recipes')]).toEqual([600, [daily.record]]);
});
