import type { Phase } from '../phases';
import { SESSION_DEFAULTS } from '../records';

export function blankSession(id: string, projectId: string, phase: Phase, timeZone: string) {
  return {
    id,
    projectId,
    taskId: null,
    phase,
    pausedSeconds: 0,
    wordsStart: null,
    wordsEnd: null,
    wordsAdded: 0,
    ...SESSION_DEFAULTS,
    notes: '',
    latitude: null,
    longitude: null,
    placeName: null,
    timeZone,
  };
}
