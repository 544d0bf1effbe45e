import { z } from 'zod';

import { ENTITLEMENT_SOURCES } from '../account/entitlement';
import { preferenceRules, type Preferences } from '../account/preferences';
import { instant } from '../field-rules';
import { timeCodec } from './times';

/** On the wire a user is flat. */
const flatPreferences = z.object({
  ...preferenceRules(),
  entitlementActive: z.boolean(),
  entitlementExpiresAt: instant('The end of the subscription').nullable(),
  trialUsed: z.boolean(),
  entitlementSource: z.enum(ENTITLEMENT_SOURCES),
  entitlementUpdatedAt: instant('The time of the subscription'),
});
const flatUser = flatPreferences.extend({
  id: z.string(),
  email: z.string(),
  createdAt: instant('The time of sign-up'),
});
const userTimes = timeCodec(flatUser.shape);

export function encodeUser({ entitlement, ...rest }: Preferences) {
  return userTimes.encode({
    ...rest,
    entitlementActive: entitlement.active,
    entitlementExpiresAt: entitlement.expiresAt,
    trialUsed: entitlement.trialUsed,
    entitlementSource: entitlement.source,
    entitlementUpdatedAt: entitlement.updatedAt,
  });
}

function nestEntitlement<Flat extends z.output<typeof flatPreferences>>(flat: Flat) {
  const {
    entitlementActive: active,
    entitlementExpiresAt: expiresAt,
    trialUsed,
    entitlementSource: source,
    entitlementUpdatedAt: updatedAt,
    ...rest
  } = flat;
  return { ...rest, entitlement: { active, expiresAt, trialUsed, source, updatedAt } };
}

export const wirePreferencesSchema = userTimes.decoding(flatPreferences).transform(nestEntitlement);
export const wireUserSchema = userTimes.decoding(flatUser).transform(nestEntitlement);

export const signInResponseSchema = z.object({ token: z.string().min(1), user: wireUserSchema });
export type SignInResponse = z.output<typeof signInResponseSchema>;
