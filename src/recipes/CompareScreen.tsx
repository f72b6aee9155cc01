import { router } from 'expo-router';
import { useMemo } from 'react';
import { counterpartOf } from '../domain/lineage';
import { cupChoices, idOf, isCup, olderFirst, type Side } from '../domain/sides';
import { t } from '../i18n';
import { cupsOfBean } from '../store/diary';
import { useAppSelector, useCup, useRecipeWithGear } from '../store/hooks';
import { selectRecipeChoices } from '../store/labels';
import { selectIsWhole, selectRecipes } from '../store/selectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { Page, StackScreen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { EmptyState, Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { useParams } from '../widgets/opening';
import { addRecord, HOME } from '../widgets/routes';
import { Comparison } from './Comparison';

function useSide(id: string | undefined): Side | undefined {
  const [cup, recipe] = [useCup(id), useRecipeWithGear(id)];
  return cup ?? recipe;
}

export function CompareScreen() {
  return (
    <StackScreen title={t('action.compare')} home={HOME.recipes}>
      <ChosenPair />
    </StackScreen>
  );
}

function ChosenPair() {
  const params = useParams<'a' | 'b'>();
  const book = useAppSelector(selectRecipes);
  const isWhole = useAppSelector(selectIsWhole);
  const a = useSide(params.a);
  const counterpartId = isCup(a) ? a.brew.recipeId : a && counterpartOf(a.recipe, book)?.id;
  const b = useSide(params.b ?? counterpartId ?? undefined);
  const [older, newer] = olderFirst(a, b);

  if (!isWhole && ((params.a && !a) || (params.b && !b))) return <Loading />;
  if (book.length < 2 && !isCup(a) && !isCup(b)) {
    return (
      <EmptyState icon="swap" title={t('compare.tooFewTitle')} body={t('compare.tooFewBody')}>
        <Button icon="plus" label={t('action.addRecipe')} onPress={() => addRecord('recipes')} />
      </EmptyState>
    );
  }
  return (
    <Page>
      <Card compact>
        <SidePicker label={t('compare.older')} side={older} other={newer} />
        <SidePicker label={t('compare.newer')} side={newer} other={older} />
      </Card>
      {older && newer ? (
        <Comparison older={older} newer={newer} />
      ) : (
        <Text tone="secondary" center>
          {t('compare.chooseTwo')}
        </Text>
      )}
    </Page>
  );
}

/** Offers every recipe and, where a cup is being compared, the other cups of its bean. */
function SidePicker({ label, side, other }: { label: string; side?: Side; other?: Side }) {
  const beanId = [side, other].find(isCup)?.brew.beanId;
  const cups = useAppSelector((state) => cupsOfBean(state.diary, beanId));
  const recipes = useAppSelector(selectRecipeChoices);
  const [value, otherId] = [side ? idOf(side) : '', other ? idOf(other) : ''];
  const options = useMemo(() => {
    const choices = [...cupChoices(cups), ...recipes].filter(
      (choice) => choice.value !== otherId || otherId === value,
    );
    return value ? choices : [{ value, label: t('compare.choose') }, ...choices];
  }, [cups, recipes, value, otherId]);
  return (
    <Select
      caption="inside"
      label={label}
      value={value}
      options={options}
      onChange={(id) => router.setParams({ a: id, b: otherId || undefined })}
    />
  );
}
