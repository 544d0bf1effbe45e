import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { emailSchema } from '@/domain/account/credentials';
import { DEFAULT_BACKEND_PORT } from '@/domain/wire/address';

export const DEFAULT_ACCOUNT_STORAGE_MB = 1024;
export const MB = 1024 * 1024;

export const SETTINGS_HELP = `  PORT                Default ${DEFAULT_BACKEND_PORT}
  HOST                Default localhost; 0.0.0.0 lets other machines in
  DATA_DIR            Default ~/.writing-statistics-tracker
  DATABASE_URL        postgres://… in place of SQLite under DATA_DIR
  SMTP_URL            smtp://… or smtps://… in place of mail files under DATA_DIR
  SUPPORT_EMAIL       Gets the support tickets, and is the sender of all mail
  TRUST_PROXY         The addresses of your reverse proxies, separated by commas
  ACCOUNT_STORAGE_MB  How much one account may store; default ${DEFAULT_ACCOUNT_STORAGE_MB}`;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number('must be a whole number from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(DEFAULT_BACKEND_PORT),
    HOST: z.string().default('localhost'),
    DATA_DIR: z
      .string()
      .default(join(homedir(), '.writing-statistics-tracker'))
      .transform((folder) => resolve(folder)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
      .optional(),
    SUPPORT_EMAIL: z
      .string()
      .refine((text) => emailSchema.safeParse(text).success, 'must be an e-mail address')
      .optional(),
    ACCOUNT_STORAGE_MB: z.coerce
      .number('must be a whole number, 1 or more')
      .int()
      .min(1)
      .default(DEFAULT_ACCOUNT_STORAGE_MB),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((entry) => proxySchema.safeParse(entry.trim()).success),
        'must be IP addresses or CIDR ranges, separated by commas',
      )
      .optional(),
  })
  .refine(({ SMTP_URL, SUPPORT_EMAIL }) => !SMTP_URL || SUPPORT_EMAIL, {
    path: ['SUPPORT_EMAIL'],
    error: 'must be set together with SMTP_URL',
  });

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. Errors name the setting but never its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join(' '));
}
