import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MOST_BYTES } from '@/domain/import/decode';
import { MOST_ROWS } from '@/domain/import/table';
import { NOON } from '@/testing/device/store';

import { summariseImport } from './import-summary';

const FIXTURES = join(__dirname, '../fixtures/import');
const CASES = Object.entries(JSON.parse(readFileSync(join(FIXTURES, 'expected.json'), 'utf8')));
const CLOCK = { now: NOON, timeZone: 'Europe/Berlin', dayEndHour: 0 };

const summarise = (file, options = {}, clock = CLOCK) => summariseImport(Buffer.from(file), options, clock);
async function answer(file, options?, clock?) {
  const { skipped, ...summary } = (await summarise(file, options, clock)).summary;
  return { ...summary, skippedRows: skipped.map(({ row }) => row) };
}
const lines = (...rows: string[]) => rows.join('\n');

test.each(CASES)('the answer for %s', async (name, { options: [flag, value], asks, ...expected }) => {
  const options = flag ? { [flag.slice(2)]: flag === '--column' ? [value] : value } : {};
  const answering = answer(readFileSync(join(FIXTURES, name)), options);
  await (asks ? expect(answering).rejects.toThrow(asks) : expect(answering).resolves.toEqual(expected));
});

test('the command prints one line of JSON, or fails and names the option that it needs', () => {
  const run = (...options: string[]) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'import.ts'), join(FIXTURES, 'script-log.csv'), ...options],
      { encoding: 'utf8' },
    );
  expect(run()).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('--counts') });
  expect(JSON.parse(run('--counts', 'total').stdout)).toMatchObject({ sessions: 2, totalWords: 5040 });
});

describe('the same two sessions, as people save them', () => {
  const HEADER = 'Date,Words written,Minutes';
  const ROWS = ['2026-03-14,1200,90', '2026-03-15,-300,45'];
  const dated = (first, second) => lines(HEADER, `"${first}",1200,90`, `"${second}",-300,45`);
  const timed = (heading, first, second) =>
    lines(`Date,Words written,${heading}`, `2026-03-14,1200,${first}`, `2026-03-15,-300,${second}`);

  test.each([
    ['a byte-order mark and Windows lines', `\uFEFF${[HEADER, ...ROWS].join('\r\n')}\r\n`],
    ['old Mac lines', [HEADER, ...ROWS].join('\r')],
    ['mixed lines', `${HEADER}\r\n${ROWS[0]}\n${ROWS[1]}\r\n`],
    ['tabs', lines(HEADER, ...ROWS).replaceAll(',', '\t')],
    ['semicolons', lines('sep=;', 'DATE;WORDS WRITTEN;HOURS', '14.03.26;1.200;1,5', '15.03.26;−300;0,75')],
    ['padding', lines('Date, Words written, Minutes', '2026-03-14, "1,200", 90', '2026-03-15, (300), 45')],
    [
      'a unit of time in the heading of the words',
      lines('Date,Words written in second draft,Minutes', ...ROWS),
    ],
    ['a title', lines('My book, second draft', 'Started,2026-01-01', '', HEADER, ROWS[0], ',,', ROWS[1])],
    ['sums below', lines(HEADER, ...ROWS, ',900,135', 'Average,450,67.5', 'Grand total,900,135')],
    ['two files joined', lines(HEADER, ROWS[0], HEADER, ROWS[1])],
    ['newest first', lines(HEADER, ROWS[1], ROWS[0])],
    ['days off and days ahead', lines(HEADER, ...ROWS, '2026-03-16,0,0', '2026-03-17,,', '2028-01-01,0,')],
    [
      'decimals from a script',
      lines('date,words_added,mins', '2026-03-14,1200.0,90.0', '2026-03-15,-300.0,45.0'),
    ],
    ['German headings', lines('Datum;Wörter;Dauer', '14.03.2026;1200;90', '15.03.2026;-300;45')],
    [
      'columns of no use',
      lines(
        'Day,Date,Daily goal,Words today,Words/hour,% done,Time spent,Total minutes,Mood',
        'Sat,2026-03-14,500,1200,800,2%,90,90,4',
        'Sun,2026-03-15,500,-300,-400,1%,45,135,2',
      ),
    ],
    ['a box beside the table', timed('Minutes,,Total', '90,,5000', '45,,')],
    ['a difference from the goal', timed('Minutes,Goal,Difference', '90,1000,200', '45,1000,-1300')],
    ['a difference from a goal that is not shown', timed('Minutes,Diff', '90,200', '45,-1300')],
    [
      'totals of other things',
      timed('Minutes,Expected total,Total days,Cumulative time', '90,500,1,90', '45,1000,2,135'),
    ],
    ['a total of the times', timed('Start,End,Total', '9:00,10:30,90', '9:00,9:45,45')],
    [
      'a total of the counts',
      lines(
        'Date,Start count,End count,Total,Mins',
        '2026-03-14,0,1200,1200,90',
        '2026-03-15,1200,900,-300,45',
      ),
    ],
    [
      'a form that was filled in later',
      lines(
        'Timestamp,Date,How many words did you write?,Minutes',
        `2026-03-20 08:00,${ROWS[0]}`,
        `2026-03-20 08:05,${ROWS[1]}`,
      ),
    ],
    ['added and cut', lines('Date,Added,Cut,Minutes', '2026-03-14,1300,100,90', '2026-03-15,,-300,45')],
    [
      'counts side by side',
      lines('Date,Start,End,Minutes', '2026-03-14,0,1200,90', '2026-03-15,1200,900,45'),
    ],
    [
      'a running total',
      lines('Date,Words,Total,Minutes', '2026-03-15,-300,900,45', '2026-03-14,1200,1200,90'),
    ],
    [
      'no date column',
      lines('Start,End,Net', '2026-03-14 9:00,2026-03-14 10:30,1200', '2026-03-15 23:30,0:15,-300'),
    ],
    ['month names', dated('Saturday, March 14th, 2026', '15 mar 2026')],
    ['short years', dated('14-Mar-26', '15-Mar-26')],
    ['month first', dated('3/14/26', '03/15/2026')],
    ['no separators', dated('20260314', '20260315')],
    ['a spreadsheet’s day numbers', dated('46095', '46096')],
    ['midnight after each date', dated('2026-03-14T00:00:00Z', '2026-03-15T00:00:00Z')],
    ['offsets', dated('2026-03-13T23:30:00Z', '2026-03-15T05:00:00.250-05:00')],
    ['the output of date', dated('Sat Mar 14 16:18:01 CET 2026', 'Sun 15 Mar 2026 09:00:00 PM CET')],
    ['times with dots', dated('14.3.2026 9.30', '15.3.2026 21.00.15')],
    ['Unix time', dated('1773489600', '1773576000000')],
    [
      'notes under a heading like that of words',
      timed('Minutes,What I wrote', '90,Chapter 3 at last', '45,Cuts'),
    ],
    ['h:mm', timed('Duration', '1:30', '0:45')],
    ['h:mm:ss', timed('Minutes', '01:30:00', '00:45:00')],
    ['mm:ss', timed('Time', '90:00', '45:00')],
    ['units', timed('Time', '1h 30m', '45 min')],
    ['words for units', timed('Length', '1 hour and 30 minutes', '.75 hrs')],
    ['hours and minutes apart', timed('Hours,Minutes', '1,30', '0,45')],
    ['hours and minutes again', timed('Hours,Minutes', '1.5,90', '0.75,45')],
    ['am and pm', timed('Start time,End time', '11:30 AM,1 p.m.', '11:30pm,12:15am')],
    ['times with no colon', timed('Start,End', '1400,1530', '0900,0945')],
    ['a break', timed('From,To,Break', '9.00,11.00,30', '9h00,9h45,')],
    ['minutes short of the span', timed('Start,End,Minutes', '09:00,12:00,90', '09:00,09:45,45')],
  ])('%s', async (_name, file) => {
    expect(await answer(file)).toEqual({
      sessions: 2,
      startCount: 0,
      totalWords: 900,
      totalSeconds: 8100,
      days: { '2026-03-14': 1200, '2026-03-15': -300 },
      skippedRows: [],
    });
  });
});

test.each([
  [lines('Date,Words written', '03.04.2026,500'), '--dates dmy|mdy'],
  [lines('Date,Words written', '13/04/2026,500', '04/14/2026,500'), '--dates dmy|mdy'],
  [lines('Date,Words written', '26/03/02,500', '26/03/05,500'), '--dates dmy|ymd'],
  [lines('Date,Word count', '2026-03-14,500', '2026-03-15,900'), '--counts change|total'],
  [lines('Date,Total', ...[900, 200, 800, 100, 700].map((n, day) => `2026-03-1${day},${n}`)), '--counts'],
  [
    lines('Date,Total,Mood', ...[900, 600, 800, 500, 700].map((n, day) => `2026-03-1${day},${n},ok`)),
    '--counts',
  ],
  [lines('Date,Total words', '2026-03-14,800', '2026-03-15,300', '2026-03-16,900'), '--counts'],
  [lines('Date,Target,Actual,Difference', '2026-03-14,900,500,-400', '2026-03-15,900,700,-200'), '“Actual”'],
  [lines('Date,Words', ...[900, 200, 800, 100, 700].map((n, day) => `2026-03-1${day},${n}`)), '--counts'],
  [lines('Date,Word count,Difference', '2026-03-14,1200,1200', '2026-03-15,900,-300'), '--counts'],
  [
    lines('Date,Words (Draft),Words (Other),Words (Total)', '2026-03-14,500,20,520'),
    "--column 'Words (Draft)=",
  ],
  [
    lines('Date,Chapter,Total', '2026-03-14,1,8000', '2026-03-14,2,7000', '2026-03-15,1,8400'),
    "--column 'Chapter=",
  ],
  [lines('Date,Minutes,Ord', '2026-03-14,60,500'), '--counts'],
  [lines('Date,Start,End', '2026-03-14,1400,1530'), "--column 'Start=start|wordsStart|unused'"],
  [lines('Dag,Ord', '2026-03-14,500'), '--counts'],
  [lines('2026-03-14,500', '2026-03-15,200'), '--counts'],
  [lines('2026-03-14,4,500', '2026-03-15,4,900'), "--column 'Column 2="],
  [
    lines('Date,Net,Duration', '2026-03-14,500,2', '2026-03-15,200,1.5'),
    "--column 'Duration=hours|minutes|unused'",
  ],
  [lines('Date,Net,Time', '2026-03-14,500,1:30'), "--column 'Time=minutes|start|unused'"],
  [lines('Date,Novel written,Blog written', '2026-03-14,500,20'), '--column'],
  [lines('Date,Novel,Blog', '2026-03-14,500,20'), "--column 'Novel="],
  [lines('Chapter,Words written', 'One,500'), 'No column holds dates'],
  [lines('Date,Net,Notes', '2026-03-14,5,"Fast', '2026-03-15,6,'), 'Row 2 has a quotation mark'],
  [Buffer.from('\uFEFFDate\tNet\n2026-03-14\t5', 'utf16le'), 'CSV UTF-8'],
  [Buffer.from('Date\tNet\n2026-03-14\t5', 'utf16le'), 'CSV UTF-8'],
  [Buffer.from('Date,Net,Place\n2026-03-14,5,Café', 'latin1'), 'CSV UTF-8'],
  [Buffer.from('PK\x03\x04\x14\0\0\0\xfftallies/', 'latin1'), 'tallies/all-tallies.csv'],
  [Buffer.from('PK\x03\x04\x14\0\0\0\xff[Content_Types].xml', 'latin1'), 'a workbook'],
  ['[\n  {\n    "date": "2026-05-01 09:00:00",', 'Writing Statistics'],
  ['{"type": "initial", "offset": 0}\n{"type": "record"}', 'Writing Statistics'],
  ['# Offset 100\n# Start Time         End Time   Novel   Notes', 'Writing Statistics'],
  ['', 'no rows'],
])('%j is not guessed at', async (file, message) => {
  await expect(summarise(file)).rejects.toThrow(message);
});

test('an answer settles what was asked', async () => {
  const file = lines('Date,Words,Duration', '03/04/2026,500,2', '04/04/2026,600,1.5');
  const column = ['duration=hours'];
  expect(await answer(file, { dates: 'dmy', counts: 'change', column })).toMatchObject({
    days: { '2026-04-03': 500, '2026-04-04': 600 },
    totalSeconds: 12_600,
  });
  expect(await answer(file, { dates: 'mdy', counts: 'total', column })).toMatchObject({
    days: { '2026-03-04': 0, '2026-04-04': 100 },
    startCount: 500,
  });
});

test('once the words are settled, no other column is asked about or taken for them', async () => {
  const file = lines(
    'Date,Words written,Word count,Total earned,Total,Steps',
    '2026-03-14,500,7,5,70,4000',
    '2026-03-15,500,9,12,90,5200',
  );
  expect(await answer(file)).toMatchObject({ startCount: 0, totalWords: 1000 });
});

test.each(['Amount (EUR)', 'Total ($)', 'Total earned', 'Fee', 'Sum'])(
  'money under %s is never words',
  async (heading) => {
    const amount = heading === 'Sum' ? '£120' : '120';
    expect(await answer(lines(`Date,Minutes,${heading}`, `2026-03-14,60,${amount}`))).toMatchObject({
      totalWords: 0,
      totalSeconds: 3600,
    });
  },
);

test('likely slips are listed, and come in as they are', async () => {
  const doubtsOf = async (...rows: string[]) =>
    (await summarise(lines(...rows))).doubtful.map(({ row, reason }) => `${row}: ${reason}`).sort();
  expect(
    await doubtsOf(
      'Date,Net,Minutes',
      '2025-03-01,800,60',
      '2015-03-02,500,',
      '2025-03-03,12000,45',
      '2025-03-04,"1,00",',
      '2025-03-05,900,',
      '2025-03-06,50000,',
    ),
  ).toEqual([
    expect.stringMatching(/^3: .*2015 is far from/),
    '4: 12,000 words in 45m is very fast.',
    '5: “1,00” is read as 1. Is a digit missing?',
    '7: +50,000 words is a leap for one session.',
  ]);
  expect(
    await doubtsOf(
      'Date,Total',
      '2025-03-01,41000',
      '2025-03-02,41500',
      '2025-03-03,4210',
      '2025-03-04,42600',
    ),
  ).toEqual([
    '4: Its total of 4,210 is under half of the 41,500 before it.',
    expect.stringContaining('5: +38,390'),
  ]);
});

test('novelWriter’s changes are those of the novel, without its notes', async () => {
  const rows = [
    '01 09:00:00,600,700,12700,0,0',
    '02 09:00:00,600,900,12800,800,0',
    '03 09:00:00,600,300,12800,1100,0',
  ];
  const header = 'Date,Length (sec),Words Changed,Novel Words,Note Words,Idle Time (sec)';
  const { summary, adjusted } = await summarise(lines(header, ...rows.map((row) => `2026-05-${row}`)));
  expect([summary.startCount, Object.values(summary.days), adjusted]).toEqual([12_000, [700, 100, 0], []]);
});

test('each row that cannot be read is listed with its cause, and the rest go on', async () => {
  const { summary } = await summarise(
    lines(
      'Date,Start,Words written,Minutes',
      '2026-03-14,09:00,500,30',
      '2026-03-14,09:00,500,30',
      '2026-02-30,,500,',
      '14 March,,500,',
      ',,70,',
      '2026-03-15,,1.2k,',
      '2026-03-15,,1,200,30',
      '2026-03-15,,200000,',
      '2027-01-07,,500,',
      '2026-03-16,,250,',
      '2026-03-16,,250,',
    ),
  );
  expect(summary.days).toEqual({ '2026-03-14': 500, '2026-03-16': 500 });
  const causes = [
    'repeats row 2',
    'not a date',
    'no year',
    'no date',
    'whole number',
    'one number or two',
    'must be between',
    'future',
  ];
  expect(summary.skipped).toEqual(
    causes.map((cause, index) => ({ row: index + 3, reason: expect.stringContaining(cause) })),
  );
});

test.each([
  ['Date,Net,Minutes,Notes', '2026-03-14,1,200,60'],
  ['Date,Net,Minutes,Notes', '2026-03-14,1,200,,'],
  ['Date,Net,Minutes,Notes', '2026-03-14,500,60,Fast, for once'],
])('under %s, the stray comma in %s is not misread', async (header, row) => {
  const file = lines(header, row, '2026-03-15,50,120,Slow');
  expect(await answer(file)).toMatchObject({ totalWords: 50, totalSeconds: 7200, skippedRows: [2] });
});

test('a length that is impossible or unclear is dropped, and the words are kept', async () => {
  const { summary, adjusted } = await summarise(
    lines(
      'Date,Start,End,Net,Minutes',
      '2026-03-14,11:30,1:00,5,',
      '2026-03-15,,,6,1500',
      '2026-03-16,09:00,09:00,7,',
      '2026-03-17,25:00,,8,',
      '2026-03-18,,,9,a while',
      '2026-03-19,09:00,11:00,10,1560',
    ),
  );
  expect(summary).toMatchObject({ sessions: 6, totalWords: 45, totalSeconds: 0, skipped: [] });
  expect(adjusted.map(({ row }) => row)).toEqual([2, 3, 4, 5, 6, 7]);
});

test('a week’s sum is not counted again, though it has a date', async () => {
  const file = lines(
    'Date,Net,Notes',
    '2026-03-14,5,Total mess',
    '2026-03-15,6,',
    '2026-03-15,11,Weekly total',
  );
  expect(await answer(file)).toMatchObject({ totalWords: 11, skippedRows: [4] });
});

test('a day off makes no session, but a day of research does', async () => {
  const file = lines(
    'Date,Net,Phase,Notes',
    '2026-03-14,0,Research,',
    '2026-03-15,0,Editing,',
    '2026-03-16,0,,Ill',
  );
  const { days, skippedRows } = await answer(file);
  expect([days, skippedRows]).toEqual([{ '2026-03-14': 0 }, [4]]);
});

test.each([
  ['Europe/Berlin', '2026-03-29,01:30,03:30', 60],
  ['Europe/London', '2026-10-24,23:50,01:24', 94],
  ['Europe/London', '2026-10-25,01:10,01:50', 40],
  ['America/New_York', '2026-11-01,01:30,02:15', 45],
])('in %s, the night of %s has its true length', async (timeZone, row, minutes) => {
  const { totalSeconds } = await answer(lines('Date,Start,End', row), {}, { ...CLOCK, timeZone });
  expect(totalSeconds).toBe(minutes * 60);
});

describe('running totals', () => {
  test('win over the change beside them, and a blank or zero one cuts nothing', async () => {
    const file = lines(
      'Date,Words written,Total',
      '2026-03-14,500,10500',
      '2026-03-15,200,',
      '2026-03-16,,0',
      '2026-03-17,100,11000',
    );
    expect(await answer(file)).toMatchObject({
      startCount: 10_000,
      days: { '2026-03-14': 500, '2026-03-15': 200, '2026-03-17': 300 },
      skippedRows: [4],
    });
  });

  test('that start again each week give only their changes', async () => {
    const rows = ['06,500,500', '07,300,800', '09,900,900', '10,100,1000', '16,0,0', '17,200,200'];
    expect(await answer(lines('Date,Net,Total', ...rows.map((row) => `2026-03-${row}`)))).toEqual({
      sessions: 5,
      startCount: 0,
      totalWords: 2000,
      totalSeconds: 0,
      days: { '2026-03-06': 500, '2026-03-07': 300, '2026-03-09': 900, '2026-03-10': 100, '2026-03-17': 200 },
      skippedRows: [],
    });
  });

  test('that are blank cut nothing through the formula beside them', async () => {
    const rows = ['10,9000,500', '11,,-9000', '12,8800,8800', '13,,-8800', '14,,0'];
    expect(await answer(lines('Date,Total,Net', ...rows.map((row) => `2026-03-${row}`)))).toMatchObject({
      totalWords: 8800,
      days: { '2026-03-10': 500, '2026-03-12': -200 },
      skippedRows: [3, 5],
    });
  });

  test('keep the order of the file within a day, newest first too', async () => {
    const rows = ['2026-03-14,500,500,120', '2026-03-14,100,600,10', '2026-03-15,50,650,10'];
    for (const ordered of [rows, rows.toReversed()]) {
      const { summary, adjusted } = await summarise(lines('Date,Net,Total,Minutes', ...ordered));
      expect([summary.days, adjusted]).toEqual([{ '2026-03-14': 600, '2026-03-15': 50 }, []]);
    }
  });

  test('belong to their own project, unless they run across projects', async () => {
    const file = (second, third) =>
      lines(
        'Date,Project,Net,Total',
        '2026-03-14,A,500,500',
        `2026-03-15,B,30,${second}`,
        `2026-03-16,a,200,${third}`,
      );
    const days = { '2026-03-14': 500, '2026-03-15': 30, '2026-03-16': 200 };
    expect(await answer(file(9030, 700))).toMatchObject({ days, startCount: 9000 });
    expect(await answer(file(530, 730))).toMatchObject({ days, startCount: 0 });
  });

  test('of a script go by the writer’s day end, with only spaces between cells', async () => {
    const file = lines(
      '2026-03-14 20:00:00    100',
      '2026-03-14 23:00:00    300',
      '2026-03-15 01:00:00    450',
    );
    expect(await answer(file, { counts: 'total' }, { ...CLOCK, dayEndHour: 3 })).toMatchObject({
      sessions: 1,
      days: { '2026-03-14': 350 },
    });
  });
});

test('blank rows and the lines of a note do not count towards the limit', async () => {
  const many = (line: string) => line.repeat(MOST_ROWS + 100);
  const file = `Date,Net,Notes,Draft\n2026-03-14,5,,"${many('a\n')}"\n${many(',,\n')}`;
  expect(await answer(file)).toMatchObject({ totalWords: 5 });
});

test('a file over a limit is refused', async () => {
  const rows = (count: number) => 'Date,Net\n' + '2026-03-14,5\n'.repeat(count);
  await expect(summarise(rows(MOST_ROWS + 1))).rejects.toThrow('over 200,000 rows');
  await expect(summarise(rows(MOST_ROWS * 2))).rejects.toThrow('over 200,000 rows');
  await expect(summarise(Buffer.alloc(MOST_BYTES + 1))).rejects.toThrow('over 50 MB');
});
