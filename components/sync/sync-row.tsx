import { router } from 'expo-router';

import { SettingsRow } from '@/components/settings/settings-rows';
import { useCalendar } from '@/contexts/calendar-context';
import { useSyncScheduler } from '@/contexts/store-context';
import { formatClockTime, formatCount } from '@/domain/format';
import { useSyncStatus } from '@/hooks/use-sync-status';

export const describeWaiting = (waiting: number) =>
  waiting > 0 ? `${formatCount(waiting, 'change')} waiting to sync` : 'Waiting to sync';

export function SyncRow() {
  const scheduler = useSyncScheduler();
  const { state, waiting, failed, problem, lastSyncedAt } = useSyncStatus();
  const { timeZone } = useCalendar();
  const syncNow = () => scheduler.requestSync('now');

  if (state === 'synced' && lastSyncedAt !== null) {
    const detail = `At ${formatClockTime(lastSyncedAt, timeZone)}. Tap to sync now.`;
    return <SettingsRow icon="cloud-done" title="Synced" detail={detail} onPress={syncNow} />;
  }
  return (
    <>
      {failed > 0 && (
        <SettingsRow
          icon="warning"
          title={`${formatCount(failed, 'change')} failed to sync`}
          detail="See why"
          danger
          onPress={() => router.push('/unsynced')}
        />
      )}
      {(failed === 0 || waiting > 0 || problem !== null) && (
        <SettingsRow
          icon="cloud-upload"
          title={waiting === 0 && problem === null ? 'Syncing…' : describeWaiting(waiting)}
          detail={problem ?? 'Saved on this device'}
          onPress={syncNow}
        />
      )}
    </>
  );
}
