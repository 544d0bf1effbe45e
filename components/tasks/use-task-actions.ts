import { showActionToast } from '@/components/common/action-toast';
import { useStore } from '@/contexts/store-context';
import type { Task } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { deleteRecord, writeRecord } from '@/services/database/write';
import { hapticSuccess, hapticTap } from '@/services/haptics';

export function useTaskActions() {
  const store = useStore();
  const offerUndo = (message: string, before: Task) => () =>
    showActionToast({
      message,
      action: 'Undo',
      onAccept: () => reportFailure(writeRecord(store, 'tasks', before)),
    });

  return {
    tick(task: Task) {
      hapticSuccess();
      const ticked = writeRecord(store, 'tasks', { ...task, done: true, doneAt: store.now() });
      reportFailure(ticked.then(offerUndo('Task done', task)));
    },
    remove(task: Task) {
      hapticTap();
      reportFailure(deleteRecord(store, 'tasks', task.id).then(offerUndo('Task deleted', task)));
    },
  };
}
