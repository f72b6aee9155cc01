import { useState } from 'react';
import { t } from '../i18n';
import { deleteAll } from '../store/deleteCommands';
import { useAppDispatch } from '../store/hooks';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { reportFailure, toast } from '../ui/toast';

// On the page rather than in a dialog, which the keyboard would cover on a small phone.
export function DeleteAllCard() {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const label = t('settings.deleteConfirm');

  async function wipe() {
    setTyped('');
    if (await reportFailure(dispatch(deleteAll()))) toast(t('settings.allDeleted'));
  }

  return (
    <Card title={t('settings.startOver')}>
      <Text variant="caption">{t('settings.deleteAllBody')}</Text>
      <Field label={label}>
        <Input label={label} autoCapitalize="characters" value={typed} onChangeText={setTyped} />
      </Field>
      <Button
        kind="destroy"
        label={t('settings.deleteAll')}
        disabled={typed.normalize('NFKC').trim() !== t('settings.deleteWord')}
        onPress={() => void wipe()}
      />
    </Card>
  );
}
