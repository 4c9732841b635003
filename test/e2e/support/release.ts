import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listen } from '../../../dev/forecourt/listen';
import { buildPrograms } from '../../../scripts/buildPrograms';
import { eventually } from '../../eventually';
import { test as base } from '../fixtures';
import { WEB_DIR } from './webBuild';

/** What `npm run build` makes, in a folder far from the sources, dev/ and test/, with no package but argon2. */
async function installRelease(databaseUrl: string) {
  const directory = await mkdtemp(join(tmpdir(), 'pumpside-release-'));
  await buildPrograms(join(directory, 'dist'));
  await cp(WEB_DIR, join(directory, 'dist/web'), { recursive: true });
  await cp('node_modules/@node-rs', join(directory, 'node_modules/@node-rs'), { recursive: true });

  const { port, close } = await listen(createServer());
  await close();
  const options = { cwd: directory, env: { DATABASE_URL: databaseUrl, PORT: String(port), LOG_LEVEL: 'error' } };
  let server;

  const release = {
    directory,
    url: `http://127.0.0.1:${port}`,
    createAdmin({ employeeId, password }) {
      execFileSync(process.execPath, ['dist/server/createAdmin.js', '--id', employeeId, '--name', employeeId], {
        ...options,
        input: password,
      });
    },
    async start() {
      server = spawn(process.execPath, ['dist/server/main.js'], { ...options, stdio: 'inherit' });
      await eventually(() => fetch(`${release.url}/ready`));
    },
    async stop() {
      if (server.kill()) await once(server, 'exit');
    },
    async remove() {
      await release.stop();
      await rm(directory, { recursive: true });
    },
  };
  await release.start();
  return release;
}

/** The usual fixtures, with the page served by the release. */
export const test = base.extend({
  async release({ server }, use) {
    const release = await installRelease(server.databaseUrl);
    await use(release);
    await release.remove();
  },
  baseURL: ({ release }, use) => use(release.url),
});
