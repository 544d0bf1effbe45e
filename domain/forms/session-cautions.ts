import { draftAt, draftsOf } from '../drafts/drafts';
import { formatCount, formatNumber, formatWallClock } from '../format';
import { PHASE_NAMES } from '../phases';
import { MOST_SESSION_WORDS } from '../records';
import { countsAround, slotOf } from '../sessions/count-history';
import { nameSession } from '../sessions/count-wording';
import { countedAtOf, cutOf, follows } from '../sessions/counts';
import { isLeapFor, logsOf, nextInFile, rewriteAhead } from '../sessions/marks';
import { knownSeconds, speedOf } from '../sessions/measures';
import { findOverlap, usualSpeed } from '../sessions/nearby';
import { isTooFast, isUnderHalf } from '../sessions/plausibility';
import { textOfCount } from './count-text';
import { gaveStartCount, isFirstWords } from './session-answers';
import type { Counting } from './session-counting';
import { timeContextOf, type SessionContext, type SessionFormValues } from './session-form';
import type { SessionReading } from './session-reading';
import { minuteTexts } from './session-times';

const LONG_SESSION_SECONDS = 4 * 3600;
const UNLIKELY_TIMES_USUAL = 3;
const MOST_FIXES = 3;

/** A likely slip. It never blocks Save. */
export interface Caution {
  message: string;
  /** The likeliest first. */
  fixes: CautionFix[];
}

/** Sets some fields in one tap, or opens another session. */
export interface CautionFix {
  label: string;
  value: Partial<SessionFormValues> | { openSession: string };
}

type Facts = Counting & { values: SessionFormValues; context: SessionContext };
type Offered = CautionFix | false | undefined;

const caution = (message: string, ...fixes: Offered[]): Caution => ({
  message,
  fixes: fixes.filter((fix) => fix !== undefined && fix !== false).slice(0, MOST_FIXES),
});

/** The first that applies. */
export function sessionCaution(
  values: SessionFormValues,
  { counting, words, times }: SessionReading,
  context: SessionContext,
): Caution | undefined {
  if (!counting) return undefined;
  const facts = { ...counting, values, context };
  const checks = [
    ...(words ? [startCountChanged, afterPreparation, underHalf, leap, otherStart, fastCut] : []),
    ...(times ? [tooFast, tooLong, overlap] : []),
  ];
  return checks.reduce<Caution | undefined>((found, check) => found ?? check(facts), undefined);
}

function startCountChanged({ history, session: { wordsEnd }, project, values, context }: Facts) {
  const saved = context.projects.find(({ id }) => id === project.id)!;
  if (!gaveStartCount({ ...history, basis: saved }) || values.startCount !== null) return undefined;
  if (wordsEnd === null || wordsEnd === saved.startCount) return undefined;
  return caution(`Your start count of ${formatNumber(saved.startCount)} came from this session.`, {
    label: 'Correct both',
    value: { startCount: wordsEnd },
  });
}

function afterPreparation({ history, session, running }: Facts) {
  if (!follows(session) || session.changeUnknown) return undefined;
  const upTo = (place: Parameters<typeof slotOf>[1]) => history.sums.preparation[slotOf(history, place)]!;
  const words = upTo(session) - upTo(countsAround(history, session).since);
  if (words <= 0 || words > running! || isUnderHalf(session.wordsEnd!, running! - words)) return undefined;
  return caution(`Words at start includes ${formatCount(words, 'word')} of research or outlining.`, {
    label: 'Those are not in the manuscript',
    value: { wordsStart: textOfCount(running! - words), countJumped: true },
  });
}

function underHalf(facts: Facts) {
  const { session, running } = facts;
  if (!follows(session) || session.changeUnknown || !isUnderHalf(session.wordsEnd!, running!))
    return undefined;
  const slip = slipBefore(facts);
  const file: CautionFix = { label: 'This is another file', value: { wordsStart: '0', begins: 'file' } };
  const last = `your last count, ${formatNumber(running!)}`;
  return caution(
    slip ? `Was ${last}, a slip? This is under half of it.` : `This is under half of ${last}.`,
    slip,
    ...(nextInFile(facts.history, session) ? [file, ...drafts(facts)] : [...drafts(facts), file]),
    added(session.wordsEnd!),
  );
}

function leap(facts: Facts) {
  const { history, session, running, project, context } = facts;
  const change = session.wordsAdded;
  if (!isLeapFor(context, session, change)) return undefined;
  const size = formatCount(Math.abs(change), 'word');
  if (!follows(session)) {
    const message = `${size} ${change < 0 ? 'cut ' : ''}in one session?`;
    return caution(
      message,
      ...(otherStart(facts)?.fixes ?? []),
      change < 0 ? added(-change) : tooFast(facts)?.fixes[0],
    );
  }
  const inFirstDraft = draftAt(draftsOf(project), countedAtOf(session)).number === 1;
  const first = inFirstDraft && isFirstWords(history, session);
  return caution(
    `This is ${size} ${change < 0 ? 'below' : 'above'} your last count, ${formatNumber(running!)}.`,
    change < 0 && slipBefore(facts),
    first && { label: 'This is my start count', value: { startCount: session.wordsEnd } },
    { label: `Not all ${change < 0 ? 'cut' : 'written'} in this session`, value: { countJumped: true } },
    tooFast(facts)?.fixes[0],
  );
}

function otherStart(facts: Facts) {
  const { history, session, running, outcome, values, context } = facts;
  const { wordsStart, wordsEnd, countJumped } = session;
  if (wordsStart === null || wordsEnd === null || running === null) return undefined;
  if (wordsStart === running || countJumped || values.begins === 'file') return undefined;
  const next = wordsStart === 0 && nextInFile(history, session);
  return caution(
    `Your last count was ${formatNumber(running)}, so this is taken as another file, and the total will be ${formatNumber(outcome.total)}.`,
    next && { label: `${nameSession(next, context.calendar)} is in this file`, value: { begins: 'file' } },
    ...(wordsStart === 0 ? drafts(facts) : []),
    { label: 'Same manuscript: use my count', value: { countJumped: true } },
  );
}

function fastCut(facts: Facts) {
  const { session, running } = facts;
  const cut = cutOf(session);
  const start = session.wordsStart ?? running;
  const overHalf = start !== null && cut > 0 && isUnderHalf(start + session.wordsAdded, start);
  if (!overHalf && !isTooFast(-cut, knownSeconds(session) ?? 0)) return undefined;
  return caution(
    `A cut of ${formatCount(cut, 'word')} is ${overHalf ? 'over half the manuscript' : 'very fast for that time'}.`,
    // The usual slip is a session's words typed as the count, or into Cut.
    (overHalf || session.wordsEnd === null) && added(session.wordsEnd ?? -session.wordsAdded),
    !overHalf && withoutTime(facts),
  );
}

function tooFast(facts: Facts) {
  const { session, context } = facts;
  const speed = speedOf(session);
  if (!speed || speed < 0) return undefined;
  const usual = usualSpeed(logsOf(context), session.phase, session.id);
  const beyondUsual = usual !== null && speed > UNLIKELY_TIMES_USUAL * usual;
  if (!beyondUsual && !isTooFast(speed, 3600)) return undefined;
  const verdict = beyondUsual
    ? `over three times your usual ${formatNumber(usual)} for ${PHASE_NAMES[session.phase]}`
    : 'very fast';
  return caution(
    `${formatCount(speed, 'word')} an hour is ${verdict}. Were some written at another time?`,
    withoutTime(facts),
  );
}

function tooLong({ session }: Facts) {
  if ((knownSeconds(session) ?? 0) <= LONG_SESSION_SECONDS) return undefined;
  return caution(
    `Over four hours. ${session.source === 'timer' ? 'Was the timer left running?' : 'Is it right?'}`,
  );
}

function overlap({ session, context }: Facts) {
  const other = session.timing === 'clock' && findOverlap(logsOf(context), session, session.id);
  if (!other) return undefined;
  const { title } = context.projects.find(({ id }) => id === other.projectId)!;
  const end = formatWallClock(other.wallStart + other.endAt - other.startAt);
  return caution(`This overlaps your ${formatWallClock(other.wallStart)} to ${end} session in “${title}”.`);
}

/** A way to the last count, if that leapt up. */
function slipBefore({ history, session, context }: Facts): Offered {
  const { last } = countsAround(history, session);
  const leapt =
    last && (last.changeUnknown || (last.wordsAdded > 0 && isLeapFor(context, last, last.wordsAdded)));
  return leapt && { label: 'Open that session', value: { openSession: last.id } };
}

function drafts({ history, project, session }: Facts): Offered[] {
  const ahead = rewriteAhead(history, project.drafts, session);
  return [
    ahead && {
      label: `This begins draft ${project.drafts.indexOf(ahead) + 2}`,
      value: { begins: 'nextDraft' },
    },
    { label: 'This begins a new draft', value: { begins: 'newDraft' } },
  ];
}

function added(words: number): Offered {
  if (words <= 0 || words > MOST_SESSION_WORDS) return undefined;
  return {
    label: `I added ${formatCount(words, 'word')}`,
    value: { countBy: 'change', added: textOfCount(words), cut: '', wordsEnd: '' },
  };
}

function withoutTime({ session, context }: Facts): Offered {
  if (session.timing === 'none') return undefined;
  const { day } = minuteTexts(session, timeContextOf(context));
  return { label: 'Log it without a time', value: { timeBy: 'minutes', day, minutes: '' } };
}
