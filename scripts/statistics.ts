/** `npm run -s statistics -- FILE…` prints one line of JSON for each case file. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import { answerCase, caseSchema } from './statistics-case';

const USAGE = `Usage: npm run -s statistics -- FILE…
Prints every figure for each file as one line of JSON. fixtures/statistics/ has examples.`;

function answerFile(file: string): string {
  // npm runs scripts from the project's root, wherever the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const parsed = caseSchema.safeParse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  if (!parsed.success) throw new Error(`not a statistics case\n${z.prettifyError(parsed.error)}`);
  return JSON.stringify(answerCase(parsed.data));
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else if (files.includes('--help')) {
  console.log(USAGE);
} else {
  for (const file of files) {
    try {
      console.log(answerFile(file));
    } catch (error) {
      const cause = error instanceof SyntaxError ? 'not valid JSON: ' : '';
      console.error(`${file}: ${cause}${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}
