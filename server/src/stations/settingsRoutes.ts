import { readSetupProgress, readStation, saveStation, type StationSettings } from '@pumpside/domain/api/station';
import { eq, sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { transaction, type Queryable } from '../database/connect';
import { only } from '../database/statement';
import { updateVersioned } from '../database/updateVersioned';
import { staffOf } from '../http/access';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { serve } from '../management/serve';
import { stationFields } from '../pull/fields';
import { checkCurrency } from './bindDevice';
import { station } from './schema';

const currencyFixed = sql<boolean>`
  (select count(*) > 1 from station) or exists (select from shift) or exists (select from sale) or exists (select from account_entry)`;

/** Read from what the station has, so the guide resumes on any device and notices what was done without it. */
const progress = {
  station: sql<boolean>`seller ->> 'address' <> ''`,
  grades: sql<boolean>`exists (
    select from station_product join product on product.id = product_id where station_id = station.id and kind = 'fuel' and active)`,
  controller: sql<boolean>`controller_host is not null`,
  nozzles: sql<boolean>`exists (select from nozzle where station_id = station.id)`,
  staff: sql<boolean>`(select count(*) > 1 from employee where station_id = station.id)`,
};

async function settingsOf(db: Queryable, stationId: string): Promise<StationSettings> {
  const fields = { ...stationFields, version: station.version, currencyFixed };
  const { seller, ...settings } = only(await db.select(fields).from(station).where(eq(station.id, stationId)));
  return { ...seller, sellerName: seller.name, ...settings };
}

export const stationSettingsRoutes: Routes = async (app, { db }) => {
  serve(app, readStation, request => settingsOf(db, staffOf(request).stationId));

  serve(app, saveStation, request => {
    const admin = staffOf(request);
    const { version, ...details } = request.body;
    const { sellerName, address, taxNumber, footer, ...own } = details;
    const set = { ...own, seller: { name: sellerName, address, taxNumber, footer } };
    return transaction(db, async tx => {
      // Binding takes the same lock, so no station is created in a currency that is being replaced.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('pumpside currency'))`);
      const before = await settingsOf(tx, admin.stationId);
      const saved = await updateVersioned(tx, station, { where: eq(station.id, admin.stationId), version, set });
      if (set.currency !== before.currency) {
        checkCurrency(set.currency);
        if (before.currencyFixed) throw new HttpError(409, 'currencyFixed', 'The currency can no longer be changed.');
      }
      await audit(tx, admin, 'station.changed', saved, changesBetween(before, details));
      return settingsOf(tx, admin.stationId);
    });
  });

  serve(app, readSetupProgress, async request => {
    const own = eq(station.id, staffOf(request).stationId);
    return only(await db.select(progress).from(station).where(own));
  });
};
