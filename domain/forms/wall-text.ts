import { instantOfWallTime, wallTime } from '../time-zones';

/** Date fields hold clock readings with no zone: `2027-01-06`, `09:30` or `2027-01-06T09:30`. */
export type WallMode = 'date' | 'time' | 'datetime';

export function textOfWallTime(wall: number, mode: WallMode): string {
  return new Date(wall).toISOString().slice(mode === 'time' ? 11 : 0, mode === 'date' ? 10 : 16);
}

export function textOfInstant(instant: number, timeZone: string, mode: WallMode = 'datetime'): string {
  return textOfWallTime(wallTime(instant, timeZone), mode);
}

/** NaN for a reading that is not complete. A time alone counts from midnight. */
export function wallTimeOfText(text: string): number {
  if (/^\d\d:\d\d$/.test(text)) return wallTimeOfText(`1970-01-01T${text}`);
  if (!/^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/.test(text)) return NaN;
  return Date.parse(text.includes('T') ? `${text}:00Z` : text);
}

/** An untouched field keeps its exact instant: its seconds, and its side of a clock change. */
export function instantOfText(text: string, original: number, timeZone: string): number {
  return text === textOfInstant(original, timeZone)
    ? original
    : instantOfWallTime(wallTimeOfText(text), timeZone, original);
}
