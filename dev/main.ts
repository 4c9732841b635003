import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@pumpside/server/buildServer';
import { connectDatabase } from '@pumpside/server/database/connect';
import { readSettings } from '@pumpside/server/settings';
import { dropDatabase, prepareDatabase } from './database';
import { LOOPBACK } from './forecourt/listen';
import { startForecourt } from './forecourt/startForecourt';
import { startPumpsPage } from './forecourt/startPumpsPage';
import { loadHistory } from './history/loadHistory';
import { checkPortsFree, readOptions } from './options';
import { loadSampleStation } from './sample/station';
import { serveOverTls } from './serveOverTls';
import { describeMail, startSmtpSink } from './smtpSink';
import { startExpo } from './startExpo';
import { welcome } from './welcome';

const print = (text: string): void => void process.stdout.write(`${text}\n`);
const running: { close(): unknown }[] = [];

function keep<Part extends { close(): unknown }>(part: Part): Part {
  running.unshift(part);
  return part;
}

async function run(): Promise<void> {
  const options = readOptions();
  const { ports, listenOn, address, database, phone } = options;
  await checkPortsFree(options);

  const directory = join(__dirname, '../.dev-data', database);
  if (options.reset) await Promise.all([dropDatabase(database), rm(directory, { recursive: true, force: true })]);
  const DATABASE_URL = await prepareDatabase(database);
  const db = connectDatabase(DATABASE_URL, 5);
  keep({ close: () => db.$client.end() });

  const forecourt = keep(await startForecourt({ directory, host: listenOn, port: ports.bridge }));
  const pumpsPage = keep(await startPumpsPage(forecourt, ports.pumpsPage));
  const mail = keep(await startSmtpSink({ onMail: received => print(describeMail(received)) }));
  const isNew = await loadSampleStation(db, { controllerHost: address, controllerPort: forecourt.port, controllerKey: forecourt.key });

  const CORS_ORIGINS = ['localhost', '127.0.0.1'].map(host => `http://${host}:${ports.till}`).join();
  const server = keep(await buildServer({ db, settings: readSettings({ DATABASE_URL, CORS_ORIGINS, LOG_LEVEL: 'warn', ...mail.env }) }));
  await server.listen({ host: LOOPBACK, port: ports.server });
  if (phone) keep(await serveOverTls({ ...phone, address, port: ports.server }));

  const serverUrl = `${phone ? 'https' : 'http'}://${address}:${ports.server}`;
  const interrupted = ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => once(process, signal));
  const expo = keep(startExpo({ port: ports.till, phone: phone !== null, serverUrl }));
  // Expo takes longer to start than this does to load.
  if (isNew) await loadHistory(db, 28);
  void expo.ready.then(() => print(welcome({ ...options, serverUrl, pumpsPageUrl: pumpsPage.url, stationKey: forecourt.key })));
  await Promise.race([expo.ended, ...interrupted]);
}

run()
  .catch((error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  })
  .finally(async () => {
    for (const part of running) await part.close();
    process.exit();
  });
