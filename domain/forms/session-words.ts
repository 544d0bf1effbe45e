import { z } from 'zod';

import { sessionFields, type Session } from '../records';
import { addedOf, cutOf } from '../sessions/counts';
import { changedFields } from './changed-fields';
import { countText, countTextOrZero, readCount, textOfCount } from './count-text';
import type { FieldReader } from './field-reader';

const rules = sessionFields.shape;

export type Words = Pick<Session, 'wordsStart' | 'wordsEnd' | 'wordsAdded' | 'wordsCut'>;

export interface WordTexts {
  /** The two ways to give words: the manuscript's count before and after, or the change itself. */
  countBy: 'totals' | 'change';
  /** Null until it is typed in, while the field shows the running count. */
  wordsStart: string | null;
  wordsEnd: string;
  added: string;
  cut: string;
}

function changeTexts(words: Pick<Words, 'wordsAdded' | 'wordsCut'>) {
  return { added: textOfCount(addedOf(words) || null), cut: textOfCount(cutOf(words) || null) };
}

export function wordTexts(words: Words): WordTexts {
  const byChange = words.wordsEnd === null && (words.wordsAdded !== 0 || cutOf(words) > 0);
  return {
    countBy: byChange ? 'change' : 'totals',
    wordsStart: words.wordsStart === null ? null : textOfCount(words.wordsStart),
    wordsEnd: textOfCount(words.wordsEnd),
    ...changeTexts(words),
  };
}

/** Whether the fields in view are as the session had them. */
export function wordsUntouched(texts: WordTexts, original: Words): boolean {
  const { countBy, wordsStart, wordsEnd, added, cut } = texts;
  const shown = countBy === 'totals' ? { countBy, wordsStart, wordsEnd } : { countBy, added, cut };
  return Object.keys(changedFields<object>(wordTexts(original), shown)).length === 0;
}

const SIGNED = /^\s*[-+−–]/;
const startRule = countText.pipe(rules.wordsStart);
// "+500" here is a change typed into the wrong field, and read as a total it would record a cut.
const endRule = z
  .string()
  .refine(
    (text) => !SIGNED.test(text),
    'This is the total at the end. To give a change, choose “Added and cut”.',
  )
  .pipe(countText.pipe(rules.wordsEnd));
const cutRule = countTextOrZero.transform((count) => Math.abs(count) || null).pipe(rules.wordsCut.unwrap());

/** The change of a session that follows is left at 0, as it depends on the session's place. */
export function readWords({ values, read }: FieldReader<WordTexts>, original: Words): Words | undefined {
  if (values.countBy === 'change') {
    const added = read('added', countTextOrZero);
    const wordsCut = read('cut', cutRule);
    if (added === undefined || wordsCut === undefined) return undefined;
    return { wordsStart: null, wordsEnd: null, wordsAdded: added - (wordsCut ?? 0), wordsCut };
  }
  const wordsStart = read('wordsStart', startRule, values.wordsStart ?? '');
  const wordsEnd = read('wordsEnd', endRule);
  if (wordsStart === undefined || wordsEnd === undefined) return undefined;
  if (wordsEnd === null) return { wordsStart: null, wordsEnd, wordsAdded: 0, wordsCut: null };
  const wordsCut = original.wordsEnd === null ? null : original.wordsCut;
  return { wordsStart, wordsEnd, wordsAdded: wordsStart === null ? 0 : wordsEnd - wordsStart, wordsCut };
}

export function checkChange({ values, read }: FieldReader<WordTexts>, { wordsAdded }: Words): void {
  read(values.countBy === 'totals' ? 'wordsEnd' : 'added', rules.wordsAdded, wordsAdded);
}

/** The same words as a change. Text that cannot be read goes along, so that it is queried and not dropped. */
export function asChange(texts: WordTexts, words: Words | undefined): Partial<WordTexts> {
  const countBy = 'change';
  if (!words) {
    const signed = SIGNED.test(texts.wordsEnd) ? readCount(texts.wordsEnd) : null;
    return signed
      ? { countBy, ...changeTexts({ wordsAdded: signed, wordsCut: null }) }
      : { countBy, added: `${texts.wordsStart ?? ''} ${texts.wordsEnd}`.trim(), cut: '' };
  }
  const typedBefore = (readCount(texts.added) ?? 0) - Math.abs(readCount(texts.cut) ?? 0);
  return typedBefore === words.wordsAdded ? { countBy } : { countBy, ...changeTexts(words) };
}

/** The same words as a closing count, from a typed start or else from `runningCount`. */
export function asTotals(
  texts: WordTexts,
  words: Words | undefined,
  runningCount: number,
): Partial<WordTexts> {
  if (!words) return { wordsEnd: `${texts.added} ${texts.cut}`.trim() };
  const start = startRule.safeParse(texts.wordsStart ?? '').data ?? runningCount;
  const wordsEnd = start + words.wordsAdded;
  if (readCount(texts.wordsEnd) === wordsEnd) return {};
  return { wordsEnd: words.wordsAdded === 0 ? '' : textOfCount(wordsEnd) };
}
