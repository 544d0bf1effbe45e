import { dateOfWallTime, dayOf, type Day, type DayRules } from '../calendar';
import { LONGEST_SESSION_SECONDS, timingProblem, type Session } from '../records';
import { timesWithoutClock } from '../sessions/days';
import { DAY_MS, SECOND_MS } from '../time-units';
import { readTimeOfDay } from './cells';
import { instantOf, whyNoDate, type Moment } from './dates';
import { quoted, RowProblem } from './problems';

export interface TimeCells {
  date: string;
  start: string;
  end: string;
  seconds: number | null;
  pausedSeconds: number;
}

export interface RowTimes {
  day: Day;
  /** The instant that the row names, if it names one. */
  at: number | null;
  times: Pick<Session, 'timing' | 'startAt' | 'endAt' | 'pausedSeconds'>;
  /** Why a time that the row gives was dropped. */
  dropped?: string;
  /** What it says of time, whatever the spelling and the device's zone. */
  key: string;
}

type ReadMoment = (text: string) => Moment | null;

/** A start or an end: a whole date and time, or a time on the day of `base`. */
function momentOn(base: Moment | null, text: string, readMoment: ReadMoment): Moment | null {
  if (text === '') return null;
  const time = readTimeOfDay(text);
  if (Number.isNaN(time)) return readMoment(text);
  return base && { wall: dateOfWallTime(base.wall) * DAY_MS + time, hasTime: true, offset: base.offset };
}

/** In the hour that comes twice, the readings that are as far apart as the clock shows, or nearest to it. */
function instantsOf(start: Moment | null, end: Moment | null, timeZone: string): (number | null)[] {
  if (!start?.hasTime || !end?.hasTime)
    return [start, end].map((one) => (one?.hasTime ? instantOf(one, timeZone) : null));
  const span = end.wall - start.wall;
  const endAt = instantOf(end, timeZone, instantOf(start, timeZone) + span);
  return [instantOf(start, timeZone, endAt - span), endAt];
}

/** 11:30 to 1:00 is an hour and a half on one kind of clock, and overnight on the other. */
const mayBeAfternoon = ({ start, end }: TimeCells) =>
  /^([1-9]|1[0-2])([:.]\d\d)*$/.test(start) && /^[1-9]([:.]\d\d)*$/.test(end);

function clockTimes(startAt: number | null, endAt: number | null, { seconds, pausedSeconds }: TimeCells) {
  // An end that is only a time hides the days of a timer that was left running.
  if (startAt !== null && endAt !== null && (seconds ?? 0) <= LONGEST_SESSION_SECONDS) {
    // A length well short of the span leaves the rest as a pause.
    const rest = seconds === null ? 0 : Math.round((endAt - startAt) / SECOND_MS - seconds);
    return { startAt, endAt, pausedSeconds: pausedSeconds || (rest >= 60 ? rest : 0) };
  }
  if (seconds === null) return null;
  if (startAt !== null) return { startAt, endAt: startAt + seconds * SECOND_MS, pausedSeconds };
  return endAt === null ? null : { startAt: endAt - seconds * SECOND_MS, endAt, pausedSeconds };
}

/** Records only what the row knows: a start and an end, a length, or just the day. */
export function readRowTimes(cells: TimeCells, readMoment: ReadMoment, rules: DayRules): RowTimes {
  const { timeZone } = rules;
  const date = readMoment(cells.date);
  const given = momentOn(date, cells.start, readMoment);
  const start = given ?? date;
  let end = momentOn(start, cells.end, readMoment);
  if (!date && (cells.date || !(cells.start ? start : end)))
    throw new RowProblem(whyNoDate(cells.date || cells.start || cells.end));
  const unread = (!given && cells.start) || (!end && cells.end);
  let dropped = unread ? `${quoted(unread)} is not a time, so the row comes without it.` : undefined;
  if (start?.hasTime && end && end.wall < start.wall && !Number.isNaN(readTimeOfDay(cells.end))) {
    end = mayBeAfternoon(cells) ? null : { ...end, wall: end.wall + DAY_MS };
    if (!end && cells.seconds === null)
      dropped = 'Its start and end need am or pm, so only the words are kept.';
  }

  const [startAt = null, endAt = null] = instantsOf(start, end, timeZone);
  const key = [start?.wall, end?.wall, cells.seconds].join();
  const clock = clockTimes(startAt, endAt, cells);
  if (clock && !timingProblem(clock)) {
    return {
      day: dayOf(clock.startAt, rules),
      at: clock.startAt,
      times: { timing: 'clock', ...clock },
      dropped,
      key,
    };
  }

  const at = startAt ?? endAt;
  const day = at === null ? dateOfWallTime((start ?? end)!.wall) : dayOf(at, rules);
  const length =
    cells.seconds === null ? null : timesWithoutClock(day, cells.seconds - cells.pausedSeconds, timeZone);
  if (length && !timingProblem(length)) return { day, at, times: length, dropped, key };
  if (clock || length) dropped = 'Its length is impossible, so only the words are kept.';
  return { day, at, times: timesWithoutClock(day, null, timeZone), dropped, key };
}
