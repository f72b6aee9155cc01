import { memo } from 'react';
import {
  withDoseLeft,
  withRatio,
  withTyped,
  type InputName,
  type ParameterDraft,
} from '../domain/parameterDraft';
import { t } from '../i18n';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';

export type EditDraft = (change: (draft: ParameterDraft) => ParameterDraft) => void;

const KEYPADS = {
  dose: 'decimal',
  water: 'decimal',
  ratio: 'decimal',
  temperature: 'decimal',
  grind: 'code',
  hours: 'whole',
  minutes: 'whole',
  seconds: 'whole',
} as const;

type Props = {
  name: InputName | 'ratio';
  value: string;
  invalid: boolean;
  unit?: string;
  /** Shown in place of the name, which stays the accessible one. */
  caption?: string;
  edit: EditDraft;
  onTyping: (name: InputName | 'ratio' | null) => void;
};

/** Memoised, so that a keystroke redraws only the fields that it changes. */
export const ParameterInput = memo(function ParameterInput({
  name,
  caption,
  edit,
  onTyping,
  ...input
}: Props) {
  const label = t(`field.${name}`);
  return (
    <Field label={caption ?? label}>
      <Input
        {...input}
        label={label}
        kind={KEYPADS[name]}
        prefix={name === 'ratio' ? t('parameters.ratioPrefix') : undefined}
        onChangeText={(text) =>
          edit((draft) => (name === 'ratio' ? withRatio(draft, text) : withTyped(draft, name, text)))
        }
        onFocus={() => onTyping(name)}
        onBlur={() => {
          onTyping(null);
          if (name === 'dose') edit(withDoseLeft);
        }}
      />
    </Field>
  );
});
