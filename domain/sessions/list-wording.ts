import { formatCoordinates, formatCount, formatDuration, formatNumber, formatWallClock } from '../format';
import type { Session, SessionFacts } from '../records';
import { sessionAmountOf, sessionPaceOf, type Measure } from '../statistics/measure';
import { formatAmount, formatPace } from '../statistics/measure-wording';
import { addedOf, cutOf } from './counts';
import { measureGiven } from './figures';
import { fixOf } from './fix';
import { knownSeconds } from './measures';

type Listed = SessionFacts & Pick<Session, 'wordsEnd'>;

export const describeChange = (words: number) => (words > 0 ? '+' : '') + formatCount(words, 'word');

/** Null unless there were both, as the change says the rest. */
function describeAddedAndCut(added: number, cut: number): string | null {
  return added > 0 && cut > 0 ? `${formatNumber(added)} added · ${formatNumber(cut)} cut` : null;
}

/** What a list says of a session. Each part is null where the session does not have it. */
export function sessionWording(session: Listed) {
  const { timing, wordsAdded, wordsEnd, wordsCut, wordsRevised } = session;
  const seconds = knownSeconds(session);
  const counted = wordsAdded !== 0 || wordsEnd !== null || wordsCut !== null;
  const fix = fixOf(session);
  return {
    timeOfDay: timing === 'clock' ? formatWallClock(session.wallStart) : null,
    duration: seconds === null ? null : formatDuration(seconds),
    change: session.changeUnknown
      ? `Count: ${formatNumber(wordsEnd!)}`
      : counted
        ? describeChange(wordsAdded)
        : null,
    revised: wordsRevised === null ? null : formatAmount('revised', wordsRevised),
    place: session.placeName ?? (fix && formatCoordinates(fix.latitude, fix.longitude)),
  };
}

/** Its amount in its phase's measure, or else the nearest thing that it does say. */
export function sessionLead(session: Listed, measure: Measure): string | null {
  const { duration, change, revised } = sessionWording(session);
  const changed = sessionAmountOf('changed', session);
  const own = {
    words: change,
    revised,
    changed: changed ? formatAmount('changed', changed) : null,
    time: duration,
  };
  return own[measureGiven(measure, session)] ?? change ?? duration;
}

/** Null where it has none, or it would only repeat the session's length. */
export function describePace(session: Listed, phaseMeasure: Measure): string | null {
  const measure = measureGiven(phaseMeasure, session);
  const pace = measure === 'time' ? null : sessionPaceOf(measure, session);
  return pace ? formatPace(measure, pace) : null;
}

/** A row's lead, and all else that there is to say beneath it. */
export function rowWording(session: Listed, measure: Measure) {
  const { timeOfDay, duration, change, revised, place } = sessionWording(session);
  const lead = sessionLead(session, measure);
  const addedAndCut = describeAddedAndCut(addedOf(session), cutOf(session));
  const noWords = measure !== 'time' && change === null && revised === null && 'No words logged';
  const details = [
    timeOfDay,
    duration,
    describePace(session, measure),
    noWords,
    revised,
    addedAndCut ?? change,
  ];
  return { lead, details: joinDetails(...details.filter((detail) => detail !== lead), place) };
}

/** A day's heading. With no `phaseMeasure` it is for all phases, which share net words. */
export function describeDay(sessions: readonly SessionFacts[], phaseMeasure?: Measure): string {
  const sum = (measure: Measure) =>
    sessions.reduce((total, session) => total + (sessionAmountOf(measure, session) ?? 0), 0);
  const shown = new Set<Measure>(phaseMeasure ? [phaseMeasure, 'time'] : ['words', 'revised', 'time']);
  return joinDetails(
    ...[...shown].map((measure) => {
      const amount = sum(measure);
      return amount !== 0 && (measure === 'words' ? describeChange(amount) : formatAmount(measure, amount));
    }),
  );
}

export const joinDetails = (...details: (string | null | undefined | false)[]) =>
  details.filter(Boolean).join(' · ');
