import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import {
  sessionFormValues,
  type SessionContext,
  type SessionFormValues,
  type SessionInput,
  type SessionOrigin,
} from '@/domain/forms/session-form';
import { linkedChanges } from '@/domain/forms/session-links';
import { sessionForm } from '@/domain/forms/session-reading';
import { useProjects, useSessionLog, useSetting } from '@/hooks/records';
import { LAST_TIME_WAY } from '@/services/sessions/store-session';

type Form = Pick<UseFormReturn<SessionFormValues>, 'setValue'>;

export function setFields(form: Form, values: Partial<SessionFormValues>): void {
  for (const [name, value] of Object.entries(values)) form.setValue(name as keyof SessionFormValues, value);
}

export function useSessionForm(origin: SessionOrigin, original: SessionInput) {
  const context: SessionContext = {
    origin,
    original,
    projects: useProjects(),
    sessionsOf: useSessionLog(),
    lastTimeWay: useSetting(LAST_TIME_WAY),
    calendar: useCalendar(),
    now: useStore().now,
  };
  const unsaved = useUnsavedForm({
    name: 'sessions',
    id: origin === 'manual' ? undefined : original.id,
    schema: sessionForm(context),
    values: sessionFormValues(context),
  });
  useLinkedFields(unsaved.form, context);
  return { context, unsaved };
}

function useLinkedFields<Read>(
  form: UseFormReturn<SessionFormValues, unknown, Read>,
  context: SessionContext,
) {
  useEffect(() => {
    let latest = { ...form.getValues() };
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, errors = {}, type }) => {
        const before = latest;
        latest = { ...values };
        // Only the writer's own changes have a type.
        if (type === 'change') setFields(form, linkedChanges(before, values, context));
        // Fixing one field can fix another's error, such as an end before the start.
        if (Object.keys(errors).length > 0) void form.trigger();
      },
    });
  }, [context, form]);
}
