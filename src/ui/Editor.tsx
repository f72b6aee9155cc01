import { zodResolver } from '@hookform/resolvers/zod';
import type { Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, View, type ScrollView } from 'react-native';
import type { z } from 'zod';
import { t } from '../i18n';
import { Button } from './Button';
import { ProblemFields } from './Field';
import { layout } from './layout';
import { LeaveGuard } from './LeaveGuard';
import { goBack } from './navigation';
import { Controls, Page, Screen } from './Screen';
import { Notice } from './states';
import { BAR_TEXT, Text } from './Text';
import { space } from './theme';
import { reasonOf, toast } from './toast';

type Props<Draft, Values, Result> = {
  title: string;
  schema: z.ZodType<Values, Draft>;
  /** Called once, as the editor opens. */
  draft: () => Draft;
  save: (values: Values) => Promise<Result>;
  /** Where to go when there is no screen to go back to. */
  home: Href;
  afterSave?: (result: Result) => void;
  children: ReactNode;
};

const topWithin = (field: View, content: View) =>
  new Promise<number>((resolve) => field.measureLayout(content, (_, top) => resolve(top)));

export function Editor<Draft extends FieldValues, Values, Result>(props: Props<Draft, Values, Result>) {
  const { title, schema, draft, save, home, afterSave = () => goBack(home), children } = props;
  const [defaultValues] = useState(() => draft() as DefaultValues<Draft>);
  const options = { defaultValues, resolver: zodResolver(schema), shouldFocusError: false };
  // Fields subscribe to the form's state themselves. Passing it down as well would redraw them all.
  const [form] = useState({ ...useForm<Draft, unknown, Values>(options) });
  const [saved, setSaved] = useState<{ result: Result }>();
  const [failure, setFailure] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const [problemFields] = useState(() => new Set<View>());
  const busy = useRef(false);
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const within = content.current;
    if (refusals === 0 || !within) return;
    // A frame later, every field has shown its message.
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all([...problemFields].map((field) => topWithin(field, within)));
      if (tops.length > 0) page.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - space.lg) });
    });
    return () => cancelAnimationFrame(frame);
  }, [refusals, problemFields]);

  async function write(values: Values) {
    try {
      setSaved({ result: await save(values) });
      toast(t('saved'));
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
      <Button inBar kind="outline" label={t('action.cancel')} onPress={() => goBack(home)} />
      <Text variant="title" role="heading" center {...BAR_TEXT} style={layout.fill}>
        {title}
      </Text>
      <Button inBar label={t('action.save')} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header}>
        {failure && (
          <Controls>
            <Notice error text={failure} />
          </Controls>
        )}
        <Page ref={page}>
          <View ref={content} collapsable={false} style={layout.stack}>
            <ProblemFields value={problemFields}>{children}</ProblemFields>
          </View>
        </Page>
      </Screen>
      <LeaveGuard leave={saved && (() => afterSave(saved.result))} />
    </FormProvider>
  );
}
