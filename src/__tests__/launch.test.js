import { AccessibilityInfo, Animated } from 'react-native';
import { t } from '../i18n';
import { bootAhead } from '../shell/boot';
import { fireEvent, launch, screen, sees, seed, wait } from './support/app';
import { bean, brew } from './support/records';
import { query } from './support/sqlite';

const bag = bean('Ridge');

test('the app shows the diary that was opened before the router started', async () => {
  await seed(bag, brew(bag));
  const open = jest.spyOn(jest.requireMock('expo-sqlite'), 'openDatabaseAsync');
  bootAhead();
  expect(open).toHaveBeenCalledTimes(1);
  await launch();
  sees('Ridge');
  expect(open).toHaveBeenCalledTimes(1);
});

test('a failure before the router started is still shown', async () => {
  await seed(bag);
  query('PRAGMA user_version = 99');
  bootAhead();
  await launch();
  sees(t('failure.newerBody'));
});

test('a remembered sentence is given only for the same values', () => {
  const ages = [1, 2, 1].map((count) => t('bean.age', { count }));
  expect(ages).toEqual(['1 day since roast', '2 days since roast', '1 day since roast']);
});

test.each([
  [false, [0.97, 1]],
  [true, []],
])('with Reduce Motion %s, a pressed card springs to %j', async (reduced, scales) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
  await seed(bag, brew(bag));
  await launch();
  const spring = jest.spyOn(Animated, 'spring').mockClear();
  for (const event of ['pressIn', 'pressOut'])
    fireEvent(screen.getByRole('button', { name: /^Ridge/ }), event);
  await wait();
  expect(spring.mock.calls.map(([, { toValue }]) => toValue)).toEqual(scales);
});
