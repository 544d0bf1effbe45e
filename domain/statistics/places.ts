import { formatCoordinates } from '../format';
import type { SessionFacts } from '../records';

interface Visits {
  count: number;
  latest: SessionFacts;
}

/** Keyed by the name as typed, or by a square of the map: tidying every session's name would be slow. */
export type PlaceLog = Map<string | number, Visits>;

export interface FrequentPlace {
  place: string;
  sessions: number;
}

/** Rounds as `formatCoordinates` does, but leaves the slow `toFixed` to the close calls. */
function thousandths(degrees: number): number {
  const rounded = Math.round(degrees * 1000);
  return Math.abs(degrees * 1000 - rounded) < 0.499 ? rounded : Math.round(Number(degrees.toFixed(3)) * 1000);
}

function mapSquare({ latitude, longitude }: SessionFacts): number | null {
  if (latitude === null || longitude === null) return null;
  return thousandths(latitude) * 1_000_000 + thousandths(longitude);
}

export function noteVisit(log: PlaceLog, session: SessionFacts): void {
  const key = session.placeName ?? mapSquare(session);
  if (key === null) return;
  const visits = log.get(key);
  if (!visits) {
    log.set(key, { count: 1, latest: session });
    return;
  }
  visits.count += 1;
  if (session.startAt > visits.latest.startAt) visits.latest = session;
}

/** Names that differ only in case after this are one place. */
export const tidyPlaceName = (name: string) => name.normalize('NFC').trim().replace(/\s+/g, ' ');

export function labelOf({ placeName, latitude, longitude }: SessionFacts): string {
  return placeName === null ? formatCoordinates(latitude ?? 0, longitude ?? 0) : tidyPlaceName(placeName);
}

/** Sessions that start together are told apart by name, so that their order does not matter. */
export function isLater(one: SessionFacts, other: SessionFacts): boolean {
  return one.startAt === other.startAt ? labelOf(one) > labelOf(other) : one.startAt > other.startAt;
}

export function mostFrequentPlace(logs: readonly PlaceLog[]): FrequentPlace | null {
  const places: PlaceLog = new Map();
  let top: Visits | undefined;
  for (const log of logs) {
    log.forEach(({ count, latest }, typed) => {
      const key = typeof typed === 'number' ? typed : labelOf(latest).toLowerCase();
      const known = places.get(key);
      const visits = {
        count: count + (known?.count ?? 0),
        latest: known && isLater(known.latest, latest) ? known.latest : latest,
      };
      places.set(key, visits);
      if (
        !top ||
        (visits.count === top.count ? isLater(visits.latest, top.latest) : visits.count > top.count)
      ) {
        top = visits;
      }
    });
  }
  return top ? { place: labelOf(top.latest), sessions: top.count } : null;
}
