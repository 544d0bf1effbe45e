import { dayCount } from '@/domain/calendar';
import { formatDuration, formatNumber, formatSigned } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { PeriodReport } from '@/domain/statistics/period-report';
import {
  averageSecondsOf,
  gainedOf,
  hasWords,
  isOnlyTime,
  secondsOf,
  shownSpeedOf,
  speedOf,
  type Totals,
} from '@/domain/statistics/totals';

import { NO_WORDS, TOO_BRIEF, readingOf, type Figures } from './figure';
import { speedCaption } from './speed-figures';

const NONE_IN_PERIOD = 'No sessions';

const signedDuration = (minutes: number) =>
  (minutes < 0 ? '−' : '+') + formatDuration(Math.abs(minutes) * 60);

function addedAndCut(totals: Totals): string {
  const parts = [`${formatNumber(gainedOf(totals))}\u00a0added`, `${formatNumber(totals.cut)}\u00a0cut`];
  return (totals.words < 0 ? parts.reverse() : parts).join(' · ');
}

export function headlineFigures(report: PeriodReport, filter: PhaseFilter): Figures {
  const totals = report.totals[filter];
  const before = report.totalsBefore[filter];
  const noWords = totals.sessions > 0 ? NO_WORDS : NONE_IN_PERIOD;
  const averageSeconds = averageSecondsOf(totals);

  const prior = `prior\u00a0${report.period.length === '365' ? 'year' : `${report.period.length}\u00a0days`}`;

  const change = (measure: (totals: Totals) => number | null, format = formatSigned) => {
    const [now, then] = [measure(totals), measure(before)];
    if (before.sessions === 0 || now === null || then === null) return undefined;
    return Math.abs(now - then) < 0.5 ? `Same as ${prior}` : `${format(now - then)} on ${prior}`;
  };

  const words: Figures = {
    periodWords: {
      label: 'Words',
      icon: 'document-text',
      value: formatNumber(totals.words),
      caption: hasWords(totals) ? addedAndCut(totals) : noWords,
      change: hasWords(totals) || hasWords(before) ? change(({ words }) => words) : undefined,
      explanation: 'Words added less words cut, in the sessions that started in this period.',
    },
    periodWordsPerHour: {
      label: 'Words / hour',
      icon: 'speedometer',
      ...readingOf(
        shownSpeedOf(totals),
        (speed) => ({
          value: formatNumber(speed),
          caption: speedCaption(filter, speedOf(report.totals.writing)),
        }),
        hasWords(totals) ? TOO_BRIEF : noWords,
      ),
      change: change(shownSpeedOf),
      explanation: 'This period’s words divided by its hours. Sessions under a minute are left out.',
    },
  };
  const time: Figures = {
    periodSeconds: {
      label: 'Time',
      icon: 'time',
      value: formatDuration(secondsOf(totals)),
      caption:
        totals.sessions > 0
          ? `On ${formatNumber(report.activeDays[filter])} of ${formatNumber(dayCount(report.range))} days`
          : NONE_IN_PERIOD,
      change: change((some) => secondsOf(some) / 60, signedDuration),
      explanation: 'The length of this period’s sessions added up, without pauses. ',
    },
    periodSessions: {
      label: 'Sessions',
      icon: 'albums',
      value: formatNumber(totals.sessions),
      caption:
        averageSeconds === null ? 'None in this period' : `${formatDuration(averageSeconds)} on average`,
      change: change(({ sessions }) => sessions),
      explanation: 'The sessions that started in this period, however short.',
    },
  };
  return isOnlyTime(totals) ? { ...time, ...words } : { ...words, ...time };
}
