import { cutTo, LENGTH } from './limits';
import type { Recipe } from './records';

// Each `book` runs newest first.

/** The recipe to set beside this one: its parent, else its newest revision, else the only other one. */
export function counterpartOf(recipe: Recipe, book: readonly Recipe[]): Recipe | undefined {
  const others = book.filter(({ id }) => id !== recipe.id);
  return (
    others.find(({ id }) => id === recipe.parentRecipeId) ??
    others.find(({ parentRecipeId }) => parentRecipeId === recipe.id) ??
    (others.length === 1 ? others[0] : undefined)
  );
}

/** Every version that `recipe` is related to, itself included, oldest first. A deleted parent still joins its revisions. */
export function familyOf(recipe: Recipe, book: readonly Recipe[]): Recipe[] {
  const relatives = new Map<string, string[]>();
  const relate = (id: string, other: string) => relatives.set(id, [...(relatives.get(id) ?? []), other]);
  for (const { id, parentRecipeId } of book) {
    if (!parentRecipeId) continue;
    relate(id, parentRecipeId);
    relate(parentRecipeId, id);
  }
  // A Set's loop also visits what is added during it.
  const ids = new Set([recipe.id]);
  for (const id of ids) for (const other of relatives.get(id) ?? []) ids.add(other);
  return book.filter(({ id }) => ids.has(id)).reverse();
}

const DRIPPER_V60 = 60;

/** "Name v2", then v3: the next version that no recipe has, cut to fit a name. */
export function revisionName({ name, parentRecipeId }: Recipe, book: readonly Recipe[]): string {
  const taken = new Set(book.map((recipe) => recipe.name));
  const [, stem, digits] = /^(.*\S) v([1-9]\d{0,5})$/.exec(name) ?? [];
  const number = Number(digits);
  // "Hario v60" and "Orea v3" end in a model, not in a count of revisions.
  const counts =
    number <= 2 || taken.has(`${stem} v${number - 1}`) || (parentRecipeId && number !== DRIPPER_V60);
  const [base, version] = stem && counts ? [stem, number] : [name, 1];
  for (let next = version + 1; ; next++) {
    const suffix = ` v${next}`;
    const candidate = cutTo(base, LENGTH.name - suffix.length) + suffix;
    if (!taken.has(candidate)) return candidate;
  }
}
