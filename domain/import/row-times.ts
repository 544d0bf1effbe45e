import { dateOfWallTime, dayOf, type Day, type DayRules } from '../calendar';
import { timingProblem, type Session } from '../records';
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
  /** Why a length that the row gives was dropped. */
  dropped?: string;
  /** What it says of time, whatever the spelling and the device's zone. */
  key: string;
}

type ReadMoment = (text: string) => Moment | null;

/** A start or an end: a whole date and time, or a time on the day of `base`. */
function momentOn(base: Moment | null, text: string, readMoment: ReadMoment): Moment | null {
  if (text === '') return null;
  const time = readTimeOfDay(text);
  if (Number.isNaN(time)) {
    const whole = readMoment(text);
    if (!whole)
      throw new RowProblem(base ? `${quoted(text)} is not a time. Write it like 14:30.` : whyNoDate(text));
    return whole;
  }
  if (!base) throw new RowProblem(whyNoDate(''));
  return { wall: dateOfWallTime(base.wall) * DAY_MS + time, hasTime: true, offset: base.offset };
}

/** 11:30 to 1:00 is an hour and a half on one kind of clock, and overnight on the other. */
const mayBeAfternoon = ({ start, end }: TimeCells) =>
  /^([1-9]|1[0-2])([:.]\d\d)*$/.test(start) && /^[1-9]([:.]\d\d)*$/.test(end);

function clockTimes(startAt: number | null, endAt: number | null, { seconds, pausedSeconds }: TimeCells) {
  if (startAt !== null && endAt !== null) {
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
  if (!date && (cells.date || !(cells.start || cells.end))) throw new RowProblem(whyNoDate(cells.date));
  const start = momentOn(date, cells.start, readMoment) ?? date;
  let end = momentOn(start, cells.end, readMoment);
  let dropped: string | undefined;
  if (start?.hasTime && end && end.wall < start.wall && !Number.isNaN(readTimeOfDay(cells.end))) {
    end = mayBeAfternoon(cells) ? null : { ...end, wall: end.wall + DAY_MS };
    if (!end && cells.seconds === null)
      dropped = 'Its start and end need am or pm, so only the words are kept.';
  }

  const [startAt = null, endAt = null] = [start, end].map((moment) =>
    moment?.hasTime ? instantOf(moment, timeZone) : null,
  );
  const key = [start?.wall, end?.wall, cells.seconds].join();
  const clock = clockTimes(startAt, endAt, cells);
  if (clock && !timingProblem(clock)) {
    return { day: dayOf(clock.startAt, rules), at: clock.startAt, times: { timing: 'clock', ...clock }, key };
  }

  const at = startAt ?? endAt;
  const day = at === null ? dateOfWallTime((start ?? end)!.wall) : dayOf(at, rules);
  const length =
    cells.seconds === null ? null : timesWithoutClock(day, cells.seconds - cells.pausedSeconds, timeZone);
  if (length && !timingProblem(length)) return { day, at, times: length, key };
  if (clock || length) dropped = 'Its length is impossible, so only the words are kept.';
  return { day, at, times: timesWithoutClock(day, null, timeZone), dropped, key };
}
