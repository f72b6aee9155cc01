import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { beanLabels, beanRowExtras, gearRowExtras, recipeLabels, recipeRowExtras } from '../domain/choices';
import { selectBeans, selectGear, selectRecipes } from './selectors';

// Each live record's name, with what tells it apart where another shares that name.

const LAST = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectBeanLabels = createSelector([selectBeans], beanLabels, LAST);
export const selectRecipeLabels = createSelector([selectRecipes], recipeLabels, LAST);

// A row has room for more than a name, so it needs less added.
export const selectBeanRowExtras = createSelector([selectBeans], beanRowExtras, LAST);
export const selectRecipeRowExtras = createSelector([selectRecipes], recipeRowExtras, LAST);
export const selectGearRowExtras = createSelector([selectGear], gearRowExtras, LAST);
