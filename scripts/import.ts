/** `npm run -s import -- FILE` prints, as one line of JSON, what the file would bring into an empty project. */
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { firstMessage } from '@/domain/field-rules';
import { DATE_ORDERS } from '@/domain/import/dates';
import { requireSmallEnough } from '@/domain/import/decode';
import { deviceTimeZone } from '@/domain/time-zones';

import { summariseImport, type Options } from './import-summary';

const USAGE = `Usage: npm run -s import -- FILE [--dates dmy|mdy|ymd] [--counts change|total] [--column NAME=ROLE]…
Prints what the file would bring into an empty project, and stores nothing. docs/development/import.md has the details.`;

const optionsSchema = z.object({
  dates: z.enum(DATE_ORDERS, '--dates takes dmy, mdy or ymd.').optional(),
  counts: z.enum(['change', 'total'], '--counts takes change or total.').optional(),
  column: z.array(z.string()).optional(),
});

function readArguments(): { file: string; options: Options } {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { dates: text, counts: text, column: { ...text, multiple: true } },
  });
  const checked = optionsSchema.safeParse(values);
  if (!checked.success) throw new Error(firstMessage(checked.error));
  if (positionals.length !== 1) throw new Error('Name one file.');
  return { file: positionals[0]!, options: checked.data };
}

async function printSummary(file: string, options: Options) {
  // npm runs scripts from the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  requireSmallEnough(statSync(path).size);
  const clock = { now: Date.now(), timeZone: deviceTimeZone(), dayEndHour: 0 };
  const { summary, doubtful, adjusted } = await summariseImport(readFileSync(path), options, clock);
  console.log(JSON.stringify(summary));
  for (const { row, reason } of [...doubtful, ...adjusted]) console.error(`Row ${row}: ${reason}`);
}

function fail(message: string, code: number) {
  console.error(message);
  process.exitCode = code;
}

try {
  if (process.argv.includes('--help')) {
    console.log(USAGE);
  } else {
    const { file, options } = readArguments();
    printSummary(file, options).catch((error: Error) => fail(`${file}: ${error.message}`, 1));
  }
} catch (error) {
  fail(`${(error as Error).message}\n${USAGE}`, 2);
}
