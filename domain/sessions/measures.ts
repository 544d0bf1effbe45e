export interface Timed {
  startAt: number;
  endAt: number;
  pausedSeconds: number;
}

export const SHORTEST_SECONDS_WITH_SPEED = 60;

export function durationMs({ startAt, endAt, pausedSeconds }: Timed): number {
  return endAt - startAt - pausedSeconds * 1000;
}

export function durationSeconds(times: Timed): number {
  return durationMs(times) / 1000;
}

export function wordsPerHour(words: number, seconds: number): number | null {
  return seconds < SHORTEST_SECONDS_WITH_SPEED ? null : (words * 3600) / seconds;
}

/** Null for a session with no time. */
export function knownSeconds(session: Timed & { timing: string }): number | null {
  return session.timing === 'none' ? null : durationSeconds(session);
}

type Paced = Timed & { timing: string; wordsAdded: number; speedWords?: number | null };

/** Net words an hour, from the session's share of the words. */
export function speedOf(session: Paced): number | null {
  const { wordsAdded, speedWords = wordsAdded } = session;
  return speedWords === null ? null : wordsPerHour(speedWords, knownSeconds(session) ?? 0);
}
