import { router } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useCalendar } from '@/contexts/calendar-context';
import { formatClockTime, formatDuration, formatNearDate } from '@/domain/format';
import { PHASE_NAMES } from '@/domain/phases';
import { sessionDay, zoneOf } from '@/domain/sessions/days';
import { durationSeconds } from '@/domain/sessions/measures';
import { useSetting } from '@/hooks/records';
import { DRAFTS } from '@/services/drafts';

/** Offers finished work again until it is saved or discarded. */
export function WaitingDrafts() {
  const calendar = useCalendar();
  return useSetting(DRAFTS).map(({ session }) => {
    const work = `${formatDuration(durationSeconds(session))} of ${PHASE_NAMES[session.phase].toLowerCase()}`;
    const when = `${formatNearDate(sessionDay(session, calendar), calendar.today)} at ${formatClockTime(session.startAt, zoneOf(session, calendar.timeZone))}`;
    return (
      <Callout
        key={session.id}
        tone="caution"
        message={`Not saved yet: ${work} from ${when}`}
        onPress={() => router.push({ pathname: '/session-form', params: { draft: session.id } })}
      />
    );
  });
}
