import { useController } from 'react-hook-form';
import { DateField } from './DateField';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import type { DateFieldProps, SelectProps } from './pickerProps';
import { Select } from './Select';

// Controls bound by name to the surrounding editor's form.

type Named<Props> = Omit<Props, 'value' | 'onChange' | 'problem'> & { name: string };

export function useFormField<T>(name: string) {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as T,
    onChange: field.onChange as (value: T) => void,
    problem: fieldState.error?.message,
  };
}

export function FormInput({ name, ...input }: Named<InputProps>) {
  const { value, onChange, problem } = useFormField<string>(name);
  return (
    <Field label={input.label} problems={[problem]}>
      <Input {...input} value={value} onChangeText={onChange} invalid={Boolean(problem)} />
    </Field>
  );
}

export function FormSelect<T extends string>({
  name,
  onChosen,
  ...select
}: Named<SelectProps<T>> & { onChosen?: (value: T) => void }) {
  const field = useFormField<T>(name);
  const choose = (value: T) => {
    onChosen?.(value);
    field.onChange(value);
  };
  return <Select {...select} {...field} onChange={choose} />;
}

export const FormDate = ({ name, ...date }: Named<DateFieldProps>) => (
  <DateField {...date} {...useFormField<string>(name)} />
);
