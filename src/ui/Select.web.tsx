import { Picker } from '@react-native-picker/picker';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, fieldStyles } from './Field';
import { Icon } from './Icon';
import type { SelectProps } from './pickerProps';
import { Text } from './Text';
import { color, size, space, type } from './theme';

export function Select<T extends string>(props: SelectProps<T>) {
  const { label, value, options, onChange, problem, caption } = props;
  // A screen is drawn with the chosen option alone. The rest follow a moment later, before a list can be opened.
  const only = useDeferredValue(true, false) ? undefined : value;
  // Bare options: a book of recipes makes hundreds, and Picker.Item costs several times more.
  const items = useMemo(
    () =>
      options
        .filter((option) => only === undefined || option.value === only)
        .map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        )),
    [options, only],
  );
  return (
    <Field label={caption ? undefined : label} problem={problem}>
      <View>
        <Picker
          aria-label={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          style={[
            fieldStyles.box,
            styles.select,
            caption === 'inside' && styles.captioned,
            !value && styles.unset,
            !!problem && fieldStyles.invalid,
          ]}
        >
          {items}
        </Picker>
        {caption === 'inside' && (
          <Text variant="small" aria-hidden style={styles.caption}>
            {label}
          </Text>
        )}
        <View pointerEvents="none" style={styles.arrow}>
          <Icon name="down" side={size.smallIcon} tint={color.secondary} />
        </View>
      </View>
    </Field>
  );
}

const browserOnly = { appearance: 'none', textOverflow: 'ellipsis' };

const styles = StyleSheet.create({
  select: { ...type.input, ...browserOnly, width: '100%', paddingRight: space.xxl, color: color.text },
  captioned: { paddingTop: space.lg },
  caption: { position: 'absolute', top: space.xs, left: space.md + size.border, pointerEvents: 'none' },
  unset: { color: color.secondary },
  arrow: { position: 'absolute', top: 0, bottom: 0, right: space.md, justifyContent: 'center' },
});
