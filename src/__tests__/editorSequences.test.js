// Plays random sequences in the brew editor. SEQUENCES=500 plays more.
import * as fc from 'fast-check';
import { RANGE, within } from '../domain/limits';
import {
  choose,
  field,
  fill,
  fireEvent,
  launch,
  screen,
  seed,
  stored,
  tap,
  valueOf,
  wait,
} from './support/app';
import { bean, brew, recipe } from './support/records';
import { resetDisk } from './support/sqlite';

const TEXTS = {
  Dose: ['', '12', '17,5', '22', 'x'],
  Water: ['', '200', '340', '5'],
  Minutes: ['', '2', '4'],
  Seconds: ['', '15'],
  Temperature: ['', '88', '200'],
  Grind: ['', '9', 'fine'],
};
const LABELS = Object.keys(TEXTS);
const FILLS = {
  A: { Dose: '15', Water: '250', Minutes: '3', Seconds: '0', Temperature: '93', Grind: '18' },
  B: { Dose: '30', Water: '450', Minutes: '5', Seconds: '5', Temperature: '', Grind: '24' },
  cup: { Dose: '16', Water: '256', Minutes: '2', Seconds: '30', Temperature: '95', Grind: '20' },
};
const GOES_WITH = {
  Minutes: ['Minutes', 'Seconds'],
  Seconds: ['Minutes', 'Seconds'],
  Time: ['Minutes', 'Seconds'],
};

const typing = fc.constantFrom(
  ...LABELS.flatMap((label) => TEXTS[label].map((text) => ['type', label, text])),
);
const step = fc.oneof(
  { arbitrary: typing, weight: 4 },
  { arbitrary: fc.constantFrom(['ratio', '16'], ['ratio', '9,5'], ['ratioCleared']), weight: 1 },
  {
    arbitrary: fc.constantFrom(['recipe', 'A'], ['recipe', 'B'], ['recipe', 'No recipe'], ['lastCup']),
    weight: 3,
  },
  { arbitrary: fc.nat(5).map((nth) => ['offer', nth]), weight: 2 },
  { arbitrary: fc.constant(['undo']), weight: 2 },
);

const shown = () => Object.fromEntries(LABELS.map((label) => [label, valueOf(label)]));
const has = (name) => screen.queryByLabelText(name) !== null;
const canUndo = () => screen.queryByText('Undo') !== null;
const number = (text) => (text === '' ? null : Number(text.replace(',', '.')));

/** Each step gives the fields that the user set by it, or the fill that it asked for. */
const PLAY = {
  async type(label, text) {
    await fill({ [label]: text });
    expect(valueOf(label)).toBe(text);
    return { set: GOES_WITH[label] ?? [label] };
  },
  async ratio(text) {
    const { Dose } = shown();
    await fill({ Ratio: text });
    return { set: within(number(Dose), RANGE.doseG) ? ['Water'] : [] };
  },
  async ratioCleared() {
    fireEvent(field('Ratio'), 'focus');
    for (const text of ['1', '14', '1', '']) fireEvent.changeText(field('Ratio'), text);
    fireEvent(field('Ratio'), 'blur');
    await wait(0);
    return {};
  },
  async recipe(name) {
    const isChosen = valueOf('Recipe') === name;
    await choose('Recipe', name);
    return { filled: isChosen ? undefined : FILLS[name] };
  },
  async lastCup() {
    if (!has('Use last cup')) return {};
    await tap('Use last cup');
    return { filled: FILLS.cup };
  },
  async offer(nth) {
    const offers = screen.queryAllByLabelText(/^(Keep 1:|Recipe: |200 °F)/);
    const offer = offers[nth % offers.length];
    if (!offer) return {};
    const { accessibilityHint: label, 'aria-label': aria, accessibilityLabel = aria } = offer.props;
    fireEvent.press(offer);
    await wait(0);
    const [, named] = /^Keep 1:(\S+)/.exec(accessibilityLabel) ?? [];
    if (named) expect(valueOf('Ratio')).toBe(named);
    const name = label.split(' ')[0];
    return { set: GOES_WITH[name] ?? [name] };
  },
  async undo() {
    if (!canUndo()) return {};
    await tap('Undo');
    expect(canUndo()).toBe(false);
    return { undone: true };
  },
};

async function play(steps) {
  resetDisk();
  const bag = bean('Ridge');
  await seed(
    bag,
    recipe('A'),
    recipe('B', { doseG: 30, waterG: 450, timeSec: 305, tempC: null, grind: '24' }),
    brew(bag, { doseG: 16, waterG: 256, timeSec: 150, tempC: 95, grind: '20' }),
  );
  await launch('/brew/new');
  const entered = {};
  let hasTyped = false;
  for (const [action, ...details] of steps) {
    const before = shown();
    const { set = [], filled, undone } = await PLAY[action](...details);
    const after = shown();
    for (const label of LABELS) {
      const followsRatio =
        (label === 'Dose' || label === 'Water') && before[label] === '' && after[label] !== '';
      if (filled) expect([label, after[label]]).toEqual([label, filled[label]]);
      else if (undone) expect([label, after[label]]).toEqual([label, entered[label] ?? after[label]]);
      else if (set.includes(label) || followsRatio) entered[label] = after[label];
      else expect([label, after[label]]).toEqual([label, before[label]]);
    }
    const isHidden = Object.entries(entered).some(([label, text]) => text !== '' && text !== after[label]);
    if (isHidden) expect(canUndo()).toBe(true);
    hasTyped ||= action === 'ratio' || set.length > 0;
    if (!hasTyped) expect(canUndo()).toBe(false);
  }

  const last = shown();
  await tap('Overall 3 of 5');
  await tap('Save');
  const [, saved] = stored('brews');
  if (!saved) expect(screen.getAllByRole('alert').length).toBeGreaterThan(0);
  else
    expect(saved).toMatchObject({
      doseG: number(last.Dose),
      waterG: number(last.Water),
      timeSec: number(last.Minutes) * 60 + number(last.Seconds),
      tempC: number(last.Temperature),
      grind: last.Grind || null,
    });
  screen.unmount();
  await wait();
}

const numRuns = Number(process.env.SEQUENCES ?? 15);
const sequences = fc.array(step, { minLength: 12, maxLength: 20 });

test(
  'nothing typed is lost or changed unasked, and Save stores what is shown',
  () => fc.assert(fc.asyncProperty(sequences, play), { seed: 20270106, numRuns, endOnFailure: true }),
  numRuns * 30_000,
);
