import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import type { Collection, Cup } from '../domain/records';
import { find, findCup } from './diary';
import { recipeSetupOf, selectAllCups } from './selectors';
import type { State, Store } from './state';

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppStore = useStore.withTypes<Store>();

type Id = string | null | undefined;

export const useRecord = <C extends Collection>(collection: C, id: Id) =>
  useAppSelector((state) => find(state.diary, collection, id));

export const useCup = (id: Id) => useAppSelector((state) => findCup(state.diary, id));

export const useRecipeSetup = (id: Id) =>
  useAppSelector(({ diary }) => {
    const recipe = find(diary, 'recipes', id);
    return recipe && recipeSetupOf(diary, recipe);
  }, shallowEqual);

const BELONGS = {
  bean: (cup: Cup, id: string) => cup.brew.beanId === id,
  recipe: (cup: Cup, id: string) => cup.brew.recipeId === id,
  gear: (cup: Cup, id: string) => cup.gearIds.includes(id),
};

/** The cups made with a bean, a recipe or a piece of gear; null while older cups are still being read. */
export function useCupsOf(kind: keyof typeof BELONGS, id: string) {
  const cups = useAppSelector(selectAllCups);
  return useMemo(() => cups?.filter((cup) => BELONGS[kind](cup, id)) ?? null, [cups, kind, id]);
}
