/** The statistics worked out the slow and obvious way, sharing no code with the app, to check it against. */
const PHASES = ['research', 'outlining', 'writing', 'editing'];
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const msOf = (session) =>
  session.timing === 'none' ? 0 : session.endAt - session.startAt - session.pausedSeconds * 1000;
const wordsOf = (sessions) => sum(sessions.map((session) => session.wordsAdded));
const secondsOf = (sessions) => sum(sessions.map(msOf)) / 1000;
const cutOf = (session) => Math.max(0, -session.wordsAdded, session.wordsCut ?? 0);
const hoursOf = (sessions) => secondsOf(sessions) / 3600;
const revisedOf = (sessions) => sum(sessions.map((session) => session.wordsRevised ?? 0));
const noon = (date) => new Date(`${date}T12:00:00Z`);
const weekdayOf = (date) => WEEKDAYS[noon(date).getUTCDay()];

function addDays(date, count) {
  const moved = noon(date);
  moved.setUTCDate(moved.getUTCDate() + count);
  return moved.toISOString().slice(0, 10);
}

const daysFrom = (from, to) => (+noon(to) - +noon(from)) / 86_400_000;

const clocks = {};

/** Asks Intl about every instant, where the app keeps offsets. */
export function clockIn(timeZone) {
  clocks[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (instant) => {
    const [date, time] = clocks[timeZone].format(instant).split(' ');
    const [hour, minute, second] = time.split(':').map(Number);
    return {
      date,
      time: time.slice(0, 5),
      hour,
      msOfDay: ((hour * 60 + minute) * 60 + second) * 1000 + (instant % 1000),
    };
  };
}

function dayAt(instant, timeZone, dayEndHour) {
  const { date, hour, msOfDay } = clockIn(timeZone)(instant);
  return { date: hour < dayEndHour ? addDays(date, -1) : date, msOfDay };
}

/** Each session's start is found by going through all that were counted before it. */
function withChanges(sessions, startCount) {
  const at = (session) => session.countedAt ?? session.endAt;
  const ordered = sessions.toSorted((a, b) => at(a) - at(b) || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0));
  return ordered.map((session, index) => {
    if (session.wordsEnd === null || session.wordsStart !== null) return session;
    const before = ordered
      .slice(0, index)
      .reduce((count, each) => each.wordsEnd ?? count + each.wordsAdded, startCount);
    return { ...session, wordsAdded: session.wordsEnd - before };
  });
}

/** The part of the session, from its start to its end, that lies in that hour of any day. */
function partIn({ msOfDay, startAt, endAt }, hour) {
  const end = msOfDay + endAt - startAt;
  let inside = 0;
  for (let from = hour * 3_600_000; from < end; from += 86_400_000) {
    inside += Math.max(0, Math.min(end, from + 3_600_000) - Math.max(msOfDay, from));
  }
  return inside / (endAt - startAt);
}

const isSame = (a, b) => Math.abs(a - b) <= 1e-9 + 1e-12 * Math.abs(a);

/** The first of those with the highest scores, compared in order. */
function best(candidates, scoresOf) {
  const ahead = (a, b) =>
    scoresOf(b)
      .map((score, index) => (isSame(score, scoresOf(a)[index]) ? 0 : score - scoresOf(a)[index]))
      .find(Boolean) ?? 0;
  return [...candidates].sort(ahead)[0];
}

const nameOf = ({ placeName, latitude, longitude }) =>
  placeName?.normalize('NFC').split(/\s+/).filter(Boolean).join(' ') ??
  (latitude === null
    ? null
    : `${latitude.toFixed(3)}, ${longitude.toFixed(3)}`.replaceAll('-0.000', '0.000'));

function topPlace(sessions) {
  const placed = sessions.filter(nameOf);
  const visits = (session) =>
    placed.filter((other) => nameOf(other).toLowerCase() === nameOf(session).toLowerCase()).length;
  const latest = best(placed, (session) => [visits(session), session.startAt - placed[0].startAt]);
  return latest ? { place: nameOf(latest), sessions: visits(latest) } : null;
}

function figuresOf(sessions, filter, startCount, today, weekStart) {
  const on = (date) => sessions.filter((session) => session.date === date);
  const dates = [...new Set(sessions.map(({ date }) => date))].sort();
  const lengths = sessions
    .filter(msOf)
    .map((session) => msOf(session) / 1000)
    .sort((a, b) => a - b);
  const timed = sessions.filter((session) => msOf(session) >= 60_000);
  const revising = timed.filter((session) => session.wordsRevised);
  const speeds = timed.map((session) => session.wordsAdded / (msOf(session) / 3_600_000));
  const firstOfWeek = [0, 1, 2, 3, 4, 5, 6]
    .map((back) => addDays(today, -back))
    .find((date) => weekdayOf(date) === weekStart);
  const week = [0, 1, 2, 3, 4, 5, 6].map((ahead) => addDays(firstOfWeek, ahead));
  const sharing = (letters) => sessions.filter(({ date }) => date.startsWith(today.slice(0, letters)));
  const runEndingOn = (date) => (dates.includes(date) ? 1 + runEndingOn(addDays(date, -1)) : 0);
  const weeksEndingWith = (days) =>
    days.some((date) => dates.includes(date)) ? 1 + weeksEndingWith(weekBefore(days)) : 0;
  const weekBefore = (days) => days.map((date) => addDays(date, -7));
  const bestSlot = (ranked, slots, partOf) => {
    const by = filter !== 'research' && filter !== 'editing' && wordsOf(ranked) > 0 ? 'words' : 'time';
    if (by === 'time' && secondsOf(ranked) === 0) return null;
    const value = best(slots, (slot) => {
      const words = sum(ranked.map((session) => session.wordsAdded * partOf(session, slot)));
      const ms = sum(ranked.map((session) => msOf(session) * partOf(session, slot)));
      return by === 'words' ? [words, ms] : [ms];
    });
    return { value, by };
  };
  const mostWords = best(dates, (date) => [wordsOf(on(date))]);
  const mostTime = best(dates, (date) => [secondsOf(on(date))]);
  const ifAny = (list, value) => (list.length > 0 ? value : null);
  const middle = lengths.length / 2;
  return {
    totalWords: startCount + wordsOf(sessions),
    wordsGained: sum(sessions.map((session) => session.wordsAdded + cutOf(session))),
    wordsCut: sum(sessions.map(cutOf)),
    wordsRevised: revisedOf(sessions),
    revisedPerHour: ifAny(revising, revisedOf(revising) / hoursOf(revising)),
    totalSeconds: secondsOf(sessions),
    sessionCount: sessions.length,
    averageSessionSeconds: ifAny(lengths, secondsOf(sessions) / lengths.length),
    medianSessionSeconds: ifAny(
      lengths,
      middle % 1 ? lengths[middle - 0.5] : (lengths[middle - 1] + lengths[middle]) / 2,
    ),
    longestSessionSeconds: ifAny(lengths, lengths.at(-1)),
    averageWordsPerHour: ifAny(timed, wordsOf(timed) / hoursOf(timed)),
    bestWordsPerHour: ifAny(timed, Math.max(...speeds)),
    worstWordsPerHour: ifAny(timed, Math.min(...speeds)),
    wordsToday: wordsOf(on(today)),
    wordsThisWeek: wordsOf(week.flatMap(on)),
    wordsThisMonth: wordsOf(sharing(7)),
    wordsThisYear: wordsOf(sharing(4)),
    secondsToday: secondsOf(on(today)),
    secondsThisWeek: secondsOf(week.flatMap(on)),
    currentStreak: runEndingOn(today) || runEndingOn(addDays(today, -1)),
    longestStreak: Math.max(0, ...dates.map(runEndingOn)),
    weekStreak: weeksEndingWith(week) || weeksEndingWith(weekBefore(week)),
    bestDayByWords: ifAny(dates, { date: mostWords, words: wordsOf(on(mostWords)) }),
    bestDayByTime: ifAny(lengths, { date: mostTime, seconds: secondsOf(on(mostTime)) }),
    averageWordsPerActiveDay: ifAny(dates, wordsOf(sessions) / dates.length),
    activeDays: dates.length,
    mostProductiveWeekday: bestSlot(sessions, week.map(weekdayOf), ({ date }, day) =>
      Number(weekdayOf(date) === day),
    ),
    mostProductiveHour: bestSlot(
      sessions.filter(({ timing }) => timing === 'clock'),
      [...Array(24).keys()],
      partIn,
    ),
    mostFrequentPlace: topPlace(sessions),
    days: Object.fromEntries(
      dates.map((date) => [
        date,
        { words: wordsOf(on(date)), seconds: secondsOf(on(date)), sessions: on(date).length },
      ]),
    ),
  };
}

/** Writes the same each day, topping today up first, until the words are done. */
function finishOf(remaining, paceDates, days, today) {
  // Everything is multiplied by the number of days, so that the pace is a whole number.
  const pace = sum(paceDates.map((date) => days[date]?.words ?? 0));
  if (!remaining || pace <= 0) return null;
  let left =
    remaining * paceDates.length -
    Math.max(0, pace - Math.max(0, days[today]?.words ?? 0) * paceDates.length);
  let after = 0;
  for (; left > 0 && after <= 36_500; after++) left -= pace;
  return after > 36_500 ? null : addDays(today, after);
}

function wholeProjectOf(figures, { targetWords, deadline }, today) {
  const { totalWords, totalSeconds, wordsToday, days } = figures.all;
  const dates = Object.keys(days);
  const remaining = targetWords === null ? null : Math.max(0, targetWords - totalWords);
  const daysLeft = deadline === null ? null : Math.max(0, daysFrom(today, deadline) + 1);
  const before = dates.filter((date) => date < today).slice(-14);
  const lately = Array.from({ length: 28 }, (_, back) => addDays(today, -1 - back)).filter(
    (date) => date >= dates[0],
  );
  const shares = PHASES.map((phase) => [phase, (figures[phase].totalSeconds / totalSeconds) * 100]);
  const planned = remaining !== null && daysLeft > 0;
  return {
    timeShare: totalSeconds > 0 ? Object.fromEntries(shares) : null,
    progressPercent:
      targetWords === null ? null : Math.min(100, Math.max(0, (totalWords / targetWords) * 100)),
    wordsRemaining: remaining,
    daysToDeadline: daysLeft,
    requiredPerDay: planned ? Math.ceil(remaining / daysLeft) : null,
    todayTarget: !planned
      ? null
      : remaining === 0
        ? 0
        : Math.ceil((remaining + Math.max(0, wordsToday)) / daysLeft),
    projectedFinish: finishOf(remaining, before.length > 0 ? before : [today], days, today),
    likelyFinish: lately.length < 7 ? null : finishOf(remaining, lately, days, today),
  };
}

function liveSessionsOf({ timeZone, dayEndHour, project, sessions }) {
  return withChanges(
    sessions.filter((session) => !session.deletedAt),
    project.startCount,
  ).map((session) => ({
    ...session,
    ...dayAt(session.startAt, session.timeZone ?? timeZone, dayEndHour),
  }));
}

export function naiveAnswer(input) {
  const { timeZone, dayEndHour, now, weekStart, project } = input;
  const today = dayAt(now, timeZone, dayEndHour).date;
  const live = liveSessionsOf(input);
  const figures = { all: figuresOf(live, 'all', project.startCount, today, weekStart) };
  for (const phase of PHASES) {
    figures[phase] = figuresOf(
      live.filter((session) => session.phase === phase),
      phase,
      0,
      today,
      weekStart,
    );
  }
  return { project: wholeProjectOf(figures, project, today), ...figures };
}

const GROUP_OF = {
  timeOfDay({ timing, msOfDay, startAt, endAt }) {
    const hour = ((msOfDay + (endAt - startAt) / 2) / 3_600_000) % 24;
    const [name] = Object.entries({ morning: [5, 12], afternoon: [12, 17], evening: [17, 22] }).find(
      ([, [from, to]]) => hour >= from && hour < to,
    ) ?? ['night'];
    return timing === 'clock' ? name : null;
  },
  dayType: ({ date }) => (['sat', 'sun'].includes(weekdayOf(date)) ? 'weekend' : 'weekday'),
  place: (session) => nameOf(session)?.toLowerCase(),
  length(session) {
    const minutes = msOf(session) / 60_000;
    return minutes < 30 ? 'under30' : minutes < 60 ? '30to60' : minutes < 90 ? '60to90' : 'over90';
  },
};

/** By factor and by group, for the groups that have a session with a pace. Places are in lower case. */
export function naivePaces(input, phase) {
  const timed = liveSessionsOf(input).filter((session) => session.phase === phase && msOf(session) >= 60_000);
  const revising = phase === 'editing' && timed.some((session) => session.wordsRevised);
  const paced = timed.filter((session) => !revising || session.wordsRevised);
  const paceOf = (sessions) => {
    if (sessions.length === 0) return null;
    if (phase === 'research') return secondsOf(sessions) / 60 / sessions.length;
    if (phase !== 'editing') return wordsOf(sessions) / hoursOf(sessions);
    return (
      (revising ? revisedOf(sessions) : wordsOf(sessions) + 2 * sum(sessions.map(cutOf))) / hoursOf(sessions)
    );
  };
  const groupsBy = (groupOf) =>
    [...new Set(paced.map(groupOf).filter(Boolean))].map((group) => {
      const inside = paced.filter((session) => groupOf(session) === group);
      const rest = paced.filter((session) => groupOf(session) !== group && groupOf(session) !== null);
      return [
        group,
        { pace: paceOf(inside), sessions: inside.length, restPace: paceOf(rest), restSessions: rest.length },
      ];
    });
  return Object.fromEntries(
    Object.entries(GROUP_OF).map(([factor, groupOf]) => [
      factor,
      factor === 'length' && phase === 'research' ? {} : Object.fromEntries(groupsBy(groupOf)),
    ]),
  );
}
