import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { bundleServer } from './bundle-server';
import { finishWith, runExpo } from './expo';

/** The server sends a file's `.gz` twin to browsers that take it, which makes the first load a third the size. */
function compressLargeFiles(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const path = join(folder, name);
    if (/\.(js|wasm|ttf)$/.test(name)) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
}

async function build(): Promise<number> {
  rmSync('dist', { recursive: true, force: true });
  await bundleServer('dist/server.js');
  // The server serves this build and lets it call only its own origin, whatever address phone builds are given.
  const exitCode = await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web'], {
    EXPO_PUBLIC_API_URL: '',
  });
  if (exitCode === 0) compressLargeFiles('dist/web');
  return exitCode;
}

finishWith(build());
