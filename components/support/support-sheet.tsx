import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Card } from '@/components/common/card';
import { FormChoice, FormText, FormToggle } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { useStore, useSyncScheduler } from '@/contexts/store-context';
import { capitalise } from '@/domain/format';
import { SUPPORT_CATEGORIES, supportFormSchema, type SupportForm } from '@/domain/support';
import { useSetting } from '@/hooks/records';
import { useSubmission } from '@/hooks/use-submission';
import { describeDevice } from '@/services/support/diagnostics';
import { queueSupportMessage, SUPPORT_MESSAGES } from '@/services/support/messages';

import { SentMessage } from './sent-message';

const CATEGORIES = SUPPORT_CATEGORIES.map((value) => ({ value, label: capitalise(value) }));
const BLANK: SupportForm = { category: 'problem', body: '', includeDiagnostics: false };

export function SupportSheet() {
  const store = useStore();
  const scheduler = useSyncScheduler();
  const [latest, ...earlier] = [...useSetting(SUPPORT_MESSAGES)].reverse();
  const form = useForm({ resolver: zodResolver(supportFormSchema), defaultValues: BLANK });
  useLeaveGuard(Boolean(useFormState({ control: form.control }).dirtyFields.body));

  const submission = useSubmission(form, async (message) => {
    await queueSupportMessage(store, message, describeDevice());
    scheduler.requestSync('now');
    form.reset(BLANK);
    Keyboard.dismiss();
  });

  const { device, appVersion } = describeDevice();
  return (
    <FormProvider {...form}>
      <FormSheet title="Contact support" subtitle="We answer by e-mail" action="Send" submission={submission}>
        {latest && <SentMessage message={latest} />}
        <Card>
          <FormChoice name="category" label="Category" choices={CATEGORIES} />
          <FormText name="body" label="Message" hint="10 to 2,000 characters." multiline />
          <FormToggle
            name="includeDiagnostics"
            label="Attach device and app version"
            hint={`${device} · ${appVersion}`}
          />
        </Card>
        {earlier.map((message) => (
          <SentMessage key={message.id} message={message} />
        ))}
      </FormSheet>
    </FormProvider>
  );
}
