// Shared by the iPhone pickers and their browser twins.

export type Option<T = string> = { value: T; label: string };

export const optionsOf = <T extends string>(values: readonly T[], labelOf: (value: T) => string) =>
  values.map((value): Option<T> => ({ value, label: labelOf(value) }));

export type SelectProps<T> = {
  label: string;
  value: T;
  options: readonly Option<T>[];
  onChange: (value: T) => void;
  problem?: string;
  /** Where the label is drawn: above the box unless this says otherwise. It is always the accessible name. */
  caption?: 'inside' | 'none';
};

export type DateFieldProps = {
  label: string;
  /** A `day` is `yyyy-MM-dd` or empty; a `moment` is an ISO timestamp. */
  kind: 'day' | 'moment';
  value: string;
  onChange: (value: string) => void;
  problem?: string;
};
