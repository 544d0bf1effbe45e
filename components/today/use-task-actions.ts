import { toast } from 'sonner-native';

import { useStore } from '@/contexts/store-context';
import type { Task } from '@/domain/records';
import { deleteRecord, writeRecord } from '@/services/database/write';
import { feelSuccess, feelTap } from '@/services/haptics';

import { reportFailure } from './failures';

export const OFFER_MS = 8000;

export function useTaskActions() {
  const store = useStore();
  const offerUndo = (message: string, before: Task) => () => {
    const undo = () => {
      toast.dismiss(id);
      reportFailure(writeRecord(store, 'tasks', before));
    };
    const id = toast(message, { duration: OFFER_MS, action: { label: 'Undo', onClick: undo } });
  };

  return {
    tick(task: Task) {
      feelSuccess();
      const ticked = writeRecord(store, 'tasks', { ...task, done: true, doneAt: store.now() });
      reportFailure(ticked.then(offerUndo('Task done', task)));
    },
    remove(task: Task) {
      feelTap();
      reportFailure(deleteRecord(store, 'tasks', task.id).then(offerUndo('Task deleted', task)));
    },
  };
}
