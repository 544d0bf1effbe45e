import { z } from 'zod';

import { ACCOUNT_STATES } from '@/domain/account/credentials';
import { refusalSchema } from '@/domain/wire/sync';
import { signInResponseSchema } from '@/domain/wire/user';

// Strict, so that some network's "200 OK" page is never taken for a deleted account or a changed password.
export const emptyResponse = z.literal('').transform((): void => undefined);
export const userResponse = signInResponseSchema.pick({ user: true }).transform(({ user }) => user);
export const stateResponse = z.object({ state: z.enum(ACCOUNT_STATES) }).transform(({ state }) => state);
export const ticketResponse = z.object({ ticketId: z.string() });
export const errorResponse = z.object({ message: z.string(), refused: z.array(refusalSchema).default([]) });
