import { wallStartOfDay, type Day, type DayRules } from '../calendar';
import type { LoggedSession, Session } from '../records';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime } from '../time-zones';
import { bisect } from './bisect';
import { changesCount, runningCountAt, slotOf, type CountHistory } from './count-history';
import { countedAtOf, type Counted } from './counts';
import { sessionDay } from './days';

/** The writer's word on whether a session came after another. */
export interface OrderAnswer {
  id: string;
  after: boolean;
}

export interface OrderQuestion {
  other: LoggedSession;
  after: boolean;
}

export interface Placing extends Omit<Counted, 'countedAt'>, Pick<Session, 'timing'> {
  day: Day;
  /** Where it counted so far, if its times still say the same. */
  placedAt?: number;
  /** Its end was measured by the timer, so it is known to the second. */
  measured: boolean;
  answer: OrderAnswer | null;
}

/**
 * Finds a session's place in the order of counts, and what to ask where the times do not settle it. The
 * questions run from the latest session back to the first one that this came after.
 */
export function placeInOrder(history: CountHistory, session: Placing, rules: DayRules, now: number) {
  const { sessions } = history;
  const wish = session.timing === 'clock' ? session.endAt : latestOnDay(session.day, rules, now);
  const { first, last } = openSlots(history, session, wish, rules);
  const asked: number[] = [];
  for (let index = first; index < last && changesCount(session); index++) {
    if (changesCount(sessions[index]!) && (session.wordsEnd !== null || sessions[index]!.wordsEnd !== null))
      asked.push(index);
  }

  const { placedAt, answer } = session;
  const slotSoFar = placedAt === undefined ? -1 : slotOf(history, { ...session, countedAt: placedAt });
  let slot =
    first <= slotSoFar && slotSoFar <= last ? slotSoFar : likeliestSlot(history, session, first, last);
  const answered = asked.findIndex((index) => sessions[index]!.id === answer?.id);
  if (answer && answered >= 0) {
    const gap = answered + (answer.after ? 1 : 0);
    if (gap !== asked.filter((index) => index < slot).length) slot = asked[gap] ?? last;
  }

  const instant = slot === slotSoFar ? placedAt! : instantInSlot(history, slot, wish, session);
  const shownFrom = Math.max(
    0,
    asked.findLastIndex((index) => index < slot),
  );
  const questions = asked
    .slice(shownFrom)
    .map((index): OrderQuestion => ({ other: sessions[index]!, after: index < slot }))
    .reverse();
  return { countedAt: instant === session.endAt ? null : instant, questions };
}

/** The slots that the times allow. */
function openSlots({ sessions }: CountHistory, session: Placing, latest: number, rules: DayRules) {
  const slotAt = (instant: number) => bisect(sessions, (other) => countedAtOf(other) > instant);
  // Wide enough for any zone, and for a session that runs into the next day.
  const end = slotAt(session.endAt + 2 * DAY_MS);
  let first = slotAt((session.day - 2) * DAY_MS);
  for (let index = first; index < end; index++) {
    if (compareByTimes(sessions[index]!, session, latest, rules) < 0) first = index + 1;
  }
  let last = first;
  while (last < end && compareByTimes(sessions[last]!, session, latest, rules) === 0) last++;
  return { first, last };
}

const minuteOf = (instant: number) => Math.floor(instant / MINUTE_MS);
const bothHaveClocks = (a: LoggedSession, b: Placing) => a.timing === 'clock' && b.timing === 'clock';

/** Below zero if `other` came first, and zero if the times do not say. The session ended by `latest`. */
function compareByTimes(other: LoggedSession, session: Placing, latest: number, rules: DayRules): number {
  const { endAt, measured } = session;
  if (bothHaveClocks(other, session)) {
    return measured ? other.endAt - endAt || -1 : minuteOf(other.endAt) - minuteOf(endAt);
  }
  const daysLater = sessionDay(other, rules) - session.day;
  // After a flight over the date line, or a change of the day's end, a later day can have come first.
  if (daysLater >= 0 && countedAtOf(other) <= latest) return measured ? -1 : 0;
  return daysLater;
}

/** The one in which counts rise, or else where the session's end falls, or with no clock the last. */
function likeliestSlot(history: CountHistory, session: Placing, first: number, last: number): number {
  const { sessions } = history;
  let earliest = last;
  while (earliest > first && !bothHaveClocks(sessions[earliest - 1]!, session)) earliest--;
  const count = session.wordsEnd === null ? null : (session.wordsStart ?? session.wordsEnd);
  for (let slot = last; count !== null && slot >= earliest; slot--) {
    const next = sessions[slot] ?? { id: '', endAt: 9e15, countedAt: null };
    if ((runningCountAt(history, { ...next, id: '' }) ?? 0) <= count) return slot;
  }
  if (session.timing !== 'clock') return last;
  return Math.min(last, Math.max(earliest, slotOf(history, { ...session, countedAt: null })));
}

/**
 * An entry with no clock counts as late as it can have been: now, or in its day's last hour. There it is a
 * millisecond later for each second since, so that entries made on two offline devices keep their order.
 */
function latestOnDay(day: Day, { dayEndHour, timeZone }: DayRules, now: number): number {
  const dayEnd = instantOfWallTime(wallStartOfDay(day + 1, dayEndHour), timeZone);
  if (now < dayEnd) return now;
  return dayEnd - HOUR_MS + Math.min(Math.floor((now - dayEnd) / SECOND_MS), HOUR_MS / 2);
}

/** As near to `wish` as the slot allows. An end is used as it is; anything else leaves room on both sides. */
function instantInSlot({ sessions }: CountHistory, slot: number, wish: number, { endAt }: Placing): number {
  const [before, after] = [sessions[slot - 1], sessions[slot]];
  const low = before ? countedAtOf(before) : -Infinity;
  const high = after ? countedAtOf(after) : Infinity;
  if (wish === endAt && low < wish && wish < high) return wish;
  const room = Math.min(SECOND_MS, Math.floor((high - low) / 2));
  return Math.max(low + Math.max(1, room), Math.min(wish, high - room));
}
