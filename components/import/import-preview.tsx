import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showActionToast } from '@/components/common/action-toast';
import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { LoadingCards } from '@/components/common/loading-cards';
import { FormSheet } from '@/components/forms/form-sheet';
import { useStore } from '@/contexts/store-context';
import { formatCount } from '@/domain/format';
import { changesProject, sessionCount, type Plan } from '@/domain/import/plan';
import type { Answers, ImportFile } from '@/domain/import/read-file';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useSubmission } from '@/hooks/use-submission';
import { STILL_DOWNLOADING } from '@/services/export/whole-account';
import { runImport } from '@/services/import/run-import';
import { screenPause } from '@/services/import/screen-pause';

import { ColumnChoices, Questions } from './column-choices';
import { BusyDays, ProjectDestination, useDestination } from './destination';
import { NoticeList } from './notice-list';
import { PlanSummary } from './plan-summary';
import { undoAndTell } from './undo-and-tell';
import { useImportPreview } from './use-import-preview';

interface Props {
  file: ImportFile;
  projectId?: string;
  onChooseAnother: () => void;
}

function actionFor(plan: Plan | undefined): string {
  if (plan && !plan.projects.some(changesProject)) return 'Done';
  return plan && sessionCount(plan) > 0 ? `Import ${formatCount(sessionCount(plan), 'session')}` : 'Import';
}

export function ImportPreview({ file, projectId, onChooseAnother }: Props) {
  const store = useStore();
  const navigation = useNavigation();
  const [answers, setAnswers] = useState<Answers>({ roles: {} });
  const [destination, setDestination] = useDestination(file.name, projectId);
  const { reading, plan, request, downloaded, working, error } = useImportPreview(file, answers, destination);
  const [percent, setPercent] = useState(0);
  const obstacle = error?.message ?? reading?.lack ?? (downloaded ? undefined : STILL_DOWNLOADING);

  const form = useForm();
  const submission = useSubmission(form, async () => {
    if (!request) throw new Error(obstacle ?? 'Answer the questions at the top first.');
    setPercent(0);
    const importing = runImport(store, request, screenPause(), (share) =>
      setPercent(Math.floor(share * 100)),
    );
    // The writer may close the sheet meanwhile, and must still hear of a failure.
    importing.catch(() => navigation.isFocused() || reportFailure(importing));
    const receipt = await importing;
    if (navigation.isFocused()) goBack();
    if (!receipt) return;
    showActionToast({
      message: receipt.sessions > 0 ? `${formatCount(receipt.sessions, 'session')} imported` : 'Imported',
      action: 'Undo',
      onAccept: () => reportFailure(undoAndTell(store, receipt)),
    });
  });
  const answer = (next: Answers) => {
    form.clearErrors();
    setAnswers(next);
  };
  const choices = { columns: file.columns ?? [], answers, onAnswer: answer };
  const action = submission.busy ? `Importing… ${percent}%` : working ? 'Reading…' : actionFor(plan);

  return (
    <FormSheet
      title="Import"
      subtitle={file.name}
      action={action}
      submission={{ ...submission, busy: submission.busy || working }}
    >
      {obstacle !== undefined && <Callout tone="caution" message={obstacle} />}
      <Questions {...choices} dateQuestion={reading?.dateQuestion ?? null} />
      {file.columns && (
        <ProjectDestination
          fileName={file.name}
          reading={reading}
          value={destination}
          onChange={setDestination}
        />
      )}
      {plan ? (
        <>
          <PlanSummary plan={plan} />
          <BusyDays days={plan.busyDays} value={destination} onChange={setDestination} />
          <NoticeList title="left out" notices={plan.skipped} />
          <NoticeList title="adjusted" notices={plan.adjusted} />
        </>
      ) : (
        working && <LoadingCards />
      )}
      {file.columns && <ColumnChoices {...choices} />}
      <Button label="Choose another file" tone="plain" disabled={submission.busy} onPress={onChooseAnother} />
    </FormSheet>
  );
}
