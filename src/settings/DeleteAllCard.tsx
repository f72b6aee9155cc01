import { useState } from 'react';
import { momentText } from '../domain/dates';
import { t } from '../i18n';
import { deleteAll } from '../store/deleteCommands';
import { lastWipe } from '../store/diary';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { Card } from '../ui/layout';
import { Notice } from '../ui/states';
import { Text } from '../ui/Text';
import { reportFailure, toast } from '../ui/toast';

// On the page rather than in a dialog, which the keyboard would cover on a small phone.
export function DeleteAllCard() {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const label = t('settings.deleteConfirm');
  const isLocal = useAppSelector(({ sync }) => sync.account === 'none');
  const outcome = useAppSelector(({ diary, sync }) => {
    const wipe = lastWipe(diary);
    if (wipe?.updatedAt !== sync.clearedWipe) return wipe && t('settings.notCleared');
    return wipe.at ? t('settings.cleared', { date: momentText(wipe.at) }) : t('settings.clearedInDoubt');
  });
  const word = typed.normalize('NFKC').trim();
  const confirmed = word === t('settings.deleteWord');
  const needsCapitals = !confirmed && word.toUpperCase() === t('settings.deleteWord');

  async function wipe() {
    setTyped('');
    if (await reportFailure(dispatch(deleteAll()))) toast(t('settings.allDeleted'));
  }

  return (
    <Card title={t('settings.startOver')}>
      {outcome && <Notice text={outcome} />}
      <Text variant="caption">{t(isLocal ? 'settings.deleteAllBodyLocal' : 'settings.deleteAllBody')}</Text>
      <Field label={label} problem={needsCapitals ? t('settings.deleteInCapitals') : undefined}>
        <Input label={label} autoCapitalize="characters" value={typed} onChangeText={setTyped} />
      </Field>
      <Button
        kind="destroy"
        label={t('settings.deleteAll')}
        disabled={!confirmed}
        onPress={() => void wipe()}
      />
    </Card>
  );
}
