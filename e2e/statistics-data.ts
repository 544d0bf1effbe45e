import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '../domain/calendar';
import { sampleHistory } from '../scripts/sample-data';
import { caseSchema } from '../scripts/statistics-case';
import novel from '../fixtures/statistics/novel.json';

export const NOVEL_CASE = novel;
export const NOW = Date.parse(novel.now);

/** A project and its sessions as an account's records; the sample generator fills in the other fields. */
export function recordsOf(goals, sessions) {
  const sample = sampleHistory(1, NOW);
  const noGoals = { targetWords: null, dailyGoalWords: null, deadline: null };
  const project = { ...sample.projects[0], id: randomUUID(), title: 'Novel', ...noGoals, ...goals };
  const blank = { ...sample.sessions[0], projectId: project.id, notes: '', pausedSeconds: 0 };
  const nowhere = { placeName: null, latitude: null, longitude: null };
  return {
    projects: [project],
    sessions: sessions.map((facts) => ({ ...blank, ...nowhere, id: randomUUID(), ...facts })),
  };
}

export function novelRecords() {
  const { project, sessions } = caseSchema.parse(novel);
  return recordsOf(project, sessions);
}

export function session(phase, daysAgo, wordsAdded, minutes = 40) {
  const startAt = NOW - daysAgo * DAY_MS - 8 * 60 * MINUTE_MS;
  return { phase, wordsAdded, startAt, endAt: startAt + minutes * MINUTE_MS };
}

const DAYS_AGO = [1, 2, 3, 5, 8, 9, 13, 14, 20, 27];

/** The histories that charts find hard. */
export const HARD_RECORDS = {
  'no data': () => recordsOf({}, []),
  'one point': () => recordsOf({ targetWords: 80_000, startCount: 1000 }, [session('writing', 0, 600)]),
  'all zeros': () =>
    recordsOf(
      { dailyGoalWords: 500 },
      DAYS_AGO.map((ago) => session('research', ago, 0, 20 + ago)),
    ),
  'all negatives': () =>
    recordsOf(
      { targetWords: 5000, deadline: '2027-01-02' },
      DAYS_AGO.map((ago) => session('editing', ago, -90 - ago * 37)),
    ),
  'one huge day': () =>
    recordsOf(
      { targetWords: 10_000_000, startCount: 1_234_567, dailyGoalWords: 750, deadline: '2031-09-30' },
      [
        ...DAYS_AGO.map((ago) => session(ago % 4 ? 'writing' : 'editing', ago, ago % 4 ? 300 : -50)),
        session('outlining', 6, 100_000, 1),
        ...[1440, 1439].map((minutes) => ({
          ...session('writing', 6, 100_000, minutes),
          placeName: 'The reading room on the third floor of the Bibliothèque Sainte-Geneviève',
        })),
      ],
    ),
  'ten years': () => sampleHistory(10_000, NOW),
};
