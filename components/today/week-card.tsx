import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { ProgressBar } from '@/components/common/progress-bar';
import { Row } from '@/components/common/row';
import { color, line, phaseLook, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { isDayOff, weekdayOf } from '@/domain/calendar';
import { formatDuration, formatShortWeekday, formatWeekday } from '@/domain/format';
import { PHASES } from '@/domain/phases';
import { joinDetails } from '@/domain/sessions/list-wording';
import type { Week } from '@/domain/today/week';
import { useSetting } from '@/hooks/records';
import { PROFILE } from '@/services/account/profile';

const BAR = { width: 26, height: 52, least: line.thick };

export function WeekCard({ week: { days, seconds, usualSeconds } }: { week: Week }) {
  const { today } = useCalendar();
  const { weeklyGoalHours: goal } = useSetting(PROFILE);
  if (seconds === 0 && !usualSeconds && goal === null) return null;
  const most = Math.max(...days.map((day) => day.seconds));
  return (
    <Card testID="today-week">
      <Row wrap style={styles.head}>
        <AppText variant="heading" role="heading">
          This week
        </AppText>
        {usualSeconds ? (
          <AppText variant="caption">
            Usually {formatDuration(usualSeconds)} by {formatWeekday(weekdayOf(today))}
          </AppText>
        ) : null}
      </Row>
      <View style={styles.days}>
        {days.map((day) => (
          <DayBar key={day.day} {...day} most={most} />
        ))}
      </View>
      {goal !== null && <ProgressBar percent={Math.min(100, seconds / 36 / goal)} />}
      <AppText variant="strong" testID="today-week-time">
        {formatDuration(seconds)} {goal === null ? 'so far' : `of ${goal}h`}
      </AppText>
    </Card>
  );
}

function DayBar({ day, byPhase, most }: Week['days'][number] & { most: number }) {
  const calendar = useCalendar();
  const weekday = weekdayOf(day);
  const off = isDayOff(day, calendar);
  const worked = PHASES.filter((phase) => byPhase[phase] > 0);
  const heights = worked.map((phase) => Math.max(BAR.least, (byPhase[phase] * BAR.height) / most));
  const tops = heights.map((_, index) =>
    heights.slice(0, index + 1).reduce((sum, each) => sum + each + 1, 0),
  );
  const height = tops.at(-1) ?? BAR.least;
  const times = worked.map((phase) => `${formatDuration(byPhase[phase])} of ${phase}`);
  const isToday = day === calendar.today;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekday(weekday)}: ${joinDetails(...times) || (off ? 'day off' : 'no time')}`}
      style={styles.day}
    >
      <Svg width={BAR.width} height={height}>
        {worked.length === 0 && !off && (
          <Rect width={BAR.width} height={height} rx={1.5} fill={color.border} />
        )}
        {worked.map((phase, index) => (
          <Rect
            key={phase}
            y={height - tops[index]! + 1}
            width={BAR.width}
            height={heights[index]}
            rx={line.thick}
            fill={phaseLook[phase].chart}
          />
        ))}
      </Svg>
      <AppText variant="tag" color={isToday ? color.textStrong : undefined} numberOfLines={1}>
        {formatShortWeekday(weekday)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between', alignItems: 'baseline' },
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
});
