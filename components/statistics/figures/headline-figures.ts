import { type IconName } from '@/components/common/icon';
import { dayCount, type Day } from '@/domain/calendar';
import { capitalise, formatCount, formatDuration, formatNumber } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { amountOf, paceOf } from '@/domain/statistics/measure';
import { MEASURE_NAMES, paceParts } from '@/domain/statistics/measure-wording';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { isCalendarUnit, soFar } from '@/domain/statistics/periods';
import { averageSecondsOf, changesWords, gainedOf, secondsOf, type Totals } from '@/domain/statistics/totals';

import { leadingPhaseOf } from '../cards/leading-phase';
import { NO_PACE, NO_TIME, NO_WORDS, missing, type Figure } from './figure';
import { AMOUNT_MEANS, paceMeans } from './measure-figures';

export interface HeadlineFigure extends Figure {
  icon: IconName;
  /** Against the period before. */
  change?: string;
}

const isUntimed = ({ sessions, ms }: Totals) => sessions > 0 && ms === 0;
const formatMinutes = (minutes: number) => formatDuration(minutes * 60);

function addedAndCut(totals: Totals): string {
  const parts = [`${formatNumber(gainedOf(totals))}\u00a0added`, `${formatNumber(totals.cut)}\u00a0cut`];
  return (totals.words < 0 ? parts.reverse() : parts).join(' · ');
}

function nameOfBefore({ period: { length }, range }: PeriodReport, today: Day): string {
  if (isCalendarUnit(length))
    return range.last > today ? `by this point last ${length}` : `the ${length} before`;
  const days = dayCount(range);
  return `the ${days === 1 ? 'day' : days === 365 ? 'year' : `${formatNumber(days)}\u00a0days`} before`;
}

/** Four tiles for a period that has sessions, led by the measure of its main phase. */
export function headlineFigures(
  report: PeriodReport,
  filter: PhaseFilter,
  today: Day,
): Record<string, HeadlineFigure> {
  const totals = report.totals[filter];
  const phase = leadingPhaseOf(report, filter);
  const measure = report.measures[phase];
  const inPhase =
    filter === 'all' && report.totals[phase].sessions < totals.sessions
      ? `In ${PHASE_NAMES[phase]}`
      : undefined;
  const activeDays = report.activeDays[filter];
  const daysSoFar = Math.max(activeDays, dayCount(soFar(report.range, today)));

  const change = (
    of: PhaseFilter,
    read: (totals: Totals) => number | null,
    [more, less]: [string, string],
    format = formatNumber,
  ) => {
    const before = report.totalsBefore?.[of];
    const [now, then] = [read(report.totals[of]), before ? read(before) : null];
    if (now === null || then === null) return undefined;
    const name = nameOfBefore(report, today);
    return Math.abs(now - then) < 0.5
      ? `Same as ${name}`
      : `${format(Math.abs(now - then))} ${now > then ? more : less} than ${name}`;
  };

  const periodWords: HeadlineFigure = {
    label: totals.cut > 0 ? 'Net words' : 'Words',
    icon: 'document-text',
    value: formatNumber(totals.words),
    caption: !changesWords(totals) ? NO_WORDS : totals.cut > 0 ? addedAndCut(totals) : 'Added',
    // A month of cutting is not a worse month.
    change: change(filter, ({ words }) => (words < 0 || !changesWords(totals) ? null : words), [
      'more',
      'fewer',
    ]),
    explanation: `${AMOUNT_MEANS.words}, in the sessions that started in this period.`,
  };
  const periodAmount: HeadlineFigure = {
    label: measure === 'changed' ? 'Added or cut' : MEASURE_NAMES[measure].amount,
    icon: 'cut',
    value: formatNumber(amountOf(measure, report.totals[phase])),
    caption: filter === 'all' ? inPhase : `${formatNumber(totals.words)} net words`,
    change: change(phase, (some) => amountOf(measure, some), ['more', 'fewer']),
    explanation: `${AMOUNT_MEANS[measure]}, in this period’s ${PHASE_NAMES[phase]} sessions.`,
  };
  const pace = paceOf(measure, report.totals[phase]);
  const parts = pace === null ? null : paceParts(measure, pace);
  const gainingPaceOf = (some: Totals) => Math.max(0, paceOf(measure, some) ?? 0) || null;
  const periodPace: HeadlineFigure = {
    label: parts && measure !== 'time' ? capitalise(parts.unit) : MEASURE_NAMES[measure].pace,
    icon: 'speedometer',
    ...(parts
      ? { value: parts.value, caption: inPhase ?? 'On average' }
      : missing(measure === 'time' ? NO_TIME : NO_PACE)),
    change:
      measure === 'time'
        ? change(phase, gainingPaceOf, ['longer', 'shorter'], formatMinutes)
        : change(phase, gainingPaceOf, ['more', 'fewer']),
    explanation: paceMeans(measure),
  };
  const periodSeconds: HeadlineFigure = {
    label: 'Time',
    icon: 'time',
    ...(isUntimed(totals)
      ? missing(NO_TIME)
      : {
          value: formatDuration(secondsOf(totals)),
          caption: `On ${formatNumber(activeDays)} of ${formatCount(daysSoFar, 'day')}`,
        }),
    change: change(
      filter,
      (some) => (isUntimed(some) ? null : secondsOf(some) / 60),
      ['more', 'less'],
      formatMinutes,
    ),
    explanation: 'The length of this period’s sessions added up, without pauses.',
  };
  const average = measure === 'time' && filter !== 'all' ? null : averageSecondsOf(totals);
  const periodSessions: HeadlineFigure = {
    label: 'Sessions',
    icon: 'albums',
    value: formatNumber(totals.sessions),
    caption:
      average === null ? `On ${formatCount(activeDays, 'day')}` : `${formatDuration(average)} on average`,
    change: change(filter, ({ sessions }) => sessions, ['more', 'fewer']),
    explanation: 'The sessions that started in this period, however short.',
  };

  const periodActiveDays: HeadlineFigure = {
    label: 'Active days',
    icon: 'calendar',
    value: formatNumber(activeDays),
    caption: totals.ms > 0 ? `${formatDuration(secondsOf(totals) / activeDays)} a day` : undefined,
    explanation: 'The days of this period that have a session.',
  };

  if (measure === 'words')
    return { periodWords, periodWordsPerHour: periodPace, periodSeconds, periodSessions };
  if (measure !== 'time')
    return {
      periodAmount,
      ...(filter === 'all' ? { periodWords } : { periodPace }),
      periodSeconds,
      periodSessions,
    };
  return {
    periodSeconds,
    periodSessions,
    periodPace,
    ...(changesWords(totals) ? { periodWords } : { periodActiveDays }),
  };
}
