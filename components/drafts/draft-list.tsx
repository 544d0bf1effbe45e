import { Button } from '@/components/common/button';
import { SettingsGroup, SettingsRow } from '@/components/settings/settings-rows';
import { useCalendar } from '@/contexts/calendar-context';
import { draftsOf, type DraftedProject } from '@/domain/drafts/drafts';
import { describeLaterDraft, draftName } from '@/domain/drafts/wording';

import { GOAL_ICONS } from './goal-choices';
import type { DraftFormParams } from './open-draft-form';

interface Props {
  project: DraftedProject;
  onOpen: (params: DraftFormParams) => void;
}

/** Draft 1 is the project itself, so it has no form of its own. */
export function DraftList({ project, onOpen }: Props) {
  const calendar = useCalendar();
  const next = (
    <Button label="Start the next draft" tone="soft" onPress={() => onOpen({ projectId: project.id })} />
  );
  if (project.drafts.length === 0) return next;
  return (
    <SettingsGroup title="Drafts">
      {draftsOf(project).map(({ id, ...draft }) => (
        <SettingsRow
          key={draft.number}
          icon={GOAL_ICONS[draft.goal]}
          title={draftName(draft)}
          detail={id === null ? 'From the beginning' : describeLaterDraft(draft, calendar)}
          onPress={id === null ? undefined : () => onOpen({ id })}
        />
      ))}
      {next}
    </SettingsGroup>
  );
}
