import { z } from 'zod';
import { t } from '../i18n';
import { LENGTH, RANGE } from './limits';
import { waterAt, waterKeeping, type Proportion } from './ratio';
import type { BrewParameters } from './records';
import { required, type Reading } from './typedNumber';
import { readGrams, readRatio, readTemperature, readText, readTime, readWater } from './typedValues';
import { shownTemperature, type Units } from './units';
import type { Method } from './vocabulary';
import { clockParts, PARAMETER_FIELDS, type ParameterField } from './wording';

const INPUTS = {
  dose: ['dose'],
  water: ['water'],
  time: ['hours', 'minutes', 'seconds'],
  temperature: ['temperature'],
  grind: ['grind'],
} as const;

const STORED_AS = {
  dose: 'doseG',
  water: 'waterG',
  time: 'timeSec',
  temperature: 'tempC',
  grind: 'grind',
} as const;

export type InputName = (typeof INPUTS)[ParameterField][number];
type Text = Record<InputName, string>;
type Values = {
  [F in ParameterField as (typeof STORED_AS)[F]]: BrewParameters[(typeof STORED_AS)[F]] | null;
};

/** The parameter fields of an editor, as typed. */
export type ParameterDraft = Text & {
  method: Method;
  units: Units;
  /** What was typed into Ratio, or null while that field follows dose and water. */
  ratio: string | null;
  /** The stored values behind the text. 93 °C shows as 199 °F, which would read back as 92.8 °C. */
  source: Values;
  /** The proportion from before the dose changed. */
  earlier: Proportion | null;
};

const NO_VALUES: Values = { doseG: null, waterG: null, timeSec: null, tempC: null, grind: null };

function textOf({ doseG, waterG, timeSec, tempC, grind }: Values, units: Units): Text {
  const { hours, minutes, seconds } = clockParts(timeSec ?? 0);
  return {
    dose: String(doseG ?? ''),
    water: String(waterG ?? ''),
    hours: String(hours || ''),
    minutes: timeSec === null ? '' : String(minutes),
    seconds: timeSec === null ? '' : String(seconds),
    temperature: tempC === null ? '' : String(shownTemperature(tempC, units.tempUnit)),
    grind: grind ?? '',
  };
}

const sameText = (field: ParameterField, a: Text, b: Text) =>
  INPUTS[field].every((input) => a[input] === b[input]);

export const isBlank = (field: ParameterField, draft: Text) => INPUTS[field].every((input) => !draft[input]);

/** Hours are for cold brew, and for any time that already has some. */
export const showsHours = (draft: ParameterDraft) => draft.method === 'cold_brew' || draft.hours !== '';

export function readDraft(draft: ParameterDraft) {
  const untouched = textOf(draft.source, draft.units);
  const read = <T>(field: ParameterField, stored: T | null, typed: Reading<T>): Reading<T> =>
    stored !== null && sameText(field, draft, untouched) ? { value: stored } : typed;
  const { source, units } = draft;
  const dose = t('field.dose');
  return {
    dose: required(dose, read('dose', source.doseG, readGrams(dose, draft.dose, RANGE.doseG))),
    water: required(t('field.water'), read('water', source.waterG, readWater(draft.water, units.waterUnit))),
    time: required(t('field.time'), read('time', source.timeSec, readTime(draft))),
    temperature: read('temperature', source.tempC, readTemperature(draft.temperature, units.tempUnit)),
    grind: read('grind', source.grind, readText(t('field.grind'), draft.grind, LENGTH.grind)),
    ratio: readRatio(draft.ratio ?? ''),
  };
}

/** The draft as values. A required number that cannot be read is NaN, which differs from everything. */
export function valuesOf(draft: ParameterDraft): BrewParameters {
  const { dose, water, time, temperature, grind } = readDraft(draft);
  return {
    method: draft.method,
    doseG: dose.value ?? NaN,
    waterG: water.value ?? NaN,
    timeSec: time.value ?? NaN,
    tempC: temperature.value,
    grind: grind.value,
  };
}

export function proportionOf(draft: ParameterDraft): Proportion | null {
  const { doseG, waterG } = valuesOf(draft);
  return doseG && waterG ? { doseG, waterG } : null;
}

/** Takes the present dose and water as the proportion to keep. */
const settled = (draft: ParameterDraft) => ({ ...draft, ratio: null, earlier: proportionOf(draft) });

export function blankDraft(method: Method, units: Units): ParameterDraft {
  return { ...textOf(NO_VALUES, units), method, units, ratio: null, source: NO_VALUES, earlier: null };
}

export function withField(draft: ParameterDraft, field: ParameterField, from: BrewParameters) {
  const source = { ...draft.source, [STORED_AS[field]]: from[STORED_AS[field]] };
  const text = textOf(source, draft.units);
  const next = { ...draft, source };
  for (const input of INPUTS[field]) next[input] = text[input];
  return field === 'dose' || field === 'water' ? settled(next) : next;
}

export const draftOf = (from: BrewParameters, units: Units): ParameterDraft =>
  PARAMETER_FIELDS.reduce((draft, field) => withField(draft, field, from), blankDraft(from.method, units));

export function withTyped(draft: ParameterDraft, input: InputName, text: string): ParameterDraft {
  const next = { ...draft, [input]: text };
  if (input === 'water') return settled(next);
  return input === 'dose' ? { ...next, ratio: null } : next;
}

/** Where water was typed first, the first ratio is known only once the dose field is left. */
export const withDoseLeft = (draft: ParameterDraft) => ({
  ...draft,
  earlier: draft.earlier ?? proportionOf(draft),
});

export function withRatio(draft: ParameterDraft, text: string): ParameterDraft {
  const { value } = readRatio(text);
  if (value === null) return { ...draft, ratio: text };
  const { doseG } = valuesOf(draft);
  const water = doseG ? String(waterAt(value, doseG)) : draft.water;
  return { ...draft, ratio: text, water, earlier: { doseG: 1, waterG: value } };
}

/** The water that would keep the earlier ratio, once the dose has moved away from it. */
export function keepOffer(draft: ParameterDraft): { proportion: Proportion; waterG: number } | null {
  const { doseG, waterG } = valuesOf(draft);
  const proportion = draft.earlier;
  if (!proportion || !doseG || draft.ratio !== null) return null;
  const unchanged = doseG === proportion.doseG && waterG === proportion.waterG;
  const kept = waterKeeping(proportion, doseG);
  return unchanged || kept === waterG ? null : { proportion, waterG: kept };
}

/** Whether going from `draft` to `next` would replace something that `filled` did not put there. */
export const replacesTyped = (draft: ParameterDraft, filled: ParameterDraft, next: ParameterDraft) =>
  (draft.method !== filled.method && draft.method !== next.method) ||
  PARAMETER_FIELDS.some(
    (field) => !isBlank(field, draft) && !sameText(field, draft, filled) && !sameText(field, draft, next),
  );

export const parametersField = z.custom<ParameterDraft>().transform((draft, context) => {
  for (const { problem } of Object.values(readDraft(draft))) if (problem) context.addIssue(problem);
  return valuesOf(draft);
});
