import { router } from 'expo-router';

import type { DraftGoal } from '@/domain/drafts/drafts';

/** A saved draft's id, or else the project of a new one, with the goal and target that it opens on. */
export type DraftFormParams = { id?: string; projectId?: string; goal?: DraftGoal; target?: string };

export function openDraftForm(params: DraftFormParams): void {
  router.push({ pathname: '/draft-form', params });
}
