import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { confirm } from '@/components/common/confirm';
import { SettingsGroup, SettingsRow } from '@/components/settings/settings-rows';
import { useCalendar } from '@/contexts/calendar-context';
import type { EntitlementStatus } from '@/domain/account/entitlement';
import { dateOf } from '@/domain/calendar';
import { formatFullDate } from '@/domain/format';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { useSubscription } from '@/hooks/use-subscription';
import { PROFILE } from '@/services/account/profile';
import { isSandbox, type SandboxBilling } from '@/services/billing/sandbox';

import { useBilling } from './use-billing';

const STORE_PAGE =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function describe(
  { active, expiresAt }: EntitlementStatus,
  onTrial: boolean,
  timeZone: string,
): { title: string; detail?: string } {
  const date = expiresAt === null ? undefined : formatFullDate(dateOf(expiresAt, timeZone));
  if (active) return { title: onTrial ? 'Free trial' : 'Subscribed', detail: date && `Until ${date}` };
  return { title: date ? `Ended ${date}` : 'Not subscribed', detail: 'Read-only. See the plans.' };
}

async function expire(sandbox: SandboxBilling) {
  const message = 'The app turns read-only on all your devices until you subscribe again.';
  if (await confirm({ title: 'Expire the subscription?', message, accept: 'Expire' }))
    reportFailure(sandbox.expireNow());
}

export function SubscriptionGroup() {
  const subscription = useSubscription();
  const { timeZone } = useCalendar();
  const billing = useBilling();
  const { source, expiresAt } = useSetting(PROFILE).entitlement;
  const onTrial = source === 'trial' && expiresAt === subscription.expiresAt;

  return (
    <SettingsGroup title="Subscription">
      <SettingsRow
        icon={subscription.active ? 'ribbon' : 'lock-closed'}
        {...describe(subscription, onTrial, timeZone)}
        onPress={subscription.active ? undefined : () => router.push('/paywall')}
      />
      <SettingsRow
        icon="open"
        title="Manage subscription"
        detail="Opens the store"
        onPress={() => openBrowserAsync(STORE_PAGE)}
      />
      {subscription.active && isSandbox(billing) && (
        <SettingsRow
          icon="flask"
          title="Expire now"
          detail="Sandbox: try the app without a subscription"
          onPress={() => expire(billing)}
        />
      )}
    </SettingsGroup>
  );
}
