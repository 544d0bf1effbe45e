import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { SegmentedControl } from '@/components/common/segmented-control';
import { DateField } from '@/components/forms/date-field';
import { FieldPair } from '@/components/forms/field';
import { Chips } from '@/components/forms/form-chips';
import { FormCount, FormDate, useBoundField } from '@/components/forms/form-fields';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay } from '@/domain/calendar';
import { textOfCount } from '@/domain/forms/count-text';
import type { SessionInput } from '@/domain/forms/session-form';
import { isClockUnset } from '@/domain/forms/session-times';
import { zoneOf } from '@/domain/sessions/days';
import { zoneOffsetMs } from '@/domain/time-zones';

import { useSessionReading } from './session-reading-context';

const WAYS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'clock', label: 'Start and end' },
];

export function TimeFields({ session }: { session: SessionInput }) {
  const timeBy = useBoundField('timeBy');
  return (
    <Card>
      <SegmentedControl label="How to give the time" choices={WAYS} {...timeBy} />
      {timeBy.value === 'minutes' ? <DayFields /> : <ClockFields session={session} />}
    </Card>
  );
}

function DayFields() {
  const { today } = useCalendar();
  const day = useBoundField('day');
  const nearDays = [
    { value: isoOfDay(today), label: 'Today' },
    { value: isoOfDay(today - 1), label: 'Yesterday' },
  ];
  return (
    <>
      <FieldPair least={140}>
        <DateField label="Day" mode="date" {...day} />
        <FormCount name="minutes" label="Minutes" placeholder="Optional" />
      </FieldPair>
      <Chips choices={nearDays} value={day.value} onChange={day.onChange} />
    </>
  );
}

function ClockFields({ session }: { session: SessionInput }) {
  const { timeZone } = useCalendar();
  const { values, reading } = useSessionReading();
  const zone = zoneOf(session, timeZone);
  const elsewhere = zoneOffsetMs(session.startAt, zone) !== zoneOffsetMs(session.startAt, timeZone);
  const pausedMinutes = Math.round((reading.times ?? session).pausedSeconds / 60);
  return (
    <>
      <FieldPair least={240}>
        <FormDate
          name="startAt"
          label="Start"
          mode="datetime"
          hint={
            isClockUnset(values) ? 'Set when you began, or the session is saved with no time.' : undefined
          }
        />
        <FormDate name="endAt" label="End" mode="datetime" />
      </FieldPair>
      <FormCount
        name="pausedMinutes"
        label="Paused minutes"
        untyped={textOfCount(pausedMinutes)}
        placeholder="0"
      />
      {elsewhere && <AppText variant="caption">These are the times in {zone}, where it was logged.</AppText>}
    </>
  );
}
