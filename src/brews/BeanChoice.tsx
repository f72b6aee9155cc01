import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { beanChoices } from '../domain/choices';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectBeans } from '../store/selectors';
import { RoundButton } from '../ui/Button';
import { useFormField } from '../ui/formFields';
import { Select } from '../ui/Select';
import { space } from '../ui/theme';
import { addRecord } from '../widgets/routes';

/** `openedWith` is the bean of the brew being edited, which stays a choice when its bag is finished. */
export function BeanChoice({ openedWith = '' }: { openedWith?: string }) {
  const field = useFormField<string>('beanId');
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
    <View style={styles.row}>
      <View style={styles.select}>
        <Select label={t('field.bean')} options={options} {...field} />
      </View>
      <View style={styles.add}>
        <RoundButton kind="soft" icon="plus" label={t('action.addBean')} onPress={() => addRecord('beans')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  select: { flex: 1 },
  // Level with the field, under its label.
  add: { paddingTop: space.xl },
});
