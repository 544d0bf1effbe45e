/** The imaginary writer whose records sample-data.ts makes. */
import type { DraftGoal } from '../domain/drafts/drafts';
import type { Phase } from '../domain/phases';
import type { Task } from '../domain/records';

type Span = readonly [low: number, high: number];

interface Habit {
  minutes: Span;
  addedPerHour: Span;
  cutPerHour: Span;
  revisedPerHour?: Span;
  notes: string[];
}

export const HABITS: Record<Phase, Habit> = {
  research: {
    minutes: [25, 95],
    addedPerHour: [0, 0],
    cutPerHour: [0, 0],
    notes: [
      'Harbour records, 1890s. The salt tax was lifted later than I thought.',
      'How long does a cart take over the marsh at low tide?',
      'Read the lighthouse keeper’s letters. Good on weather, silent on people.',
    ],
  },
  outlining: {
    minutes: [20, 70],
    addedPerHour: [80, 380],
    cutPerHour: [0, 0],
    notes: [
      'Moved the wreck to the end of part one.',
      'Index cards on the floor. The middle still sags.',
      'Ines needs a reason to stay. The debt?',
    ],
  },
  writing: {
    minutes: [22, 96],
    addedPerHour: [480, 980],
    cutPerHour: [10, 110],
    notes: [
      'Slow start, then the quarrel on the quay wrote itself.',
      'Stopped mid-sentence so that tomorrow is easy.',
      'All dialogue today. Come back for the room.',
      'The brother is more interesting than planned. Let him be.',
    ],
  },
  editing: {
    minutes: [25, 90],
    addedPerHour: [90, 380],
    cutPerHour: [150, 640],
    revisedPerHour: [1700, 3100],
    notes: [
      'Cut the second dream. Nobody will miss it.',
      'Read it aloud. Too many people nod.',
      'Merged two scenes at the customs house.',
    ],
  },
};

/** What works for this writer, and so what the findings should find. */
export function paceFactor(phase: Phase, hour: number, placeName: string | null): number {
  if (phase === 'writing') return (hour < 11 ? 1.35 : 1) * (placeName === 'Train' ? 0.65 : 1);
  return phase === 'editing' && placeName === 'City library' ? 1.55 : 1;
}

export const MORNING_HOURS = [6, 7, 7, 8, 9, 9, 9, 10];
export const LATER_HOURS = [13, 14, 15, 16, 19, 20, 20, 21, 22];

const HOME = { placeName: 'Home', near: null };

/** A place that is listed more often is visited more often. */
export const PLACES: { placeName: string | null; near: readonly [number, number] | null }[] = [
  HOME,
  HOME,
  HOME,
  HOME,
  HOME,
  { placeName: 'Corner Café', near: [51.5246, -0.1187] },
  { placeName: 'Corner Café', near: null },
  { placeName: 'City library', near: [51.5299, -0.1277] },
  { placeName: 'City library', near: null },
  { placeName: 'City library', near: null },
  { placeName: 'Train', near: null },
  { placeName: 'Train', near: null },
  { placeName: null, near: [51.5074, -0.1657] },
  { placeName: null, near: null },
];

const parts = (count: number, phase: Phase) => Array<Phase>(count).fill(phase);

export interface Stage {
  days: number;
  /** One that is listed more often is worked more often. */
  phases: Phase[];
  /** How likely a day is to have two sessions. */
  twice?: number;
}

export const NOVEL_STAGES: Stage[] = [
  { days: 14, phases: [...parts(3, 'research'), 'outlining'] },
  { days: 14, phases: [...parts(3, 'outlining'), 'research', 'writing'] },
  { days: 77, phases: [...parts(12, 'writing'), ...parts(2, 'editing'), 'research', 'outlining'] },
  { days: 35, phases: [...parts(12, 'writing'), ...parts(4, 'editing'), 'research'] },
];

const REWORKING = {
  days: 30,
  phases: [...parts(8, 'editing'), 'writing', 'research'],
  twice: 0,
} satisfies Stage;

/** Without a target, the whole manuscript is worked through. */
export const SECOND_DRAFTS: Record<DraftGoal, Stage & { dueIn: number; targetWords?: number }> = {
  write: {
    days: 30,
    phases: [...parts(8, 'writing'), 'outlining', 'editing'],
    dueIn: 60,
    targetWords: 80_000,
  },
  revise: { ...REWORKING, dueIn: 18 },
  cut: { ...REWORKING, phases: parts(1, 'editing'), dueIn: 30, targetWords: 66_000 },
};

type PlannedTask = Pick<Task, 'title' | 'phase'> & Partial<Task> & { dueIn: number; forEssay?: boolean };

export const NOVEL_TASKS: PlannedTask[] = [
  { title: 'Tighten chapter 11', phase: 'editing', dueIn: -1, targetMinutes: 45 },
  { title: 'Draft the harbour scene', phase: 'writing', dueIn: 0, targetWords: 800 },
  { title: 'Finish the letter from Ines', phase: 'writing', dueIn: 0, targetWords: 400, done: true },
  { title: 'Read the tide tables', phase: 'research', dueIn: 0, targetMinutes: 30, forEssay: true },
  { title: 'Plan the last three chapters', phase: 'outlining', dueIn: 3, targetMinutes: 60 },
  { title: 'Read part two aloud', phase: 'editing', dueIn: 8 },
];
