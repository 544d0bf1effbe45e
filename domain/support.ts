import { z } from 'zod';

import { characterCount, limitedText, requiredText } from './field-rules';

export const SUPPORT_CATEGORIES = ['problem', 'suggestion', 'other'] as const;
export type SupportCategory = (typeof SUPPORT_CATEGORIES)[number];
const MOST_MESSAGE_CHARACTERS = 2000;
export const MOST_DEVICE_CHARACTERS = 300;

export const supportFormSchema = z.object({
  category: z.enum(SUPPORT_CATEGORIES, 'Choose a category.'),
  body: requiredText('The message', MOST_MESSAGE_CHARACTERS).refine(
    (text) => characterCount(text) >= 10,
    'The message needs at least 10 characters.',
  ),
  includeDiagnostics: z.boolean('Say whether to attach the device and app version.'),
});

const diagnosticsSchema = z.object({
  device: limitedText('The device', MOST_DEVICE_CHARACTERS),
  appVersion: limitedText('The app version', 64),
});

export const supportRequestSchema = supportFormSchema.extend({
  id: z.guid('The id must be a UUID.'),
  diagnostics: diagnosticsSchema.nullish(),
});

export type SupportForm = z.output<typeof supportFormSchema>;
export type Diagnostics = z.output<typeof diagnosticsSchema>;
export type SupportRequest = z.output<typeof supportRequestSchema>;

export interface SupportMessage extends SupportRequest {
  status: 'queued' | 'sent' | 'failed';
  ticketId: string | null;
  /** Why the server refused a failed message. */
  reason: string | null;
  createdAt: number;
}
