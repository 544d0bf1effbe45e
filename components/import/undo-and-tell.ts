import { toast } from 'sonner-native';

import { formatCount } from '@/domain/format';
import type { Store } from '@/services/database/store';
import { undoImport, type ImportReceipt } from '@/services/import/undo-import';

export async function undoAndTell(store: Store, receipt: ImportReceipt): Promise<void> {
  const removed = await undoImport(store, receipt);
  toast.success('Import undone', { description: `${formatCount(removed, 'session')} removed.` });
}
