import { memo } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { cupsOnOffer } from '../domain/bag';
import { dayOf, dayText } from '../domain/dates';
import { differences } from '../domain/differences';
import type { BrewDraft } from '../domain/forms';
import { copyOf } from '../domain/prefill';
import type { Cup } from '../domain/records';
import { setupOf } from '../domain/setup';
import { withFill } from '../domain/setupEdits';
import { figuresOf, joined } from '../domain/wording';
import { t } from '../i18n';
import { cupsOfBean, find } from '../store/diary';
import { useAppSelector, useRecord } from '../store/hooks';
import { selectBeans, selectIsWhole, selectUnitsAndGear } from '../store/selectors';
import type { State } from '../store/state';
import { layout } from '../ui/layout';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { color, radius, size, space } from '../ui/theme';
import { useSetup, useTakeOffer } from '../widgets/setupForm';
import { useField } from './brewFields';

function offersIn(state: State, beanId: string, recipeId: string | null) {
  const { diary } = state;
  const bean = find(diary, 'beans', beanId);
  const shelf = { beans: selectBeans(state), cupsOf: (id: string) => cupsOfBean(diary, id) };
  const offers = bean && cupsOnOffer(bean, recipeId, shelf);
  if (!offers || selectIsWhole(state)) return offers;
  // The newest cups can tell the last one, but not the best, nor that there is none.
  const isCertain = !offers.borrowedFrom && (!recipeId || offers.last.brew.recipeId === recipeId);
  return isCertain ? { ...offers, best: undefined } : undefined;
}

/** The chosen bag's last cup and its best, each a tap from filling the form. */
export function CupOffers({ recipeId }: { recipeId: string | null }) {
  const beanId = useField('beanId').value;
  const offers = useAppSelector((state) => offersIn(state, beanId, recipeId), shallowEqual);
  if (!offers) return null;
  const { last, best, borrowedFrom, isNarrowed } = offers;
  const shared = { hasRecipe: recipeId !== null, isNarrowed };
  return (
    <>
      {borrowedFrom && (
        <Text variant="fine" style={styles.borrowed}>
          {t('brew.borrowed', { date: dayText(dayOf(last.brew.brewedAt)) })}
        </Text>
      )}
      <Offer kind={last === best ? 'both' : 'last'} cup={last} {...shared} />
      {best && best !== last && <Offer kind="best" cup={best} {...shared} />}
    </>
  );
}

type OfferProps = { kind: 'last' | 'best' | 'both'; cup: Cup; hasRecipe: boolean; isNarrowed: boolean };

function Offer(props: OfferProps) {
  const { setup } = useSetup().reading;
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  return <OfferCard {...props} inUse={differences(setupOf(props.cup), setup, unitsAndGear).length === 0} />;
}

// It keeps its size when in use, so that fields do not move under the keyboard as they are typed in.
const OfferCard = memo(function OfferCard(props: OfferProps & { inUse: boolean }) {
  const { kind, cup, hasRecipe, isNarrowed, inUse } = props;
  const { brew } = cup;
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const recipe = useRecord('recipes', brew.recipeId);
  const { setValue } = useFormContext<BrewDraft>();
  const takeOffer = useTakeOffer();
  const title = joined([
    t(`brew.${isNarrowed ? 'offerOfRecipe' : 'offer'}.${kind}`),
    t('taste.stars', { score: brew.overall }),
  ]);
  const settings = joined([
    t(`method.${brew.method}`),
    ...figuresOf(brew, unitsAndGear.units).map(({ text }) => text),
  ]);
  const action = t(kind === 'best' ? 'brew.useBestCup' : 'brew.useLastCup');

  function take() {
    const bringsRecipe = recipe !== undefined && !hasRecipe;
    if (bringsRecipe) setValue('recipeId', recipe.id);
    takeOffer((draft) =>
      withFill(draft, copyOf(cup, unitsAndGear), bringsRecipe || draft.memory.broughtRecipe),
    );
  }

  const body = (
    <>
      <View style={layout.row}>
        <Text variant="small" tone="text" style={layout.fill}>
          {title}
        </Text>
        <Text variant={inUse ? 'fine' : 'small'} tone={inUse ? 'secondary' : 'accent'}>
          {inUse ? t('brew.inUse') : action}
        </Text>
      </View>
      <Text variant="fine" numberOfLines={2}>
        {settings}
      </Text>
      {brew.notes && (
        <Text variant="caption" tone="text" numberOfLines={kind === 'best' ? 1 : 2}>
          {brew.notes}
        </Text>
      )}
    </>
  );
  const testID = kind === 'best' ? 'best-cup' : 'last-cup';
  return inUse ? (
    <View accessible testID={testID} style={styles.offer}>
      {body}
    </View>
  ) : (
    <Press
      testID={testID}
      aria-label={action}
      accessibilityHint={joined([title, settings, brew.notes])}
      onPress={take}
      style={[styles.offer, styles.open]}
    >
      {body}
    </Press>
  );
});

const styles = StyleSheet.create({
  offer: {
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.snug,
    borderRadius: radius.field,
    backgroundColor: color.page,
  },
  open: { backgroundColor: color.highlight },
  borrowed: { paddingHorizontal: space.sm },
});
