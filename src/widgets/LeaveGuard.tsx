import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { t } from '../i18n';
import { Confirm } from '../ui/Confirm';
import { useBrowserBack } from '../ui/useBrowserBack';

type Action = { label: string; onPress: () => void };

type Props = {
  changed: boolean;
  /** The form is a cup that was kept for later, so all of it would be discarded. */
  isKept: boolean;
  /** Once given, the guard stands down and calls it. */
  leave?: () => void;
  onDiscard: () => Promise<unknown>;
  onKeep?: () => void;
  /** Given Keep for later while that is on offer, and not already in the question. */
  children: (keep?: Action) => ReactNode;
};

/** Asks before a changed form is left, by Cancel or a swipe. */
export function LeaveGuard({ changed, isKept, leave, onDiscard, onKeep, children }: Props) {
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
  const keep = onKeep && { label: t('editor.keepForLater'), onPress: answering(onKeep) };
  return (
    <>
      {children(changed && !asked ? keep : undefined)}
      {asked && (
        <Confirm
          title={t(isKept ? 'editor.keptTitle' : 'editor.leaveTitle')}
          body={t(isKept ? 'editor.keptBody' : 'editor.leaveBody')}
          cancel={t('editor.stay')}
          confirm={t('editor.discard')}
          extra={keep}
          onCancel={answering()}
          onConfirm={answering(() => void onDiscard().then(() => navigation.dispatch(asked)))}
        />
      )}
    </>
  );
}
