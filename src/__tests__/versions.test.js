import {
  choose,
  confirm,
  go,
  lacks,
  launch,
  optionsOf,
  path,
  screen,
  seed,
  sees,
  stored,
  tap,
  valueOf,
  within,
} from './support/app';
import { bean, brew, recipe } from './support/records';

const textsIn = (testId) =>
  screen.getAllByTestId(testId).map((row) =>
    within(row)
      .getAllByText(/./)
      .map(({ props }) => props.children)
      .join(' | '),
  );
const rowLabel = (field) => screen.getByTestId(`compare-row-${field}`).props['aria-label'];

/** As written they score 3.0, 4.5 and 4.0; over all their brews, 3.7, 3.3 and 4.0. */
async function seedFamily() {
  const [ridge, other] = [bean('Ridge'), bean('Other')];
  const first = recipe('Daily');
  const second = recipe('Daily v2', { grind: '16', parentRecipeId: first.id });
  const third = recipe('Daily v3', { grind: '16', tempC: 95, parentRecipeId: second.id, status: 'go_to' });
  const cup = (bag, { id }, overall, content) => brew(bag, { recipeId: id, overall, ...content });
  await seed(
    ...[ridge, other, first, second, third, recipe('Unrelated')],
    cup(ridge, first, 3, { timeSec: 200 }),
    cup(ridge, first, 4, { grind: '20' }),
    cup(ridge, first, 4, { doseG: 16 }),
    cup(ridge, second, 5, { grind: '16' }),
    cup(other, second, 4, { grind: '16.0' }),
    cup(ridge, second, 1, { grind: '9' }),
    cup(ridge, third, 4, { grind: '16', tempC: 95 }),
  );
  return { first, second, third };
}

test('every member lists the whole family, scored as written, and the best is named', async () => {
  const { first, third } = await seedFamily();
  await launch(`/recipe/${third.id}`);
  expect(textsIn('version-row')).toEqual([
    'Daily | Trial · 1 brew as written | ★ 3.0',
    'Daily v2 | grind 16 | Trial · 2 brews as written | ★ 4.5 | Best',
    'Daily v3 | +2 °C | Go-to · 1 brew as written · this page | ★ 4.0',
  ]);
  await tap(/^Daily(?! v)/);
  expect([path(), textsIn('version-row').length]).toEqual([`/recipe/${first.id}`, 3]);
  sees('3.7');
  expect(stored('recipes').map(({ status }) => status)).toEqual(['trial', 'trial', 'go_to', 'trial']);
});

test('a family stays whole when a version in its middle is deleted', async () => {
  const { first, second } = await seedFamily();
  await launch(`/recipe/${second.id}`);
  await tap('Delete');
  sees(/no longer count for any version/);
  await confirm('Delete');
  await go(`/recipe/${first.id}`);
  expect(textsIn('version-row')[1]).toBe(
    'Daily v3 | grind 16 · +2 °C | Go-to · 1 brew as written | ★ 4.0 | Best',
  );
});

test('the cup behind Save as recipe scores the new version, and is not rewritten', async () => {
  const [bag, daily] = [bean('Ridge'), recipe('Daily')];
  const cup = brew(bag, { recipeId: daily.id, grind: '14', overall: 5 });
  await seed(bag, daily, cup);
  await launch(`/brew/${cup.id}`);
  await tap('Save as recipe');
  await tap('Save');
  expect(textsIn('version-row')).toEqual([
    'Daily | Trial · not brewed as written',
    'Daily v2 | grind 14 | Trial · 1 brew as written · this page | ★ 5.0 | Best',
  ]);
  expect(stored('brews')).toEqual([cup.record]);
});

test('Compare rests on all brews, and narrows to cups as written and to one bean', async () => {
  const { first, second } = await seedFamily();
  await launch(`/compare?a=${second.id}&b=${first.id}`);
  expect(textsIn('compare-head')).toEqual(['Daily | ★ 3.7 | 3 brews', 'Daily v2 | ★ 3.3 | 3 brews']);
  await tap('As written');
  expect(textsIn('compare-head')).toEqual(['Daily | ★ 3.0 | 1 brew', 'Daily v2 | ★ 4.5 | 2 brews']);
  await choose('Bean', 'Other');
  expect(textsIn('compare-head')).toEqual(['Daily | 0 brews', 'Daily v2 | ★ 4.0 | 1 brew']);
  expect(screen.getAllByTestId('radar-series')).toHaveLength(1);
});

test('a column of Compare sets its recipe’s status and opens it', async () => {
  const [bag, daily] = [bean('Ridge'), recipe('Daily')];
  const cup = brew(bag, { recipeId: daily.id, tempC: 95 });
  await seed(bag, daily, cup);
  await launch(`/brew/${cup.id}`);
  await tap('Compare');
  expect(rowLabel('temperature')).toBe('Temperature: 93 °C, 95 °C, +2 °C, differs');
  await choose('Status', 'Go-to');
  expect(stored('recipes')[0].status).toBe('go_to');
  await tap('Daily', { inside: within(screen.getAllByTestId('compare-head')[0]) });
  expect(path()).toBe(`/recipe/${daily.id}`);
});

test('“Since the last cup” opens Compare on the two cups, with the bean’s others a choice away', async () => {
  const [bag, other] = [bean('Ridge'), bean('Other')];
  const cups = [
    ['30', 3],
    ['27', 5],
    ['24', 2],
  ].map(([grind, overall]) => brew(bag, { grind, overall }));
  await seed(bag, other, ...cups, brew(other));
  await launch(`/brew/${cups[0].id}`);
  lacks('Since the last cup');
  await go(`/brew/${cups[2].id}`);
  sees('grind 27 → 24 · ★5 → ★2');
  await tap(/^Since the last cup/);
  expect(rowLabel('grind')).toBe('Grind: 27, 24, differs');
  expect(screen.getAllByTestId('radar-series')).toHaveLength(2);

  const choices = await optionsOf('Newer');
  expect(choices).toEqual([
    expect.stringMatching(/^Cup 3 .* grind 24 · ★ 2$/),
    expect.stringMatching(/^Cup 1 /),
  ]);
  await choose('Newer', choices[1]);
  expect([valueOf('Older'), rowLabel('grind')]).toEqual([choices[1], 'Grind: 30, 27, differs']);
});
