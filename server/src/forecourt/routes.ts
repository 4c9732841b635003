import { sharedKeySchema, shareKeySchema } from '@pumpside/domain/link/stationKey';
import { eq } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { transaction } from '../database/connect';
import { only } from '../database/statement';
import { tillOf } from '../http/access';
import type { Routes } from '../http/routes';
import { requireApprover } from '../staff/approvers';
import { station } from '../stations/schema';

/** The key travels apart from the pull and the outbox, so that it never lies in a till's database. */
export const controllerKeyRoutes: Routes = async (app, { db }) => {
  const response = { 200: sharedKeySchema };

  app.get(
    '/station/controller-key',
    { config: { access: 'till' }, schema: { summary: 'The key that pairs a till with the bridge', response } },
    async request =>
      only(
        await db
          .select({ key: station.controllerKey })
          .from(station)
          .where(eq(station.id, tillOf(request).stationId))
      )
  );

  app.put(
    '/station/controller-key',
    { config: { access: 'till' }, schema: { summary: "Share the key with the station's other tills", body: shareKeySchema, response } },
    request =>
      transaction(db, async tx => {
        const { stationId } = tillOf(request);
        const { key, approvedBy } = request.body;
        const actor = await requireApprover(tx, stationId, approvedBy);
        const changed = only(await tx.update(station).set({ controllerKey: key }).where(eq(station.id, stationId)).returning());
        await audit(tx, { stationId, actor }, 'controllerKey.changed', changed);
        return { key };
      })
  );
};
