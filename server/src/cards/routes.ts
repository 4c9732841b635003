import { customerCardSchema, type CustomerCard } from '@pumpside/domain/api/loyalty';
import { idSchema } from '@pumpside/domain/fields';
import { activitySchema, enrollmentSchema, replacementSchema } from '@pumpside/domain/loyalty/cards';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { customer } from '../customers/schema';
import { transaction } from '../database/connect';
import { tillOf } from '../http/access';
import type { Routes } from '../http/routes';
import { requireApprover } from '../staff/approvers';
import { recentActivity } from './activity';
import { enroll } from './enroll';
import { readCard } from './readCard';
import { replaceCard } from './replaceCard';

const config = { access: 'till' } as const;
const params = z.object({ customerId: idSchema });
const response = { 200: customerCardSchema };

export const cardRoutes: Routes = async (app, { db }) => {
  const cardOf = (customerId: string): Promise<CustomerCard> => readCard(db, eq(customer.id, customerId));

  app.post('/cards', { config, schema: { summary: 'Enrol a customer', body: enrollmentSchema, response } }, async request => {
    const { operator, ...wanted } = request.body;
    await transaction(db, tx => enroll(tx, { stationId: tillOf(request).stationId, actor: operator }, wanted));
    return cardOf(wanted.id);
  });

  app.get('/cards/:customerId', { config, schema: { summary: "Read a customer's card", params, response } }, request =>
    cardOf(request.params.customerId)
  );

  app.get(
    '/cards/:customerId/activity',
    { config, schema: { summary: "List a customer's latest points and account movements", params, response: { 200: activitySchema } } },
    request => recentActivity(db, request.params.customerId)
  );

  app.post(
    '/cards/:customerId/replacement',
    { config, schema: { summary: 'Replace a lost card', params, body: replacementSchema, response } },
    async request => {
      const { stationId } = tillOf(request);
      const { customerId } = request.params;
      const actor = await requireApprover(db, stationId, request.body.approvedBy);
      await transaction(db, tx => replaceCard(tx, { stationId, actor }, customerId, request.body.lostCode));
      return cardOf(customerId);
    }
  );
};
