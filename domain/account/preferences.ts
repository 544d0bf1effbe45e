import type { WeekStart } from '../calendar';
import { mergeEntitlement, NO_ENTITLEMENT, type Entitlement } from './entitlement';

/** The part of an account that its devices change. */
export interface Preferences {
  weekStart: WeekStart;
  weekStartUpdatedAt: number;
  entitlement: Entitlement;
}

export interface Profile extends Preferences {
  id: string;
  email: string;
  createdAt: number;
}

export const FIRST_PREFERENCES: Preferences = {
  weekStart: 'mon',
  weekStartUpdatedAt: 0,
  entitlement: NO_ENTITLEMENT,
};

export function mergePreferences(stored: Preferences, incoming: Preferences): Preferences {
  const { weekStart, weekStartUpdatedAt } =
    incoming.weekStartUpdatedAt > stored.weekStartUpdatedAt ? incoming : stored;
  return {
    weekStart,
    weekStartUpdatedAt,
    entitlement: mergeEntitlement(stored.entitlement, incoming.entitlement),
  };
}
