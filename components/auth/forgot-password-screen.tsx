import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { FormText } from '@/components/forms/form-fields';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSignIn } from '@/contexts/sign-in-context';
import { forgotPasswordSchema, passwordResetSchema, RESET_CODE_MINUTES } from '@/domain/account/credentials';
import { useSubmission } from '@/hooks/use-submission';

import { SignInLayout, EmailField, PasswordField } from './sign-in-layout';

export function ForgotPasswordScreen() {
  const typed = useLocalSearchParams<{ email?: string }>().email ?? '';
  const [{ email, sent }, setStep] = useState({ email: typed, sent: false });
  return sent ? (
    <NewPassword email={email} onStartOver={() => setStep({ email, sent: false })} />
  ) : (
    <AskForCode email={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}

function BackToSignIn() {
  return <Button label="Back to sign-in" tone="plain" onPress={() => router.dismissTo('/welcome')} />;
}

function AskForCode({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { account } = useSignIn();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });
  const submission = useSubmission(form, async (typed) => {
    await account.forgotPassword(typed.email);
    onSent(typed.email);
  });
  return (
    <FormProvider {...form}>
      <SignInLayout
        title="Forgot your password?"
        message="We will e-mail you a code with which to set a new one."
      >
        <EmailField onSubmit={submission.submit} />
        <SubmitButton action="Send the code" submission={submission} />
        <Button
          label="I already have a code"
          tone="soft"
          onPress={() => form.handleSubmit((typed) => onSent(typed.email))()}
        />
        <BackToSignIn />
      </SignInLayout>
    </FormProvider>
  );
}

function NewPassword({ email, onStartOver }: { email: string; onStartOver: () => void }) {
  const { act } = useSignIn();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submission = useSubmission(form, async (reset) => {
    if (await act((account) => account.resetPassword(reset))) return;
    router.dismissTo({ pathname: '/welcome', params: { after: 'reset' } });
  });
  return (
    <FormProvider {...form}>
      <SignInLayout
        title="Check your e-mail"
        message={`If ${email} has an account, a code has been sent to it. Each code works for ${RESET_CODE_MINUTES} minutes.`}
      >
        <FormText name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" autoFocus />
        <PasswordField label="New password" isNew onSubmit={submission.submit} />
        <SubmitButton action="Set password and sign in" submission={submission} />
        <Button label="Ask for another code" tone="soft" onPress={onStartOver} />
        <BackToSignIn />
      </SignInLayout>
    </FormProvider>
  );
}
