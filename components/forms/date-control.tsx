import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { color } from '@/constants/tokens';
import { textOfInstant, textOfWallTime, wallTimeOfText } from '@/domain/forms/wall-text';
import { DAY_MS } from '@/domain/time-units';
import { deviceTimeZone } from '@/domain/time-zones';

import type { DateControlProps } from './date-props';

/** The picker is set to UTC so that it deals in plain clock readings; the form applies the zone. */
export function DateControl({ label, mode, value, onChange }: DateControlProps) {
  // The picker cannot be blank, so it appears only when the writer asks for it.
  if (value === '') {
    const begin = () => onChange(textOfInstant(Date.now(), deviceTimeZone(), mode));
    return <Button label="Set" aria-label={`Set ${label}`} tone="plain" onPress={begin} style={styles.set} />;
  }
  // The native view ignores a date of 0, which is what midnight alone would be.
  const wall = wallTimeOfText(value) + (mode === 'time' ? DAY_MS : 0);
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName="UTC"
      themeVariant="light"
      accentColor={color.brand}
      value={new Date(wall)}
      onValueChange={(_, picked) => onChange(textOfWallTime(picked.getTime(), mode))}
    />
  );
}

const styles = StyleSheet.create({ set: { flex: 1 } });
