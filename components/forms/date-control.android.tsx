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
  const wall = wallTimeOfText(value);
  const date = formatFullDate(dateOfWallTime(wall));
  const shown = mode === 'date' ? date : `${date}, ${formatWallClock(wall)}`;
  const pick = async () => {
    const onDate = await openDialog('date', wall);
    if (onDate === null) return;
    const atTime = mode === 'datetime' ? await openDialog('time', onDate) : null;
    onChange(textOfWallTime(atTime ?? onDate, mode));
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
