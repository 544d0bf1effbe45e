import { router, type Href } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useCalendar } from '@/contexts/calendar-context';
import { NEW_RECORD, type UnsavedForm } from '@/domain/forms/unsaved';
import { describeUnsaved } from '@/domain/forms/unsaved-wording';
import { useUnsavedForms } from '@/hooks/use-unsaved';

const FORM_PATHS = {
  projects: '/project-form',
  drafts: '/draft-form',
  tasks: '/task-form',
  sessions: '/session-form',
  support: '/support',
} as const;

function addressOf({ form, id, session }: UnsavedForm): Href {
  const params = session ? { unsaved: id } : id === NEW_RECORD ? {} : { id };
  return { pathname: FORM_PATHS[form], params };
}

/** Offers timed work and interrupted forms again until they are saved or discarded. */
export function UnsavedNotices() {
  const calendar = useCalendar();
  return useUnsavedForms().map((unsaved) => (
    <Callout
      key={`${unsaved.form} ${unsaved.id}`}
      tone="caution"
      message={`Not saved yet: ${describeUnsaved(unsaved, calendar)}`}
      onPress={() => router.push(addressOf(unsaved))}
    />
  ));
}
