import { useFormContext } from 'react-hook-form';
import type { BrewDraft } from '../domain/forms';
import type { SetupDraft } from '../domain/prefill';

/** Reads and replaces the parameters and gear of the brew form together. */
export function useSetupDraft() {
  const { getValues, setValue } = useFormContext<BrewDraft>();
  return {
    present: (): SetupDraft => ({ parameters: getValues('parameters'), gearIds: getValues('gearIds') }),
    fill({ parameters, gearIds }: SetupDraft) {
      setValue('parameters', parameters, { shouldDirty: true });
      setValue('gearIds', gearIds, { shouldDirty: true });
    },
  };
}
