import { bisect } from './sessions/bisect';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time-units';
import { namesOfZone } from './zone-names';

// Offsets never come from `Date`'s local time: Hermes keeps a stale zone after travel, and applies today's
// rules to all of history. `Intl` is right there but slow, so each answer is kept.

/** Since 1970 no zone has changed its clocks twice within this time. */
const SPAN_MS = 6 * DAY_MS;

interface Zone {
  clock: Intl.DateTimeFormat;
  /** By span: the offset at its start, and the instant within it at which the clocks change. */
  offsets: Map<number, number>;
  changes: Map<number, number>;
}

const zones = new Map<string, Zone | null>();

/** A weekday, unlike a date, is the same in whichever calendar the phone is set to. */
const CLOCK_FIELDS = {
  weekday: 'short',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hourCycle: 'h23',
} as const;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const zoneOfClock = (clock: Intl.DateTimeFormat): Zone => ({ clock, offsets: new Map(), changes: new Map() });

function openZone(name: string): Zone | null {
  for (const timeZone of namesOfZone(name)) {
    try {
      return zoneOfClock(new Intl.DateTimeFormat('en-US', { ...CLOCK_FIELDS, timeZone }));
    } catch {
      continue;
    }
  }
  return null;
}

function findZone(name: string): Zone | null {
  let zone = zones.get(name);
  if (zone === undefined) zones.set(name, (zone = openZone(name)));
  return zone;
}

/** Reads the text, because iOS only guesses at `formatToParts`. `instant` is a whole second. */
function lookUpOffset({ clock }: Zone, instant: number): number {
  const text = clock.format(instant);
  const [shownHour = 0, minute = 0, second = 0] = text.match(/\d+/g)!.map(Number);
  // Android calls the first hour 24, and an iPhone's 12-hour setting can overrule `hourCycle`.
  const half = text.match(/([ap])m/i)?.[1]?.toLowerCase();
  const hour = half ? (shownHour % 12) + (half === 'p' ? 12 : 0) : shownHour % 24;
  const weekday = WEEKDAYS.findIndex((name) => text.includes(name));
  const daysAhead = ((weekday - new Date(instant).getUTCDay() + 8) % 7) - 1;
  const midnight = (Math.floor(instant / DAY_MS) + daysAhead) * DAY_MS;
  return midnight + hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS - instant;
}

function offsetAtSpan(zone: Zone, span: number): number {
  let offset = zone.offsets.get(span);
  if (offset === undefined) zone.offsets.set(span, (offset = lookUpOffset(zone, span * SPAN_MS)));
  return offset;
}

function changeWithin(zone: Zone, span: number): number {
  const known = zone.changes.get(span);
  if (known !== undefined) return known;
  const before = offsetAtSpan(zone, span);
  const instantAt = (second: number) => span * SPAN_MS + second * SECOND_MS;
  const seconds = { length: SPAN_MS / SECOND_MS };
  const change = instantAt(bisect(seconds, (_, second) => lookUpOffset(zone, instantAt(second)) !== before));
  zone.changes.set(span, change);
  return change;
}

/** Follows travel, since each new formatter asks the system. The name is a known zone from then on. */
export function deviceTimeZone(): string {
  const clock = new Intl.DateTimeFormat('en-US', CLOCK_FIELDS);
  const name = clock.resolvedOptions().timeZone;
  // A phone can be in a zone that it refused by name a moment ago, or, as with "GMT+05:30", always does.
  if (!zones.get(name)) zones.set(name, zoneOfClock(clock));
  return name;
}

/** False also for a name from a device with newer zone data than this one's. */
export function isKnownZone(name: string | null): name is string {
  return name !== null && findZone(name) !== null;
}

/** The app's only look-up of an offset from UTC. */
export function zoneOffsetMs(instant: number, timeZone: string): number {
  const zone = findZone(timeZone);
  if (!zone) throw new Error(`“${timeZone}” is not a time zone.`);
  if (Number.isNaN(instant)) return NaN;
  const span = Math.floor(instant / SPAN_MS);
  const before = offsetAtSpan(zone, span);
  const after = offsetAtSpan(zone, span + 1);
  return before === after || instant < changeWithin(zone, span) ? before : after;
}

/** What a clock in `timeZone` read at `instant`, as if that reading were UTC. */
export function wallTime(instant: number, timeZone: string): number {
  return instant + zoneOffsetMs(instant, timeZone);
}

/**
 * The instant at which a clock in `timeZone` reads `wall`. When clocks go back, a reading comes twice and
 * the one closer to `near` is taken; one that they skip lands after the gap.
 */
export function instantOfWallTime(wall: number, timeZone: string, near = wall): number {
  const before = wall - zoneOffsetMs(wall - DAY_MS, timeZone);
  const after = wall - zoneOffsetMs(wall + DAY_MS, timeZone);
  if (wallTime(after, timeZone) !== wall) return before;
  if (wallTime(before, timeZone) !== wall) return after;
  return Math.abs(before - near) <= Math.abs(after - near) ? before : after;
}
