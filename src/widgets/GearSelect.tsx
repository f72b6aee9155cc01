import { comparedText, differences, type Setup } from '../domain/comparison';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear, selectGear } from '../store/selectors';
import { Chip } from '../ui/Chip';
import { useFormField } from '../ui/formFields';
import { Card, Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { RestoreChip } from './RestoreChip';

/** The gear of the surrounding editor's form. Given a recipe, a departure from it can be undone. */
export function GearSelect({ recipe }: { recipe?: Setup }) {
  const gear = useAppSelector(selectGear);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const { value: gearIds, onChange } = useFormField<readonly string[]>('gearIds');
  const toggle = (id: string) =>
    onChange(gearIds.includes(id) ? gearIds.filter((other) => other !== id) : [...gearIds, id].sort());
  const departs = recipe && differences(recipe, { ...recipe, gearIds }, unitsAndGear).length > 0;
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
      {departs && (
        <RestoreChip
          value={comparedText('equipment', recipe, unitsAndGear)}
          onPress={() => onChange(recipe.gearIds)}
        />
      )}
    </Card>
  );
}
