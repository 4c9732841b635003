import { dayIn } from '@pumpside/domain/days';
import { postToAccount } from '@pumpside/server/ledgers/post';
import { SAMPLE_STATION } from '../../dev/sample/codes';
import { MIDDAY_ZONE } from '../middayZone';
import type { TestServer } from '../server/startServer';

export const setFuelPrice = (server: TestServer, { id }, thousandths: number) =>
  server.query('insert into price (station_id, product_id, price) values ($1, $2, $3)', SAMPLE_STATION.id, id, thousandths);

/** As if another station had dispensed it. */
export function useDailyLitres(server: TestServer, { id }, litres: number) {
  const day = dayIn(MIDDAY_ZONE, new Date().toISOString());
  return postToAccount(server.db, { accountId: id, kind: 'sale', amount: 0, volume: litres * 100, day });
}
