import { z } from 'zod';
import { t } from '../i18n';
import { dayOf } from './dates';
import { LENGTH, RANGE } from './limits';
import { parametersField } from './parameterDraft';
import type { Bean, Gear } from './records';
import { refused } from './typedNumber';
import { nameField, readGrams, textField, typedField } from './typedValues';
import { byAttribute, GEAR_TYPES, PROCESSES, STATUSES } from './vocabulary';

// Refuses a year that is only half typed.
const isRecentYear = (date: string) => /^(19|2\d)\d\d-/.test(date);

const roastDate = typedField((day) => {
  if (!day) return { value: null };
  if (!isRecentYear(day)) return refused(t('problem.date', { label: t('field.roastDate') }));
  return day > dayOf(Date.now()) ? refused(t('problem.future')) : { value: day };
});

const gearIds = z.array(z.string()).readonly();
const blankAsNull = <T extends string>(value: T | '') => value || null;

export const beanForm = z.object({
  name: nameField(LENGTH.beanName),
  roaster: textField(t('field.roaster'), LENGTH.line),
  purchasedFrom: textField(t('field.purchasedFrom'), LENGTH.line),
  origin: textField(t('field.origin'), LENGTH.line),
  process: z.enum(['', ...PROCESSES]).transform(blankAsNull),
  processOther: textField(t('field.processOther'), LENGTH.line),
  roastDate,
  weightG: typedField((text) => readGrams(t('field.weight'), text, RANGE.weightG)),
  flavourNotes: textField(t('field.flavourNotes'), LENGTH.notes),
  finished: z.boolean(),
});

export const beanDraft = (bean?: Bean): z.input<typeof beanForm> => ({
  name: bean?.name ?? '',
  roaster: bean?.roaster ?? '',
  purchasedFrom: bean?.purchasedFrom ?? '',
  origin: bean?.origin ?? '',
  process: bean?.process ?? '',
  processOther: bean?.processOther ?? '',
  roastDate: bean?.roastDate ?? '',
  weightG: String(bean?.weightG ?? ''),
  flavourNotes: bean?.flavourNotes ?? '',
  finished: bean?.finished ?? false,
});

export const gearForm = z.object({
  name: nameField(LENGTH.name),
  type: z.enum(GEAR_TYPES),
  model: textField(t('field.model'), LENGTH.line),
  suitsNotes: textField(t('field.suits'), LENGTH.notes),
});

export const gearDraft = (gear?: Gear): z.input<typeof gearForm> => ({
  name: gear?.name ?? '',
  type: gear?.type ?? 'dripper',
  model: gear?.model ?? '',
  suitsNotes: gear?.suitsNotes ?? '',
});

export const recipeForm = z
  .object({
    name: nameField(LENGTH.name),
    status: z.enum(STATUSES),
    parameters: parametersField,
    gearIds,
    steps: textField(t('field.steps'), LENGTH.notes),
    parentRecipeId: z.string().nullable(),
  })
  .transform(({ parameters, ...rest }) => ({ ...rest, ...parameters }));

export const brewForm = z
  .object({
    brewedAt: z.string().refine(isRecentYear, t('problem.date', { label: t('field.brewedAt') })),
    beanId: z.string().min(1, t('problem.bean')),
    recipeId: z.string().transform(blankAsNull),
    parameters: parametersField,
    gearIds,
    ...byAttribute(() => z.number()),
    overall: z
      .number()
      .nullable()
      .pipe(z.number(t('problem.overall', RANGE.score))),
    notes: textField(t('field.notes'), LENGTH.notes),
  })
  .transform(({ parameters, ...rest }) => ({ ...rest, ...parameters }));

export type RecipeDraft = z.input<typeof recipeForm>;
export type BrewDraft = z.input<typeof brewForm>;
