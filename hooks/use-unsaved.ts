import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { unsavedQuery } from '@/services/cache/queries';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { hasKey, partAsTyped, type UnsavedForm, type FormKey } from '@/domain/forms/unsaved';
import type { SessionInput } from '@/domain/forms/session-form';

/** As they were when a form was last left: typing reads nothing again. */
export function useUnsavedForms(): UnsavedForm[] {
  return useSuspenseQuery(unsavedQuery(useStore())).data;
}

export function useUnsaved(key: FormKey): UnsavedForm | undefined {
  return useUnsavedForms().find(hasKey(key));
}

export function useUnsavedParts(): SessionInput[] {
  const calendar = useCalendar();
  return useUnsavedForms().flatMap(({ session, typed }) =>
    session ? partAsTyped(session, typed, calendar) : [],
  );
}

/** Shows a change before the database has it, as a form that is opened again at once must not miss it. */
export function useAmendUnsaved(): (change: (forms: UnsavedForm[]) => UnsavedForm[]) => void {
  const cache = useQueryClient();
  const { queryKey } = unsavedQuery(useStore());
  return (change) => void cache.setQueryData(queryKey, (forms) => forms && change(forms));
}
