import type { Recipe } from './records';

// Each `book` runs newest first.

export const revisionsOf = (recipe: Recipe, book: readonly Recipe[]) =>
  book.filter((other) => other.parentRecipeId === recipe.id && other.id !== recipe.id);

/** The recipe to set beside this one: its parent, else its newest revision, else the only other one. */
export function counterpartOf(recipe: Recipe, book: readonly Recipe[]): Recipe | undefined {
  const others = book.filter(({ id }) => id !== recipe.id);
  return (
    others.find(({ id }) => id === recipe.parentRecipeId) ??
    revisionsOf(recipe, book)[0] ??
    (others.length === 1 ? others[0] : undefined)
  );
}
