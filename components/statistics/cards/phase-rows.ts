import type { Calendar } from '@/domain/calendar';
import { formatCount, formatDuration } from '@/domain/format';
import { PHASES, type Phase } from '@/domain/phases';
import { amountOf, paceOf } from '@/domain/statistics/measure';
import { formatAmount, formatPace } from '@/domain/statistics/measure-wording';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { streaksOf } from '@/domain/statistics/streaks';
import type { Tally } from '@/domain/statistics/tally';
import { timeShareOf, wholePercents } from '@/domain/statistics/time-share';
import { secondsOf } from '@/domain/statistics/totals';

import { NO_TIME } from '../figures/figure';
import { formatShare } from '../figures/share-figures';
import { formatLastWorked, joinFacts } from './wording';

interface PhaseRow {
  phase: Phase;
  time: string;
  /** In the phase's own measure. */
  work: string;
  habit: string;
}

/** The period's work in each phase that was ever used. */
export function phaseRowsOf(report: PeriodReport, whole: Tally, calendar: Calendar): PhaseRow[] {
  const share = timeShareOf((phase) => report.totals[phase].ms);
  const percents = share && wholePercents(share);
  return PHASES.flatMap((phase) => {
    const latest = whole.phases[phase].days.at(-1);
    if (!latest) return [];
    const lastWorked = formatLastWorked(latest.day, calendar.today);
    const totals = report.totals[phase];
    if (totals.sessions === 0)
      return { phase, time: 'No sessions', work: '', habit: `Last worked ${lastWorked}` };

    const measure = report.measures[phase];
    const pace = paceOf(measure, totals);
    const { activeWeeks } = streaksOf(report.tally.phases[phase].runs, calendar, []);
    return {
      phase,
      time:
        totals.ms > 0
          ? `${formatDuration(secondsOf(totals))} · ${formatShare(percents![phase], totals.ms)}`
          : NO_TIME,
      work: joinFacts(
        measure !== 'time' && formatAmount(measure, amountOf(measure, totals)),
        pace !== null && formatPace(measure, pace),
      ),
      habit: joinFacts(
        `${formatCount(totals.sessions, 'session')} in ${formatCount(activeWeeks, 'week')}`,
        `last worked ${lastWorked}`,
      ),
    };
  });
}
