import { useState } from 'react';

import { ColumnChart } from '@/components/charts/column-chart';
import { AppText } from '@/components/common/app-text';
import { formatShortWeekday, formatWeekday } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { formatHour } from '@/domain/statistics/format';
import type { RankedBy, WorkTimes, Slot } from '@/domain/statistics/work-times';

import { ChartCard, Readout, type PeriodCardProps } from './chart-card';
import { filterName, wordsAndTime } from './wording';

const WEEKDAYS = { name: 'weekday', steps: [1, 2], tick: formatShortWeekday, nameOf: formatWeekday };
const HOURS = {
  name: 'starting hour',
  steps: [3, 6, 12],
  tick: formatHour,
  nameOf: (hour: number) => `${formatHour(hour)} – ${formatHour((hour + 1) % 24)}`,
};

function findingOf({ bestWeekday, bestHour, by }: WorkTimes): string {
  if (!bestWeekday || !bestHour)
    return 'Your best weekday and hour will show once this period has a session.';
  const verb = by === 'words' ? 'add the most words' : 'put in the most time';
  return `You ${verb} on a ${formatWeekday(bestWeekday.value)}, and when you start around ${formatHour(bestHour.value)}.`;
}

export function WorkTimesCard({ report, filter, scope, width }: PeriodCardProps) {
  const times = report.workTimes[filter];
  const { bestWeekday, bestHour } = times;
  const chart = { by: times.by, phase: filter, width };
  return (
    <ChartCard
      testID="card-work-times"
      title="When you work best"
      subtitle={`${scope} · ${filterName(filter)} · by ${times.by}`}
    >
      <AppText variant="small">{findingOf(times)}</AppText>
      {bestWeekday && <SlotChart {...chart} kind={WEEKDAYS} slots={times.weekdays} best={bestWeekday} />}
      {bestHour && <SlotChart {...chart} kind={HOURS} slots={times.hours} best={bestHour} />}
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
  // A pick belongs to the slots that it was made among; new ones start again from their best.
  const [picked, pick] = useState<Slot>();
  const slot = slots.find((each) => each === picked) ?? best;
  const data = {
    columns: slots.map((each) =>
      each.totals.sessions === 0
        ? []
        : [
            {
              phase,
              faded: each !== best,
              value: by === 'words' ? each.totals.words : each.totals.ms,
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
        summary={`Your ${by} by ${kind.name}. Best: ${kind.nameOf(best.value)}`}
        selected={slots.indexOf(slot)}
        reading={`${name}: ${wordsAndTime(slot.totals)}`}
        onSelect={(index) => pick(slots[index])}
      />
      <Readout name={name} detail={wordsAndTime(slot.totals)} />
    </>
  );
}
