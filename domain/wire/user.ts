import { z } from 'zod';

import { ENTITLEMENT_SOURCES } from '../account/entitlement';
import type { Preferences, Profile } from '../account/preferences';
import { WEEK_STARTS } from '../calendar';
import { instant } from '../field-rules';
import { fromWire } from './times';

const preferenceFields = z.object({
  weekStart: z.enum(WEEK_STARTS, 'The week starts on mon or sun.'),
  weekStartUpdatedAt: instant('The time of the week start'),
  entitlementActive: z.boolean(),
  entitlementExpiresAt: instant('The end of the subscription').nullable(),
  trialUsed: z.boolean(),
  entitlementSource: z.enum(ENTITLEMENT_SOURCES),
  entitlementUpdatedAt: instant('The time of the subscription'),
});
type FlatPreferences = z.output<typeof preferenceFields>;

/** On the wire a user is flat. */
export function flattenUser<User extends Preferences>({ entitlement, ...rest }: User) {
  return {
    ...rest,
    entitlementActive: entitlement.active,
    entitlementExpiresAt: entitlement.expiresAt,
    trialUsed: entitlement.trialUsed,
    entitlementSource: entitlement.source,
    entitlementUpdatedAt: entitlement.updatedAt,
  };
}

function nestPreferences(flat: FlatPreferences): Preferences {
  return {
    weekStart: flat.weekStart,
    weekStartUpdatedAt: flat.weekStartUpdatedAt,
    entitlement: {
      active: flat.entitlementActive,
      expiresAt: flat.entitlementExpiresAt,
      trialUsed: flat.trialUsed,
      source: flat.entitlementSource,
      updatedAt: flat.entitlementUpdatedAt,
    },
  };
}

export const wirePreferencesSchema = fromWire(preferenceFields).transform(nestPreferences);

export const wireUserSchema = fromWire(
  preferenceFields.extend({ id: z.string(), email: z.string(), createdAt: instant('The time of sign-up') }),
).transform(({ id, email, createdAt, ...flat }): Profile => ({
  id,
  email,
  createdAt,
  ...nestPreferences(flat),
}));

export const signInResponseSchema = z.object({ token: z.string().min(1), user: wireUserSchema });
export type SignInResponse = z.output<typeof signInResponseSchema>;
