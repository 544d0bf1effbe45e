import { router } from 'expo-router';

import { useSignOut } from '@/components/auth/use-sign-out';
import { SubscriptionGroup } from '@/components/billing/subscription-group';
import { Page, PageBody } from '@/components/common/page';
import { DataRows } from '@/components/export/data-rows';
import { ChoiceField } from '@/components/forms/choice-field';
import { SyncRow } from '@/components/sync/sync-row';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { formatHour } from '@/domain/statistics/format';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { PROFILE, setPreference } from '@/services/account/profile';

import { SettingsFields, SettingsGroup, SettingsRow } from './settings-rows';
import { DaysOffField, WeeklyGoalField } from './week-settings';

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

const DAY_ENDS = [0, 1, 2, 3, 4, 5, 6].map((hour) => ({
  value: String(hour),
  label: hour === 0 ? 'Midnight' : formatHour(hour),
}));

export function SettingsScreen() {
  const store = useStore();
  const { email } = useSetting(PROFILE);
  const { weekStart, dayEndHour, timeZone } = useCalendar();
  const signOut = useSignOut();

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
          <SettingsFields>
            <ChoiceField
              label="Week starts on"
              choices={WEEK_STARTS}
              value={weekStart}
              onChange={(day) => reportFailure(setPreference(store, 'weekStart', day))}
            />
            <ChoiceField
              label="Day ends at"
              hint="Work before this hour counts for the day before."
              choices={DAY_ENDS}
              value={String(dayEndHour)}
              onChange={(hour) => reportFailure(setPreference(store, 'dayEndHour', Number(hour)))}
            />
            <DaysOffField />
            <WeeklyGoalField />
          </SettingsFields>
        </SettingsGroup>
        <SettingsGroup title="Data and help">
          <DataRows />
          <SettingsRow
            icon="chatbubble-ellipses"
            title="Contact support"
            onPress={() => router.push('/support')}
          />
          <SettingsRow icon="shield-checkmark" title="Privacy" onPress={() => router.push('/privacy')} />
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
