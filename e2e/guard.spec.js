import { expect, test } from './support';

test('the guard sees errors and uploads on every page', async ({ page, context, browser, guard }) => {
  const otherPhone = await browser.newPage();
  for (const each of [page, await context.newPage(), otherPhone]) {
    await each.goto('/metadata.json');
    await each.evaluate(async () => {
      await fetch('/upload', { method: 'POST' });
      reportError(new Error('Uncaught'));
    });
    await expect.poll(() => guard).toEqual([expect.stringMatching(/\/upload$/), 'Uncaught']);
    guard.length = 0;
  }
  await otherPhone.close();
});
