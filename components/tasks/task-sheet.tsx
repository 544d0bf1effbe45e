import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { showActionToast } from '@/components/common/action-toast';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { FieldPair } from '@/components/forms/field';
import { FormCount, FormDate, FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { WithRecord } from '@/components/forms/with-record';
import { CreateProjectButton } from '@/components/projects/no-projects-yet';
import { SubjectFields } from '@/components/projects/subject-choices';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { dayOfIso, isoOfDay } from '@/domain/calendar';
import { formatNearDate } from '@/domain/format';
import { changedFields } from '@/domain/forms/changed-fields';
import { taskForm, taskFormValues } from '@/domain/forms/task-form';
import type { Task } from '@/domain/records';
import { lastAdded, shortTitle } from '@/domain/today/agenda';
import { usePickableProjects, useTasks } from '@/hooks/records';
import { useSubmission } from '@/hooks/use-submission';
import { useLastSubject } from '@/hooks/use-timer';

import { useTaskActions } from './use-task-actions';

/** `later` is set from the list of tasks due later. */
export type TaskSheetParams = { id?: string; projectId?: string; later?: string };

export function TaskSheet({ id, ...params }: TaskSheetParams) {
  if (id === undefined) return <TaskFields {...params} />;
  return (
    <WithRecord kind="tasks" id={id}>
      {(saved) => <TaskFields saved={saved} />}
    </WithRecord>
  );
}

function TaskFields({ saved, later, projectId: given }: TaskSheetParams & { saved?: Task }) {
  const store = useStore();
  const { today } = useCalendar();
  const timed = useLastSubject();
  const lastTask = lastAdded(useTasks());
  const last = lastTask ?? timed;
  const projects = usePickableProjects();
  const projectId = given ?? (projects.find(({ id }) => id === last.projectId) ?? projects[0])?.id;
  const { remove } = useTaskActions();
  const [id] = useState(() => saved?.id ?? store.newId());
  const blank = {
    title: '',
    projectId: projectId ?? '',
    phase: last.phase,
    dueDate: isoOfDay(later ? today + 1 : today),
    targetWords: null,
    targetMinutes: null,
  };
  const unsaved = useUnsavedForm({
    name: 'tasks',
    id: saved?.id,
    schema: taskForm,
    values: taskFormValues(saved ?? blank),
  });
  const { form, leave } = unsaved;

  // Follows a first project that is created from here.
  useEffect(() => {
    if (projectId && form.getValues('projectId') === '') {
      form.setValue('projectId', projectId, { shouldValidate: true });
    }
  }, [form, projectId]);

  const submission = useSubmission(form, async (fields) => {
    // After the last one, whatever the clock says.
    const createdAt = Math.max(store.now(), (lastTask?.createdAt ?? 0) + 1);
    await unsaved.save(({ put, update }) =>
      saved
        ? update('tasks', id, changedFields(saved, fields))
        : put('tasks', [{ ...fields, id, done: false, doneAt: null, createdAt }]),
    );
    leave();
    const due = dayOfIso(fields.dueDate);
    if (!later && due > today && fields.dueDate !== saved?.dueDate && !saved?.done) {
      showActionToast({
        message: `Due ${formatNearDate(due, today)}: ${shortTitle(fields)}`,
        action: 'Show them',
        onAccept: () => router.navigate('/later-tasks'),
      });
    }
  });

  return (
    <FormProvider {...form}>
      <FormSheet title={saved ? 'Edit task' : 'New task'} action="Save task" submission={submission}>
        <RestoredNotice {...unsaved} />
        <Card>
          <FormText name="title" label="Title" autoFocus={!saved} />
          <SubjectFields labelled />
          {!saved && !projectId && <CreateProjectButton />}
          <FormDate name="dueDate" label="Due date" mode="date" />
          <FieldPair>
            <FormCount name="targetWords" label="Target words" placeholder="Optional" />
            <FormCount name="targetMinutes" label="Target minutes" placeholder="Optional" />
          </FieldPair>
        </Card>
        {saved && (
          <Button
            label="Delete task"
            icon="trash-outline"
            tone="danger"
            onPress={() => {
              unsaved.discard();
              leave();
              remove(saved);
            }}
          />
        )}
      </FormSheet>
    </FormProvider>
  );
}
