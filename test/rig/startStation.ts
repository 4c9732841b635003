import { connectDatabase } from '@pumpside/server/database/connect';
import { dropDatabase, prepareDatabase } from '../../dev/database';
import { startForecourt, type ForecourtOptions } from '../../dev/forecourt/startForecourt';
import { loadSampleStation } from '../../dev/sample/station';
import { MIDDAY_ZONE } from '../middayZone';
import { startServer, testDatabaseName } from '../server/startServer';

/** A database with the sample station. Cloning it is quicker than loading the station again. */
export async function createTemplate() {
  const name = testDatabaseName();
  const db = connectDatabase(await prepareDatabase(name), 1);
  await loadSampleStation(db, { controllerPort: 1, timeZone: MIDDAY_ZONE }).finally(() => db.$client.end());
  return { name, drop: () => dropDatabase(name) };
}

export interface StationOptions extends ForecourtOptions {
  /** False leaves the database migrated and empty. */
  sample?: boolean;
  /** More settings for the server. */
  env?: Record<string, string>;
  template?: string;
}

/** All that a till talks to: the real server on a database of its own, and the real bridge with pumps that the test drives. */
export async function startStation({ sample = true, env, template, ...options }: StationOptions = {}) {
  const name = testDatabaseName();
  const cleanUps: (() => unknown)[] = [() => dropDatabase(name)];
  const close = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    const DATABASE_URL = await prepareDatabase(name, sample && !options.pumpCount ? template : undefined);
    const forecourt = await startForecourt(options);
    cleanUps.push(forecourt.close);
    const server = await startServer({ DATABASE_URL, ...env });
    cleanUps.push(server.close);
    if (sample)
      await loadSampleStation(server.db, {
        controllerPort: forecourt.port,
        controllerKey: forecourt.key,
        pumps: options.pumpCount,
        timeZone: MIDDAY_ZONE,
      });
    return { server, forecourt, close };
  } catch (error) {
    await close();
    throw error;
  }
}
