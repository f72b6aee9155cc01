import { router } from 'expo-router';
import { changeSummary, setupOf, type Setup } from '../domain/comparison';
import { momentText } from '../domain/dates';
import type { Brew, Cup } from '../domain/records';
import { joined, ratioText } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector, useRecord } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { section } from '../ui/List';
import { RowCard } from '../ui/RowCard';
import { ScoreTag } from './ScoreTag';

export const openBrew = ({ id }: Brew) => router.navigate({ pathname: '/brew/[id]', params: { id } });

export const brewAgain = ({ id }: Brew) => router.navigate({ pathname: '/brew/new', params: { again: id } });

export function useBrewNames(brew: Brew) {
  const bean = useRecord('beans', brew.beanId);
  const recipe = useRecord('recipes', brew.recipeId);
  return {
    beanName: bean?.name ?? t('brew.unknownBean'),
    recipeName: recipe?.name,
    howMade: joined([t(`method.${brew.method}`), ratioText(brew)]),
  };
}

function CupRow({ cup, against }: { cup: Cup; against?: Setup }) {
  const { brew } = cup;
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const { beanName, recipeName, howMade } = useBrewNames(brew);
  const changes = against && (changeSummary(against, setupOf(cup), unitsAndGear) || t('change.asRecipe'));
  return (
    <RowCard
      title={beanName}
      note={changes}
      lines={[against ? null : recipeName, joined([howMade, momentText(brew.brewedAt)])]}
      trailing={<ScoreTag score={brew.overall} />}
      onPress={() => openBrew(brew)}
    />
  );
}

/** The brews under a detail page. Given a recipe, each says how it departs from it. */
export const cupSection = (cups: readonly Cup[] | null, against?: Setup) =>
  section('cup', cups ?? [], {
    title: t('tab.index'),
    key: (cup) => cup.brew.id,
    render: (cup) => <CupRow cup={cup} against={against} />,
  });
