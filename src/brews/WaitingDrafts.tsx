import { useIsFocused } from 'expo-router';
import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { momentText } from '../domain/dates';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { find } from '../store/diary';
import { changeDrafts } from '../store/draftCommands';
import type { Draft } from '../store/drafts';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { selectBeanLabels } from '../store/labels';
import type { State } from '../store/state';
import { Button, RoundButton } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/theme';
import { reportFailure } from '../ui/toast';
import { resume } from '../widgets/routes';

/** Cups kept for later, and whatever else an editor held when the app was closed. */
export function WaitingDrafts() {
  // The draft of an editor that covers this list gets no row while it is being typed.
  const isCovered = !useIsFocused();
  const keys = useAppSelector(
    (state) => Object.keys(state.drafts).reverse(),
    (shown, present) => isCovered || shallowEqual(shown, present),
  );
  return keys.map((key) => <DraftRow key={key} draftKey={key} />);
}

function wordingOf(state: State, key: string) {
  const draft = state.drafts[key];
  if (!draft) return null;
  const { kind, params, values } = draft;
  // An edit holds its changes only.
  const known: Draft['values'] = { ...find(state.diary, kind, params.id), ...values };
  const text = (name: string) => (typeof known[name] === 'string' ? known[name] : '');
  const name = kind === 'brews' ? selectBeanLabels(state).get(text('beanId')) : text('name').trim();
  return {
    title: joined([t(params.kept ? 'editor.kept' : `draft.${params.id ? 'edit' : 'new'}.${kind}`), name]),
    moment: momentText(Number.isNaN(Date.parse(text('brewedAt'))) ? draft.changedAt : text('brewedAt')),
  };
}

function editsDeletedRecord({ drafts, diary }: State, key: string) {
  const draft = drafts[key];
  return Boolean(draft?.params.id && diary.records[draft.kind].get(draft.params.id)?.deletedAt);
}

const DraftRow = memo(function DraftRow({ draftKey }: { draftKey: string }) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const wording = useAppSelector((state) => wordingOf(state, draftKey), shallowEqual);
  const isOrphan = useAppSelector((state) => editsDeletedRecord(state, draftKey));
  const [asking, setAsking] = useState(false);
  const discard = useCallback(
    () => void reportFailure(dispatch(changeDrafts({ [draftKey]: null }))),
    [dispatch, draftKey],
  );
  useEffect(() => {
    if (isOrphan) discard();
  }, [isOrphan, discard]);
  if (!wording || isOrphan) return null;
  return (
    <View testID="draft-row" style={[layout.row, styles.row]}>
      <View accessible style={layout.fill}>
        <Text variant="label" numberOfLines={6}>
          {wording.title}
        </Text>
        <Text variant="fine">{wording.moment}</Text>
      </View>
      <Button inBar label={t('draft.resume')} onPress={() => resume(store.getState().drafts[draftKey]!)} />
      <RoundButton kind="plain" icon="close" label={t('draft.discard')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('editor.leaveTitle')}
          body={wording.title}
          confirm={t('editor.discard')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            discard();
          }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    marginBottom: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.highlight,
  },
});
