import { router } from 'expo-router';

import { SettingsRow } from '@/components/settings/settings-rows';
import { useCalendar } from '@/contexts/calendar-context';
import { useSyncScheduler } from '@/contexts/store-context';
import { formatClockTime, formatCount } from '@/domain/format';
import { useSyncStatus } from '@/hooks/use-sync-status';

export function SyncRow() {
  const scheduler = useSyncScheduler();
  const { state, waiting, failed, problem, lastSyncedAt } = useSyncStatus();
  const { timeZone } = useCalendar();
  const syncNow = () => scheduler.requestSync('now');

  if (state === 'failed') {
    const title = `${formatCount(failed, 'change')} failed to sync`;
    return (
      <SettingsRow
        icon="warning"
        title={title}
        detail="See why"
        danger
        onPress={() => router.push('/unsynced')}
      />
    );
  }
  if (state === 'synced' && lastSyncedAt !== null) {
    const detail = `At ${formatClockTime(lastSyncedAt, timeZone)}. Tap to sync now.`;
    return <SettingsRow icon="cloud-done" title="Synced" detail={detail} onPress={syncNow} />;
  }
  const title = waiting > 0 ? `${formatCount(waiting, 'change')} waiting to sync` : 'Waiting to sync';
  return (
    <SettingsRow
      icon="cloud-upload"
      title={title}
      detail={problem ?? 'Saved on this device'}
      onPress={syncNow}
    />
  );
}
