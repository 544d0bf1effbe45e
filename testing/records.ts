import { randomUUID } from 'node:crypto';

import {
  PROJECT_DEFAULTS,
  SESSION_DEFAULTS,
  type Draft,
  type Project,
  type Session,
  type Task,
} from '@/domain/records';

const MORNING = Date.parse('2027-01-06T09:00:00Z');
const changeTimes = { updatedAt: MORNING, deletedAt: null };

export const aProject = (fields: Partial<Project> = {}): Project => ({
  id: randomUUID(),
  title: 'Novel',
  targetWords: 80_000,
  startCount: 1000,
  ...PROJECT_DEFAULTS,
  dailyGoalWords: null,
  deadline: null,
  status: 'active',
  createdAt: MORNING,
  ...changeTimes,
  ...fields,
});

export const aDraft = (project: { id: string }, fields: Partial<Draft> = {}): Draft => ({
  id: randomUUID(),
  projectId: project.id,
  goal: 'write',
  startedAt: MORNING,
  startCount: 0,
  targetWords: 80_000,
  deadline: null,
  dailyGoalWords: null,
  ...changeTimes,
  ...fields,
});

export const aTask = (project: { id: string }, fields: Partial<Task> = {}): Task => ({
  id: randomUUID(),
  projectId: project.id,
  title: 'Draft the harbour scene',
  phase: 'writing',
  dueDate: '2027-01-06',
  targetWords: null,
  targetMinutes: null,
  done: false,
  doneAt: null,
  createdAt: null,
  ...changeTimes,
  ...fields,
});

export const aSession = (project: { id: string }, fields: Partial<Session> = {}): Session => ({
  id: randomUUID(),
  projectId: project.id,
  taskId: null,
  phase: 'writing',
  startAt: MORNING,
  endAt: (fields.startAt ?? MORNING) + 30 * 60_000,
  pausedSeconds: 0,
  wordsStart: null,
  wordsEnd: null,
  wordsAdded: 600,
  ...SESSION_DEFAULTS,
  notes: '',
  latitude: null,
  longitude: null,
  placeName: null,
  timeZone: null,
  source: 'manual',
  ...changeTimes,
  ...fields,
});
