/** Single sessions of the imaginary writer in sample-writer.ts. */
import { SESSION_DEFAULTS } from '@/domain/records';

import type { Day } from '../domain/calendar';
import type { Phase } from '../domain/phases';
import type { Project, Session } from '../domain/records';
import { byCountOrder } from '../domain/sessions/counts';
import { timesWithoutClock } from '../domain/sessions/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time-units';
import { instantOfWallTime } from '../domain/time-zones';
import type { Chance } from './sample-chance';
import { HABITS, PLACES, paceFactor } from './sample-writer';

export interface Sitting {
  phase: Phase;
  day: Day;
  hour: number;
  timeZone: string;
}

export function timedSession(
  chance: Chance,
  project: Project,
  { phase, day, hour, timeZone }: Sitting,
): Session {
  const { minutes, addedPerHour, cutPerHour, revisedPerHour, notes } = HABITS[phase];
  const startAt = instantOfWallTime(
    day * DAY_MS + hour * HOUR_MS + chance.between(0, 55) * MINUTE_MS,
    timeZone,
  );
  const length = chance.between(...minutes) * MINUTE_MS + chance.between(0, 59) * 1000;
  const pausedSeconds = chance.happens(0.25) ? chance.between(40, 420) : 0;
  const endAt = startAt + length + pausedSeconds * 1000;
  const { placeName, near } = chance.pick(PLACES);
  const drift = () => chance.between(-200, 200) / 1e6;
  const hours = (paceFactor(phase, hour, placeName) * length) / HOUR_MS;
  const added = Math.round(chance.between(...addedPerHour) * hours);
  const cut = Math.round(chance.between(...cutPerHour) * hours);
  return {
    id: chance.id(),
    projectId: project.id,
    taskId: null,
    phase,
    startAt,
    endAt,
    pausedSeconds,
    wordsStart: null,
    wordsEnd: null,
    wordsAdded: added - cut,
    ...SESSION_DEFAULTS,
    wordsCut: cut > 0 && chance.happens(phase === 'editing' ? 0.6 : 0.15) ? cut : null,
    wordsRevised:
      revisedPerHour && chance.happens(0.9)
        ? Math.round((chance.between(...revisedPerHour) * hours) / 10) * 10
        : null,
    notes: chance.happens(0.45) ? chance.pick(notes) : '',
    latitude: near ? near[0] + drift() : null,
    longitude: near ? near[1] + drift() : null,
    placeName,
    timeZone,
    source: chance.happens(0.8) ? 'timer' : 'manual',
    updatedAt: endAt,
    deletedAt: null,
  };
}

/** Now and then the writer logs the work afterwards, with only its minutes or with no time at all. */
export function anySession(chance: Chance, project: Project, sitting: Sitting): Session {
  const session = timedSession(chance, project, sitting);
  if (!chance.happens(0.07)) return session;
  const fiveMinutes = Math.round((session.endAt - session.startAt) / (5 * MINUTE_MS));
  const seconds = session.phase === 'research' || chance.happens(0.5) ? fiveMinutes * 300 : null;
  const times = timesWithoutClock(sitting.day, seconds, sitting.timeZone);
  return { ...session, ...times, latitude: null, longitude: null, source: 'manual', updatedAt: times.endAt };
}

/** Drafting and editing end on the manuscript's count, unless the writer gave what was added and cut. */
export function withClosingCounts(startCount: number, sessions: Session[]): Session[] {
  let count = startCount;
  return sessions
    .toSorted(byCountOrder)
    .map((session) => {
      count += session.wordsAdded;
      const inManuscript = session.phase === 'writing' || session.phase === 'editing';
      return inManuscript && session.wordsCut === null && count >= 0
        ? { ...session, wordsEnd: count }
        : session;
    })
    .sort((a, b) => a.startAt - b.startAt);
}
