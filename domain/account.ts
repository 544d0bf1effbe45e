import { z } from 'zod';

import type { WeekStart } from './calendar';
import { mergeEntitlement, NO_ENTITLEMENT, type Entitlement } from './entitlement';
import { characterCount } from './field-rules';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 30;

const NOT_AN_ADDRESS = 'Enter an e-mail address such as name@example.com.';

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address can have at most 254 characters.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: NOT_AN_ADDRESS }))
  .refine((address) => /@.+\./.test(address), NOT_AN_ADDRESS);

const passwordSchema = z
  .string('Enter a password.')
  .refine((text) => characterCount(text) >= 8, 'A password needs at least 8 characters.')
  .refine((text) => characterCount(text) <= 256, 'A password can have at most 256 characters.');

const NOT_A_CODE = `Enter the ${RESET_CODE_DIGITS}-digit code from the e-mail.`;
const resetCodeSchema = z
  .string(NOT_A_CODE)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), NOT_A_CODE);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export const forgotPasswordSchema = credentialsSchema.pick({ email: true });
export const passwordResetSchema = credentialsSchema.extend({ code: resetCodeSchema });
export const accountDeletionSchema = credentialsSchema.pick({ password: true });

export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;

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
