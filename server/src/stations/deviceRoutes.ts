import { listDevices, revokeDevice } from '@pumpside/domain/api/staff';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { keyset, mentioning } from '../management/paging';
import { serve } from '../management/serve';
import { device } from './schema';

export const deviceHasOpenShift = sql<boolean>`exists (
  select from shift where shift.station_id = device.station_id and shift.device_id = device.id and shift.state = 'open')`;

export const deviceRoutes: Routes = async (app, { db }) => {
  const { id, name, receiptPrefix, boundAt, lastContactAt, revokedAt } = device;

  serve(app, listDevices, async request => {
    const page = keyset([sql`${revokedAt} is not null`, sql`lower(${name})`, id], request.query);
    const rows = await db
      .select({ id, name, receiptPrefix, boundAt, lastContactAt, revokedAt, shiftOpen: deviceHasOpenShift, cursor: page.cursor })
      .from(device)
      .where(and(eq(device.stationId, staffOf(request).stationId), mentioning([name, receiptPrefix], request.query.search), page.after))
      .orderBy(...page.order)
      .limit(page.limit);
    return page.pageOf(rows);
  });

  serve(app, revokeDevice, request => {
    const admin = staffOf(request);
    const own = and(eq(id, request.params.id), eq(device.stationId, admin.stationId));
    return transaction(db, async tx => {
      const [revoked] = await tx
        .update(device)
        .set({ revokedAt: sql`now()` })
        .where(and(own, isNull(revokedAt)))
        .returning({ id, name, receiptPrefix });
      if (revoked) await audit(tx, admin, 'device.revoked', revoked, { receiptPrefix: revoked.receiptPrefix });
      else if ((await tx.$count(device, own)) === 0) throw notFound();
      return { done: true } as const;
    });
  });
};
