import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { beanLabels, gearLabels, recipeLabels } from '../domain/choices';
import { selectBeans, selectGear, selectRecipes } from './selectors';

// Each live record's name, with what tells it apart where another shares that name.

const LAST = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectBeanLabels = createSelector([selectBeans], beanLabels, LAST);
export const selectRecipeLabels = createSelector([selectRecipes], recipeLabels, LAST);
export const selectGearLabels = createSelector([selectGear], gearLabels, LAST);
