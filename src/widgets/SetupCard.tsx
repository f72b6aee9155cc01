import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gearOf, type Setup } from '../domain/setup';
import { PARAMETER_FIELDS, parameterText, ratioText } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { Tag } from '../ui/Chip';
import { Fact, Figure } from '../ui/facts';
import { Card, layout, Wrap } from '../ui/layout';
import { SectionTitle, Text } from '../ui/Text';

type Props = {
  setup: Setup;
  title?: string;
  caption?: string;
  corner?: ReactNode;
  notes?: string | null;
  children?: ReactNode;
};

/** The ratio, the five parameters and the gear of a recipe or a brew. */
export function SetupCard({ setup, title = t('field.ratio'), caption, corner, notes, children }: Props) {
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const gear = gearOf(setup.gearIds, unitsAndGear);
  return (
    <Card>
      <View>
        <View style={layout.row}>
          <View style={layout.fill}>
            <SectionTitle>{title}</SectionTitle>
            {caption && <Text variant="caption">{caption}</Text>}
          </View>
          {corner}
        </View>
        <Text variant="hero" tone="accent" center>
          {ratioText(setup)}
        </Text>
      </View>
      <Wrap>
        {PARAMETER_FIELDS.map((field) => (
          <Figure
            key={field}
            label={t(field === 'water' && setup.method === 'espresso' ? 'field.yield' : `field.${field}`)}
            value={parameterText(field, setup, unitsAndGear.units)}
          />
        ))}
      </Wrap>
      {gear.length > 0 && (
        <Wrap aria-label={t('field.equipment')} role="group">
          {gear.map(({ id, name }) => (
            <Tag key={id} label={name} />
          ))}
        </Wrap>
      )}
      <Fact label={t('field.notes')} value={notes} />
      {children}
    </Card>
  );
}
