import { STATUSES } from '../domain/vocabulary';
import { t } from '../i18n';
import { optionsOf } from '../ui/pickerProps';

export const STATUS_OPTIONS = optionsOf(STATUSES, (status) => t(`status.${status}`));
