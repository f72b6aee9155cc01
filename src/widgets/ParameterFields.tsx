import { useCallback, useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { Parameter } from '../domain/differences';
import type { Setup } from '../domain/setup';
import { isBlank, partOf, spellsTime } from '../domain/setupDraft';
import { hintFor } from '../domain/setupHints';
import { readSetup } from '../domain/setupReading';
import { durationText, joined, ratioParts } from '../domain/wording';
import { t } from '../i18n';
import { Card } from '../ui/layout';
import { GrindRow, MethodRow, NumberRow, TimeRow, type Typed } from './parameterRows';
import { useSetup, useTakeOffer } from './setupForm';

/** The method and parameters of the surrounding editor's form. Given a recipe, departures show its values. */
export function ParameterFields({ recipe }: { recipe?: Setup }) {
  const { draft, reading } = useSetup();
  const { amounts, fields, proportion } = reading;
  const takeOffer = useTakeOffer();
  const { isSubmitted } = useFormState({ name: 'setup' });
  const [typingIn, setTypingIn] = useState<Typed | null>(null);

  const takeHint = useCallback(
    (field: Parameter) =>
      takeOffer((present) => hintFor(field, present, readSetup(present), recipe)?.take() ?? present),
    [takeOffer, recipe],
  );

  // Before Save, a field is judged only once it has been filled and left.
  function problemIn(field: Parameter) {
    if (field === 'method') return undefined;
    const isAmount = field === 'dose' || field === 'water';
    const isLeft = !typingIn || (partOf(typingIn) !== field && !(isAmount && typingIn === 'ratio'));
    const isFilled = !isBlank(field, { ...draft, ...amounts });
    return isSubmitted || (isLeft && isFilled) ? fields[field].problem : undefined;
  }

  const row = <Field extends Parameter>(field: Field) => ({
    field,
    hint: hintFor(field, draft, reading, recipe)?.text,
    problem: problemIn(field),
    onHint: takeHint,
    onTyping: setTypingIn,
  });

  const timeSec = fields.time.value;
  const isSpelled = timeSec === null || spellsTime(draft, timeSec);
  const showsHours = draft.method === 'cold_brew' || draft.hours !== '' || typingIn === 'hours';
  const asYield = draft.method === 'espresso' && { label: t('field.yield'), caption: t('parameters.yield') };

  return (
    <Card compact>
      <MethodRow {...row('method')} value={draft.method} />
      <NumberRow {...row('ratio')} value={draft.ratio ?? (proportion ? ratioParts(proportion) : '')} />
      <NumberRow {...row('dose')} value={amounts.dose} unit={t('unit.g')} />
      <NumberRow
        {...row('water')}
        {...asYield}
        value={amounts.water}
        unit={t(`unit.${draft.units.waterUnit}`)}
      />
      <GrindRow {...row('grind')} value={draft.grind} />
      <TimeRow
        {...row('time')}
        label={joined([t('field.time'), !isSpelled && durationText(timeSec)])}
        hours={showsHours ? draft.hours : undefined}
        minutes={draft.minutes}
        seconds={draft.seconds}
      />
      <NumberRow {...row('temperature')} value={draft.temperature} unit={t(`unit.${draft.units.tempUnit}`)} />
    </Card>
  );
}
