import { useState } from 'react';

import { ProgressChart } from '@/components/charts/progress-chart';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOfIso, type Day } from '@/domain/calendar';
import type { ProgressChartData } from '@/domain/charts/progress-chart';
import { formatCount, formatDateWithWeekday, formatNearDate, formatNumber } from '@/domain/format';
import type { Project } from '@/domain/records';
import { goalStatisticsOf, type GoalStatistics } from '@/domain/statistics/goal-statistics';
import { runningTotalOf, type ProgressPoint } from '@/domain/statistics/running-total';
import { useTally } from '@/hooks/use-statistics';

import { whyNoProjection } from '../figures/project-figures';
import { ChartCard, Readout } from './chart-card';

function againstDeadline(finish: Day, deadline: Day | null): string {
  if (deadline === null) return '';
  if (finish === deadline) return ', on the deadline';
  return `, ${formatCount(Math.abs(deadline - finish), 'day')} ${finish < deadline ? 'early' : 'after the deadline'}`;
}

function outlookOf(figures: GoalStatistics, deadline: Day | null, today: Day): string {
  const finish = figures.projectedFinish;
  if (figures.wordsRemaining === null) return 'Set a target to see when you would finish';
  if (finish === null) return whyNoProjection(figures);
  return `Finishes ${formatNearDate(finish, today)} if you write daily${againstDeadline(finish, deadline)}`;
}

export function ProgressChartCard({ project, width }: { project: Project; width: number }) {
  const { today } = useCalendar();
  const { days } = useTally(project);
  const { startCount, targetWords: target } = project;
  const totals = runningTotalOf(days, startCount, today);
  const figures = goalStatisticsOf(project, totals.at(-1)!.total, days, today);
  const deadline = project.deadline === null ? null : dayOfIso(project.deadline);
  const data = { totals, startCount, target, deadline, projectedFinish: figures.projectedFinish, today };
  const title = target === null ? 'Running total' : `Road to ${formatNumber(target)}`;
  const outlook = outlookOf(figures, deadline, today);
  return (
    <ChartCard testID="card-progress" title={title} subtitle={outlook}>
      <SelectableChart data={data} width={width} summary={`${title}. ${outlook}`} />
    </ChartCard>
  );
}

function SelectableChart({
  data,
  width,
  summary,
}: {
  data: ProgressChartData;
  width: number;
  summary: string;
}) {
  const { totals, today } = data;
  const [picked, pick] = useState<ProgressPoint>();
  const point = totals.find(({ day }) => day === picked?.day) ?? totals.at(-1)!;
  const date = formatDateWithWeekday(point.day, today);
  const total = `${formatCount(point.total, 'word')} in all`;
  return (
    <>
      <ProgressChart
        data={data}
        width={width}
        height={width > 500 ? 240 : 180}
        summary={summary}
        selected={totals.indexOf(point)}
        reading={`${date}: ${total}`}
        onSelect={(index) => pick(totals[index])}
      />
      <Readout name={date} detail={total} />
    </>
  );
}
