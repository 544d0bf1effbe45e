import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { FormToggle } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { SubjectFields } from '@/components/projects/subject-choices';
import { ContinueButton } from '@/components/timer/continue-button';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { sessionCaution } from '@/domain/forms/session-cautions';
import type { WorkedOutInput } from '@/domain/forms/session-counting';
import type { SessionContext, SessionInput, SessionOrigin } from '@/domain/forms/session-form';
import { readSessionForm } from '@/domain/forms/session-reading';
import { useSubmission } from '@/hooks/use-submission';
import { storeSession } from '@/services/sessions/store-session';

import { PhaseFields } from './phase-fields';
import { SessionFoot } from './session-foot';
import { SessionReadingProvider, useSessionReading } from './session-reading-context';
import { StartCountQuestion } from './start-count-question';
import { TimeFields } from './time-fields';
import { useSessionForm } from './use-session-form';

const TITLES = { timer: 'Save your session', manual: 'Log a session', saved: 'Edit session' };

interface Props {
  origin: SessionOrigin;
  session: SessionInput;
  subtitle?: string;
  /** For a part of a timer's run that ended before Finish. */
  wordsEndLabel?: string;
  /** Leaves the form, once its session is saved or discarded. */
  onDone: (saved?: WorkedOutInput) => void;
}

export function SessionForm({ origin, session, subtitle, wordsEndLabel, onDone }: Props) {
  const { context: latest, unsaved } = useSessionForm(origin, session);
  // On its way out the form would otherwise be read again, against a history that holds its own session.
  const [whileSaving, setWhileSaving] = useState<SessionContext>();
  const context = whileSaving ?? latest;
  const [askedAbout, setAskedAbout] = useState<number>();

  const submission = useSubmission(unsaved.form, async (save) => {
    if (save.askAbout !== undefined) return setAskedAbout(save.askAbout);
    setWhileSaving(context);
    await unsaved
      .save((writer) => storeSession(writer, context, save))
      .catch((error: unknown) => {
        setWhileSaving(undefined);
        throw error;
      });
    unsaved.leave(() => onDone(save.session));
  });

  const cautionNow = () => {
    const values = unsaved.form.getValues();
    return sessionCaution(values, readSessionForm(values, context), context)?.message;
  };
  const answer = (inStartCount: boolean | string) => {
    setAskedAbout(undefined);
    const before = cautionNow();
    unsaved.form.setValue('inStartCount', inStartCount);
    // "No" can turn the count into a huge cut, and the writer should see that said before it is saved.
    if ((cautionNow() ?? before) === before) submission.submit();
  };

  const discard = async () => {
    const message = 'The time on the clock will not be saved.';
    if (!(await confirm({ title: 'Discard this session?', message, accept: 'Discard', decline: 'Keep it' })))
      return;
    unsaved.discard();
    onDone();
  };

  return (
    <FormProvider {...unsaved.form}>
      <SessionReadingProvider context={context}>
        <FormSheet
          title={TITLES[origin]}
          subtitle={subtitle}
          action="Save session"
          submission={submission}
          summary={<SessionFoot />}
        >
          <RestoredNotice {...unsaved} />
          <SubjectFields />
          <LeaveWords />
          <TimeFields session={session} timed={origin === 'timer'} />
          <PhaseFields wordsEndLabel={wordsEndLabel} onSubmit={submission.submit} />
          {origin === 'timer' && (
            <>
              <ContinueButton session={session} />
              <Button label="Discard session" icon="trash-outline" tone="danger" onPress={discard} />
            </>
          )}
        </FormSheet>
      </SessionReadingProvider>
      {askedAbout !== undefined && (
        <StartCountQuestion
          startCount={askedAbout}
          onAnswer={answer}
          onClose={() => setAskedAbout(undefined)}
        />
      )}
    </FormProvider>
  );
}

/** On a move to another project, where a later count in the old one would take the session's words. */
function LeaveWords() {
  const { values, reading } = useSessionReading();
  if (!reading.source || (reading.source.outcome.knockOns.length === 0 && !values.leaveWords)) return null;
  return (
    <Card>
      <FormToggle
        name="leaveWords"
        label={`Also keep its words in “${reading.source.project.title}”`}
        hint="They stay on their day there, with no time or notes."
      />
    </Card>
  );
}
