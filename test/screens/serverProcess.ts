import { loadSampleStation } from '../../dev/sample/station';
import { MIDDAY_ZONE } from '../middayZone';
import { startServer } from '../server/startServer';

// The phone presets resolve packages as a phone would, so the server cannot share their process.
void startServer().then(async server => {
  process.once('disconnect', server.close);
  await loadSampleStation(server.db, { controllerPort: 1, timeZone: MIDDAY_ZONE });
  process.on('message', async (sql: string) => process.send(await server.query(sql)));
  process.send(server.url);
});
