export const METHODS = [
  'hand_drip',
  'v60',
  'french_press',
  'espresso',
  'aeropress',
  'moka',
  'cold_brew',
  'other',
] as const;
export const STATUSES = ['go_to', 'worked_well', 'to_revise', 'trial'] as const;
export const PROCESSES = ['washed', 'natural', 'honey', 'anaerobic', 'other'] as const;
export const GEAR_TYPES = ['dripper', 'grinder', 'filter', 'kettle', 'scale', 'other'] as const;
export const ATTRIBUTES = ['sweetness', 'acidity', 'body', 'bitterness', 'aroma', 'balance'] as const;

export type Method = (typeof METHODS)[number];
export type Status = (typeof STATUSES)[number];
export type Attribute = (typeof ATTRIBUTES)[number];

export const byAttribute = <T>(valueOf: (attribute: Attribute) => T) =>
  Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, valueOf(attribute)])) as Record<Attribute, T>;
