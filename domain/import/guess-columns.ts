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

/** Each row that has a count, with the row before it in its project, if that has one too. */
function stepsOf(sample: Sample, all: Sample[]) {
  const projects = columnOf(all, 'project')?.cells;
  const lastRows = new Map<string | undefined, number>();
  return countsOf(sample).flatMap((to, row, counts) => {
    if (!to && !columnOf(all, 'change', 'added')) return [];
    const project = projects?.[row]!.toLowerCase();
    const last = lastRows.get(project) ?? -1;
    lastRows.set(project, row);
    return to && counts[last] ? { from: counts[last], to, last, row } : [];
  });
}

/** Whether the column keeps both rising and falling, as no manuscript does. A lost digit is no fall. */
function keepsLeaping(sample: Sample, all: Sample[]): boolean {
  const ratios = stepsOf(sample, all).map(({ from, to }) => to / from);
  const often = (test: (ratio: number) => boolean) =>
    ratios.filter(test).length >= Math.max(1, ratios.length / 10);
  return often((ratio) => ratio < 0.8 && Math.abs(ratio - 0.1) > 0.01) && often((ratio) => ratio > 1.25);
}

/**
 * Whether a total is the manuscript's, going by the words beside it: it does not start again each month or run
 * across projects, and unless its heading is plain about it, it moves by those words.
 */
function addsUp(total: Sample, changed: Sample, all: Sample[]): boolean {
  const changes = countsOf(changed);
  const steps = stepsOf(total, all).filter(({ from, to, row }) => from !== to && changes[row]);
  type Step = (typeof steps)[number];
  // The newest row may come first.
  const fits = ({ from, to, last, row }: Step) => to - from === changes[row] || from - to === changes[last];
  const projects = columnOf(all, 'project');
  // After a blank total, a formula cuts every word and then adds them all again.
  const beginnings = countsOf(total).filter(
    (count, row) => count > 0 && count === changes[row] && !(changes[row - 1]! < 0),
  );
  const fallsToOwn = (step: Step) => step.to < step.from && step.to === changes[step.row] && !fits(step);
  if (beginnings.length > new Set(projects?.cells ?? ['']).size || steps.some(fallsToOwn)) return false;
  const telling = steps.filter(({ last, row }) => projects && row > last + 1);
  if (telling.length > 0) return telling.some(fits);
  return total.meaning === 'total' || steps.length === 0 || steps.some(fits);
}

function guessCount(sample: Sample, all: Sample[]): Role[] {
  const changed = columnOf(all, 'change', 'added');
  if (sample.meaning !== 'total' && columnOf(all, 'total')) return ['unused'];
  if (changed) return [addsUp(sample, changed, all) ? 'total' : 'unused'];
  // "Total" also heads the sum of one day's words.
  const isPlain = sample.meaning === 'sum' && !columnOf(all, 'count') && !keepsLeaping(sample, all);
  return isPlain || sample.meaning === 'total' ? ['total'] : ['change', 'total'];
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

/** What the heading leaves to the values: "Novel" over numbers names no project, and "End" may be a count. */
function meaningWithValues(heading: string, values: string[]): Meaning | undefined {
  const meaning = meaningOf(heading);
  if (meaning === 'project' && mostly(values, isCount)) return undefined;
  const isProse = values.every((text) => /\p{L}{3}/u.test(text) && !/^(\S+ )?\S?\d\S*( words?)?$/.test(text));
  if (isProse && meaning && [...WORDS, 'cut', 'count', 'sum'].includes(meaning))
    return meaning === 'added' ? 'notes' : 'unused';
  if (mostly(values, (text) => /\p{Sc}\s*\d|\d\s*\p{Sc}/u.test(text)) && meaning !== 'notes') return 'unused';
  const areTimes = values.every(isTime) && new Set(values.map(({ length }) => length > 2)).size === 1;
  const holdsCounts =
    mostly(values, (text) => isCount(text) && !looksLikeDate(text)) && !areTimes && !/time/i.test(heading);
  if (holdsCounts && (meaning === 'start' || meaning === 'end'))
    return meaning === 'start' ? 'wordsStart' : 'total';
  return meaning;
}

/** What some headings mean beside others. */
function meaningAmong(sample: Sample, all: Sample[]): Meaning | undefined {
  const { meaning } = sample;
  const beside = (...meanings: Meaning[]) =>
    columnOf(
      all.filter((other) => other !== sample),
      ...meanings,
    );
  if (meaning === 'start' && beside('total') && meaningOf(beside('total')!.name) === 'end')
    return 'wordsStart';
  if (meaning === 'end' && beside('wordsStart') && mostly(sample.values, isCount)) return 'total';
  if (meaning === 'added' && beside('change')) return 'unused';
  if (meaning === 'tags') return beside('phase') ? 'unused' : 'phase';
  if (meaning === 'title' && beside('project')) return 'unused';
  if (beside('change', 'added')) return meaning === 'difference' ? 'unused' : meaning;
  if (meaning !== 'count' && meaning !== 'difference') return meaning;
  const total = beside('total', 'sum') ?? (meaning === 'difference' && beside('count'));
  const isStep = total && addsUp({ ...total, meaning: 'sum' }, sample, all);
  // Otherwise it may be how far the words are from a goal.
  if (meaning === 'difference') return isStep ? 'change' : meaning;
  if (beside('count', 'difference')) return meaning;
  return isStep || beside('measure', 'total') || countsOf(sample).some((count) => count < 0)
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
      // 1400 may be a time or a count.
      if (
        !/time/i.test(name) &&
        [columnOf(all, 'start'), columnOf(all, 'end')].every((each) =>
          (each ?? sample).values.every((text) => /^[1-9]\d{2,3}$/.test(text)),
        )
      )
        return [meaning, meaning === 'start' ? 'wordsStart' : 'total'];
      return [mostly(values, isTime) ? meaning : 'unused'];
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
  const holding = (roles: Role[]) =>
    all.filter(({ guesses }) => guesses.some((role) => roles.includes(role)));
  const unknown = all.filter(({ meaning, guesses }) => !meaning && guesses[0] === 'unused');
  const [hasWords, hasLength] = [
    holding(WORDS).some(({ meaning }) => meaning !== 'difference'),
    holding([...LENGTHS, 'end']).length > 0,
  ];
  for (const column of hasWords ? [] : unknown.filter(({ values }) => mostly(values, isCount))) {
    // A time tracker has many columns of small or decimal numbers.
    const mayBeWords =
      !hasLength ||
      mostly(column.values, (text) => /^[1-9][\d,.]+\d$/.test(text) && !/[.,]\d\d?$/.test(text));
    if (mayBeWords) column.guesses = hasLength ? ['change', 'total'] : ['change', 'total', 'minutes'];
  }
  const [total] = columnOf(all, 'project') ? [] : holding(['total']);
  for (const column of total ? unknown : []) {
    const { name, values } = column;
    const kinds = new Set(values).size;
    const names = kinds > 1 && kinds < values.length && !mostly(values, isBare);
    if (names && (name === '' || keepsLeaping(total!, all))) column.guesses = ['project', 'phase', 'notes'];
  }
}

export function guessColumns({ header, sample, laterValues, width }: Table): Column[] {
  const columns = Array.from({ length: width }, (_, index): Guessed => {
    const name = header?.[index] ?? '';
    const cells = sample.map((row) => plainCell(row[index]));
    const values = (cells.some(Boolean) ? cells : [laterValues[index] ?? '']).filter(Boolean).slice(0, 100);
    return { name, meaning: meaningWithValues(name, values), cells, values, guesses: ['unused'] };
  });
  const used = columns.filter(({ values }) => values.length > 0);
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
