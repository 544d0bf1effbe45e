import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { DraftList } from '@/components/drafts/draft-list';
import { openDraftForm, type DraftFormParams } from '@/components/drafts/open-draft-form';
import { DeadlineField, TargetFields } from '@/components/drafts/target-fields';
import { FormChoice, FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { OrphanedTyping } from '@/components/unsaved/orphaned-typing';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { currentDraftOf, type DraftedProject } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { capitalise, formatCount } from '@/domain/format';
import { projectForm, projectFormValues } from '@/domain/forms/project-form';
import { PROJECT_DEFAULTS, PROJECT_STATUSES } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { useProject, useRecentWork, useSessionLog } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useSubmission } from '@/hooks/use-submission';
import { useRunningTimer } from '@/hooks/use-timer-days';
import { deleteRecord } from '@/services/database/write';
import { updateProject } from '@/services/projects';

import { CutOffer } from './cut-offer';
import { StartCountFields, StartCountPreview } from './start-count-fields';

const STATUS_CHOICES = PROJECT_STATUSES.map((value) => ({ value, label: capitalise(value) }));

export function ProjectSheet({ id }: { id?: string }) {
  // Read once, so that a change from another device cannot take the form away.
  const [saved] = useState(useProject(id));
  return id !== undefined && !saved ? (
    <OrphanedTyping kind="projects" id={id} />
  ) : (
    <ProjectFields saved={saved} />
  );
}

function ProjectFields({ saved }: { saved?: DraftedProject }) {
  const store = useStore();
  const gated = useAccessGate();
  const context = { saved, calendar: useCalendar(), now: store.now };
  const [id] = useState(() => saved?.id ?? store.newId());
  const sessionCount = useSessionLog()(id).length;
  const { total } = useRecentWork()(id);
  const beingTimed = useRunningTimer()?.projectId === id;
  const unsaved = useUnsavedForm({
    name: 'projects',
    id: saved?.id,
    schema: projectForm(context),
    values: projectFormValues(context),
  });
  const { form, leave } = unsaved;
  const draft = saved && currentDraftOf(saved);
  const goal = draft?.goal ?? 'write';

  // A draft's form takes this one's place, so what was typed here is saved on the way to it.
  const nextForm = useRef<DraftFormParams>(undefined);
  const submission = useSubmission(form, async (fields) => {
    await unsaved.save((writer) =>
      saved
        ? updateProject(writer, saved, fields)
        : writer.put('projects', [{ ...PROJECT_DEFAULTS, ...fields, id, createdAt: store.now() }]),
    );
    const next = nextForm.current;
    leave(next && (() => openDraftForm(next, 'replace')));
  });
  const save = (next?: DraftFormParams) => {
    nextForm.current = next;
    submission.submit();
  };

  const remove = async (title: string) => {
    const timer = beingTimed
      ? ' Its timer is still running. It keeps counting, and you can give it to another project.'
      : '';
    const message = `Its ${formatCount(sessionCount, 'session')} and its tasks go too, on all your devices. This cannot be undone.${timer}`;
    if (!(await confirm({ title: `Delete “${title}”?`, message, accept: 'Delete' }))) return;
    unsaved.discard();
    leave(() => router.dismissTo('/projects'));
    reportFailure(deleteRecord(store, 'projects', id));
  };

  return (
    <FormProvider {...form}>
      <FormSheet
        title={saved ? 'Edit project' : 'New project'}
        action="Save project"
        submission={{ ...submission, submit: () => save() }}
        summary={saved && <StartCountPreview {...context} />}
      >
        <RestoredNotice {...unsaved} />
        <Card>
          <FormText name="title" label="Title" autoFocus={!saved} autoCapitalize="words" />
          <StartCountFields {...context} />
          <FormChoice name="status" label="Status" choices={STATUS_CHOICES} />
        </Card>
        <Card>
          {draft && draft.number > 1 && (
            <AppText variant="heading" role="heading">
              {draftName(draft)}
            </AppText>
          )}
          <TargetFields goal={goal} />
          {goal === 'write' && (
            <CutOffer
              total={sessionCount > 0 || saved?.drafts.length ? total : undefined}
              onPress={() => save({ projectId: id, goal: 'cut' })}
            />
          )}
          <DeadlineField />
        </Card>
        {saved && (
          <>
            <DraftList project={saved} onOpen={save} />
            <Button
              label="Delete project"
              icon="trash-outline"
              tone="danger"
              onPress={gated(() => remove(saved.title))}
            />
          </>
        )}
      </FormSheet>
    </FormProvider>
  );
}
