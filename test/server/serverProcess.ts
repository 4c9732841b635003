import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

type Entry = 'main' | 'createAdmin' | 'resetAdminPassword';

const fromSource = (entry: Entry) => ['--import', 'tsx', join(__dirname, `../../server/src/${entry}.ts`)];

function runNode(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, args, {
    cwd: __dirname,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output = (output + text).slice(-10_000)));
  return { child, output: () => output, ended: once(child, 'close').then(([code]) => ({ code, output })) };
}

/** Runs one of the server's entry points as its own process, away from any `.env`. */
export const runEntry = (entry: Entry, env: Record<string, string>, args: string[] = []) => runNode([...fromSource(entry), ...args], env);

export async function startServerProcess(env: Record<string, string>, program = fromSource('main')) {
  const { child, output, ended } = runNode(program, { LOG_LEVEL: 'info', ...env });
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
