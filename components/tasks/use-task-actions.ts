import { toast } from 'sonner-native';

import { showActionToast } from '@/components/common/action-toast';
import { useStore } from '@/contexts/store-context';
import type { Task } from '@/domain/records';
import { shortTitle } from '@/domain/today/agenda';
import { reportFailure } from '@/hooks/failures';
import { hapticSuccess, hapticTap } from '@/services/haptics';
import { deleteTask, restoreTask, setTaskDone } from '@/services/tasks';

import { holdInPlace } from './held-tasks';

/** The toast that offers to undo a task's tick. */
const tickToasts = new Map<string, string | number>();

export function useTaskActions() {
  const store = useStore();

  const offerUndo = (message: string, task: Task, undo: () => Promise<unknown>) =>
    showActionToast({
      message: `${message}: ${shortTitle(task)}`,
      action: 'Undo',
      onAccept: () => reportFailure(undo()),
    });

  const setDone = async (id: string, done?: boolean) => {
    const task = await setTaskDone(store, id, done);
    const earlier = tickToasts.get(id);
    if (earlier !== undefined) toast.dismiss(earlier);
    if (!task.done) return hapticTap();
    hapticSuccess();
    tickToasts.set(
      id,
      offerUndo('Task done', task, () => setTaskDone(store, id, false)),
    );
  };

  return {
    tick: ({ id }: Task) => reportFailure(setDone(id, true)),
    toggle(task: Task) {
      holdInPlace(task);
      reportFailure(setDone(task.id));
    },
    remove({ id }: Task) {
      hapticTap();
      reportFailure(
        deleteTask(store, id).then(
          (task) => task && offerUndo('Task deleted', task, () => restoreTask(store, task)),
        ),
      );
    },
  };
}
