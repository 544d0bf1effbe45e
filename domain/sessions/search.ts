import type { LoggedSession } from '../records';
import { bisect } from './bisect';

/** A session's whole note, and its note and place in the form that searches compare. */
export interface SearchText {
  notes: string;
  folded: string;
}

/** Accents, and the optional vowel points of Hebrew and Arabic. Marks that spell a vowel, as in Hindi, stay. */
const ACCENTS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670]/g;

/** Letters that Unicode does not take apart, and the marks that keyboards put in place of plain ones. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const BEYOND_ASCII = /[\u0080-\uFFFF]+/g;

/** Normalising is slow, and the same few letters and words need it again and again. */
const foldedRuns = new Map<string, string>();

function foldRun(run: string): string {
  let folded = foldedRuns.get(run);
  if (folded === undefined) {
    folded = run
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTS, '')
      .replace(NOT_PLAIN, (letter) => PLAIN[letter]!);
    foldedRuns.set(run, folded);
  }
  return folded;
}

const foldForSearch = (text: string) => text.replace(BEYOND_ASCII, foldRun).toLowerCase();

export function searchTextOf(notes: string, placeName: string | null): SearchText {
  return { notes, folded: foldForSearch(placeName === null ? notes : `${notes}\n${placeName}`) };
}

export function searchTerms(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

/** Those that have every term, in any order. */
export function sessionsMatching(
  sessions: readonly LoggedSession[],
  terms: readonly string[],
  texts: ReadonlyMap<string, SearchText>,
): LoggedSession[] {
  return sessions.filter(({ id }) => {
    const folded = texts.get(id)?.folded ?? '';
    return terms.every((term) => folded.includes(term));
  });
}

const CHARACTERS_BEFORE = 24;
const EXCERPT_CHARACTERS = 300;

/** The part of a note from just before its first match, or its start where only the place matched. */
export function excerptOf(notes: string, terms: readonly string[]): string {
  const folded = foldForSearch(notes);
  const first = Math.min(...terms.map((term) => folded.indexOf(term)).filter((index) => index >= 0));
  const from = first === Infinity ? 0 : unfoldedIndex(notes, first) - CHARACTERS_BEFORE;
  const end = Math.max(from, 0) + EXCERPT_CHARACTERS;
  const part = notes.slice(end - EXCERPT_CHARACTERS, end) + (end < notes.length ? '…' : '');
  if (from <= 0) return part;
  // Begins at a word where the script has spaces, and never within an emoji.
  const space = part.slice(0, CHARACTERS_BEFORE).search(/\s/);
  return `…${part.slice(space + 1).replace(/^[\uDC00-\uDFFF]/, '')}`;
}

/** Folding changes a text's length, so the place is found again by halving. */
const unfoldedIndex = (text: string, foldedIndex: number) =>
  bisect(text, (_, index) => foldForSearch(text.slice(0, index)).length >= foldedIndex);
