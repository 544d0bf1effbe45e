import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { SubjectFields } from '@/components/projects/subject-choices';
import { ContinueButton } from '@/components/timer/continue-button';
import type { SessionContext, SessionInput, SessionOrigin } from '@/domain/forms/session-form';
import { useSubmission } from '@/hooks/use-submission';
import { storeSession } from '@/services/sessions/store-session';

import { LocationFields } from './location-fields';
import { SessionPreview } from './session-preview';
import { SessionReadingProvider } from './session-reading-context';
import { TimeFields } from './time-fields';
import { useSessionForm } from './use-session-form';
import { WordFields } from './word-fields';

const TITLES = { timer: 'Save your session', manual: 'Log a session', saved: 'Edit session' };

interface Props {
  origin: SessionOrigin;
  session: SessionInput;
  subtitle?: string;
  wordsEndLabel?: string;
  /** Leaves the form, once its session is saved or discarded. */
  onDone: (saved?: SessionInput) => void;
}

export function SessionForm({ origin, session, subtitle, onDone }: Props) {
  const { context: latest, unsaved } = useSessionForm(origin, session);
  // On its way out the form would otherwise be read again, against a history that holds its own session.
  const [whileSaving, setWhileSaving] = useState<SessionContext>();
  const context = whileSaving ?? latest;

  const submission = useSubmission(unsaved.form, async (save) => {
    setWhileSaving(context);
    await unsaved
      .save((writer) => storeSession(writer, context, save))
      .catch((error: unknown) => {
        setWhileSaving(undefined);
        throw error;
      });
    unsaved.leave(() => onDone(save.session));
  });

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
          summary={<SessionPreview context={context} />}
        >
          <RestoredNotice {...unsaved} />
          <SubjectFields />
          <WordFields
            autoFocus={origin === 'timer' && session.phase !== 'research'}
            onSubmit={submission.submit}
          />
          <TimeFields session={session} timed={origin === 'timer'} />
          {origin === 'timer' && <ContinueButton session={session} />}
          <Card>
            <FormText
              name="notes"
              label="Notes"
              placeholder="What did you work on? What comes next?"
              multiline
            />
            <LocationFields session={session} timed={origin === 'timer'} />
          </Card>
          {origin === 'timer' && (
            <Button label="Discard session" icon="trash-outline" tone="danger" onPress={discard} />
          )}
        </FormSheet>
      </SessionReadingProvider>
    </FormProvider>
  );
}
