import type { Recipe } from '../domain/records';
import { t } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import { amend } from '../store/saveCommands';
import { Select } from '../ui/Select';
import { reportFailure } from '../ui/toast';
import { STATUS_OPTIONS } from './statusOptions';

/** Saves a recipe's status as it is chosen. */
export function StatusSelect({ recipe }: { recipe: Recipe }) {
  const dispatch = useAppDispatch();
  return (
    <Select
      label={t('field.status')}
      value={recipe.status}
      options={STATUS_OPTIONS}
      onChange={(status) => void reportFailure(dispatch(amend('recipes', recipe, { status })))}
    />
  );
}
