import { meanOf, meanText, type Tally } from '../domain/statistics';
import { t } from '../i18n';
import { Tag } from '../ui/Chip';

const GOOD_SCORE = 4;

const kindOf = (score: number) => (score >= GOOD_SCORE ? 'good' : 'warm');

export const ScoreTag = ({ score }: { score: number }) => (
  <Tag label={t('taste.stars', { score })} kind={kindOf(score)} />
);

/** Nothing where there are no cups to average. */
export const AverageTag = ({ tally }: { tally: Tally | undefined }) =>
  tally?.count ? (
    <Tag label={t('taste.stars', { score: meanText(tally) })} kind={kindOf(meanOf(tally, 'overall'))} />
  ) : null;
