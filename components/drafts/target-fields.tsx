import { FieldPair } from '@/components/forms/field';
import { FormCount, FormDate } from '@/components/forms/form-fields';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay } from '@/domain/calendar';
import type { DraftGoal } from '@/domain/drafts/drafts';

const LABELS = {
  write: { target: 'Target word count', daily: 'Daily word goal' },
  revise: { target: 'Words to revise', daily: 'Daily goal' },
  cut: { target: 'Cut down to', daily: 'Daily goal' },
};

export function TargetFields({ goal, hint }: { goal: DraftGoal; hint?: string }) {
  const writing = goal === 'write';
  return (
    <FieldPair least={writing ? 140 : 115}>
      <FormCount
        name="targetWords"
        label={LABELS[goal].target}
        placeholder={writing ? 'Optional' : undefined}
        hint={hint}
      />
      <FormCount name="dailyGoalWords" label={LABELS[goal].daily} placeholder="Optional" />
    </FieldPair>
  );
}

export function DeadlineField() {
  const { today } = useCalendar();
  return <FormDate name="deadline" label="Deadline" mode="date" suggestion={isoOfDay(today + 30)} />;
}
