import { capitalise, formatDate, formatDuration, formatNumber } from '@/domain/format';
import { PHASE_NAMES, type Phase } from '@/domain/phases';
import { amountOf, type Measure } from '@/domain/statistics/measure';
import { MEASURE_NAMES, formatAmountValue, paceParts } from '@/domain/statistics/measure-wording';
import type { PhaseStatistics } from '@/domain/statistics/phase-statistics';

import { formatLastWorked } from '../cards/wording';
import {
  NO_PACE,
  NO_TIME,
  missing,
  readingOf,
  type Figure,
  type FigureSource,
  type Figures,
  type ProjectSource,
} from './figure';
import { timeFigures } from './time-figures';

export const AMOUNT_MEANS: Record<Measure, string> = {
  words: 'Words added less words cut',
  revised: 'The words that you worked through',
  changed: 'Words added plus words cut',
  time: 'The length of the sessions, without pauses',
};

export const paceMeans = (measure: Measure) =>
  measure === 'time'
    ? 'The average length of the sessions of a minute or more.'
    : `${AMOUNT_MEANS[measure]}, divided by the hours that they took. Sessions under a minute are left out, and so are those whose words or time are not known.`;

/** Work that has none of its measure is told by its time, or failing that by its sessions. */
function amountFigure(
  { measure, amount, totalSeconds, sessionCount }: PhaseStatistics,
  phase: Phase,
): Figure {
  const of = `of ${PHASE_NAMES[phase].toLowerCase()}`;
  if (amount === 0 && totalSeconds === 0) {
    const label = `${sessionCount === 1 ? 'Session' : 'Sessions'} ${of}`;
    return { label, value: formatNumber(sessionCount), explanation: `${NO_TIME}.` };
  }
  const [shown, size] = amount === 0 ? (['time', totalSeconds] as const) : [measure, amount];
  return {
    label:
      shown === 'time' ? capitalise(of) : MEASURE_NAMES[shown].amount + (shown === 'words' ? ` ${of}` : ''),
    value: formatAmountValue(shown, size),
    explanation: `${AMOUNT_MEANS[shown]}, in all of this project’s ${PHASE_NAMES[phase]}.`,
  };
}

/** What heads Overview under a phase. */
export function phaseFigures(source: ProjectSource, phase: Phase): Figures {
  const { measure, pace, usualWeekSeconds, lastActiveDay } = source.statistics[phase];
  const { secondsThisWeek } = timeFigures({ ...source, filter: phase });
  const paced = pace === null ? null : paceParts(measure, pace);
  return {
    amount: {
      caption: source.draft.number > 1 ? 'In all drafts' : undefined,
      ...amountFigure(source.statistics[phase], phase),
    },
    pace: {
      // On two lines, a long unit leaves room for its neighbours on a small phone.
      label: capitalise(paced?.unit ?? MEASURE_NAMES[measure].paceUnit).replace(' an hour', '\nan hour'),
      ...(paced ? { value: paced.value } : missing(measure === 'time' ? NO_TIME : NO_PACE)),
      explanation: paceMeans(measure),
    },
    secondsThisWeek:
      usualWeekSeconds === null || secondsThisWeek.caption
        ? secondsThisWeek
        : {
            ...secondsThisWeek,
            label: `This week,\nusually ${formatDuration(usualWeekSeconds)}`,
            explanation: `${secondsThisWeek.explanation} The usual is the median of the last eight weeks, each up to this weekday.`,
          },
    lastActiveDay: {
      label: 'Last worked',
      ...readingOf(lastActiveDay, (day) => ({
        value: capitalise(formatLastWorked(day, source.calendar.today)),
      })),
      explanation: `The latest day with a ${PHASE_NAMES[phase]} session.`,
    },
  };
}

/** Editing in its own measure, where that is not the time. */
export function measureFigures({ statistics, filter, calendar }: FigureSource): Figures {
  const { measure, amountToday, amountThisWeek, bestDayByAmount, topPace, lowestPace } = statistics[filter];
  const means = AMOUNT_MEANS[measure];
  const amount = (value: number) => ({ value: formatAmountValue(measure, value) });
  const pace = (value: number | null) =>
    readingOf(
      value,
      (known) => ({ value: paceParts(measure, known).value, caption: MEASURE_NAMES[measure].paceUnit }),
      NO_PACE,
    );
  return {
    amountToday: { label: 'Today', ...amount(amountToday), explanation: `${means} today.` },
    amountThisWeek: {
      label: 'This week',
      ...amount(amountThisWeek),
      explanation: `${means} in this calendar week.`,
    },
    bestDayByAmount: {
      label: 'Best day',
      ...readingOf(bestDayByAmount, (best) => ({
        ...amount(amountOf(measure, best)),
        caption: formatDate(best.day, calendar.today),
      })),
      explanation: `${means} on the day with the most. Of equal days, the earliest.`,
    },
    topPace: {
      label: 'Top speed',
      ...pace(topPace),
      explanation: 'Your fastest session of a minute or more.',
    },
    lowestPace: {
      label: 'Lowest speed',
      ...pace(lowestPace),
      explanation: 'Your slowest session of a minute or more.',
    },
  };
}
