import { plainCell, readDecimal, readLength, readTimeOfDay, readWholeNumber } from './cells';
import { looksLikeDate } from './dates';
import { meaningOf, type Meaning } from './headings';
import { LENGTHS, WORDS, type Column, type Role } from './roles';
import type { Table } from './table';

// A heading decides what its column holds. Where it could mean two things, the writer is asked.

interface Sample {
  name: string;
  meaning: Meaning | undefined;
  /** One for each sampled row. */
  cells: string[];
  /** The first cells that hold something. */
  values: string[];
}

/** Half is enough, because a sum or a stray word may stand among the values. */
const mostly = <T>(values: T[], test: (value: T) => boolean) =>
  values.length > 0 && values.filter(test).length * 2 >= values.length;
const usual = (numbers: number[]) => numbers.sort((a, b) => a - b)[(numbers.length - 1) >> 1] ?? 0;

const isCount = (text: string) => Number.isInteger(readWholeNumber(text));
const isTime = (text: string) => !Number.isNaN(readTimeOfDay(text));
const isBare = (text: string) => !Number.isNaN(readDecimal(text)) || isCount(text);
const countsOf = ({ cells }: Sample) => cells.map((cell) => readWholeNumber(cell) ?? NaN);
const columnOf = (all: Sample[], ...meanings: Meaning[]) =>
  all.find(({ meaning }) => meaning && meanings.includes(meaning));

/** Each count with the one before it in its project. */
function stepsOf(sample: Sample, all: Sample[]) {
  const projects = columnOf(all, 'project')?.cells.map((title) => title.toLowerCase());
  const lastRows = new Map<string | undefined, number>();
  return countsOf(sample).flatMap((to, row, counts) => {
    const last = lastRows.get(projects?.[row]) ?? -1;
    if (to) lastRows.set(projects?.[row], row);
    return to && counts[last] ? { from: counts[last], to, last, row } : [];
  });
}

/** Whether the column keeps falling, as no manuscript does, so that it is asked about. A lost digit is no fall. */
function keepsFalling(sample: Sample, all: Sample[], to: number): boolean {
  const ratios = stepsOf(sample, all).map((step) => step.to / step.from);
  const often = (test: (ratio: number) => boolean) => ratios.filter(test).length >= (ratios.length / 10 || 1);
  // The newest row may come first.
  return often((ratio) => ratio < to && Math.abs(ratio - 0.1) > 0.01) && often((ratio) => ratio > 1 / to);
}

/** Beside the words, a total is not taken if it starts again each month, runs across projects or sums other things. */
function isOtherTotal(total: Sample, changed: Sample, all: Sample[]): boolean {
  const [changes, projects] = [countsOf(changed), columnOf(all, 'project')];
  // After a blank total, a formula cuts every word and then adds them all again.
  const begins = (count: number, row: number) =>
    count > 0 && count === changes[row] && !(changes[row - 1]! < 0);
  const steps = stepsOf(total, all).filter(({ row }) => changes[row]);
  const misses = steps.filter(
    ({ from, to, last, row }) => to - from !== changes[row] && from - to !== changes[last],
  );
  if (countsOf(total).filter(begins).length > new Set(projects?.cells ?? ['']).size) return true;
  if (misses.some(({ from, to, row }) => to < from && begins(to, row))) return true;
  const across = steps.filter(({ last, row }) => projects && row > last + 1);
  const next = steps.filter(({ last, row }) => total.meaning !== 'total' && row === last + 1);
  const telling = across.length > 0 ? across : next;
  return (telling.length > 0 || total.meaning === 'count') && telling.every((step) => misses.includes(step));
}

function guessCount(sample: Sample, all: Sample[]): Role[] {
  const changed = columnOf(all, 'change', 'added');
  if (sample.meaning !== 'total' && columnOf(all, 'total')) return ['unused'];
  if (changed) return [isOtherTotal(sample, changed, all) ? 'unused' : 'total'];
  // "Total" also heads the sum of one day's words.
  return (sample.meaning !== 'total' && columnOf(all, 'count')) || keepsFalling(sample, all, 0.8)
    ? ['change', 'total']
    : ['total'];
}

function guessLength({ values }: Sample): Role[] {
  const number = usual(values.filter(isBare).map((text) => readLength(text, 'minutes') / 60));
  if (!mostly(values, isBare) || (number > 12 && number <= 300)) return ['minutes'];
  return number <= 12 ? ['hours', 'minutes'] : ['minutes', 'seconds'];
}

/** "Time" heads both when the writer began and how long they wrote. */
function guessTime(sample: Sample, all: Sample[]): Role[] {
  const { values } = sample;
  const hours = values
    .filter((text) => isTime(text) && /[:ap]/i.test(text))
    .map((text) => parseInt(text, 10));
  if (columnOf(all, 'start') || hours.length * 2 < values.length) return guessLength(sample);
  if (values.some((text) => parseInt(text, 10) > 24)) return ['minutes'];
  const isClock = columnOf(all, ...LENGTHS, 'length', 'end') || /[ap]/i.test(values.join());
  return isClock || usual(hours) >= 6 ? ['start'] : ['minutes', 'start'];
}

/** What the heading leaves to the values: "Novel" over numbers names no project, and prose or money is no count. */
function meaningWithValues(heading: string, values: string[]): Meaning | undefined {
  const meaning = meaningOf(heading);
  if (meaning === 'project' && mostly(values, isCount)) return undefined;
  if (meaning !== 'notes' && mostly(values, (text) => /\p{Sc}\s*\d|\d\s*\p{Sc}/u.test(text))) return 'unused';
  const isProse = values.every((text) => /\p{L}{3}/u.test(text) && !/^(\S+ )?\S?\d\S*( words?)?$/.test(text));
  if (isProse && meaning === 'added') return 'notes';
  return isProse && meaning && [...WORDS, 'cut', 'count', 'sum'].includes(meaning) ? 'unused' : meaning;
}

/** "Start" and "End" head times or counts. 1400 may be either. */
function guessStartOrEnd({ name, meaning, values }: Sample, all: Sample[]): Role[] {
  const [time, count]: [Role, Role] = meaning === 'start' ? ['start', 'wordsStart'] : ['end', 'total'];
  const both = all.flatMap((each) => (each.meaning === 'start' || each.meaning === 'end' ? each.values : []));
  const areBare =
    mostly(values, isCount) && !/time/i.test(name) && !both.some((text) => /^0\d|\.\d\d$/.test(text));
  if (!areBare || both.every((text) => text.length < 3)) return [mostly(values, isTime) ? time : 'unused'];
  return both.every((text) => isTime(text) && text.length > 2) ? [time, count] : [count];
}

/** What some headings mean beside others. */
function meaningAmong(sample: Sample, all: Sample[]): Meaning | undefined {
  const { meaning } = sample;
  const others = all.filter((other) => other !== sample);
  const beside = (...meanings: Meaning[]) => columnOf(others, ...meanings);
  if (meaning === 'added' && beside('change')) return 'unused';
  if (meaning === 'tags') return beside('phase') ? 'unused' : 'phase';
  if (meaning !== 'count' || beside('change', 'added', 'count', 'difference')) return meaning;
  return beside('measure', 'total', 'sum') || countsOf(sample).some((count) => count < 0)
    ? 'change'
    : meaning;
}

function guess(sample: Sample, all: Sample[]): Role[] {
  const { name, meaning, values } = sample;
  if (meaning !== 'unused' && mostly(values, looksLikeDate)) {
    const timed = mostly(values, (text) => /:|^\d{10}|[ap]m/i.test(text));
    return timed && (meaning === 'start' || meaning === 'end') ? [meaning] : ['date'];
  }
  switch (meaning) {
    case 'start':
    case 'end':
      return guessStartOrEnd(sample, all);
    case 'length':
      return guessLength(sample);
    case 'time':
      return guessTime(sample, all);
    case 'added':
      return [columnOf(all, 'cut') ? 'added' : 'change'];
    case 'total':
    case 'sum':
    case 'count':
      return guessCount(sample, all);
    case 'difference':
      // It may be how far the words are from a goal.
      return ['change', 'unused'];
    case 'title':
      return ['project', 'notes'];
    case 'tags':
    case undefined:
      return name === '' && mostly(values, (text) => /^\d+:/.test(text))
        ? guessTime(sample, all)
        : ['unused'];
    default:
      return [meaning];
  }
}

type Guessed = Sample & { guesses: Role[] };

/** Of several columns of dates, the one with dates in it and the plainest heading. */
const dateRank = ({ name, meaning, values }: Sample) =>
  (mostly(values, looksLikeDate) ? 8 : 0) +
  (meaning === 'date' ? 4 : 0) +
  (mostly(values, (text) => text.length > 4 && /\d/.test(text)) ? 2 : 0) +
  // A form stamps each row with the time that it was filled in.
  (/stamp|created|logged|entered/i.test(name) ? 0 : 1);

/** Of two columns of words, either may be the one. Of any other kind, one is kept. */
function settleRepeats(all: Guessed[]): void {
  const sureOf = (...roles: Role[]) =>
    all.filter(({ guesses }) => guesses.length === 1 && roles.includes(guesses[0]!));
  const keepFirst = (same: Guessed[]) => same.slice(1).forEach((other) => (other.guesses = ['unused']));
  keepFirst(sureOf('date').sort((a, b) => dateRank(b) - dateRank(a)));

  const isTotal = ({ name }: Sample) => Number(/total|cumul|running/i.test(name));
  const lengths = sureOf(...LENGTHS).sort((a, b) => isTotal(a) - isTotal(b));
  // Hours beside minutes are either its other part, as in 1 and 30, or the same again, as in 1.5 and 90.
  const [hours, minutes] = [columnOf(lengths, 'hours'), columnOf(lengths, 'minutes')];
  const areParts =
    hours?.values.every((text) => /^\d+$/.test(text)) &&
    minutes &&
    mostly(minutes.values, (text) => Number(text) < 60);
  keepFirst(areParts ? lengths.filter((each) => each !== minutes) : lengths);

  for (const role of new Set(all.map(({ guesses }) => guesses[0]!))) {
    const same = sureOf(role);
    if (!WORDS.includes(role)) keepFirst(same);
    else if (same.length > 1) for (const each of same) each.guesses = [role, 'unused'];
  }
}

/** Asks about the columns whose headings say nothing, where they may be the words or tell works apart. */
function askAboutUnknown(all: Guessed[]): void {
  const known = all.filter(({ meaning }) => meaning !== 'difference');
  const holding = (...roles: Role[]) =>
    known.find(({ guesses }) => guesses.some((role) => roles.includes(role)));
  const unknown = () => all.filter(({ meaning, guesses }) => !meaning && guesses[0] === 'unused');
  const length = holding(...LENGTHS, 'end');
  // A time tracker has many columns of small or decimal numbers.
  const mayBeWords = (text: string) => isCount(text) && !(length && /^.{1,2}$|[.,]\d\d?$/.test(text));
  for (const column of holding(...WORDS)
    ? []
    : unknown().filter(({ values }) => mostly(values, mayBeWords))) {
    column.guesses = length ? ['change', 'total'] : ['change', 'total', 'minutes'];
  }
  const total = holding('total');
  for (const column of unknown()) {
    const { name, values } = column;
    const repeats = new Set(values).size > 1 && new Set(values).size < values.length;
    const tellsApart = total && ((name === '' && !mostly(values, isBare)) || keepsFalling(total, all, 0.95));
    if (repeats && tellsApart) column.guesses = ['project', 'phase', 'notes'];
  }
}

export function guessColumns({ header, sample, laterValues, width }: Table): Column[] {
  const columns = Array.from({ length: width }, (_, index): Guessed => {
    const name = header?.[index] ?? '';
    const cells = sample.map((row) => plainCell(row[index]));
    const values = (cells.some(Boolean) ? cells : [laterValues[index] ?? '']).filter(Boolean).slice(0, 100);
    return { name, meaning: meaningWithValues(name, values), cells, values, guesses: ['unused'] };
  });
  // A few cells beyond a blank column are a box of goals or sums.
  const gap = columns.findIndex(({ name, values }, index) => index > 1 && !name && values.length === 0);
  const isBox = ({ values }: Sample, index: number) =>
    gap > 0 && index > gap && values.length <= Math.min(10, sample.length / 2);
  const used = columns.filter((column, index) => column.values.length > 0 && !isBox(column, index));
  for (const column of used) column.meaning = meaningAmong(column, used);
  for (const column of used) column.guesses = guess(column, used);
  settleRepeats(used);
  askAboutUnknown(used);
  return columns.map(({ name, values, guesses }, index) => ({
    name: name || `Column ${index + 1}`,
    example: values[0] ?? '',
    guesses: guesses.length > 1 ? [...new Set<Role>([...guesses, 'unused'])] : guesses,
  }));
}
