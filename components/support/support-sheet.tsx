import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Card } from '@/components/common/card';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { FormChoice, FormText, FormToggle } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { useStore, useSyncScheduler } from '@/contexts/store-context';
import { capitalise } from '@/domain/format';
import {
  SUPPORT_CATEGORIES,
  supportFormSchema,
  type SupportForm,
  type SupportMessage,
} from '@/domain/support';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { useSubmission } from '@/hooks/use-submission';
import { describeDevice } from '@/services/support/diagnostics';
import { queueSupportMessage, SUPPORT_MESSAGES, takeRefusedMessage } from '@/services/support/messages';

import { SentMessage } from './sent-message';

const CATEGORIES = SUPPORT_CATEGORIES.map((value) => ({ value, label: capitalise(value) }));
const BLANK: SupportForm = { category: 'problem', body: '', includeDiagnostics: false };

export function SupportSheet() {
  const store = useStore();
  const scheduler = useSyncScheduler();
  const [latest, ...earlier] = [...useSetting(SUPPORT_MESSAGES)].reverse();
  const unsaved = useUnsavedForm({ name: 'support', schema: supportFormSchema, values: BLANK });
  const { form } = unsaved;
  const [sentId, setSentId] = useState<string>();

  const submission = useSubmission(form, async (message) => {
    setSentId(await queueSupportMessage(store, message, describeDevice()));
    scheduler.requestSync('now');
    unsaved.reset();
    Keyboard.dismiss();
  });
  // The second tap of a double tap finds the form emptied, which is no mistake of the writer's.
  const submit = () => (sentId && form.getValues('body') === '' ? undefined : submission.submit());

  // The card goes before the text comes back, so that the message is never there to be sent twice.
  async function edit(id: string) {
    const message = await takeRefusedMessage(store, id);
    if (!message) return;
    const { category, body, includeDiagnostics } = message;
    form.reset({
      category,
      includeDiagnostics,
      body: [form.getValues('body'), body].filter(Boolean).join('\n\n'),
    });
  }
  const cardOf = (message: SupportMessage) => (
    <SentMessage key={message.id} message={message} onEdit={() => reportFailure(edit(message.id))} />
  );

  const { device, appVersion } = describeDevice();
  return (
    <FormProvider {...form}>
      <FormSheet
        // Each message sent opens the sheet anew, at the top, where its ticket number appears.
        key={sentId}
        title="Contact support"
        subtitle="We answer by e-mail"
        action="Send"
        submission={{ ...submission, submit }}
      >
        <RestoredNotice {...unsaved} />
        {latest && cardOf(latest)}
        <Card>
          <FormChoice name="category" label="Category" choices={CATEGORIES} />
          <FormText name="body" label="Message" hint="10 to 2,000 characters." multiline />
          <FormToggle
            name="includeDiagnostics"
            label="Attach device and app version"
            hint={`${device} · ${appVersion}`}
          />
        </Card>
        {earlier.map(cardOf)}
      </FormSheet>
    </FormProvider>
  );
}
