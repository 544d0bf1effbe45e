import { router, type Href } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useCalendar } from '@/contexts/calendar-context';
import { NEW_RECORD, type Draft } from '@/domain/forms/draft';
import { describeDraft } from '@/domain/forms/draft-wording';
import { useDrafts } from '@/hooks/use-drafts';

const FORM_PATHS = {
  projects: '/project-form',
  tasks: '/task-form',
  sessions: '/session-form',
  support: '/support',
} as const;

function addressOf({ form, id, session }: Draft): Href {
  const params = session ? { draft: id } : id === NEW_RECORD ? {} : { id };
  return { pathname: FORM_PATHS[form], params };
}

/** Offers timed work and interrupted forms again until they are saved or discarded. */
export function WaitingDrafts() {
  const calendar = useCalendar();
  return useDrafts().map((draft) => (
    <Callout
      key={`${draft.form} ${draft.id}`}
      tone="caution"
      message={`Not saved yet: ${describeDraft(draft, calendar)}`}
      onPress={() => router.push(addressOf(draft))}
    />
  ));
}
