import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { counterpartOf } from '../domain/lineage';
import { t } from '../i18n';
import { useAppSelector, useRecipeSetup } from '../store/hooks';
import { selectRecipeChoices, selectRecipes } from '../store/selectors';
import { Button, RoundButton } from '../ui/Button';
import { Card, layout } from '../ui/layout';
import { Page, StackScreen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { useParams } from '../widgets/opening';
import { Comparison } from './Comparison';
import { addRecord } from '../widgets/routes';

export function CompareScreen() {
  const enough = useAppSelector((state) => selectRecipes(state).length >= 2);
  return (
    <StackScreen title={t('action.compare')} home="/recipes">
      {enough ? (
        <ChosenPair />
      ) : (
        <EmptyState icon="swap" title={t('compare.tooFewTitle')} body={t('compare.tooFewBody')}>
          <Button icon="plus" label={t('action.addRecipe')} onPress={() => addRecord('recipes')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}

function ChosenPair() {
  const params = useParams<'a' | 'b'>();
  const book = useAppSelector(selectRecipes);
  const a = useRecipeSetup(params.a);
  const b = useRecipeSetup(params.b ?? (a && counterpartOf(a, book)?.id));
  const choose = (first = '', second?: string) => router.setParams({ a: first, b: second });
  return (
    <Page>
      <Card style={layout.row}>
        <View style={[layout.fill, layout.stack]}>
          <RecipePicker side="a" value={a?.id} onChange={(id) => choose(id, id === b?.id ? a?.id : b?.id)} />
          <RecipePicker side="b" value={b?.id} onChange={(id) => choose(id === a?.id ? b?.id : a?.id, id)} />
        </View>
        <RoundButton kind="soft" icon="swap" label={t('compare.swap')} onPress={() => choose(b?.id, a?.id)} />
      </Card>
      {a && b ? (
        <Comparison a={a} b={b} />
      ) : (
        <Text tone="secondary" center>
          {t('compare.chooseTwo')}
        </Text>
      )}
    </Page>
  );
}

type PickerProps = { side: 'a' | 'b'; value?: string; onChange: (id: string) => void };

function RecipePicker({ side, value = '', onChange }: PickerProps) {
  const choices = useAppSelector(selectRecipeChoices);
  const isUnset = value === '';
  const options = useMemo(
    () => (isUnset ? [{ value: '', label: t('compare.choose') }, ...choices] : choices),
    [choices, isUnset],
  );
  return <Select label={t(`compare.${side}`)} value={value} options={options} onChange={onChange} />;
}
