import { z } from 'zod';

import { EARLIEST_DATE, LATEST_DATE } from './calendar';
import { formatNumber } from './format';

// zod would compile its parsers with `eval`, which the web app's content policy forbids and Hermes runs slowly.
z.config({ jitless: true });

/** NUL truncates text in SQLite and fails in PostgreSQL; half a surrogate pair has no UTF-8 form. */
function storable(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

/** Counts an emoji as one character, not as its two UTF-16 units. */
export function characterCount(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

export function limitedText(label: string, max: number) {
  return z
    .string(`${label} must be text.`)
    .overwrite(storable)
    .refine(
      (text) => characterCount(text) <= max,
      `${label} can have at most ${formatNumber(max)} characters.`,
    );
}

export function requiredText(label: string, max: number) {
  return z
    .string(`${label} must be text.`)
    .overwrite((text) => storable(text).trim())
    .min(1, `${label} is required.`)
    .pipe(limitedText(label, max));
}

export function wholeNumberBetween(label: string, min: number, max: number) {
  const outside = `${label} must be between ${formatNumber(min)} and ${formatNumber(max)}.`;
  return z
    .number(`${label} must be a number.`)
    .min(min, outside)
    .max(max, outside)
    .refine(Number.isInteger, `${label} must be a whole number.`);
}

const outsideYears = (label: string) => `${label} must be between the years 1970 and 2199.`;

const instants = z.registry();

/** Milliseconds since 1970, UTC. */
export function instant(label: string) {
  return z
    .int(`${label} must be a date and time.`)
    .min(Date.parse(EARLIEST_DATE), outsideYears(label))
    .max(Date.parse(`${LATEST_DATE}T23:59:59.999Z`), outsideYears(label))
    .register(instants);
}

/** Whether a field was declared with `instant`, optional or not. */
export function isInstant(field: z.ZodType): boolean {
  return 'innerType' in field.def ? isInstant(field.def.innerType as z.ZodType) : instants.has(field);
}

export function calendarDate(label: string) {
  return z.iso
    .date(`${label} must be a date.`)
    .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, outsideYears(label));
}

export function firstMessage(error: z.ZodError): string {
  return error.issues[0]?.message ?? error.message;
}
