import fc from 'fast-check';

import { PHASE_FILTERS } from '@/domain/phases';
import { periodReportOf } from '@/domain/statistics/period-report';
import { projectStatisticsOf } from '@/domain/statistics/project-statistics';
import { tallySessions } from '@/domain/statistics/tally';
import { aCalendar, logged } from '@/testing/calendar';
import { NOW, recordsOf, session } from '@/testing/hard-histories';
import { anyCase } from '@/testing/statistics-cases';

import { dailyColumns } from '../cards/daily-columns';
import { headlineFigures } from './headline-figures';
import { phaseGroups, wholeProjectGroups } from './overview-groups';

function screenOf({ project: goals, sessions, now = NOW, weekStart = 'mon' }, filter = 'all', length = '7') {
  const calendar = aCalendar(now, { weekStart });
  const tally = tallySessions(logged(sessions), aCalendar(now));
  const source = { statistics: projectStatisticsOf(tally, goals, calendar), goals, calendar, filter };
  const groups = [...phaseGroups(source), ...wholeProjectGroups(source)];
  const report = periodReportOf(tally, { length, stepsBack: 0 }, calendar);
  const tiles = Object.assign(headlineFigures(report, filter), ...groups.map(({ figures }) => figures));
  return { groups, tiles, report };
}

function history(goals, ...facts) {
  const { projects, sessions } = recordsOf(goals, facts);
  return { project: projects[0], sessions };
}

test('whatever the history, every tile is there and none shows a broken number', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASE_FILTERS), (input, filter) => {
      setTimeZone(input.timeZone);
      const tiles = Object.values(screenOf(input, filter).tiles);
      expect(tiles).toHaveLength(33 + 2 + 4);
      for (const { value, caption, change = '' } of tiles) {
        expect(`${value} | ${caption} | ${change}`).not.toMatch(
          /NaN|∞|undefined|null|[-−+]0m?(\s|$)|\b60[ms]/,
        );
        expect(value && caption).not.toBe('');
      }
    }),
  );
});

test.each([
  ['Set a target', {}, [session('writing', 0, 100)]],
  ['No sessions yet', { targetWords: 500 }, []],
  ['Target reached', { targetWords: 100 }, [session('writing', 0, 100)]],
  ['No net gain lately', { targetWords: 500 }, [session('editing', 0, -100)]],
  ['Over a century away', { targetWords: 10_000_000 }, [session('writing', 0, 1)]],
])('a missing projection says "%s"', (caption, goals, sessions) => {
  expect(screenOf(history(goals, ...sessions)).tiles.projectedFinish).toMatchObject({ value: '—', caption });
});

test('a passed deadline is named, not counted below zero', () => {
  const { tiles } = screenOf(history({ targetWords: 500, deadline: '2027-01-01' }));
  expect(tiles.daysToDeadline).toMatchObject({ value: '0', caption: 'Deadline passed' });
  expect(tiles.requiredPerDay).toMatchObject({ value: '—', caption: 'Deadline passed' });
});

describe('each phase on its own terms', () => {
  const mixed = history(
    { startCount: 1000, dailyGoalWords: 500 },
    session('writing', 8, 300, 60),
    session('research', 1, 0, 60),
    session('writing', 0, 900, 60),
    session('editing', 0, -300, 30),
  );

  test('research leads with time and habit, and has no speed rather than a speed of zero', () => {
    const { groups, tiles } = screenOf(mixed, 'research');
    expect(groups.slice(0, 2).map(({ title }) => title)).toEqual(['Time', 'Habit']);
    for (const key of ['averageWordsPerHour', 'bestDayByWords', 'periodWordsPerHour']) {
      expect(tiles[key]).toMatchObject({ value: '—', caption: 'No words logged' });
    }
  });

  test('editing leads with words cut and time, and its lowest speed is the fastest cut', () => {
    const { groups, tiles } = screenOf(mixed, 'editing');
    expect(Object.keys(groups[0].figures).slice(0, 2)).toEqual(['wordsCut', 'totalSeconds']);
    expect(tiles.worstWordsPerHour).toMatchObject({ value: '−600', caption: 'Your fastest cut' });
  });

  test('All names the start count, the net goal and the speed of Writing alone', () => {
    const { tiles } = screenOf(mixed);
    expect(tiles.totalWords.caption).toBe('1,000 at start + 900');
    expect(tiles.wordsToday.caption).toBe('Daily goal 500 net');
    expect(tiles.averageWordsPerHour.caption).toBe('600 in Writing alone');
  });

  test('the headline is compared only with a period that had sessions', () => {
    expect(screenOf(mixed).tiles.periodSeconds.change).toMatch(/^\+1h 30m on prior\s7\sdays$/);
    expect(screenOf(mixed, 'writing').tiles.periodSessions.change).toMatch(/^Same as prior/);
    expect(screenOf(mixed, 'editing').tiles.periodWords.change).toBeUndefined();
  });

  test('the headline counts the active days of the period and phase', () => {
    expect(screenOf(mixed).tiles.periodSeconds.caption).toBe('On 2 of 7 days');
    expect(screenOf(mixed, 'writing').tiles.periodSeconds.caption).toBe('On 1 of 7 days');
  });

  test('a day’s gains and cuts are drawn apart, research is a sliver, and speed has gaps', () => {
    const { report } = screenOf(mixed);
    const lastThreeDays = (measure) =>
      dailyColumns(report, 'all', measure, null)
        .columns.slice(-3)
        .map((column) => column.map(({ value }) => value));
    expect(lastThreeDays('words')).toEqual([[], [0], [900, -300]]);
    expect(lastThreeDays('minutes')).toEqual([[], [60], [60, 30]]);
    expect(lastThreeDays('speed')).toEqual([[], [], [400]]);
  });

  test('the goal line grows with the bars, and is not drawn against editing', () => {
    const guide = (filter, length) =>
      dailyColumns(screenOf(mixed, filter, length).report, filter, 'words', 500).guide;
    expect([guide('all', '30'), guide('writing', '365'), guide('editing', '30')]).toEqual([500, 3500, null]);
  });
});
