import DateTimePicker from '@react-native-community/datetimepicker';

import { color } from '@/constants/tokens';
import { textOfWallTime, wallTimeOfText } from '@/domain/forms/wall-text';

import type { DateControlProps } from './date-props';

/** The picker is set to UTC so that it deals in plain clock readings; the form applies the zone. */
export function DateControl({ label, mode, value, onChange }: DateControlProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName="UTC"
      themeVariant="light"
      accentColor={color.brand}
      value={new Date(wallTimeOfText(value))}
      onValueChange={(_, picked) => onChange(textOfWallTime(picked.getTime(), mode))}
    />
  );
}
