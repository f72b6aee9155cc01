import { View } from 'react-native';
import type { Setup } from '../domain/comparison';
import { PARAMETER_FIELDS, parameterText, ratioText } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectGear } from '../store/selectors';
import { Tag } from '../ui/Chip';
import { Figure } from '../ui/facts';
import { Card, layout, Wrap } from '../ui/layout';
import { SectionTitle, Text } from '../ui/Text';

export function RatioFigure({ text }: { text: string }) {
  return (
    <View accessible testID="ratio-figure">
      <SectionTitle role={undefined}>{t('field.ratio')}</SectionTitle>
      <Text variant="hero" tone="accent" center>
        {text}
      </Text>
    </View>
  );
}

/** The ratio, the five parameters and the gear of a recipe or a brew. */
export function SetupCard({ setup }: { setup: Setup }) {
  const units = useAppSelector((state) => state.units);
  const gear = useAppSelector(selectGear).filter(({ id }) => setup.gearIds.includes(id));
  return (
    <Card>
      <RatioFigure text={ratioText(setup)} />
      <Wrap>
        {PARAMETER_FIELDS.map((field) => (
          <Figure
            key={field}
            span={field === 'grind' ? 2 : 1}
            label={t(field === 'water' && setup.method === 'espresso' ? 'field.yield' : `field.${field}`)}
            value={parameterText(field, setup, units)}
          />
        ))}
      </Wrap>
      {gear.length > 0 && (
        <View style={layout.tight}>
          <Text variant="small">{t('field.equipment')}</Text>
          <Wrap>
            {gear.map(({ id, name }) => (
              <Tag key={id} label={name} />
            ))}
          </Wrap>
        </View>
      )}
    </Card>
  );
}
