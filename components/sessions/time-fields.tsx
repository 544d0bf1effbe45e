import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { Tappable } from '@/components/common/tappable';
import { DateField } from '@/components/forms/date-field';
import { FieldPair } from '@/components/forms/field';
import { Chips } from '@/components/forms/form-chips';
import { FormCount, FormDate, useBoundField } from '@/components/forms/form-fields';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { dateOf, dayOf, dayOfIso, isoOfDay, type Calendar } from '@/domain/calendar';
import { capitalise, formatClockTime, formatDayMonth, formatDuration, formatNearDate } from '@/domain/format';
import { textOfCount } from '@/domain/forms/count-text';
import type { SessionInput } from '@/domain/forms/session-form';
import { clockDates, givesClock, type Times } from '@/domain/forms/session-times';
import { zoneOf } from '@/domain/sessions/days';
import { knownSeconds } from '@/domain/sessions/measures';
import { zoneOffsetMs } from '@/domain/time-zones';

import { useSessionReading } from './session-reading-context';

const WAYS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'clock', label: 'Start and end' },
];

/** Times that the timer measured are seldom changed, so they take one line until they are. */
export function TimeFields({ session, timed = false }: { session: SessionInput; timed?: boolean }) {
  const device = useCalendar();
  const calendar = { ...device, timeZone: zoneOf(session, device.timeZone) };
  const { times } = useSessionReading().reading;
  const [open, setOpen] = useState(!timed);
  if (!times && !open) setOpen(true);
  const seconds = times ? knownSeconds(times) : null;
  const elsewhere =
    zoneOffsetMs(session.startAt, calendar.timeZone) !== zoneOffsetMs(session.startAt, device.timeZone);

  return (
    <Card style={timed && styles.folding}>
      {timed && (
        <Tappable
          testID="session-times"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.line}
        >
          <Icon name="time-outline" size={16} color={color.secondary} />
          <AppText variant="small" color={color.secondaryOnGrey} fill>
            <AppText variant="small" color={color.textStrong}>
              {times ? describeWhen(times, calendar) : 'When'}
            </AppText>
            {seconds !== null && ` · ${formatDuration(seconds).replace(' ', '\u00A0')}`}
          </AppText>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
        </Tappable>
      )}
      {open && (
        <View style={[styles.fields, timed && styles.unfolded]}>
          <OpenFields timed={timed} session={session} calendar={calendar} />
          {elsewhere && (
            <AppText variant="caption">
              These are the times in {calendar.timeZone}, where it was logged.
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

function describeWhen({ timing, startAt, endAt }: Times, calendar: Calendar): string {
  const day = capitalise(formatNearDate(dayOf(startAt, calendar), calendar.today));
  const [start, end] = [startAt, endAt].map((instant) => formatClockTime(instant, calendar.timeZone));
  return timing === 'clock' ? `${day}, ${start} to ${end}` : day;
}

interface Props {
  session: SessionInput;
  /** In the session's own zone. */
  calendar: Calendar;
}

function OpenFields({ timed, ...props }: Props & { timed: boolean }) {
  const { today } = props.calendar;
  const timeBy = useBoundField('timeBy');
  const day = useBoundField('day');
  const nearDays = [
    { value: isoOfDay(today), label: 'Today' },
    { value: isoOfDay(today - 1), label: 'Yesterday' },
  ];
  return (
    <>
      <SegmentedControl label="How to give the time" choices={WAYS} {...timeBy} />
      <Row wrap gap="md" style={styles.dayRow}>
        <View style={styles.day}>
          <DateField label="Day" mode="date" {...day} />
        </View>
        {timeBy.value === 'minutes' && (
          <View style={styles.minutes}>
            <FormCount name="minutes" label="Minutes" placeholder="Optional" />
          </View>
        )}
      </Row>
      {!timed && <Chips choices={nearDays} value={day.value} onChange={day.onChange} />}
      {timeBy.value === 'clock' && <ClockFields {...props} />}
    </>
  );
}

function ClockFields({ session, calendar }: Props) {
  const { values, reading } = useSessionReading();
  const { times } = reading;
  const endField = useBoundField('endDate');
  const dates = clockDates(values, { ...calendar, original: session });
  const endDate = times?.timing === 'clock' ? dateOf(times.endAt, calendar.timeZone) : dates.endDate;
  const afterMidnight = dates.startDate > dayOfIso(values.day);
  const paused = (
    <FormCount
      name="pausedMinutes"
      label="Paused minutes"
      untyped={textOfCount(Math.round((times ?? session).pausedSeconds / 60))}
      placeholder="0"
    />
  );
  const seconds = times ? knownSeconds(times) : null;

  return (
    <>
      <FieldPair>
        <FormDate
          name="start"
          label="Start"
          mode="time"
          hint={afterMidnight ? `On ${formatDayMonth(dates.startDate)}, before your day ends` : undefined}
        />
        <FormDate name="end" label="End" mode="time" />
      </FieldPair>
      {!givesClock(values) ? (
        <AppText variant="caption">
          Left blank, it is saved{' '}
          {seconds === null ? 'with no time' : `as ${formatDuration(seconds)} on that day`}.
        </AppText>
      ) : endDate > dates.startDate || endField.value !== null ? (
        <FieldPair least={140}>
          {paused}
          <DateField label="End date" mode="date" {...endField} value={endField.value ?? isoOfDay(endDate)} />
        </FieldPair>
      ) : (
        paused
      )}
    </>
  );
}

const styles = StyleSheet.create({
  folding: { gap: 0, paddingVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  fields: { gap: space.md },
  dayRow: { alignItems: 'flex-start', rowGap: space.md },
  day: { flexGrow: 1, flexBasis: 148 },
  minutes: { flexGrow: 1, flexBasis: 92 },
  unfolded: { paddingBottom: space.lg },
});
