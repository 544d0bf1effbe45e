/** The statistics worked out the slow and obvious way, sharing no code with the app, to check it against. */
const PHASES = ['research', 'outlining', 'writing', 'editing'];
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const msOf = (session) => session.endAt - session.startAt - session.pausedSeconds * 1000;
const wordsOf = (sessions) => sum(sessions.map((session) => session.wordsAdded));
const secondsOf = (sessions) => sum(sessions.map(msOf)) / 1000;
const noon = (date) => new Date(`${date}T12:00:00Z`);
const weekdayOf = (date) => WEEKDAYS[noon(date).getUTCDay()];

function addDays(date, count) {
  const moved = noon(date);
  moved.setUTCDate(moved.getUTCDate() + count);
  return moved.toISOString().slice(0, 10);
}

/** Reads the clock through Intl, where the app uses `Date`. */
export function clockIn(timeZone) {
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (instant) => {
    const [date, time] = clock.format(instant).split(' ');
    return { date, time, hour: Number(time.slice(0, 2)) };
  };
}

/** The first of those with the highest scores, compared in order. */
function best(candidates, scoresOf) {
  const ahead = (a, b) =>
    scoresOf(b)
      .map((score, index) => score - scoresOf(a)[index])
      .find(Boolean) ?? 0;
  return [...candidates].sort(ahead)[0];
}

function topPlace(sessions) {
  const nameOf = ({ placeName, latitude, longitude }) =>
    placeName?.normalize('NFC').split(/\s+/).filter(Boolean).join(' ') ??
    (latitude === null
      ? null
      : `${latitude.toFixed(3)}, ${longitude.toFixed(3)}`.replaceAll('-0.000', '0.000'));
  const placed = sessions.filter(nameOf);
  const visits = (session) =>
    placed.filter((other) => nameOf(other).toLowerCase() === nameOf(session).toLowerCase()).length;
  const latest = best(placed, (session) => [visits(session), session.startAt]);
  return latest ? { place: nameOf(latest), sessions: visits(latest) } : null;
}

function figuresOf(sessions, startCount, today, weekStart) {
  const on = (date) => sessions.filter((session) => session.date === date);
  const dates = [...new Set(sessions.map(({ date }) => date))].sort();
  const lengths = sessions.map((session) => msOf(session) / 1000).sort((a, b) => a - b);
  const timed = sessions.filter((session) => msOf(session) >= 60_000);
  const speeds = timed.map((session) => session.wordsAdded / (msOf(session) / 3_600_000));
  const firstOfWeek = [0, 1, 2, 3, 4, 5, 6]
    .map((back) => addDays(today, -back))
    .find((date) => weekdayOf(date) === weekStart);
  const week = [0, 1, 2, 3, 4, 5, 6].map((ahead) => addDays(firstOfWeek, ahead));
  const sharing = (letters) => sessions.filter(({ date }) => date.startsWith(today.slice(0, letters)));
  const runEndingOn = (date) => (dates.includes(date) ? 1 + runEndingOn(addDays(date, -1)) : 0);
  const by = wordsOf(sessions) > 0 ? 'words' : 'time';
  const bestSlot = (slots, slotOf) => ({
    by,
    value: best(slots, (slot) => {
      const inSlot = sessions.filter((session) => slotOf(session) === slot);
      return by === 'words' ? [wordsOf(inSlot), secondsOf(inSlot)] : [secondsOf(inSlot)];
    }),
  });
  const mostWords = best(dates, (date) => [wordsOf(on(date))]);
  const mostTime = best(dates, (date) => [secondsOf(on(date))]);
  const ifAny = (list, value) => (list.length > 0 ? value : null);
  const middle = lengths.length / 2;
  return {
    totalWords: startCount + wordsOf(sessions),
    wordsGained: sum(sessions.map(({ wordsAdded }) => Math.max(0, wordsAdded))),
    wordsCut: sum(sessions.map(({ wordsAdded }) => Math.max(0, -wordsAdded))),
    totalSeconds: secondsOf(sessions),
    sessionCount: sessions.length,
    averageSessionSeconds: ifAny(sessions, secondsOf(sessions) / sessions.length),
    medianSessionSeconds: ifAny(
      sessions,
      middle % 1 ? lengths[middle - 0.5] : (lengths[middle - 1] + lengths[middle]) / 2,
    ),
    longestSessionSeconds: ifAny(sessions, lengths.at(-1)),
    averageWordsPerHour: ifAny(timed, wordsOf(timed) / (secondsOf(timed) / 3600)),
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
    bestDayByWords: ifAny(dates, { date: mostWords, words: wordsOf(on(mostWords)) }),
    bestDayByTime: ifAny(dates, { date: mostTime, seconds: secondsOf(on(mostTime)) }),
    averageWordsPerActiveDay: ifAny(dates, wordsOf(sessions) / dates.length),
    activeDays: dates.length,
    mostProductiveWeekday: ifAny(
      sessions,
      bestSlot(week.map(weekdayOf), ({ date }) => weekdayOf(date)),
    ),
    mostProductiveHour: ifAny(
      sessions,
      bestSlot([...Array(24).keys()], ({ hour }) => hour),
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

function wholeProjectOf(figures, { targetWords, deadline }, today) {
  const { totalWords, totalSeconds, days } = figures.all;
  const remaining = targetWords === null ? null : Math.max(0, targetWords - totalWords);
  const daysLeft = deadline === null ? null : Math.max(0, (+noon(deadline) - +noon(today)) / 86_400_000 + 1);
  const recent = Object.keys(days)
    .filter((date) => date <= today)
    .slice(-14);
  const recentWords = sum(recent.map((date) => days[date].words));
  const needed =
    remaining > 0 && recentWords > 0 ? Math.ceil((remaining * recent.length) / recentWords) : Infinity;
  const shares = PHASES.map((phase) => [phase, (figures[phase].totalSeconds / totalSeconds) * 100]);
  return {
    timeShare: totalSeconds > 0 ? Object.fromEntries(shares) : null,
    progressPercent:
      targetWords === null ? null : Math.min(100, Math.max(0, (totalWords / targetWords) * 100)),
    wordsRemaining: remaining,
    daysToDeadline: daysLeft,
    requiredPerDay: remaining === null || !daysLeft ? null : Math.ceil(remaining / daysLeft),
    projectedFinish: needed > 36_500 ? null : addDays(today, days[today] ? needed : needed - 1),
  };
}

export function naiveAnswer({ timeZone, now, weekStart, project, sessions }) {
  const read = clockIn(timeZone);
  const today = read(now).date;
  const live = sessions
    .filter((session) => !session.deletedAt)
    .map((session) => ({ ...session, ...read(session.startAt) }));
  const figures = { all: figuresOf(live, project.startCount, today, weekStart) };
  for (const phase of PHASES) {
    figures[phase] = figuresOf(
      live.filter((session) => session.phase === phase),
      0,
      today,
      weekStart,
    );
  }
  return { project: wholeProjectOf(figures, project, today), ...figures };
}
