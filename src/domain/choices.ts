import { t } from '../i18n';
import { dayText, momentText } from './dates';
import type { Bean, Recipe } from './records';
import { joined, ratioText } from './wording';

type Named = { id: string; name: string; createdAt: string };

/** Picker options. Records that share a name get details added, one at a time, until they differ. */
function toldApart<T extends Named>(items: readonly T[], details: ((item: T) => string | null)[]) {
  const options = items.map((item) => ({ item, value: item.id, label: item.name }));
  for (const detail of [...details, (item: T) => t('added', { date: momentText(item.createdAt) })]) {
    const uses = new Map<string, number>();
    for (const { label } of options) uses.set(label, (uses.get(label) ?? 0) + 1);
    for (const option of options) {
      if (uses.get(option.label) !== 1) option.label = joined([option.label, detail(option.item)]);
    }
  }
  return options.map(({ value, label }) => ({ value, label }));
}

/** Active bags, and the bag of the brew being edited even if it is finished. */
export const beanChoices = (beans: readonly Bean[], keptIds: string[]) =>
  toldApart(
    beans.filter((bean) => !bean.finished || keptIds.includes(bean.id)),
    [(bean) => bean.roastDate && dayText(bean.roastDate), (bean) => bean.roaster],
  );

export const recipeChoices = (recipes: readonly Recipe[]) =>
  toldApart(recipes, [(recipe) => joined([t(`method.${recipe.method}`), ratioText(recipe)])]);
