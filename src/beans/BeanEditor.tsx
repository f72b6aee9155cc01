import { useMemo } from 'react';
import { beanDraft, beanForm, type BeanDraft } from '../domain/forms';
import { PROCESSES } from '../domain/vocabulary';
import { t } from '../i18n';
import { useRecord } from '../store/hooks';
import { saveBean } from '../store/saveCommands';
import { formFields } from '../ui/formFields';
import { Card } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Absent, useAsOpened, useParams } from '../widgets/opening';
import { RecordEditor } from '../widgets/RecordEditor';

const { useField, FormDate, FormInput, FormSelect } = formFields<BeanDraft>();

const PROCESS_OPTIONS = optionsOf(['', ...PROCESSES], (process) => t(`process.${process || 'unset'}`));

export function BeanEditor() {
  const { id } = useParams();
  const opened = useAsOpened(useRecord('beans', id));
  const schema = useMemo(() => beanForm(opened), [opened]);
  if (id && !opened) return <Absent />;
  return (
    <RecordEditor
      kind="beans"
      params={{ id }}
      title={t(opened ? 'bean.edit' : 'bean.new')}
      schema={schema}
      draft={() => beanDraft(opened)}
      save={(values, key) => saveBean(values, opened, key)}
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
    </RecordEditor>
  );
}

function ProcessFields() {
  const isOther = useField('process').value === 'other';
  return (
    <>
      <FormSelect name="process" label={t('field.process')} options={PROCESS_OPTIONS} />
      {isOther && <FormInput name="processOther" label={t('field.processOther')} />}
    </>
  );
}
