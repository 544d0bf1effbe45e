import { formatCount, formatDuration, formatNumber } from '../format';
import type { Measure } from './measure';

interface MeasureNames {
  /** Labels for a figure or an axis. */
  amount: string;
  pace: string;
  /** What follows the bare number. A time needs nothing. */
  amountUnit: string;
  paceUnit: string;
}

export const MEASURE_NAMES: Record<Measure, MeasureNames> = {
  words: { amount: 'Words', pace: 'Words an hour', amountUnit: 'words', paceUnit: 'words an hour' },
  revised: {
    amount: 'Words revised',
    pace: 'Revised an hour',
    amountUnit: 'revised',
    paceUnit: 'revised an hour',
  },
  changed: {
    amount: 'Words added or cut',
    pace: 'Added or cut an hour',
    amountUnit: 'added or cut',
    paceUnit: 'added or cut an hour',
  },
  time: { amount: 'Time', pace: 'Time a session', amountUnit: '', paceUnit: 'a session' },
};

/** Without its unit: "2,600", "1h 20m". */
export function formatAmountValue(measure: Measure, amount: number): string {
  return measure === 'time' ? formatDuration(amount) : formatNumber(amount);
}

/** "600 words", "2,600 revised", "340 added or cut", "1h 20m". */
export function formatAmount(measure: Measure, amount: number): string {
  if (measure === 'words') return formatCount(amount, 'word');
  return `${formatAmountValue(measure, amount)} ${MEASURE_NAMES[measure].amountUnit}`.trim();
}

/** A pace is never shown below zero: one that loses words is so many "cut an hour". */
export function paceParts(measure: Measure, pace: number): { value: string; unit: string } {
  return {
    value: measure === 'time' ? formatDuration(pace * 60) : formatNumber(Math.abs(pace)),
    unit: pace <= -0.5 ? 'cut an hour' : MEASURE_NAMES[measure].paceUnit,
  };
}

/** "600 words an hour", "1,300 revised an hour", "45m a session". */
export function formatPace(measure: Measure, pace: number): string {
  const { value, unit } = paceParts(measure, pace);
  return `${value} ${unit}`;
}
