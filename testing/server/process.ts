import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the real server as its own process, on a free loopback port. `args` is what follows `node`. */
export async function spawnServer(args: string[], settings: Record<string, string | undefined>) {
  // None of the developer's own settings may reach it.
  const blank = {
    DATABASE_URL: '',
    SMTP_URL: '',
    SUPPORT_EMAIL: '',
    TRUST_PROXY: '',
    ACCOUNT_STORAGE_MB: '',
  };
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...blank, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const started = output.match(/at (http\S+)[^]*Mail is/);
      if (started) resolve(started[1]!);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
