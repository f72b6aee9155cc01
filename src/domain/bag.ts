import { isAhead } from './dates';
import type { Bean, Brew, Cup } from './records';

// Every list of cups here runs newest first. A cup dated in the future is never the last or the best.

const isPast = ({ brew }: Cup) => !isAhead(brew.brewedAt);

export const lastCup = (cups: readonly Cup[]) => cups.find(isPast);

/** The highest overall score; of equals, the newest. */
export const bestCup = (cups: readonly Cup[]) =>
  cups.reduce<Cup | undefined>(
    (best, cup) => (cup.brew.overall > (best?.brew.overall ?? 0) && isPast(cup) ? cup : best),
    undefined,
  );

/** Of a bean's cups, the one before `brew` by the same method, or by any. */
export function previousCup(cups: readonly Cup[], brew: Brew, by: 'sameMethod' | 'anyMethod' = 'sameMethod') {
  const position = cups.findIndex((cup) => cup.brew.id === brew.id);
  return cups.find(
    (cup, index) => index > position && (by === 'anyMethod' || cup.brew.method === brew.method),
  );
}

const sameWords = (a: string | null, b: string | null) => (a ?? '').toLowerCase() === (b ?? '').toLowerCase();

export type CupsOnOffer = { last: Cup; best: Cup; borrowedFrom?: Bean; isNarrowed: boolean };

/**
 * What a new cup can start from: the bag's last cup and its best, among those of the recipe if it has any.
 * A bag without cups borrows them from the latest earlier bag of the same coffee. `beans` run newest first.
 */
export function cupsOnOffer(
  bean: Bean,
  recipeId: string | null,
  { beans, cupsOf }: { beans: readonly Bean[]; cupsOf: (beanId: string) => readonly Cup[] },
): CupsOnOffer | undefined {
  const isEarlierBag = (other: Bean) =>
    other.createdAt < bean.createdAt &&
    sameWords(other.name, bean.name) &&
    sameWords(other.roaster, bean.roaster);
  const source = lastCup(cupsOf(bean.id))
    ? bean
    : beans.find((other) => isEarlierBag(other) && lastCup(cupsOf(other.id)));
  const all = source ? cupsOf(source.id) : [];
  const ofRecipe = all.filter(({ brew }) => recipeId && brew.recipeId === recipeId);
  const cups = lastCup(ofRecipe) ? ofRecipe : all;
  const [last, best] = [lastCup(cups), bestCup(cups)];
  return (
    last &&
    best && {
      last,
      best,
      borrowedFrom: source === bean ? undefined : source,
      isNarrowed: cups.length < all.length,
    }
  );
}
