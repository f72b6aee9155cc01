import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { changeSummary, differences, setupOf, type Setup } from '../domain/comparison';
import type { BrewDraft } from '../domain/forms';
import { valuesOf } from '../domain/parameterDraft';
import { copyOf, lastCupWith, type RecipeSetup } from '../domain/prefill';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { ScoreTag } from '../widgets/ScoreTag';
import { useSetupDraft } from './useSetupDraft';

/** Shown when this bean's last cup with the recipe was made another way. */
export function LastCupOffer({ recipe }: { recipe: RecipeSetup }) {
  const beanId = useWatch<BrewDraft, 'beanId'>({ name: 'beanId' });
  const cups = useAppSelector((state) => state.diary.timeline);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const last = useMemo(() => lastCupWith(cups, beanId, recipe.id), [cups, beanId, recipe.id]);
  const settings = last && changeSummary(recipe, setupOf(last), unitsAndGear, 'values');
  if (!settings) return null;
  return (
    <View testID="last-cup" style={[layout.inset, layout.tight]}>
      <Text variant="small">{t('brew.lastCup')}</Text>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {settings}
        </Text>
        <ScoreTag score={last.brew.overall} />
      </View>
      <TakeButton setup={setupOf(last)} />
    </View>
  );
}

// It stays when the settings are in use, so that fields do not move under the keyboard as they are typed in.
function TakeButton({ setup }: { setup: Setup }) {
  const [parameters, gearIds] = useWatch<BrewDraft, ['parameters', 'gearIds']>({
    name: ['parameters', 'gearIds'],
  });
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const { fill } = useSetupDraft();
  const inUse = differences(setup, { ...valuesOf(parameters), gearIds }, unitsAndGear).length === 0;
  return (
    <Button
      kind="soft"
      disabled={inUse}
      icon={inUse ? 'check' : undefined}
      label={t(inUse ? 'brew.lastCupInUse' : 'brew.takeLastCup')}
      onPress={() => fill(copyOf(setup, unitsAndGear))}
    />
  );
}
