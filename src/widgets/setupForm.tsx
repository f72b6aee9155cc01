import { createContext, use, useCallback, useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { SetupDraft } from '../domain/setupDraft';
import { readSetup, type SetupReading } from '../domain/setupReading';
import { raiseTapShield } from '../ui/TapShield';

type Form = { setup: SetupDraft };

const Present = createContext<{ draft: SetupDraft; reading: SetupReading } | null>(null);

/** Reads the form's setup once a keystroke, for all that show a part of it. */
export function SetupReader({ children }: { children: ReactNode }) {
  const draft = useWatch<Form, 'setup'>({ name: 'setup' });
  const present = useMemo(() => ({ draft, reading: readSetup(draft) }), [draft]);
  return <Present value={present}>{children}</Present>;
}

export const useSetup = () => use(Present)!;

/** Changes the setup without following it. */
export function useEditSetup() {
  const { getValues, setValue } = useFormContext<Form>();
  return useCallback(
    (change: (draft: SetupDraft) => SetupDraft) => setValue('setup', change(getValues('setup'))),
    [getValues, setValue],
  );
}

/** The same for an offer, whose place something else takes at once. */
export function useTakeOffer() {
  const edit = useEditSetup();
  return useCallback<typeof edit>(
    (change) => {
      raiseTapShield();
      edit(change);
    },
    [edit],
  );
}
