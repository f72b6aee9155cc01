import type {
  Bean,
  Brew,
  Collection,
  Content,
  Cup,
  Gear,
  Live,
  RecipeWithGear,
  SyncRecord,
} from '../domain/records';
import { created, edited, relinked } from './changes';
import { find, type Diary } from './diary';
import { newId } from './ids';
import { recordAdded, type Command } from './state';
import { commit } from './write';

// `opened` is the record as its editor found it; without one, a new record is made.

type WithGear<C extends Collection> = Content<C> & { gearIds: readonly string[] };

const LINKS = { brews: 'brewEquipment', recipes: 'recipeEquipment' } as const;

const saved = <C extends Collection>(
  diary: Diary,
  name: C,
  id: string,
  content: Content<C>,
  opened?: Live<C>,
) => (opened ? edited(diary, name, opened, content) : [created(name, id, content)]);

function savedWithGear<C extends keyof typeof LINKS>(
  diary: Diary,
  collection: C,
  id: string,
  { gearIds, ...content }: WithGear<C>,
  opened?: { record: Live<C>; gearIds: readonly string[] },
): SyncRecord[] {
  const before = opened && find(diary, collection, id) ? opened.gearIds : [];
  return [
    ...saved(diary, collection, id, content as unknown as Content<C>, opened?.record),
    ...relinked(diary, LINKS[collection], id, before, gearIds),
  ];
}

/** Resolves to the record's id. */
const save =
  (
    collection: Collection,
    openedId: string | undefined,
    plan: (diary: Diary, id: string) => SyncRecord[],
  ): Command<string> =>
  async (dispatch) => {
    const id = openedId ?? newId();
    await dispatch(commit((diary) => plan(diary, id)));
    if (!openedId) dispatch(recordAdded({ collection, id }));
    return id;
  };

export const saveBean = (content: Content<'beans'>, opened?: Bean) =>
  save('beans', opened?.id, (diary, id) => saved(diary, 'beans', id, content, opened));

export const saveGear = (content: Content<'equipment'>, opened?: Gear) =>
  save('equipment', opened?.id, (diary, id) => saved(diary, 'equipment', id, content, opened));

export const saveBrew = (content: WithGear<'brews'>, opened?: Cup) =>
  save('brews', opened?.brew.id, (diary, id) =>
    savedWithGear(diary, 'brews', id, content, opened && { record: opened.brew, gearIds: opened.gearIds }),
  );

/** A recipe made from a brew that has none becomes that brew's recipe. */
export const saveRecipe = (
  content: WithGear<'recipes'>,
  { opened, brewId }: { opened?: RecipeWithGear; brewId?: string },
) =>
  save('recipes', opened?.recipe.id, (diary, id) => {
    const brew = find(diary, 'brews', brewId);
    return [
      ...savedWithGear(
        diary,
        'recipes',
        id,
        content,
        opened && { record: opened.recipe, gearIds: opened.gearIds },
      ),
      ...(brew && lacksRecipe(diary, brew) ? edited(diary, 'brews', brew, { recipeId: id }) : []),
    ];
  });

const lacksRecipe = (diary: Diary, { recipeId }: Brew) =>
  !recipeId || Boolean(diary.records.recipes.get(recipeId)?.deletedAt);

export const amend = <C extends Collection>(collection: C, record: Live<C>, content: Partial<Content<C>>) =>
  commit((diary) => edited(diary, collection, record, content));
