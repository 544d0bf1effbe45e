import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { FormSheet } from '@/components/forms/form-sheet';
import { useSignIn } from '@/contexts/sign-in-context';
import { accountDeletionSchema } from '@/domain/account/credentials';
import { useSubmission } from '@/hooks/use-submission';

import { PasswordField } from './sign-in-layout';
import { useLostHistories } from './use-lost-histories';

export function DeleteAccountSheet() {
  const { act } = useSignIn();
  const lostIds = useLostHistories().map(({ userId }) => userId);
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const submission = useSubmission(form, ({ password }) =>
    act((account) => account.deleteAccount(password, lostIds), 'deletion'),
  );
  return (
    <FormProvider {...form}>
      <FormSheet title="Delete account" action="Delete my account" destructive submission={submission}>
        <Card>
          <AppText>
            This removes the account, with all its projects, tasks and sessions, from the server and from all
            your devices. It cannot be undone. To keep a copy, export it from Settings first.
          </AppText>
          {lostIds.length > 0 && (
            <Callout
              tone="caution"
              message="This device also holds the work of your earlier account, which the server lost. That is removed too. To export it, first bring it along on Today."
            />
          )}
          <PasswordField />
        </Card>
      </FormSheet>
    </FormProvider>
  );
}
