import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { FieldPair } from '@/components/forms/field';
import { FormCount, FormDate, FormText } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { WithRecord } from '@/components/forms/with-record';
import { CreateProjectButton } from '@/components/projects/no-projects-yet';
import { SubjectFields } from '@/components/projects/subject-choices';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { isoOfDay } from '@/domain/calendar';
import { taskForm, taskFormValues } from '@/domain/forms/task-form';
import type { Task } from '@/domain/records';
import { useSubmission } from '@/hooks/use-submission';
import { useLastSubject } from '@/hooks/use-timer';
import { writeRecord } from '@/services/database/write';

import { useTaskActions } from './use-task-actions';

export function TaskSheet({ id }: { id?: string }) {
  if (id === undefined) return <TaskFields />;
  return (
    <WithRecord kind="tasks" id={id}>
      {(saved) => <TaskFields saved={saved} />}
    </WithRecord>
  );
}

function TaskFields({ saved }: { saved?: Task }) {
  const store = useStore();
  const { today } = useCalendar();
  const { projectId, phase } = useLastSubject();
  const { remove } = useTaskActions();
  const [id] = useState(() => saved?.id ?? store.newId());
  const blank = {
    title: '',
    projectId: projectId ?? '',
    phase,
    dueDate: isoOfDay(today),
    targetWords: null,
    targetMinutes: null,
  };
  const form = useForm({
    resolver: zodResolver(taskForm),
    // Follows a first project that is created from here, and keeps what is typed.
    values: taskFormValues(saved ?? blank),
    resetOptions: { keepDirtyValues: true },
  });
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const submission = useSubmission(form, async (fields) => {
    await writeRecord(store, 'tasks', { done: false, doneAt: null, ...saved, ...fields, id });
    leave();
  });

  return (
    <FormProvider {...form}>
      <FormSheet title={saved ? 'Edit task' : 'New task'} action="Save task" submission={submission}>
        <Card>
          <FormText name="title" label="Title" autoFocus={!saved} />
          <SubjectFields />
          {!saved && projectId === null && <CreateProjectButton />}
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
              leave();
              remove(saved);
            }}
          />
        )}
      </FormSheet>
    </FormProvider>
  );
}
