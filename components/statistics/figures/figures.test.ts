import fc from 'fast-check';

import { currentDraftOf, draftsOf } from '@/domain/drafts/drafts';
import { PHASES, PHASE_FILTERS } from '@/domain/phases';
import { draftReportOf } from '@/domain/statistics/draft-report';
import { formatRoughSpan } from '@/domain/statistics/format';
import { periodReportOf } from '@/domain/statistics/period-report';
import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { tallyCase } from '@/scripts/statistics-case';
import { aCase, anyCase } from '@/testing/statistics/cases';

import {
  goalLineOf,
  paceColumns,
  revisedColumns,
  timeColumns,
  viewsOf,
  wordColumns,
} from '../cards/daily-columns';
import { phaseRowsOf } from '../cards/phase-rows';
import { workDone } from '../cards/wording';
import { draftSummary } from './goal-figures';
import { headlineFigures } from './headline-figures';
import { overviewOf } from './overview-groups';
import { verdictWording } from './verdict-wording';

/** A Wednesday. */
const NOW = '2027-01-06T18:00:00Z';
const at = (daysAgo, hour = 9) => Date.parse('2027-01-06') - daysAgo * DAY_MS + hour * HOUR_MS;
const session = (phase, daysAgo, words, minutes = 60, fields = {}) => [
  at(daysAgo),
  minutes,
  words,
  { phase, ...fields },
];
const everyDay = (count, words, from = 1, fields = {}) =>
  Array.from({ length: count }, (_, index) => session('writing', from + index, words, 60, fields));
const revising = (count, wordsRevised, from = 1) =>
  everyDay(count, -207, from, { phase: 'editing', wordsRevised });
const due = (targetWords, deadline, rest) => ({ targetWords, deadline, ...rest });
const draft = (goal, daysAgo, targetWords, deadline) => ({
  drafts: [{ goal, startedAt: new Date(at(daysAgo, 0)).toISOString(), targetWords, deadline }],
});
const history = (project, sessions, rules) => aCase(NOW, project, sessions, rules);

const keysOf = ({ lead, lines }) => [lead ?? [], ...lines].flat();

function screenOf(input, filter = 'all', length = '7') {
  const worked = tallyCase(input);
  const { statistics, project, tally, calendar } = worked;
  const source = { statistics, draft: currentDraftOf(project), calendar, filter };
  const overview = overviewOf(source);
  const shown = [overview.top, ...overview.groups, overview.finish].flatMap((layout) =>
    keysOf(layout).map((key) => [key, layout.figures[key]]),
  );
  const report = periodReportOf(tally, { length, stepsBack: 0 }, calendar);
  const verdict = verdictWording(statistics.project, calendar.today);
  return {
    ...worked,
    ...overview,
    source,
    report,
    keys: shown.map(([key]) => key),
    figures: Object.fromEntries(shown),
    tiles: report.totals[filter].sessions > 0 ? headlineFigures(report, filter, calendar.today) : {},
    verdict:
      verdict && `${verdict.headline} | ${verdict.detail}`.replaceAll(/([A-Z][a-z]{2}) (\d+)\b/g, '$2 $1'),
  };
}

const SPECIFIED =
  `totalWords totalSeconds sessionCount averageSessionSeconds medianSessionSeconds longestSessionSeconds
  averageWordsPerHour bestWordsPerHour worstWordsPerHour wordsToday wordsThisWeek wordsThisMonth wordsThisYear secondsToday
  secondsThisWeek currentStreak longestStreak bestDayByWords bestDayByTime averageWordsPerActiveDay activeDays
  mostProductiveWeekday mostProductiveHour mostFrequentPlace progressPercent wordsRemaining daysToDeadline requiredPerDay
  projectedFinish`.split(/\s+/);

test('whatever the history, each specified figure is placed once, none is broken, and only a net speed is negative', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASE_FILTERS), (input, filter) => {
      const { keys, figures, tiles, verdict, report, tally, calendar } = screenOf(
        {
          drafts: [],
          daysOff: [],
          ...input,
          project: { status: 'active', startCountAt: null, ...input.project },
        },
        filter,
      );
      expect(keys).toEqual(expect.arrayContaining(SPECIFIED));
      expect(new Set(keys).size).toBe(keys.length);
      const rows = phaseRowsOf(report, tally, calendar).map((row) => Object.values(row).join(' | '));
      const texts = Object.entries({ ...figures, ...tiles }).map(
        ([key, { label, value, caption, change }]) => {
          if (/pace|period.*Hour/i.test(key)) expect(value).not.toContain('−');
          return [label, value, caption, change].join(' | ');
        },
      );
      expect([...texts, ...rows, verdict].join('\n')).not.toMatch(
        /NaN|∞|undefined|null|[-−+]0m?(\s|$)|\b60[ms]/,
      );
    }),
  );
});

describe('the verdict', () => {
  const slowing = [...everyDay(14, 1000, 15), ...everyDay(14, 500)];

  test.each([
    ['On track: 15 Jan | At your pace of the last 10 days', due(20_000, '2027-01-16'), everyDay(10, 1000)],
    ['About 2 days late: 15 Jan', due(20_000, '2027-01-13'), everyDay(10, 1000)],
    ['About five weeks late: 14 Feb', due(50_000, '2027-01-10'), everyDay(10, 1000)],
    ['Likely to finish 15 Jan', due(20_000, null), everyDay(10, 1000)],
    [
      'Deadline passed | Likely to finish 15 Jan. At your pace',
      due(20_000, '2027-01-01'),
      everyDay(10, 1000),
    ],
    ['Too soon to tell | A forecast needs 1 more day', due(20_000, '2027-01-15'), everyDay(6, 1000)],
    ['did not add more than they cut', due(20_000, null), everyDay(10, -5)],
    ['No sessions in the last four weeks', due(20_000, null), everyDay(10, 500, 36)],
    [
      'Today’s work counts toward a forecast',
      due(20_000, null),
      [...everyDay(10, 500, 36), session('writing', 0, 1500)],
    ],
    ['Target reached | 250 words over', due(750, '2027-01-01'), everyDay(1, 1000)],
    ['8,000 words over the target', due(84_000, null, { startCount: 92_000 }), []],
    [
      'On track: 25 Jan | 20 Jan at your best recent week, 4 Feb at your worst. More weeks like your worst would make you late.',
      due(36_000, '2027-01-27'),
      slowing,
    ],
    [/^On track: 25 Jan \| .* 4 Feb at your worst$/, due(36_000, '2027-02-04'), slowing],
    ['at your best recent week, 18 Jan or later at your worst', due(30_500, null), everyDay(21, 1000, 8)],
    [
      'On track: 12 Jan',
      { startCount: 20_000, targetWords: 20_000 },
      revising(7, 1400),
      draft('revise', 7, 19_600, '2027-01-20'),
    ],
    ['No words revised were logged', { startCount: 20_000 }, everyDay(8, 5), draft('revise', 9, 20_000)],
    ['Revision finished', { startCount: 9000 }, revising(2, 5000), draft('revise', 9, 9000)],
    ['Target reached | 14 words under', { startCount: 9000 }, revising(2, 5000), draft('cut', 9, 8600)],
  ])('%s', (expected, project, sessions, rules = {}) => {
    expect(screenOf(history(project, sessions, rules)).verdict).toMatch(expected);
  });

  test('a far finish is told no more exactly than it is known', () => {
    expect([13, 14, 59, 60, 699, 700].map(formatRoughSpan)).toEqual([
      '13 days',
      'about two weeks',
      'about eight weeks',
      'about two months',
      'about 23 months',
      'about two years',
    ]);
  });

  test('a slowing writer gets one story: the projection is named by its basis, and no days are to spare', () => {
    const { figures, verdict } = screenOf(history(due(36_000, '2027-01-27'), slowing));
    expect(figures.projectedFinish).toMatchObject({
      label: 'At your last 14 active days',
      caption: '500 words every day',
    });
    expect(verdict + JSON.stringify(figures)).not.toMatch(/to spare|If you write/);
  });

  test.each(['paused', 'complete', 'archived'])(
    'a project that is %s gets no verdict and no plan',
    (status) => {
      const { verdict, top, finish } = screenOf(
        history(due(20_000, '2027-01-13', { status, dailyGoalWords: 5 }), everyDay(10, 1000)),
      );
      expect([verdict, top.lines, finish.whyEmpty.toLowerCase()]).toEqual([null, [], status]);
    },
  );
});

describe('the plan for today', () => {
  test('once today’s target is met, nothing more is asked', () => {
    const { figures } = screenOf(history(due(1000, '2027-01-07'), [session('writing', 0, 500)]));
    expect(figures.todayTarget).toMatchObject({ value: '500', met: true });
    expect(figures.requiredPerDay).toMatchObject({
      label: 'Required per day',
      value: '250',
      caption: 'Average over 2 days',
    });
  });

  test('a revision is planned in words revised and working days', () => {
    const rules = { ...draft('revise', 1, 12_600, '2027-01-12'), daysOff: ['sat', 'sun'] };
    const { top, figures, source } = screenOf(history({ startCount: 12_600 }, revising(1, 2600, 0), rules));
    expect(top.lines[0].map((key) => `${figures[key].value} ${figures[key].label}`)).toEqual([
      '2,520 Today’s target',
      '10,000 To revise',
      '5 Working days left',
    ]);
    expect([figures.todayTarget.met, draftSummary(source)]).toEqual([true, 'Draft 2: 20% revised']);
  });

  test('a day off asks for nothing', () => {
    const { figures } = screenOf(
      history(due(9000, '2027-02-01', { dailyGoalWords: 500 }), everyDay(2, 5), { daysOff: ['wed'] }),
    );
    expect(figures).toMatchObject({
      todayTarget: { value: 'Day off' },
      currentStreak: { caption: 'Today is a day off' },
    });
    expect(figures.dailyGoalProgress).toBeUndefined();
  });

  test('with no deadline the daily goal leads, and Editing’s cuts undo no Writing', () => {
    const { top, figures } = screenOf(
      history({ dailyGoalWords: 500 }, [session('writing', 0, 700), session('editing', 0, -400)]),
    );
    expect(top.lines).toEqual([['dailyGoalProgress']]);
    expect(figures.dailyGoalProgress).toMatchObject({ value: '700 of 500', met: true });
  });

  test.each([
    ['No target', {}, [session('writing', 0, 100)]],
    ['No sessions yet', { targetWords: 500 }, []],
    ['Target reached', { targetWords: 100 }, [session('writing', 0, 100)]],
    ['No progress in them', { targetWords: 500 }, [session('editing', 0, -100)]],
    ['Over a century away', { targetWords: 10_000_000 }, [session('writing', 0, 1)]],
  ])('a missing projection says "%s"', (caption, project, sessions) => {
    expect(screenOf(history(project, sessions)).figures.projectedFinish).toMatchObject({
      value: '—',
      caption,
    });
  });
});

describe('each phase in its own measure', () => {
  const mixed = history({ startCount: 1000, dailyGoalWords: 500 }, [
    session('writing', 13, 300),
    session('research', 1, 0),
    session('writing', 0, 700),
    session('editing', 0, -400, 30, { wordsRevised: 1500 }),
  ]);
  const said = ({ value, label }) => `${value} ${label.replace('\n', ' ')}`;
  const lastDays = ({ columns }, count = 3) =>
    columns.slice(-count).map((column) => column.map(({ value }) => value));

  test('a revision leads with words revised, one unit to a card, and its net speed is named as net', () => {
    const input = history({ startCount: 9000 }, [session('editing', 0, -207, 120, { wordsRevised: 2600 })]);
    const { figures, groups, tiles, report } = screenOf(input, 'editing');
    expect(
      [figures.amount, figures.pace, figures.topPace, tiles.periodAmount, tiles.periodPace].map(said),
    ).toEqual([
      '2,600 Words revised',
      '1,300 Revised an hour',
      '1,300 Top speed',
      '2,600 Words revised',
      '1,300 Revised an hour',
    ]);
    expect(groups.map(({ title }) => title)).toEqual([
      'Words revised',
      'Time',
      'Habit',
      'Net words',
      'Net speed',
    ]);
    expect(keysOf(groups[4]).map((key) => figures[key].value)).toEqual(['−104', '−104', '−104']);
    expect(tiles.periodAmount.caption).toBe('−207 net words');
    expect(Object.keys(screenOf(input).tiles)[0]).toBe('periodAmount');
    expect(viewsOf(report, 'all').opening).toBe('revised');
    expect(lastDays(revisedColumns(report), 1)).toEqual([[2600]]);
    expect(workDone(report.totals.editing, 'revised')).toBe('2,600 revised · 2h 00m');
  });

  test('research leads with time, and its words and speed fold away', () => {
    const { figures, groups, tiles, report } = screenOf(mixed, 'research');
    expect([figures.amount, figures.pace, figures.lastActiveDay].map(said)).toEqual([
      '1h 00m Of research',
      '1h 00m A session',
      'Yesterday Last worked',
    ]);
    expect(groups.map(({ id, whyEmpty }) => whyEmpty ?? id)).toEqual([
      'time',
      'habit',
      'None logged',
      'None logged',
    ]);
    expect(Object.keys(tiles)).toEqual(['periodSeconds', 'periodSessions', 'periodPace', 'periodActiveDays']);
    expect(viewsOf(report, 'research')).toEqual({ views: ['minutes', 'speed'], opening: 'minutes' });
  });

  test('Writing whose counts were all left blank leads with its time', () => {
    expect(said(screenOf(history({}, everyDay(2, 0)), 'writing').figures.amount)).toBe('2h 00m Of writing');
  });

  test('this week stands beside the usual week up to the same weekday', () => {
    const { figures } = screenOf(history({}, everyDay(17, 100, 0)), 'writing');
    expect(said(figures.secondsThisWeek)).toBe('3h 00m This week, usually 3h 00m');
  });

  test('Minutes per phase leaves out a phase never used, and spells each unit out', () => {
    const input = history({ startCount: 900 }, [session('research', 40, 0), session('editing', 2, -3)]);
    const { report, tally, calendar } = screenOf(input);
    expect(
      phaseRowsOf(report, tally, calendar).map((row) =>
        Object.values(row).join('|').replaceAll('\u00a0', ' '),
      ),
    ).toEqual([
      expect.stringMatching(/^research\|No sessions\|\|Last worked (27 Nov|Nov 27)$/),
      'editing|1h 00m · 100%|3 added or cut · 3 added or cut an hour|1 session in 1 week · last worked Monday',
    ]);
  });

  test('All gives the speed of Writing alone', () => {
    const { figures, tiles } = screenOf(mixed);
    expect(figures.averageWordsPerHour.caption).toBe('500 in Writing alone');
    expect(figures.bestDayByTime.label).toBe('Most in a day');
    expect(screenOf(mixed, 'all', '30').tiles.periodWordsPerHour).toMatchObject({
      value: '500',
      caption: 'In Writing',
    });
    expect(tiles.periodSeconds.caption).toBe('On 2 of 7 days');
  });

  test('a tile is compared in words, and only with a period that the project spanned', () => {
    const changeIn = (...rest) => screenOf(...rest).tiles.periodWords.change?.replace('\u00a0', ' ');
    const slower = history({}, [session('writing', 13, 1007), session('writing', 0, 500)]);
    expect(changeIn(slower)).toBe('507 fewer than the 7 days before');
    expect(changeIn(slower, 'all', 'week')).toBe('500 more than by this point last week');
    expect(changeIn(slower, 'all', 'month')).toBeUndefined();
    const { tally, calendar } = screenOf(slower);
    const oneDay = { length: 'range', range: { first: calendar.today, last: calendar.today } };
    expect(
      headlineFigures(periodReportOf(tally, oneDay, calendar), 'all', calendar.today).periodWords.change,
    ).toBe('500 more than the day before');
  });

  test('a day’s gains and cuts are drawn apart, and research is a sliver', () => {
    const { report } = screenOf(mixed);
    expect(lastDays(wordColumns(report, 'all'))).toEqual([[], [0], [700, -400]]);
    expect(lastDays(timeColumns(report, PHASES))).toEqual([[], [60], [60, 30]]);
  });

  test('a pace’s average reaches back before the period', () => {
    const { report, tally } = screenOf(
      history(
        {},
        [7, 6, 0].map((ago, index) => session('writing', ago, [100, 500, 700][index])),
      ),
    );
    expect(paceColumns(report, tally).writing.trend).toEqual([300, null, null, null, null, null, 600]);
  });

  test('the daily goal is drawn only on days up to today, in the draft’s own unit and phase', () => {
    const { source, report, calendar } = screenOf(mixed);
    const lineOn = (view, filter, changes = {}, goal = 'write') =>
      goalLineOf({ ...source.draft, goal }, view, { ...report, ...changes }, filter, calendar.today);
    expect([lineOn('words', 'all'), lineOn('revised', 'editing', {}, 'revise')]).toEqual([500, 500]);
    expect([
      lineOn('words', 'editing'),
      lineOn('words', 'all', {}, 'revise'),
      lineOn('words', 'all', { barUnit: 'week' }),
      lineOn('words', 'all', { range: { first: 0, last: calendar.today - 1 } }),
    ]).toEqual([null, null, null, null]);
  });
});

test('sessions with no time are never said to have taken 0m', () => {
  const { figures, groups } = screenOf(
    history(
      {},
      [0, 1].map((ago) => session('writing', ago, 300, 1 / 60, { timing: 'none' })),
    ),
  );
  expect(JSON.stringify(figures)).not.toMatch(/\b0m|\b1s|No sessions/);
  expect(groups.filter(({ whyEmpty }) => whyEmpty).map(({ id }) => id)).toEqual(['time', 'speed']);
});

test('with only minutes logged, Top hour asks for a start and an end', () => {
  const { figures } = screenOf(history({}, [session('writing', 0, 300, 45, { timing: 'length' })]));
  expect(figures.mostProductiveHour).toMatchObject({ value: '—', caption: 'Needs a start and an end' });
});

test('two drafts that share a day each have only their own sessions', () => {
  const drafts = [{ goal: 'revise', startedAt: new Date(at(3, 12)).toISOString(), targetWords: 900 }];
  const sessions = [...everyDay(3, 300, 3), [at(3, 15), 30, 0, { phase: 'editing', wordsRevised: 400 }]];
  const { project, manuscript, tally, calendar } = tallyCase(history({}, sessions, { drafts }));
  const reports = draftsOf(project).map((each, _, all) =>
    draftReportOf(each, all, manuscript.sessions, tally, calendar),
  );
  expect(
    reports.map(({ range, totals }) => [
      calendar.today - range.first,
      calendar.today - range.last,
      totals.all.sessions,
    ]),
  ).toEqual([
    [5, 3, 3],
    [3, 0, 1],
  ]);
});
