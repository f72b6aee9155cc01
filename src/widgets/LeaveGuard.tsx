import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { t } from '../i18n';
import { Confirm } from '../ui/Confirm';
import { useBrowserBack } from '../ui/useBrowserBack';

/** Leaves the editor and keeps its draft; undefined where that is not on offer. */
export const KeepForLater = createContext<(() => void) | undefined>(undefined);

type Props = {
  changed: boolean;
  /** Once given, the guard stands down and calls it. */
  leave?: () => void;
  onDiscard: () => Promise<unknown>;
  onKeep?: () => void;
  children: ReactNode;
};

/** Asks before a changed form is left, by Cancel or a swipe. */
export function LeaveGuard({ changed, leave, onDiscard, onKeep, children }: Props) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  const guarded = changed && !leave;
  usePreventRemove(guarded, ({ data }) => setAsked(data.action));
  useBrowserBack(guarded, () => navigation.goBack());

  const leaving = Boolean(leave);
  const onLeaving = useEffectEvent(() => leave?.());
  useEffect(() => {
    if (leaving) onLeaving();
  }, [leaving]);

  const answering = (answer?: () => void) => () => {
    setAsked(null);
    answer?.();
  };
  return (
    <KeepForLater value={changed && !asked ? onKeep : undefined}>
      {children}
      {asked && (
        <Confirm
          title={t('editor.leaveTitle')}
          body={t('editor.leaveBody')}
          cancel={t('editor.stay')}
          confirm={t('editor.discard')}
          extra={onKeep && { label: t('editor.keepForLater'), onPress: answering(onKeep) }}
          onCancel={answering()}
          onConfirm={answering(() => void onDiscard().then(() => navigation.dispatch(asked)))}
        />
      )}
    </KeepForLater>
  );
}
