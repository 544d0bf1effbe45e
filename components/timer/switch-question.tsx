import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Dialog } from '@/components/common/dialog';
import { color } from '@/constants/tokens';
import type { ActiveTimer, Subject } from '@/domain/timer/state';
import { describeSwitch } from '@/domain/timer/wording';
import { useProjects, useTasks } from '@/hooks/records';
import { useTimerActions } from '@/hooks/use-timer';
import { useElapsedSeconds } from '@/hooks/use-timer-clock';

const titleIn = (records: { id: string; title: string }[]) => (id: string | null) =>
  records.find((record) => record.id === id)?.title;

/** Asks from when another phase, project or task applies. The clock runs on meanwhile. */
export function SwitchQuestion({ timer, proposed }: { timer: ActiveTimer; proposed: Subject }) {
  const { switchFromNow, relabel, dropProposal } = useTimerActions();
  const titles = { project: titleIn(useProjects()), task: titleIn(useTasks()) };
  const wording = describeSwitch(timer, proposed, useElapsedSeconds(timer), titles);

  return (
    <Dialog title={wording.title} onClose={dropProposal}>
      <AppText color={color.secondary}>{wording.message}</AppText>
      <Button label="Switch from now" onPress={switchFromNow} />
      <Button label={wording.relabel} tone="soft" onPress={relabel} />
      <Button label="Cancel" tone="plain" onPress={dropProposal} />
    </Dialog>
  );
}
