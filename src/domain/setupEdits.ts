import { ratioOf } from './ratio';
import {
  isBlank,
  partOf,
  PARTS,
  remembering,
  textIn,
  withParts,
  type InputName,
  type Part,
  type SetupDraft,
} from './setupDraft';
import { readSetup, type KeepOffer } from './setupReading';
import { wholeSeconds } from './typedTime';
import { shownTemperature, type Units } from './units';

// Every way in which the user changes a setup draft.

const entering = (draft: SetupDraft, parts: readonly Part[]) =>
  remembering(draft, {
    entered: PARTS.filter((part) => parts.includes(part) || draft.memory.entered.includes(part)),
  });

/** Takes the present dose and water as the proportion that offers keep. */
const keepingProportion = (draft: SetupDraft) => remembering(draft, { earlier: readSetup(draft).proportion });

/** Ends the typing of a ratio: the amount that it gave becomes the field's own. One that gave no good one waits. */
function withRatioApplied(draft: SetupDraft): SetupDraft {
  if (isBlank('ratio', draft)) return { ...draft, ratio: null };
  const { amounts, fields } = readSetup(draft);
  const given = amounts.dose === draft.dose ? 'water' : 'dose';
  if (fields.ratio.problem || fields.dose.problem || fields.water.problem) return draft;
  return keepingProportion(entering({ ...draft, ...amounts, ratio: null }, [given]));
}

export function withTyped(draft: SetupDraft, input: InputName | 'ratio', text: string): SetupDraft {
  if (input !== 'dose' && input !== 'water') return entering({ ...draft, [input]: text }, [partOf(input)]);
  // While the other amount is blank, a ratio goes on filling it. Otherwise the two amounts make the ratio.
  const base = isBlank(input === 'dose' ? 'water' : 'dose', draft)
    ? draft
    : { ...withRatioApplied(draft), ratio: null };
  return entering({ ...base, [input]: text }, [input, 'ratio']);
}

export function withInputLeft(draft: SetupDraft, input: InputName | 'ratio'): SetupDraft {
  if (input === 'seconds') return { ...draft, seconds: wholeSeconds(draft.seconds) };
  if (input !== 'dose' && input !== 'water' && input !== 'ratio') return draft;
  const applied = withRatioApplied(draft);
  const { proportion } = readSetup(applied);
  const { earlier } = applied.memory;
  if (!proportion) return applied;
  // Until both amounts have moved, the one that has not can still be offered.
  const isOpen =
    earlier &&
    ratioOf(earlier) !== ratioOf(proportion) &&
    (earlier.doseG === proportion.doseG || earlier.waterG === proportion.waterG);
  return isOpen ? applied : keepingProportion(applied);
}

export const withOffer = (draft: SetupDraft, { input, grams }: KeepOffer) =>
  keepingProportion(withTyped(draft, input, String(grams)));

export const withMethod = (draft: SetupDraft, method: SetupDraft['method']) =>
  entering({ ...draft, method }, ['method']);

export const withGear = (draft: SetupDraft, gearIds: readonly string[]) =>
  entering({ ...draft, gearIds }, ['equipment']);

/** Takes one part from the recipe, on request. */
export function withPartOf(draft: SetupDraft, recipe: SetupDraft, part: Part): SetupDraft {
  if (part !== 'dose' && part !== 'water') return entering(withParts(draft, recipe, [part]), [part]);
  return keepingProportion(
    entering(withParts({ ...withRatioApplied(draft), ratio: null }, recipe, [part]), [part, 'ratio']),
  );
}

/** A saved record's values are all the user's own. */
export const allEntered = (draft: SetupDraft) => entering(draft, PARTS);

/** The draft as it would be had nothing been filled in over the user's own entries. */
export function withUndo(draft: SetupDraft): SetupDraft {
  const applied = withRatioApplied(draft);
  const { replaced, entered } = applied.memory;
  return keepingProportion(replaced ? entering(withParts(replaced, applied, entered), entered) : applied);
}

/** Fills in a recipe or an earlier cup. However many follow each other, Undo reaches every entry. */
export function withFill(draft: SetupDraft, fill: SetupDraft, broughtRecipe?: boolean): SetupDraft {
  const own = withUndo(draft);
  return remembering(fill, { replaced: own.memory.entered.length > 0 ? own : null, broughtRecipe });
}

export function canUndo(draft: SetupDraft): boolean {
  const { replaced, entered } = draft.memory;
  if (!replaced) return false;
  return replaced.memory.entered.some(
    (part) =>
      !entered.includes(part) && !isBlank(part, replaced) && textIn(part, replaced) !== textIn(part, draft),
  );
}

/** A stored draft in the units that have been chosen since. A temperature that cannot be read stays as typed. */
export function inUnits(draft: SetupDraft, units: Units): SetupDraft {
  const { exact, replaced } = draft.memory;
  const relabelled = remembering({ ...draft, units }, { replaced: replaced && inUnits(replaced, units) });
  const value = readSetup(draft).setup.tempC;
  if (value === null || units.tempUnit === draft.units.tempUnit) return relabelled;
  const text = String(shownTemperature(value, units.tempUnit));
  return remembering(
    { ...relabelled, temperature: text },
    { exact: { ...exact, temperature: { text, value } } },
  );
}
