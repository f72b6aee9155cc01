import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { previousCup } from '../domain/bag';
import { departureSummary } from '../domain/changeWording';
import { momentText } from '../domain/dates';
import { differsIn } from '../domain/differences';
import type { Cup, RecipeWithGear } from '../domain/records';
import { figuresOf, joined } from '../domain/wording';
import { t } from '../i18n';
import { cupsOfBean, find } from '../store/diary';
import { useAppSelector } from '../store/hooks';
import { selectBeanLabels, selectRecipeLabels } from '../store/labels';
import { selectUnitsAndGear } from '../store/selectors';
import { FigureChip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { section } from '../ui/List';
import { Press } from '../ui/Press';
import { Tile } from '../ui/RowCard';
import { NAME_TEXT, Text } from '../ui/Text';
import { space } from '../ui/theme';
import { METHOD_ICONS } from './methodIcons';
import { openRecord } from './routes';
import { ScoreTag } from './ScoreTag';

/** The page that a row is on. A row does not repeat what its page says. */
type Place = { on: 'timeline' | 'bean' | 'gear' } | { on: 'recipe'; recipe: RecipeWithGear };

type Props = Place & { cup: Cup; footer?: ReactNode };

/** Figures that changed since the previous cup of the bean by the same method stand out. */
export const CupRow = memo(function CupRow({ cup, footer, ...place }: Props) {
  const { brew } = cup;
  const units = useAppSelector((state) => state.units);
  const beanName = useAppSelector(({ diary }) => find(diary, 'beans', brew.beanId)?.name);
  const whichBag = useAppSelector(
    (state) => place.on !== 'bean' && selectBeanLabels(state).detailsOf(brew.beanId),
  );
  const recipeLabel = useAppSelector((state) => selectRecipeLabels(state).get(brew.recipeId ?? ''));
  const previous = useAppSelector(({ diary }) => previousCup(cupsOfBean(diary, brew.beanId), brew));
  const departure = useAppSelector((state) =>
    place.on === 'recipe' ? departureSummary(cup, place.recipe, selectUnitsAndGear(state)) : null,
  );

  const moment = momentText(brew.brewedAt);
  const title = place.on === 'bean' ? moment : (beanName ?? t('brew.unknownBean'));
  const howMade = joined([place.on !== 'recipe' && recipeLabel, t(`method.${brew.method}`)]);
  const line = joined([howMade, (place.on === 'recipe' || place.on === 'gear') && moment]);
  const figures = figuresOf(brew, units).map(({ fields, text }) => ({
    text,
    changed: previous !== undefined && fields.some((field) => differsIn(field, previous.brew, brew, units)),
  }));
  const spoken = figures.map(({ text, changed }) => (changed ? t('change.changed', { value: text }) : text));

  return (
    <View testID="brew-row" style={[layout.card, styles.card]}>
      <Press
        aria-label={joined([
          title,
          whichBag,
          line,
          departure,
          t('taste.stars', { score: brew.overall }),
          ...spoken,
        ])}
        accessibilityHint={place.on === 'timeline' ? moment : undefined}
        onPress={() => openRecord('brews', brew.id)}
        style={styles.body}
      >
        <View style={layout.row}>
          <Tile icon={METHOD_ICONS[brew.method]} />
          <View style={layout.fill}>
            <Text variant="title" {...NAME_TEXT}>
              {title}
            </Text>
            {whichBag && <Text variant="fine">{whichBag}</Text>}
            <Text variant="caption" {...NAME_TEXT}>
              {line}
            </Text>
          </View>
          <ScoreTag score={brew.overall} />
        </View>
        <View style={styles.figures}>
          {figures.map(({ text, changed }, index) => (
            <FigureChip key={index} label={text} marked={changed} />
          ))}
        </View>
        {departure && (
          <Text variant="small" tone="accent">
            {departure}
          </Text>
        )}
      </Press>
      {footer}
    </View>
  );
});

/** The brews under a detail page. */
export const cupSection = (cups: readonly Cup[] | null, place: Place) =>
  section('cup', cups ?? [], {
    title: t('tab.index'),
    key: (cup) => cup.brew.id,
    render: (cup) => <CupRow cup={cup} {...place} />,
  });

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: space.sm },
  body: { gap: space.snug, padding: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
