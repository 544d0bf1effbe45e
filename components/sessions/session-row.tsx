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
import { capitalise, formatDateWithWeekday, nearDayName } from '@/domain/format';
import type { LoggedSession } from '@/domain/records';
import { rowWording } from '@/domain/sessions/list-wording';
import type { Measure } from '@/domain/statistics/measure';

export const openSession = (id: string) => router.push({ pathname: '/session/[id]', params: { id } });

export function DayHeading({ day, totals }: { day: Day; totals?: string }) {
  const { today } = useCalendar();
  return (
    <Row wrap style={styles.heading}>
      <AppText variant="strong" role="heading">
        {capitalise(nearDayName(day, today) ?? formatDateWithWeekday(day, today))}
      </AppText>
      {totals !== undefined && <AppText variant="caption">{totals}</AppText>}
    </Row>
  );
}

export function SessionRow({
  session,
  measure,
  note,
}: {
  session: LoggedSession;
  measure: Measure;
  note: string;
}) {
  const { lead, details } = rowWording(session, measure);
  return (
    <Tappable
      testID="session-row"
      onPress={() => openSession(session.id)}
      style={[cardStyle.card, styles.row]}
    >
      <Row wrap style={styles.top}>
        <PhaseChip phase={session.phase} />
        <AppText variant="heading" color={color.textStrong}>
          {lead}
        </AppText>
      </Row>
      {details !== '' && (
        <AppText variant="caption" numberOfLines={3}>
          {details}
        </AppText>
      )}
      {note.trim() !== '' && (
        <AppText variant="caption" color={color.text} numberOfLines={2}>
          {note.trim().replace(/\s+/g, ' ')}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', alignItems: 'baseline', paddingTop: space.lg },
  row: {
    gap: space.xs + space.xxs,
    marginTop: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
  top: { justifyContent: 'space-between' },
});
