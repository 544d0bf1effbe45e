import type { Day } from '@/domain/calendar';
import { capitalise, formatCount, formatNearDate } from '@/domain/format';
import { formatRoughSpan } from '@/domain/statistics/format';
import { REAL_PACE_DAYS } from '@/domain/statistics/forecast';
import type { GoalStatistics } from '@/domain/statistics/goal-statistics';

export interface VerdictWording {
  tone: 'good' | 'behind' | 'neutral';
  headline: string;
  detail: string;
}

export function verdictWording({ verdict, realPaceDays }: GoalStatistics, today: Day): VerdictWording {
  const lately = `the last ${realPaceDays === REAL_PACE_DAYS ? 'four weeks' : formatCount(realPaceDays, 'day')}`;
  const finishing = (day: Day) => `${capitalise(formatNearDate(day, today))}, at your pace of ${lately}`;
  const say = (tone: VerdictWording['tone'], headline: string, detail: string) => ({
    tone,
    headline,
    detail,
  });

  switch (verdict.kind) {
    case 'notActive':
    case 'noTarget':
      return say('neutral', 'No target yet', 'Set one to see when you will finish');
    case 'overTarget':
    case 'reached':
      return say(
        'good',
        'Target reached',
        verdict.words > 0 ? `${formatCount(verdict.words, 'word')} over` : 'To the word',
      );
    case 'deadlinePassed':
      return say(
        'behind',
        'Deadline passed',
        verdict.forecast === null
          ? 'Set a new one to get a target for each day'
          : finishing(verdict.forecast.finish),
      );
    case 'tooSoon':
      return say(
        'neutral',
        'Too soon to tell',
        `A forecast needs ${formatCount(verdict.daysToWait ?? 1, 'more day')} of history`,
      );
    case 'noFinish':
      return say('neutral', 'No finish to forecast', `The draft has not grown in ${lately}`);
    case 'noDeadline':
      return say(
        'neutral',
        `Likely to finish ${formatNearDate(verdict.forecast.finish, today)}`,
        `At your pace of ${lately}`,
      );
    case 'onTrack':
      return say('good', 'On track', finishing(verdict.forecast.finish));
    case 'late':
      return say(
        'behind',
        `${capitalise(formatRoughSpan(verdict.daysLate))} late`,
        finishing(verdict.forecast.finish),
      );
  }
}
