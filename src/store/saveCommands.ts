import type { RecipeSetup } from '../domain/prefill';
import type { Bean, Brew, Collection, Content, Cup, Gear, Live, SyncRecord } from '../domain/records';
import { created, edited, relinked } from './changes';
import { find, type Diary } from './diary';
import { newId } from './ids';
import { beanAdded, type Command } from './state';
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

export const saveBean =
  (content: Content<'beans'>, opened?: Bean): Command =>
  async (dispatch) => {
    const id = opened?.id ?? newId();
    await dispatch(commit((diary) => saved(diary, 'beans', id, content, opened)));
    if (!opened) dispatch(beanAdded(id));
  };

export const saveGear = (content: Content<'equipment'>, opened?: Gear) =>
  commit((diary) => saved(diary, 'equipment', opened?.id ?? newId(), content, opened));

export const saveBrew = (content: WithGear<'brews'>, opened?: Cup) =>
  commit((diary) =>
    savedWithGear(
      diary,
      'brews',
      opened?.brew.id ?? newId(),
      content,
      opened && { record: opened.brew, gearIds: opened.gearIds },
    ),
  );

/** Resolves to the recipe's id. A recipe made from a brew that has none becomes that brew's recipe. */
export const saveRecipe =
  (content: WithGear<'recipes'>, from: { opened?: RecipeSetup; brewId?: string }): Command<string> =>
  async (dispatch) => {
    const id = from.opened?.id ?? newId();
    const opened = from.opened && { record: from.opened.recipe, gearIds: from.opened.gearIds };
    await dispatch(
      commit((diary) => {
        const brew = find(diary, 'brews', from.brewId);
        return [
          ...savedWithGear(diary, 'recipes', id, content, opened),
          ...(brew && lacksRecipe(diary, brew) ? edited(diary, 'brews', brew, { recipeId: id }) : []),
        ];
      }),
    );
    return id;
  };

const lacksRecipe = (diary: Diary, { recipeId }: Brew) =>
  !recipeId || Boolean(diary.records.recipes.get(recipeId)?.deletedAt);

export const amend = <C extends Collection>(collection: C, record: Live<C>, content: Partial<Content<C>>) =>
  commit((diary) => edited(diary, collection, record, content));
