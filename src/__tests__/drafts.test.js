import storedDrafts from './fixtures/drafts.json';
import {
  choose,
  confirm,
  fill,
  go,
  lacks,
  launch,
  path,
  relaunch,
  screen,
  seed,
  sees,
  stored,
  tap,
  today,
  valueOf,
  wait,
} from './support/app';
import { bean, brew, gear, recipe } from './support/records';
import { disk, faults, putOnDisk, query } from './support/sqlite';

const waiting = () => screen.queryAllByTestId('draft-row').length;
const draftText = () => JSON.stringify(query('SELECT body FROM records'));

/** Starts again on the disk as it is now: nothing that the app does while closing is kept. */
async function kill(url) {
  await wait(300);
  const bytes = disk.get('diary.db').export();
  screen.unmount();
  await wait();
  putOnDisk('diary.db', bytes);
  await launch(url);
}

test.each([
  ['/bean/new', 'Name', 'Unsaved bean · Half done', 'beans'],
  ['/equipment/new', 'Name', 'Unsaved gear · Half done', 'equipment'],
])('what was typed at %s outlives the app, until it is saved', async (url, label, title, collection) => {
  await launch(url);
  await fill({ [label]: 'Half done' });
  await kill();
  sees(title);
  await tap('Resume');
  expect([path(), valueOf(label), stored(collection)]).toEqual([url, 'Half done', []]);
  await tap('Save');
  await kill(url);
  expect([valueOf(label), stored(collection).length]).toEqual(['', 1]);
});

test('a recipe comes back as typed, even where it cannot be saved, and can be started afresh', async () => {
  await launch('/recipe/new');
  await fill({ Name: 'Daily', Dose: '15,5', Water: '1,000', Steps: 'Bloom' });
  await kill('/recipe/new');
  expect(['Name', 'Dose', 'Water', 'Steps'].map(valueOf)).toEqual(['Daily', '15,5', '1,000', 'Bloom']);
  sees(/^Your unsaved entries from/);
  await tap('Start afresh');
  expect(valueOf('Dose')).toBe('');
  await kill();
  expect(waiting()).toBe(0);
});

test('an unsaved edit comes back over the record as it is by then', async () => {
  const bag = bean('Ridge');
  await seed(bag);
  await launch(`/bean/${bag.id}/edit`);
  await fill({ Origin: 'Kenya' });
  await kill();
  await seed({ ...bag, record: { ...bag.record, name: 'Renamed', updatedAt: new Date().toISOString() } });
  await relaunch();
  await tap('Resume');
  await tap('Save');
  expect(stored('beans')).toMatchObject([{ name: 'Renamed', origin: 'Kenya' }]);
});

test('an editor that was not changed, or was discarded, leaves no draft', async () => {
  await launch('/brew/new');
  lacks('Keep for later');
  await kill();
  expect(waiting()).toBe(0);
  await tap('Log a brew');
  await fill({ Notes: 'Private' });
  await wait(300);
  await tap('Cancel');
  await confirm('Discard');
  await kill();
  expect(draftText()).not.toContain('Private');
});

test('a cup kept for later waits with its time, counts in nothing, and is saved once', async () => {
  today('2027-01-06T08:15');
  const bag = bean('Ridge');
  await seed(bag, brew(bag));
  await launch();
  await tap('Brew again');
  await fill({ Grind: '14' });
  await tap('Keep for later');
  expect([path(), waiting(), stored('brews').length]).toEqual(['/', 1, 1]);
  sees('Kept for later · Ridge');

  jest.setSystemTime(new Date('2027-01-06T09:00'));
  await tap('Brew again');
  expect(valueOf('Grind')).toBe('18');
  await tap('Cancel');
  await kill();
  sees('6 Jan 2027, 08:15');
  await tap('Resume');
  await tap('Overall 4 of 5');
  await tap('Save');
  expect(stored('brews')[1]).toMatchObject({ grind: '14', brewedAt: expect.any(String) });
  expect(new Date(stored('brews')[1].brewedAt).getHours()).toBe(8);
  expect([waiting(), stored('brews').length]).toEqual([0, 2]);
});

test('a waiting cup comes back in the units chosen since, and Cancel asks about the whole cup', async () => {
  const bag = bean('Ridge');
  await seed(bag, brew(bag));
  await launch();
  await tap('Brew again');
  await tap('Overall 4 of 5');
  await tap('Keep for later');
  await go('/settings');
  await tap('°F');
  await tap('Back');
  await tap('Resume');
  expect(valueOf('Temperature')).toBe('199');
  await tap('Cancel');
  sees('Discard this cup?');
  await confirm('Keep editing');
  await tap('Save');
  expect(stored('brews')[1].tempC).toBe(93);
});

test('two cups can wait, from the question on leaving too, and each is discarded on its own', async () => {
  await seed(bean('Ridge'), bean('Vale'));
  await launch();
  for (const name of ['Ridge', 'Vale']) {
    await tap('Log a brew');
    await choose('Bean', name);
    await tap('Cancel');
    await confirm('Keep for later');
  }
  await tap('Discard draft', { nth: 0 });
  await confirm('Discard');
  await kill();
  expect(waiting()).toBe(1);
  sees('Kept for later · Ridge');
});

test('a waiting cup lets go of a bean, a recipe and gear that were deleted meanwhile', async () => {
  const [bag, mill, daily] = [bean('Ridge'), gear('Mill', 'grinder'), recipe('Daily')];
  await seed(bag, bean('Vale'), mill, daily, brew(bag, { recipeId: daily.id, gear: [mill] }));
  await launch();
  await tap('Brew again');
  await tap('Overall 4 of 5');
  await tap('Keep for later');
  for (const url of [`/recipe/${daily.id}`, `/equipment/${mill.id}`, `/bean/${bag.id}`]) {
    await go(url);
    await tap('Delete');
    await confirm('Delete');
  }
  await relaunch();
  await tap('Resume');
  await tap('Save');
  sees('Bean is required');
  await choose('Bean', 'Vale');
  await tap('Save');
  expect([stored('brews'), stored('brewEquipment')]).toMatchObject([[{ recipeId: null, overall: 4 }], []]);
});

test('deleting a record takes its unsaved edit along', async () => {
  const bag = bean('Ridge');
  const cup = brew(bag);
  await seed(bag, cup);
  await launch(`/brew/${cup.id}/edit`);
  await fill({ Notes: 'Private' });
  await kill();
  sees('Unsaved changes to a cup · Ridge');
  await go(`/bean/${bag.id}`);
  expect(draftText()).toContain('Private');
  await tap('Delete');
  await confirm('Delete');
  await kill();
  expect([waiting(), draftText().includes('Private')]).toEqual([0, false]);
});

test('a cup that cannot be kept stays in its editor', async () => {
  await launch('/brew/new');
  await fill({ Notes: 'Worth keeping' });
  faults.write = 'database or disk is full';
  await tap('Keep for later');
  sees(/disk is full/);
  expect([path(), valueOf('Notes')]).toEqual(['/brew/new', 'Worth keeping']);
});

test('drafts go with Delete all data', async () => {
  await launch('/brew/new');
  await fill({ Notes: 'Private' });
  await tap('Keep for later');
  await go('/settings');
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete all data');
  await kill();
  expect([waiting(), draftText().includes('Private')]).toEqual([0, false]);
});

test('a cup is saved and its draft dropped in one write, so that no moment has both', async () => {
  const bag = bean('Ridge');
  await seed(bag, brew(bag));
  await launch();
  await tap('Brew again');
  await tap('Overall 4 of 5');
  await wait(300);
  const db = disk.get('diary.db');
  const run = db.run.bind(db);
  const moments = new Set();
  db.run = (...statement) => {
    run(...statement);
    moments.add(`${stored('brews').length} cups, draft ${draftText().includes('changedAt')}`);
  };
  await tap('Save');
  await wait(300);
  expect([...moments]).toEqual(['2 cups, draft false']);
});

// The fixture is what release 1.1.0 wrote. Every later release must open it; never regenerate it.
test('stored drafts open whole', async () => {
  today('2027-01-06T12:00');
  await seed(bean('Ridge'));
  query(`INSERT INTO records VALUES ('meta', 'drafts', NULL, 0, ?)`, [JSON.stringify(storedDrafts)]);
  await launch();
  await tap('Resume', { nth: 0 });
  expect([valueOf('Name'), valueOf('Weight')]).toEqual(['Half done', '12 oz']);
  await tap('Save');
  await tap('Resume');
  await tap('Undo');
  await choose('Bean', 'Ridge');
  await fill({ Minutes: '3' });
  await tap('Overall 4 of 5');
  await tap('Save');
  expect(stored('brews')).toMatchObject([
    {
      doseG: 17.5,
      waterG: 280,
      grind: '16',
      body: 5,
      notes: 'Still hot',
      brewedAt: expect.stringMatching(/^2027-01-05T08:15/),
    },
  ]);
});
