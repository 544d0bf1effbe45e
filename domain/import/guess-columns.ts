import { SECOND_MS } from '../time-units';
import { plainCell, readDecimal, readLength, readTimeOfDay, readWords, WITH_COLONS } from './cells';
import { looksLikeDate } from './dates';
import { headingWords, meaningOf, type Meaning } from './headings';
import type { Column, Role } from './roles';
import type { Table } from './table';

const SAMPLE_ROWS = 200;

interface Sample {
  name: string;
  meaning: Meaning | undefined;
  /** One for each sampled row. */
  cells: string[];
  /** The cells that hold something. */
  values: string[];
}

/** Half is enough, because a sum or a stray word may stand among the values. */
const mostly = <T>(values: T[], test: (value: T, index: number) => boolean) =>
  values.length > 0 && values.filter(test).length * 2 >= values.length;

const isCount = (text: string) => Number.isInteger(readWords(text));
const isTime = (text: string) => !Number.isNaN(readTimeOfDay(text));
const isBare = (text: string) => !Number.isNaN(readDecimal(text)) || isCount(text);
const countsOf = ({ cells }: Sample) => cells.map((cell) => readWords(cell) ?? NaN);
const middleOf = (numbers: number[]) =>
  numbers.filter(Number.isFinite).sort((a, b) => a - b)[(numbers.filter(Number.isFinite).length - 1) >> 1] ??
  0;

const CHANGE_OR_TOTAL: Role[] = ['change', 'total'];

const columnMeaning = (all: Sample[], ...meanings: Meaning[]) =>
  all.find(({ meaning }) => meaning && meanings.includes(meaning));
const changesAmong = (all: Sample[]) => columnMeaning(all, 'change', 'added', 'count');

/** Each count with the one before it in the same project. */
function stepsOf(counts: number[], all: Sample[]) {
  const projects = columnMeaning(all, 'project')?.cells;
  const lastRows = new Map<string | undefined, number>();
  return counts.flatMap((count, row) => {
    if (Number.isNaN(count)) return [];
    const project = projects?.[row]!.toLowerCase();
    const last = lastRows.get(project);
    lastRows.set(project, row);
    return last === undefined ? [] : { from: counts[last]!, to: count, rows: [last, row] };
  });
}

/** How often the counts leap both up and down, to under `share` of their neighbour. */
function leapsOf(counts: number[], all: Sample[], share: number): number {
  const steps = stepsOf(counts, all);
  const falls = steps.filter(({ from, to }) => to < from * share);
  return Math.min(falls.length, steps.filter(({ from, to }) => from < to * share).length);
}

/** A manuscript's count is never negative, and does not keep leaping both up and down. */
function isUnlikeTotal(sample: Sample, all: Sample[]): boolean {
  const counts = countsOf(sample);
  const often = Math.max(2, sample.values.length / 5);
  return counts.some((count) => count < 0) || leapsOf(counts, all, 0.8) >= often;
}

/** An unknown column may name projects, between whose totals the numbers leap. */
const cannotBeTotal = (sample: Sample, all: Sample[]) =>
  countsOf(sample).some((count) => count < 0) ||
  (isUnlikeTotal(sample, all) && all.every(({ meaning }) => meaning !== 'project' && meaning !== undefined));

/** For each step of the total, whether it is the change beside it, oldest first or newest first. */
function stepsMatching(total: Sample, changed: Sample, all: Sample[]): boolean[] {
  const changes = countsOf(changed);
  return stepsOf(countsOf(total), all)
    .filter(({ from, to, rows }) => from !== to && rows.some((row) => changes[row]))
    .map(({ from, to, rows }) => to - from === changes[rows[1]!] || from - to === changes[rows[0]!]);
}

const addsUp = (total: Sample, changed: Sample, all: Sample[]) =>
  mostly(stepsMatching(total, changed, all), Boolean);

/** "Difference" is the step of a total, or else how far the words are from a goal. */
function meaningOfDifference(sample: Sample, all: Sample[]): Meaning {
  const isStep = all.some((other) => addsUp(other, sample, all));
  return isStep || !(changesAmong(all) ?? columnMeaning(all, 'goal')) ? 'change' : 'unused';
}

/** Whether the column only takes the start from the end, be they word counts or times. */
function isSpan({ cells }: Sample, all: Sample[]): boolean {
  const [start, end] = [columnMeaning(all, 'wordsStart', 'start'), columnMeaning(all, 'total', 'end')];
  if (!start || !end) return false;
  return mostly(cells, (text, row) => {
    const [from, to] = [start.cells[row]!, end.cells[row]!];
    const seconds = (readTimeOfDay(to) - readTimeOfDay(from)) / SECOND_MS;
    const lengths = [readLength(text, 'minutes'), readLength(text, 'hours')];
    const words = (readWords(to) ?? NaN) - (readWords(from) ?? NaN);
    return readWords(text) === words || lengths.some((length) => Math.abs(length - seconds) < 60);
  });
}

/** "Total" also heads the sum of one day's words, and sums of other things. */
function guessTotal(sample: Sample, all: Sample[]): Role[] {
  if (spansProjects(sample, all)) return ['unused'];
  const changed = changesAmong(all);
  if (changed && addsUp(sample, changed, all)) return ['total'];
  const counts = countsOf(sample).map((count) => count || NaN);
  const halves = leapsOf(counts, all, 0.5) >= Math.max(1, sample.values.length / 10);
  const isVague = /total/i.test(sample.name) && !/running|cumul/i.test(sample.name);
  if (isUnlikeTotal(sample, all) || (halves && isVague && !changed)) return [...CHANGE_OR_TOTAL, 'unused'];
  const matches = changed && !/word/i.test(sample.name) ? stepsMatching(sample, changed, all) : [];
  return matches.length > 2 && !matches.includes(true) ? ['total', 'unused'] : ['total'];
}

/** Whether a total goes on from row to row whatever the project, and so is no one manuscript's count. */
function spansProjects(total: Sample, all: Sample[]): boolean {
  const projects = columnMeaning(all, 'project')?.cells;
  const changed = changesAmong(all);
  if (!projects || !changed) return false;
  const [totals, changes] = [countsOf(total), countsOf(changed)];
  const switches = projects.flatMap((name, row) => (row > 0 && name !== projects[row - 1] ? row : []));
  return mostly(switches, (row) =>
    [changes[row], -changes[row - 1]!].includes(totals[row]! - totals[row - 1]!),
  );
}

/** Whether 25:00 in this column is minutes and seconds. Nobody's usual session is ten hours. */
export function holdsMinutesFirst(values: string[]): boolean {
  const firsts = values.map((text) => Number(WITH_COLONS.exec(text)?.[1]));
  return middleOf(firsts) >= 10;
}

function guessLength({ values }: Sample): Role[] {
  const usual = middleOf(values.filter(isBare).map((text) => readLength(text, 'minutes') / 60));
  if (!mostly(values, isBare) || (usual > 12 && usual <= 300)) return ['minutes'];
  return usual <= 12 ? ['hours', 'minutes'] : ['minutes', 'seconds', 'unused'];
}

/** "Time" heads both when the writer began and how long they wrote. */
function guessTime(sample: Sample, all: Sample[]): Role[] {
  const { values } = sample;
  if (columnMeaning(all, 'start') || !mostly(values, (text) => isTime(text) && /[:ap]/i.test(text)))
    return guessLength(sample);
  const hours = values.map((text) => parseInt(text, 10));
  if (hours.some((hour) => hour > 24)) return ['minutes'];
  const isClock =
    columnMeaning(all, 'hours', 'minutes', 'seconds', 'length', 'end') || /[ap]/i.test(values.join());
  return isClock || middleOf(hours) >= 6 ? ['start'] : ['minutes', 'start'];
}

/** "Start" and "End" head times or word counts. 1400 and 1530 are times if the words beside them are not 130. */
function holdCounts(all: Sample[]): boolean {
  const [start, end] = ['start', 'end'].map((role) => all.find(({ meaning }) => meaning === role));
  const values = [...(start?.values ?? []), ...(end?.values ?? [])].filter(isCount);
  const sample = start ?? end;
  if (!sample || !mostly(sample.values, isCount) || values.some((text) => /^0\d/.test(text))) return false;
  if (/time/i.test(sample.name)) return false;
  const words = changesAmong(all);
  if (!words || !values.every(isTime)) return true;
  if (!start || !end) return false;
  const [starts, ends] = [countsOf(start), countsOf(end)];
  return mostly(countsOf(words), (change, row) => ends[row]! - starts[row]! === change);
}

/** "Novel" over numbers names no project, and "What I wrote" over sentences counts no words. */
function meaningWithValues(heading: string, values: string[]): Meaning | undefined {
  const meaning = meaningOf(heading);
  if (meaning === 'project' && mostly(values, isCount)) return undefined;
  const isProse = values.every((text) => /\p{L}{3}/u.test(text) && !/^(\S+ )?\S?\d\S*( words?)?$/.test(text));
  return isProse && (meaning === 'added' || meaning === 'change' || meaning === 'cut') ? 'notes' : meaning;
}

function guessByHeading(sample: Sample, all: Sample[]): Role[] {
  const { meaning, values } = sample;
  const has = (other: Meaning) => all.some((each) => each !== sample && each.meaning === other);
  if (mostly(values, looksLikeDate) && meaning !== 'unused' && meaning !== 'goal') {
    const timed = mostly(values, (text) => /:|^\d{10}|[ap]m/i.test(text));
    return timed && (meaning === 'start' || meaning === 'end') ? [meaning] : ['date'];
  }
  switch (meaning) {
    case 'start':
    case 'end':
      if (holdCounts(all)) return [meaning === 'start' ? 'wordsStart' : 'total'];
      return [mostly(values, isTime) ? meaning : 'unused'];
    case 'length':
      return guessLength(sample);
    case 'time':
      return guessTime(sample, all);
    case 'added':
      if (has('change')) return ['unused'];
      return [has('cut') ? 'added' : 'change'];
    case 'total':
      return guessTotal(sample, all);
    case 'goal':
    case 'difference':
      return ['unused'];
    case 'count': {
      if (has('measure') || has('total') || (has('end') && holdCounts(all))) return ['change'];
      const changed = columnMeaning(all, 'change', 'added');
      if (changed) return addsUp(sample, changed, all) ? ['total'] : ['total', 'unused'];
      return cannotBeTotal(sample, all) ? ['change'] : CHANGE_OR_TOTAL;
    }
    case 'tags':
      return [has('phase') ? 'unused' : 'phase'];
    case 'title':
      return has('project') ? ['unused'] : ['project', 'notes', 'unused'];
    case undefined:
      return sample.name === '' && mostly(values, (text) => text.includes(':'))
        ? guessTime(sample, all)
        : ['unused'];
    default:
      return [meaning];
  }
}

const WORD_ROLES: Role[] = ['change', 'total', 'added'];
const sure = (guesses: Role[] | undefined, role: Role) => guesses?.length === 1 && guesses[0] === role;

/** Of several columns that could hold the date, the one with dates in it and the plainest heading. */
function keepOneDate(samples: Sample[], guesses: Role[][]): void {
  const rank = ({ name, meaning, values }: Sample) =>
    (mostly(values, looksLikeDate) ? 8 : 0) +
    (meaning === 'date' ? 4 : 0) +
    (mostly(values, (text) => text.length > 4 && /\d/.test(text)) ? 2 : 0) +
    // A form stamps each row with the time that it was filled in.
    (/stamp|created|logged|entered/i.test(name) ? 0 : 1);
  const dates = samples.filter((_, index) => sure(guesses[index], 'date')).sort((a, b) => rank(b) - rank(a));
  for (const loser of dates.slice(1)) guesses[samples.indexOf(loser)] = ['unused'];
}

/** Hours beside minutes are either its other part, as in 1 and 30, or the same again, as in 1.5 and 90. */
function keepOneLength(samples: Sample[], guesses: Role[][]): void {
  const lengths = samples.filter((_, at) =>
    (['hours', 'minutes', 'seconds'] as const).some((unit) => sure(guesses[at], unit)),
  );
  const [large, small] = lengths;
  const areParts =
    large?.meaning === 'hours' &&
    small?.meaning === 'minutes' &&
    large.values.every((text) => /^\d+$/.test(text)) &&
    mostly(small.values, (text) => Number(text) < 60);
  if (areParts) return;
  const kept = lengths.find(({ name }) => !/total|cumul|running/i.test(name)) ?? large;
  for (const other of lengths) if (other !== kept) guesses[samples.indexOf(other)] = ['unused'];
}

/** Two columns of words cannot both count, and either may be the one. Of any other kind, the first is taken. */
function settleRepeats(guesses: Role[][]): Role[][] {
  return guesses.map((own, index) => {
    const role = own[0]!;
    const same = guesses.flatMap((other, at) => (sure(other, role) ? at : []));
    if (own.length > 1 || role === 'unused' || same.length === 1) return own;
    if (WORD_ROLES.includes(role)) return [role, 'unused'];
    return same[0] === index ? own : ['unused'];
  });
}

/** What each column holds, by its heading and its first values. */
export function guessColumns({ header, rows, width }: Table): Column[] {
  const sampled = rows.slice(0, SAMPLE_ROWS);
  const samples = Array.from({ length: width }, (_, index): Sample => {
    const name = header?.[index] ?? '';
    const cells = sampled.map((row) => plainCell(row.cells[index]));
    // A column may be blank for the first years of a log.
    const firstValue = () => plainCell(rows.find((row) => plainCell(row.cells[index]))?.cells[index]);
    const values = (cells.some(Boolean) ? cells : [firstValue()]).filter(Boolean);
    return { name, meaning: meaningWithValues(name, values), cells, values };
  });
  const used = samples.filter(({ values }) => values.length > 0);
  for (const sample of used) {
    const others = used.filter((other) => other !== sample);
    if (sample.meaning === 'difference') sample.meaning = meaningOfDifference(sample, others);
    if (headingWords(sample.name) === 'total' && isSpan(sample, others)) sample.meaning = 'unused';
  }
  const guesses = samples.map((sample): Role[] =>
    used.includes(sample) ? guessByHeading(sample, used) : ['unused'],
  );
  keepOneDate(samples, guesses);
  keepOneLength(samples, guesses);

  if (!guesses.some((own) => own.some((role) => WORD_ROLES.includes(role)))) {
    const numbers = used.filter(
      (sample) =>
        !sample.meaning && mostly(sample.values, isCount) && sure(guesses[samples.indexOf(sample)], 'unused'),
    );
    const others: Role[] = header || numbers.length > 1 ? ['minutes', 'unused'] : [];
    for (const sample of numbers) guesses[samples.indexOf(sample)] = [...CHANGE_OR_TOTAL, ...others];
  }
  return settleRepeats(guesses).map((own, index) => ({
    name: samples[index]!.name || `Column ${index + 1}`,
    example: samples[index]!.values[0] ?? '',
    guesses: own,
  }));
}
