import * as coupons from '@pumpside/domain/api/coupons';
import * as rules from '@pumpside/domain/api/rules';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { applyOnce } from '../management/applyOnce';
import { serve } from '../management/serve';
import { batchFile, editBatch, issueBatch, readBatch, readBatches, readCodes } from './batches';
import { editCoupon, issueCoupon, readCoupon, readCoupons } from './coupons';
import { addRule, editRule, readRule, readRules } from './rules';

export const promotionRoutes: Routes = async (app, { db }) => {
  serve(app, rules.listRules, request => readRules(db, staffOf(request), request.query));
  serve(app, rules.getRule, request => readRule(db, staffOf(request), request.params.id));

  serve(app, rules.createRule, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, body, tx => addRule(tx, manager, body));
    return readRule(db, manager, body.id);
  });

  serve(app, rules.updateRule, async ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    await transaction(db, tx => editRule(tx, manager, id, body));
    return readRule(db, manager, id);
  });

  serve(app, coupons.listCoupons, request => readCoupons(db, staffOf(request), request.query));
  serve(app, coupons.getCoupon, request => readCoupon(db, staffOf(request), request.params.id));

  serve(app, coupons.createCoupon, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    return readCoupon(db, manager, await applyOnce(db, manager, body, tx => issueCoupon(tx, manager, body)));
  });

  serve(app, coupons.updateCoupon, async ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    await transaction(db, tx => editCoupon(tx, manager, id, body));
    return readCoupon(db, manager, id);
  });

  serve(app, coupons.listBatches, request => readBatches(db, staffOf(request), request.query));
  serve(app, coupons.getBatch, request => readBatch(db, staffOf(request), request.params.id));

  serve(app, coupons.createBatch, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, body, tx => issueBatch(tx, manager, body));
    return readBatch(db, manager, body.id);
  });

  serve(app, coupons.updateBatch, async ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    await transaction(db, tx => editBatch(tx, manager, id, body));
    return readBatch(db, manager, id);
  });

  serve(app, coupons.getUnusedCodes, async request => {
    const codes = await readCodes(db, await readBatch(db, staffOf(request), request.params.id));
    return { codes: codes.filter(({ usedAt }) => usedAt === null).map(({ code }) => code) };
  });

  serve(app, coupons.exportBatch, async ({ params: { id }, caller }) => {
    const manager = staffOf({ caller });
    return batchFile(db, manager, await readBatch(db, manager, id));
  });
};
