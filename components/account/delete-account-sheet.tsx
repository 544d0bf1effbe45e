import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { Copy } from '@/components/common/copy';
import { FormSheet } from '@/components/common/form-sheet';
import { Panel } from '@/components/common/panel';
import { useSignIn } from '@/contexts/sign-in-context';
import { accountDeletionSchema } from '@/domain/account';
import { useSubmission } from '@/hooks/use-submission';

import { PasswordField } from './doorstep';

export function DeleteAccountSheet() {
  const { act } = useSignIn();
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const submission = useSubmission(form, ({ password }) => act((account) => account.deleteAccount(password)));
  return (
    <FormProvider {...form}>
      <FormSheet title="Delete account" action="Delete my account" destructive submission={submission}>
        <Panel>
          <Copy>
            This removes every project, task and session from the server and from this device, and cannot be
            undone. To keep a copy, export it from Settings first.
          </Copy>
          <PasswordField />
        </Panel>
      </FormSheet>
    </FormProvider>
  );
}
