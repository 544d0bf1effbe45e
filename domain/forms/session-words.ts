import { z } from 'zod';

import { sessionFields } from '../records';
import { NO_WORDS, type Words } from '../sessions/blank-session';
import { addedOf, cutOf } from '../sessions/counts';
import { changedFields } from './changed-fields';
import { countText, readCount, textOfCount } from './count-text';
import type { FieldReader } from './field-reader';

const rules = sessionFields.shape;

export function wordsOf({ wordsStart, wordsEnd, wordsAdded, wordsCut, countJumped }: Words): Words {
  return { wordsStart, wordsEnd, wordsAdded, wordsCut, countJumped };
}

export interface WordTexts {
  /** The two ways to give words: the manuscript's count before and after, or the change itself. */
  countBy: 'totals' | 'change';
  /** Null or blank for a start that follows. */
  wordsStart: string | null;
  wordsEnd: string;
  countJumped: boolean;
  added: string;
  cut: string;
}

/** A count that stood still is a typed 0, since a blank says nothing. */
function changeTexts(words: Pick<Words, 'wordsAdded' | 'wordsCut'>, counted: boolean) {
  const [added, cut] = [addedOf(words), cutOf(words)];
  return { added: textOfCount(added || (counted && cut === 0 ? 0 : null)), cut: textOfCount(cut || null) };
}

export function wordTexts(words: Words): WordTexts {
  const byChange = words.wordsEnd === null && (words.wordsAdded !== 0 || words.wordsCut !== null);
  return {
    countBy: byChange ? 'change' : 'totals',
    wordsStart: words.wordsStart === null ? null : textOfCount(words.wordsStart),
    wordsEnd: textOfCount(words.wordsEnd),
    countJumped: words.countJumped,
    ...changeTexts(words, byChange),
  };
}

/** Whether the fields in view are as the session had them. */
export function wordsUntouched(texts: WordTexts, original: Words): boolean {
  const { countBy, wordsStart, wordsEnd, countJumped, added, cut } = texts;
  const shown =
    countBy === 'totals' ? { countBy, wordsStart, wordsEnd, countJumped } : { countBy, added, cut };
  return Object.keys(changedFields<object>(wordTexts(original), shown)).length === 0;
}

/** Where a mistake about the words as a whole is shown. */
export const wordsField = ({ countBy }: WordTexts) => (countBy === 'totals' ? 'wordsEnd' : 'added');

const SIGNED = /^\s*[-+−–]/;
const startRule = countText.pipe(rules.wordsStart);
// "+500" here is a change typed into the wrong field, and read as a total it would record a cut.
const endRule = z
  .string()
  .refine(
    (text) => !SIGNED.test(text),
    'This is the total at the end. For a change, give added and cut instead.',
  )
  .pipe(countText.pipe(rules.wordsEnd));
const cutRule = countText.transform((count) => count && Math.abs(count)).pipe(rules.wordsCut.unwrap());

/** The change of a session that follows is left at 0, as it depends on the session's place. */
export function readWordFields(reader: FieldReader<WordTexts>, original: Words): Words | undefined {
  return reader.values.countBy === 'change' ? readChange(reader) : readCounts(reader, original);
}

function readChange({ read }: FieldReader<WordTexts>): Words | undefined {
  const added = read('added', countText);
  const cut = read('cut', cutRule);
  if (added === undefined || cut === undefined) return undefined;
  return { ...NO_WORDS, wordsAdded: (added ?? 0) - (cut ?? 0), wordsCut: cut ?? (added === 0 ? 0 : null) };
}

function readCounts({ values, read, refuse }: FieldReader<WordTexts>, original: Words): Words | undefined {
  const wordsStart = read('wordsStart', startRule, values.wordsStart ?? '');
  const wordsEnd = read('wordsEnd', endRule);
  if (wordsStart === undefined || wordsEnd === undefined) return undefined;
  if (wordsEnd === null) {
    if (wordsStart !== null) refuse('wordsEnd', 'Give the count at the end, or clear the start.');
    return NO_WORDS;
  }
  return {
    wordsStart,
    wordsEnd,
    wordsAdded: wordsEnd - (wordsStart ?? wordsEnd),
    wordsCut: original.wordsEnd === null ? null : original.wordsCut,
    countJumped: values.countJumped,
  };
}

/**
 * The same words as a change. Text that cannot be read goes along, so that it is queried and not dropped.
 * `words` has its change worked out.
 */
export function asChange(texts: WordTexts, words?: Words & { changeUnknown?: true }): Partial<WordTexts> {
  if (!words) {
    const signed = SIGNED.test(texts.wordsEnd) ? readCount(texts.wordsEnd) : null;
    return signed
      ? changeTexts({ wordsAdded: signed, wordsCut: null }, true)
      : { added: `${texts.wordsStart ?? ''} ${texts.wordsEnd}`.trim(), cut: '' };
  }
  const typedBefore = (readCount(texts.added) ?? 0) - Math.abs(readCount(texts.cut) ?? 0);
  if (typedBefore !== 0 && typedBefore === words.wordsAdded) return {};
  return changeTexts(words, words.wordsEnd !== null && !words.changeUnknown);
}

/** The same words as a closing count, from a typed start or else from the running count, if that is known. */
export function asTotals(
  texts: WordTexts,
  words: Words | undefined,
  running: number | null,
): Partial<WordTexts> {
  if (!words) return { wordsEnd: `${texts.added} ${texts.cut}`.trim() };
  const start = startRule.safeParse(texts.wordsStart ?? '').data ?? (texts.countJumped ? null : running);
  if (start === null) return {};
  if (words.wordsAdded === 0 && words.wordsCut === null) return { wordsEnd: '' };
  const wordsEnd = start + words.wordsAdded;
  return readCount(texts.wordsEnd) === wordsEnd ? {} : { wordsEnd: textOfCount(wordsEnd) };
}
