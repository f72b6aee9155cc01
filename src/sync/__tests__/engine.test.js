import { bean, entries } from '../../__tests__/support/records';
import { amend } from '../../store/saveCommands';
import { createMemoryStore } from '../memoryStore';
import { createPhone } from './phone';

let cloud, phone;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createMemoryStore();
  phone = await createPhone({ cloud });
});

const namesInCloud = async () => (await cloud.pull(null)).records.map(({ record }) => record.name);

test.each([
  ['offline', 'offline'],
  ['unavailable', 'unavailable'],
  ['error', 'error'],
])('the queue holds while %s, across a restart', async (fault, syncState) => {
  cloud.switches[fault] = true;
  await phone.addBean('Ridge');
  await phone.sync();
  expect(phone.report()).toMatchObject({ syncState, lastSyncAt: null });
  await phone.launch();
  cloud.switches[fault] = false;
  await phone.sync();
  expect([await namesInCloud(), phone.queued(), phone.report().syncState]).toEqual([['Ridge'], 0, 'idle']);
});

test('an edit made during a push stays queued', async () => {
  await phone.addBean('Before');
  const { push } = cloud;
  cloud.push = async (records) => {
    await phone.run(amend('beans', phone.all('beans')[0], { name: 'During' }));
    await push(records);
    cloud.switches.error = true;
  };
  await phone.sync();
  expect(phone.queued()).toBe(1);
  Object.assign(cloud, { push }).switches.error = false;
  await phone.sync();
  expect(await namesInCloud()).toEqual(['During']);
});

test('a slow store shows as syncing, one pass at a time, and holds up no save', async () => {
  await phone.sync();
  cloud.switches.slowMs = 5000;
  const status = jest.spyOn(cloud, 'status');
  for (let calls = 0; calls < 3; calls++) void phone.engine.sync();
  await jest.advanceTimersByTimeAsync(1000);
  await phone.addBean('Meanwhile');
  expect([phone.report().syncState, phone.beanNames(), status.mock.calls.length]).toEqual([
    'syncing',
    ['Meanwhile'],
    1,
  ]);
});

test.each(['status', 'pull', 'push'])('a %s that never answers times out', async (call) => {
  await phone.addBean('Ridge');
  cloud[call] = () => new Promise(() => {});
  await phone.sync();
  expect([phone.report().syncState, phone.queued()]).toEqual(['error', 1]);
});

test('once started it follows changes, and looks again now and then', async () => {
  const stop = phone.engine.start();
  await jest.advanceTimersByTimeAsync(5000);
  await phone.addBean('Mine');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await namesInCloud()).toEqual(['Mine']);
  await cloud.push(entries([bean('Theirs')]));
  await jest.advanceTimersByTimeAsync(31_000);
  expect(phone.beanNames()).toEqual(['Mine', 'Theirs']);
  stop();
});

test('bad records are skipped and counted once; unknown fields survive an edit', async () => {
  const bad = [null, 'text', { collection: 'constructor', record: {} }, ...entries([bean('n'.repeat(81))])];
  await cloud.push([...bad, ...entries([bean('Good', { altitude: 1900 })])]);
  await cloud.push(bad);
  await phone.sync();
  expect([phone.beanNames(), phone.report()]).toMatchObject([['Good'], { syncState: 'idle', skipped: 3 }]);
  await phone.run(amend('beans', phone.all('beans')[0], { name: 'Edited' }));
  await phone.sync();
  expect((await cloud.pull(null)).records.at(-1).record).toMatchObject({ name: 'Edited', altitude: 1900 });
});

test('a restore cut short by a restart is resumed behind the restore screen', async () => {
  const { pull } = cloud;
  await cloud.push(entries([bean('First')]));
  cloud.pull = async (since) => ({ ...(await pull(since)), complete: false });
  await phone.sync();
  await phone.launch();
  expect([phone.beanNames(), phone.report().restoring]).toEqual([['First'], true]);
  cloud.pull = pull;
  await phone.sync();
  await phone.launch();
  expect(phone.report().restoring).toBe(false);
});
