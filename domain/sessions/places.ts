import type { SessionFacts } from '../records';
import { tidyPlaceName } from '../statistics/places';
import { fixOf, type Fix } from './fix';

const SESSIONS_TO_SCAN = 50;
const PLACES_TO_OFFER = 4;

/** The latest place names across projects, newest first. Each project's sessions are in order of start. */
export function recentPlaces(projects: (readonly SessionFacts[])[]): string[] {
  const latest = projects
    .flatMap((sessions) => sessions.slice(-SESSIONS_TO_SCAN))
    .sort((a, b) => b.startAt - a.startAt);
  const names = new Map<string, string>();
  for (const { placeName } of latest) {
    const key = placeName && tidyPlaceName(placeName).toLowerCase();
    if (placeName && key && !names.has(key)) names.set(key, placeName);
  }
  return [...names.values()].slice(0, PLACES_TO_OFFER);
}

/** Two fixes taken indoors at one desk can lie this far apart. */
const SAME_PLACE_METRES = 100;
const METRES_A_DEGREE = 111_200;

function metresBetween(one: Fix, other: Fix): number {
  const east = (one.longitude - other.longitude) * Math.cos((one.latitude * Math.PI) / 180);
  return Math.hypot(one.latitude - other.latitude, east) * METRES_A_DEGREE;
}

/** The name that the writer last gave to a session at this spot, in any project. */
export function placeNameAt(projects: (readonly SessionFacts[])[], fix: Fix): string | undefined {
  const isNamedHere = (session: SessionFacts) => {
    const other = session.placeName !== null && fixOf(session);
    return other && metresBetween(fix, other) <= SAME_PLACE_METRES;
  };
  const latest = projects.flatMap((sessions) => sessions.findLast(isNamedHere) ?? []);
  return latest.sort((a, b) => b.startAt - a.startAt)[0]?.placeName ?? undefined;
}
