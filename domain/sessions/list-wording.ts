import { formatCoordinates, formatCount, formatDuration, formatNumber, formatWallClock } from '../format';
import type { SessionFacts } from '../records';
import { addedOf, cutOf } from './counts';
import { fixOf } from './fix';
import { knownSeconds, wordsPerHour } from './measures';

export const describeChange = (words: number) => (words > 0 ? '+' : '') + formatCount(words, 'word');

/** Null unless there were both, as the change says the rest. */
export function describeAddedAndCut(added: number, cut: number): string | null {
  return added > 0 && cut > 0 ? `${formatNumber(added)} added · ${formatNumber(cut)} cut` : null;
}

/** What a list says of a session. Each part is null where the session does not have it. */
export function sessionWording(session: SessionFacts) {
  const { timing, wordsAdded, wordsRevised } = session;
  const seconds = knownSeconds(session);
  const shrank = wordsAdded < 0;
  const words = shrank ? cutOf(session) : wordsAdded;
  const speed = seconds === null || words === 0 ? null : wordsPerHour(words, seconds);
  const fix = fixOf(session);
  return {
    timeOfDay: timing === 'clock' ? formatWallClock(session.wallStart) : null,
    duration: seconds === null ? null : formatDuration(seconds),
    change: wordsAdded === 0 && cutOf(session) === 0 ? null : describeChange(wordsAdded),
    addedAndCut: describeAddedAndCut(addedOf(session), cutOf(session)),
    revised: wordsRevised === null ? null : `${formatNumber(wordsRevised)} revised`,
    speed: speed === null ? null : `${formatNumber(speed)} ${shrank ? 'cut' : 'words'}/h`,
    place: session.placeName ?? (fix && formatCoordinates(fix.latitude, fix.longitude)),
  };
}

export const joinDetails = (...details: (string | null | undefined | false)[]) =>
  details.filter(Boolean).join(' · ');
