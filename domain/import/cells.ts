import { readCount } from '../forms/count-text';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time-units';

const DIGITS = /^\d*$/;
/** Most cells are blank, a number, a date or a time, and need no tidying. */
const TIDY = /^\d[\d:/.-]*$/;
const NOTHING = /^([-–—]+|n\/?a|#n\/a|null|none|nan|\\n)?$/i;

/** A cell's value without what spreadsheets put around it. A mark that stands for nothing gives ''. */
export function plainCell(cell = ''): string {
  if (cell === '' || TIDY.test(cell)) return cell;
  const text = cell
    .normalize('NFKC')
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .replace(/^'|^="(.*)"$/, '$1');
  return NOTHING.test(text) ? '' : text;
}

/** A title or a place, as it is written. */
export function nameCell(cell: string): string {
  return /^\s*[-–—]*\s*$/.test(cell) ? '' : cell.trim();
}

/** Accountants write −300 as (300) or 300-. */
const withLeadingSign = (text: string) => text.replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2');

export function readDecimal(text: string): number {
  const number = withLeadingSign(text).replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(number) ? Number(number) : NaN;
}

/** Null for nothing, and NaN for what is not a whole number. */
export function readWholeNumber(text: string): number | null {
  if (DIGITS.test(text)) return text === '' ? null : Number(text);
  if (/\de[+-]\d/i.test(text)) return Number.isInteger(readDecimal(text)) ? readDecimal(text) : NaN;
  return readCount(withLeadingSign(text).replace(/(\d)[.,]00?$/, '$1'));
}

const TIME_OF_DAY = /^(\d\d?)(?:[:.h]?(\d\d)(?:[:.](\d\d)([.,]\d+)?)?|h)?\s*(?:([ap])\.?\s?m?\.?)?$/i;

/** Milliseconds since midnight, or NaN. */
export function readTimeOfDay(text: string): number {
  const [, hourText, minute = '0', second = '0', fraction = '0', half] = TIME_OF_DAY.exec(text) ?? [];
  const hour = Number(hourText);
  if (Number(minute) > 59 || Number(second) > 59 || (half && hour > 12)) return NaN;
  const hours = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  const seconds = Number(second) + readDecimal(fraction);
  const time = hours * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(seconds * SECOND_MS);
  return time <= 24 * HOUR_MS ? time : NaN;
}

const UNIT_SECONDS = { hours: 3600, minutes: 60, seconds: 1 };
export type LengthUnit = keyof typeof UNIT_SECONDS;

const LONGEST_LENGTH = 40;
const AMOUNT = String.raw`(\d*[.,]?\d+)\s*`;
const WITH_UNITS = new RegExp(
  String.raw`^(?:pt)?(?:${AMOUNT}h(?:ours?|rs?)?\.?[\s,]*(?:and\s*)?)?` +
    String.raw`(?:${AMOUNT}(?:m(?:inutes?|ins?)?\.?[\s,]*|$))?(?:${AMOUNT}s(?:econds?|ecs?)?\.?)?$`,
  'i',
);
export const WITH_COLONS = /^(\d+):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?:\s*h(?:rs?)?)?$/i;

/**
 * Seconds, or NaN. A bare number is in `unit`. 1:30 is an hour and a half, unless the column is known to hold
 * minutes and seconds.
 */
export function readLength(text: string, unit: LengthUnit, minutesFirst = false): number {
  if (text.length > LONGEST_LENGTH) return NaN;
  // Only seconds reach the thousands: elsewhere 1.250 has decimals.
  const grouped = unit === 'seconds' ? readCount(text) : NaN;
  const bare = grouped || readDecimal(text);
  if (!Number.isNaN(bare)) return Math.round(bare * UNIT_SECONDS[unit]);

  const colons = WITH_COLONS.exec(text);
  const parts = (colons ?? WITH_UNITS.exec(text))?.slice(1);
  if (!parts?.some(Boolean)) return NaN;
  if (colons && minutesFirst && parts[2] === undefined) parts.unshift('0');
  const [hours = 0, minutes = 0, seconds = 0] = parts.map((part) => readDecimal(part ?? '0'));
  return Math.round(hours * 3600 + minutes * 60 + seconds);
}
