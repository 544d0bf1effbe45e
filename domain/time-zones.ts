import { DAY_MS, SECOND_MS } from './time-units';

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

function openZone(timeZone: string): Zone | null {
  const n = 'numeric';
  const fields = { year: n, month: n, day: n, hour: n, minute: n, second: n, hourCycle: 'h23' } as const;
  try {
    const clock = new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
    return { clock, offsets: new Map(), changes: new Map() };
  } catch {
    return null;
  }
}

function findZone(name: string): Zone | null {
  let zone = zones.get(name);
  if (zone === undefined) zones.set(name, (zone = openZone(name)));
  return zone;
}

/** Reads the text, because iOS only guesses at `formatToParts`. `instant` is a whole second. */
function lookUpOffset({ clock }: Zone, instant: number): number {
  const [month = 0, day, year = 0, hour = 0, minute, second] = clock
    .format(instant)
    .match(/\d+/g)!
    .map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant;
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
  let low = span * SPAN_MS;
  let high = low + SPAN_MS;
  while (high - low > SECOND_MS) {
    const middle = low + Math.floor((high - low) / 2 / SECOND_MS) * SECOND_MS;
    if (lookUpOffset(zone, middle) === before) low = middle;
    else high = middle;
  }
  zone.changes.set(span, high);
  return high;
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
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
