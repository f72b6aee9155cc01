import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';
import type { Parameter } from '../domain/differences';
import { steppedGrind } from '../domain/grind';
import type { InputName } from '../domain/setupDraft';
import { withInputLeft, withMethod, withTyped } from '../domain/setupEdits';
import { METHODS, type Method } from '../domain/vocabulary';
import { t } from '../i18n';
import { RoundButton } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { layout } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Select } from '../ui/Select';
import { SettingRow } from '../ui/SettingRow';
import { size } from '../ui/theme';
import { useEditSetup } from './setupForm';

// Rows are memoised on plain values, so that a keystroke redraws only those that it changes.

export type Typed = InputName | 'ratio';

type RowProps = {
  field: Parameter;
  label?: string;
  caption?: string;
  hint?: string;
  problem?: string;
  onHint: (field: Parameter) => void;
  onTyping: (input: Typed | null) => void;
};

const frameOf = ({ field, label, caption, hint, problem, onHint }: RowProps) => ({
  label: label ?? t(`field.${field}`),
  caption,
  hint,
  problem,
  onHint: () => onHint(field),
});

type SetupInputProps = Omit<InputProps, 'label'> & { name: Typed; onTyping: RowProps['onTyping'] };

const SetupInput = memo(function SetupInput({ name, onTyping, ...input }: SetupInputProps) {
  const edit = useEditSetup();
  return (
    <Input
      {...input}
      inRow
      label={t(`field.${name}`)}
      onChangeText={(text) => edit((draft) => withTyped(draft, name, text))}
      onFocus={() => onTyping(name)}
      onBlur={() => {
        onTyping(null);
        edit((draft) => withInputLeft(draft, name));
      }}
    />
  );
});

const shared = ({ problem, onTyping }: RowProps) => ({ invalid: Boolean(problem), onTyping });

const METHOD_OPTIONS = optionsOf(METHODS, (method) => t(`method.${method}`));

export const MethodRow = memo(function MethodRow({ value, ...row }: RowProps & { value: Method }) {
  const edit = useEditSetup();
  return (
    <SettingRow {...frameOf(row)}>
      <View style={layout.fill}>
        <Select
          caption="none"
          label={t('field.method')}
          value={value}
          options={METHOD_OPTIONS}
          onChange={(method) => edit((draft) => withMethod(draft, method))}
        />
      </View>
    </SettingRow>
  );
});

type NumberProps = RowProps & {
  field: 'ratio' | 'dose' | 'water' | 'temperature';
  value: string;
  unit?: string;
};

export const NumberRow = memo(function NumberRow({ value, unit, ...row }: NumberProps) {
  const figure = row.field === 'ratio' && {
    large: true,
    prefix: t('parameters.ratioPrefix'),
    placeholder: t('parameters.noRatio'),
  };
  return (
    <SettingRow {...frameOf(row)}>
      <SetupInput {...shared(row)} {...figure} name={row.field} kind="decimal" value={value} unit={unit} />
    </SettingRow>
  );
});

export const GrindRow = memo(function GrindRow({ value, ...row }: RowProps & { value: string }) {
  const edit = useEditSetup();
  function step(direction: 1 | -1) {
    edit((draft) => withTyped(draft, 'grind', steppedGrind(draft.grind, direction) ?? draft.grind));
    void selectionAsync();
  }
  return (
    <SettingRow {...frameOf(row)}>
      <SetupInput {...shared(row)} name="grind" kind="code" value={value} />
      {steppedGrind(value, 1) && (
        <>
          <RoundButton kind="soft" icon="minus" label={t('parameters.grindDown')} onPress={() => step(-1)} />
          <RoundButton kind="soft" icon="plus" label={t('parameters.grindUp')} onPress={() => step(1)} />
        </>
      )}
    </SettingRow>
  );
});

/** Without `hours`, there is no field for them. */
type TimeProps = RowProps & { hours?: string; minutes: string; seconds: string };

export const TimeRow = memo(function TimeRow({ hours, minutes, seconds, ...row }: TimeProps) {
  const part = (name: 'hours' | 'minutes' | 'seconds', value: string) => (
    <SetupInput
      {...shared(row)}
      name={name}
      kind={name === 'seconds' ? 'decimal' : 'whole'}
      value={value}
      unit={t(`unit.${name}`)}
    />
  );
  return (
    <SettingRow {...frameOf(row)} least={hours === undefined ? undefined : size.wideControl}>
      {hours !== undefined && part('hours', hours)}
      {part('minutes', minutes)}
      {part('seconds', seconds)}
    </SettingRow>
  );
});
