/** The imaginary writer whose records sample-data.ts makes. */
import type { Phase } from '../domain/phases';
import type { Task } from '../domain/records';

type Span = readonly [low: number, high: number];

export const HABITS: Record<Phase, { minutes: Span; wordsPerHour: Span; notes: string[] }> = {
  research: {
    minutes: [25, 95],
    wordsPerHour: [0, 0],
    notes: [
      'Harbour records, 1890s. The salt tax was lifted later than I thought.',
      'How long does a cart take over the marsh at low tide?',
      'Read the lighthouse keeper’s letters. Good on weather, silent on people.',
    ],
  },
  outlining: {
    minutes: [20, 70],
    wordsPerHour: [80, 380],
    notes: [
      'Moved the wreck to the end of part one.',
      'Index cards on the floor. The middle still sags.',
      'Ines needs a reason to stay. The debt?',
    ],
  },
  writing: {
    minutes: [25, 85],
    wordsPerHour: [420, 1250],
    notes: [
      'Slow start, then the quarrel on the quay wrote itself.',
      'Stopped mid-sentence so that tomorrow is easy.',
      'All dialogue today. Come back for the room.',
      'The brother is more interesting than planned. Let him be.',
    ],
  },
  editing: {
    minutes: [25, 90],
    wordsPerHour: [-850, 220],
    notes: [
      'Cut the second dream. Nobody will miss it.',
      'Read it aloud. Too many people nod.',
      'Merged two scenes at the customs house.',
    ],
  },
};

const HOME = { placeName: 'Home', near: null };

/** A place that is listed more often is visited more often. */
export const PLACES: { placeName: string | null; near: readonly [number, number] | null }[] = [
  HOME,
  HOME,
  HOME,
  HOME,
  { placeName: 'Corner Café', near: [51.5246, -0.1187] },
  { placeName: 'Corner Café', near: null },
  { placeName: 'City library', near: [51.5299, -0.1277] },
  { placeName: 'Train', near: null },
  { placeName: null, near: [51.5074, -0.1657] },
  { placeName: null, near: null },
];

const drafting = (parts: number) => Array<Phase>(parts).fill('writing');

export const NOVEL_STAGES: { days: number; phases: Phase[] }[] = [
  { days: 14, phases: ['research', 'research', 'research', 'outlining'] },
  { days: 14, phases: ['outlining', 'outlining', 'outlining', 'research', 'writing'] },
  { days: 90, phases: [...drafting(12), 'research', 'outlining', 'editing'] },
  { days: 32, phases: [...drafting(8), 'editing', 'editing', 'editing', 'editing', 'research', 'outlining'] },
];

type PlannedTask = Pick<Task, 'title' | 'phase'> & Partial<Task> & { dueIn: number; forEssay?: boolean };

export const NOVEL_TASKS: PlannedTask[] = [
  { title: 'Tighten chapter 11', phase: 'editing', dueIn: -1, targetMinutes: 45 },
  { title: 'Draft the harbour scene', phase: 'writing', dueIn: 0, targetWords: 800 },
  { title: 'Finish the letter from Ines', phase: 'writing', dueIn: 0, targetWords: 400, done: true },
  { title: 'Read the tide tables', phase: 'research', dueIn: 0, targetMinutes: 30, forEssay: true },
  { title: 'Plan the last three chapters', phase: 'outlining', dueIn: 3, targetMinutes: 60 },
  { title: 'Read part two aloud', phase: 'editing', dueIn: 8 },
];
