import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { FieldPair } from '@/components/forms/field';
import { FormCount, FormDate } from '@/components/forms/form-fields';
import { FormSheet } from '@/components/forms/form-sheet';
import { WithRecord } from '@/components/forms/with-record';
import { KnockOns } from '@/components/sessions/knock-ons';
import { RestoredNotice } from '@/components/unsaved/restored-notice';
import { useUnsavedForm } from '@/components/unsaved/use-unsaved-form';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { dayOf, isoOfDay } from '@/domain/calendar';
import { describeRemoval, previewDraft } from '@/domain/drafts/draft-change';
import { draftsOf, type DraftedProject, type DraftGoal } from '@/domain/drafts/drafts';
import { newDraft } from '@/domain/drafts/new-draft';
import { changesByFact } from '@/domain/facts';
import { formatCount, formatDate } from '@/domain/format';
import { readCount } from '@/domain/forms/count-text';
import { draftForm, draftFormValues, draftStartForm, suggestedTargets } from '@/domain/forms/draft-form';
import { DRAFT_GOALS, type Draft } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { useProject } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useManuscript } from '@/hooks/use-statistics';
import { useSubmission } from '@/hooks/use-submission';
import { deleteRecord } from '@/services/database/write';

import { GoalChoices } from './goal-choices';
import type { DraftFormParams } from './open-draft-form';
import { DeadlineField, TargetFields } from './target-fields';

export function DraftSheet({ id, projectId, goal }: DraftFormParams) {
  if (id === undefined)
    return <InProject id={projectId} goal={DRAFT_GOALS.find((known) => known === goal)} />;
  return (
    <WithRecord kind="drafts" id={id}>
      {(saved) => <InProject id={saved.projectId} saved={saved} />}
    </WithRecord>
  );
}

interface Props {
  saved?: Draft;
  goal?: DraftGoal;
}

/** Reads the project once, so that the same draft started meanwhile on another device stays one draft. */
function InProject({ id, ...props }: Props & { id?: string }) {
  const [project] = useState(useProject(id));
  return project ? <DraftFields project={project} {...props} /> : <NotFoundScreen what="project" />;
}

function DraftFields({ project, saved, goal: chosen }: Props & { project: DraftedProject }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const [{ sessions, total }] = useState(useManuscript(project));
  const context = { project, total, sessions, saved, calendar, now: store.now };
  const unsaved = useUnsavedForm({
    name: 'drafts',
    id: saved?.id,
    schema: draftForm(context),
    values: draftFormValues(context, chosen),
  });
  const { form, leave } = unsaved;
  const [goal, startedAt, startCount, targetWords] = useWatch({
    control: form.control,
    name: ['goal', 'startedAt', 'startCount', 'targetWords'],
  });
  const start = draftStartForm(context).safeParse({ goal, startedAt, startCount }).data;
  const savedNumber = draftsOf(project).find(({ id }) => id === saved?.id)?.number;
  const preview = start && previewDraft(context, start, saved?.id);
  const number = savedNumber ?? preview?.number ?? project.drafts.length + 2;

  const submission = useSubmission(form, async (fields) => {
    await unsaved.save(({ put, update }) =>
      saved
        ? update('drafts', saved.id, changesByFact('drafts', saved, { ...saved, ...fields }))
        : put('drafts', [newDraft(project, fields)]),
    );
    leave();
  });

  /** A number that the writer has not touched follows the goal. */
  const chooseGoal = (next: DraftGoal) => {
    const [was, now] = [suggestedTargets(goal, context), suggestedTargets(next, context)];
    for (const name of ['targetWords', 'dailyGoalWords'] as const) {
      if (form.getValues(name) === was[name]) form.setValue(name, now[name]);
    }
    form.setValue('goal', next);
    form.clearErrors();
  };

  const remove = async ({ id }: Draft) => {
    const question = {
      title: `Remove draft ${number}?`,
      message: describeRemoval(context, id),
      accept: 'Remove',
    };
    if (!(await confirm(question))) return;
    unsaved.discard();
    leave();
    reportFailure(deleteRecord(store, 'drafts', id));
  };

  const isLast = number === project.drafts.length + (saved ? 1 : 2);
  const toCut = goal === 'cut' && isLast ? total - (readCount(targetWords) ?? total) : 0;
  const savedDay = saved && dayOf(saved.startedAt, calendar);
  return (
    <FormProvider {...form}>
      <FormSheet
        title={`${saved ? 'Edit' : 'Start'} draft ${number}`}
        subtitle={`${project.title} · ${formatCount(total, 'word')}`}
        action={saved ? 'Save draft' : `Start draft ${number}`}
        submission={submission}
        summary={
          preview && (
            <>
              {preview.lastDraft && <AppText variant="caption">{preview.lastDraft}</AppText>}
              <KnockOns sentences={preview.moves} />
            </>
          )
        }
      >
        <RestoredNotice {...unsaved} />
        <Card>
          <GoalChoices value={goal} onChange={chooseGoal} />
        </Card>
        <Card>
          <TargetFields goal={goal} hint={toCut > 0 ? `${formatCount(toCut, 'word')} to cut` : undefined} />
          <FieldPair least={190}>
            <FormDate
              name="startedAt"
              label="Starts"
              mode="date"
              unset={savedDay === undefined ? 'Now' : formatDate(savedDay, calendar.today)}
              suggestion={isoOfDay(savedDay ?? calendar.today)}
              hint={startedAt === null ? undefined : 'From the start of that day.'}
            />
            <DeadlineField />
          </FieldPair>
          {goal === 'write' && (
            <FormCount
              name="startCount"
              label="Start count"
              placeholder="0"
              hint="Words carried into the new file."
            />
          )}
        </Card>
        {saved && (
          <Button
            label="Remove draft"
            icon="trash-outline"
            tone="danger"
            onPress={gated(() => remove(saved))}
          />
        )}
      </FormSheet>
    </FormProvider>
  );
}
