import { router, type Href } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useCalendar } from '@/contexts/calendar-context';
import { isForNewRecord, type UnsavedForm } from '@/domain/forms/unsaved';
import { describeUnsaved } from '@/domain/forms/unsaved-wording';
import { useProject, useRecord } from '@/hooks/records';
import { useUnsavedForms } from '@/hooks/use-unsaved';

const FORM_PATHS = {
  projects: '/project-form',
  drafts: '/draft-form',
  tasks: '/task-form',
  sessions: '/session-form',
  support: '/support',
} as const;

function addressOf(unsaved: UnsavedForm): Href {
  const { form, id, typed, session } = unsaved;
  const projectId = (typed.projectId as string | undefined) || undefined;
  const params = session ? { unsaved: id } : isForNewRecord(unsaved) ? { projectId } : { id };
  return { pathname: FORM_PATHS[form], params };
}

/** Offers timed work and interrupted forms again until they are saved or discarded. */
export function UnsavedNotices() {
  return useUnsavedForms().map((unsaved) => (
    <Notice key={`${unsaved.form} ${unsaved.id}`} unsaved={unsaved} />
  ));
}

function Notice({ unsaved }: { unsaved: UnsavedForm }) {
  const { form, id, typed, session } = unsaved;
  const edited = useRecord(form === 'support' ? 'projects' : form, id);
  const { projectId = id } = { ...edited, ...session, ...typed } as { projectId?: string };
  return (
    <Callout
      tone="caution"
      message={`Not saved yet: ${describeUnsaved(unsaved, useCalendar(), useProject(projectId)?.title)}`}
      onPress={() => router.push(addressOf(unsaved))}
    />
  );
}
