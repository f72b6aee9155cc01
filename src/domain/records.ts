import { z } from 'zod';
import { fits, LENGTH, RANGE, type Range } from './limits';
import { byAttribute, GEAR_TYPES, METHODS, PROCESSES, STATUSES } from './vocabulary';

const UTC_LENGTH = '2000-01-01T00:00:00.000Z'.length;

// Timestamps are compared as text everywhere, which needs one spelling.
const instant = z.iso
  .datetime({ offset: true })
  .overwrite((text) =>
    text.length === UTC_LENGTH || Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString(),
  );
const id = z.string().min(1).max(LENGTH.line);
const text = (max: number) => z.string().refine((value) => fits(value, max));
const number = ({ min, max }: Range) => z.number().min(min).max(max);
const optional = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);
const score = number(RANGE.score).int();

const stamps = { id, createdAt: instant, updatedAt: instant };
const live = {
  ...stamps,
  deletedAt: optional(z.null()),
  /** The `updatedAt` of the wipe that the phone had seen when it saved this version. */
  afterWipe: instant.optional(),
  /** When a diary that was kept apart from this iCloud was brought into it. */
  joinedAt: instant.optional(),
};
const tombstone = z.object({
  ...stamps,
  deletedAt: instant,
  /** On a brew that was deleted by itself. */
  beanId: id.optional(),
  /** On a bean: its brews, which were deleted with it or before it, and the `deletedAt` of each. */
  brews: z.record(id, instant).optional(),
});

const parameters = z.object({
  method: z.enum(METHODS),
  doseG: number(RANGE.doseG),
  waterG: number(RANGE.waterG),
  timeSec: number(RANGE.timeSec).int(),
  tempC: optional(number(RANGE.tempC)),
  grind: optional(text(LENGTH.grind)),
});

const schemas = {
  beans: z.object({
    ...live,
    name: text(LENGTH.beanName).min(1),
    roaster: optional(text(LENGTH.line)),
    purchasedFrom: optional(text(LENGTH.line)),
    origin: optional(text(LENGTH.line)),
    process: optional(z.enum(PROCESSES)),
    processOther: optional(text(LENGTH.line)),
    roastDate: optional(z.iso.date()),
    weightG: optional(number(RANGE.weightG)),
    flavourNotes: optional(text(LENGTH.notes)),
    finished: z.boolean(),
  }),
  recipes: z.object({
    ...live,
    name: text(LENGTH.name).min(1),
    ...parameters.shape,
    steps: optional(text(LENGTH.notes)),
    status: z.enum(STATUSES),
    parentRecipeId: optional(id),
  }),
  equipment: z.object({
    ...live,
    name: text(LENGTH.name).min(1),
    type: z.enum(GEAR_TYPES),
    model: optional(text(LENGTH.line)),
    suitsNotes: optional(text(LENGTH.notes)),
  }),
  brews: z.object({
    ...live,
    brewedAt: instant,
    beanId: id,
    recipeId: optional(id),
    ...parameters.shape,
    ...byAttribute(() => score),
    /** The six scores above were left at rest. Read it through `isTasted`. */
    notTasted: z.boolean().optional(),
    overall: score,
    notes: optional(text(LENGTH.notes)),
  }),
  recipeEquipment: z.object({ ...live, recipeId: id, equipmentId: id }),
  brewEquipment: z.object({ ...live, brewId: id, equipmentId: id }),
  /** The last Delete all data. `at` is when, or null once the clock that said so is in doubt. */
  wipes: z.object({ ...live, at: optional(instant) }),
};

export type Collection = keyof typeof schemas;
export type Live<C extends Collection = Collection> = z.output<(typeof schemas)[C]>;
export type Tombstone = z.output<typeof tombstone>;
export type StoredRecord = Live | Tombstone;
export type SyncRecord = { collection: Collection; record: StoredRecord };
export type LiveEntry = { collection: Collection; record: Live };
/** A record without its id and timestamps: what a user edits. */
export type Content<C extends Collection> = Omit<Live<C>, keyof typeof live>;

export type Bean = Live<'beans'>;
export type Recipe = Live<'recipes'>;
export type Gear = Live<'equipment'>;
export type Brew = Live<'brews'>;
export type Wipe = Live<'wipes'>;
export type BrewParameters = z.output<typeof parameters>;
export type GearLink = Live<'recipeEquipment' | 'brewEquipment'>;

/** A brew with the set of gear linked to it. */
export type Cup = { brew: Brew; gearIds: readonly string[] };

/** A recipe with the set of gear linked to it. */
export type RecipeWithGear = { recipe: Recipe; gearIds: readonly string[] };

export const COLLECTIONS = Object.keys(schemas) as Collection[];

/** The collections that hold what a user typed. */
export const TEXT_COLLECTIONS: readonly Collection[] = ['beans', 'recipes', 'equipment', 'brews'];

export const isLiveEntry = (entry: SyncRecord): entry is LiveEntry => !entry.record.deletedAt;

export const keyOf = (collection: Collection, id: string) => `${collection}/${id}`;

const compiled = new Map<Collection | 'tombstone', z.ZodType<StoredRecord>>();

/** A compiled schema reads a long diary several times faster. Each is compiled when it is first needed. */
function readerOf(kind: Collection | 'tombstone') {
  // Loose, so that fields written by a later release survive an edit made in this one.
  if (!compiled.has(kind))
    compiled.set(kind, z.compile(kind === 'tombstone' ? tombstone : schemas[kind].loose()));
  return compiled.get(kind)!;
}

/** The one check for whatever comes from the database or from iCloud. Null means unreadable. */
export function readRecord(candidate: unknown): SyncRecord | null {
  const { collection, record } = (candidate ?? {}) as Partial<SyncRecord>;
  if (!collection || !COLLECTIONS.includes(collection)) return null;
  const { data } = readerOf(record?.deletedAt ? 'tombstone' : collection).safeParse(record);
  return data ? { collection, record: data } : null;
}
