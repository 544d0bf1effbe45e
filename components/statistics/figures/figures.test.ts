import fc from 'fast-check';

import { PHASES, PHASE_FILTERS } from '@/domain/phases';
import { findingsOf } from '@/domain/statistics/findings';
import { formatRoughSpan } from '@/domain/statistics/format';
import { periodReportOf } from '@/domain/statistics/period-report';
import { projectStatisticsOf } from '@/domain/statistics/project-statistics';
import { tallySessions } from '@/domain/statistics/tally';
import { aCalendar, logged } from '@/testing/calendar';
import { HARD_RECORDS, NOW, recordsOf, session } from '@/testing/statistics/hard-histories';
import { anyCase } from '@/testing/statistics/cases';

import { goalReading } from '../cards/bar-reading';
import { paceColumns, timeColumns, wordColumns } from '../cards/daily-columns';
import { findingWording, groupName, withoutFinding } from '../cards/pace-wording';
import { headlineFigures } from './headline-figures';
import { DEADLINE_KEYS, finishGroup, hasDeadlinePlan, phaseGroups } from './overview-groups';
import { shareFigures } from './share-figures';
import { verdictWording } from './verdict-wording';

function screenOf(
  { project: goals, sessions, now = NOW, timeZone = 'America/New_York' },
  filter = 'all',
  length = '7',
) {
  const calendar = aCalendar(now, { timeZone });
  const tally = tallySessions(logged(sessions, timeZone), calendar);
  const source = { statistics: projectStatisticsOf(tally, goals, calendar), goals, calendar, filter };
  const groups = [...phaseGroups(source), finishGroup(source)];
  const report = periodReportOf(tally, { length, stepsBack: 0 }, calendar);
  const figures = Object.assign(
    headlineFigures(report, filter, calendar.today),
    shareFigures(source),
    ...groups.map((group) => group.figures),
  );
  const { headline, detail } = verdictWording(source.statistics.project, calendar.today);
  return { source, tally, groups, figures, report, verdict: `${headline}. ${detail}` };
}

const historyOf = ({ projects, sessions }) => ({ project: projects[0], sessions });
const history = (goals, ...facts) => historyOf(recordsOf(goals, facts));
const everyDay = (count, words, apart = 1, from = 1) =>
  Array.from({ length: count }, (_, index) => session('writing', from + index * apart, words));

test('whatever the history, every figure is placed once, and none is broken or a negative speed', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASE_FILTERS), (input, filter) => {
      const { source, groups, figures, verdict } = screenOf(input, filter);
      const placed = [
        ...(source.goals.targetWords === null ? [] : ['progressPercent']),
        ...(hasDeadlinePlan(source) ? DEADLINE_KEYS : []),
        ...groups.flatMap(({ lead, lines }) => [lead, ...lines.flat()]),
      ];
      expect(placed.toSorted()).toEqual(groups.flatMap((group) => Object.keys(group.figures)).toSorted());
      expect(Object.keys(figures)).toHaveLength(40 + 4);
      for (const [key, { value, caption = '', change = '' }] of Object.entries(figures)) {
        expect(`${value} | ${caption} | ${change} | ${verdict}`).not.toMatch(
          /NaN|∞|undefined|null|[-−+]0m?(\s|$)|\b60[ms]/,
        );
        if (/Per|best/.test(key)) expect(value + caption).not.toContain('−');
        if (/^best/.test(key)) expect(value).not.toMatch(/^0m?$/);
      }
    }),
  );
});

describe('the verdict', () => {
  const due = (targetWords, deadline) => ({ targetWords, deadline });

  test.each([
    [
      'About three months late. Jul 6, at your pace of the last four weeks',
      due(80_000, '2027-03-31'),
      everyDay(14, 2000, 7, 3),
    ],
    [
      'On track, to the day. Jan 15, at your pace of the last 10 days',
      due(20_000, '2027-01-15'),
      everyDay(10, 1000),
    ],
    [
      'On track, to the day. Jan 15,',
      due(20_000, '2027-01-15'),
      [...everyDay(10, 1000), session('research', 0, 0, 5)],
    ],
    ['On track, with 1 day to spare', due(20_000, '2027-01-16'), everyDay(10, 1000)],
    ['On track, about five weeks early', due(20_000, '2027-02-20'), everyDay(10, 1000)],
    ['2 days late', due(20_000, '2027-01-13'), everyDay(10, 1000)],
    ['Likely to finish Jan 15', due(20_000, null), everyDay(10, 1000)],
    ['Too soon to tell. A forecast needs 1 more day', due(20_000, '2027-01-15'), everyDay(6, 1000)],
    ['The draft has not grown in the last 10 days', due(20_000, null), everyDay(10, -5)],
    ['Deadline passed. Jan 15,', due(20_000, '2027-01-01'), everyDay(10, 1000)],
    ['Target reached. 250 words over', due(750, '2027-01-01'), everyDay(1, 1000, 1, 9)],
  ])('%s', (expected, goals, sessions) => {
    expect(screenOf(history(goals, ...sessions)).verdict.replace(/(\d+) (Jan|Jul)/, '$2 $1')).toContain(
      expected,
    );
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

  test('the figures of a deadline tomorrow agree, and none calls the finish late', () => {
    const { figures, verdict } = screenOf(history(due(1000, '2027-01-07'), session('writing', 0, 400)));
    expect(figures.todayTarget).toMatchObject({ value: '500', caption: '400 so far', met: false });
    expect(figures.requiredPerDay).toMatchObject({
      value: '300',
      caption: 'More today, and on each day after',
    });
    expect(figures.projectedFinish.caption).toBe('At 400 words a day');
    expect(verdict).toMatch(/^Too soon/);
  });

  test('a passed deadline is named, unless the target was reached', () => {
    const shown = (...sessions) =>
      JSON.stringify(screenOf(history(due(500, '2027-01-01'), ...sessions)).figures);
    expect(shown()).toContain('"value":"0","caption":"Deadline passed"');
    expect(shown(session('writing', 9, 500))).not.toContain('Deadline passed');
  });

  test.each([
    ['Set a target', {}, [session('writing', 0, 100)]],
    ['No sessions yet', { targetWords: 500 }, []],
    ['Target reached', { targetWords: 100 }, [session('writing', 0, 100)]],
    ['No net gain lately', { targetWords: 500 }, [session('editing', 0, -100)]],
    ['Over a century away', { targetWords: 10_000_000 }, [session('writing', 0, 1)]],
  ])('a missing projection says "%s"', (caption, goals, sessions) => {
    expect(screenOf(history(goals, ...sessions)).figures.projectedFinish).toMatchObject({
      value: '—',
      caption,
    });
  });
});

test('in a month of cuts the records are cuts, and a session of 0 words wins nothing', () => {
  const { figures, groups } = screenOf(
    history(
      {},
      session('editing', 2, -900, 60),
      session('editing', 1, -400, 20),
      session('editing', 0, 0, 40),
    ),
  );
  expect(groups[0].lead).toBe('wordsCut');
  expect(figures).toMatchObject({
    bestDayByWords: { label: 'Biggest cut', value: '900' },
    worstWordsPerHour: { label: 'Fastest cut', value: '1,200' },
    bestWordsPerHour: { value: '—' },
    averageWordsPerHour: { label: 'Net cut an hour', value: '650' },
    periodWordsPerHour: { label: 'Net cut an hour', value: '650' },
  });
});

test('sessions with no time keep their days and words, and are never said to have taken 0m', () => {
  const { figures } = screenOf(historyOf(HARD_RECORDS['no times']()));
  expect(JSON.stringify(figures)).not.toMatch(/\b0m|\b1s|No sessions/);
  expect(figures.currentStreak).toMatchObject({ value: '4 days', caption: 'Including today' });
  expect(figures.totalSeconds).toMatchObject({ value: '—', caption: 'No time logged' });
});

describe('each phase on its own terms', () => {
  const mixed = history(
    { startCount: 1000, dailyGoalWords: 500 },
    session('writing', 13, 300, 60),
    session('research', 1, 0, 60),
    session('writing', 0, 700, 60),
    { ...session('editing', 0, -400, 30), wordsRevised: 1500 },
  );
  const lastDays = ({ columns }, count = 3) =>
    columns.slice(-count).map((column) => column.map(({ value }) => value));

  test('research leads with time and habit, and has no speed rather than a speed of zero', () => {
    const { groups, figures } = screenOf(mixed, 'research');
    expect(groups.slice(0, 2).map(({ title }) => title)).toEqual(['Time', 'Habit']);
    for (const key of ['averageWordsPerHour', 'bestDayByWords', 'periodWordsPerHour']) {
      expect(figures[key]).toMatchObject({ value: '—', caption: 'No words logged' });
    }
  });

  test('editing leads with words revised', () => {
    const { groups } = screenOf(mixed, 'editing');
    expect([0, 2].map((index) => groups[index].figures[groups[index].lead].value)).toEqual([
      '1,500',
      '3,000',
    ]);
  });

  test('All names the start count, the net goal and the speed of Writing alone', () => {
    const { figures } = screenOf(mixed);
    expect(figures.totalWords.caption).toBe('1,000 at start + 600');
    expect(figures.wordsToday.caption).toBe('Daily goal 500 net');
    expect(figures.averageWordsPerHour.caption).toBe('500 in Writing alone');
  });

  test('the headline is compared only with a period that the project spanned', () => {
    expect(screenOf(mixed).figures.periodSeconds.change).toMatch(/^\+1h 30m on prior\s7\sdays$/);
    expect(screenOf(mixed, 'writing').figures.periodSessions.change).toMatch(/^Same as prior/);
    expect(screenOf(mixed, 'all', 'week').figures.periodWords.change).toMatch(
      /^\+300 on this point last\sweek$/,
    );
    expect(screenOf(mixed, 'all', 'month').figures.periodWords.change).toBeUndefined();
  });

  test('the headline counts the active days among those that have come', () => {
    expect(screenOf(mixed).figures.periodSeconds.caption).toBe('On 2 of 7 days');
    expect(screenOf(mixed, 'writing', 'month').figures.periodSeconds.caption).toBe('On 1 of 6 days');
  });

  test('a day’s gains and cuts are drawn apart, and research is a sliver', () => {
    const { report } = screenOf(mixed);
    expect(lastDays(wordColumns(report, 'all', null))).toEqual([[], [0], [700, -400]]);
    expect(lastDays(timeColumns(report, PHASES, 'all'))).toEqual([[], [60], [60, 30]]);
  });

  test('each phase has its own pace, and an average that reaches back before the period', () => {
    const { report, tally } = screenOf(
      history({}, ...mixed.sessions, session('writing', 7, 100, 60), session('writing', 6, 500, 60)),
    );
    const [research, , writing, editing] = PHASES.map((phase) =>
      paceColumns(report, phase, tally.phases[phase].days),
    );
    expect([research, writing, editing].map((data) => lastDays(data, 2))).toEqual([
      [[60], []],
      [[], [700]],
      [[], [3000]],
    ]);
    expect(writing.trend).toEqual([300, null, null, null, null, null, 600]);
  });

  test.each(['all', 'writing'])(
    'under %s, a day of +700 and −400 is shown to miss a goal of 500',
    (filter) => {
      const { report } = screenOf(mixed, filter);
      const { columns, marks } = wordColumns(report, filter, 500);
      expect(marks.at(-1)).toBe(300);
      expect(columns.at(-1).slice(0, 2)).toEqual([
        { phase: 'writing', value: 300 },
        { phase: 'writing', value: 400, faded: true },
      ]);
      expect(goalReading(report.bars.at(-1), 500, report.range.last + 1)).toBe('Goal missed by 200');
    },
  );

  test('the goal line grows with the bars, and is not drawn against editing', () => {
    const guide = (filter, length) => wordColumns(screenOf(mixed, filter, length).report, filter, 500).guide;
    expect([guide('all', '30'), guide('writing', '365'), guide('editing', '30')]).toEqual([
      500,
      3500,
      undefined,
    ]);
  });
});

describe('findings', () => {
  const finding = {
    phase: 'writing',
    kind: 'netWords',
    factor: 'timeOfDay',
    group: 'morning',
    sessions: 104,
  };
  const say = (pace, restPace, rest) =>
    Object.values(findingWording({ ...finding, pace, restPace, ratio: pace / restPace, ...rest })).join('. ');

  test('each states both paces and the number of sessions', () => {
    expect(say(980, 710)).toBe(
      'You draft 38% faster in the morning. 980 words an hour against 710, over 104 sessions',
    );
    expect(
      say(30, 75, { phase: 'research', kind: 'sessionMinutes', factor: 'dayType', group: 'weekend' }),
    ).toBe(
      'Your research sessions are 60% shorter at weekends. 30m a session against 1h 15m, over 104 sessions',
    );
  });

  test('a place keeps its name, whatever it is', () => {
    expect(say(640, 880, { factor: 'place', group: 'night' })).toMatch(/^You draft 27% slower at “night”/);
    expect(groupName('place', 'constructor')).toBe('constructor');
  });

  test('with none, it says whether there is no difference or too little to go on', () => {
    expect(withoutFinding(findingsOf(screenOf(history({})).tally).all.outcomes)).toMatch(
      /^Too little to go on/,
    );
    expect(
      withoutFinding({ timeOfDay: 'noClearDifference', dayType: 'noClearDifference', place: 'tooLittle' }),
    ).toBe('No clear difference by time of day or at weekends. Too little to go on yet by place.');
  });
});
