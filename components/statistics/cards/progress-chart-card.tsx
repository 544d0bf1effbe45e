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
import { currentDraftOf, type DraftedProject, type NumberedDraft } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { formatCount, formatDateWithWeekday, formatNumber } from '@/domain/format';
import { goalStatisticsOf } from '@/domain/statistics/goal-statistics';
import { runningTotalOf, totalOn } from '@/domain/statistics/running-total';
import { useManuscript } from '@/hooks/use-statistics';

import { verdictWording } from '../figures/verdict-wording';
import { Stepper } from '../stepper';
import { VerdictLine } from '../note';
import { ChartCard } from './chart-card';

function titleOf({ goal, targetWords }: NumberedDraft): string {
  if (targetWords === null) return 'Running total';
  return `${{ write: 'Road to', revise: 'Revising', cut: 'Cutting to' }[goal]} ${formatNumber(targetWords)}`;
}

export function ProgressChartCard({ project, width }: { project: DraftedProject; width: number }) {
  const calendar = useCalendar();
  const manuscript = useManuscript(project);
  const draft = currentDraftOf(project);
  const { data, verdict } = useMemo(() => {
    const { today } = calendar;
    const { goal, targetWords: target, deadline } = currentDraftOf(project);
    const figures = goalStatisticsOf(project, manuscript, calendar);
    return {
      data: {
        running: runningTotalOf(project, manuscript, calendar),
        target,
        falls: goal === 'cut',
        deadline: deadline === null ? null : dayOfIso(deadline),
        forecast: 'forecast' in figures.verdict ? figures.verdict.forecast : null,
        today,
      },
      verdict: verdictWording(figures, today),
    };
  }, [project, manuscript, calendar]);
  const title = titleOf(draft);
  return (
    <ChartCard
      testID="card-progress"
      title={title}
      subtitle={draft.number > 1 ? draftName(draft) : 'Whole project'}
    >
      {verdict && <VerdictLine {...verdict} />}
      <SelectableChart
        data={data}
        unit={draft.goal === 'revise' ? 'revised' : 'in all'}
        width={width}
        summary={`${title}. ${verdict?.headline ?? ''}`}
      />
    </ChartCard>
  );
}

interface ChartProps {
  data: ProgressChartData;
  unit: string;
  width: number;
  summary: string;
}

function SelectableChart({ data, unit, width, summary }: ChartProps) {
  const { running, today } = data;
  const [picked, pick] = useKeptPick<Day>('progress');
  const day = clamp(picked ?? running.last, running.first, running.last);
  const date = formatDateWithWeekday(day, today);
  const total = `${formatCount(totalOn(day, running), 'word')} ${unit}`;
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
