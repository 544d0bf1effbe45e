import { instantOfWallTime, wallTime } from '../time-zones';

/** Date fields hold clock readings with no zone: `2027-01-06`, or `2027-01-06T09:30`. */
export function textOfWallTime(wall: number, mode: 'date' | 'datetime'): string {
  return new Date(wall).toISOString().slice(0, mode === 'date' ? 10 : 16);
}

export function textOfInstant(instant: number, timeZone: string): string {
  return textOfWallTime(wallTime(instant, timeZone), 'datetime');
}

/** NaN for a reading that is not complete. */
export function wallTimeOfText(text: string): number {
  if (!/^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/.test(text)) return NaN;
  return Date.parse(text.includes('T') ? `${text}:00Z` : text);
}

/** An untouched field keeps its exact instant: its seconds, and its side of a clock change. */
export function instantOfText(text: string, original: number, timeZone: string): number {
  return text === textOfInstant(original, timeZone)
    ? original
    : instantOfWallTime(wallTimeOfText(text), timeZone, original);
}
