import { toast } from 'sonner-native';

import { showActionToast } from '@/components/common/action-toast';
import { useStore } from '@/contexts/store-context';
import type { Task } from '@/domain/records';
import { shortTitle } from '@/domain/today/agenda';
import { reportFailure } from '@/hooks/failures';
import { hapticSuccess, hapticTap } from '@/services/haptics';
import { deleteTask, restoreTask, setTaskDone } from '@/services/tasks';

import { holdInPlace } from './held-tasks';

export function useTaskActions() {
  const store = useStore();

  const offerUndo = (message: string, undo: () => Promise<unknown>) =>
    showActionToast({ message, action: 'Undo', onAccept: () => reportFailure(undo()) });
  const setDone = (tasks: Task[], done?: boolean) =>
    Promise.all(tasks.map(({ id }) => setTaskDone(store, id, done)));

  const confirmTicks = (tasks: Task[]) => {
    if (!tasks[0]!.done) {
      toast.dismiss();
      return hapticTap();
    }
    hapticSuccess();
    const message = tasks.length === 1 ? `Task done: ${shortTitle(tasks[0]!)}` : `${tasks.length} tasks done`;
    offerUndo(message, () => setDone(tasks, false));
  };

  return {
    tick: (tasks: Task[]) => reportFailure(setDone(tasks, true).then(confirmTicks)),
    toggle(task: Task) {
      holdInPlace(task);
      reportFailure(setDone([task]).then(confirmTicks));
    },
    remove({ id }: Task) {
      hapticTap();
      reportFailure(
        deleteTask(store, id).then(
          (task) => task && offerUndo(`Task deleted: ${shortTitle(task)}`, () => restoreTask(store, task)),
        ),
      );
    },
  };
}
