import { spawn } from 'node:child_process';
import { once } from 'node:events';

import app from '@/app.json';

/** Runs Expo's command line in this terminal, which it needs for its QR code. Resolves with its exit code. */
export async function runExpo(args: string[], environment: Record<string, string> = {}): Promise<number> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    // Offline, it needs neither an Expo account nor the internet.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = await once(expo, 'exit');
  return code ?? 1;
}

/** Serves the app, with this command's own arguments. */
export function startExpo(environment: Record<string, string>): Promise<number> {
  const args = process.argv.slice(2);
  // Expo would aim at development builds alone. With `--go` its QR code leads to a choice of that or Expo Go,
  // and it must then be told the scheme that opens a development build.
  const target =
    args.includes('--dev-client') || args.includes('-d') ? [] : ['--go', '--scheme', app.expo.scheme];
  return runExpo(['start', ...target, ...args], environment);
}

/** Ends the process with the script's exit code, or with its error in one line. */
export function finishWith(script: Promise<number>): void {
  script.then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
