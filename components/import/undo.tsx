import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { confirm } from '@/components/common/confirm';
import { useStore } from '@/contexts/store-context';
import { formatCount } from '@/domain/format';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useSubmission } from '@/hooks/use-submission';
import type { Store } from '@/services/database/store';
import { undoImport, type ImportReceipt } from '@/services/import/undo-import';

import { whileAwake } from './while-awake';

export async function undoAndTell(store: Store, receipt: ImportReceipt): Promise<void> {
  const removed = await whileAwake(undoImport(store, receipt));
  toast.success('Import undone', { description: `${formatCount(removed, 'session')} removed.` });
}

interface Props {
  label: string;
  receipt: ImportReceipt;
  onUndone?: () => void;
}

export function UndoButton({ label, receipt, onUndone }: Props) {
  const store = useStore();
  const gate = useAccessGate();
  const undo = useSubmission(useForm(), async () => {
    const message = 'Its sessions are removed, except those you have edited since.';
    if (!(await confirm({ title: 'Undo this import?', message, accept: 'Undo import' }))) return;
    await undoAndTell(store, receipt);
    onUndone?.();
  });
  return (
    <>
      {undo.failure !== undefined && <Callout tone="error" message={undo.failure} />}
      <Button label={label} tone="quiet" busy={undo.busy} onPress={gate(undo.submit)} />
    </>
  );
}
