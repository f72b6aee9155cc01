import { memo, useCallback, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { differences, type Setup } from '../domain/comparison';
import {
  isBlank,
  keepOffer,
  proportionOf,
  readDraft,
  showsHours,
  valuesOf,
  withField,
  type InputName,
  type ParameterDraft,
} from '../domain/parameterDraft';
import { METHODS, type Method } from '../domain/vocabulary';
import { amountText, parameterText, ratioParts, ratioText, type ParameterField } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { useFormField } from '../ui/formFields';
import { Card, Column, Wrap } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { ParameterInput, type EditDraft } from './ParameterInput';
import { RestoreChip } from './RestoreChip';
import { RatioFigure } from './SetupCard';

const METHOD_OPTIONS = optionsOf(METHODS, (method) => t(`method.${method}`));

const MethodSelect = memo(function MethodSelect({ value, edit }: { value: Method; edit: EditDraft }) {
  const choose = (method: Method) => edit((draft) => ({ ...draft, method }));
  return <Select label={t('field.method')} value={value} options={METHOD_OPTIONS} onChange={choose} />;
});

const fieldOf = (name: InputName | 'ratio') =>
  name === 'hours' || name === 'minutes' || name === 'seconds' ? 'time' : name;

/** The parameters of the surrounding editor's form. Given a recipe, departures show its values. */
export function ParameterFields({ recipe }: { recipe?: Setup }) {
  const { getValues } = useFormContext<{ parameters: ParameterDraft }>();
  const { value: draft, onChange } = useFormField<ParameterDraft>('parameters');
  const { isSubmitted } = useFormState({ name: 'parameters' });
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const [typingIn, setTypingIn] = useState<InputName | 'ratio' | null>(null);
  const edit = useCallback<EditDraft>(
    (change) => onChange(change(getValues('parameters'))),
    [onChange, getValues],
  );

  const readings = readDraft(draft);
  const proportion = proportionOf(draft);
  const offer = keepOffer(draft);
  const departures = recipe ? differences(recipe, { ...recipe, ...valuesOf(draft) }, unitsAndGear) : [];
  const waterUnit = t(`unit.${draft.units.waterUnit}`);
  const isEspresso = draft.method === 'espresso';
  const text = { ...draft, ratio: draft.ratio ?? (proportion ? ratioParts(proportion) : '') };

  // Before Save, a field is judged only once it has been filled and left.
  function problemIn(field: ParameterField | 'ratio') {
    const isLeft = !typingIn || fieldOf(typingIn) !== field;
    const isFilled = field === 'ratio' || !isBlank(field, draft);
    return isSubmitted || (isLeft && isFilled) ? readings[field].problem : undefined;
  }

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

  function column(name: InputName | 'ratio', unit?: string, caption?: string) {
    const field = fieldOf(name);
    return (
      <Column>
        <ParameterInput
          {...{ name, unit, caption, edit }}
          value={text[name]}
          invalid={Boolean(problemIn(field))}
          onTyping={setTypingIn}
        />
        {field !== 'ratio' && field !== 'time' && restore(field)}
      </Column>
    );
  }

  return (
    <Card>
      <Field>
        <MethodSelect value={draft.method} edit={edit} />
        {restore('method')}
      </Field>
      <RatioFigure text={proportion ? ratioText(proportion) : t('parameters.noRatio')} />
      <Field problems={[problemIn('dose'), problemIn('water'), problemIn('ratio')]}>
        <Wrap>
          {column('dose', t('unit.g'))}
          {column('water', waterUnit, isEspresso ? t('field.yield') : undefined)}
          {column('ratio')}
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
          {column('temperature', t(`unit.${draft.units.tempUnit}`))}
          {column('grind')}
        </Wrap>
      </Field>
      <Field problems={[problemIn('time')]}>
        <Wrap>
          {(showsHours(draft) || typingIn === 'hours') && column('hours', t('unit.hours'))}
          {column('minutes', t('unit.minutes'))}
          {column('seconds', t('unit.seconds'))}
        </Wrap>
        {restore('time')}
      </Field>
    </Card>
  );
}
