import { previousCup } from '../domain/bag';
import { departureSummary, progressSummary } from '../domain/changeWording';
import { roastedText } from '../domain/choices';
import { momentText } from '../domain/dates';
import type { Cup } from '../domain/records';
import { setupOf } from '../domain/setup';
import { isTasted, tallyOf } from '../domain/statistics';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { deleteBrew } from '../store/deleteCommands';
import { cupsOfBean } from '../store/diary';
import { useAppSelector, useCup, useRecipeWithGear, useRecord } from '../store/hooks';
import { selectRecipeLabels } from '../store/labels';
import { selectIsWhole, selectUnitsAndGear } from '../store/selectors';
import { Button } from '../ui/Button';
import { Card, layout, Wrap } from '../ui/layout';
import { LinkRow } from '../ui/RowCard';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DetailScreen, DetailTitle } from '../widgets/DetailScreen';
import { Absent, useParams } from '../widgets/opening';
import { addTasteScores, brewAgain, compare, openRecord, saveAsRecipe } from '../widgets/routes';
import { ScoreTag } from '../widgets/ScoreTag';
import { SetupCard } from '../widgets/SetupCard';
import { TasteRadar } from '../widgets/TasteRadar';
import { useBeanLabel } from './useBeanLabel';

export function BrewDetail() {
  const cup = useCup(useParams().id);
  return cup ? <CupPage cup={cup} /> : <Absent />;
}

function CupPage({ cup }: { cup: Cup }) {
  const { brew } = cup;
  return (
    <DetailScreen kind="brews" id={brew.id} consequence={t('brew.deleteBody')} deletion={deleteBrew(brew.id)}>
      <Page>
        <DetailTitle
          name={useBeanLabel(brew)}
          caption={joined([t(`method.${brew.method}`), momentText(brew.brewedAt)])}
        />
        <SetupCard setup={setupOf(cup)} corner={<ScoreTag score={brew.overall} />} notes={brew.notes} />
        <Wrap>
          <Button
            icon="again"
            label={t('action.brewAgain')}
            onPress={() => brewAgain(brew.id)}
            style={layout.grow}
          />
          <Button
            kind="soft"
            label={t('action.saveAsRecipe')}
            onPress={() => saveAsRecipe(brew.id)}
            style={layout.grow}
          />
        </Wrap>
        <Links cup={cup} />
        <Card title={t('taste.title')}>
          {isTasted(brew) ? (
            <TasteRadar oneCup tally={tallyOf([cup])} />
          ) : (
            <>
              <Text variant="title">{t('taste.notTasted')}</Text>
              <Text tone="secondary">{t('taste.notTastedBody')}</Text>
              <Button kind="soft" label={t('taste.add')} onPress={() => addTasteScores(brew.id)} />
            </>
          )}
        </Card>
      </Page>
    </DetailScreen>
  );
}

/** The cup before this one, the recipe and the bag. */
function Links({ cup }: { cup: Cup }) {
  const { brew } = cup;
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  const bean = useRecord('beans', brew.beanId);
  const source = useRecipeWithGear(brew.recipeId);
  const recipeLabel = useAppSelector((state) => selectRecipeLabels(state).get(brew.recipeId ?? ''));
  const previous = useAppSelector((state) => {
    const cups = cupsOfBean(state.diary, brew.beanId);
    return (
      previousCup(cups, brew) ?? (selectIsWhole(state) ? previousCup(cups, brew, 'anyMethod') : undefined)
    );
  });
  if (!bean && !source && !previous) return null;
  return (
    <Card compact>
      {previous && (
        <LinkRow
          icon="swap"
          title={t('brew.sinceLast')}
          note={progressSummary(previous, cup, unitsAndGear)}
          onPress={() => compare({ a: previous.brew.id, b: brew.id })}
        />
      )}
      {source && (
        <LinkRow
          icon="book"
          title={recipeLabel ?? ''}
          note={departureSummary(cup, source, unitsAndGear)}
          onPress={() => openRecord('recipes', source.recipe.id)}
          action={
            <Button
              inBar
              kind="soft"
              label={t('action.compare')}
              onPress={() => compare({ a: source.recipe.id, b: brew.id })}
            />
          }
        />
      )}
      {bean && (
        <LinkRow
          icon="bean"
          title={bean.name}
          lines={[joined([bean.roaster, roastedText(bean)])]}
          onPress={() => openRecord('beans', bean.id)}
        />
      )}
    </Card>
  );
}
