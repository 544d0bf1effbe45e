import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime } from '../time-zones';
import { readDecimal, readTimeOfDay } from './cells';
import { quoted } from './problems';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as written, perhaps with a time and an offset from UTC. */
export interface Moment {
  /** The clock reading, as if it were UTC. */
  wall: number;
  hasTime: boolean;
  offset: number | null;
}

/** Of a clock reading that comes twice, the one closer to `near`. */
export function instantOf({ wall, offset }: Moment, timeZone: string, near?: number): number {
  return offset === null ? instantOfWallTime(wall, timeZone, near) : wall - offset;
}

const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const TIME = String.raw`(?<=\d{4} )\d\d?\.\d\d(?:\.\d\d)?$|\d\d?(?:h\d\d\b|:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s*[ap]\.?m\b\.?)?|\s*[ap]\.?m\b\.?)`;
const OFFSET = String.raw`(?:\s*(z|utc|gmt)(?![a-z]))?(?:\s*([+-])(\d\d?):?(\d\d)?\b)?`;
const TIME_IN_DATE = new RegExp(String.raw`(?:^|[\st_,-])(${TIME})${OFFSET}`, 'i');
const FILLERS =
  /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\b(of|the|at)\b|(?<=\d)(st|nd|rd|th)\b|\(.*\)/g;
/** As `date` prints it. The clock reading is the writer's own, so the name adds nothing. */
const ZONE_NAME = /^\s+(?!AUGUST|SEPT|OCT|SAT)[A-Z]{2,4}T\b/;

function partsOf(date: string): string[] {
  const text = date
    .toLowerCase()
    .replace(FILLERS, ' ')
    .replace(/\bsept\b/, 'sep')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d?)([a-z]{3})(\d+)$/, '$1-$2-$3');
  return text.split(/[\s,./\-–']+/).filter(Boolean);
}

const isName = (part: string) => /^[a-z]{3,}$/.test(part);

function orderOf(parts: string[], asked: DateOrder): DateOrder {
  if (/^\d{4}$/.test(parts[0]!)) return 'ymd';
  if (isName(parts[0]!)) return 'mdy';
  return isName(parts[1]!) ? 'dmy' : asked;
}

function monthNumber(part: string): string {
  const named = (['wide', 'abbreviated'] as const)
    .map((width) => enUS.match.month(part, { width }))
    .find((match) => match?.rest === '');
  return named ? String(named.value + 1) : part;
}

const wholeYear = (part: string) => (part.length === 2 ? (part < '70' ? '20' : '19') + part : part);

/** Goes through ISO text with a zone, because the library's `parse` works in local time. */
function wallOfDate(date: string, asked: DateOrder): number {
  const parts = partsOf(date);
  if (parts.length !== 3) return NaN;
  const order = orderOf(parts, asked);
  const [year = '', month = '', day = ''] = [...'ymd'].map((field) => parts[order.indexOf(field)]);
  const iso = [wholeYear(year), monthNumber(month).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return /^\d{4}-\d\d-\d\d$/.test(iso) ? parseISO(`${iso}T00:00Z`).getTime() : NaN;
}

const UNIX_TIME = /^1\d{9}(\d{3}|\.\d+)?$/;
const SPREADSHEET_DAYS = /^[2-7]\d{4}([.,]\d+)?$/;

function momentOfNumber(text: string): Moment | null {
  const number = readDecimal(text);
  if (UNIX_TIME.test(text)) {
    return { wall: number > 1e11 ? number : Math.round(number * SECOND_MS), hasTime: true, offset: 0 };
  }
  if (!SPREADSHEET_DAYS.test(text)) return null;
  const wall = SPREADSHEET_DAY_ZERO + Math.round((number * DAY_MS) / SECOND_MS) * SECOND_MS;
  return { wall, hasTime: !Number.isInteger(number), offset: null };
}

function splitOffTime(text: string): { date: string; time: RegExpExecArray | null } {
  const time = TIME_IN_DATE.exec(text);
  if (!time) return { date: text, time };
  const after = text.slice(time.index + time[0].length).replace(ZONE_NAME, '');
  return { date: `${text.slice(0, time.index)} ${after}`.trim(), time };
}

const LONGEST_DATE = 80;

/** The reader gives null for what is no date. It parses each day once, since logs repeat them. */
export function momentReader(order: DateOrder): (text: string) => Moment | null {
  const walls = new Map<string, number>();
  return (text) => {
    if (text.length > LONGEST_DATE) return null;
    const fromNumber = momentOfNumber(text);
    if (fromNumber) return fromNumber;
    const { date, time } = splitOffTime(text);
    if (!walls.has(date)) walls.set(date, wallOfDate(date, order));
    const [, clock, utc, sign, hours, minutes = 0] = time ?? [];
    const wall = walls.get(date)! + (clock ? readTimeOfDay(clock) : 0);
    const offset = sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS : null;
    return Number.isNaN(wall) ? null : { wall, hasTime: time !== null, offset: offset ?? (utc ? 0 : null) };
  };
}

/** A spreadsheet's day numbers look like word counts, so they count only under a heading that says date. */
export function looksLikeDate(text: string): boolean {
  return !SPREADSHEET_DAYS.test(text) && DATE_ORDERS.some((order) => momentReader(order)(text) !== null);
}

export function whyNoDate(text: string): string {
  if (text === '') return 'It has no date.';
  if (looksLikeDate(text)) return `${quoted(text)} has its day and month in another order than the rest.`;
  const cause = looksLikeDate(`${text.slice(0, LONGEST_DATE)} 2024`) ? 'has no year' : 'is not a date';
  return `${quoted(text)} ${cause}. Write it like 2026-03-14.`;
}

/** The date in `text`, if it is three numbers and does not start with a whole year. */
export function swappableDate(text: string): string | undefined {
  if (text.length > LONGEST_DATE || /^\d{4}/.test(text)) return undefined;
  const date = partsOf(splitOffTime(text).date).join('/');
  return /^\d\d?\/\d\d?\/(\d\d){1,2}$/.test(date) ? date : undefined;
}

/** The orders that these swappable dates leave open. With more than one, only the writer can say. */
export function possibleOrders(dates: string[]): DateOrder[] {
  const variety = (index: number) => new Set(dates.map((date) => date.split('/')[index])).size;
  // 26/03/02 and 26/03/05 are days of one month more probably than one day of two years.
  const yearMayLead = dates.every((date) => date.length <= 8) && variety(0) < variety(2);
  const readings = DATE_ORDERS.filter((order) => order !== 'ymd' || yearMayLead).map((order) => ({
    order,
    walls: dates.map((date) => wallOfDate(date, order)),
  }));
  type Reading = (typeof readings)[number];
  const readsAllOf = (a: Reading, b: Reading) =>
    b.walls.every((wall, index) => Number.isNaN(wall) || !Number.isNaN(a.walls[index]));
  const best = readings.filter((a) => !readings.some((b) => readsAllOf(b, a) && !readsAllOf(a, b)));
  const agree = best.every(({ walls }) => walls.join() === best[0]!.walls.join());
  return (agree ? best.slice(0, 1) : best).map(({ order }) => order);
}
