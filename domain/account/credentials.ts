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

export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
