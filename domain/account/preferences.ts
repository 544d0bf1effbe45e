import { z } from 'zod';

import { WEEK_STARTS } from '../calendar';
import { instant, wholeNumberBetween } from '../field-rules';
import { nextUpdatedAt } from '../versions';
import { mergeEntitlement, NO_ENTITLEMENT, type Entitlement } from './entitlement';

const preference = <Rule extends z.ZodType>(initial: z.output<Rule>, rule: () => Rule) => ({ initial, rule });

/**
 * The synced preferences, each with its default and its rule. Storage, the wire and the merge follow from this. Rules
 * are made on demand, so that Today does not wait for Zod.
 */
const PREFERENCES = {
  weekStart: preference('mon', () => z.enum(WEEK_STARTS, 'The week starts on mon or sun.')),
  dayEndHour: preference(0, () => wholeNumberBetween('The hour at which the day ends', 0, 6)),
  /** 0 is Sunday. */
  daysOff: preference([], () =>
    z
      .array(wholeNumberBetween('A day off', 0, 6), 'Days off must be a list of weekdays.')
      .overwrite((weekdays) => [...new Set(weekdays)].sort())
      .max(6, 'Leave at least one working day.'),
  ),
  /** For all projects together. */
  weeklyGoalHours: preference(null, () => wholeNumberBetween('The weekly goal', 1, 7 * 24).nullable()),
};

export type PreferenceName = keyof typeof PREFERENCES;
export const PREFERENCE_NAMES = Object.keys(PREFERENCES) as PreferenceName[];
export const updatedAtOf = (name: PreferenceName) => `${name}UpdatedAt` as const;

/** Each preference, and beside it the time of its last change. */
type Values = { [Name in PreferenceName]: (typeof PREFERENCES)[Name]['initial'] } & Record<
  `${PreferenceName}UpdatedAt`,
  number
>;

const UPDATED_AT = preference(0, () => instant('The time of a preference'));
const FIELDS: [string, { initial: unknown; rule: () => z.ZodType }][] = [
  ...Object.entries(PREFERENCES),
  ...PREFERENCE_NAMES.map((name): [string, typeof UPDATED_AT] => [updatedAtOf(name), UPDATED_AT]),
];

export const preferenceRules = () =>
  Object.fromEntries(FIELDS.map(([name, { initial, rule }]) => [name, rule().default(initial)])) as {
    [Name in keyof Values]: z.ZodDefault<z.ZodType<Values[Name], Values[Name]>>;
  };

/** The part of an account that its devices change. */
export type Preferences = Values & { entitlement: Entitlement };

export interface Profile extends Preferences {
  id: string;
  email: string;
  createdAt: number;
}

/** Reads stored preferences, giving its default to any that came after they were written. */
export function parsePreferences(stored: Partial<Preferences>): Preferences {
  const values = FIELDS.map(([name, { initial }]) => [
    name,
    name in stored ? stored[name as keyof Values] : initial,
  ]);
  return { ...Object.fromEntries(values), entitlement: stored.entitlement ?? NO_ENTITLEMENT };
}

export const FIRST_PREFERENCES = parsePreferences({});

/** The change that sets one preference, dated after its last one. It throws if the value breaks the rule. */
export function preferenceChange<Name extends PreferenceName>(
  current: Preferences,
  name: Name,
  value: Preferences[Name],
  now: number,
): Partial<Preferences> {
  return {
    [name]: PREFERENCES[name].rule().parse(value),
    [updatedAtOf(name)]: nextUpdatedAt(now, current[updatedAtOf(name)]),
  };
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
