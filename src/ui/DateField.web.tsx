import { lightFormat } from 'date-fns/lightFormat';
import { useState, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import { Field, fieldStyles } from './Field';
import type { DateFieldProps } from './pickerProps';
import { color, size, type } from './theme';

/** Not a date, so the form refuses it; blank would mean "none". */
const HALF_TYPED = '?';

export function DateField({ label, kind, value, onChange, problem }: DateFieldProps) {
  const isDay = kind === 'day';
  // Uncontrolled, since a half-typed date has no value to control it with.
  const [opened] = useState({ value, text: isDay ? value : lightFormat(value, "yyyy-MM-dd'T'HH:mm") });
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) => {
    if (input.validity.badInput) onChange(HALF_TYPED);
    else if (input.value === opened.text) onChange(opened.value);
    else onChange(isDay ? input.value : (new Date(input.value).toJSON() ?? HALF_TYPED));
  };
  return (
    <Field label={label} problems={[problem]}>
      <View style={[fieldStyles.box, !!problem && fieldStyles.invalid]}>
        <input
          aria-label={label}
          type={isDay ? 'date' : 'datetime-local'}
          defaultValue={opened.text}
          onChange={report}
          onBlur={report}
          style={style}
        />
      </View>
    </Field>
  );
}

const style = {
  ...type.input,
  flex: 1,
  minWidth: 0,
  minHeight: size.target,
  padding: 0,
  border: 0,
  background: color.clear,
  color: color.text,
};
