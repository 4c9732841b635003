import { existsSync } from 'node:fs';
import { pino } from 'pino';
import { JsonPtsDriver } from './drivers/jsonPts/JsonPtsDriver';
import { FileJournal } from './journal/FileJournal';
import { readSettings } from './settings';
import { startBridge } from './startBridge';

function exitWith(error: Error): never {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

async function main(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env);
  const log = pino({ level: settings.LOG_LEVEL });
  const { BRIDGE_HOST: host, BRIDGE_TLS_CERT: cert, BRIDGE_TLS_KEY: key } = settings;

  const bridge = await startBridge({
    driver: new JsonPtsDriver({
      url: settings.PTS_URL,
      user: settings.PTS_USER,
      password: settings.PTS_PASSWORD,
      auth: settings.PTS_AUTH,
      fingerprint: settings.PTS_CERT_SHA256,
      pollMs: settings.PTS_POLL_MS,
      log,
    }),
    journal: new FileJournal(settings.BRIDGE_DATA_DIR, exitWith),
    key: settings.BRIDGE_KEY,
    host,
    port: settings.BRIDGE_PORT,
    tls: cert === undefined || key === undefined ? undefined : { cert, key },
    printers: settings.BRIDGE_PRINTERS,
    log,
  });

  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => bridge.close().then(() => log.info('The bridge has stopped'), exitWith));
  log.info({ host, port: bridge.port, tls: cert !== undefined }, 'The bridge is listening');
}

main().catch(exitWith);
