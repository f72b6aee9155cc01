import { gearDraft, gearForm, type GearDraft } from '../domain/forms';
import { GEAR_TYPES } from '../domain/vocabulary';
import { t } from '../i18n';
import { useRecord } from '../store/hooks';
import { saveGear } from '../store/saveCommands';
import { formFields } from '../ui/formFields';
import { Card } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Absent, useAsOpened, useParams } from '../widgets/opening';
import { RecordEditor } from '../widgets/RecordEditor';

const { FormInput, FormSelect } = formFields<GearDraft>();

const TYPE_OPTIONS = optionsOf(GEAR_TYPES, (type) => t(`gearType.${type}`));

export function GearEditor() {
  const { id } = useParams();
  const opened = useAsOpened(useRecord('equipment', id));
  if (id && !opened) return <Absent />;
  return (
    <RecordEditor
      kind="equipment"
      params={{ id }}
      title={t(opened ? 'gear.edit' : 'gear.new')}
      schema={gearForm}
      draft={() => gearDraft(opened)}
      save={(values, key) => saveGear(values, opened, key)}
    >
      <Card>
        <FormInput name="name" label={t('field.name')} />
        <FormSelect name="type" label={t('field.type')} options={TYPE_OPTIONS} />
        <FormInput name="model" label={t('field.model')} />
        <FormInput
          name="suitsNotes"
          kind="notes"
          label={t('field.suits')}
          placeholder={t('gear.suitsHint')}
        />
      </Card>
    </RecordEditor>
  );
}
