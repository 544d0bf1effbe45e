import type { DayRules } from '../calendar';
import { formatCount, formatDuration } from '../format';
import type { LoggedSession } from '../records';
import { countedAtOf } from '../sessions/counts';
import { sessionDay } from '../sessions/days';
import { knownSeconds } from '../sessions/measures';
import type { NumberedDraft } from './drafts';
import { draftName } from './wording';

function formatSpan(days: number): string {
  if (days < 14) return formatCount(days, 'day');
  return days < 183 ? formatCount(days / 7, 'week') : formatCount(days / 30.44, 'month');
}

const formatHours = (seconds: number) =>
  seconds < 10 * 3600 ? formatDuration(seconds) : formatCount(seconds / 3600, 'hour');

/** What the draft that ends at `endsAt` took. Null if it has no sessions. They are in the order of their days. */
export function sumUpDraft(
  draft: NumberedDraft,
  endsAt: number,
  sessions: readonly LoggedSession[],
  rules: DayRules,
): string | null {
  const own = sessions.filter((session) => {
    const countedAt = countedAtOf(session);
    return draft.startedAt <= countedAt && countedAt < endsAt;
  });
  if (own.length === 0) return null;
  const span = formatSpan(sessionDay(own.at(-1)!, rules) - sessionDay(own[0]!, rules) + 1);
  const seconds = own.reduce((sum, session) => sum + (knownSeconds(session) ?? 0), 0);
  const took = seconds > 0 ? `${formatHours(seconds)} over ${span}` : span;
  return `${draftName(draft)} took ${took}. Its sessions stay in your statistics.`;
}
