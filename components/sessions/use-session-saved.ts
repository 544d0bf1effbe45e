import { toast } from 'sonner-native';

import { showActionToast } from '@/components/common/action-toast';
import { useTaskActions } from '@/components/tasks/use-task-actions';
import { formatCount, formatDuration } from '@/domain/format';
import type { SessionInput } from '@/domain/forms/session-form';
import { durationSeconds, wordsPerHour } from '@/domain/sessions/measures';
import { useTasks } from '@/hooks/records';
import { hapticSuccess } from '@/services/haptics';

/** Confirms a new session, and offers to tick the task that it was started from. */
export function useSessionSaved() {
  const tasks = useTasks();
  const { tick } = useTaskActions();

  return (session: SessionInput) => {
    const seconds = durationSeconds(session);
    const speed = session.wordsAdded === 0 ? null : wordsPerHour(session.wordsAdded, seconds);
    const description =
      formatDuration(seconds) + (speed === null ? '' : ` at ${formatCount(speed, 'word')} per hour`);
    const task = tasks.find(({ id, done }) => id === session.taskId && !done);
    hapticSuccess();
    if (!task) return void toast.success('Session saved', { description });
    showActionToast({
      message: 'Session saved',
      description: `${description}. Is “${task.title}” done?`,
      action: 'Tick the task',
      onAccept: () => tick(task),
    });
  };
}
