import { useState } from 'react';

import { RoadChart } from '@/components/charts/road-chart';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOfIso, type Day } from '@/domain/calendar';
import type { RoadData } from '@/domain/charts/road';
import { formatCount, formatDateWithWeekday, formatNearDate, formatNumber } from '@/domain/format';
import type { Project } from '@/domain/records';
import { goalFiguresOf, type GoalFigures } from '@/domain/statistics/goal-figures';
import { runningTotalOf, type Milestone } from '@/domain/statistics/running-total';
import { useTally } from '@/hooks/use-statistics';

import { whyNoProjection } from '../figures/project-figures';
import { ChartCard, Readout } from './chart-card';

function againstDeadline(finish: Day, deadline: Day | null): string {
  if (deadline === null) return '';
  if (finish === deadline) return ', on the deadline';
  return `, ${formatCount(Math.abs(deadline - finish), 'day')} ${finish < deadline ? 'early' : 'after the deadline'}`;
}

function outlookOf(figures: GoalFigures, deadline: Day | null, today: Day): string {
  const finish = figures.projectedFinish;
  if (figures.wordsRemaining === null) return 'Set a target to see when you would finish';
  if (finish === null) return whyNoProjection(figures);
  return `Finishes ${formatNearDate(finish, today)} if you write daily${againstDeadline(finish, deadline)}`;
}

export function RoadCard({ project, width }: { project: Project; width: number }) {
  const { today } = useCalendar();
  const { days } = useTally(project);
  const { startCount, targetWords: target } = project;
  const milestones = runningTotalOf(days, startCount, today);
  const figures = goalFiguresOf(project, milestones.at(-1)!.total, days, today);
  const deadline = project.deadline === null ? null : dayOfIso(project.deadline);
  const data = { milestones, startCount, target, deadline, projectedFinish: figures.projectedFinish, today };
  const title = target === null ? 'Running total' : `Road to ${formatNumber(target)}`;
  const outlook = outlookOf(figures, deadline, today);
  return (
    <ChartCard testID="card-road" title={title} subtitle={outlook}>
      <Road data={data} width={width} summary={`${title}. ${outlook}`} />
    </ChartCard>
  );
}

function Road({ data, width, summary }: { data: RoadData; width: number; summary: string }) {
  const { milestones, today } = data;
  const [picked, pick] = useState<Milestone>();
  const milestone = milestones.find(({ day }) => day === picked?.day) ?? milestones.at(-1)!;
  const date = formatDateWithWeekday(milestone.day, today);
  const total = `${formatCount(milestone.total, 'word')} in all`;
  return (
    <>
      <RoadChart
        data={data}
        width={width}
        height={width > 500 ? 240 : 180}
        summary={summary}
        selected={milestones.indexOf(milestone)}
        reading={`${date}: ${total}`}
        onSelect={(index) => pick(milestones[index])}
      />
      <Readout name={date} detail={total} />
    </>
  );
}
