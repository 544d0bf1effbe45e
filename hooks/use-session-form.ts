import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useStore } from '@/contexts/store-context';
import { textOfCount } from '@/domain/forms/count-text';
import { openingCount } from '@/domain/forms/opening-count';
import {
  sessionForm,
  sessionFormValues,
  type SessionFormValues,
  type SessionInput,
} from '@/domain/forms/session-form';
import { suggestedEnd } from '@/domain/forms/session-times';
import { DRAFTS, writeTyping } from '@/services/drafts';

import { reportFailure } from './failures';
import { useProject, useSessionLog } from './records';

export type SessionOrigin = 'timer' | 'manual' | 'saved';

/** The session form's state. Some fields follow others until the writer types in them. */
export function useSessionForm(
  origin: SessionOrigin,
  session: SessionInput,
  typedBefore: Partial<SessionFormValues> = {},
) {
  const store = useStore();
  const form = useForm({
    resolver: zodResolver(sessionForm(session, store.now)),
    defaultValues: { ...sessionFormValues(session), ...typedBefore },
  });
  const [typed, setTyped] = useState(typedBefore);
  const typedSoFar = useRef(typedBefore);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, errors: true },
        callback: ({ values, errors = {}, name, type }) => {
          if (type !== 'change' || !name) return;
          const field = name as keyof SessionFormValues;
          const next = (typedSoFar.current = { ...typedSoFar.current, [field]: values[field] });
          setTyped(next);
          if (origin === 'timer')
            reportFailure(
              writeTyping(store, { form: 'sessions', id: session.id }, next).then(() =>
                store.invalidate(DRAFTS),
              ),
            );
          if (origin === 'manual' && field === 'startAt' && next.endAt === undefined) {
            form.setValue('endAt', suggestedEnd(values.startAt, session.endAt));
          }
          // Fixing one field can fix another's error, such as an end before the start.
          if (Object.keys(errors).length > 0) void form.trigger();
        },
      }),
    [form, origin, session.id, session.endAt, store],
  );

  // A timer left on for over a day has to say so before Save is pressed.
  useEffect(() => {
    if (origin === 'timer') void form.trigger();
  }, [form, origin]);

  const [projectId, startAt, endAt] = useWatch({
    control: form.control,
    name: ['projectId', 'startAt', 'endAt'],
  });
  const project = useProject(projectId);
  const sessions = useSessionLog()(projectId);
  const totalAtStart = project && openingCount(project, sessions, session, { startAt, endAt });
  const follows = session.wordsStart === null && typed.wordsStart === undefined;
  useEffect(() => {
    if (follows && totalAtStart !== undefined) form.setValue('wordsStart', textOfCount(totalAtStart));
  }, [follows, form, totalAtStart]);

  return { form, touched: Object.keys(typed).length > 0 };
}
