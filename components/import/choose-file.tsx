import { useForm } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { EmptyNotice } from '@/components/common/empty-notice';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOf } from '@/domain/calendar';
import { formatCount, formatNearDate } from '@/domain/format';
import { openFile, type ImportFile } from '@/domain/import/read-file';
import { useSetting } from '@/hooks/records';
import { useSubmission } from '@/hooks/use-submission';
import { pickFile } from '@/services/import/pick-file';
import { screenPause } from '@/services/import/screen-pause';
import { LAST_IMPORT, type ImportReceipt } from '@/services/import/undo-import';

import { UndoButton } from './undo';
import { whileAwake } from './while-awake';

export function ChooseFile({ onOpen }: { onOpen: (file: ImportFile) => void }) {
  const last = useSetting(LAST_IMPORT);
  const submission = useSubmission(useForm(), async () => {
    const picked = await pickFile();
    if (picked) onOpen(await whileAwake(openFile(picked.name, picked.bytes, screenPause())));
  });
  return (
    <FormSheet title="Import" action="Choose a file" submission={submission}>
      <EmptyNotice
        icon="download"
        title="Bring your history"
        message="Choose a CSV or TSV file with dates and words: a spreadsheet, a log of word counts, or an export from this app, novelWriter or TrackBear. You see a preview before anything is saved."
      />
      {last && <LastImport receipt={last} />}
    </FormSheet>
  );
}

function LastImport({ receipt }: { receipt: ImportReceipt }) {
  const calendar = useCalendar();
  const when = formatNearDate(dayOf(receipt.writtenAt, calendar), calendar.today);
  return (
    <Card>
      <AppText variant="label" role="heading">
        Last import
      </AppText>
      <AppText>
        {formatCount(receipt.sessions, 'session')} from {receipt.fileName}, {when}
      </AppText>
      <UndoButton label="Undo this import" receipt={receipt} />
    </Card>
  );
}
