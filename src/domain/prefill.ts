import { t } from '../i18n';
import { gearOf, sameSet, setupOf, type UnitsAndGear, type Setup } from './comparison';
import type { BrewDraft, RecipeDraft } from './forms';
import { cutTo, LENGTH } from './limits';
import { now } from './merge';
import { blankDraft, draftOf, replacesTyped } from './parameterDraft';
import type { Bean, Cup, Recipe } from './records';
import { byAttribute } from './vocabulary';

/** A recipe as a setup, with the stored record that it was read from. */
export type RecipeSetup = Recipe & Setup & { recipe: Recipe };

/** The part of both editors that a recipe or an earlier cup fills. */
export type SetupDraft = Pick<BrewDraft, 'parameters' | 'gearIds'>;

const MIDDLE_SCORE = 3;
const DEFAULT_METHOD = 'v60';

/** A copy for a new record, without gear that is gone. */
export const copyOf = (setup: Setup, unitsAndGear: UnitsAndGear): SetupDraft => ({
  parameters: draftOf(setup, unitsAndGear.units),
  gearIds: gearOf(setup.gearIds, unitsAndGear).map(({ id }) => id),
});

/** Whether filling in `next` would replace anything that was not put there by `filled`. */
export const overwritesTyping = (present: SetupDraft, filled: SetupDraft, next: SetupDraft) =>
  replacesTyped(present.parameters, filled.parameters, next.parameters) ||
  (present.gearIds.length > 0 &&
    !sameSet(present.gearIds, filled.gearIds) &&
    !sameSet(present.gearIds, next.gearIds));

export const blankSetup = (unitsAndGear: UnitsAndGear, last?: Cup): SetupDraft => ({
  parameters: blankDraft(last?.brew.method ?? DEFAULT_METHOD, unitsAndGear.units),
  gearIds: [],
});

/** A fresh cup: the time is now, and scores and notes are never carried over. */
export const newBrewDraft = (setup: SetupDraft, bean?: Bean, recipe?: Recipe): BrewDraft => ({
  ...setup,
  brewedAt: now(),
  beanId: bean && !bean.finished ? bean.id : '',
  recipeId: recipe?.id ?? '',
  ...byAttribute(() => MIDDLE_SCORE),
  overall: null,
  notes: '',
});

export const savedBrewDraft = ({ brew, gearIds }: Cup, { units }: UnitsAndGear): BrewDraft => ({
  parameters: draftOf(brew, units),
  gearIds,
  brewedAt: brew.brewedAt,
  beanId: brew.beanId,
  recipeId: brew.recipeId ?? '',
  ...byAttribute((attribute) => brew[attribute]),
  overall: brew.overall,
  notes: brew.notes ?? '',
});

export const newRecipeDraft = (setup: SetupDraft, name = '', parent?: Recipe): RecipeDraft => ({
  ...setup,
  name,
  status: 'trial',
  steps: parent?.steps ?? '',
  parentRecipeId: parent?.id ?? null,
});

export const savedRecipeDraft = (recipe: RecipeSetup, { units }: UnitsAndGear): RecipeDraft => ({
  parameters: draftOf(recipe, units),
  gearIds: recipe.gearIds,
  name: recipe.name,
  status: recipe.status,
  steps: recipe.steps ?? '',
  parentRecipeId: recipe.parentRecipeId,
});

/** "Name v2", then v3: the next version that no recipe has, cut to fit a name. */
function revisionName(name: string, book: readonly Recipe[]): string {
  const [, base = name, version = '1'] = /^(.*\S) v(\d{1,6})$/.exec(name) ?? [];
  const taken = new Set(book.map((recipe) => recipe.name));
  for (let next = Number(version) + 1; ; next++) {
    const suffix = ` v${next}`;
    const candidate = cutTo(base, LENGTH.name - suffix.length) + suffix;
    if (!taken.has(candidate)) return candidate;
  }
}

export const revisionDraft = (parent: RecipeSetup, book: readonly Recipe[], unitsAndGear: UnitsAndGear) =>
  newRecipeDraft(copyOf(parent, unitsAndGear), revisionName(parent.name, book), parent);

export function recipeDraftFromCup(
  cup: Cup,
  { bean, parent, book }: { bean?: Bean; parent?: Recipe; book: readonly Recipe[] },
  unitsAndGear: UnitsAndGear,
): RecipeDraft {
  const ownName = [bean?.name, t(`method.${cup.brew.method}`)].filter(Boolean).join(' ');
  const name = parent ? revisionName(parent.name, book) : cutTo(ownName, LENGTH.name);
  return newRecipeDraft(copyOf(setupOf(cup), unitsAndGear), name, parent);
}

/** `cups` run newest first. */
export const lastCupWith = (cups: readonly Cup[], beanId: string, recipeId: string) =>
  cups.find(({ brew }) => brew.beanId === beanId && brew.recipeId === recipeId);
