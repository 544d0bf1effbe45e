import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { useSignOut } from '@/components/auth/use-sign-out';
import { SubscriptionGroup } from '@/components/billing/subscription-group';
import { Page, PageBody } from '@/components/common/page';
import { ChoiceField } from '@/components/forms/choice-field';
import { SyncRow } from '@/components/sync/sync-row';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { isoOfDay } from '@/domain/calendar';
import { messageOf, reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { PROFILE, setWeekStart } from '@/services/account/profile';
import { readExport } from '@/services/export/read-export';
import { shareCsv } from '@/services/export/share-csv';

import { SettingsGroup, SettingsRow } from './settings-rows';

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

export function SettingsScreen() {
  const store = useStore();
  const { email } = useSetting(PROFILE);
  const { today, weekStart, timeZone } = useCalendar();
  const signOut = useSignOut();

  const exportAll = () =>
    readExport(store)
      .then((csv) => shareCsv(`writing-${isoOfDay(today)}.csv`, csv))
      .catch((error: unknown) => toast.error('The export failed', { description: messageOf(error) }));

  return (
    <Page title="Settings">
      <PageBody>
        <SettingsGroup title="Account">
          <SettingsRow icon="person" title={email} detail="Signed in" />
          <SyncRow />
          <SettingsRow icon="log-out" title="Sign out" onPress={signOut} />
        </SettingsGroup>
        <SubscriptionGroup />
        <SettingsGroup title="Calendar">
          <SettingsRow
            icon="globe"
            title={timeZone.replaceAll('_', ' ')}
            detail="The time zone follows your device"
          />
          <ChoiceField
            label="Week starts on"
            choices={WEEK_STARTS}
            value={weekStart}
            onChange={(day) => reportFailure(setWeekStart(store, day))}
          />
        </SettingsGroup>
        <SettingsGroup title="Data and help">
          <SettingsRow
            icon="share"
            title="Export as CSV"
            detail="Every project, task and session"
            onPress={exportAll}
          />
          <SettingsRow
            icon="chatbubble-ellipses"
            title="Contact support"
            onPress={() => router.push('/support')}
          />
          <SettingsRow
            icon="trash"
            title="Delete account"
            danger
            onPress={() => router.push('/delete-account')}
          />
        </SettingsGroup>
      </PageBody>
    </Page>
  );
}
