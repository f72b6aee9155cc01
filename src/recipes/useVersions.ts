import { useMemo } from 'react';
import { versionsOf } from '../domain/asWritten';
import { familyOf } from '../domain/lineage';
import type { Recipe } from '../domain/records';
import { cupsOfRecipe } from '../store/diary';
import { useAppSelector } from '../store/hooks';
import { selectIsWhole, selectRecipes } from '../store/selectors';

/** A recipe's family, oldest first. Its versions have no cups until every cup has been read. */
export function useVersions(recipe: Recipe | undefined) {
  const book = useAppSelector(selectRecipes);
  const units = useAppSelector((state) => state.units);
  const diary = useAppSelector((state) => (selectIsWhole(state) ? state.diary : null));
  return useMemo(
    () =>
      recipe ? versionsOf(familyOf(recipe, book), (id) => (diary ? cupsOfRecipe(diary, id) : []), units) : [],
    [recipe, book, diary, units],
  );
}
