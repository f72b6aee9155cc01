import Fuse from 'fuse.js';
import { LENGTH } from '../domain/limits';
import type { Bean } from '../domain/records';

const MOST_WORDS = 6;

/** Finds the beans that match every word of a query, despite accents and small typos; closest first. */
export function beanSearch(beans: readonly Bean[]): (query: string) => readonly Bean[] {
  const keys = ['name', 'roaster', 'origin'];
  let fuse: Fuse<Bean> | undefined;
  return (query) => {
    const words = query.slice(0, LENGTH.beanName).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);
    if (words.length === 0) return beans;
    fuse ??= new Fuse(beans, { keys, threshold: 0.3, ignoreLocation: true, ignoreDiacritics: true });
    const everyWord = { $and: words.map((word) => ({ $or: keys.map((key) => ({ [key]: word })) })) };
    return fuse.search(everyWord).map(({ item }) => item);
  };
}
