// Drives the real routes as an iPhone user would.
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { openDatabase } from '../../store/database';
import { entries } from './records';
import { query } from './sqlite';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function seed(...built) {
  await (await openDatabase('diary.db')).write(entries(built), false);
}

let app;

/** Opens the app at a URL, over whatever is on disk. */
export async function launch(initialUrl = '/') {
  app = renderRouter('./app', { initialUrl });
  await wait();
  // Without an account, iCloud is asked twice.
  if (screen.queryByText('Checking for iCloud') && !jest.requireActual('./iphone').iphone.drive)
    await wait(1100);
}

export async function relaunch(url) {
  app.unmount();
  await launch(url);
}

export const path = () => app.getPathname();

export async function go(url) {
  act(() => router.navigate(url));
  await wait();
}

export async function tap(name, { role = 'button', inside = screen, nth } = {}) {
  const found =
    nth === undefined ? inside.getByRole(role, { name }) : inside.getAllByRole(role, { name })[nth];
  fireEvent.press(found);
  await wait();
}

export const dialog = () => within(screen.getByTestId('confirm'));
export const confirm = (name) => tap(name, { inside: dialog() });

export const field = (label) => screen.getByLabelText(label);
export const valueOf = (label) => field(label).props.value ?? field(label).props.accessibilityValue.text;

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent(field(label), 'focus');
    fireEvent.changeText(field(label), text);
    fireEvent(field(label), 'blur');
    await wait(0);
  }
}

/** Shows a field each text in turn, as keys would, and leaves it focused. */
export async function type(label, texts) {
  fireEvent(field(label), 'focus');
  for (const text of texts) fireEvent.changeText(field(label), text);
  await wait(0);
}

const wheel = () => screen.getByTestId('wheel');

export async function optionsOf(label) {
  await tap(label);
  const labels = wheel().props.items.map((item) => item.label);
  await tap('Done');
  return labels;
}

export async function choose(label, option) {
  await tap(label);
  const { items } = wheel().props;
  const newIndex = items.findIndex((item) => item.label === option);
  fireEvent(wheel(), 'change', { nativeEvent: { newIndex, newValue: items[newIndex].value } });
  await tap('Done');
}

export async function chooseDate(label, date) {
  await tap(label);
  fireEvent(wheel(), 'change', { nativeEvent: { timestamp: date.getTime() } });
  await tap('Done');
}

export const sees = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
export const lacks = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

/** Every record of a collection in the database, tombstones included. */
export const rows = (collection) =>
  query('SELECT body FROM records WHERE collection = ? ORDER BY rowid', [collection]).map(({ body }) =>
    JSON.parse(body),
  );

export const stored = (collection) => rows(collection).filter(({ deletedAt }) => !deletedAt);

export const today = (local) => jest.useFakeTimers({ now: new Date(local) });

afterEach(() => jest.useRealTimers());

export { act, fireEvent, screen, within };
