import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import type { z } from 'zod';
import { t } from '../i18n';
import { Button } from './Button';
import { ShownProblems } from './Field';
import { layout } from './layout';
import { Controls, Page, Screen } from './Screen';
import { Notice } from './states';
import { BAR_TEXT, Text } from './Text';
import { size, space } from './theme';
import { reasonOf } from './toast';

type Props<Draft, Values> = {
  title: string;
  schema: z.ZodType<Values, Draft>;
  onSave: (values: Values) => Promise<void>;
  onCancel: () => void;
  /** A third way out, which stands in the title's place. */
  extra?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** A message stands under its field. */
const ROOM_FOR_FIELD = 3 * size.target;

const topWithin = (view: View, content: View) =>
  new Promise<number>((resolve) => view.measureLayout(content, (_, top) => resolve(top)));

/** The frame of the surrounding form: Cancel, Save, and the way to the first field that stops a save. */
export function Editor<Draft extends FieldValues, Values>(props: Props<Draft, Values>) {
  const { title, schema, onSave, onCancel, extra, children } = props;
  const form = useFormContext<Draft, unknown, Values>();
  const [failure, setFailure] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const [problems] = useState(() => new Set<View>());
  const busy = useRef(false);
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const within = content.current;
    if (refusals === 0 || !within) return;
    // A frame later, every field has shown its message.
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all([...problems].map((view) => topWithin(view, within)));
      if (tops.length > 0) page.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_FOR_FIELD) });
    });
    return () => cancelAnimationFrame(frame);
  }, [refusals, problems]);

  async function write(values: Values) {
    try {
      await onSave(values);
    } catch (error) {
      const message = t('editor.failed', { reason: reasonOf(error) });
      setFailure(message);
      AccessibilityInfo.announceForAccessibility(message);
      busy.current = false;
    }
  }

  function refuse() {
    setRefusals((count) => count + 1);
    AccessibilityInfo.announceForAccessibility(t('editor.refused'));
    busy.current = false;
  }

  function submit() {
    if (busy.current) return;
    busy.current = true;
    Keyboard.dismiss();
    // `handleSubmit` redraws every field twice, which is worth it only to show their messages.
    const { data } = schema.safeParse(form.getValues());
    void (data ? write(data) : form.handleSubmit(write, refuse)());
  }

  const header = (
    <>
      <Button inBar kind="outline" label={t('action.cancel')} onPress={onCancel} />
      {extra ? (
        <View style={styles.extra}>
          <Button inBar kind="soft" {...extra} />
        </View>
      ) : (
        <Text variant="title" role="heading" center {...BAR_TEXT} style={layout.fill}>
          {title}
        </Text>
      )}
      <Button inBar label={t('action.save')} onPress={submit} />
    </>
  );

  return (
    <Screen header={header}>
      {failure && (
        <Controls>
          <Notice error text={failure} />
        </Controls>
      )}
      <Page ref={page}>
        <View ref={content} collapsable={false} style={styles.cards}>
          <ShownProblems value={problems}>{children}</ShownProblems>
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm }, extra: { flex: 1, alignItems: 'center' } });
