import type { Day } from '../calendar';
import type { DraftedProject } from '../drafts/drafts';
import type { LoggedSession, Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import { countedAtOf, follows } from '../sessions/counts';
import { sessionDay, timesWithoutClock } from '../sessions/days';
import {
  BEFORE_EVERYTHING,
  changesManuscript,
  mayBeInStartCount,
  startCountHolding,
  startCountOn,
} from '../sessions/start-count';
import type { History } from './history';
import { idOfContent, isIdOfContent, type Resolved } from './ids';
import { joinTotals, jumpOf } from './jumps';
import type { Clock, LogRow } from './log-rows';
import { forEachWithPauses, type Pause } from './pause';
import { planProject, type Account, type Choices, type Plan, type ProjectPlan } from './plan';

export interface Planning {
  plan: Plan;
  account: Account;
  choices: Choices;
  clock: Clock;
  pause: Pause;
}

/** Hashing is the slowest part of planning, which each answer repeats. */
const hashed = new WeakMap<History, { projectId: string; ids: string[] }>();

async function rowIdsOf(history: History, projectId: string, pause: Pause): Promise<string[]> {
  if (hashed.get(history)?.projectId !== projectId) {
    const ids: string[] = [];
    await forEachWithPauses(history.entries, pause, ({ key }) =>
      ids.push(idOfContent(`${projectId} ${key}`)),
    );
    hashed.set(history, { projectId, ids });
  }
  return hashed.get(history)!.ids;
}

/** The rows that come in, in the log's order and after what is already on their day, and its last total. */
async function placeRows(
  { plan, account, choices, clock, pause }: Planning,
  projectId: string,
  history: History,
  known: readonly LoggedSession[],
) {
  const resolved: Resolved[] = [];
  await forEachWithPauses(await rowIdsOf(history, projectId, pause), pause, (id) =>
    resolved.push(account.resolve(id)),
  );
  const matched = new Set(resolved.filter(({ status }) => status === 'there').map(({ id }) => id));
  const others = known.filter(({ id }) => !matched.has(id));
  const busy = new Set(others.map((session) => sessionDay(session, clock)));
  const lastOnDay = new Map<Day, number>();
  for (const session of known) {
    const day = sessionDay(session, clock);
    lastOnDay.set(day, Math.max(lastOnDay.get(day) ?? 0, countedAtOf(session)));
  }

  const rows = new Map<Session, LogRow>();
  let last = null as { row: LogRow; session: Session; isSkipped: boolean } | null;
  let [previous, meetsOthers] = [0, matched.size > 0];
  await forEachWithPauses(history.entries, pause, (row, index) => {
    const { id, status, updatedAt } = resolved[index]!;
    const { timing, endAt, wordsEnd } = row.session;
    if (wordsEnd !== null) last = null;
    if (status === 'there') return void plan.alreadyThere++;
    if (status === 'deleted') plan.deleted++;
    if (status === 'deleted' && !choices.bringBack) return;
    const isBusy = busy.has(row.day);
    if (isBusy && plan.busyDays.at(-1) !== row.day) plan.busyDays.push(row.day);
    meetsOthers ||= isBusy;

    const isSkipped = isBusy && !choices.addToBusyDays;
    const afterKnown = (lastOnDay.get(row.day) ?? 0) + 1;
    const own = timing === 'clock' ? endAt : (row.at ?? Math.max(Math.min(endAt, clock.now), afterKnown));
    previous = Math.max(own, previous + 1, isSkipped ? afterKnown : 0);
    const countedAt = previous === endAt ? null : previous;
    const session = { ...row.session, id, projectId, updatedAt, countedAt };
    if (!isSkipped) rows.set(session, row);
    if (wordsEnd !== null) last = { row, session, isSkipped };
  });
  if (meetsOthers && previous > 0) {
    const earlier = others.filter((each) => isIdOfContent(each.id) && !(each.countJumped && follows(each)));
    plan.differingDays = plan.differingDays.concat(earlier.map((session) => sessionDay(session, clock)));
  }
  return { rows, last };
}

/** Asks the form's question where the earliest rows may be in the start count. */
function startCountAnswer(
  { choices, clock }: Planning,
  project: DraftedProject,
  known: readonly LoggedSession[],
  rows: Map<Session, LogRow>,
) {
  const ownFrom = known
    .filter(changesManuscript)
    .reduce((first, each) => Math.min(first, countedAtOf(each)), Infinity);
  const unasked = { ...project, startCountAt: null };
  const latest = (project.startCount > 0 ? [...rows.keys()] : []).findLast(
    (session) =>
      countedAtOf(session) < ownFrom &&
      countedAtOf(session) > (project.startCountAt ?? 0) &&
      changesManuscript(session) &&
      mayBeInStartCount(unasked, { ...session, day: rows.get(session)!.day }, clock),
  );
  if (!latest) return { asksStartCount: false, startCountAt: project.startCountAt };
  const answer = choices.byProject?.[project.id]?.inStartCount ?? true;
  if (typeof answer === 'number')
    return { asksStartCount: true, startCountAt: startCountOn(answer, clock, clock.now) };
  const startCountAt = answer
    ? startCountHolding(project, countedAtOf(latest), known)
    : (project.startCountAt ?? BEFORE_EVERYTHING);
  return { asksStartCount: true, startCountAt };
}

/** A session that is there gives up the words that new rows account for, but gets no cut or leap from them. */
function withMarks(plan: ProjectPlan): ProjectPlan {
  const jumps = plan.sessions.some(({ countJumped }) => countJumped);
  const isFalse = ({ session: { wordsAdded, changeUnknown }, change }: ProjectPlan['knockOns'][number]) =>
    !changeUnknown &&
    change !== null &&
    (change < Math.min(0, wordsAdded) || (jumps && change > Math.max(0, wordsAdded)));
  const marks = plan.knockOns.filter(isFalse).map(({ session }) => jumpOf(session));
  return { ...plan, marks, knockOns: plan.knockOns.filter((each) => !isFalse(each)) };
}

export async function planHistory(
  planning: Planning,
  stored: DraftedProject,
  history: History,
): Promise<ProjectPlan> {
  const { account, choices, clock, pause } = planning;
  const known = account.sessions.get(stored.id) ?? [];
  const { rows, last } = await placeRows(planning, stored.id, history, known);
  const isWordless =
    stored.startCount === 0 && known.every(({ wordsAdded, wordsEnd }) => wordsAdded === 0 && !wordsEnd);
  const opening = isWordless && history.opening;
  const { asksStartCount, startCountAt } = startCountAnswer(
    planning,
    opening ? { ...stored, startCountAt: null } : stored,
    known,
    rows,
  );
  const project = { ...stored, startCount: opening || stored.startCount, startCountAt };

  const asJump = (session: Session) =>
    rows.get(session)?.isOtherText ? session : { ...session, ...jumpOf(session) };
  const asWords = (session: Session, running: number | null) =>
    running === null ? asJump(session) : { ...session, wordsStart: null, wordsEnd: null, countJumped: false };
  async function planWith(unjoined: typeof asWords, basis = project, closing: Session[] = []) {
    await pause();
    const added = [...rows.keys(), ...closing].sort((a, b) => countedAtOf(a) - countedAtOf(b));
    const sessions = joinTotals(basis, known, added, unjoined);
    return withMarks({
      ...planProject(account, { project: basis, drafts: [], tasks: [], sessions }),
      asksStartCount,
    });
  }

  const withJumps = await planWith(asJump);
  if (!last || (isWordless && known.length === 0)) return withJumps;
  const wordsAlone = await planWith(asWords);
  const byProject = withJumps.total === wordsAlone.total ? withJumps : wordsAlone;

  // For the last total to hold, it must come in, and after the start count.
  const { row, session, isSkipped } = last;
  const place = countedAtOf(session);
  const { id, status, updatedAt } = account.resolve(idOfContent(`${stored.id} ${row.key} total`));
  if (isSkipped && status !== 'new') return byProject;
  const closing: Session = {
    ...session,
    ...blankSession(id, stored.id, session.phase, clock.timeZone),
    ...timesWithoutClock(row.day, null, clock.timeZone),
    wordsEnd: session.wordsEnd,
    countJumped: true,
    countedAt: place,
    updatedAt,
  };
  const basis = { ...project, startCountAt: startCountAt && Math.min(startCountAt, place - 1) };
  const byFile = await planWith(asJump, basis, isSkipped ? [closing] : []);
  if (byFile.total === byProject.total) return byProject;
  const asksTotal = { lastTotal: session.wordsEnd!, day: row.day, file: byFile.total, own: byProject.total };
  return { ...(choices.byProject?.[stored.id]?.rightTotal === 'file' ? byFile : byProject), asksTotal };
}
