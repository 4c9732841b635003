import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { product, stationProduct } from '../catalogue/schema';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { originOf, type Judge } from '../outbox/booking';
import { station } from '../stations/schema';
import { nozzle, reviewItem } from './schema';

/** A review item is sent when it is raised and again when it is resolved. */
export const judgeReview: Judge<'review'> = (tx, { payload }, device) => {
  const { id, shiftId, reason, raisedAt, resolution } = payload;
  const row = { id, shiftId, reason, raisedAt, resolvedAt: resolution?.at ?? null, record: payload };
  return {
    // Anyone may take the money for a fill. Closing it without a sale needs a supervisor.
    approvals: resolution?.saleId === null ? [resolution] : [],
    async apply() {
      const setWhere = and(eq(reviewItem.stationId, device.stationId), isNull(reviewItem.resolvedAt));
      await tx
        .insert(reviewItem)
        .values({ ...row, ...originOf(device) })
        .onConflictDoUpdate({ target: reviewItem.id, set: row, setWhere });
    },
  };
};

export const judgeForecourtSetup: Judge<'forecourtSetup'> = async (tx, { payload, createdAt }, { stationId }) => {
  const { nozzles, remapped, approvedBy, ...controller } = payload;
  const grades = await tx
    .select({ id: product.id })
    .from(stationProduct)
    .innerJoin(product, eq(product.id, stationProduct.productId))
    .where(
      and(
        eq(stationProduct.stationId, stationId),
        eq(product.kind, 'fuel'),
        inArray(
          product.id,
          nozzles.map(({ productId }) => productId)
        )
      )
    );
  const sound = nozzles.filter(
    ({ id, pumpNo, nozzleNo, productId }, index) =>
      id === nozzleIdOf(pumpNo, nozzleNo) &&
      nozzles.findIndex(other => other.id === id) === index &&
      grades.some(grade => grade.id === productId)
  );
  return {
    objection:
      sound.length < nozzles.length
        ? new HttpError(422, 'invalidMapping', 'Each nozzle must be listed once, with a fuel that this station sells.')
        : null,
    approvals: [{ by: approvedBy, at: createdAt }],
    async apply() {
      const changed = only(await tx.update(station).set(controller).where(eq(station.id, stationId)).returning());
      await tx.delete(nozzle).where(and(eq(nozzle.stationId, stationId), remapped && inArray(nozzle.id, remapped)));
      const added = sound.filter(({ id }) => remapped?.includes(id) ?? true);
      if (added.length > 0) await tx.insert(nozzle).values(added.map(mapping => ({ ...mapping, stationId })));
      await audit(tx, { stationId, actor: approvedBy }, 'forecourt.changed', changed, { ...controller, nozzles: sound.length });
    },
  };
};
