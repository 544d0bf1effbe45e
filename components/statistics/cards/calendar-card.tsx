import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { HeatKey, HeatMap } from '@/components/charts/heat-map';
import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { phaseLook } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import { formatCount, formatDateWithWeekday, formatNumber } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { dayRecordsOf } from '@/domain/statistics/day-records';
import { totalsWithin, type DayTotals } from '@/domain/statistics/totals';

import { ChartCard, Readout } from './chart-card';
import { filterName, wordsTimeAndSessions } from './wording';

interface Props {
  days: readonly DayTotals[];
  filter: PhaseFilter;
  width: number;
}

export function CalendarCard({ days, filter, width }: Props) {
  const calendar = useCalendar();
  const { today } = calendar;
  const [picked, pick] = useState<Day>();
  const day = picked ?? today;
  const { currentStreak, longestStreak } = dayRecordsOf(days, today);
  const streaks = `Streak ${formatCount(currentStreak, 'day')} · best ${formatNumber(longestStreak)}`;
  const date = formatDateWithWeekday(day, today);
  const detail = wordsTimeAndSessions(totalsWithin(days, { first: day, last: day }));
  const { chart: fill, text } = phaseLook[filter];
  return (
    <ChartCard
      testID="card-calendar"
      title="Calendar"
      subtitle={`Past year · ${filterName(filter)} · time each day`}
    >
      <HeatMap
        days={days}
        calendar={calendar}
        fill={fill}
        width={width}
        summary={`Time each day over the past year. ${streaks}`}
        selected={day}
        reading={`${date}: ${detail}`}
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
      <Readout name={date} detail={detail} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'space-between' },
  wraps: { flexShrink: 1 },
});
