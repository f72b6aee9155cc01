import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { dayOf, dayText, momentText } from '../domain/dates';
import { t } from '../i18n';
import { Button } from './Button';
import { Field, FieldButton } from './Field';
import type { DateFieldProps } from './pickerProps';
import { Sheet } from './Sheet';
import { color } from './theme';

export function DateField({ label, kind, value, onChange, problem }: DateFieldProps) {
  const [spunTo, setSpunTo] = useState<Date | null>(null);
  const isDay = kind === 'day';
  const finish = (chosen: string) => {
    setSpunTo(null);
    onChange(chosen);
  };
  return (
    <Field label={label} problems={[problem]}>
      <FieldButton
        label={label}
        text={value ? (isDay ? dayText : momentText)(value) : t('date.unset')}
        unset={!value}
        invalid={Boolean(problem)}
        onPress={() => setSpunTo(value ? parseISO(value) : new Date())}
      />
      {spunTo && (
        <Sheet
          title={label}
          onClose={() => setSpunTo(null)}
          onDone={() => finish(isDay ? dayOf(spunTo) : spunTo.toISOString())}
          extra={isDay && <Button inBar kind="plain" label={t('action.clear')} onPress={() => finish('')} />}
        >
          <DateTimePicker
            testID="wheel"
            display="spinner"
            themeVariant="light"
            textColor={color.text}
            mode={isDay ? 'date' : 'datetime'}
            value={spunTo}
            onValueChange={(_, date) => setSpunTo(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Field>
  );
}
