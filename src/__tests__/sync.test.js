import { AppState } from 'react-native';
import {
  act,
  field,
  fill,
  go,
  lacks,
  launch,
  relaunch,
  screen,
  sees,
  stored,
  tap,
  today,
  wait,
} from './support/app';
import { createAccount, createPhoneDrive, putFile, recordsIn } from './support/fakeICloud';
import { iphone, resetIphone, setOnline } from './support/iphone';
import { bean, entries } from './support/records';
import { resetDisk } from './support/sqlite';

let account;

beforeEach(() => {
  account = createAccount();
  iphone.drive = createPhoneDrive(account);
});

const putBeans = (...names) =>
  putFile(account, `diary-${names[0]}.json`, {
    format: 1,
    records: entries(names.map((name) => bean(name))),
  });

async function addBean(Name) {
  await go('/bean/new');
  await fill({ Name });
  await tap('Save');
  await wait(1000);
}

async function launchOnEmptyCloud() {
  await launch();
  await wait(4000);
}

test('check 10: a recipe saved offline is sent on reconnect, and no HTTP call is ever made', async () => {
  const http = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => {
    const spy = jest.fn();
    Object.defineProperty(globalThis, name, { value: spy, configurable: true });
    return spy;
  });
  today('2027-01-06T09:00');
  await launchOnEmptyCloud();
  act(() => setOnline(false));
  await go('/recipe/new');
  await fill({ Name: 'In flight', Dose: '15', Water: '250', Minutes: '3' });
  await tap('Save');
  await go('/settings');
  await wait(5 * 60_000);
  ['Offline', 'Last synced 6 Jan 2027, 09:00'].forEach(sees);
  expect([stored('recipes').length, recordsIn(account)]).toEqual([1, []]);

  act(() => setOnline(true));
  await wait();
  ['Up to date', 'Last synced 6 Jan 2027, 09:05'].forEach(sees);
  expect(recordsIn(account)).toMatchObject([{ collection: 'recipes', record: { name: 'In flight' } }]);
  expect(http.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('check 11: four beans reach a second phone behind the restore spinner', async () => {
  const names = ['One', 'Two', 'Three', 'Four'];
  await launchOnEmptyCloud();
  for (const name of names) await addBean(name);

  screen.unmount();
  resetDisk();
  resetIphone();
  iphone.drive = createPhoneDrive(account, { prompt: false });
  await launch('/beans');
  await wait(2000);
  iphone.drive.deliver();
  await wait(60_000);
  sees('Restoring from iCloud');
  expect(field('Loading')).toBeTruthy();
  lacks('No beans yet');
  iphone.drive.deliver();
  await wait(1000);
  names.forEach(sees);
});

test('the restore counts what has come, can be left, and carries on', async () => {
  putBeans('Here', 'Also here');
  iphone.drive.deliver();
  iphone.drive.prompt = false;
  putBeans('Late');
  iphone.drive.deliver();
  await launch('/beans');
  sees('2 records so far');
  await tap('Continue without waiting');
  sees('Here');
  await relaunch('/beans');
  lacks('Restoring from iCloud');
  iphone.drive.deliver();
  await wait(4000);
  sees('Late');
});

test('a failed read never counts as an empty cloud', async () => {
  putBeans('Kept');
  iphone.drive.faults.readdir = 'ERR_READ_ERROR';
  await launch('/beans');
  await wait(30_000);
  sees('iCloud could not be read. Trying again.');
  iphone.drive.faults = {};
  await wait(1000);
  sees('Kept');
});

test('an account that shows only a moment after launch is still restored from', async () => {
  putBeans('Kept');
  iphone.drive.signedIn = false;
  await launch('/beans');
  lacks('No beans yet');
  iphone.drive.signedIn = true;
  await wait(1500);
  sees('Kept');
});

test('coming to the foreground syncs at once', async () => {
  AppState.addEventListener.mockClear();
  await launchOnEmptyCloud();
  await go('/beans');
  putBeans('Elsewhere');
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener('active'),
    ),
  );
  await wait();
  sees('Elsewhere');
});

test('erased iCloud data pauses sync and asks before uploading', async () => {
  await launchOnEmptyCloud();
  await addBean('Mine');
  account.files.clear();
  await wait(31_000);
  await tap('See why');
  sees('Sync paused');
  expect(account.files.size).toBe(0);
  await tap('Upload this diary');
  sees('Up to date');
  expect(recordsIn(account)).toHaveLength(1);
});

test('Settings tells of skipped records, a newer format and a failure', async () => {
  putBeans('Good', '');
  putFile(account, 'diary-later.json', { format: 2 });
  await launch('/settings');
  [/^1 record in iCloud could not be read/, /Update the app/].forEach(sees);
  iphone.drive.faults.readdir = 'ERR_READ_ERROR';
  await wait(31_000);
  sees('Sync failed');
});
