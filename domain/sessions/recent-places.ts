import type { SessionFacts } from '../records';
import { tidyPlaceName } from '../statistics/places';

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
