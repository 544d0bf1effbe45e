import { dateOf, isoOfDay } from '@/domain/calendar';
import { DAY_MS } from '@/domain/time-units';
import { deviceTimeZone } from '@/domain/time-zones';
import { seededChance } from '@/scripts/sample-chance';
import { makeProject, sampleNovel, sessionsThrough } from '@/scripts/sample-data';
import { withClosingCounts } from '@/scripts/sample-sessions';

function oneProject(now, { dueIn, ...fields }, stages, change = (session) => session) {
  const chance = seededChance(7);
  const deadline = dueIn ? isoOfDay(dateOf(now, deviceTimeZone()) + dueIn) : null;
  const project = makeProject(chance, now - 200 * DAY_MS, { ...fields, deadline });
  const sessions = withClosingCounts(
    project.startCount,
    sessionsThrough(chance, project, stages, now).map(change),
  );
  return { projects: [project], drafts: [], tasks: [], sessions };
}

/** Each takes the time now, and gives records for `openApp`. The first project is the one to look at. */
export const SAMPLE_WRITERS = {
  drafting: (now) => sampleNovel(now, null),
  rewriting: (now) => sampleNovel(now, 'write'),
  revising: (now) => sampleNovel(now, 'revise'),
  cutting: (now) => sampleNovel(now, 'cut'),
  /** Mostly Research and Editing, with no target and no words revised. */
  student: (now) =>
    oneProject(
      now,
      { title: 'Thesis: salt marsh sediments', startCount: 31_400 },
      [
        { days: 60, phases: ['research', 'research', 'research', 'research', 'editing'] },
        { days: 50, phases: [...Array(6).fill('editing'), ...Array(5).fill('research'), 'writing'] },
      ],
      (session) => ({ ...session, wordsRevised: null }),
    ),
  /** Nine sessions. */
  beginner: (now) =>
    oneProject(now, { title: 'My first novel', targetWords: 50_000, dailyGoalWords: 500, dueIn: 120 }, [
      { days: 3, phases: ['outlining'], twice: 0 },
      { days: 6, phases: ['writing'], twice: 0 },
    ]),
};
