import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { FormSheet } from '@/components/forms/form-sheet';
import { useSignIn } from '@/contexts/sign-in-context';
import { accountDeletionSchema } from '@/domain/account/credentials';
import { useSubmission } from '@/hooks/use-submission';

import { PasswordField } from './sign-in-layout';

export function DeleteAccountSheet() {
  const { act } = useSignIn();
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const submission = useSubmission(form, ({ password }) =>
    act((account) => account.deleteAccount(password), 'deletion'),
  );
  return (
    <FormProvider {...form}>
      <FormSheet title="Delete account" action="Delete my account" destructive submission={submission}>
        <Card>
          <AppText>
            This removes every project, task and session from the server and from all your devices, and cannot
            be undone. To keep a copy, export it from Settings first.
          </AppText>
          <PasswordField />
        </Card>
      </FormSheet>
    </FormProvider>
  );
}
