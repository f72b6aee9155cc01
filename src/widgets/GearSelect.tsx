import { memo } from 'react';
import { gearText } from '../domain/changeWording';
import { differsInGear } from '../domain/differences';
import type { Setup } from '../domain/setup';
import { withGear } from '../domain/setupEdits';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectLabelledGear, selectUnitsAndGear } from '../store/selectors';
import { Chip } from '../ui/Chip';
import { Card, Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { useEditSetup, useSetup } from './setupForm';

/** The gear of the surrounding editor's form. Given a recipe, a departure from it can be undone. */
export function GearSelect({ recipe }: { recipe?: Setup }) {
  return <GearCard recipe={recipe} gearIds={useSetup().draft.gearIds} />;
}

type Props = { recipe?: Setup; gearIds: readonly string[] };

// The form copies its arrays at every keystroke.
const sameProps = (a: Props, b: Props) => a.recipe === b.recipe && a.gearIds.join() === b.gearIds.join();

const GearCard = memo(function GearCard({ recipe, gearIds }: Props) {
  const gear = useAppSelector(selectLabelledGear);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const edit = useEditSetup();
  const choose = (ids: readonly string[]) => edit((draft) => withGear(draft, ids));
  const toggle = (id: string) =>
    choose(gearIds.includes(id) ? gearIds.filter((other) => other !== id) : [...gearIds, id].sort());
  return (
    <Card title={t('field.equipment')}>
      {gear.length === 0 && <Text variant="caption">{t('parameters.noGear')}</Text>}
      {gear.length > 0 && (
        <Wrap>
          {gear.map(({ id, name }) => (
            <Chip key={id} label={name} checked={gearIds.includes(id)} onPress={() => toggle(id)} />
          ))}
        </Wrap>
      )}
      {recipe && differsInGear(recipe.gearIds, gearIds, unitsAndGear) && (
        <Chip
          icon="again"
          label={t('parameters.fromRecipe', {
            value: gearText(recipe.gearIds, unitsAndGear) || t('parameters.withoutGear'),
          })}
          onPress={() => choose(recipe.gearIds.filter(unitsAndGear.gear))}
        />
      )}
    </Card>
  );
}, sameProps);
