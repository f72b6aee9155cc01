import { t } from '../i18n';
import { momentText } from './dates';
import type { Cup, RecipeWithGear } from './records';
import { joined } from './wording';

/** A column of Compare. */
export type Side = Cup | RecipeWithGear;

export const isCup = (side: Side | undefined): side is Cup => side !== undefined && 'brew' in side;

export const idOf = (side: Side) => (isCup(side) ? side.brew.id : side.recipe.id);

const ageOf = (side: Side) => (isCup(side) ? side.brew.brewedAt : side.recipe.createdAt) + idOf(side);

/** A side that is not chosen yet comes second. */
export const olderFirst = (a?: Side, b?: Side) => (!a || (b && ageOf(b) < ageOf(a)) ? [b, a] : [a, b]);

/** A bag's cups as picker options, newest first. Their numbers tell apart two of one minute. */
export const cupChoices = (cups: readonly Cup[]) =>
  cups.map(({ brew }, index) => ({
    value: brew.id,
    label: joined([
      t('compare.cupNumber', { number: cups.length - index }),
      momentText(brew.brewedAt),
      brew.grind && t('change.grind', { value: brew.grind }),
      t('taste.stars', { score: brew.overall }),
    ]),
  }));
