import { clockIn } from '@/testing/statistics/naive-statistics';
import { imitatePhoneIntl } from '@/testing/phone/intl';
import { AWKWARD_TIMES } from '@/testing/statistics/cases';

import { dayOf, isoOfDay } from './calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time-units';
import { instantOfWallTime, isKnownZone, wallTime } from './time-zones';

// The process stays in UTC throughout: no answer may come from `Date`'s local time.
const TIMES = [...AWKWARD_TIMES, ['America/Boa_Vista', '2000-10-08T04:00Z']];

test.each(TIMES)('in %s around %s, the day and the clock are those that Intl gives', (timeZone, time) => {
  const read = clockIn(timeZone);
  const centre = Date.parse(time);
  const steps = Array.from({ length: 960 }, (_, index) => centre - 2 * DAY_MS + index * 15 * MINUTE_MS);
  for (const instant of [centre - MINUTE_MS, ...steps]) {
    const { date, time } = read(instant);
    expect(isoOfDay(dayOf(instant, { timeZone, dayEndHour: 0 }))).toBe(date);
    expect(wallTime(instant, timeZone)).toBe(Date.parse(`${date}T${time}Z`));
    expect(instantOfWallTime(wallTime(instant, timeZone), timeZone, instant)).toBe(instant);
  }
});

test('a clock time that is skipped lands after the gap', () => {
  expect(instantOfWallTime(Date.parse('2026-03-29T02:30Z'), 'Europe/Berlin')).toBe(
    Date.parse('2026-03-29T03:30+02:00'),
  );
});

test('before the day’s end it is still the day before', () => {
  const dateAt = (time) => isoOfDay(dayOf(Date.parse(time), { timeZone: 'Europe/Berlin', dayEndHour: 3 }));
  expect(['2027-01-07T02:59+01:00', '2027-01-07T03:00+01:00'].map(dateAt)).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

test('a name that is no zone is not known', () => {
  expect(['Asia/Tokyo', 'Mars/Olympus', '', null].map(isKnownZone)).toEqual([true, false, false, false]);
});

describe('on a phone', () => {
  const NOON = Date.parse('2027-01-06T12:00Z');
  /** With nothing remembered from other tests. */
  function start(phone) {
    imitatePhoneIntl(phone);
    jest.resetModules();
    return jest.requireActual('./time-zones');
  }
  afterEach(() => jest.restoreAllMocks());

  test('a time typed in Tokyo after New York is Tokyo’s, though Date is still in New York', () => {
    setTimeZone('America/New_York');
    const phone = { zone: 'America/New_York' };
    const zones = start(phone);
    const typed = () => zones.instantOfWallTime(Date.parse('2027-01-06T09:00Z'), zones.deviceTimeZone());
    expect(typed()).toBe(Date.parse('2027-01-06T09:00-05:00'));
    phone.zone = 'Asia/Tokyo';
    expect(typed()).toBe(Date.parse('2027-01-06T09:00+09:00'));
  });

  test.each([{ hourCycle: 'h12' }, { hourCycle: 'h24' }, { calendar: 'buddhist' }, { calendar: 'persian' }])(
    'offsets are right at every hour under %j',
    (settings) => {
      const zones = start({ zone: 'UTC', ...settings });
      // The clock is read at midnight UTC, so these show it every hour of the day, on three days.
      for (let hours = -12; hours <= 14; hours++) {
        const zone = `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
        expect(zones.zoneOffsetMs(NOON, zone)).toBe(hours * HOUR_MS);
      }
    },
  );

  test('a zone is found under its other name', () => {
    const zones = start({ zone: 'UTC', listedZones: ['Asia/Calcutta', 'Europe/Kyiv'] });
    expect(['Asia/Kolkata', 'Europe/Kiev'].map((zone) => zones.zoneOffsetMs(NOON, zone) / HOUR_MS)).toEqual([
      5.5, 2,
    ]);
  });

  test('a zone that was refused is known once the phone is there', () => {
    const phone = { zone: 'UTC', listedZones: [] };
    const zones = start(phone);
    expect(zones.isKnownZone('US/Pacific')).toBe(false);
    phone.zone = 'US/Pacific';
    expect(zones.zoneOffsetMs(NOON, zones.deviceTimeZone())).toBe(-8 * HOUR_MS);
  });
});
