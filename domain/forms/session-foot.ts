import { currentDraftOf, draftAt, draftProgressOf, draftsOf } from '../drafts/drafts';
import { describeProgress } from '../drafts/wording';
import { formatNumber, formatProgress, NO_VALUE } from '../format';
import { describeKnockOn, describeOutcome, describeTotals, formatTotals } from '../sessions/count-wording';
import { countedAtOf } from '../sessions/counts';
import { sessionFigures, type SessionFigure } from '../sessions/figures';
import type { Measure } from '../statistics/measure';
import type { Counting } from './session-counting';
import type { SessionContext, SessionFormValues } from './session-form';
import type { SessionReading } from './session-reading';

const draftOf = ({ project, session }: Counting) => draftAt(draftsOf(project), countedAtOf(session));

/** What the form asks for first. `measure` is the phase's, in that project. */
export function leadingField(
  { phase }: SessionFormValues,
  { counting }: SessionReading,
  measure: Measure,
): 'wordsEnd' | 'wordsRevised' | 'notes' {
  if (phase !== 'editing') return measure === 'words' ? 'wordsEnd' : 'notes';
  return measure === 'revised' || (counting && draftOf(counting).goal === 'revise')
    ? 'wordsRevised'
    : 'wordsEnd';
}

/** The session's amount and pace, and where it leaves the current draft. */
export function footFigures(
  values: SessionFormValues,
  reading: SessionReading,
  measure: Measure,
): SessionFigure[] {
  const { counting, words, times } = reading;
  if (!counting) return [];
  const lead = leadingField(values, reading, measure);
  const shown =
    lead === 'wordsRevised' ? 'revised' : lead === 'wordsEnd' && measure === 'time' ? 'words' : measure;
  const session = times ? counting.session : { ...counting.session, timing: 'none' as const };
  const progress = progressFigure(counting);
  return [...sessionFigures(shown, session), words ? progress : { ...progress, value: NO_VALUE }];
}

function progressFigure({ project, outcome }: Counting): SessionFigure {
  const draft = currentDraftOf(project);
  const progress = draftProgressOf(draft, outcome);
  const name = draft.number === 1 ? 'target' : `draft ${draft.number}`;
  const share =
    progress.percent === null ? null : `${formatProgress(Math.floor(progress.percent))} of ${name}`;
  if (draft.goal !== 'revise')
    return {
      id: 'total',
      value: formatTotals(outcome),
      label: share ?? (draft.number === 1 ? 'total' : name),
    };
  const label = `${describeProgress(draft, progress).figure} of ${formatNumber(draft.targetWords!)}`;
  return { id: 'total', value: share!, label };
}

/** What else a save would move, a sentence each. */
export function knockOnSentences(
  { begins, leaveWords }: SessionFormValues,
  { counting, words, source }: SessionReading,
  { calendar }: SessionContext,
): string[] {
  if (!counting || !words) return [];
  const { outcome, project, draft } = counting;
  const totalHidden = currentDraftOf(project).goal === 'revise' && outcome.total !== outcome.totalBefore;
  return [
    draft && begins === null && `The start of draft ${draftOf(counting).number} moves with it.`,
    ...outcome.knockOns.map((knockOn) => describeKnockOn(knockOn, calendar)),
    totalHidden && describeTotals(outcome),
    source && !leaveWords && `In “${source.project.title}”: ${describeOutcome(source.outcome, calendar)}`,
  ].filter((sentence) => typeof sentence === 'string');
}

/** What the writer has said about the count, and the way back. */
export function countNote(
  { begins, startCount }: SessionFormValues,
  { counting }: SessionReading,
): { message: string; undo?: Partial<SessionFormValues> } | undefined {
  if (!counting) return undefined;
  const { countJumped, changeUnknown } = counting.session;
  const invitation = changeUnknown ? ' Give Words at start to record what this session added.' : '';
  if (begins === 'file')
    return {
      message: 'Another file: its words are added to the total.',
      undo: { begins: null, wordsStart: null },
    };
  if (begins && counting.draft)
    return { message: `This session begins draft ${draftOf(counting).number}.`, undo: { begins: null } };
  if (startCount !== null)
    return { message: `The start count becomes ${formatNumber(startCount)}.`, undo: { startCount: null } };
  if (countJumped)
    return { message: `The total goes by this count.${invitation}`, undo: { countJumped: false } };
  return changeUnknown && { message: `No earlier count is known.${invitation}` };
}
