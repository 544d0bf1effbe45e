import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressChart } from '@/components/charts/progress-chart';
import { AppText } from '@/components/common/app-text';
import { color, radius } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useKeptPick } from '@/contexts/kept-state';
import { dayOfIso, type Day } from '@/domain/calendar';
import type { ProgressChartData } from '@/domain/charts/progress-chart';
import { clamp } from '@/domain/charts/shapes';
import { formatCount, formatDateWithWeekday, formatNumber } from '@/domain/format';
import type { DraftedProject as Project } from '@/domain/drafts/drafts';
import { goalStatisticsOf } from '@/domain/statistics/goal-statistics';
import { runningTotalOf, totalOn } from '@/domain/statistics/running-total';
import { useManuscript } from '@/hooks/use-statistics';

import { verdictWording } from '../figures/verdict-wording';
import { Stepper } from '../stepper';
import { VerdictLine } from '../verdict';
import { ChartCard } from './chart-card';

export function ProgressChartCard({ project, width }: { project: Project; width: number }) {
  const calendar = useCalendar();
  const { today } = calendar;
  const manuscript = useManuscript(project);
  const { data, verdict } = useMemo(() => {
    const { startCount, targetWords: target } = project;
    const running = runningTotalOf(project, manuscript, calendar);
    const figures = goalStatisticsOf(project, manuscript, calendar);
    const { likelyFinish, projectedFinish } = figures;
    const deadline = project.deadline === null ? null : dayOfIso(project.deadline);
    return {
      data: { running, startCount, target, deadline, likelyFinish, projectedFinish, today },
      verdict: verdictWording(figures, today),
    };
  }, [project, manuscript, calendar, today]);
  const title = data.target === null ? 'Running total' : `Road to ${formatNumber(data.target)}`;
  return (
    <ChartCard testID="card-progress" title={title} subtitle="Whole project">
      <VerdictLine {...verdict} />
      <SelectableChart data={data} width={width} summary={`${title}. ${verdict.headline}`} />
    </ChartCard>
  );
}

interface ChartProps {
  data: ProgressChartData;
  width: number;
  summary: string;
}

function SelectableChart({ data, width, summary }: ChartProps) {
  const { running, today } = data;
  const [picked, pick] = useKeptPick<Day>('progress');
  const day = clamp(picked ?? running.last, running.first, running.last);
  const date = formatDateWithWeekday(day, today);
  const total = `${formatCount(totalOn(day, running), 'word')} in all`;
  return (
    <>
      <ProgressChart
        data={data}
        width={width}
        height={width > 500 ? 240 : 180}
        summary={summary}
        selected={day}
        reading={`${date}: ${total}`}
        onSelect={pick}
      />
      {/* A long project has more days than the chart has pixels, so a finger needs the arrows. */}
      <View style={styles.readout}>
        <Stepper
          unit="day"
          hasEarlier={day > running.first}
          hasLater={day < running.last}
          onStep={(by) => pick(day + by)}
        >
          <View accessible testID="readout" style={styles.words}>
            <AppText variant="small" centred>
              {date}
            </AppText>
            <AppText variant="caption" centred>
              {total}
            </AppText>
          </View>
        </Stepper>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { borderRadius: radius.field, backgroundColor: color.page },
  words: { flex: 1 },
});
