import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGE } from '../domain/limits';
import { ATTRIBUTES, type Attribute } from '../domain/vocabulary';
import { t } from '../i18n';
import { Field } from '../ui/Field';
import { useFormField } from '../ui/formFields';
import { Card, layout } from '../ui/layout';
import { Press } from '../ui/Press';
import { BAR_TEXT, Text } from '../ui/Text';
import { color, radius, size, space } from '../ui/theme';

const { min, max } = RANGE.score;
const SCORES = Array.from({ length: max - min + 1 }, (_, step) => min + step);

export function OverallScore() {
  const { value, onChange, problem } = useFormField<number | null>('overall');
  const label = t('field.overall');
  return (
    <Card title={label}>
      <Field problems={[problem]}>
        <View style={styles.scores}>
          {SCORES.map((score) => (
            <Press
              key={score}
              aria-label={t('taste.score', { label, score, max })}
              selected={score === value}
              style={[styles.score, score === value && styles.chosen]}
              onPress={() => {
                onChange(score);
                void selectionAsync();
              }}
            >
              <Text variant="figure" tone={score === value ? 'card' : 'text'}>
                {score}
              </Text>
            </Press>
          ))}
        </View>
      </Field>
    </Card>
  );
}

function TasteSlider({ attribute }: { attribute: Attribute }) {
  const { value, onChange } = useFormField<number>(attribute);
  const label = t(`attribute.${attribute}`);
  return (
    <View style={layout.row}>
      <Text variant="label" aria-hidden {...BAR_TEXT} style={styles.name}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        accessibilityUnits={t('taste.outOf', { max })}
        // Indexed by the value, so it starts at 0.
        accessibilityIncrements={[0, ...SCORES].map(String)}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={color.fill}
        maximumTrackTintColor={color.inset}
        thumbTintColor={color.accent}
        style={styles.slider}
      />
      <Text variant="title" aria-hidden center style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export const TasteSliders = memo(function TasteSliders() {
  return (
    <Card title={t('taste.title')}>
      <View>
        {ATTRIBUTES.map((attribute) => (
          <TasteSlider key={attribute} attribute={attribute} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: space.sm },
  score: {
    flex: 1,
    minHeight: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.page,
  },
  chosen: { backgroundColor: color.accent },
  name: { width: size.sliderLabel },
  slider: { flex: 1, height: size.target },
  value: { minWidth: space.lg, flexShrink: 0 },
});
