import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { momentText } from '../domain/dates';
import { t } from '../i18n';
import { lastWipe } from '../store/diary';
import { draftKey, type Opening } from '../store/drafts';
import { useAppStore } from '../store/hooks';
import type { Command, State } from '../store/state';
import { Button } from '../ui/Button';
import { Editor } from '../ui/Editor';
import { goBack } from '../ui/navigation';
import { Notice } from '../ui/states';
import { raiseTapShield } from '../ui/TapShield';
import { reportFailure, toast } from '../ui/toast';
import { LeaveGuard } from './LeaveGuard';
import { HOME, showHome } from './routes';
import { useDraftStore } from './useDraftStore';

type Props<Draft, Values> = Opening & {
  title: string;
  schema: z.ZodType<Values, Draft>;
  /** The values of a fresh editor. Called once, as it opens. */
  draft: (state: State) => Draft;
  /** Brings a stored draft up to date with the diary and the settings. */
  resume?: (draft: Draft, state: State) => Draft;
  save: (values: Values, draftKey: string) => Command<string>;
  afterSave?: (id: string) => void;
  keepsForLater?: boolean;
  children: ReactNode;
};

/** An editor's life: it opens on what was left unsaved, keeps that as it changes, and ends it in one of three ways. */
export function RecordEditor<Draft extends FieldValues, Values>(props: Props<Draft, Values>) {
  const { kind, params, title, schema, draft, resume = (values) => values, save, children } = props;
  const { afterSave = () => goBack(HOME[kind]) } = props;
  const store = useAppStore();
  const key = draftKey({ kind, params });
  const [start] = useState(() => {
    const state = store.getState();
    const [fresh, stored] = [draft(state), state.drafts[key]];
    return {
      fresh,
      stored,
      wipe: lastWipe(state.diary),
      values: stored ? resume({ ...fresh, ...stored.values }, state) : fresh,
    };
  });
  const liveForm = useForm<Draft, unknown, Values>({
    defaultValues: start.values as DefaultValues<Draft>,
    resolver: zodResolver(schema),
    shouldFocusError: false,
  });
  // Each field follows its own state. Handing down the form's would draw them all twice as it opens.
  const [form] = useState({ ...liveForm });
  const { changed, keeper } = useDraftStore({ kind, params }, start, form.subscribe);
  // A cup that was kept on purpose needs no explaining.
  const [interruptedAt, setInterruptedAt] = useState(params.kept ? undefined : start.stored?.changedAt);
  const [ending, setEnding] = useState<{ leave: () => void }>();

  async function write(values: Values) {
    // An untouched editor holds only what it copied, which Delete all data on another phone has removed.
    if (!changed && lastWipe(store.getState().diary) !== start.wipe)
      throw new Error(t('sync.deletedMeanwhile'));
    const id = await keeper.close(() => store.dispatch(save(values, key)));
    setEnding({ leave: () => afterSave(id) });
    toast(t('saved'));
  }

  async function keepForLater() {
    if (!(await reportFailure(keeper.close(keeper.keepForLater)))) return;
    setEnding({ leave: () => showHome(kind) });
    toast(t('editor.kept'));
  }

  function startAfresh() {
    raiseTapShield();
    form.reset(start.fresh);
    setInterruptedAt(undefined);
  }

  return (
    <FormProvider {...form}>
      <LeaveGuard
        changed={changed}
        isKept={Boolean(params.kept)}
        leave={ending?.leave}
        onDiscard={() => reportFailure(keeper.close(keeper.drop))}
        onKeep={props.keepsForLater ? keepForLater : undefined}
      >
        {(keep) => (
          <Editor
            extra={keep}
            title={title}
            schema={schema}
            onSave={write}
            onCancel={() => goBack(HOME[kind])}
          >
            {interruptedAt && (
              <Notice text={t('editor.restored', { date: momentText(interruptedAt) })}>
                <Button inBar kind="plain" label={t('editor.startAfresh')} onPress={startAfresh} />
              </Notice>
            )}
            {children}
          </Editor>
        )}
      </LeaveGuard>
    </FormProvider>
  );
}
