import { dayOfIso, type Day } from '../calendar';
import type { NumberedDraft } from '../drafts/drafts';
import { beganOverTarget } from '../drafts/offers';
import type { Project } from '../records';
import type { DraftDay } from './draft-days';
import { FEWEST_REAL_PACE_DAYS, daysBefore, gainIn, isUnderWay, type Finishes } from './forecast';

export interface Forecast {
  finish: Day;
  /** Null until there are four weeks to compare. With no `latest`, it ends "or later". */
  range: { earliest: Day; latest: Day | null } | null;
}

/** A gain is that of sessions, so a jump in the count is none. */
type WhyNoFinish = 'noSessions' | 'noGain' | 'oneLargeDay' | 'overACentury';

/** The one answer to "will I finish in time?". It rests on the likely finish alone. */
export type Verdict =
  | { kind: 'notActive'; status: Exclude<Project['status'], 'active'> }
  | { kind: 'noTarget' }
  /** `words` is how far the draft is past its target. One that began there has reached nothing. */
  | { kind: 'overTarget' | 'reached'; words: number }
  /** There is no telling how long for a draft that has not begun, or on the first day back. */
  | { kind: 'tooSoon'; daysToWait: number | null }
  | { kind: 'noFinish'; reason: WhyNoFinish }
  | { kind: 'deadlinePassed'; forecast: Forecast | null }
  | { kind: 'noDeadline'; forecast: Forecast }
  | { kind: 'onTrack'; forecast: Forecast; slowWeekIsLate: boolean }
  | { kind: 'late'; forecast: Forecast; daysLate: number };

interface Standing extends Finishes {
  status: Project['status'];
  draft: NumberedDraft;
  /** What the target is a target for: the words revised, or the manuscript's total. */
  count: number;
  gainToday: number;
  /** The draft's recent days. */
  days: readonly DraftDay[];
}

function forecastOf({ likelyFinish: finish, earliestFinish: earliest, latestFinish }: Finishes, today: Day) {
  if (finish === null) return null;
  const latest = latestFinish !== null && latestFinish - today <= 2 * (finish - today) ? latestFinish : null;
  return { finish, range: earliest === null ? null : { earliest, latest } };
}

function withoutFinish({ realPace, realPaceDays, gainToday, days }: Standing, today: Day): Verdict {
  if (realPace === null) {
    const hasBegun = days.some((each) => each.day <= today && isUnderWay(each));
    return { kind: 'tooSoon', daysToWait: hasBegun ? FEWEST_REAL_PACE_DAYS - realPaceDays : null };
  }
  if (realPace > 0) return { kind: 'noFinish', reason: 'overACentury' };
  if (gainToday > 0) return { kind: 'tooSoon', daysToWait: null };
  const lately = daysBefore(today, realPaceDays, days);
  if (gainIn(lately) > 0) return { kind: 'noFinish', reason: 'oneLargeDay' };
  const hasWorked = lately.length > 0 || days.some(({ day }) => day === today);
  return { kind: 'noFinish', reason: hasWorked ? 'noGain' : 'noSessions' };
}

export function verdictOf(standing: Standing, today: Day): Verdict {
  const { status, draft, count, latestFinish } = standing;
  if (status !== 'active') return { kind: 'notActive', status };
  if (draft.targetWords === null) return { kind: 'noTarget' };
  const words = draft.goal === 'cut' ? draft.targetWords - count : count - draft.targetWords;
  if (words >= 0) return { kind: words > 0 && beganOverTarget(draft) ? 'overTarget' : 'reached', words };

  const forecast = forecastOf(standing, today);
  const deadline = draft.deadline === null ? null : dayOfIso(draft.deadline);
  if (deadline !== null && deadline < today) return { kind: 'deadlinePassed', forecast };
  if (forecast === null) return withoutFinish(standing, today);
  if (deadline === null) return { kind: 'noDeadline', forecast };
  if (forecast.finish > deadline) return { kind: 'late', forecast, daysLate: forecast.finish - deadline };
  return {
    kind: 'onTrack',
    forecast,
    slowWeekIsLate: forecast.range !== null && (latestFinish ?? Infinity) > deadline,
  };
}
