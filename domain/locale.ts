import { DAY_MS, HOUR_MS } from './time-units';

/**
 * All that the device's locale decides. Names, the calendar and digits are the app's own, since its sentences
 * are English and its months Gregorian. Each habit is read from a sample, as Hermes ignores some `Intl` options.
 */
function readHabits() {
  const sample = (options: Intl.DateTimeFormatOptions, wall: number) =>
    new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }).format(wall);
  const thirteen = new Intl.NumberFormat().format(13);
  const numberLocale = thirteen === '13' ? undefined : 'en';
  return {
    wholeNumber: new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 0 }),
    twoDecimals: new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 2 }),
    monthFirst: sample({ day: 'numeric', month: 'short' }, 19 * DAY_MS).startsWith('Jan'),
    twelveHours: !sample({ hour: 'numeric' }, 13 * HOUR_MS).includes(thirteen),
  };
}

let habits: ReturnType<typeof readHabits> | undefined;

/** Formatters are slow to build on a phone, so this is done once, when first needed. */
export function localeHabits() {
  return (habits ??= readHabits());
}
