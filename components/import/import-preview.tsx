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
import { agreedOf } from '@/domain/import/plan';
import type { Answers, ImportFile } from '@/domain/import/read-file';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useSubmission } from '@/hooks/use-submission';
import { STILL_DOWNLOADING } from '@/services/export/whole-account';
import { runImport, UNANSWERED } from '@/services/import/run-import';
import { screenPause } from '@/services/import/screen-pause';

import { ColumnChoices, Questions } from './column-choices';
import { ProjectDestination, useChoices } from './destination';
import { NoticeList } from './notice-list';
import { DifferingRows, PassedOver } from './passed-over';
import { PlanSummary } from './plan-summary';
import { undoAndTell } from './undo';
import { useImportPreview } from './use-import-preview';
import { whileAwake } from './while-awake';

interface Props {
  file: ImportFile;
  projectId?: string;
  onChooseAnother: () => void;
}

function actionFor(agreed: ReturnType<typeof agreedOf> | undefined): string {
  if (agreed?.isEmpty && !agreed.isUnanswered) return 'Done';
  return agreed?.sessions ? `Import ${formatCount(agreed.sessions, 'session')}` : 'Import';
}

export function ImportPreview({ file, projectId, onChooseAnother }: Props) {
  const store = useStore();
  const navigation = useNavigation();
  const [answers, setAnswers] = useState<Answers>({ roles: {} });
  const [choices, setChoices] = useChoices(file.name, projectId);
  const [undos, setUndos] = useState(0);
  const { reading, plan, request, downloaded, working, error } = useImportPreview(
    file,
    answers,
    choices,
    undos,
  );
  const agreed = plan && agreedOf(plan, choices);
  const [percent, setPercent] = useState(0);
  const obstacle = error?.message ?? reading?.lack ?? (downloaded ? undefined : STILL_DOWNLOADING);

  const form = useForm();
  const submission = useSubmission(form, async () => {
    if (!request || agreed?.isUnanswered) throw new Error(obstacle ?? UNANSWERED);
    setPercent(0);
    const importing = whileAwake(
      runImport(store, request, screenPause(), (share) => setPercent(Math.floor(share * 100))),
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
  const answering =
    <T,>(set: (value: T) => void) =>
    (value: T) => {
      form.clearErrors();
      set(value);
    };
  const columns = { columns: file.columns ?? [], answers, onAnswer: answering(setAnswers) };
  const chosen = { value: choices, onChange: answering(setChoices) };
  const content = reading?.content;
  const namesProjects = content && ('backup' in content || content.histories.every(({ title }) => title));
  const action = submission.busy ? `Importing… ${percent}%` : working ? 'Reading…' : actionFor(agreed);

  return (
    <FormSheet
      title="Import"
      subtitle={file.name}
      action={action}
      submission={{ ...submission, busy: submission.busy || working }}
    >
      {obstacle !== undefined && <Callout tone="caution" message={obstacle} />}
      <Questions {...columns} dateQuestion={reading?.dateQuestion ?? null} />
      {plan && !agreed?.isEmpty && <NoticeList title="to check" notices={plan.doubtful} caution />}
      {plan && <DifferingRows days={plan.differingDays} onUndone={() => setUndos(undos + 1)} />}
      {file.columns && !namesProjects && <ProjectDestination fileName={file.name} {...chosen} />}
      {plan ? (
        <>
          <PlanSummary plan={plan} isLog={file.columns !== null} {...chosen} />
          <PassedOver plan={plan} {...chosen} />
          <NoticeList title="left out" notices={plan.skipped} />
          <NoticeList title="adjusted" notices={plan.adjusted} />
        </>
      ) : (
        working && <LoadingCards />
      )}
      {file.columns && <ColumnChoices {...columns} />}
      <Button label="Choose another file" tone="plain" disabled={submission.busy} onPress={onChooseAnother} />
    </FormSheet>
  );
}
