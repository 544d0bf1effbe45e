import { dayOf, startOfDay, type Day, type DayRules } from '../calendar';
import type { LoggedSession, Session } from '../records';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import { bisect } from './bisect';
import { placeAt, runningCountAt, slotOf, type CountHistory } from './count-history';
import { byCountOrder, changesCount, countedAtOf, type Counted, type Place } from './counts';
import { sessionDay } from './days';
import { statedCountsOf } from './manuscript';

/** The moment of the start count, or the start of a later draft. */
export type Boundary = Place & ({ startCount: number } | { draftNumber: number });
export type Neighbour = LoggedSession | Boundary;

/** The writer's word on whether a session came after a neighbour. */
export interface OrderAnswer {
  id: string;
  after: boolean;
}

export interface OrderQuestion {
  other: Neighbour;
  after: boolean;
}

export interface Placing extends Omit<Counted, 'countedAt'>, Pick<Session, 'timing' | 'phase'> {
  day: Day;
  /** Where it counted so far, if its times still say the same. */
  placedAt?: number;
  /** Its end was measured by the timer, so it is known to the second. */
  measured: boolean;
  answer: OrderAnswer | null;
}

const isSession = (other: Neighbour): other is LoggedSession => 'phase' in other;

/**
 * Finds a session's place in the order of counts, and what to ask where the times do not settle it. The
 * questions run from the latest neighbour back to the first one that this came after.
 */
export function placeInOrder(history: CountHistory, session: Placing, rules: DayRules, now: number) {
  const wish = session.timing === 'clock' ? session.endAt : latestOnDay(session.day, rules, now);
  const others = neighboursOf(history, session, rules);
  const sides = others.map((other) => (isSession(other) ? compareByTimes(other, session, wish, rules) : 0));
  // Slot N is the gap before `others[N]`. These are the ones that the times allow.
  const first = sides.findLastIndex((side) => side < 0) + 1;
  let last = first;
  while (sides[last] === 0) last++;
  const asked = others.flatMap((other, index) =>
    first <= index && index < last && orderMatters(session, other) ? index : [],
  );

  const { id, placedAt, answer } = session;
  const instantIn = (slot: number) => instantBetween(others[slot - 1], others[slot], wish, session.endAt);
  const slotAt = (endAt: number) =>
    bisect(others, (other) => byCountOrder({ id, endAt, countedAt: null }, other) < 0);
  const slotSoFar = placedAt === undefined ? -1 : slotAt(placedAt);
  let slot = slotSoFar;
  if (slot < first || slot > last) {
    const earliest = Math.max(
      first,
      others.findLastIndex((o, at) => at < last && staysBefore(o, session)) + 1,
    );
    const runningIn = (at: number) => runningCountAt(history, placeAt(instantIn(at))) ?? 0;
    const byTimes = session.timing === 'clock' ? Math.min(last, Math.max(earliest, slotAt(wish))) : last;
    slot = risingSlot(session, others, { earliest, last }, runningIn) ?? byTimes;
  }
  const answered = asked.findIndex((index) => others[index]!.id === answer?.id);
  if (answer && answered >= 0) {
    const gap = answered + (answer.after ? 1 : 0);
    if (gap !== asked.filter((index) => index < slot).length) slot = asked[gap] ?? last;
  }

  const instant = slot === slotSoFar ? placedAt! : instantIn(slot);
  const shownFrom = asked.findLastIndex((index) => index < slot);
  const questions = asked
    .slice(Math.max(0, shownFrom))
    .map((index): OrderQuestion => ({ other: others[index]!, after: index < slot }))
    .reverse();
  return { countedAt: instant === session.endAt ? null : instant, questions };
}

/** The sessions with words around it, and the boundaries within its day that no clock puts before or after it. */
function neighboursOf(history: CountHistory, session: Placing, rules: DayRules): Neighbour[] {
  // Wide enough for any zone, and for a session that runs into the next day.
  const [from, to] = [(session.day - 2) * DAY_MS, session.endAt + 2 * DAY_MS];
  const sessions = history.sessions
    .slice(slotOf(history, placeAt(from)), slotOf(history, placeAt(to)))
    .filter(changesCount);
  const { basis } = history;
  const withinDay = (instant: number) =>
    dayOf(instant - 1, rules) === session.day && dayOf(instant, rules) === session.day;
  // Of all that is counted at one instant, these ids put a draft's start first and the start count last.
  const boundaries: Boundary[] = basis.drafts.flatMap(({ startedAt }, index) =>
    withinDay(startedAt) ? { ...placeAt(startedAt), id: ` ${index}`, draftNumber: index + 2 } : [],
  );
  const { from: startFrom, count: startCount } = statedCountsOf(basis)[0]!;
  if (basis.startCountAt && withinDay(startFrom))
    boundaries.push({ ...placeAt(startFrom - 1), id: '~', startCount });
  // One that was set at a session with no clock has no real time of day either.
  const unsettled = (boundary: Boundary) =>
    session.timing !== 'clock' ||
    sessions.some(({ countedAt }) => countedAt !== null && Math.abs(countedAt - boundary.endAt) <= SECOND_MS);
  return [...sessions, ...(session.measured ? [] : boundaries.filter(unsettled))].sort(byCountOrder);
}

function orderMatters(session: Placing, other: Neighbour): boolean {
  return changesCount(session) && (session.wordsEnd !== null || !isSession(other) || other.wordsEnd !== null);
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

/** Whatever the counts, a session is suggested after a draft's start, and after one that ends in the same minute. */
function staysBefore(other: Neighbour, session: Placing): boolean {
  return isSession(other) ? bothHaveClocks(other, session) : 'draftNumber' in other;
}

/** The latest slot in which counts rise. Editing may well lower the count, so there only a typed start tells. */
function risingSlot(
  { phase, wordsStart, wordsEnd }: Placing,
  others: Neighbour[],
  { earliest, last }: { earliest: number; last: number },
  runningIn: (slot: number) => number,
): number | undefined {
  const count = wordsStart ?? (phase === 'editing' ? null : wordsEnd);
  for (let slot = last; count !== null && slot >= earliest; slot--) {
    const before = others[slot - 1];
    // The work that ends on the start count led up to it.
    if (before && 'startCount' in before && before.startCount === wordsEnd) continue;
    if (runningIn(slot) <= count) return slot;
  }
  return undefined;
}

/**
 * An entry with no clock counts as late as it can have been: now, or in its day's last hour. There it is a
 * millisecond later for each second since, so that entries made on two offline devices keep their order.
 */
function latestOnDay(day: Day, rules: DayRules, now: number): number {
  const dayEnd = startOfDay(day + 1, rules);
  if (now < dayEnd) return now;
  return dayEnd - HOUR_MS + Math.min(Math.floor((now - dayEnd) / SECOND_MS), HOUR_MS / 2);
}

/** As near to `wish` as the neighbours allow. An end is used as it is; anything else leaves room on both sides. */
function instantBetween(before: Place | undefined, after: Place | undefined, wish: number, endAt: number) {
  const low = before ? countedAtOf(before) : -Infinity;
  const high = after ? countedAtOf(after) : Infinity;
  if (wish === endAt && low < wish && wish < high) return wish;
  const room = Math.min(SECOND_MS, Math.floor((high - low) / 2));
  return Math.max(low + Math.max(1, room), Math.min(wish, high - room));
}
