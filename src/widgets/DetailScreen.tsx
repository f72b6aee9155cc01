import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import type { Command } from '../store/state';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { goBack } from '../ui/navigation';
import { StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { reportFailure, toast } from '../ui/toast';
import { editRecord, HOME, type Kind } from './routes';

const WORDS = { brews: 'brew', beans: 'bean', recipes: 'recipe', equipment: 'gear' } as const;

type Props = {
  kind: Kind;
  id: string;
  /** What a deletion takes with it; null until that is known. */
  consequence: string | null;
  deletion: Command;
  children: ReactNode;
};

/** The frame of a record's page: Back, Delete and Edit. */
export function DetailScreen({ kind, id, consequence, deletion, children }: Props) {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

  async function remove() {
    // Leaving first keeps the page from flashing "Nothing here".
    goBack(HOME[kind]);
    if (await reportFailure(dispatch(deletion))) toast(t('deleted'));
  }

  const actions = (
    <>
      <Button inBar kind="danger" label={t('action.delete')} onPress={() => setAsking(true)} />
      <Button inBar kind="soft" label={t('action.edit')} onPress={() => editRecord(kind, id)} />
    </>
  );
  return (
    <StackScreen title={t(`${WORDS[kind]}.title`)} home={HOME[kind]} action={actions}>
      {children}
      {asking && (
        <Confirm
          title={t(`${WORDS[kind]}.deleteTitle`)}
          body={consequence ?? t('counting')}
          waiting={consequence === null}
          confirm={t('action.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            void remove();
          }}
        />
      )}
    </StackScreen>
  );
}

export function DetailTitle({ name, caption }: { name: string; caption: string }) {
  return (
    <View style={{ paddingHorizontal: space.xs }}>
      <Text variant="heading" role="heading">
        {name}
      </Text>
      {caption ? <Text tone="secondary">{caption}</Text> : null}
    </View>
  );
}
