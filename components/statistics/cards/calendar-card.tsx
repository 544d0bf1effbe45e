import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { HeatKey, HeatMap } from '@/components/charts/heat-map';
import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { phaseLook } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useKeptPick } from '@/contexts/kept-state';
import type { Day } from '@/domain/calendar';
import { heatBoundsOf, heatYearAround } from '@/domain/charts/heat-grid';
import { clamp } from '@/domain/charts/shapes';
import { formatCount, formatDateWithWeekday, formatNumber } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { formatRange } from '@/domain/statistics/format';
import type { Measure } from '@/domain/statistics/measure';
import type { Run } from '@/domain/statistics/day-log';
import { streaksOf } from '@/domain/statistics/streaks';
import { totalsWithin, type DayTotals } from '@/domain/statistics/totals';

import { Stepper } from '../stepper';
import { ChartCard } from './chart-card';
import { RangeReadout } from './range-readout';
import { scopeOf, workAndSessions, workDone } from './wording';

interface Props {
  days: readonly DayTotals[];
  runs: readonly Run[];
  /** Days on which unsaved work holds the streak. */
  heldDays: readonly Day[];
  project: Project | null;
  filter: PhaseFilter;
  /** The filter's, unless it is All. */
  measure?: Measure;
  width: number;
}

export function CalendarCard({ days, runs, heldDays, project, filter, measure, width }: Props) {
  const calendar = useCalendar();
  const { today, weekStart } = calendar;
  const bounds = heatBoundsOf(days, calendar);
  // The year is chosen by a day of its own, as the earliest may overlap the next and should not flip on a tap.
  const [picked, keep] = useKeptPick<{ day: Day; inYear: Day }>('calendar');
  const within = (day = today) => clamp(day, bounds.first, bounds.last);
  const [day, inYear] = [within(picked?.day), within(picked?.inYear)];
  const year = heatYearAround(inYear, bounds);
  const pick = (next: Day) =>
    keep({ day: next, inYear: next < year.first || next > year.last ? next : inYear });

  const { currentStreak, longestStreak } = useMemo(
    () => streaksOf(runs, calendar, heldDays),
    [runs, calendar, heldDays],
  );
  const streaks = `Streak ${formatCount(currentStreak, 'day')} · longest ${formatNumber(longestStreak)}`;
  const range = { first: day, last: day };
  const totals = totalsWithin(days, range);
  const { chart: fill, text } = phaseLook[filter];
  const [hasEarlier, hasLater] = [year.first > bounds.first, year.last < bounds.last];
  return (
    <ChartCard testID="card-calendar" title="Calendar" subtitle={scopeOf(filter, 'every day')}>
      {(hasEarlier || hasLater) && (
        <Stepper
          unit="year"
          hasEarlier={hasEarlier}
          hasLater={hasLater}
          onStep={(by) => pick(by < 0 ? year.first - 1 : year.last + 1)}
        >
          <AppText variant="small" aria-live="polite" centred fill>
            {formatRange(year, today)}
          </AppText>
        </Stepper>
      )}
      <HeatMap
        days={days}
        bounds={bounds}
        year={year}
        weekStart={weekStart}
        fill={fill}
        width={width}
        summary={`Your work on each day. ${streaks}`}
        selected={day}
        reading={`${formatDateWithWeekday(day, today)}: ${workAndSessions(totals, measure)}`}
        onSelect={pick}
      />
      <Row wrap style={styles.foot}>
        <Row gap="xs" style={styles.wraps}>
          <Icon name="flame" size={14} color={text} />
          <AppText variant="small" style={styles.wraps}>
            {streaks}
          </AppText>
        </Row>
        <HeatKey fill={fill} />
      </Row>
      <RangeReadout range={range} detail={workDone(totals, measure)} filter={filter} project={project} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'space-between' },
  wraps: { flexShrink: 1 },
});
