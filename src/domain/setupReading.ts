import { z } from 'zod';
import { t } from '../i18n';
import { LENGTH, RANGE, within } from './limits';
import { doseFor, ratioOf, waterFor, type Proportion } from './ratio';
import type { Setup } from './setup';
import { isBlank, type Part, type SetupDraft } from './setupDraft';
import { required, type Reading } from './typedNumber';
import { readTime } from './typedTime';
import { readGrams, readRatio, readTemperature, readText, readWater } from './typedValues';

/** What a draft means: the amounts on screen, the setup that Save would store, and what stands in its way. */
export function readSetup(draft: SetupDraft) {
  const { units, memory, method, gearIds } = draft;
  function read<T>(part: Part, text: string, typed: (text: string) => Reading<T>): Reading<T> {
    const exact = memory.exact[part];
    return exact?.text === text ? { value: exact.value as T | null } : typed(text);
  }
  const doseIn = (text: string) => read('dose', text, () => readGrams(t('field.dose'), text, RANGE.doseG));
  const waterIn = (text: string) => read('water', text, () => readWater(text, units.waterUnit));

  // A typed ratio lies over the water, or a blank dose, so clearing it brings back what was there.
  const ratio = readRatio(draft.ratio ?? '');
  const amounts = { dose: draft.dose, water: draft.water };
  if (ratio.value !== null) {
    const typed = { doseG: 1, waterG: ratio.value };
    const [doseG, waterG] = [doseIn(draft.dose).value, waterIn(draft.water).value];
    if (doseG) amounts.water = String(waterFor(typed, doseG));
    else if (waterG && isBlank('dose', draft)) amounts.dose = String(doseFor(typed, waterG));
  }

  const dose = required(t('field.dose'), doseIn(amounts.dose));
  const water = required(t('field.water'), waterIn(amounts.water));
  const time = required(t('field.time'), readTime(draft));
  const temperature = read('temperature', draft.temperature, (text) => readTemperature(text, units.tempUnit));
  const grind = read('grind', draft.grind, (text) => readText(t('field.grind'), text, LENGTH.grind));

  // A required number that cannot be read is NaN, which differs from everything.
  const [doseG, waterG, timeSec] = [dose.value ?? NaN, water.value ?? NaN, time.value ?? NaN];
  const setup: Setup = {
    method,
    doseG,
    waterG,
    timeSec,
    tempC: temperature.value,
    grind: grind.value,
    gearIds,
  };
  const proportion: Proportion | null = doseG && waterG ? { doseG, waterG } : null;
  return { amounts, setup, proportion, fields: { ratio, dose, water, time, temperature, grind } };
}

export type SetupReading = ReturnType<typeof readSetup>;

export type KeepOffer = { input: 'dose' | 'water'; grams: number; proportion: Proportion };

/** Once the dose or the water has moved, the amount of the other that would keep the earlier ratio. */
export function keepOffer(
  { ratio, memory: { earlier } }: SetupDraft,
  present: Proportion | null,
): KeepOffer | null {
  if (!earlier || !present || ratio !== null || ratioOf(present) === ratioOf(earlier)) return null;
  if (present.waterG === earlier.waterG) {
    const grams = waterFor(earlier, present.doseG);
    return within(grams, RANGE.waterG) ? { input: 'water', grams, proportion: earlier } : null;
  }
  if (present.doseG !== earlier.doseG) return null;
  const grams = doseFor(earlier, present.waterG);
  const keeps = within(grams, RANGE.doseG) && ratioOf({ ...present, doseG: grams }) === ratioOf(earlier);
  return keeps ? { input: 'dose', grams, proportion: earlier } : null;
}

export const setupField = z.custom<SetupDraft>().transform((draft, context) => {
  const { setup, fields } = readSetup(draft);
  for (const { problem } of Object.values(fields)) if (problem) context.addIssue(problem);
  return setup;
});
