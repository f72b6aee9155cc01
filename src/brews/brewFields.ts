import type { BrewDraft } from '../domain/forms';
import { formFields } from '../ui/formFields';

export const { useField, FormInput, FormDate } = formFields<BrewDraft>();
