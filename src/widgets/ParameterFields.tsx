import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { differences, type Setup } from '../domain/comparison';
import {
  INPUTS,
  isBlank,
  keepOffer,
  proportionOf,
  readDraft,
  valuesOf,
  withDoseLeft,
  withField,
  withRatio,
  withTyped,
  type ParameterDraft,
  type ParameterInput,
} from '../domain/parameterDraft';
import { ratioOf } from '../domain/ratio';
import { METHODS } from '../domain/vocabulary';
import { amountText, parameterText, ratioText, type ParameterField } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectContext } from '../store/selectors';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { useFormField } from '../ui/formFields';
import { Input, type InputProps } from '../ui/Input';
import { Card, Column, Wrap } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { RestoreChip } from './RestoreChip';
import { RatioFigure } from './SetupCard';

const HOUR = 3600;
const METHOD_OPTIONS = optionsOf(METHODS, (method) => t(`method.${method}`));

/** The parameters of the surrounding editor's form. Given a recipe, departures show its values. */
export function ParameterFields({ recipe }: { recipe?: Setup }) {
  const { value: draft, onChange } = useFormField<ParameterDraft>('parameters');
  const { isSubmitted } = useFormState({ name: 'parameters' });
  const context = useAppSelector(selectContext);
  const [typingIn, setTypingIn] = useState<ParameterField | 'ratio' | null>(null);

  const readings = readDraft(draft);
  const proportion = proportionOf(draft);
  const offer = keepOffer(draft);
  const departures = recipe ? differences(recipe, { ...recipe, ...valuesOf(draft) }, context) : [];
  const waterUnit = t(`unit.${draft.units.waterUnit}`);

  // Before Save, a field is judged only once it has been filled and left.
  const problemIn = (field: ParameterField | 'ratio') =>
    isSubmitted || (typingIn !== field && (field === 'ratio' || !isBlank(field, draft)))
      ? readings[field].problem
      : undefined;

  const restore = (field: ParameterField | 'method') =>
    recipe &&
    departures.some((departure) => departure.field === field) && (
      <RestoreChip
        value={parameterText(field, recipe, draft.units)}
        onPress={() =>
          onChange(field === 'method' ? { ...draft, method: recipe.method } : withField(draft, field, recipe))
        }
      />
    );

  const column = (field: ParameterField | 'ratio', input: InputProps, caption = input.label) => (
    <Column key={input.label}>
      <Field label={caption}>
        <Input
          invalid={Boolean(problemIn(field))}
          {...input}
          onFocus={() => setTypingIn(field)}
          onBlur={() => {
            setTypingIn(null);
            if (field === 'dose' && !draft.earlier) onChange(withDoseLeft(draft));
          }}
        />
      </Field>
      {field !== 'ratio' && field !== 'time' && restore(field)}
    </Column>
  );

  const typed = (name: ParameterInput, kind: InputProps['kind'], unit?: string): InputProps => ({
    kind,
    unit,
    label: t(`field.${name}`),
    value: draft[name],
    onChangeText: (text) => onChange(withTyped(draft, name, text)),
  });

  const isEspresso = draft.method === 'espresso';
  const showsHours =
    draft.method === 'cold_brew' || draft.hours !== '' || (draft.source.timeSec ?? 0) >= HOUR;

  return (
    <Card>
      <Field>
        {' '}
        <Select
          label={t('field.method')}
          value={draft.method}
          options={METHOD_OPTIONS}
          onChange={(method) => onChange({ ...draft, method })}
        />{' '}
        {restore('method')}{' '}
      </Field>
      <RatioFigure text={proportion ? ratioText(proportion) : t('parameters.noRatio')} />
      <Field problems={[problemIn('dose'), problemIn('water'), problemIn('ratio')]}>
        <Wrap>
          {column('dose', typed('dose', 'decimal', t('unit.g')))}
          {column('water', typed('water', 'decimal', waterUnit), isEspresso ? t('field.yield') : undefined)}
          {column('ratio', {
            kind: 'decimal',
            label: t('field.ratio'),
            prefix: t('parameters.ratioPrefix'),
            value: draft.ratio ?? (proportion ? ratioOf(proportion).toFixed(1) : ''),
            onChangeText: (text) => onChange(withRatio(draft, text)),
          })}
        </Wrap>
      </Field>
      {offer && (
        <Chip
          label={t('parameters.keep', {
            ratio: ratioText(offer.proportion),
            water: amountText(offer.waterG, waterUnit),
          })}
          onPress={() => onChange({ ...draft, water: String(offer.waterG) })}
        />
      )}
      {isEspresso && <Text variant="caption">{t('parameters.yield')}</Text>}
      <Field problems={[problemIn('temperature'), problemIn('grind')]}>
        <Wrap>
          {column('temperature', typed('temperature', 'decimal', t(`unit.${draft.units.tempUnit}`)))}
          {column('grind', typed('grind', 'code'))}
        </Wrap>
      </Field>
      <Field problems={[problemIn('time')]}>
        <Wrap>
          {INPUTS.time
            .slice(showsHours ? 0 : 1)
            .map((part) => column('time', typed(part, 'whole', t(`unit.${part}`))))}
        </Wrap>
        {restore('time')}
      </Field>
    </Card>
  );
}
