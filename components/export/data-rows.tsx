import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { SettingsRow } from '@/components/settings/settings-rows';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { isoOfDay } from '@/domain/calendar';
import { messageOf } from '@/hooks/failures';
import { useAccessGate } from '@/hooks/use-access-gate';
import { readExport } from '@/services/export/read-export';
import { shareCsv } from '@/services/export/share-csv';

/** The rows of Settings that take the writer's data out and bring it in. */
export function DataRows() {
  const store = useStore();
  const { today, timeZone } = useCalendar();
  const gate = useAccessGate();

  const exportAll = () =>
    readExport(store, timeZone)
      .then((csv) => shareCsv(`writing-${isoOfDay(today)}.csv`, csv))
      .catch((error: unknown) => toast.error('Nothing was exported', { description: messageOf(error) }));

  return (
    <>
      <SettingsRow
        icon="share"
        title="Export as CSV"
        detail="Every project, draft, task and session"
        onPress={exportAll}
      />
      <SettingsRow
        icon="download"
        title="Import from CSV"
        detail="An export, a spreadsheet or another app’s log"
        onPress={gate(() => router.push('/import'))}
      />
    </>
  );
}
