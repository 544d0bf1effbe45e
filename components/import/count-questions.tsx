import { DateField } from '@/components/forms/date-field';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOf, dayOfIso, isoOfDay } from '@/domain/calendar';
import { formatDate, formatNumber } from '@/domain/format';
import type { ProjectChoices, ProjectPlan } from '@/domain/import/plan';
import { START_COUNT_ANSWERS, startCountQuestion } from '@/domain/sessions/start-count';

import { Question } from './question';

export interface ProjectProps {
  plan: ProjectPlan;
  choices: ProjectChoices;
  onChange: (choices: ProjectChoices) => void;
}

export function StartCountQuestion({ plan: { project }, choices, onChange }: ProjectProps) {
  const { inStartCount } = choices;
  const createdOn = dayOf(project.createdAt, useCalendar());
  const day = typeof inStartCount === 'number' ? inStartCount : null;
  // The totals to choose between depend on this answer.
  const answer = (value: boolean | number) => onChange({ inStartCount: value });
  return (
    <>
      <Question
        label={startCountQuestion(project.startCount)}
        choices={[
          { value: true, label: START_COUNT_ANSWERS.yes },
          { value: false, label: START_COUNT_ANSWERS.no },
          { value: day ?? createdOn, label: START_COUNT_ANSWERS.on },
        ]}
        value={inStartCount}
        onChange={answer}
      />
      {day !== null && (
        <DateField
          label="Day of the start count"
          mode="date"
          value={isoOfDay(day)}
          onChange={(date) => date && answer(dayOfIso(date))}
        />
      )}
    </>
  );
}

export function TotalQuestion({ plan: { asksTotal }, choices, onChange }: ProjectProps) {
  const { today } = useCalendar();
  if (!asksTotal) return null;
  const { lastTotal, day, file, own } = asksTotal;
  return (
    <Question<'file' | 'project'>
      label={`The file’s last total is ${formatNumber(lastTotal)}, on ${formatDate(day, today)}. How long is the manuscript now?`}
      choices={[
        { value: 'file', label: `${formatNumber(file)}, by the file` },
        { value: 'project', label: `${formatNumber(own)}, by the project` },
      ]}
      value={choices.rightTotal}
      onChange={(rightTotal) => onChange({ ...choices, rightTotal })}
    />
  );
}
