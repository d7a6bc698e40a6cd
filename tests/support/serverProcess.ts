import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

/** Runs the server's command from source, on a free port and in memory unless `settings` name a database. */
export function spawnServer(settings = {}, args: string[] = []) {
  const database = 'DATA_DIR' in settings ? {} : { DATABASE_URL: ':memory:' };
  const env = { PATH: process.env.PATH, PORT: '0', ...database, ...settings } as any;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], { cwd: ROOT, env });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', chunk => (output[name] += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

export async function startServer(settings = {}) {
  const { child, output, ended } = spawnServer(settings);
  await Promise.race([once(child.stdout, 'data'), ended]);
  const url = /http:\S+/.exec(output.stdout)?.[0];
  if (!url) throw new Error(`The server did not start: ${output.stderr}`);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, stop };
}
