import { formatNumber, formatSigned, NO_VALUE } from '../format';
import type { Session } from '../records';
import { sessionAmountOf, sessionPaceOf, type Measure } from '../statistics/measure';
import { formatAmountValue, MEASURE_NAMES, paceParts } from '../statistics/measure-wording';
import { changesCount } from './counts';

export interface SessionFigure {
  id: 'amount' | 'pace' | 'total';
  value: string;
  label: string;
}

type Measured = Parameters<typeof sessionAmountOf>[1] & Pick<Session, 'phase' | 'wordsEnd'>;

/** A session's amount and pace. */
export function sessionFigures(phaseMeasure: Measure, session: Measured): SessionFigure[] {
  const measure = measureGiven(phaseMeasure, session);
  if (measure !== 'revised' && measure !== 'time' && session.changeUnknown)
    return [{ id: 'amount', value: formatNumber(session.wordsEnd!), label: 'count' }];

  const amount = sessionAmountOf(measure, session);
  const format = measure === 'words' ? formatSigned : (value: number) => formatAmountValue(measure, value);
  const figures: SessionFigure[] = [
    {
      id: 'amount',
      value: amount === null ? NO_VALUE : format(amount),
      label: MEASURE_NAMES[measure].amountUnit || `of ${session.phase}`,
    },
  ];
  if (measure === 'time' || session.timing === 'none') return figures;
  const pace = sessionPaceOf(measure, session);
  const value = pace === null ? NO_VALUE : paceParts(measure, pace).value;
  return [...figures, { id: 'pace', value, label: Math.round(pace ?? 0) < 0 ? 'cut an hour' : 'an hour' }];
}

/** The phase's measure, unless the session says nothing in it and something in another. */
export function measureGiven(measure: Measure, session: Measured): Measure {
  const given =
    measure === 'changed' || measure === 'words'
      ? changesCount(session) || session.wordsCut
      : sessionAmountOf(measure, session);
  if (given) return measure;
  return session.wordsRevised !== null ? 'revised' : changesCount(session) ? 'words' : measure;
}
