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
