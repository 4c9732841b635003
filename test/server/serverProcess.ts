import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs one of the server's entry points as its own process, away from any `.env`. */
export function runEntry(entry: 'main' | 'createAdmin' | 'resetAdminPassword', env: Record<string, string>, args: string[] = []) {
  const file = join(__dirname, `../../server/src/${entry}.ts`);
  const child = spawn(process.execPath, ['--import', 'tsx', file, ...args], {
    cwd: __dirname,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output = (output + text).slice(-10_000)));
  return { child, output: () => output, ended: once(child, 'close').then(([code]) => ({ code, output })) };
}

export async function startServerProcess(env: Record<string, string>) {
  const { child, output, ended } = runEntry('main', { LOG_LEVEL: 'info', ...env });
  let url;
  while (!(url = output().match(/listening at (http:[^"]+)"/)?.[1])) {
    await Promise.race([once(child.stdout, 'data'), ended.then(() => Promise.reject(new Error(output())))]);
  }
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
