import { rmSync } from 'node:fs';

import { bundleServer } from './bundle-server';
import { finishWith, runExpo } from './expo';

async function build(): Promise<number> {
  rmSync('dist', { recursive: true, force: true });
  await bundleServer('dist/server.js');
  // The server serves this build and lets it call only its own origin, whatever address phone builds are given.
  return runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web'], { EXPO_PUBLIC_API_URL: '' });
}

finishWith(build());
