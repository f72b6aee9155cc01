import { useFormContext, useWatch } from 'react-hook-form';
import { beanDraft, beanForm } from '../domain/forms';
import { PROCESSES } from '../domain/vocabulary';
import { t } from '../i18n';
import { useAppDispatch, useRecord } from '../store/hooks';
import { saveBean } from '../store/saveCommands';
import { Editor } from '../ui/Editor';
import { FormDate, FormInput, FormSelect } from '../ui/formFields';
import { Card } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Absent, useAsOpened, useParams } from '../widgets/opening';

const PROCESS_OPTIONS = optionsOf(['', ...PROCESSES], (process) => t(`process.${process || 'unset'}`));

export function BeanEditor() {
  const { id } = useParams();
  const dispatch = useAppDispatch();
  const opened = useAsOpened(useRecord('beans', id));
  if (id && !opened) return <Absent />;
  return (
    <Editor
      title={t(opened ? 'bean.edit' : 'bean.new')}
      home="/beans"
      schema={beanForm}
      draft={() => beanDraft(opened)}
      save={(values) => dispatch(saveBean(values, opened))}
    >
      <Card>
        <FormInput name="name" label={t('field.name')} />
        <FormInput name="roaster" label={t('field.roaster')} />
        <FormInput name="purchasedFrom" label={t('field.purchasedFrom')} />
        <FormInput name="origin" label={t('field.origin')} />
      </Card>
      <Card>
        <FormDate name="roastDate" kind="day" label={t('field.roastDate')} />
        <FormInput name="weightG" kind="decimal" unit={t('unit.g')} label={t('field.weight')} />
        <ProcessFields />
        <FormInput name="flavourNotes" kind="notes" label={t('field.flavourNotes')} />
      </Card>
    </Editor>
  );
}

function ProcessFields() {
  const { setValue } = useFormContext();
  const isOther = useWatch({ name: 'process' }) === 'other';
  return (
    <>
      <FormSelect
        name="process"
        label={t('field.process')}
        options={PROCESS_OPTIONS}
        onChosen={() => setValue('processOther', '')}
      />
      {isOther && <FormInput name="processOther" label={t('field.processOther')} />}
    </>
  );
}
