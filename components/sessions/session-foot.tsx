import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/common/row';
import { Chips } from '@/components/forms/form-chips';
import { SummaryFigure, SummaryRemark } from '@/components/forms/form-summary';
import { sessionCaution, type CautionFix } from '@/domain/forms/session-cautions';
import { footFigures, knockOnSentences } from '@/domain/forms/session-foot';
import type { SessionFormValues } from '@/domain/forms/session-form';

import { KnockOns } from './knock-ons';
import { useSessionReading } from './session-reading-context';
import { setFields } from './use-session-form';

const TIME_FIELDS = ['day', 'start', 'end', 'endDate', 'pausedMinutes'] as const;
const TYPING_PAUSE_MS = 500;
/** Below this height a whole caution would take the fields' half of the screen. */
const SHORT_SCREEN = 700;

/** What saving would record and move, renewed as the form is typed in. */
export function SessionFoot() {
  const form = useFormContext<SessionFormValues>();
  const { errors } = useFormState<SessionFormValues>();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const { values, reading, context, measure } = useSessionReading();
  // A timer left on for over a day has to say so before Save is pressed.
  const [timeMistake] = TIME_FIELDS.flatMap((field) =>
    errors[field] ? [] : (reading.mistakes[field] ?? []),
  );
  const caution = timeMistake
    ? { message: timeMistake, fixes: [] }
    : sessionCaution(values, reading, context);
  const cautioning = useAfterPause(caution !== undefined, values);

  const apply = (fix: CautionFix['value']) =>
    'openSession' in fix
      ? router.push({ pathname: '/session-form', params: { id: fix.openSession } })
      : setFields(form, fix);

  return (
    <>
      <Row wrap gap="md" style={styles.figures}>
        {footFigures(values, reading, measure).map((figure) => (
          <SummaryFigure key={figure.id} {...figure} />
        ))}
      </Row>
      {!(short && cautioning) && <KnockOns sentences={knockOnSentences(values, reading, context)} />}
      {cautioning && caution && (
        <>
          <SummaryRemark message={caution.message} mistake={timeMistake !== undefined} />
          <Chips tone="caution" choices={caution.fixes} onChange={apply} oneLine={short} />
        </>
      )}
    </>
  );
}

/** Every count passes through a few digits that look like a huge cut, so a caution waits for a pause. */
function useAfterPause(wanted: boolean, values: object): boolean {
  const [shown, setShown] = useState(wanted);
  if (shown && !wanted) setShown(false);
  useEffect(() => {
    if (!wanted) return;
    const pause = setTimeout(() => setShown(true), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [wanted, values]);
  return shown && wanted;
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
