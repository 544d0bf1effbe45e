import { firstMessage } from '@/domain/field-rules';
import {
  supportRequestSchema,
  type Diagnostics,
  type SupportForm,
  type SupportMessage,
  type SupportRequest,
} from '@/domain/support';

import { whileSignedIn } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { BackendError } from '../backend/failure';
import { amendSetting, defineSetting, readSetting } from '../database/settings';
import { inTransaction, type Store } from '../database/store';

type StoredMessage = SupportMessage & SupportRequest;

/** The account's messages, oldest first. */
export const SUPPORT_MESSAGES = defineSetting<StoredMessage[]>('supportMessages', [], { synced: true });

/** Stores the message for the next sync to send, and returns its id. Needs no subscription. */
export async function queueSupportMessage(store: Store, form: SupportForm, diagnostics: Diagnostics) {
  const checked = supportRequestSchema.safeParse({
    ...form,
    id: store.newId(),
    diagnostics: form.includeDiagnostics ? diagnostics : undefined,
  });
  if (!checked.success) throw new Error(firstMessage(checked.error));
  const message: StoredMessage = {
    ...checked.data,
    status: 'queued',
    ticketId: null,
    reason: null,
    createdAt: store.now(),
  };
  await inTransaction(store, (transaction) =>
    amendSetting(transaction, SUPPORT_MESSAGES, (messages) => [...messages, message]),
  );
  await store.invalidate(SUPPORT_MESSAGES);
  return message.id;
}

async function deliver(backend: Backend, token: string, message: StoredMessage): Promise<StoredMessage> {
  try {
    const { ticketId } = await backend.contactSupport(token, supportRequestSchema.parse(message));
    return { ...message, status: 'sent', ticketId };
  } catch (error) {
    if (!(error instanceof BackendError) || error.failure.kind !== 'refused') throw error;
    return { ...message, status: 'failed', reason: error.message };
  }
}

/** Sending one twice is harmless: the same id gets the same ticket. */
export async function sendQueuedMessages(store: Store, backend: Backend, token: string): Promise<void> {
  const queued = (await readSetting(store, SUPPORT_MESSAGES)).filter(({ status }) => status === 'queued');
  for (const message of queued) {
    const settled = await deliver(backend, token, message);
    await whileSignedIn(store, token, (transaction) =>
      amendSetting(transaction, SUPPORT_MESSAGES, (messages) =>
        messages.map((each) => (each.id === settled.id ? settled : each)),
      ),
    );
    await store.invalidate(SUPPORT_MESSAGES);
  }
}
