import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { showActionToast } from '@/components/common/action-toast';
import { useTaskActions } from '@/components/tasks/use-task-actions';
import { formatCount, formatDuration } from '@/domain/format';
import type { SessionInput } from '@/domain/forms/session-form';
import { describeChange } from '@/domain/sessions/list-wording';
import { knownSeconds, speedOf } from '@/domain/sessions/measures';
import { useTasks } from '@/hooks/records';
import { hapticSuccess } from '@/services/haptics';

/** Drawing the toast with the screen behind the form would hold up the new total. */
const AFTER_LEAVING_MS = 150;
const SAVED_TOAST = 'session-saved';

/** Confirms new sessions, and offers to tick the task that one of them was started from. */
export function useSessionsSaved() {
  const tasks = useTasks();
  const { tick } = useTaskActions();
  // Back-filling opens one form after another, and the last one's toast would lie over this one's fields.
  useEffect(() => void toast.dismiss(SAVED_TOAST), []);

  const confirm = (sessions: SessionInput[]) => {
    const message = sessions.length === 1 ? 'Session saved' : `${sessions.length} sessions saved`;
    const description = sessions.map(describeSession).join(', then ');
    const task = tasks.find(({ id, done }) => !done && sessions.some(({ taskId }) => taskId === id));
    hapticSuccess();
    if (!task) return void toast.success(message, { id: SAVED_TOAST, description });
    showActionToast({
      message,
      description: `${description}. Is “${task.title}” done?`,
      action: 'Tick the task',
      onAccept: () => tick(task),
    });
  };

  return (sessions: SessionInput[]) => {
    if (sessions.length > 0) setTimeout(() => confirm(sessions), AFTER_LEAVING_MS);
  };
}

function describeSession(session: SessionInput): string {
  const seconds = knownSeconds(session);
  if (seconds === null) return describeChange(session.wordsAdded);
  const speed = speedOf(session);
  return formatDuration(seconds) + (speed ? ` at ${formatCount(speed, 'word')} per hour` : '');
}
