import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Tappable } from '@/components/common/tappable';
import { dateOfWallTime } from '@/domain/calendar';
import { formatFullDate, formatWallClock } from '@/domain/format';
import { textOfWallTime, wallTimeOfText } from '@/domain/forms/wall-text';

import type { DateControlProps } from './date-props';

/**
 * Set to UTC so that it deals in plain clock readings; the form applies the zone. Gives null when cancelled.
 * Left to itself, the clock follows the phone's 24-hour setting.
 */
function openDialog(mode: 'date' | 'time', wall: number): Promise<number | null> {
  return new Promise((answer) =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: 'UTC',
      value: new Date(wall),
      onValueChange: (_, picked) => answer(picked.getTime()),
      onDismiss: () => answer(null),
    }),
  );
}

/** Android has no combined dialog, so the time follows the date. */
export function DateControl({ label, mode, value, onChange }: DateControlProps) {
  const wall = wallTimeOfText(value || '12:00');
  const [date, time] = [formatFullDate(dateOfWallTime(wall)), formatWallClock(wall)];
  const shown = value === '' ? 'Not set' : { date, time, datetime: `${date}, ${time}` }[mode];
  const pick = async () => {
    const first = await openDialog(mode === 'time' ? 'time' : 'date', wall);
    if (first === null) return;
    const atTime = mode === 'datetime' ? await openDialog('time', first) : null;
    onChange(textOfWallTime(atTime ?? first, mode));
  };
  return (
    <Tappable aria-label={`${label}, ${shown}`} onPress={pick} style={styles.control}>
      <AppText variant="input">{shown}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, justifyContent: 'center' },
});
