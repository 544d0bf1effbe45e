import { firstMessage } from '@/domain/field-rules';
import {
  supportRequestSchema,
  type Diagnostics,
  type SupportForm,
  type SupportMessage,
} from '@/domain/support';

import { whileSignedIn } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { BackendError } from '../backend/failure';
import { amendSetting, defineSetting, readSetting } from '../database/settings';
import { inTransaction, type Store } from '../database/store';

/** The account's messages, oldest first. */
export const SUPPORT_MESSAGES = defineSetting<SupportMessage[]>('supportMessages', [], { synced: true });

/** Stores the message for the next sync to send, and returns its id. Needs no subscription. */
export async function queueSupportMessage(store: Store, form: SupportForm, diagnostics: Diagnostics) {
  const checked = supportRequestSchema.safeParse({
    ...form,
    id: store.newId(),
    diagnostics: form.includeDiagnostics ? diagnostics : undefined,
  });
  if (!checked.success) throw new Error(firstMessage(checked.error));
  const message: SupportMessage = {
    ...checked.data,
    status: 'queued',
    ticketId: null,
    reason: null,
    createdAt: store.now(),
  };
  await amendMessages(store, (messages) => [...messages, message]);
  return message.id;
}

async function amendMessages(store: Store, change: (messages: SupportMessage[]) => SupportMessage[]) {
  await inTransaction(store, (transaction) => amendSetting(transaction, SUPPORT_MESSAGES, change));
  await store.invalidate(SUPPORT_MESSAGES);
}

const changing = (id: string, change: Partial<SupportMessage>) => (messages: SupportMessage[]) =>
  messages.map((each) => (each.id === id ? { ...each, ...change } : each));

/** Queues a refused message again. */
export const retrySupportMessage = (store: Store, id: string) =>
  amendMessages(store, changing(id, { status: 'queued', reason: null }));

/** Removes a refused message, to be edited. Gives nothing if it has been taken or queued again meanwhile. */
export async function takeRefusedMessage(store: Store, id: string): Promise<SupportMessage | undefined> {
  let taken: SupportMessage | undefined;
  await amendMessages(store, (messages) => {
    taken = messages.find((each) => each.id === id && each.status === 'failed');
    return messages.filter((each) => each !== taken);
  });
  return taken;
}

/** Sending one twice is harmless: the same id gets the same ticket. */
export async function sendQueuedMessages(store: Store, backend: Backend, token: string): Promise<void> {
  async function settle(id: string, change: Partial<SupportMessage>) {
    await whileSignedIn(store, token, (transaction) =>
      amendSetting(transaction, SUPPORT_MESSAGES, changing(id, change)),
    );
    await store.invalidate(SUPPORT_MESSAGES);
  }

  const queued = (await readSetting(store, SUPPORT_MESSAGES)).filter(({ status }) => status === 'queued');
  for (const message of queued) {
    try {
      const { ticketId } = await backend.contactSupport(token, supportRequestSchema.parse(message));
      await settle(message.id, { status: 'sent', ticketId });
    } catch (error) {
      if (!(error instanceof BackendError) || error.failure.kind !== 'refused') throw error;
      await settle(message.id, { status: 'failed', reason: error.message });
    }
  }
}
