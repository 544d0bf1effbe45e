import { StyleSheet, View } from 'react-native';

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

const BAR_HEIGHT = 52;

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
  const times = worked.map((phase) => `${formatDuration(byPhase[phase])} of ${phase}`);
  const isToday = day === calendar.today;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekday(weekday)}: ${joinDetails(...times) || (off ? 'day off' : 'no time')}`}
      style={styles.day}
    >
      <View style={styles.bar}>
        {worked.length === 0 && !off && <View style={styles.part} />}
        {worked.map((phase) => (
          <View
            key={phase}
            style={[
              styles.part,
              { height: (byPhase[phase] * BAR_HEIGHT) / most, backgroundColor: phaseLook[phase].chart },
            ]}
          />
        ))}
      </View>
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
  bar: { width: 26, flexDirection: 'column-reverse', gap: line.thin },
  part: { minHeight: line.thick, borderRadius: line.thick, backgroundColor: color.border },
});
