import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import { beanChoices } from '../domain/choices';
import { t } from '../i18n';
import { useAppSelector, useRecord } from '../store/hooks';
import { selectBeans } from '../store/selectors';
import { RoundButton } from '../ui/Button';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Select } from '../ui/Select';
import { Notice } from '../ui/states';
import { addRecord } from '../widgets/routes';
import { useField } from './brewFields';

type Props = {
  /** The bean of the cup that is being edited or brewed again. */
  sourceId?: string;
  /** A saved cup's bag stays a choice when it is finished. */
  isSaved: boolean;
};

export function BeanChoice({ sourceId = '', isSaved }: Props) {
  const field = useField('beanId');
  const source = useRecord('beans', sourceId);
  const openedWith = isSaved ? sourceId : '';
  const beans = useAppSelector(selectBeans);

  const addedId = useAppSelector((state) => state.runtime.lastAdded.beans);
  const [addedEarlier] = useState(addedId);
  const choose = useEffectEvent(field.onChange);
  useEffect(() => {
    if (addedId && addedId !== addedEarlier) choose(addedId);
  }, [addedId, addedEarlier]);

  const options = useMemo(() => {
    const choices = beanChoices(beans, [openedWith, field.value]);
    const known = choices.some(({ value }) => value === field.value);
    const standIn = { value: field.value, label: t(field.value ? 'brew.unknownBean' : 'brew.chooseBean') };
    return known ? choices : [standIn, ...choices];
  }, [beans, openedWith, field.value]);

  return (
    <Field problem={field.problem}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Select
            caption="inside"
            label={t('field.bean')}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
        <RoundButton kind="soft" icon="plus" label={t('action.addBean')} onPress={() => addRecord('beans')} />
      </View>
      {!field.value && source?.finished && <Notice text={t('brew.finishedBag', { name: source.name })} />}
    </Field>
  );
}
