import { z } from 'zod';

import { characterCount } from '../field-rules';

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

/** A device's own secret, by which the server knows that it has signed in to an account before. */
export const deviceKeySchema = z.object({
  deviceKey: z.guid('The device key must be a UUID.').optional(),
});

export const accountStateRequestSchema = z.object({ userId: z.guid('The user id must be a UUID.') });
/**
 * `unknown`: the server has neither the account nor a record of its deletion, so it has lost it.
 * `successorDeleted`: it was lost, and the account into which a device brought its history has been deleted.
 */
export const ACCOUNT_STATES = ['exists', 'deleted', 'unknown', 'successorDeleted'] as const;
export const isLost = (state: AccountState) => state === 'unknown' || state === 'successorDeleted';

export type AccountState = (typeof ACCOUNT_STATES)[number];
export type FromDevice<Body = object> = Body & z.output<typeof deviceKeySchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
