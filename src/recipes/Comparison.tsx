import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentText } from '../domain/dates';
import type { Cup } from '../domain/records';
import { setupOf } from '../domain/setup';
import { idOf, isCup, type Side } from '../domain/sides';
import { tallyOf, type Tally } from '../domain/statistics';
import { joined } from '../domain/wording';
import { t } from '../i18n';
import { useAppSelector, useCupsOf } from '../store/hooks';
import { selectBeanLabels, selectRecipeLabels } from '../store/labels';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { BelowTheFold, Card, layout, Wrap } from '../ui/layout';
import { Press } from '../ui/Press';
import { Loading } from '../ui/states';
import { Text } from '../ui/Text';
import { size, space } from '../ui/theme';
import { brewAgain, brewThis, openRecord } from '../widgets/routes';
import { AverageTag, ScoreTag } from '../widgets/ScoreTag';
import { TasteOverlay } from '../widgets/TasteRadar';
import { columns, DifferenceTable, TableRow } from './DifferenceTable';
import { Narrowing, type Scope } from './Narrowing';
import { StatusSelect } from './StatusSelect';
import { useVersions } from './useVersions';

/** A side with its name and the cups behind its figures, which are null while they are being read. */
function useColumn(side: Side, scope: Scope) {
  const recipe = isCup(side) ? undefined : side.recipe;
  const all = useCupsOf('recipe', idOf(side));
  const versions = useVersions(scope === 'asWritten' ? recipe : undefined);
  const name = useAppSelector((state) =>
    isCup(side) ? momentText(side.brew.brewedAt) : (selectRecipeLabels(state).get(side.recipe.id) ?? ''),
  );
  const asWritten = versions.find((version) => version.recipe.id === recipe?.id)?.cups;
  return { side, name, cups: isCup(side) ? [side] : all && (asWritten ?? all) };
}

export function Comparison({ older, newer }: { older: Side; newer: Side }) {
  const [scope, setScope] = useState<Scope>('all');
  const [chosenBean, setBean] = useState('');
  const both = [useColumn(older, scope), useColumn(newer, scope)];
  const recipeCups = both.flatMap(({ side, cups }) => (isCup(side) ? [] : (cups ?? [])));
  const hasRecipe = !isCup(older) || !isCup(newer);
  const isOfBean = ({ brew }: Cup) => !chosenBean || brew.beanId === chosenBean;
  const sides = both.map(({ side, name, cups }) => ({
    side,
    name,
    tally: cups && tallyOf(isCup(side) ? cups : cups.filter(isOfBean)),
  }));
  const profiles = sides.flatMap(({ name, tally }) => (tally ? { name, tally } : []));
  const setups = useMemo(() => ({ older: setupOf(older), newer: setupOf(newer) }), [older, newer]);
  const notesOf = (side: Side) => (isCup(side) && side.brew.notes) || t('none');

  return (
    <>
      <Card compact>
        <View style={[columns.pair, styles.inset]}>
          {sides.map((column, index) => (
            <ColumnHead key={index} {...column} />
          ))}
        </View>
        {hasRecipe && (
          <Narrowing
            scope={scope}
            onScope={setScope}
            beanId={chosenBean}
            onBean={setBean}
            cups={recipeCups}
          />
        )}
        <DifferenceTable {...setups} />
        {(isCup(older) || isCup(newer)) && (
          <TableRow label={t('field.notes')} values={[notesOf(older), notesOf(newer)]} />
        )}
        <BelowTheFold>
          <View style={[columns.pair, styles.inset]}>
            {[older, newer].map((side, index) => (
              <ColumnActions key={index} side={side} />
            ))}
          </View>
        </BelowTheFold>
      </Card>
      <BelowTheFold>
        <Card title={t('taste.title')}>
          {profiles.length === sides.length ? <TasteOverlay profiles={profiles} /> : <Loading />}
        </Card>
      </BelowTheFold>
    </>
  );
}

function ColumnHead({ side, name, tally }: { side: Side; name: string; tally: Tally | null }) {
  const bean = useAppSelector((state) =>
    isCup(side) ? selectBeanLabels(state).get(side.brew.beanId) : undefined,
  );
  return (
    <Press
      testID="compare-head"
      onPress={() => openRecord(isCup(side) ? 'brews' : 'recipes', idOf(side))}
      style={[columns.one, layout.tight]}
    >
      <View style={styles.name}>
        <Text variant="title">{name}</Text>
        <Icon name="next" side={size.smallIcon} />
      </View>
      <Wrap style={styles.figures}>
        {isCup(side) ? <ScoreTag score={side.brew.overall} /> : <AverageTag tally={tally ?? undefined} />}
        <Text variant="caption">
          {joined([bean, !isCup(side) && tally && t('cups', { count: tally.count })])}
        </Text>
      </Wrap>
    </Press>
  );
}

function ColumnActions({ side }: { side: Side }) {
  return (
    <View style={[columns.one, styles.actions]}>
      {isCup(side) ? (
        <Button label={t('action.brewAgain')} onPress={() => brewAgain(side.brew.id)} />
      ) : (
        <>
          <StatusSelect recipe={side.recipe} />
          <Button label={t('action.brewThis')} onPress={() => brewThis(side.recipe.id)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.sm },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  figures: { alignItems: 'center', rowGap: 0 },
  actions: { gap: space.sm, justifyContent: 'flex-end' },
});
