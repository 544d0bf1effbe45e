import { color, line, size, space, typeScale } from '@/constants/tokens';
import { EARLIEST_DATE, LATEST_DATE } from '@/domain/calendar';

import type { DateControlProps } from './date-props';

/** A half-typed date reads as empty, which an optional field would take for "none". */
const HALF_TYPED = 'half-typed';

export function DateControl({ label, mode, value, onChange }: DateControlProps) {
  const time = mode === 'date' ? '' : 'T00:00';
  const limits = mode !== 'time' && { min: EARLIEST_DATE + time, max: LATEST_DATE + time };
  return (
    <input
      aria-label={label}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      {...limits}
      value={value === HALF_TYPED ? '' : value}
      onChange={({ target }) => onChange(target.validity.badInput ? HALF_TYPED : target.value)}
      // A blank field reports no change until it is whole.
      onBlur={({ target }) => target.validity.badInput && onChange(HALF_TYPED)}
      style={mode === 'time' ? timeStyle : style}
    />
  );
}

const style = {
  ...typeScale.input,
  flex: 1,
  minWidth: 0,
  height: size.control - 2 * line.thin,
  padding: 0,
  border: 0,
  background: color.clear,
  outlineColor: color.brand,
};

// Two times stand side by side on a small phone, and a browser adds its own clock button to each.
const timeStyle = { ...style, marginLeft: -space.xs, marginRight: -space.sm };
