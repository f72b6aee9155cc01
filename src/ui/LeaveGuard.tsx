import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { t } from '../i18n';
import { Confirm } from './Confirm';
import { useBrowserBack } from './useBrowserBack';

/** Asks before a changed form is left, by Cancel or a swipe. Given `leave`, it stands down and calls it. */
export function LeaveGuard({ leave }: { leave?: () => void }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  const guarded = isDirty && !leave;
  usePreventRemove(guarded, ({ data }) => setAsked(data.action));
  useBrowserBack(guarded, () => navigation.goBack());

  const leaving = Boolean(leave);
  const onLeaving = useEffectEvent(() => leave?.());
  useEffect(() => {
    if (leaving) onLeaving();
  }, [leaving]);

  return (
    asked && (
      <Confirm
        title={t('editor.leaveTitle')}
        body={t('editor.leaveBody')}
        cancel={t('editor.stay')}
        confirm={t('editor.discard')}
        onCancel={() => setAsked(null)}
        onConfirm={() => {
          setAsked(null);
          navigation.dispatch(asked);
        }}
      />
    )
  );
}
