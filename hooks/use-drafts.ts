import { useSuspenseQuery } from '@tanstack/react-query';

import { draftsQuery } from '@/contexts/drafts-query';
import { useStore } from '@/contexts/store-context';
import { timedSessionsOf, type Draft, type DraftKey } from '@/domain/forms/draft';
import type { SessionInput } from '@/domain/forms/session-form';

/** As they were when a form was last left: typing reads nothing again. */
export function useDrafts(): Draft[] {
  return useSuspenseQuery(draftsQuery(useStore())).data;
}

export function useDraft({ form, id }: DraftKey): Draft | undefined {
  return useDrafts().find((draft) => draft.form === form && draft.id === id);
}

export function useTimerDrafts(): SessionInput[] {
  return timedSessionsOf(useDrafts());
}
