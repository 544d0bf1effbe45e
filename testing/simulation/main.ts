/** `npx tsx testing/simulation/main.ts SCHEDULES FIRST_SEED [MOST_STEPS]`: a long run, bundled because that is quicker. */
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

// Inside the checkout, where the bundle finds SQLite.
const outfile = resolve(`.scratch/simulation-${process.argv[3]}.js`);
buildSync({
  entryPoints: [resolve(__dirname, 'long-run.ts')],
  alias: { '@/domain/wire/pages': resolve(__dirname, 'small-pages.ts') },
  // Kysely freezes every node of every query, and V8 copies frozen objects slowly.
  define: { 'Object.freeze': 'Object' },
  external: ['libsql', '@node-rs/argon2', 'react-native', 'expo*'],
  bundle: true,
  platform: 'node',
  outfile,
});
void import(outfile);
