import type { z } from 'zod';

import { firstMessage } from '../field-rules';

/** Reads a form's fields one by one, so that every mistake shows at once. */
export function fieldReader<Values>(values: Values) {
  const mistakes: Partial<Record<keyof Values, string>> = {};

  function refuse(field: keyof Values, message: string): undefined {
    mistakes[field] ??= message;
  }

  /** Undefined after a mistake. */
  function read<T>(field: keyof Values, rule: z.ZodType<T>, value: unknown = values[field]): T | undefined {
    const result = rule.safeParse(value);
    return result.success ? result.data : refuse(field, firstMessage(result.error));
  }

  return { values, mistakes, read, refuse };
}

export type FieldReader<Values> = Omit<ReturnType<typeof fieldReader<Values>>, 'mistakes'>;
