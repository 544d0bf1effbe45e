import { z } from 'zod';

import { formatNumber } from '../format';

const PLAIN = /^\d+$/;
const GROUPED = /^[1-9]\d{0,2}([,.' ])\d{3}(\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(,\d\d)+,\d{3}$/;

/** The zero of Arabic, Persian, Devanagari, Bengali and full-width digits, which those keyboards type. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Reads a whole number as people type or paste it. Gives null for nothing, and NaN when it cannot be sure. */
export function readCount(typed: string): number | null {
  const text = typed
    .replace(/\s/g, ' ')
    .replace(/，/g, ',')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\u061C]/g, '')
    .replace(/[’‘\u066C]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/[^ -~]/g, westernDigit)
    .trim();
  if (text === '') return null;
  const digits = text.replace(/^[+-] ?| ?words?$/gi, '');
  if (![PLAIN, GROUPED, GROUPED_IN_LAKHS].some((form) => form.test(digits))) return NaN;
  const size = Number(digits.replace(/\D/g, ''));
  return text.startsWith('-') ? 0 - size : size;
}

/** A count as typed into a field: a number, or null when left blank. */
export const countText = z.string().transform((typed, context) => {
  const count = readCount(typed);
  if (Number.isNaN(count)) context.addIssue('Enter a whole number in digits, such as 25 or 1600.');
  return count;
});

export const countTextOrZero = countText.transform((count) => count ?? 0);

/** Grouped as the device's locale does it, unless that could not be read back. */
export function textOfCount(count: number | null): string {
  if (count === null) return '';
  const grouped = formatNumber(count);
  return readCount(grouped) === count ? grouped : String(count);
}
