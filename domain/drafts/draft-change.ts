import type { Calendar } from '../calendar';
import { formatCount } from '../format';
import type { Draft, LoggedSession } from '../records';
import { countHistory, outcomeOf } from '../sessions/count-history';
import { describeKnockOn, describeTotals } from '../sessions/count-wording';
import { countedAtOf } from '../sessions/counts';
import {
  byDraftOrder,
  draftAt,
  draftsOf,
  NO_TARGETS,
  type DraftedProject,
  type LaterDraft,
  type NumberedDraft,
} from './drafts';
import { sumUpDraft } from './summing-up';
import { draftName } from './wording';

/** A project as it stands. Its sessions have their changes worked out. */
export interface Book {
  project: DraftedProject;
  sessions: readonly LoggedSession[];
  calendar: Calendar;
}

/** What saving a draft with this start would do. With no `savedId` it is a new one. */
export function previewDraft(
  book: Book,
  start: Pick<Draft, 'goal' | 'startedAt' | 'startCount'>,
  savedId?: string,
) {
  const { project, sessions, calendar } = book;
  const draft = { ...NO_TARGETS, ...start, id: savedId ?? '' };
  const drafts = [...project.drafts.filter(({ id }) => id !== savedId), draft].sort(byDraftOrder);
  const index = drafts.indexOf(draft);
  const last = draftsOf({ ...project, drafts })[index]!;
  return {
    number: index + 2,
    lastDraft: savedId ? null : sumUpDraft(last, start.startedAt, sessions, calendar),
    moves: describeMoves(book, drafts),
  };
}

export function describeRemoval(book: Book, draftId: string): string {
  const drafts = book.project.drafts.filter(({ id }) => id !== draftId);
  return ['No session is deleted.', ...describeMoves(book, drafts)].join(' ');
}

/** What else would move if the project had these drafts, the weightiest first. */
function describeMoves(
  { project: before, sessions, calendar }: Book,
  drafts: readonly LaterDraft[],
): string[] {
  const after = { ...before, drafts };
  const outcome = outcomeOf(countHistory(before, sessions), [], after);
  return [
    ...(outcome.total === outcome.totalBefore ? [] : [describeTotals(outcome)]),
    ...describeRegrouping(draftsOf(before), draftsOf(after), sessions),
    ...outcome.knockOns.map((knockOn) => describeKnockOn(knockOn, calendar)),
  ];
}

/** Which sessions would belong to another draft, and which drafts would have another number. */
function describeRegrouping(
  before: readonly NumberedDraft[],
  after: readonly NumberedDraft[],
  sessions: readonly LoggedSession[],
): string[] {
  const joining = after.map(() => 0);
  for (const session of sessions) {
    const countedAt = countedAtOf(session);
    const { id, number } = draftAt(after, countedAt);
    if (id !== draftAt(before, countedAt).id) joining[number - 1]!++;
  }
  return after.flatMap(({ id, number }, index) => {
    const was = before.find((draft) => draft.id === id);
    const joined = joining[index]!;
    return [
      ...(was && was.number !== number ? [`${draftName(was)} becomes draft ${number}.`] : []),
      ...(joined > 0 ? [`${formatCount(joined, 'session')} will belong to draft ${number}.`] : []),
    ];
  });
}
