import { toast } from 'sonner-native';

import { formatCount, formatDuration } from '@/domain/format';
import type { SessionInput } from '@/domain/forms/session-form';
import { durationSeconds, wordsPerHour } from '@/domain/session-measures';
import { feelSuccess } from '@/services/haptics';

import { useTasks } from './records';
import { OFFER_MS, useTaskActions } from './use-task-actions';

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
    const offer = task && {
      description: `Is “${task.title}” done?`,
      duration: 2 * OFFER_MS,
      action: {
        label: 'Tick the task',
        onClick() {
          toast.dismiss(session.id);
          tick(task);
        },
      },
    };
    feelSuccess();
    toast.success('Session saved', { id: session.id, description, ...offer });
  };
}
