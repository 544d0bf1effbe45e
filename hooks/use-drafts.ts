import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { draftsQuery } from '@/contexts/drafts-query';
import { useStore } from '@/contexts/store-context';
import { isDraftOf, timedSessionsOf, type Draft, type DraftKey } from '@/domain/forms/draft';
import type { SessionInput } from '@/domain/forms/session-form';

/** As they were when a form was last left: typing reads nothing again. */
export function useDrafts(): Draft[] {
  return useSuspenseQuery(draftsQuery(useStore())).data;
}

export function useDraft(key: DraftKey): Draft | undefined {
  return useDrafts().find(isDraftOf(key));
}

export function useTimerDrafts(): SessionInput[] {
  return timedSessionsOf(useDrafts());
}

/** Shows a change before the database has it, as a form that is opened again at once must not miss it. */
export function useAmendDrafts(): (change: (drafts: Draft[]) => Draft[]) => void {
  const cache = useQueryClient();
  const { queryKey } = draftsQuery(useStore());
  return (change) => void cache.setQueryData(queryKey, (drafts) => drafts && change(drafts));
}
