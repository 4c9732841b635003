import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface RunningExpo {
  ready: Promise<void>;
  /** Rejects if Expo failed. */
  ended: Promise<void>;
  close(): Promise<unknown>;
}

async function untilAnswering(url: string): Promise<void> {
  do await sleep(500);
  while (!(await fetch(url).catch(() => null))?.ok);
}

/** Expo shares the terminal, so its own keys work. The three settings keep it from calling Expo's hosts. */
export function startExpo({ port, phone, serverUrl }: { port: number; phone: boolean; serverUrl: string }): RunningExpo {
  const args = [require.resolve('expo/bin/cli'), 'start', phone ? '--lan' : '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, args, {
    cwd: join(__dirname, '..'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'inherit',
  });
  const exited = once(expo, 'exit');
  return {
    ready: untilAnswering(`http://localhost:${port}/status`),
    ended: exited.then(([code]) => {
      if (code) throw new Error('Expo stopped with an error, so the rest has been stopped too.');
    }),
    close() {
      expo.kill();
      return exited;
    },
  };
}
