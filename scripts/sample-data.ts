/** Seeded sample records for the demo, the browser tests and the benchmark. Times follow this process's zone. */
import { dateOf, isoOfDay, wallStartOfDay } from '../domain/calendar';
import type { DraftGoal } from '../domain/drafts/drafts';
import type { Phase } from '../domain/phases';
import { PROJECT_DEFAULTS, type Draft, type Project, type Session, type Task } from '../domain/records';
import { DAY_MS, MINUTE_MS } from '../domain/time-units';
import { deviceTimeZone, instantOfWallTime } from '../domain/time-zones';
import { seededChance, type Chance } from './sample-chance';
import { anySession, timedSession, withClosingCounts } from './sample-sessions';
import {
  LATER_HOURS,
  MORNING_HOURS,
  NOVEL_STAGES,
  NOVEL_TASKS,
  SECOND_DRAFTS,
  type Stage,
} from './sample-writer';

export interface Sample {
  projects: Project[];
  drafts: Draft[];
  tasks: Task[];
  /** Oldest first within each project. */
  sessions: Session[];
}

export function makeProject(
  chance: Chance,
  createdAt: number,
  fields: Pick<Project, 'title'> & Partial<Project>,
): Project {
  const goals = {
    targetWords: null,
    startCount: 0,
    ...PROJECT_DEFAULTS,
    dailyGoalWords: null,
    deadline: null,
  };
  return {
    id: chance.id(),
    ...goals,
    status: 'active',
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    ...fields,
  };
}

/** The stages one after another, the last of them ending yesterday. No day of the last eleven is missed. */
export function sessionsThrough(chance: Chance, project: Project, stages: Stage[], now: number): Session[] {
  const timeZone = deviceTimeZone();
  const today = dateOf(now, timeZone);
  const sessions: Session[] = [];
  let day = today - daysIn(stages);
  for (const { days, phases, twice = 0.6 } of stages) {
    for (const end = day + days; day < end; day++) {
      if (chance.happens(0.13) && day < today - 11) continue;
      const sittings = chance.happens(twice)
        ? [MORNING_HOURS, LATER_HOURS]
        : [chance.pick([MORNING_HOURS, LATER_HOURS])];
      for (const hours of sittings) {
        const sitting = { phase: chance.pick(phases), day, hour: chance.pick(hours), timeZone };
        sessions.push(anySession(chance, project, sitting));
      }
    }
  }
  return sessions;
}

const daysIn = (stages: Stage[]) => stages.reduce((sum, { days }) => sum + days, 0);

/** The latest session, placed so that today is active at whatever hour the sample is made. */
function justFinished(chance: Chance, project: Project, phase: Phase, now: number): Session {
  const timeZone = deviceTimeZone();
  const day = dateOf(now, timeZone);
  const session = timedSession(chance, project, { phase, day, hour: 12, timeZone });
  const span = 40 * MINUTE_MS;
  const midnight = instantOfWallTime(wallStartOfDay(day, 0), timeZone, now);
  const startAt = Math.max(now - span - 45 * MINUTE_MS, midnight);
  const work =
    phase === 'editing'
      ? { wordsAdded: -120, wordsCut: 260, wordsRevised: 1650 }
      : { wordsAdded: 470, wordsCut: 90 };
  return { ...session, ...work, pausedSeconds: 0, startAt, endAt: startAt + span, updatedAt: now };
}

const ESSAY_PHASES = ['research', 'research', 'outlining', 'writing', 'research', 'writing'] as const;

/**
 * Five months of a novel's first draft through all four phases, a short essay beside it, and a few tasks. With a
 * `goal`, that draft is finished and a second is under way.
 */
export function sampleNovel(now: number, goal: DraftGoal | null = 'revise'): Sample {
  const chance = seededChance(191);
  const timeZone = deviceTimeZone();
  const today = dateOf(now, timeZone);
  const second = goal && { goal, ...SECOND_DRAFTS[goal] };
  const stages = second ? [...NOVEL_STAGES, second] : NOVEL_STAGES;
  const novel = makeProject(chance, now - (daysIn(stages) + 1) * DAY_MS, {
    title: 'The Salt Road',
    targetWords: second ? 72_000 : 90_000,
    startCount: 1000,
    dailyGoalWords: 750,
    deadline: isoOfDay(second ? today - second.days + 4 : today + 53),
  });
  const essay = makeProject(chance, now - 20 * DAY_MS, { title: 'Essay on tides', targetWords: 4000 });

  const work = sessionsThrough(chance, novel, stages, now);
  work.push(justFinished(chance, novel, second?.phases[0] ?? 'writing', now));
  const startedAt = second
    ? instantOfWallTime(wallStartOfDay(today - second.days, 0), timeZone, now)
    : Infinity;
  const firstDraft = work.filter(({ startAt }) => startAt < startedAt);
  const length = firstDraft.reduce((sum, { wordsAdded }) => sum + wordsAdded, novel.startCount);
  const sessions = [
    ...withClosingCounts(novel.startCount, firstDraft),
    ...withClosingCounts(goal === 'write' ? 0 : length, work.slice(firstDraft.length)),
  ];
  const drafts = (second ? [second] : []).map(({ goal, targetWords = length, dueIn }) => ({
    id: chance.id(),
    projectId: novel.id,
    goal,
    startedAt,
    startCount: 0,
    targetWords,
    deadline: isoOfDay(today + dueIn),
    dailyGoalWords: null,
    updatedAt: startedAt,
    deletedAt: null,
  }));
  const essaySessions = ESSAY_PHASES.map((phase, index) =>
    timedSession(chance, essay, { phase, day: today - 18 + index * 3, hour: 17, timeZone }),
  );

  const tasks = NOVEL_TASKS.map(({ forEssay, dueIn, done = false, ...task }) => ({
    id: chance.id(),
    projectId: (forEssay ? essay : novel).id,
    dueDate: isoOfDay(today + dueIn),
    targetWords: null,
    targetMinutes: null,
    done,
    doneAt: done ? now : null,
    updatedAt: now,
    deletedAt: null,
    createdAt: null,
    ...task,
  }));
  return { projects: [novel, essay], drafts, tasks, sessions: [...sessions, ...essaySessions] };
}

const HISTORY_DAYS = 3652;
const HISTORY_PHASES = [
  'research',
  'outlining',
  'writing',
  'writing',
  'writing',
  'editing',
  'editing',
] as const;

const ZONES_ABROAD = ['Europe/Lisbon', 'Asia/Tokyo', 'America/Denver'];

/** Each year has a month in each of two other zones, and the latest months are at home. */
function zoneOn(daysAgo: number, home: string): string {
  const [first, second] = ZONES_ABROAD.filter((zone) => zone !== home);
  const month = Math.floor((daysAgo % 365) / 30);
  return month === 4 ? first! : month === 9 ? second! : home;
}

/** One project with `sessionCount` sessions spread evenly over the ten years up to yesterday, in three zones. */
export function sampleHistory(sessionCount: number, now: number, seed = 1): Sample {
  const chance = seededChance(seed);
  const home = deviceTimeZone();
  const today = dateOf(now, home);
  const project = makeProject(chance, now - (HISTORY_DAYS + 1) * DAY_MS, {
    title: 'Collected works',
    targetWords: Math.min(10_000_000, 1000 + sessionCount * 320),
    dailyGoalWords: 750,
    deadline: isoOfDay(today + 365),
  });
  const hours = [...MORNING_HOURS, ...LATER_HOURS];
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const daysAgo = 1 + Math.floor((index * HISTORY_DAYS) / sessionCount);
    const session = anySession(chance, project, {
      phase: chance.pick(HISTORY_PHASES),
      day: today - daysAgo,
      hour: chance.pick(hours),
      timeZone: zoneOn(daysAgo, home),
    });
    return { ...session, updatedAt: Math.min(session.updatedAt, now) };
  });
  return { projects: [project], drafts: [], tasks: [], sessions: withClosingCounts(0, sessions) };
}
