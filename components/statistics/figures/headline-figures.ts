import { type IconName } from '@/components/common/icon';
import { dayCount, type Day } from '@/domain/calendar';
import { formatCount, formatDuration, formatNumber, formatSigned } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { paceOf } from '@/domain/statistics/measure';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { isCalendarUnit, soFar } from '@/domain/statistics/periods';
import {
  averageSecondsOf,
  gainedOf,
  changesWords,
  isOnlyTime,
  secondsOf,
  type Totals,
} from '@/domain/statistics/totals';

import { NO_TIME, NO_WORDS, missing, rateLabel, readingOf, whyNoSpeed, type Figure } from './figure';
import { writingAlone } from './speed-figures';

export interface HeadlineFigure extends Figure {
  icon: IconName;
  /** Against the period before. */
  change?: string;
}

type Headline = Record<string, HeadlineFigure>;

const NONE_IN_PERIOD = 'No sessions';

const isUntimed = ({ sessions, ms }: Totals) => sessions > 0 && ms === 0;

const signedDuration = (minutes: number) =>
  (minutes < 0 ? '−' : '+') + formatDuration(Math.abs(minutes) * 60);

function addedAndCut(totals: Totals): string {
  const parts = [`${formatNumber(gainedOf(totals))}\u00a0added`, `${formatNumber(totals.cut)}\u00a0cut`];
  return (totals.words < 0 ? parts.reverse() : parts).join(' · ');
}

function nameOfBefore({ period: { length }, range }: PeriodReport, today: Day): string {
  if (!isCalendarUnit(length))
    return `prior\u00a0${length === '365' ? 'year' : formatCount(dayCount(range), 'day').replace(' ', '\u00a0')}`;
  return range.last > today ? `this point last\u00a0${length}` : `prior\u00a0${length}`;
}

export function headlineFigures(report: PeriodReport, filter: PhaseFilter, today: Day): Headline {
  const totals = report.totals[filter];
  const before = report.totalsBefore?.[filter];
  const noWords = totals.sessions > 0 ? NO_WORDS : NONE_IN_PERIOD;
  const averageSeconds = averageSecondsOf(totals);

  const prior = nameOfBefore(report, today);
  const speed = paceOf('words', totals);
  const activeDays = report.activeDays[filter];
  const daysSoFar = Math.max(activeDays, dayCount(soFar(report.range, today)));

  const change = (measure: (totals: Totals) => number | null, format = formatSigned) => {
    if (!before || before.sessions + totals.sessions === 0) return undefined;
    const [now, then] = [measure(totals), measure(before)];
    if (now === null || then === null) return undefined;
    return Math.abs(now - then) < 0.5 ? `Same as ${prior}` : `${format(now - then)} on ${prior}`;
  };

  const words: Headline = {
    periodWords: {
      label: 'Words',
      icon: 'document-text',
      value: formatNumber(totals.words),
      caption: changesWords(totals) ? addedAndCut(totals) : noWords,
      change:
        changesWords(totals) || (before && changesWords(before)) ? change(({ words }) => words) : undefined,
      explanation: 'Words added less words cut, in the sessions that started in this period.',
    },
    periodWordsPerHour: {
      label: rateLabel(speed, 'an hour'),
      icon: 'speedometer',
      ...readingOf(
        speed,
        (known) => ({
          value: formatNumber(Math.abs(known)),
          caption: writingAlone(filter, known, paceOf('words', report.totals.writing)) ?? 'On average',
        }),
        changesWords(totals) ? whyNoSpeed(totals.sessions, totals.ms) : noWords,
      ),
      // A cut is compared only with a cut.
      change: change((some) => {
        const other = paceOf('words', some);
        return speed !== null && other !== null && other < 0 === speed < 0 ? Math.abs(other) : null;
      }),
      explanation:
        'This period’s net change in words, divided by its hours. Sessions under a minute, or with no time, are left out.',
    },
  };
  const time: Headline = {
    periodSeconds: {
      label: 'Time',
      icon: 'time',
      ...(isUntimed(totals)
        ? missing(NO_TIME)
        : {
            value: formatDuration(secondsOf(totals)),
            caption:
              totals.sessions > 0
                ? `On ${formatNumber(activeDays)} of ${formatCount(daysSoFar, 'day')}`
                : NONE_IN_PERIOD,
          }),
      change: change((some) => (isUntimed(some) ? null : secondsOf(some) / 60), signedDuration),
      explanation: 'The length of this period’s sessions added up, without pauses.',
    },
    periodSessions: {
      label: 'Sessions',
      icon: 'albums',
      value: formatNumber(totals.sessions),
      caption:
        averageSeconds !== null
          ? `${formatDuration(averageSeconds)} on average`
          : totals.sessions > 0
            ? `On ${formatCount(activeDays, 'day')}`
            : 'None in this period',
      change: change(({ sessions }) => sessions),
      explanation: 'The sessions that started in this period, however short.',
    },
  };
  return isOnlyTime(totals) ? { ...time, ...words } : { ...words, ...time };
}
