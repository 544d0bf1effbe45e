import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { KeepEntitlementFresh } from '@/components/billing/keep-entitlement-fresh';
import { dismissQuestions } from '@/components/common/confirm';
import { LoadingCards } from '@/components/common/loading-cards';
import { SHEET_PRESENTATION } from '@/components/common/sheet-presentation';
import { withTapShield } from '@/components/common/tap-shield';
import { TimerWatch } from '@/components/timer/timer-watch';
import { CalendarProvider } from '@/contexts/calendar-context';
import { LogSummaryProvider } from '@/contexts/log-summary-context';
import { useSignIn } from '@/contexts/sign-in-context';
import { StoreProvider } from '@/contexts/store-context';
import { useSetting } from '@/hooks/records';
import { useSubscription } from '@/hooks/use-subscription';
import { PROFILE } from '@/services/account/profile';

import { STACK_OPTIONS } from './stack-options';
import { TOAST_LISTENERS } from './toasts';

const SHEETS = [
  'project-form',
  'draft-form',
  'session-form',
  'task-form',
  'import',
  'paywall',
  'support',
  'delete-account',
];

/** Every screen of a signed-in writer. */
export function SignedInStack() {
  const { signIn } = useSignIn();
  if (!signIn) return null;
  return (
    <StoreProvider key={signIn.token} opened={signIn.opened}>
      <SignedInScreens />
    </StoreProvider>
  );
}

function SignedInScreens() {
  const { weekStart, daysOff, dayEndHour } = useSetting(PROFILE);
  useEffect(() => dismissQuestions, []);
  return (
    <CalendarProvider weekStart={weekStart} daysOff={daysOff} dayEndHour={dayEndHour}>
      <LogSummaryProvider fallback={<LoadingCards />}>
        <TimerWatch />
        <Stack screenListeners={TOAST_LISTENERS} screenOptions={STACK_OPTIONS} screenLayout={withTapShield}>
          <Stack.Screen name="(tabs)" />
          {SHEETS.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: SHEET_PRESENTATION }} />
          ))}
        </Stack>
        <KeepEntitlementFresh />
        <PaywallAfterSignIn />
      </LogSummaryProvider>
    </CalendarProvider>
  );
}

function PaywallAfterSignIn() {
  const { cause } = useSignIn();
  const { active } = useSubscription();
  const [due] = useState(cause === 'writer' && !active);
  useEffect(() => {
    if (due) router.push('/paywall');
  }, [due]);
  return null;
}
