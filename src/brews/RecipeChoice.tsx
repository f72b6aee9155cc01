import { useMemo, useState } from 'react';
import { blankSetup, copyOf, overwritesTyping, type RecipeSetup, type SetupDraft } from '../domain/prefill';
import { t } from '../i18n';
import { find } from '../store/diary';
import { useAppSelector, useAppStore } from '../store/hooks';
import { recipeSetupOf, selectUnitsAndGear, selectRecipeChoices } from '../store/selectors';
import { Button } from '../ui/Button';
import { FormSelect } from '../ui/formFields';
import { Notice } from '../ui/states';
import { useSetupDraft } from './useSetupDraft';

/** Choosing a recipe fills the form. `recipe` is the one chosen now. */
export function RecipeChoice({ recipe }: { recipe?: RecipeSetup }) {
  const store = useAppStore();
  const choices = useAppSelector(selectRecipeChoices);
  const options = useMemo(() => [{ value: '', label: t('brew.noRecipe') }, ...choices], [choices]);
  const { present, fill } = useSetupDraft();
  const [replaced, setReplaced] = useState<SetupDraft | null>(null);

  function prefill(id: string) {
    const state = store.getState();
    const unitsAndGear = selectUnitsAndGear(state);
    const chosen = find(state.diary, 'recipes', id);
    if (!chosen) return;
    const next = copyOf(recipeSetupOf(state.diary, chosen), unitsAndGear);
    const filled = recipe ? copyOf(recipe, unitsAndGear) : blankSetup(unitsAndGear, state.diary.timeline[0]);
    // Browsing on through recipes keeps the offer, so the typed values are never out of reach.
    if (overwritesTyping(present(), filled, next)) setReplaced(present());
    fill(next);
  }

  return (
    <>
      <FormSelect name="recipeId" label={t('field.recipe')} options={options} onChosen={prefill} />
      {replaced && (
        <Notice text={t('brew.replaced')}>
          <Button
            kind="plain"
            label={t('action.undo')}
            onPress={() => {
              fill(replaced);
              setReplaced(null);
            }}
          />
        </Notice>
      )}
    </>
  );
}
