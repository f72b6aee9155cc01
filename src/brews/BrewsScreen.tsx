import { router } from 'expo-router';
import { memo } from 'react';
import { dayOf } from '../domain/dates';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectNeedsAttention } from '../store/selectors';
import { Button, RoundButton } from '../ui/Button';
import { List, section } from '../ui/List';
import { Controls, TabScreen } from '../ui/Screen';
import { EmptyState, Notice } from '../ui/states';
import { TimelineRow } from './TimelineRow';

const logBrew = () => router.navigate('/brew/new');

export const BrewsScreen = memo(function BrewsScreen() {
  const cups = useAppSelector((state) => state.diary.timeline);
  const attention = useAppSelector(selectNeedsAttention) && (
    <Notice text={t('sync.attention')}>
      <Button kind="plain" label={t('sync.openSettings')} onPress={() => router.navigate('/settings')} />
    </Notice>
  );

  if (cups.length === 0) {
    return (
      <TabScreen title={t('tab.index')}>
        <EmptyState icon="cup" title={t('brew.emptyTitle')} body={t('brew.emptyBody')}>
          <Button icon="plus" label={t('action.logBrew')} onPress={logBrew} />
          <Button kind="soft" label={t('action.addBean')} onPress={() => router.navigate('/bean/new')} />
          {attention}
        </EmptyState>
      </TabScreen>
    );
  }

  const timeline = section('cup', cups, {
    key: (cup) => cup.brew.id,
    render: ({ brew }, index) => {
      const newer = cups[index - 1];
      const opensDay = !newer || dayOf(newer.brew.brewedAt) !== dayOf(brew.brewedAt);
      return <TimelineRow brew={brew} newest={!newer} opensDay={opensDay} />;
    },
  });
  return (
    <TabScreen
      title={t('tab.index')}
      action={<RoundButton icon="plus" label={t('action.logBrew')} onPress={logBrew} />}
    >
      {attention && <Controls>{attention}</Controls>}
      <List sections={[timeline]} />
    </TabScreen>
  );
});
