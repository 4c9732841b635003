import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setInterval, setTimeout } from 'node:timers';
import { buildServer } from './buildServer';
import { runCommand } from './runCommand';

const GRACE_MS = 20_000;
/** Where the build puts the web till, beside the server's own folder. */
const BUILT_TILL = join(__dirname, '../web');

void runCommand(async ({ db, settings }) => {
  const app = await buildServer({ db, settings: { ...(existsSync(BUILT_TILL) && { WEB_DIR: BUILT_TILL }), ...settings } });
  // npm passes on a signal that the terminal has also sent, so a second one must not cut the first short.
  const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  await stopped;
  app.log.info('Finishing the requests under way');
  setTimeout(() => process.exit(1), GRACE_MS).unref();
  // Closing ends only the connections that are idle at that moment, and would then wait for a till's keep-alive.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await app.close();
});
