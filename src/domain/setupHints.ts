import { t } from '../i18n';
import { differsIn, type Parameter } from './differences';
import type { Setup } from './setup';
import { draftOf, type SetupDraft } from './setupDraft';
import { withOffer, withPartOf, withTyped } from './setupEdits';
import { keepOffer, type SetupReading } from './setupReading';
import { readTemperature } from './typedValues';
import { parameterText, ratioText, temperatureText } from './wording';

/** A value that is one tap away, and the draft that the tap makes. */
export type Hint = { text: string; take: () => SetupDraft };

function keepHint(field: 'dose' | 'water', draft: SetupDraft, { setup, proportion }: SetupReading) {
  const offer = keepOffer(draft, proportion);
  if (offer?.input !== field) return null;
  const amount = parameterText(field, { ...setup, doseG: offer.grams, waterG: offer.grams }, draft.units);
  return {
    text: t('parameters.keep', { ratio: ratioText(offer.proportion), amount }),
    take: () => withOffer(draft, offer),
  };
}

/** For a temperature that is refused in °C and would be a good one in °F. */
function fahrenheitHint(draft: SetupDraft, { fields }: SetupReading) {
  const tempC = fields.temperature.problem ? readTemperature(draft.temperature, 'F').value : null;
  if (tempC === null) return null;
  return {
    text: t('parameters.converted', {
      typed: temperatureText(tempC, 'F'),
      stored: temperatureText(tempC, 'C'),
    }),
    take: () => withTyped(draft, 'temperature', String(tempC)),
  };
}

function recipeHint(field: Parameter, draft: SetupDraft, { setup }: SetupReading, recipe?: Setup) {
  if (!recipe || field === 'ratio' || !differsIn(field, recipe, setup, draft.units)) return null;
  const text = parameterText(field, recipe, draft.units);
  return {
    text: t('parameters.fromRecipe', { value: text === t('none') ? t('parameters.unset') : text }),
    take: () => withPartOf(draft, draftOf(recipe, draft.units), field),
  };
}

/** What stands by a field: an answer to what was just typed, or else the recipe's value where the field departs from it. */
export function hintFor(
  field: Parameter,
  draft: SetupDraft,
  reading: SetupReading,
  recipe?: Setup,
): Hint | null {
  const keep = field === 'dose' || field === 'water' ? keepHint(field, draft, reading) : null;
  const converted = field === 'temperature' ? fahrenheitHint(draft, reading) : null;
  return keep ?? converted ?? recipeHint(field, draft, reading, recipe);
}
