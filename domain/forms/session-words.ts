import { z } from 'zod';

import { sessionFields, type Session } from '../records';
import { countText, countTextOrZero, textOfCount } from './count-text';

const rules = sessionFields.shape;

export type Words = Pick<Session, 'wordsStart' | 'wordsEnd' | 'wordsAdded'>;

export interface WordTexts {
  /** The two ways to give words: the manuscript's count before and after, or the change itself. */
  countBy: 'totals' | 'change';
  wordsStart: string;
  wordsEnd: string;
  direction: 'added' | 'cut';
  change: string;
}

export function wordTexts({ wordsStart, wordsEnd, wordsAdded }: Words): WordTexts {
  return {
    countBy: wordsAdded !== 0 && (wordsStart === null || wordsEnd === null) ? 'change' : 'totals',
    wordsStart: textOfCount(wordsStart),
    wordsEnd: textOfCount(wordsEnd),
    direction: wordsAdded < 0 ? 'cut' : 'added',
    change: textOfCount(Math.abs(wordsAdded) || null),
  };
}

function complain(context: z.RefinementCtx, field: keyof WordTexts, message: string) {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

function withinLimits(context: z.RefinementCtx, field: keyof WordTexts, words: Words): Words {
  const problem = rules.wordsAdded.safeParse(words.wordsAdded).error?.issues[0];
  return problem ? complain(context, field, problem.message) : words;
}

const byTotals = z
  .object({
    countBy: z.literal('totals'),
    wordsStart: countText.pipe(rules.wordsStart),
    // "+500" here is a change typed into the wrong field, and read as a total it would record a cut.
    wordsEnd: z
      .string()
      .refine(
        (text) => !/^\s*[-+−–]/.test(text),
        'This is the total at the end. To give a change, choose “Added or cut”.',
      )
      .pipe(countText.pipe(rules.wordsEnd)),
  })
  .transform(({ wordsStart, wordsEnd }, context): Words => {
    if (wordsEnd === null) return { wordsStart: null, wordsEnd: null, wordsAdded: 0 };
    if (wordsStart === null) return complain(context, 'wordsStart', 'Enter the count at the start too.');
    return withinLimits(context, 'wordsEnd', { wordsStart, wordsEnd, wordsAdded: wordsEnd - wordsStart });
  });

const byChange = z
  .object({ countBy: z.literal('change'), direction: z.enum(['added', 'cut']), change: countTextOrZero })
  .transform(({ direction, change }, context): Words => {
    const wordsAdded = direction === 'cut' ? 0 - Math.abs(change) : change;
    return withinLimits(context, 'change', { wordsStart: null, wordsEnd: null, wordsAdded });
  });

export const sessionWords = z.discriminatedUnion('countBy', [byTotals, byChange]);
