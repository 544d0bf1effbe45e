import { calendarAt } from '@/domain/calendar';
import { withWallStart } from '@/domain/sessions/days';
import { deviceTimeZone } from '@/domain/time-zones';

/** In the process's time zone, unless `rules` names another. */
export const aCalendar = (now: number, rules = {}) =>
  calendarAt(now, { weekStart: 'mon', daysOff: [], dayEndHour: 0, timeZone: deviceTimeZone(), ...rules });

/** Sessions as the session log would hold them. */
export const logged = (sessions, timeZone = deviceTimeZone()) =>
  sessions.map((session) => withWallStart({ timeZone: null, noteStart: '', ...session }, timeZone));
