import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Those of `traces` whose bytes are in some file under `folder`. */
export function tracesIn(folder: string, traces: string[]): string[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .map((path) => readFileSync(path));
  return traces.filter((trace) => files.some((bytes) => bytes.includes(trace)));
}
