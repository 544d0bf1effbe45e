import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import novel from '@/fixtures/statistics/novel.json';
import { sampleHistory } from '@/scripts/sample-data';
import { caseSchema } from '@/scripts/statistics-case';
import { aProject, aSession } from '@/testing/records';

export const NOVEL_CASE = novel;
export const NOW = Date.parse(novel.now);

export function recordsOf(goals, sessions) {
  const project = aProject({ title: 'Novel', startCount: 0, targetWords: null, ...goals });

  return {
    projects: [project],
    sessions: sessions.map((facts) => aSession(project, facts)),
  };
}

export function novelRecords() {
  const { project, sessions } = caseSchema.parse(novel);
  return recordsOf(project, sessions);
}

/** What `openApp` needs to show a page of the first project, at the time of the novel case. */
export const opening = (records, page = '') => ({
  ...records,
  now: NOW,
  path: `/project/${records.projects[0].id}${page}`,
});

export function session(phase, daysAgo, wordsAdded, minutes = 40) {
  const startAt = NOW - daysAgo * DAY_MS - 8 * 60 * MINUTE_MS;
  return { phase, wordsAdded, startAt, endAt: startAt + minutes * MINUTE_MS };
}

const DAYS_AGO = [1, 2, 3, 5, 8, 9, 13, 14, 20, 27];

/** The histories that charts find hard. */
export const HARD_RECORDS = {
  'no data': () => recordsOf({}, []),
  'one point': () => recordsOf({ targetWords: 80_000, startCount: 1000 }, [session('writing', 0, 600)]),
  'five sessions': () =>
    recordsOf({ targetWords: 50_000, deadline: '2027-04-30', dailyGoalWords: 500 }, [
      session('research', 4, 0, 55),
      session('outlining', 3, 240, 30),
      session('writing', 1, 700, 50),
      session('editing', 1, -400, 25),
      session('writing', 0, 320, 35),
    ]),
  'no times': () =>
    recordsOf(
      { targetWords: 50_000 },
      [0, ...DAYS_AGO].map((ago) => ({ ...session('writing', ago, 300 + ago * 20, 1 / 60), timing: 'none' })),
    ),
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
