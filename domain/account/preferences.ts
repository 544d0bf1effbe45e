import { z } from 'zod';

import { WEEK_STARTS } from '../calendar';
import { instant, wholeNumberBetween } from '../field-rules';
import { nextUpdatedAt } from '../versions';
import { mergeEntitlement, NO_ENTITLEMENT, type Entitlement } from './entitlement';

/** The synced preferences, each with its rule and its default. Storage, the wire and the merge follow from this. */
const PREFERENCES = {
  weekStart: z.enum(WEEK_STARTS, 'The week starts on mon or sun.').default('mon'),
  dayEndHour: wholeNumberBetween('The hour at which the day ends', 0, 6).default(0),
  /** 0 is Sunday. */
  daysOff: z
    .array(wholeNumberBetween('A day off', 0, 6), 'Days off must be a list of weekdays.')
    .overwrite((weekdays) => [...new Set(weekdays)].sort())
    .max(6, 'Leave at least one working day.')
    .default([]),
  /** For all projects together. */
  weeklyGoalHours: wholeNumberBetween('The weekly goal', 1, 7 * 24)
    .nullable()
    .default(null),
};

export type PreferenceName = keyof typeof PREFERENCES;
export const PREFERENCE_NAMES = Object.keys(PREFERENCES) as PreferenceName[];
export const updatedAtOf = (name: PreferenceName) => `${name}UpdatedAt` as const;
const updatedAt = instant('The time of a preference').default(0);

/** Each preference, and beside it the time of its last change. */
export const preferenceFields = {
  ...PREFERENCES,
  ...(Object.fromEntries(PREFERENCE_NAMES.map((name) => [updatedAtOf(name), updatedAt])) as Record<
    `${PreferenceName}UpdatedAt`,
    typeof updatedAt
  >),
};

/** The part of an account that its devices change. */
export type Preferences = z.output<z.ZodObject<typeof preferenceFields>> & { entitlement: Entitlement };

export interface Profile extends Preferences {
  id: string;
  email: string;
  createdAt: number;
}

const valuesSchema = z.object(preferenceFields);

/** Reads stored preferences, giving its default to any that came after they were written. */
export function parsePreferences(stored: Partial<Preferences>): Preferences {
  return { ...valuesSchema.parse(stored), entitlement: stored.entitlement ?? NO_ENTITLEMENT };
}

export const FIRST_PREFERENCES = parsePreferences({});

/** The change that sets one preference, dated after its last one. */
export function preferenceChange<Name extends PreferenceName>(
  current: Preferences,
  name: Name,
  value: Preferences[Name],
  now: number,
): Partial<Preferences> {
  return { [name]: value, [updatedAtOf(name)]: nextUpdatedAt(now, current[updatedAtOf(name)]) };
}

/** Each preference goes to whichever side changed it later. */
export function mergePreferences(stored: Preferences, incoming: Preferences): Preferences {
  const later = PREFERENCE_NAMES.filter((name) => incoming[updatedAtOf(name)] > stored[updatedAtOf(name)]);
  const taken = later.flatMap((name) => [name, updatedAtOf(name)]).map((field) => [field, incoming[field]]);
  return {
    ...parsePreferences(stored),
    ...Object.fromEntries(taken),
    entitlement: mergeEntitlement(stored.entitlement, incoming.entitlement),
  };
}
