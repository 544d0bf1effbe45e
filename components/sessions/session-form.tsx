import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { FieldPair } from '@/components/forms/field';
import { FormCount, FormDate, FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { SubjectFields } from '@/components/projects/subject-choices';
import { useStore } from '@/contexts/store-context';
import type { SessionFormValues, SessionInput } from '@/domain/forms/session-form';
import { reportFailure } from '@/hooks/failures';
import { useSessionForm, type SessionOrigin } from '@/hooks/use-session-form';
import { useSubmission } from '@/hooks/use-submission';
import { writeRecord } from '@/services/database/write';
import { discardDraft } from '@/services/drafts';
import { saveNewSession } from '@/services/sessions';

import { LocationFields } from './location-fields';
import { SessionPreview } from './session-preview';
import { useSessionSaved } from './use-session-saved';
import { WordFields } from './word-fields';

const TITLES = { timer: 'Save your session', manual: 'Log a session', saved: 'Edit session' };

interface Props {
  origin: SessionOrigin;
  session: SessionInput;
  typed?: Partial<SessionFormValues>;
}

export function SessionForm({ origin, session, typed }: Props) {
  const store = useStore();
  const { form, touched } = useSessionForm(origin, session, typed);
  // A draft keeps what is typed, so leaving it loses nothing.
  const leave = useLeaveGuard(touched && origin !== 'timer');
  const confirmSaved = useSessionSaved();

  const submission = useSubmission(form, async (input) => {
    await (origin === 'saved' ? writeRecord(store, 'sessions', input) : saveNewSession(store, input));
    leave();
    if (origin !== 'saved') confirmSaved(input);
  });

  const discard = async () => {
    const message = 'The time on the clock will not be saved.';
    if (!(await confirm({ title: 'Discard this session?', message, accept: 'Discard', decline: 'Keep it' })))
      return;
    leave();
    reportFailure(discardDraft(store, { form: 'sessions', id: session.id }));
  };

  // After the timer these are known already, so the words come first.
  const subject = (
    <Card>
      <SubjectFields />
    </Card>
  );

  return (
    <FormProvider {...form}>
      <FormSheet
        title={TITLES[origin]}
        action="Save session"
        submission={submission}
        summary={<SessionPreview session={session} />}
      >
        {origin !== 'timer' && subject}
        <WordFields
          autoFocus={origin === 'timer' && session.phase !== 'research'}
          onSubmit={submission.submit}
        />
        {origin === 'timer' && subject}
        <Card>
          <FieldPair least={240}>
            <FormDate name="startAt" label="Start" mode="datetime" />
            <FormDate name="endAt" label="End" mode="datetime" />
          </FieldPair>
          <FormCount name="pausedMinutes" label="Paused minutes" placeholder="0" />
        </Card>
        <Card>
          <FormText
            name="notes"
            label="Notes"
            placeholder="What did you work on? What comes next?"
            multiline
          />
        </Card>
        <LocationFields session={session} />
        {origin === 'timer' && (
          <Button label="Discard session" icon="trash-outline" tone="danger" onPress={discard} />
        )}
      </FormSheet>
    </FormProvider>
  );
}
