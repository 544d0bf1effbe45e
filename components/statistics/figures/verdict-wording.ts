import type { Day } from '@/domain/calendar';
import type { DraftGoal } from '@/domain/drafts/drafts';
import { capitalise, formatCount, formatNearDate } from '@/domain/format';
import { REAL_PACE_DAYS } from '@/domain/statistics/forecast';
import { formatRoughSpan } from '@/domain/statistics/format';
import type { GoalStatistics } from '@/domain/statistics/goal-statistics';
import type { Forecast } from '@/domain/statistics/verdict';

export interface VerdictWording {
  tone: 'good' | 'behind' | 'neutral';
  /** In two or three words, for where there is one line. */
  brief: string;
  headline: string;
  detail: string;
}

const NO_GAIN: Record<DraftGoal, (lately: string) => string> = {
  write: (lately) => `Your sessions of ${lately} did not add more than they cut`,
  revise: (lately) => `No words revised were logged in ${lately}`,
  cut: (lately) => `Your sessions of ${lately} did not cut more than they added`,
};

/** Null where there is nothing to judge: the project has no target, or is not active. */
export function verdictWording(
  { verdict, draft, realPaceDays, gainToday }: GoalStatistics,
  today: Day,
): VerdictWording | null {
  const date = (day: Day) => formatNearDate(day, today);
  const lately = `the last ${realPaceDays === REAL_PACE_DAYS ? 'four weeks' : formatCount(realPaceDays, 'day')}`;
  const basis = ({ finish, range }: Forecast) => {
    if (!range || range.earliest === range.latest) return `At your pace of ${lately}`;
    const worst = range.latest === null ? `${date(finish)} or later` : date(range.latest);
    return `${capitalise(date(range.earliest))} at your best recent week, ${worst} at your worst`;
  };
  const say = (tone: VerdictWording['tone'], brief: string, detail: string, finish?: Day) => ({
    tone,
    brief,
    headline: finish === undefined ? brief : `${brief}: ${date(finish)}`,
    detail,
  });

  switch (verdict.kind) {
    case 'noTarget':
    case 'notActive':
      return null;
    case 'overTarget':
      return say(
        'neutral',
        `${formatCount(verdict.words, 'word')} over the target`,
        'It was already longer when you began',
      );
    case 'reached': {
      const past = `${formatCount(verdict.words, 'word')} ${draft.goal === 'cut' ? 'under' : 'over'}`;
      if (draft.goal === 'revise')
        return say('good', 'Revision finished', 'You have worked through every word');
      return say('good', 'Target reached', verdict.words > 0 ? past : 'To the word');
    }
    case 'tooSoon': {
      const unknownWait =
        gainToday > 0
          ? 'Today’s work counts toward a forecast from tomorrow'
          : 'A forecast comes a week after the first words';
      return say(
        'neutral',
        'Too soon to tell',
        verdict.daysToWait === null
          ? unknownWait
          : `A forecast needs ${formatCount(verdict.daysToWait, 'more day')}`,
      );
    }
    case 'noFinish': {
      const why = {
        noSessions: `No sessions in ${lately}`,
        noGain: NO_GAIN[draft.goal](lately),
        oneLargeDay: `Apart from one large day, there was no progress in ${lately}`,
        overACentury: `Over a century away at your pace of ${lately}`,
      };
      return say('neutral', 'No finish to forecast', why[verdict.reason]);
    }
    case 'deadlinePassed':
      return say(
        'behind',
        'Deadline passed',
        verdict.forecast
          ? `Likely to finish ${date(verdict.forecast.finish)}. ${basis(verdict.forecast)}`
          : 'Set a new one to get a target for each day',
      );
    case 'noDeadline':
      return say('neutral', `Likely to finish ${date(verdict.forecast.finish)}`, basis(verdict.forecast));
    case 'onTrack': {
      const warning = verdict.slowWeekIsLate ? '. More weeks like your worst would make you late.' : '';
      return say('good', 'On track', basis(verdict.forecast) + warning, verdict.forecast.finish);
    }
    case 'late': {
      const span = formatRoughSpan(verdict.daysLate).replace(/^about /, '');
      return say('behind', `About ${span} late`, basis(verdict.forecast), verdict.forecast.finish);
    }
  }
}
