import { formatCoordinates } from '../format';
import type { SessionFacts } from '../records';
import { sumOf, type Totals } from './totals';

/** The name as typed, or a square of the map, or null for no place. Tidying every session's name would be slow. */
export type PlaceKey = string | number | null;

export interface Visits {
  totals: Totals;
  latest: SessionFacts;
}

export type PlaceLog = Map<PlaceKey, Visits>;

export interface Place extends Visits {
  keys: PlaceKey[];
}

export interface FrequentPlace {
  place: string;
  sessions: number;
}

/** Rounds as `formatCoordinates` does, but leaves the slow `toFixed` to the close calls. */
function thousandths(degrees: number): number {
  const rounded = Math.round(degrees * 1000);
  return Math.abs(degrees * 1000 - rounded) < 0.499 ? rounded : Math.round(Number(degrees.toFixed(3)) * 1000);
}

export function mapSquare({ latitude, longitude }: SessionFacts): number | null {
  if (latitude === null || longitude === null) return null;
  return thousandths(latitude) * 1_000_000 + thousandths(longitude);
}

/** Names that differ only in case after this are one place. */
export const tidyPlaceName = (name: string) => name.normalize('NFC').trim().replace(/\s+/g, ' ');

function labelOf({ placeName, latitude, longitude }: SessionFacts): string {
  return placeName === null ? formatCoordinates(latitude ?? 0, longitude ?? 0) : tidyPlaceName(placeName);
}

/** As it was last spelled. */
export const nameOf = ({ latest }: Visits) => labelOf(latest);

/** Sessions that start together are told apart by name, so that their order does not matter. */
function latestFirst({ latest: one }: Visits, { latest: other }: Visits): number {
  return other.startAt - one.startAt || (labelOf(one) > labelOf(other) ? -1 : 1);
}

/** Each place once, however it was spelled. The most used comes first, and of equals the last used. */
export function placesOf(logs: readonly PlaceLog[]): Place[] {
  const places = new Map<PlaceKey, Place>();
  for (const log of logs) {
    log.forEach((visits, key) => {
      if (key === null) return;
      const sameFor = typeof key === 'number' ? key : tidyPlaceName(key).toLowerCase();
      const known = places.get(sameFor);
      places.set(sameFor, {
        totals: known ? sumOf([known.totals, visits.totals]) : visits.totals,
        latest: known && latestFirst(known, visits) < 0 ? known.latest : visits.latest,
        keys: [...(known?.keys ?? []), key],
      });
    });
  }
  return [...places.values()].sort((a, b) => b.totals.sessions - a.totals.sessions || latestFirst(a, b));
}

export function mostFrequentPlace(logs: readonly PlaceLog[]): FrequentPlace | null {
  const [top] = placesOf(logs);
  return top ? { place: nameOf(top), sessions: top.totals.sessions } : null;
}
