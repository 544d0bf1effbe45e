import type { ZodType } from 'zod';

/** A form's messages by field, as the screen would place them. */
export function mistakesIn(form: ZodType, values: object): Record<string, string> {
  const issues = form.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join('.'), message]));
}
