import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Tappable } from '@/components/common/tappable';
import { dateOfWallTime } from '@/domain/calendar';
import { formatFullDate, formatWallClock } from '@/domain/format';
import { textOfWallTime, wallTimeOfText } from '@/domain/forms/wall-text';
import { HOUR_MS } from '@/domain/time-units';

import type { DateControlProps } from './date-props';

/** Set to UTC so that it deals in plain clock readings; the form applies the zone. */
function openDialog(mode: 'date' | 'time', wall: number, onPick: (wall: number) => void) {
  DateTimePickerAndroid.open({
    mode,
    timeZoneName: 'UTC',
    is24Hour: formatWallClock(13 * HOUR_MS).includes('13'),
    value: new Date(wall),
    onValueChange: (_, picked) => onPick(picked.getTime()),
  });
}

/** Android has no combined dialog, so the time follows the date. */
export function DateControl({ label, mode, value, onChange }: DateControlProps) {
  const wall = wallTimeOfText(value);
  const date = formatFullDate(dateOfWallTime(wall));
  const shown = mode === 'date' ? date : `${date}, ${formatWallClock(wall)}`;
  const report = (picked: number) => onChange(textOfWallTime(picked, mode));
  const pick = () =>
    openDialog('date', wall, (picked) => {
      report(picked);
      if (mode === 'datetime') openDialog('time', picked, report);
    });
  return (
    <Tappable aria-label={`${label}, ${shown}`} onPress={pick} style={styles.control}>
      <AppText variant="input">{shown}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, justifyContent: 'center' },
});
