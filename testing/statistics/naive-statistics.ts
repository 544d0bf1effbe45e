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

const placeOf = (session) => session.countedAt ?? session.endAt;
const isBlank = (session) =>
  session.phase === 'writing' &&
  session.wordsEnd === null &&
  session.wordsAdded === 0 &&
  session.wordsCut === null;

/** The start count, the rewrites and the sessions, in the order of counts. */
function eventsOf(sessions, { startCount, startCountAt }, drafts) {
  const rewrites = drafts
    .filter(({ goal }) => goal === 'write')
    .map((draft) => ({ at: draft.startedAt - 0.25, stated: draft.startCount }));
  const at = startCountAt ? Math.min(startCountAt + 0.5, ...rewrites.map((each) => each.at - 0.1)) : -1e18;
  const counted = sessions
    .toSorted((a, b) => (a.id < b.id ? -1 : a.id > b.id ? 1 : 0))
    .map((session) => ({ ...session, at: placeOf(session) }));
  return [{ at, stated: startCount }, ...rewrites, ...counted].sort((a, b) => a.at - b.at);
}

/** Each session's change and speed are found by looking back to the last count, and ahead to the next. */
function workOut(events) {
  const countOf = (event) => event.stated ?? event.wordsEnd;
  const lastCountBefore = (index) => events.slice(0, index).findLastIndex((event) => countOf(event) !== null);
  const runningAt = (index) => {
    const last = lastCountBefore(index);
    return last < 0 ? null : countOf(events[last]) + wordsOf(events.slice(last + 1, index));
  };
  const isFollowing = (event) => event.wordsStart === null && event.wordsEnd !== null;
  const changeAt = (index) => {
    const event = events[index];
    if (!isFollowing(event)) return event.wordsAdded;
    return event.countJumped || runningAt(index) === null ? null : event.wordsEnd - runningAt(index);
  };
  const speedWordsAt = (index) => {
    const event = events[index];
    if (!isBlank(event) && !isFollowing(event)) return event.wordsAdded;
    const closing = events.findIndex((each, at) => at >= index && countOf(each) !== null);
    if (closing < 0 || !isFollowing(events[closing]) || changeAt(closing) === null) return null;
    const sharers = [...events.slice(lastCountBefore(closing) + 1, closing).filter(isBlank), events[closing]];
    if (sharers.length === 1) return changeAt(index);
    if (sharers.some((each) => each.phase !== 'writing' || each.timing === 'none')) return null;
    return (changeAt(closing) * msOf(event)) / sum(sharers.map(msOf));
  };
  const moveAt = (index) =>
    events[index].countJumped ? events[index].wordsEnd - runningAt(index) : changeAt(index);
  const lastStated = events.findLastIndex((event) => 'stated' in event);
  return {
    total:
      events[lastStated].stated + sum(events.map((_, index) => (index > lastStated ? moveAt(index) : 0))),
    sessions: events.flatMap((event, index) =>
      'stated' in event
        ? []
        : { ...event, wordsAdded: changeAt(index) ?? 0, speedWords: speedWordsAt(index) },
    ),
  };
}

function measureOf(phase, sessions) {
  const half = (some) => some.length >= Math.max(1, sessions.length / 2);
  const changing = sessions.filter((session) => session.wordsAdded !== 0 || cutOf(session) > 0);
  const revising = sessions.filter((session) => session.wordsRevised);
  if (phase === 'editing' && (revising.length >= 8 || half(revising))) return 'revised';
  if (phase === 'editing' && half(changing)) return 'changed';
  return phase === 'writing' || (phase === 'outlining' && half(changing)) ? 'words' : 'time';
}

const hasPace = (measure) => (session) =>
  msOf(session) >= 60_000 &&
  (measure === 'time' || (measure === 'revised' ? session.wordsRevised : session.speedWords) !== null);

function paceOf(measure, all) {
  const sessions = all.filter(hasPace(measure));
  if (sessions.length === 0) return null;
  if (measure === 'time') return secondsOf(sessions) / 60 / sessions.length;
  const words = {
    words: (session) => session.speedWords,
    revised: (session) => session.wordsRevised,
    changed: (session) => session.wordsAdded + cutOf(session) + cutOf(session),
  };
  return sum(sessions.map(words[measure])) / hoursOf(sessions);
}

function median(values) {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = sorted.length / 2;
  return middle % 1 ? sorted[middle - 0.5] : (sorted[middle - 1] + sorted[middle]) / 2;
}

/** The run of active days that ends on `date`, or on the last active day before it if nothing breaks it. */
function runUpTo(date, dates, { today, daysOff, offsetOn }) {
  const before = dates.findLast((each) => each < date);
  const own = dates.includes(date) ? 1 : 0;
  if (!before) return own;
  let missed = 0;
  for (let day = addDays(before, 1); day < date && missed < 2; day = addDays(day, 1)) {
    if (!daysOff.includes(noon(day).getUTCDay()) && day !== today) missed++;
  }
  const flewOver = offsetOn(date, own) - offsetOn(before, 1) > 12 * 3_600_000;
  return missed > (flewOver ? 1 : 0) ? own : own + runUpTo(before, dates, { today, daysOff, offsetOn });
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

function figuresOf(sessions, filter, { today, weekStart, daysOff, offsetOn }) {
  const on = (date) => sessions.filter((session) => session.date === date);
  const dates = [...new Set(sessions.map(({ date }) => date))].sort();
  const lengths = sessions
    .filter(msOf)
    .map((session) => msOf(session) / 1000)
    .sort((a, b) => a - b);
  const measure = measureOf(filter, sessions);
  const speeds = sessions.filter(hasPace('words')).map((session) => paceOf('words', [session]));
  const weekOf = (date) => {
    const first = [0, 1, 2, 3, 4, 5, 6]
      .map((back) => addDays(date, -back))
      .find((each) => weekdayOf(each) === weekStart);
    return [0, 1, 2, 3, 4, 5, 6].map((ahead) => addDays(first, ahead));
  };
  const week = weekOf(today);
  const usualWeeks = [1, 2, 3, 4, 5, 6, 7, 8]
    .map((back) => week.map((date) => addDays(date, -7 * back)))
    .filter((days) => days[6] >= dates[0])
    .map((days) => secondsOf(days.slice(0, week.indexOf(today) + 1).flatMap(on)));
  const tomorrow = addDays(today, 1);
  const flewBack = dates.includes(tomorrow) && offsetOn(tomorrow, 1) - offsetOn(today, 0) > 12 * 3_600_000;
  const latest = flewBack ? tomorrow : today;
  const runOn = (date) => runUpTo(date, dates, { today: flewBack ? today : null, daysOff, offsetOn });
  const sharing = (letters) => sessions.filter(({ date }) => date.startsWith(today.slice(0, letters)));
  const weeksEndingWith = (days) =>
    days.some((date) => dates.includes(date)) ? 1 + weeksEndingWith(weekBefore(days)) : 0;
  const weekBefore = (days) => days.map((date) => addDays(date, -7));
  const bestSlot = (ranked, slots, partOf) => {
    const writing = sessions.filter(({ phase }) => phase === 'writing');
    const canGoByWords = filter === 'all' ? writing.length >= sessions.length / 4 : measure === 'words';
    const by = canGoByWords && wordsOf(ranked) > 0 ? 'words' : 'time';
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
  return {
    ...(filter !== 'all' && { measure, pace: paceOf(measure, sessions) }),
    totalWords: wordsOf(sessions),
    wordsGained: sum(sessions.map((session) => session.wordsAdded + cutOf(session))),
    wordsCut: sum(sessions.map(cutOf)),
    wordsRevised: revisedOf(sessions),
    revisedPerHour: paceOf('revised', sessions),
    totalSeconds: secondsOf(sessions),
    sessionCount: sessions.length,
    averageSessionSeconds: ifAny(lengths, secondsOf(sessions) / lengths.length),
    medianSessionSeconds: ifAny(lengths, median(lengths)),
    longestSessionSeconds: ifAny(lengths, lengths.at(-1)),
    averageWordsPerHour: paceOf('words', sessions),
    bestWordsPerHour: ifAny(speeds, Math.max(...speeds)),
    worstWordsPerHour: ifAny(speeds, Math.min(...speeds)),
    wordsToday: wordsOf(on(today)),
    wordsThisWeek: wordsOf(week.flatMap(on)),
    wordsThisMonth: wordsOf(sharing(7)),
    wordsThisYear: wordsOf(sharing(4)),
    secondsToday: secondsOf(on(today)),
    secondsThisWeek: secondsOf(week.flatMap(on)),
    usualWeekSeconds: usualWeeks.length < 2 ? null : median(usualWeeks),
    currentStreak: runOn(latest),
    longestStreak: Math.max(0, ...dates.map(runOn)),
    weekStreak: weeksEndingWith(weekOf(latest)) || weeksEndingWith(weekBefore(weekOf(latest))),
    activeWeeks: new Set(dates.map((date) => weekOf(date)[0])).size,
    lastActiveDay: dates.at(-1) ?? null,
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

/** Gains the same each working day, topping today up first, until nothing is left. */
function finishOf(remaining, gains, dayCount, gainToday, today, daysOff) {
  // Everything is multiplied by the number of days, so that the pace is a whole number.
  const pace = sum(gains);
  if (!remaining || pace <= 0) return null;
  const weekday = noon(today).getUTCDay();
  const works = (after) => !daysOff.includes((weekday + after) % 7);
  let left = remaining * dayCount - (works(0) ? Math.max(0, pace - Math.max(0, gainToday) * dayCount) : 0);
  let after = 0;
  while (left > 0 && after <= 36_500) if (works(++after)) left -= pace;
  return after > 36_500 ? null : addDays(today, after);
}

function draftFiguresOf({ project, daysOff }, drafts, { sessions: all, total }, today) {
  const { goal, startedAt, targetWords, deadline } = drafts.at(-1) ?? {
    ...project,
    goal: 'write',
    startedAt: -Infinity,
  };
  const sessions = all.filter((session) => placeOf(session) >= startedAt);
  const gainOf = (some) => ({ write: wordsOf(some), revise: revisedOf(some), cut: 0 - wordsOf(some) })[goal];
  const on = (date) => sessions.filter((session) => session.date === date);
  const gainOn = (date) => gainOf(on(date));
  const dates = [...new Set(sessions.map(({ date }) => date))].sort();
  const isWorking = (date) => !daysOff.includes(noon(date).getUTCDay());

  const done = goal === 'write' ? total : gainOf(sessions);
  const remaining =
    targetWords === null ? null : Math.max(0, goal === 'cut' ? total - targetWords : targetWords - done);
  const left =
    deadline &&
    Array.from({ length: Math.max(0, daysFrom(today, deadline) + 1) }, (_, ahead) => addDays(today, ahead));
  const working = left?.some(isWorking) ? left.filter(isWorking) : left;
  const planned = remaining !== null && left?.length > 0;
  const asksToday = remaining > 0 && working?.includes(today);

  const before = dates.filter((date) => date < today).slice(-14);
  const recent = before.length > 0 ? before : [today];
  const began = dates.find((date) => gainOn(date) !== 0 || on(date).some(({ phase }) => phase === 'writing'));
  const window = Array.from({ length: 28 }, (_, back) => addDays(today, -1 - back)).filter(
    (date) => date >= began,
  );
  const sizes = window.map((date) => Math.abs(gainOn(date))).sort((a, b) => b - a);
  const limited = (date) =>
    sizes[6] > 0 && Math.abs(gainOn(date)) > 3 * sizes[1]
      ? Math.sign(gainOn(date)) * 3 * sizes[1]
      : gainOn(date);
  const finishAt = (days) =>
    finishOf(remaining, days.map(limited), days.filter(isWorking).length, gainOn(today), today, daysOff);
  const likelyFinish = window.length < 7 ? null : finishAt(window);
  const weeks = [0, 7, 14, 21].map((back) => window.slice(back, back + 7));
  const atWeek = (sign) =>
    likelyFinish && window.length === 28
      ? finishAt(best(weeks, (days) => [sign * sum(days.map(limited))]))
      : null;

  return {
    draft: { number: drafts.length + 1, goal, done },
    progressPercent:
      remaining === null
        ? null
        : remaining === 0
          ? 100
          : (Math.max(0, done) / (Math.max(0, done) + remaining)) * 100,
    wordsRemaining: remaining,
    daysToDeadline: left?.length ?? null,
    requiredPerDay: planned ? Math.ceil(remaining / left.length) : null,
    todayTarget:
      !planned || project.status !== 'active'
        ? null
        : asksToday
          ? Math.ceil((remaining + Math.max(0, gainOn(today))) / working.length)
          : 0,
    dailyGoalProgress: sum(
      PHASES.map((phase) => Math.max(0, gainOf(on(today).filter((session) => session.phase === phase)))),
    ),
    projectedFinish: finishOf(remaining, recent.map(gainOn), recent.length, gainOn(today), today, []),
    likelyFinish,
    earliestFinish: atWeek(1),
    latestFinish: atWeek(-1),
  };
}

const liveDraftsOf = ({ drafts }) =>
  drafts.filter((draft) => !draft.deletedAt).sort((a, b) => a.startedAt - b.startedAt);

function manuscriptOf(input) {
  const { timeZone, dayEndHour, project } = input;
  const dated = input.sessions
    .filter((session) => !session.deletedAt)
    .map((session) => ({ ...session, ...dayAt(session.startAt, session.timeZone ?? timeZone, dayEndHour) }));
  return workOut(eventsOf(dated, project, liveDraftsOf(input)));
}

export function naiveAnswer(input) {
  const { timeZone, dayEndHour, now } = input;
  const today = dayAt(now, timeZone, dayEndHour).date;
  const manuscript = manuscriptOf(input);
  const { sessions } = manuscript;
  const wallOf = (instant, zone) => {
    const { date, msOfDay } = clockIn(zone ?? timeZone)(instant);
    return Date.parse(date) + msOfDay;
  };
  const byClock = sessions
    .map((session) => ({ ...session, wall: wallOf(session.startAt, session.timeZone) }))
    .sort((a, b) => a.wall - b.wall);
  /** Of the day's first session, or of the device. */
  const offsetOn = (date, ofSession) => {
    const first = byClock.find((session) => session.date === date);
    return ofSession ? first.wall - first.startAt : wallOf(+noon(date)) - +noon(date);
  };
  const rules = { ...input, today, offsetOn };
  const figures = { all: { ...figuresOf(sessions, 'all', rules), totalWords: manuscript.total } };
  for (const phase of PHASES)
    figures[phase] = figuresOf(
      sessions.filter((session) => session.phase === phase),
      phase,
      rules,
    );
  const { totalSeconds } = figures.all;
  const shares = PHASES.map((phase) => [phase, (figures[phase].totalSeconds / totalSeconds) * 100]);
  const timeShare = totalSeconds > 0 ? Object.fromEntries(shares) : null;
  return {
    project: { timeShare, ...draftFiguresOf(input, liveDraftsOf(input), manuscript, today) },
    ...figures,
  };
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
    return minutes < 30 ? 'under30' : minutes < 60 ? 'from30' : minutes < 90 ? 'from60' : 'from90';
  },
};

/** By factor and by group, for the groups that have a session with a pace. Places are in lower case. */
export function naivePaces(input, phase) {
  const own = manuscriptOf(input).sessions.filter((session) => session.phase === phase);
  const measure = measureOf(phase, own);
  const paced = own.filter(hasPace(measure));
  const groupsBy = (groupOf) =>
    [...new Set(paced.map(groupOf).filter(Boolean))].map((group) => {
      const inside = paced.filter((session) => groupOf(session) === group);
      const rest = paced.filter((session) => groupOf(session) !== group && groupOf(session) !== null);
      return [
        group,
        {
          pace: paceOf(measure, inside),
          sessions: inside.length,
          restPace: paceOf(measure, rest),
          restSessions: rest.length,
        },
      ];
    });
  return Object.fromEntries(
    Object.entries(GROUP_OF).map(([factor, groupOf]) => [factor, Object.fromEntries(groupsBy(groupOf))]),
  );
}
