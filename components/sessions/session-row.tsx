import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { cardStyle } from '@/components/common/card';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, radius, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import {
  capitalise,
  formatWallClock,
  formatCoordinates,
  formatCount,
  formatDateWithWeekday,
  formatDuration,
  formatSpeed,
  nearDayName,
} from '@/domain/format';
import type { LoggedSession } from '@/domain/records';
import { fixOf } from '@/domain/sessions/fix';
import { durationSeconds, wordsPerHour } from '@/domain/sessions/measures';
import type { DaySummary } from '@/domain/statistics/day-totals';

const wordChange = (words: number) => (words > 0 ? '+' : '') + formatCount(words, 'word');

export function DayHeading({ day, totals }: { day: Day; totals?: DaySummary }) {
  const { today } = useCalendar();
  return (
    <Row wrap style={styles.heading}>
      <AppText variant="strong" role="heading">
        {capitalise(nearDayName(day, today) ?? formatDateWithWeekday(day, today))}
      </AppText>
      {totals && (
        <AppText variant="caption">
          {totals.words !== 0 && `${wordChange(totals.words)} · `}
          {formatDuration(totals.seconds)}
        </AppText>
      )}
    </Row>
  );
}

export function SessionRow({ session }: { session: LoggedSession }) {
  const { id, wordsAdded, noteStart } = session;
  const fix = fixOf(session);
  const seconds = durationSeconds(session);
  const place = session.placeName ?? (fix && formatCoordinates(fix.latitude, fix.longitude));
  const details = [
    formatWallClock(session.wallStart),
    wordsAdded === 0 ? 'No words logged' : formatDuration(seconds),
    wordsAdded !== 0 && `${formatSpeed(wordsPerHour(wordsAdded, seconds))} words/h`,
    place,
  ];
  return (
    <Tappable
      testID="session-row"
      onPress={() => router.push({ pathname: '/session/[id]', params: { id } })}
      style={[cardStyle.card, styles.row]}
    >
      <Row wrap style={styles.top}>
        <PhaseChip phase={session.phase} />
        <AppText variant="heading" color={color.textStrong}>
          {wordsAdded === 0 ? formatDuration(seconds) : wordChange(wordsAdded)}
        </AppText>
      </Row>
      <AppText variant="caption" numberOfLines={2}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {noteStart.trim() !== '' && (
        <AppText variant="caption" color={color.text} numberOfLines={1}>
          {noteStart.trim().replace(/\s+/g, ' ')}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', alignItems: 'baseline', paddingTop: space.lg },
  row: { gap: space.xs + 2, marginTop: space.sm, paddingVertical: space.md, borderRadius: radius.tile },
  top: { justifyContent: 'space-between' },
});
