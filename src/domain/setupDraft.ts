import type { Proportion } from './ratio';
import type { Setup } from './setup';
import { shownTemperature, type Units } from './units';
import type { Method } from './vocabulary';
import { clockParts } from './wording';

/** The parts of a setup that are entered, filled and undone as one, each with its inputs. */
const INPUTS = {
  method: ['method'],
  dose: ['dose'],
  water: ['water'],
  ratio: ['ratio'],
  time: ['hours', 'minutes', 'seconds'],
  temperature: ['temperature'],
  grind: ['grind'],
  equipment: ['gearIds'],
} as const;

export type Part = keyof typeof INPUTS;

export const PARTS = Object.keys(INPUTS) as Part[];

export type InputName = 'dose' | 'water' | 'hours' | 'minutes' | 'seconds' | 'temperature' | 'grind';

/** The method, parameters and gear in an editor, as typed. */
export type SetupDraft = Record<InputName, string> & {
  method: Method;
  /** What is being typed into Ratio, or null while that field follows dose and water. */
  ratio: string | null;
  gearIds: readonly string[];
  units: Units;
  memory: {
    /** The stored value behind a filled-in text. 93 °C shows as 199 °F, which would read back as 92.8 °C. */
    exact: Partial<Record<Part, { text: string; value: number | string | null }>>;
    /** The proportion from before the dose or the water changed. */
    earlier: Proportion | null;
    /** The parts that are the user's own, rather than filled in. */
    entered: Part[];
    /** The draft that Undo returns to. */
    replaced: SetupDraft | null;
    /** The form's recipe came with an earlier cup, rather than being chosen. */
    broughtRecipe?: boolean;
  };
};

export const partOf = (input: InputName | 'ratio'): Part =>
  input === 'hours' || input === 'minutes' || input === 'seconds' ? 'time' : input;

/** All that a part's inputs hold, for telling whether it has changed. */
export const textIn = (part: Part, draft: SetupDraft) => INPUTS[part].map((input) => draft[input]).join('\n');

export const isBlank = (part: Part, draft: SetupDraft) => textIn(part, draft).trim() === '';

export const remembering = (draft: SetupDraft, memory: Partial<SetupDraft['memory']>): SetupDraft => ({
  ...draft,
  memory: { ...draft.memory, ...memory },
});

export const blankDraft = (method: Method, units: Units): SetupDraft => ({
  method,
  dose: '',
  water: '',
  ratio: null,
  hours: '',
  minutes: '',
  seconds: '',
  temperature: '',
  grind: '',
  gearIds: [],
  units,
  memory: { exact: {}, earlier: null, entered: [], replaced: null },
});

function timeInputs(timeSec: number) {
  const { hours, minutes, seconds } = clockParts(timeSec);
  return { hours: String(hours || ''), minutes: String(minutes), seconds: String(seconds) };
}

/** Whether the time's inputs show `timeSec` as it will be stored, which 27.3 or 210 in Seconds does not. */
export function spellsTime(draft: SetupDraft, timeSec: number) {
  const parts = clockParts(timeSec);
  return INPUTS.time.every((input) => Number(draft[input]) === parts[input]);
}

export function draftOf(setup: Setup, units: Units): SetupDraft {
  const { method, doseG, waterG, timeSec, tempC, grind, gearIds } = setup;
  const draft: SetupDraft = {
    ...blankDraft(method, units),
    ...timeInputs(timeSec),
    dose: String(doseG),
    water: String(waterG),
    temperature: tempC === null ? '' : String(shownTemperature(tempC, units.tempUnit)),
    grind: grind ?? '',
    gearIds,
  };
  const values = [
    ['dose', doseG],
    ['water', waterG],
    ['temperature', tempC],
    ['grind', grind],
  ] as const;
  const exact = Object.fromEntries(values.map(([part, value]) => [part, { text: draft[part], value }]));
  return remembering(draft, { exact, earlier: { doseG, waterG } });
}

/** `draft` with some parts taken from another. */
export function withParts(draft: SetupDraft, from: SetupDraft, parts: readonly Part[]): SetupDraft {
  const inputs = parts.flatMap((part) => INPUTS[part].map((input) => [input, from[input]] as const));
  const exact = Object.fromEntries(parts.map((part) => [part, from.memory.exact[part]]));
  return remembering(
    { ...draft, ...Object.fromEntries(inputs) },
    { exact: { ...draft.memory.exact, ...exact } },
  );
}
