import { bean, brew, gear, recipe } from '../src/__tests__/support/records';
import { expect, test } from './support';

const longest = (length) => [...`예가체프 ☕️🍑 ${'W'.repeat(length)}`].slice(0, length).join('');

test('the longest names stay on a 320 px screen', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const bag = bean(longest(80), { roaster: longest(200) });
  const kit = [gear(longest(60), 'grinder'), gear(longest(60), 'dripper')];
  const parent = recipe(longest(60), { gear: kit });
  const revision = recipe(longest(60), { grind: longest(30), parentRecipeId: parent.id });
  const cups = [1, 2, 3].map(() => brew(bag, { recipeId: revision.id, gear: kit }));
  await app.open('/', bag, ...kit, parent, revision, ...cups);
  await expect(app.byId('brew-row')).toHaveCount(3);

  const tabs = ['/', '/beans', '/recipes', '/gear', '/profile'];
  const pages = [`/brew/${cups[0].id}`, `/bean/${bag.id}`, `/recipe/${parent.id}`, `/equipment/${kit[0].id}`];
  for (const url of [...tabs, ...pages, `/brew/new?again=${cups[0].id}`, `/compare?a=${revision.id}`]) {
    await page.goto(url);
    const names = app.text(/예가체프/);
    await expect(names.first()).toBeVisible();
    const rightEdges = await names.evaluateAll((all) =>
      all.map((name) => name.getBoundingClientRect().right),
    );
    expect.soft(Math.max(...rightEdges), url).toBeLessThanOrEqual(320);
  }
});
