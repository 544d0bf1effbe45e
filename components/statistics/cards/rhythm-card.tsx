import { useState } from 'react';

import { ColumnChart } from '@/components/charts/column-chart';
import { Copy } from '@/components/common/copy';
import { phaseLook } from '@/constants/tokens';
import { formatHour, formatShortWeekday, formatWeekday } from '@/domain/statistics/format';
import type { RankedBy, Rhythm, Slot } from '@/domain/statistics/rhythm';

import { ChartCard, Readout, type PeriodCardProps } from './chart-card';
import { filterName, wordsAndTime } from './wording';

/** Appended to a colour: about half strength. */
const FADED = '73';

const WEEKDAYS = { name: 'weekday', steps: [1, 2], tick: formatShortWeekday, nameOf: formatWeekday };
const HOURS = {
  name: 'starting hour',
  steps: [3, 6, 12],
  tick: formatHour,
  nameOf: (hour: number) => `${formatHour(hour)} – ${formatHour((hour + 1) % 24)}`,
};

function findingOf({ bestWeekday, bestHour, by }: Rhythm): string {
  if (!bestWeekday || !bestHour)
    return 'Your best weekday and hour will show once this period has a session.';
  const verb = by === 'words' ? 'add the most words' : 'put in the most time';
  return `You ${verb} on a ${formatWeekday(bestWeekday.value)}, and when you start around ${formatHour(bestHour.value)}.`;
}

export function RhythmCard({ report, filter, scope, width }: PeriodCardProps) {
  const rhythm = report.rhythms[filter];
  const { bestWeekday, bestHour } = rhythm;
  const chart = { by: rhythm.by, colour: phaseLook[filter].chart, width };
  return (
    <ChartCard
      testID="card-rhythm"
      title="When you work best"
      subtitle={`${scope} · ${filterName(filter)} · by ${rhythm.by}`}
    >
      <Copy variant="small">{findingOf(rhythm)}</Copy>
      {bestWeekday && <SlotChart {...chart} kind={WEEKDAYS} slots={rhythm.weekdays} best={bestWeekday} />}
      {bestHour && <SlotChart {...chart} kind={HOURS} slots={rhythm.hours} best={bestHour} />}
    </ChartCard>
  );
}

interface SlotChartProps {
  kind: typeof WEEKDAYS;
  slots: Slot[];
  best: Slot;
  by: RankedBy;
  colour: string;
  width: number;
}

function SlotChart({ kind, slots, best, by, colour, width }: SlotChartProps) {
  // A pick belongs to the slots that it was made among; new ones start again from their best.
  const [picked, pick] = useState<Slot>();
  const slot = slots.find((each) => each === picked) ?? best;
  const data = {
    columns: slots.map((each) =>
      each.totals.sessions === 0
        ? []
        : [
            {
              colour: each === best ? colour : colour + FADED,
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
