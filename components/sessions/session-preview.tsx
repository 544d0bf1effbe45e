import { Fragment, useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common/row';
import { Chips } from '@/components/forms/form-chips';
import { SummaryFigure, SummaryRemark } from '@/components/forms/form-summary';
import { formatDuration, formatSigned, formatSpeed, NO_VALUE } from '@/domain/format';
import type { SessionContext, SessionFormValues } from '@/domain/forms/session-form';
import { sessionRemarks } from '@/domain/forms/session-remarks';
import { formatTotals } from '@/domain/sessions/count-wording';
import { knownSeconds, speedOf } from '@/domain/sessions/measures';

import { useSessionReading } from './session-reading-context';
import { setFields } from './use-session-form';

const TIME_FIELDS = ['day', 'start', 'end', 'pausedMinutes'] as const;
const TYPING_PAUSE_MS = 500;

/** What saving would record and move, renewed as the form is typed in. */
export function SessionPreview({ context }: { context: SessionContext }) {
  const form = useFormContext<SessionFormValues>();
  const { errors } = useFormState<SessionFormValues>();
  const { values, reading } = useSessionReading();
  const { times, words, outcome, mistakes } = reading;
  const seconds = times ? knownSeconds(times) : null;
  const remarks = sessionRemarks(values, reading, context);
  // A timer left on for over a day has to say so before Save is pressed.
  const [timeMistake] = TIME_FIELDS.flatMap((field) => (errors[field] ? [] : (mistakes[field] ?? [])));
  const shown = useAfterPause(remarks.length > 0 || timeMistake !== undefined, values);

  return (
    <>
      <Row wrap gap="md" style={styles.figures}>
        <SummaryFigure label="Change" id="change" value={words ? formatSigned(words.wordsAdded) : NO_VALUE} />
        <SummaryFigure
          label="Duration"
          id="duration"
          value={seconds === null ? NO_VALUE : formatDuration(seconds)}
        />
        {times && seconds !== null && (
          <SummaryFigure
            label="Words/hour"
            id="speed"
            value={formatSpeed(words ? speedOf({ ...times, ...words }) : null)}
          />
        )}
        <SummaryFigure label="Project total" id="total" value={outcome ? formatTotals(outcome) : NO_VALUE} />
      </Row>
      {shown && timeMistake !== undefined && <SummaryRemark message={timeMistake} mistake />}
      {shown &&
        remarks.map(({ message, fixes = [] }, index) => (
          <Fragment key={index}>
            <SummaryRemark message={message} />
            <Chips tone="caution" choices={fixes} onChange={(fix) => setFields(form, fix)} />
          </Fragment>
        ))}
    </>
  );
}

/** Every count passes through a few digits that look like a huge cut, so a remark waits for a pause. */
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
