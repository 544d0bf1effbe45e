import { capitalise, formatDate, formatDuration } from '@/domain/format';
import { PHASE_NAMES, type Phase } from '@/domain/phases';
import { amountOf, type Measure } from '@/domain/statistics/measure';
import { MEASURE_NAMES, formatAmountValue, paceParts } from '@/domain/statistics/measure-wording';

import { formatLastWorked } from '../cards/wording';
import {
  NO_PACE,
  NO_TIME,
  missing,
  readingOf,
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

/** What heads Overview under a phase. */
export function phaseFigures(source: ProjectSource, phase: Phase): Figures {
  const { measure, amount, pace, usualWeekSeconds, lastActiveDay, sessionCount } = source.statistics[phase];
  const name = PHASE_NAMES[phase].toLowerCase();
  const { secondsThisWeek, totalSeconds } = timeFigures({ ...source, filter: phase });
  const paced = pace === null ? null : paceParts(measure, pace);
  const amountLabels = {
    words: `Words of ${name}`,
    revised: 'Words revised',
    changed: 'Words added or cut',
    time: `Of ${name}`,
  };
  const untimed = measure === 'time' && amount === 0;
  return {
    amount: untimed
      ? {
          label: `${sessionCount === 1 ? 'Session' : 'Sessions'} of ${name}`,
          value: formatAmountValue('words', sessionCount),
          explanation: `${totalSeconds.caption}.`,
        }
      : {
          label: amountLabels[measure],
          caption: source.draft.number > 1 ? 'In all drafts' : undefined,
          value: formatAmountValue(measure, amount),
          explanation: `${AMOUNT_MEANS[measure]} in ${PHASE_NAMES[phase]}, over every draft.`,
        },
    pace: {
      label: capitalise(paced?.unit ?? MEASURE_NAMES[measure].paceUnit),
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
