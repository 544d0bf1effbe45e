/** Seeded sample records for the demo, the browser tests and the benchmark. Times follow this process's zone. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time-units';
import { deviceTimeZone, instantOfWallTime } from '@/domain/time-zones';

import { dateOf, isoOfDay, type Day } from '../domain/calendar';
import type { Phase } from '../domain/phases';
import type { Project, Session, Task } from '../domain/records';
import { HABITS, NOVEL_STAGES, NOVEL_TASKS, PLACES } from './sample-writer';

export interface Sample {
  projects: Project[];
  tasks: Task[];
  /** Oldest first within each project. */
  sessions: Session[];
}

type Chance = ReturnType<typeof seededChance>;

function seededChance(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  const hex = (digits: number) => Array.from({ length: digits }, () => between(0, 15).toString(16)).join('');
  return {
    between,
    happens: (likelihood: number) => next() < likelihood,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)]!,
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}

function makeProject(
  chance: Chance,
  createdAt: number,
  fields: Pick<Project, 'title'> & Partial<Project>,
): Project {
  const goals = { targetWords: null, startCount: 0, dailyGoalWords: null, deadline: null };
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

function makeSession(chance: Chance, project: Project, phase: Phase, startAt: number): Session {
  const { minutes, wordsPerHour, notes } = HABITS[phase];
  const length = chance.between(...minutes) * MINUTE_MS + chance.between(0, 59_999);
  const pausedSeconds = chance.happens(0.25) ? chance.between(40, 420) : 0;
  const endAt = startAt + length + pausedSeconds * 1000;
  const { placeName, near } = chance.pick(PLACES);
  const drift = () => chance.between(-200, 200) / 1e6;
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
    wordsAdded: Math.round((chance.between(...wordsPerHour) * length) / HOUR_MS) || 0,
    wordsCut: null,
    wordsRevised: null,
    timing: 'clock',
    countedAt: null,
    notes: chance.happens(0.45) ? chance.pick(notes) : '',
    latitude: near ? near[0] + drift() : null,
    longitude: near ? near[1] + drift() : null,
    placeName,
    timeZone: null,
    source: chance.happens(0.8) ? 'timer' : 'manual',
    updatedAt: endAt,
    deletedAt: null,
  };
}

function startOn(chance: Chance, day: Day, hours: readonly number[]): number {
  const wall = day * DAY_MS + chance.pick(hours) * HOUR_MS + chance.between(0, 55) * MINUTE_MS;
  return instantOfWallTime(wall, deviceTimeZone());
}

const MORNING = [6, 7, 7, 8, 9, 9, 9, 10, 11];
const LATER = [14, 15, 16, 19, 20, 20, 21];

/** The latest session, placed so that today is active at whatever hour the sample is made. */
function justFinished(chance: Chance, project: Project, now: number): Session {
  const session = makeSession(chance, project, 'writing', now);
  const span = session.endAt - now;
  const midnight = instantOfWallTime(dateOf(now, deviceTimeZone()) * DAY_MS, deviceTimeZone(), now);
  const startAt = Math.max(now - span - 45 * MINUTE_MS, midnight);
  return { ...session, startAt, endAt: startAt + span, updatedAt: now };
}

/** Five months of a novel through all four phases, a short essay beside it, and a few tasks. */
export function sampleNovel(now: number): Sample {
  const chance = seededChance(11);
  const today = dateOf(now, deviceTimeZone());
  const age = NOVEL_STAGES.reduce((days, stage) => days + stage.days, 0);
  const novel = makeProject(chance, now - (age + 1) * DAY_MS, {
    title: 'The Salt Road',
    targetWords: 90_000,
    startCount: 1000,
    dailyGoalWords: 750,
    deadline: isoOfDay(today + 53),
  });
  const essay = makeProject(chance, now - 20 * DAY_MS, { title: 'Essay on tides', targetWords: 4000 });

  const sessions: Session[] = [];
  let day = today - age;
  for (const { days, phases } of NOVEL_STAGES) {
    for (const end = day + days; day < end; day++) {
      if (chance.happens(0.13) && day < today - 11) continue;
      for (const hours of chance.happens(0.4) ? [MORNING, LATER] : [MORNING]) {
        sessions.push(makeSession(chance, novel, chance.pick(phases), startOn(chance, day, hours)));
      }
    }
  }
  sessions.push(justFinished(chance, novel, now));
  (['research', 'research', 'outlining', 'writing', 'research', 'writing'] as const).forEach((phase, index) =>
    sessions.push(makeSession(chance, essay, phase, startOn(chance, today - 18 + index * 3, [17]))),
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
    ...task,
  }));
  return { projects: [novel, essay], tasks, sessions };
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

/** One project with `sessionCount` sessions spread evenly over the ten years up to yesterday. */
export function sampleHistory(sessionCount: number, now: number, seed = 1): Sample {
  const chance = seededChance(seed);
  const today = dateOf(now, deviceTimeZone());
  const project = makeProject(chance, now - (HISTORY_DAYS + 1) * DAY_MS, {
    title: 'Collected works',
    targetWords: Math.min(10_000_000, 1000 + sessionCount * 280),
    dailyGoalWords: 750,
    deadline: isoOfDay(today + 365),
  });
  const hours = [...MORNING, ...LATER];
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const day = today - 1 - Math.floor((index * HISTORY_DAYS) / sessionCount);
    const session = makeSession(chance, project, chance.pick(HISTORY_PHASES), startOn(chance, day, hours));
    return { ...session, updatedAt: Math.min(session.updatedAt, now) };
  });
  return { projects: [project], tasks: [], sessions: sessions.sort((a, b) => a.startAt - b.startAt) };
}
