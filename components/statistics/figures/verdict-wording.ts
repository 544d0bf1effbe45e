import type { Day } from '@/domain/calendar';
import { capitalise, formatCount, formatNearDate } from '@/domain/format';
import { formatRoughSpan } from '@/domain/statistics/format';
import { REAL_PACE_DAYS, type GoalStatistics } from '@/domain/statistics/goal-statistics';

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
    case 'noTarget':
      return say('neutral', 'No target yet', 'Set one to see when you will finish');
    case 'reached':
      return say(
        'good',
        'Target reached',
        verdict.wordsOver > 0 ? `${formatCount(verdict.wordsOver, 'word')} over` : 'To the word',
      );
    case 'deadlinePassed':
      return say(
        'behind',
        'Deadline passed',
        verdict.finish === null ? 'Set a new one to get a target for each day' : finishing(verdict.finish),
      );
    case 'tooSoon':
      return say(
        'neutral',
        'Too soon to tell',
        `A forecast needs ${formatCount(verdict.daysToWait, 'more day')} of history`,
      );
    case 'noGain':
      return say('neutral', 'No finish to forecast', `The draft has not grown in ${lately}`);
    case 'overACentury':
      return say('neutral', 'No finish to forecast', `Over a century away at your pace of ${lately}`);
    case 'noDeadline':
      return say(
        'neutral',
        `Likely to finish ${formatNearDate(verdict.finish, today)}`,
        `At your pace of ${lately}`,
      );
    case 'onTrack': {
      const spare = verdict.daysFromDeadline;
      return say(
        'good',
        spare === 0 ? 'On track, to the day' : `On track, with ${formatCount(spare, 'day')} to spare`,
        finishing(verdict.finish),
      );
    }
    case 'early':
      return say(
        'good',
        `On track, ${formatRoughSpan(verdict.daysFromDeadline)} early`,
        finishing(verdict.finish),
      );
    case 'late':
      return say(
        'behind',
        `${capitalise(formatRoughSpan(verdict.daysFromDeadline))} late`,
        finishing(verdict.finish),
      );
  }
}
