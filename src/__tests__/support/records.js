// Builders of stored records, shared by the Jest and the browser tests.
import { randomUUID } from 'node:crypto';

let sequence = 0;

function entry(collection, content) {
  const stamp = new Date(Date.UTC(2020, 0, 1) + ++sequence * 1000).toISOString();
  const record = { id: randomUUID(), createdAt: stamp, updatedAt: stamp, deletedAt: null, ...content };
  return { collection, record, id: record.id };
}

const V60 = { method: 'v60', doseG: 15, waterG: 250, timeSec: 180, tempC: 93, grind: '18' };
export const TASTE = { sweetness: 3, acidity: 3, body: 3, bitterness: 3, aroma: 3, balance: 3 };

const withLinks = (owner, collection, field, gear) => ({
  ...owner,
  links: gear.map(({ id }) => entry(collection, { [field]: owner.id, equipmentId: id })),
});

export const bean = (name, content) =>
  entry('beans', {
    name,
    roaster: null,
    purchasedFrom: null,
    origin: null,
    process: null,
    processOther: null,
    roastDate: null,
    weightG: null,
    flavourNotes: null,
    finished: false,
    ...content,
  });

export const gear = (name, type, content) =>
  entry('equipment', { name, type, model: null, suitsNotes: null, ...content });

export const recipe = (name, { gear: kit = [], ...content } = {}) =>
  withLinks(
    entry('recipes', { name, ...V60, steps: null, status: 'trial', parentRecipeId: null, ...content }),
    'recipeEquipment',
    'recipeId',
    kit,
  );

/** Each brew is a little later than the one built before it, within the last day. */
export const brew = ({ id: beanId }, { gear: kit = [], ...content } = {}) =>
  withLinks(
    entry('brews', {
      brewedAt: new Date(Date.now() - 86_400_000 + sequence * 1000).toISOString(),
      beanId,
      recipeId: null,
      ...V60,
      ...TASTE,
      overall: 3,
      notes: null,
      ...content,
    }),
    'brewEquipment',
    'brewId',
    kit,
  );

/** Built records and their links, as a SyncStore carries them. */
export const entries = (built) =>
  built
    .flatMap((item) => [item, ...(item.links ?? [])])
    .map(({ collection, record }) => ({ collection, record }));

/** The diary of acceptance check 7. */
export function combinationsDiary() {
  const [bag, a, b, x] = [bean('Ridge'), gear('A', 'grinder'), gear('B', 'grinder'), gear('X', 'dripper')];
  const cup = (grinder, overall) => brew(bag, { overall, gear: [grinder, x] });
  return { a, b, x, all: [bag, a, b, x, cup(b, 3), cup(b, 3), cup(a, 4), cup(a, 5)] };
}
