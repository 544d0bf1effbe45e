import type { Role } from './roles';

/** A role, or a kind of column whose role depends on its values and its neighbours. */
export type Meaning = Role | 'count' | 'sum' | 'difference' | 'length' | 'time' | 'tags' | 'title';

/** `Idle Time (sec)`, `idle_time_sec` and `idleTimeSec` all give `idle time sec`. */
export function headingWords(heading: string): string {
  return heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Sc}/gu, ' money ')
    .replace(/%|\/\s*(h|hr|hour|min|minute)\b/g, ' rate ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

const any = (words: string) => new RegExp(`\\b(${words})\\b`);
const both = (first: string, second: string) => new RegExp(`^(?=.*\\b(${first})\\b)(?=.*\\b(${second})\\b)`);
/** "Words, second draft" is no length. */
const unit = (words: string) => new RegExp(`^(?!.*\\bwords\\b).*\\b(${words})\\b`);

const WORDS = 'words?|wordcount|count|wc|total|worter|woerter|mots|palabras';
const START = 'start|starting|started|starttime|begin|began|beginning|from|before|opening|initial|beginn';
const END = 'end|ending|ended|endtime|finish|finished|stop|stopped|until|after|closing|final|ende';
const PAUSE = 'idle|paused?|pauses|breaks?';
const SECONDS = 's|secs?|seconds?|sekunden';
const LENGTH = 'duration|length|elapsed|spent|dauer|duree|duracion';
const RUNNING = 'running|cumulative|so far|to date|overall';
const GOAL = 'goal|target|quota|^par$|needed|required|expected|planned|projected|ideal|to write|ziel';
const MONEY =
  'money|billable|billed|invoiced?|earned|earnings|income|revenue|paid|pay|fees?|cost|price|currency|usd|eur|gbp|cad|aud|chf';

/** The first that matches wins. */
const MEANINGS: [RegExp, Meaning][] = [
  [any(`${GOAL}|${MONEY}`), 'unused'],
  [any('ids?|uuid|code|due|deadline|remaining|left|to go|ahead|behind|best|note words'), 'unused'],
  [
    any('average|avg|mean|wph|wpm|speed|rate|pace|percent|streak|updated|zone|per (hour|min|minute)'),
    'unused',
  ],
  [/^(?!.*\bdate\b).*\b(week|weekly|month|monthly|year|yearly|ytd|pages?|characters?|chars)\b/, 'unused'],
  [/^(?!.*word).*\b(total|cumulative|running)\b.*\b(days|sessions|sprints|chapters|scenes)$/, 'unused'],
  [both(RUNNING, 'time|hours|hrs|minutes|mins'), 'unused'],
  [both(PAUSE, SECONDS), 'pausedSeconds'],
  [any(PAUSE), 'pausedMinutes'],
  [both(START, WORDS), 'wordsStart'],
  [both(END, WORDS), 'total'],
  [any(`${START}|time in`), 'start'],
  [any(`${END}|time out|^to$`), 'end'],
  [unit('hours|hrs?|h|stunden|heures|horas'), 'hours'],
  [unit('minutes?|mins?|minuten|minutos'), 'minutes'],
  [unit(`(?<!(today|day) )(${SECONDS})|(?<!hh )mm ss`), 'seconds'],
  [/\b(manuscript|draft|novel|book) length\b/, 'total'],
  [any(`${LENGTH}|(total|writing|session|editing) time|time (writing|written|taken|worked)`), 'length'],
  [any(RUNNING), 'total'],
  [any('date|datetime|timestamp|when|datum|fecha|^day$'), 'date'],
  [any('time|zeit|uhrzeit'), 'time'],
  [any('cut|deleted|removed'), 'cut'],
  [both('revised|edited', WORDS), 'revised'],
  [any('net|changed?'), 'change'],
  [any('delta|diff|difference'), 'difference'],
  [both('daily|today|day|session|new', WORDS), 'change'],
  [both('total', 'written|added'), 'count'],
  [any('written|wrote|you write|added|wordswritten|wordsadded|geschrieben|ecrits|escritas'), 'added'],
  [/^words (draft|other)$/, 'count'],
  [both('manuscript|novel|draft|book|project|current', WORDS), 'total'],
  [any('total|totalwords|gesamt'), 'sum'],
  [any(WORDS), 'count'],
  [any('measure|units?'), 'measure'],
  [any('phase|stage|activity'), 'phase'],
  [any('notes?|comments?|description|remarks?|memo|notiz|notizen|notas'), 'notes'],
  [any('tags?|type|category|kind'), 'tags'],
  [any('project|book|novel|story|manuscript|wip|projekt|projet|proyecto'), 'project'],
  [any('place|location|where|ort'), 'place'],
  [/^(title|work|file|file ?name|document)$/, 'title'],
];

const LONGEST_HEADING = 60;

export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const words = headingWords(heading);
  return MEANINGS.find(([pattern]) => pattern.test(words))?.[1];
}
