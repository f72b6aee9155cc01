import { View } from 'react-native';
import { changeSummary, setupOf } from '../domain/comparison';
import { momentText } from '../domain/dates';
import type { Cup } from '../domain/records';
import { tallyOf } from '../domain/statistics';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { deleteBrew } from '../store/deleteCommands';
import { useAppSelector, useCup, useRecipeSetup } from '../store/hooks';
import { selectUnitsAndGear } from '../store/selectors';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Card, layout, Wrap } from '../ui/layout';
import { RowCard } from '../ui/RowCard';
import { Page } from '../ui/Screen';
import { SectionTitle, Text } from '../ui/Text';
import { brewAgain, useBrewNames } from '../widgets/cupRows';
import { DetailScreen, DetailTitle } from '../widgets/DetailScreen';
import { Absent, useParams } from '../widgets/opening';
import { ScoreTag } from '../widgets/ScoreTag';
import { SetupCard } from '../widgets/SetupCard';
import { TasteRadar } from '../widgets/TasteRadar';
import { openRecord, saveAsRecipe } from '../widgets/routes';

export function BrewDetail() {
  const cup = useCup(useParams().id);
  return cup ? <CupPage cup={cup} /> : <Absent />;
}

function CupPage({ cup }: { cup: Cup }) {
  const { brew } = cup;
  const { beanName } = useBrewNames(brew);
  const recipe = useRecipeSetup(brew.recipeId);
  const unitsAndGear = useAppSelector(selectUnitsAndGear);
  return (
    <DetailScreen kind="brews" id={brew.id} consequence={t('brew.deleteBody')} deletion={deleteBrew(brew.id)}>
      <Page>
        <DetailTitle
          name={beanName}
          caption={joined([t(`method.${brew.method}`), momentText(brew.brewedAt)])}
        />
        <SetupCard setup={setupOf(cup)} />
        <Wrap>
          <Button
            icon="again"
            label={t('action.brewAgain')}
            onPress={() => brewAgain(brew)}
            style={layout.grow}
          />
          <Button
            kind="soft"
            label={t('action.saveAsRecipe')}
            onPress={() => saveAsRecipe(brew.id)}
            style={layout.grow}
          />
        </Wrap>
        <Card>
          <View style={layout.row}>
            <SectionTitle style={layout.fill}>{t('taste.title')}</SectionTitle>
            <Text variant="small">{t('field.overall')}</Text>
            <ScoreTag score={brew.overall} />
          </View>
          <TasteRadar oneCup tally={tallyOf([cup])} />
        </Card>
        {brew.notes && (
          <Card title={t('field.notes')}>
            <Text selectable>{brew.notes}</Text>
          </Card>
        )}
        {recipe && (
          <RowCard
            icon="book"
            title={recipe.name}
            note={changeSummary(recipe, setupOf(cup), unitsAndGear) || t('change.asRecipe')}
            lines={[]}
            trailing={<Icon name="next" />}
            onPress={() => openRecord('recipes', recipe.id)}
          />
        )}
      </Page>
    </DetailScreen>
  );
}
