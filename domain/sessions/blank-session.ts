import type { Phase } from '../phases';
import { SESSION_DEFAULTS, type Session } from '../records';

export type Words = Pick<Session, 'wordsStart' | 'wordsEnd' | 'wordsAdded' | 'wordsCut' | 'countJumped'>;

export const NO_WORDS: Words = {
  wordsStart: null,
  wordsEnd: null,
  wordsAdded: 0,
  wordsCut: null,
  countJumped: false,
};

export function blankSession(id: string, projectId: string, phase: Phase, timeZone: string) {
  return {
    id,
    projectId,
    taskId: null,
    phase,
    pausedSeconds: 0,
    ...NO_WORDS,
    ...SESSION_DEFAULTS,
    notes: '',
    latitude: null,
    longitude: null,
    placeName: null,
    timeZone,
  };
}
