import { View } from 'react-native';
import { RANGE } from '../domain/limits';
import { meanOf, meanText, type Tally } from '../domain/statistics';
import { ATTRIBUTES, type Attribute } from '../domain/vocabulary';
import { t } from '../i18n';
import { layout } from '../ui/layout';
import { Radar, Swatch } from '../ui/Radar';
import { Text } from '../ui/Text';
import { size } from '../ui/theme';

const nameOf = (attribute: Attribute) => t(`attribute.${attribute}`);
const meansOf = (tally: Tally) => (tally.tasted ? ATTRIBUTES.map((axis) => meanOf(tally, axis)) : null);
const inWords = (figureOf: (attribute: Attribute) => string) =>
  ATTRIBUTES.map((axis) => `${nameOf(axis)} ${figureOf(axis)}`).join(', ');

/** How many cups a radar rests on. */
export const basisOf = ({ count, tasted }: Tally) =>
  tasted === count ? t('cups', { count }) : t('taste.basisOf', { tasted, cups: t('cups', { count }) });

const HowToFill = () => (
  <Text variant="caption" center>
    {t('taste.howToFill')}
  </Text>
);

/** One profile, with its figures on the axes; with no tasted cup, the empty frame. A single cup shows its whole scores. */
export function TasteRadar({ tally, oneCup }: { tally: Tally; oneCup?: boolean }) {
  const figureOf = (axis: Attribute) => (oneCup ? String(tally[axis]) : meanText(tally, axis));
  const isEmpty = tally.tasted === 0;
  return (
    <>
      <Radar
        small={oneCup}
        max={RANGE.score.max}
        axes={ATTRIBUTES.map((axis) => ({
          name: nameOf(axis),
          figure: isEmpty ? undefined : figureOf(axis),
        }))}
        series={[meansOf(tally)]}
        description={t('taste.chart', { values: isEmpty ? t('taste.noScores') : inWords(figureOf) })}
      />
      {!oneCup && (
        <Text variant="caption" center>
          {basisOf(tally)}
        </Text>
      )}
      {isEmpty && <HowToFill />}
    </>
  );
}

type Profile = { name: string; tally: Tally };

/** Several profiles overlaid, with a legend and a table of their averages. */
export function TasteOverlay({ profiles }: { profiles: Profile[] }) {
  const drawn = profiles.filter(({ tally }) => tally.tasted > 0);
  const values = drawn.map(({ name, tally }) =>
    t('labelled', { label: name, value: inWords((axis) => meanText(tally, axis)) }),
  );
  return (
    <>
      <Radar
        max={RANGE.score.max}
        axes={ATTRIBUTES.map((axis) => ({ name: nameOf(axis) }))}
        series={profiles.map(({ tally }) => meansOf(tally))}
        description={t('taste.chart', { values: values.join('. ') || t('taste.noScores') })}
      />
      {profiles.map(({ name, tally }, index) => (
        <View key={index} style={layout.row}>
          <Swatch index={index} />
          <View style={layout.fill}>
            <Text variant="label">{name}</Text>
            <Text variant="caption">{tally.count > 0 ? basisOf(tally) : t('taste.noCups')}</Text>
          </View>
        </View>
      ))}
      {drawn.length > 0 ? <AverageTable profiles={profiles} /> : <HowToFill />}
    </>
  );
}

function AverageTable({ profiles }: { profiles: Profile[] }) {
  return (
    <View style={[layout.inset, layout.tight]}>
      <View style={layout.row}>
        <Text variant="small" style={layout.fill}>
          {t('taste.averages')}
        </Text>
        {profiles.map((_, index) => (
          <View key={index} style={cell}>
            <Swatch index={index} />
          </View>
        ))}
      </View>
      {ATTRIBUTES.map((axis) => (
        <View key={axis} accessible style={layout.row}>
          <Text variant="caption" style={layout.fill}>
            {nameOf(axis)}
          </Text>
          {profiles.map(({ tally }, index) => (
            <View key={index} style={cell}>
              <Text variant="label">{meanText(tally, axis)}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const cell = { minWidth: size.clock, alignItems: 'center' } as const;
