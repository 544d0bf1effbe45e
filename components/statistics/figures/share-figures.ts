import { formatDuration, formatNumber } from '@/domain/format';
import { PHASES, PHASE_NAMES } from '@/domain/phases';
import { wholePercents } from '@/domain/statistics/time-share';

import { NO_SESSIONS, NO_TIME, missing, type Figures, type ProjectSource } from './figure';

/** A phase that took some time is never said to have taken none. */
export const formatShare = (percent: number, seconds: number) =>
  percent === 0 && seconds > 0 ? '<1%' : `${formatNumber(percent)}%`;

export function shareFigures({ statistics }: ProjectSource): Figures {
  const { timeShare } = statistics.project;
  const percents = timeShare && wholePercents(timeShare);
  return Object.fromEntries(
    PHASES.map((phase) => {
      const seconds = statistics[phase].totalSeconds;
      const figure = {
        label: PHASE_NAMES[phase],
        phase,
        ...(percents
          ? {
              value: formatShare(percents[phase], seconds),
              caption: seconds > 0 ? formatDuration(seconds) : undefined,
            }
          : missing(statistics.all.sessionCount > 0 ? NO_TIME : NO_SESSIONS)),
        explanation: `The share of all the project’s time that went to ${PHASE_NAMES[phase]}, rounded so that the four make 100%.`,
      };
      return [`timeShare-${phase}`, figure];
    }),
  );
}
