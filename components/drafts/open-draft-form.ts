import { router } from 'expo-router';

import type { DraftGoal } from '@/domain/drafts/drafts';

/** A saved draft's id, or else the project of a new one and the goal that it opens on. */
export type DraftFormParams = { id?: string; projectId?: string; goal?: DraftGoal };

export function openDraftForm(params: DraftFormParams, how: 'push' | 'replace' = 'push'): void {
  router[how]({ pathname: '/draft-form', params });
}
