import { dayOf, type Day } from '../calendar';
import type { Project, RecordInput } from '../records';
import { countedAtOf } from '../sessions/counts';
import type { History } from './history';
import { idOfContent } from './ids';
import type { Clock, LogRow } from './log-rows';
import { forEachWithPauses, type Pause } from './pause';
import {
  planProject,
  sumOfChanges,
  withoutCounts,
  type Account,
  type KnownSession,
  type NewSession,
} from './project-plan';

interface Placed {
  day: Day;
  session: NewSession;
}

/** The count before these sessions, going by the first of them that has a total. */
function openingOf(sessions: NewSession[]): number | null {
  const first = sessions.findIndex(({ wordsEnd }) => wordsEnd !== null);
  return first < 0
    ? null
    : Math.max(0, sessions[first]!.wordsEnd! - sumOfChanges(sessions.slice(0, first + 1)));
}

/**
 * History from before the project's first session is already in its start count, and comes out of it. Its
 * totals stay closing counts where they join up with that count or go beyond it; otherwise only the changes do.
 */
function takeOutOfStart(
  project: RecordInput<Project>,
  known: readonly KnownSession[],
  placed: Placed[],
  clock: Clock,
) {
  const hasTotals = placed.some(({ session }) => session.wordsEnd !== null);
  const firstDay = known.reduce((first, { day }) => Math.min(first, day), Infinity);
  // With no session to go by, only words from before the project was created can be in its start count.
  const ownFrom = known.length > 0 || hasTotals ? firstDay : dayOf(project.createdAt, clock) + 1;
  const earlier = placed.filter(({ day }) => day < ownFrom).map(({ session }) => session);
  const later = placed.slice(earlier.length).map(({ session }) => session);

  const { startCount } = project;
  const words = sumOfChanges(earlier);
  const opening = openingOf(earlier);
  if (opening !== null) {
    const closing = opening + words;
    const joinsUp = opening === startCount || closing === startCount;
    const goesBeyond = words > startCount || (known.length === 0 && closing > startCount);
    if (joinsUp || goesBeyond) return { startCount: opening, sessions: [...earlier, ...later] };
  }
  return { startCount: Math.max(0, startCount - words), sessions: [...earlier.map(withoutCounts), ...later] };
}

/** Gives each entry its place in the order of counts: that of the log, after what is already on its day. */
function countOrder(known: readonly KnownSession[], now: number) {
  const lastOnDay = new Map<Day, number>();
  for (const session of known)
    lastOnDay.set(session.day, Math.max(lastOnDay.get(session.day) ?? 0, countedAtOf(session)));
  let previous = 0;
  return {
    hasSessionsOn: (day: Day) => lastOnDay.has(day),
    countedAt({ day, at, session: { timing, endAt } }: LogRow): number | null {
      const unclocked = at ?? Math.max(Math.min(endAt, now), (lastOnDay.get(day) ?? 0) + 1);
      previous = Math.max(timing === 'clock' ? endAt : unclocked, previous + 1);
      return previous === endAt ? null : previous;
    },
  };
}

export async function planHistory(
  account: Account,
  project: RecordInput<Project>,
  { opening, entries }: History,
  { addToBusyDays, clock }: { addToBusyDays: boolean; clock: Clock },
  pause: Pause,
) {
  const known = account.sessions.get(project.id) ?? [];
  const order = countOrder(known, clock.now);
  const placed: Placed[] = [];
  const busyDays = new Set<Day>();
  let alreadyThere = 0;
  await forEachWithPauses(entries, pause, (entry) => {
    const { day } = entry;
    const { id, exists } = account.ids.resolve(idOfContent(`${project.id} ${entry.key}`));
    if (exists) return void alreadyThere++;
    if (order.hasSessionsOn(day)) busyDays.add(day);
    if (busyDays.has(day) && !addToBusyDays) return;
    placed.push({
      day,
      session: { ...entry.session, id, projectId: project.id, countedAt: order.countedAt(entry) },
    });
  });

  const hasWords = project.startCount > 0 || known.some(({ wordsAdded }) => wordsAdded !== 0);
  const { startCount, sessions } = hasWords
    ? takeOutOfStart(project, known, placed, clock)
    : { startCount: opening ?? 0, sessions: placed.map(({ session }) => session) };
  await pause();
  const plan = planProject(
    account,
    { project: { ...project, startCount }, tasks: [], sessions },
    () => !hasWords,
  );
  return { plan, alreadyThere, busyDays };
}
