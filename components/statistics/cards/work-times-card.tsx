import { ColumnChart } from '@/components/charts/column-chart';
import { AppText } from '@/components/common/app-text';
import { useKeptPick } from '@/contexts/kept-state';
import { formatShortWeekday, formatWeekday } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { formatHour } from '@/domain/statistics/format';
import type { RankedBy, WorkTimes, Slot } from '@/domain/statistics/work-times';

import { ChartCard, FoldedCard, Readout, type PeriodCardProps } from './chart-card';
import { scopeOf, wordsAndTime } from './wording';

const WEEKDAYS = { name: 'weekday', steps: [1, 2], tick: formatShortWeekday, nameOf: formatWeekday };
const HOURS = {
  name: 'hour',
  steps: [3, 6, 12],
  tick: formatHour,
  nameOf: (hour: number) => `${formatHour(hour)} – ${formatHour((hour + 1) % 24)}`,
};

const MOST: Record<RankedBy, string> = { words: 'add the most words', time: 'put in the most time' };

const CARD = { testID: 'card-work-times', title: 'When you work most' };

function summaryOf(bestWeekday: Slot, { bestHour, by, hoursBy }: WorkTimes): string {
  const weekday = `You ${MOST[by]} on ${formatWeekday(bestWeekday.value)}s`;
  if (!bestHour) return `${weekday}.`;
  return `${weekday}, and ${hoursBy === by ? '' : `${MOST[hoursBy]} `}in the hour from ${formatHour(bestHour.value)}.`;
}

export function WorkTimesCard({ report, filter, scope, width }: PeriodCardProps) {
  const times = report.workTimes[filter];
  const { bestWeekday, bestHour, by, hoursBy } = times;
  if (!bestWeekday) {
    return (
      <FoldedCard {...CARD} note="Needs a time">
        <AppText variant="caption">
          Your top weekday and hour will show once this period has a timed session.
        </AppText>
      </FoldedCard>
    );
  }
  const chart = { phase: filter, width };
  return (
    <ChartCard {...CARD} subtitle={scopeOf(filter, scope)}>
      <AppText variant="small">{summaryOf(bestWeekday, times)}</AppText>
      <SlotChart {...chart} kind={WEEKDAYS} by={by} slots={times.weekdays} best={bestWeekday} />
      {bestHour ? (
        <SlotChart {...chart} kind={HOURS} by={hoursBy} slots={times.hours} best={bestHour} />
      ) : (
        <AppText variant="caption">Give your sessions a start and an end to see your top hour.</AppText>
      )}
    </ChartCard>
  );
}

interface SlotChartProps {
  kind: typeof WEEKDAYS;
  slots: Slot[];
  best: Slot;
  by: RankedBy;
  phase: PhaseFilter;
  width: number;
}

function SlotChart({ kind, slots, best, by, phase, width }: SlotChartProps) {
  // A pick belongs to the phase that it was made in; another starts again from its top slot.
  const [picked, pick] = useKeptPick<{ value: number; phase: PhaseFilter }>(kind.name);
  const slot = slots.find(({ value }) => value === picked?.value && phase === picked.phase) ?? best;
  const detail = wordsAndTime(slot, by === 'words' && Math.round(slot.words) !== 0) || `No ${by} logged`;
  const data = {
    columns: slots.map((each) =>
      each.words === 0 && each.ms === 0
        ? []
        : [
            {
              phase,
              faded: each !== best,
              value: by === 'words' ? each.words : each.ms,
            },
          ],
    ),
    labelling: { steps: kind.steps, anchor: 0, textOf: (index: number) => kind.tick(slots[index]!.value) },
    hasTicks: false,
  };
  const name = kind.nameOf(slot.value);
  return (
    <>
      <ColumnChart
        data={data}
        width={width}
        height={96}
        summary={`Your ${by} by ${kind.name}. Most: ${kind.nameOf(best.value)}`}
        selected={slots.indexOf(slot)}
        reading={`${name}: ${detail}`}
        onSelect={(index) => pick({ value: slots[index]!.value, phase })}
      />
      <Readout name={name} detail={detail} />
    </>
  );
}
