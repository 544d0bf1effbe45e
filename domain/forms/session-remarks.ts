import { formatCount, formatNumber, formatWallClock } from '../format';
import { PHASE_NAMES } from '../phases';
import { MOST_SESSION_WORDS } from '../records';
import { describeKnockOn, describeOutcome } from '../sessions/count-wording';
import { cutOf, follows } from '../sessions/counts';
import { knownSeconds, speedOf, wordsPerHour } from '../sessions/measures';
import { findOverlap, usualSpeed } from '../sessions/nearby';
import { textOfCount } from './count-text';
import { timeContextOf, type SessionContext, type SessionFormValues } from './session-form';
import type { SessionReading } from './session-reading';
import { minuteTexts } from './session-times';

const LONG_SESSION_SECONDS = 4 * 3600;
const UNLIKELY_WORDS_PER_HOUR = 5000;
const UNLIKELY_TIMES_USUAL = 3;
const UNLIKELY_CUT_PER_HOUR = 10_000;
/** A paragraph or a page can go in a moment. */
const SMALL_CUT = 500;
const LARGE_FIRST_COUNT = 3000;

/** Something to say before Save, which never blocks it. */
export interface Remark {
  message: string;
  /** Each sets some fields in one tap. */
  fixes?: Fix[];
}

interface Fix {
  label: string;
  value: Partial<SessionFormValues>;
}

type Facts = SessionReading & { values: SessionFormValues; context: SessionContext };

/** Likely slips, then what else a save would move. */
export function sessionRemarks(
  values: SessionFormValues,
  reading: SessionReading,
  context: SessionContext,
): Remark[] {
  const facts = { ...reading, values, context };
  const aboutWords =
    startCountRemark(facts) ?? preparationRemark(facts) ?? cutRemark(facts) ?? speedRemark(facts);
  return [
    aboutWords,
    lengthRemark(facts),
    overlapRemark(facts),
    moveRemark(facts),
    ...(reading.outcome?.knockOns ?? []).map((knockOn) => ({
      message: describeKnockOn(knockOn, context.calendar),
    })),
  ].filter((remark) => remark !== undefined);
}

const logsOf = ({ projects, sessionsOf }: SessionContext) => projects.map(({ id }) => sessionsOf(id));

function withoutTime({ times, context }: Facts): Fix[] {
  if (!times || times.timing === 'none') return [];
  const { day } = minuteTexts(times, timeContextOf(context));
  return [{ label: 'Log it without a time', value: { timeBy: 'minutes', day, minutes: '' } }];
}

function startCountRemark(facts: Facts): Remark | undefined {
  const { values, project, words, first } = facts;
  if (!project) return undefined;
  if (values.startCount !== null) {
    const undo = { label: 'Undo', value: { startCount: null } };
    return { message: `The start count becomes ${formatNumber(values.startCount)}.`, fixes: [undo] };
  }
  if (!words || !first || !follows(words) || words.wordsAdded <= LARGE_FIRST_COUNT) return undefined;
  const startCount = project.startCount + words.wordsAdded;
  return {
    message: `${formatCount(words.wordsAdded, 'word')} in one session?`,
    fixes: [
      { label: 'This is my start count', value: { startCount } },
      ...(speedRemark(facts) ? withoutTime(facts) : []),
    ],
  };
}

function preparationRemark({ words, preparation = 0, runningCount = 0 }: Facts): Remark | undefined {
  if (!words || !follows(words) || preparation <= 0 || preparation > runningCount) return undefined;
  const fix = {
    label: 'Those are not in the manuscript',
    value: { wordsStart: textOfCount(runningCount - preparation) },
  };
  return {
    message: `Words at start includes ${formatCount(preparation, 'word')} of research or outlining.`,
    fixes: [fix],
  };
}

function cutRemark(facts: Facts): Remark | undefined {
  const { words, times, runningCount = 0 } = facts;
  if (!words) return undefined;
  const cut = cutOf(words);
  const overHalf = words.wordsAdded < 0 && -words.wordsAdded > (words.wordsStart ?? runningCount) / 2;
  const seconds = times ? (knownSeconds(times) ?? 0) : 0;
  const tooFast = cut > SMALL_CUT && (wordsPerHour(cut, seconds) ?? 0) > UNLIKELY_CUT_PER_HOUR;
  if (!overHalf && !tooFast) return undefined;

  // The usual slip is a session's words typed as the count, or into Cut.
  const meant = words.wordsEnd ?? -words.wordsAdded;
  const mayBeAdded = meant > 0 && meant <= MOST_SESSION_WORDS && (overHalf || meant <= LARGE_FIRST_COUNT);
  const added: Fix = {
    label: `I added ${formatCount(meant, 'word')}`,
    value: { countBy: 'change', added: textOfCount(meant), cut: '', wordsEnd: '' },
  };
  return {
    message: `A cut of ${formatCount(cut, 'word')} is ${overHalf ? 'over half the manuscript' : 'very fast for that time'}. Is it right?`,
    fixes: mayBeAdded ? [added] : withoutTime(facts),
  };
}

function speedRemark(facts: Facts): Remark | undefined {
  const { words, times, values, context } = facts;
  const speed = words && times && speedOf({ ...times, ...words });
  if (!speed || speed < 0) return undefined;
  const usual = usualSpeed(logsOf(context), values.phase, context.original.id);
  const beyondUsual = usual !== null && speed > UNLIKELY_TIMES_USUAL * usual;
  if (!beyondUsual && speed <= UNLIKELY_WORDS_PER_HOUR) return undefined;
  const verdict = beyondUsual
    ? `over three times your usual ${formatNumber(usual)} for ${PHASE_NAMES[values.phase]}`
    : 'very fast';
  return {
    message: `${formatCount(speed, 'word')} an hour is ${verdict}. Were some written at another time?`,
    fixes: withoutTime(facts),
  };
}

function lengthRemark({ times, context }: Facts): Remark | undefined {
  if (!times || (knownSeconds(times) ?? 0) <= LONG_SESSION_SECONDS) return undefined;
  const timed = context.original.source === 'timer';
  return { message: `Over four hours. ${timed ? 'Was the timer left running?' : 'Is it right?'}` };
}

function overlapRemark({ times, context }: Facts): Remark | undefined {
  const other = times?.timing === 'clock' && findOverlap(logsOf(context), times, context.original.id);
  if (!other) return undefined;
  const end = formatWallClock(other.wallStart + other.endAt - other.startAt);
  return { message: `This overlaps your session from ${formatWallClock(other.wallStart)} to ${end}.` };
}

function moveRemark({ source, values, context }: Facts): Remark | undefined {
  if (!source) return undefined;
  const { project, outcome } = source;
  if (values.leaveWords) {
    const undo = { label: 'Undo', value: { leaveWords: false } };
    return { message: `“${project.title}” keeps the words on their day, with no time.`, fixes: [undo] };
  }
  const leave = { label: 'Leave the words on their day', value: { leaveWords: true } };
  return {
    message: `In “${project.title}”: ${describeOutcome(outcome, context.calendar)}`,
    fixes: outcome.knockOns.length > 0 ? [leave] : [],
  };
}
