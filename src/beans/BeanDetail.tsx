import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { bestCup } from '../domain/bag';
import { dayOf, dayText, roastAgeText } from '../domain/dates';
import type { Bean, Cup } from '../domain/records';
import { setupOf } from '../domain/setup';
import { amountText, joined } from '../domain/wording';
import { t } from '../i18n';
import { deleteBean } from '../store/deleteCommands';
import { useAppDispatch, useAppSelector, useCupsOf, useRecord } from '../store/hooks';
import { amend } from '../store/saveCommands';
import { Button } from '../ui/Button';
import { Fact } from '../ui/facts';
import { BelowTheFold, Card, layout } from '../ui/layout';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { reportFailure } from '../ui/toast';
import { cupSection } from '../widgets/CupRow';
import { DetailScreen, DetailTitle } from '../widgets/DetailScreen';
import { Absent, useParams } from '../widgets/opening';
import { brewAgain } from '../widgets/routes';
import { ScoreTag } from '../widgets/ScoreTag';
import { SetupCard } from '../widgets/SetupCard';
import { TasteCard } from '../widgets/TasteCard';

export function BeanDetail() {
  const bean = useRecord('beans', useParams().id);
  return bean ? <BeanPage bean={bean} /> : <Absent />;
}

function BeanPage({ bean }: { bean: Bean }) {
  const { id, roastDate, process, weightG } = bean;
  const dispatch = useAppDispatch();
  const cups = useCupsOf('bean', id);
  const today = useAppSelector((state) => state.runtime.today);
  const best = cups && bestCup(cups);
  const header = (
    <>
      <DetailTitle name={bean.name} caption={joined([bean.roaster, bean.origin])} />
      {best && <BestCup cup={best} />}
      <Card>
        <Fact
          label={t('field.roastDate')}
          value={roastDate && joined([dayText(roastDate), roastAgeText(roastDate, today)])}
        />
        <Fact
          label={t('field.process')}
          value={joined([process && t(`process.${process}`), bean.processOther])}
        />
        <Fact label={t('field.weight')} value={weightG === null ? null : amountText(weightG, t('unit.g'))} />
        <Fact label={t('field.purchasedFrom')} value={bean.purchasedFrom} />
        <Fact label={t('field.flavourNotes')} value={bean.flavourNotes} />
        <View style={layout.row}>
          <Text variant="title" aria-hidden style={layout.fill}>
            {t('bean.markFinished')}
          </Text>
          <Switch
            accessibilityLabel={t('bean.markFinished')}
            value={bean.finished}
            onValueChange={(finished) => void reportFailure(dispatch(amend('beans', bean, { finished })))}
          />
        </View>
      </Card>
      <BelowTheFold>
        <TasteCard cups={cups} />
      </BelowTheFold>
    </>
  );
  return (
    <DetailScreen
      kind="beans"
      id={id}
      consequence={cups && t('bean.deleteBody', { count: cups.length })}
      deletion={deleteBean(id)}
    >
      <List header={header} sections={[cupSection(cups, { on: 'bean' })]} />
    </DetailScreen>
  );
}

function BestCup({ cup }: { cup: Cup }) {
  const { id, method, brewedAt, overall, notes } = cup.brew;
  return (
    <SetupCard
      setup={setupOf(cup)}
      title={t('brew.offer.best')}
      caption={joined([t(`method.${method}`), dayText(dayOf(brewedAt))])}
      corner={<ScoreTag score={overall} />}
      notes={notes}
    >
      <Button icon="again" label={t('action.brewAgain')} onPress={() => brewAgain(id)} />
    </SetupCard>
  );
}
