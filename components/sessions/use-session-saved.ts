import { useQueryClient } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { showActionToast } from '@/components/common/action-toast';
import { useTaskActions } from '@/components/tasks/use-task-actions';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { SessionInput } from '@/domain/forms/session-form';
import { describePace, joinDetails, sessionLead } from '@/domain/sessions/list-wording';
import { tallyOf } from '@/domain/statistics/tally';
import { shortTitle } from '@/domain/today/agenda';
import { useTasks } from '@/hooks/records';
import { logQuery, projectsQuery } from '@/services/cache/queries';
import { sessionsOfProject } from '@/services/database/session-log';
import { hapticSuccess } from '@/services/haptics';

/** Confirms new sessions, and offers to tick the tasks that they were started from. */
export function useSessionsSaved() {
  const store = useStore();
  const calendar = useCalendar();
  const cache = useQueryClient();
  const tasks = useTasks();
  const { tick } = useTaskActions();

  /** From the log as it is after the save, since a later part can change an earlier one's pace. */
  const describe = ({ id, projectId }: SessionInput, withPace: boolean) => {
    const project = cache.getQueryData(projectsQuery(store).queryKey)?.find((one) => one.id === projectId);
    const sessions = project ? sessionsOfProject(cache.getQueryData(logQuery(store).queryKey)!, project) : [];
    const session = sessions.findLast((one) => one.id === id);
    if (!session) return '';
    const measure = tallyOf(sessions, calendar).measures[session.phase];
    return joinDetails(sessionLead(session, measure), withPace && describePace(session, measure));
  };

  return (saved: SessionInput[]) => {
    if (saved.length === 0) return;
    hapticSuccess();
    const message = saved.length === 1 ? 'Session saved' : `${saved.length} sessions saved`;
    const description =
      saved
        .map((session) => describe(session, saved.length === 1))
        .filter(Boolean)
        .join(', then ') || undefined;
    const open = tasks.filter(({ id, done }) => !done && saved.some(({ taskId }) => taskId === id));
    if (open.length === 0) return void toast.success(message, { description });
    const titles = open.map((task) => `“${shortTitle(task)}”`).join(' and ');
    showActionToast({
      message,
      description,
      subject: titles,
      action: ['Tick the task', 'Tick both'][open.length - 1] ?? 'Tick all',
      onAccept: () => tick(open),
    });
  };
}
