import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSignIn } from '@/contexts/sign-in-context';
import { credentialsSchema } from '@/domain/account/credentials';
import { useSubmission } from '@/hooks/use-submission';

import { SignInLayout, EmailField, PasswordField } from './sign-in-layout';
import { SignedOutNotice } from './signed-out-notice';

export function WelcomeScreen() {
  const { act } = useSignIn();
  const [isNew, setIsNew] = useState(false);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useSubmission(form, async (credentials) => {
    await act((account) => (isNew ? account.signUp(credentials) : account.signIn(credentials)));
  });
  const forgot = () =>
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });

  return (
    <FormProvider {...form}>
      <SignInLayout
        title={isNew ? 'Create your account' : 'Writing Statistics Tracker'}
        message="Time your sessions, and learn how you work in each phase."
      >
        <SignedOutNotice />
        <EmailField onSubmit={() => form.setFocus('password')} />
        <PasswordField isNew={isNew} onSubmit={submission.submit} />
        <SubmitButton action={isNew ? 'Create account' : 'Sign in'} submission={submission} />
        <Button
          label={isNew ? 'I already have an account' : 'Create an account'}
          tone="soft"
          onPress={() => {
            form.clearErrors();
            setIsNew(!isNew);
          }}
        />
        {isNew ? (
          <Button label="Privacy" tone="plain" onPress={() => router.push('/privacy')} />
        ) : (
          <Button label="Forgot password?" tone="plain" onPress={forgot} />
        )}
      </SignInLayout>
    </FormProvider>
  );
}
