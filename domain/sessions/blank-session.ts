import type { Phase } from '../phases';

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
    wordsCut: null,
    wordsRevised: null,
    timing: 'clock' as const,
    countedAt: null,
    notes: '',
    latitude: null,
    longitude: null,
    placeName: null,
    timeZone,
  };
}
