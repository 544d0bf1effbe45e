import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { aCalendar, logged } from '@/testing/calendar';
import { aDraft, aProject, aSession } from '@/testing/records';
import { SAMPLE_WRITERS } from '@/testing/statistics/sample-writers';

import { workOutManuscript } from '../sessions/manuscript';
import { targetFiguresOf } from '../statistics/goal-statistics';
import { projectStatisticsOf } from '../statistics/project-statistics';
import { recentWorkOf } from '../statistics/recent-work';
import { streaksOf } from '../statistics/streaks';
import { tallySessions } from '../statistics/tally';
import { byNearestDeadline, projectDayOf } from './project-day';
import { thisWeekOf } from './week';

/** A Wednesday. */
const NOW = Date.parse('2027-01-06T17:00Z');
const calendar = aCalendar(NOW, { timeZone: 'UTC' });

const projectOf = ({ draft = null, ...fields }) => ({
  ...aProject(fields),
  drafts: draft ? [aDraft({ id: '' }, { startedAt: NOW - 3 * DAY_MS, ...draft })] : [],
});

function workOf(project, sessions, rules = calendar) {
  const stored = sessions.map((fields) => aSession(project, fields));
  return recentWorkOf(workOutManuscript(project, logged(stored, 'UTC')), rules);
}

function shown(fields, sessions, daysOff = []) {
  const [project, rules] = [projectOf(fields), { ...calendar, daysOff }];
  const day = projectDayOf(project, workOf(project, sessions), rules);
  return day && [day.headline, day.details, day.percent];
}

const DAILY = { dailyGoalWords: 500 };
const DUE_TOMORROW = { targetWords: 2000, deadline: '2027-01-07' };
const REVISION = { draft: { goal: 'revise', targetWords: 48_000, deadline: '2027-01-29' } };
const CUT = { startCount: 92_000, draft: { goal: 'cut', targetWords: 84_000, dailyGoalWords: 400 } };
const wrote = (wordsAdded) => ({ wordsAdded });
const trimmed = (words) => ({ phase: 'editing', wordsAdded: -words });
const revised = { ...trimmed(207), wordsRevised: 2600 };
const read = { phase: 'research', wordsAdded: 0 };

test.each([
  ['no goal and no work', {}, [], null],
  ['no goal, and work this week', {}, [{ startAt: NOW - 7 * DAY_MS }], ['Nothing yet today', '', null]],
  ['no goal, and older work', {}, [{ startAt: NOW - 8 * DAY_MS }], null],
  ['no goal', {}, [wrote(600)], ['600 words', '', null]],
  ['a daily goal', DAILY, [], ['0 of 500 words', '', 0]],
  ['a deadline', DUE_TOMORROW, [wrote(400)], ['400 of 500 words', 'draft due tomorrow', 80]],
  ['today’s target met', DUE_TOMORROW, [wrote(700)], ['700 of 500 words', 'draft due tomorrow', 100]],
  ['the whole target met', DUE_TOMORROW, [wrote(1200)], ['1,200 words', '', null]],
  ['a target met before', { ...DUE_TOMORROW, startCount: 2000 }, [], null],
  [
    'both',
    { ...DUE_TOMORROW, dailyGoalWords: 800 },
    [wrote(200)],
    ['200 of 800 words', 'draft due tomorrow', 25],
  ],
  [
    'a deadline passed',
    { deadline: '2027-01-05' },
    [],
    ['Nothing yet today', 'draft was due yesterday', null],
  ],
  ['cuts in Editing', DAILY, [wrote(800), trimmed(600)], ['800 of 500 words', '600 added or cut', 100]],
  ['only line editing', DAILY, [revised], ['2,600 revised', '207 words cut · 0 of 500 words', 0]],
  ['only research', DAILY, [read], ['30m of research', '0 of 500 words', 0]],
  ['writing left uncounted', {}, [wrote(0)], ['30m of writing', '', null]],
  ['only a count', {}, [{ timing: 'none', wordsEnd: 9000, countJumped: true }], ['1 session', '', null]],
  [
    'a revision',
    REVISION,
    [revised],
    ['2,600 of 2,000 revised', '207 words cut · draft due in 23 days', 100],
  ],
  ['a cut', CUT, [trimmed(300)], ['300 of 400 cut', '', 75]],
  ['a finished cut', CUT, [trimmed(8000)], ['8,000 cut', '', null]],
  [
    'a draft begun since the morning’s work',
    { draft: { ...REVISION.draft, startedAt: NOW } },
    [wrote(600)],
    ['600 words', '0 of 2,000 revised · draft due in 23 days', 0],
  ],
])('with %s', (_, fields, sessions, expected) => {
  expect(shown(fields, sessions)).toEqual(expected);
});

test.each(['paused', 'complete', 'archived'])('nothing is asked of a project that is %s', (status) => {
  const fields = { ...DAILY, ...DUE_TOMORROW, status };
  expect([shown(fields, []), shown(fields, [wrote(100)])]).toEqual([null, ['100 words', '', null]]);
});

test('nothing is asked on a day off, and the other days share its target', () => {
  expect(shown({ ...DAILY, ...DUE_TOMORROW }, [], [3])).toEqual(['Day off', 'draft due tomorrow', null]);
  expect(shown(DAILY, [wrote(100)], [3])).toEqual(['100 words', '', null]);
  expect(shown(DUE_TOMORROW, [], [4])[0]).toBe('0 of 1,000 words');
});

test('projects go by their current draft’s deadline, and then as they were', () => {
  const projects = [
    { title: 'none' },
    { title: 'paused', deadline: '2027-01-07', status: 'paused' },
    { title: 'revision', deadline: '2027-01-01', ...REVISION },
    { title: 'essay', deadline: '2027-01-20' },
  ].map(projectOf);
  expect(projects.sort(byNearestDeadline).map(({ title }) => title)).toEqual([
    'essay',
    'revision',
    'none',
    'paused',
  ]);
});

test('the week adds up all projects by phase, beside what is usual by the same weekday', () => {
  const ago = (days, hours, phase = 'writing') => {
    const startAt = NOW - days * DAY_MS - 8 * HOUR_MS;
    return { phase, startAt, endAt: startAt + hours * HOUR_MS };
  };
  // The eighth week back is the last that counts, and a Thursday is too late in its week.
  const mondays = [9, 8, 7, 6, 5, 4, 3, 2, 1].map((weeks) => ago(7 * weeks + 2, weeks));
  const novel = workOf(projectOf({}), [...mondays, ago(6, 7), ago(2, 1), ago(0, 2)]);
  const essay = workOf(projectOf({}), [ago(2, 0.5, 'research')]);
  const { days, seconds, usualSeconds } = thisWeekOf([novel, essay], calendar);
  expect(days.map((day) => day.seconds / 3600)).toEqual([1.5, 0, 2, 0, 0, 0, 0]);
  expect(days[0].byPhase).toEqual({ research: 1800, outlining: 0, writing: 3600, editing: 0 });
  expect([seconds / 3600, usualSeconds / 3600]).toEqual([3.5, 4.5]);
  expect(thisWeekOf([], calendar)).toMatchObject({ seconds: 0, usualSeconds: null });
});

test.each(Object.keys(SAMPLE_WRITERS))(
  'Today agrees with Overview for the %s writer, on later days too',
  (name) => {
    const { projects, drafts, sessions } = SAMPLE_WRITERS[name](NOW);
    const own = ({ projectId }) => projectId === projects[0].id;
    const project = { ...projects[0], drafts: drafts.filter(own) };
    const inOrder = logged(sessions.filter(own)).sort((a, b) => a.wallStart - b.wallStart);
    const manuscript = workOutManuscript(project, inOrder);
    const stored = JSON.parse(JSON.stringify(recentWorkOf(manuscript, aCalendar(NOW))));
    for (const later of [0, 1, 3, 4, 30]) {
      const rules = aCalendar(NOW + later * DAY_MS, { daysOff: [4, 5, 0] });
      const tally = tallySessions(manuscript.sessions, rules);
      const overview = projectStatisticsOf(tally, project, manuscript, rules);
      expect(overview.project).toMatchObject(targetFiguresOf(project, stored, rules));
      expect(stored.measures).toEqual(tally.measures);
      expect(streaksOf(stored.runs, rules, []).currentStreak).toBe(overview.all.currentStreak);
      expect(thisWeekOf([stored], rules).usualSeconds).toBe(overview.all.usualWeekSeconds);
    }
  },
);
