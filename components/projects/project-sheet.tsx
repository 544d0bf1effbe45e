import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { FieldPair } from '@/components/forms/field';
import { FormChoice, FormCount, FormDate, FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { WithRecord } from '@/components/forms/with-record';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { isoOfDay } from '@/domain/calendar';
import { capitalise, formatCount } from '@/domain/format';
import { changedFields } from '@/domain/forms/changed-fields';
import { projectForm, projectFormValues } from '@/domain/forms/project-form';
import { PROJECT_STATUSES, type Project } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { useSessionLog } from '@/hooks/records';
import { useSubmission } from '@/hooks/use-submission';
import { useRunningTimer } from '@/hooks/use-timer-days';
import { deleteRecord } from '@/services/database/write';

import { StartCountPreview } from './start-count-preview';

const STATUS_CHOICES = PROJECT_STATUSES.map((value) => ({ value, label: capitalise(value) }));

export function ProjectSheet({ id }: { id?: string }) {
  if (id === undefined) return <ProjectFields />;
  return (
    <WithRecord kind="projects" id={id}>
      {(saved) => <ProjectFields saved={saved} />}
    </WithRecord>
  );
}

function ProjectFields({ saved }: { saved?: Project }) {
  const store = useStore();
  const { today } = useCalendar();
  const [id] = useState(() => saved?.id ?? store.newId());
  const sessionCount = useSessionLog()(id).length;
  const beingTimed = useRunningTimer()?.projectId === id;
  const unsaved = useUnsavedForm({
    name: 'projects',
    id: saved?.id,
    schema: projectForm(today, saved),
    values: projectFormValues(saved),
  });
  const { form, leave } = unsaved;

  const submission = useSubmission(form, async (fields) => {
    await unsaved.save(({ put, update }) =>
      saved
        ? update('projects', id, changedFields(saved, fields))
        : put('projects', [{ ...fields, id, startCountAt: null, createdAt: store.now() }]),
    );
    leave();
  });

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
        submission={submission}
        summary={saved && <StartCountPreview saved={saved} />}
      >
        <RestoredNotice {...unsaved} />
        <Card>
          <FormText name="title" label="Title" autoFocus={!saved} autoCapitalize="words" />
          <FormCount
            name="startCount"
            label="Start count"
            placeholder="0"
            hint="Words you had before your first session."
          />
          <FormChoice name="status" label="Status" choices={STATUS_CHOICES} />
        </Card>
        <Card>
          <FieldPair least={140}>
            <FormCount name="targetWords" label="Target word count" placeholder="Optional" />
            <FormCount name="dailyGoalWords" label="Daily word goal" placeholder="Optional" />
          </FieldPair>
          <FormDate name="deadline" label="Deadline" mode="date" suggestion={isoOfDay(today + 30)} />
        </Card>
        {saved && (
          <Button
            label="Delete project"
            icon="trash-outline"
            tone="danger"
            onPress={() => remove(saved.title)}
          />
        )}
      </FormSheet>
    </FormProvider>
  );
}
