// Redraws the pictures in docs/screens from the exported build and a generated diary.
const { chromium } = require('@playwright/test');
const { generateDiary } = require('../bench/generateDiary');
const { launchOptions, phone, withServer } = require('../e2e/browser');

const diary = generateDiary({ brews: 400, seed: 3 });
const newest = (name) => diary.findLast(({ collection }) => collection === name).record.id;

const SCREENS = {
  brews: '/',
  'brew-editor': `/brew/new?again=${newest('brews')}`,
  brew: `/brew/${newest('brews')}`,
  bean: `/bean/${newest('beans')}`,
  recipe: `/recipe/${newest('recipes')}`,
  compare: `/compare?a=${newest('recipes')}`,
  beans: '/beans',
  gear: `/equipment/${diary[0].record.id}`,
  profile: '/profile',
  settings: '/settings',
};

withServer(8743, async (url) => {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage(phone);
  await page.addInitScript((records) => {
    globalThis.testSyncStore = {
      status: async () => 'available',
      pull: async (since) => ({
        records: since ? [] : records,
        until: new Date().toISOString(),
        complete: true,
      }),
      push: async () => {},
    };
  }, diary);
  for (const [name, path] of Object.entries(SCREENS)) {
    await page.goto(url + path);
    await page.waitForTimeout(3000);
    await page.screenshot({ path: `docs/screens/${name}.png` });
  }
  await browser.close();
});
