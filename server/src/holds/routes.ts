import { doneSchema } from '@pumpside/domain/api/auth';
import { availabilitySchema, holdReplySchema, holdRequestSchema } from '@pumpside/domain/api/loyalty';
import { idSchema, instantSchema, uuidSchema } from '@pumpside/domain/fields';
import { centilitres, cents } from '@pumpside/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { account } from '../customers/schema';
import { transaction } from '../database/connect';
import { tillOf } from '../http/access';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { accountFields } from '../pull/fields';
import { placeHold } from './placeHold';
import { fundsLeft, volumeLeft } from './queries';
import { hold } from './schema';

export const holdRoutes: Routes = async (app, { db }) => {
  const config = { access: 'till' } as const;
  const params = z.object({ saleId: uuidSchema });

  app.put(
    '/holds/:saleId',
    {
      config,
      schema: {
        summary: 'Reserve money, litres, points and coupons for a sale',
        params,
        body: holdRequestSchema,
        response: { 200: holdReplySchema },
      },
    },
    async request => {
      const { saleId } = request.params;
      return { saleId, expiresAt: await transaction(db, tx => placeHold(tx, tillOf(request).device, saleId, request.body)) };
    }
  );

  app.delete(
    '/holds/:saleId',
    { config, schema: { summary: "Free a sale's hold", params, response: { 200: doneSchema } } },
    async request => {
      await db.delete(hold).where(and(eq(hold.saleId, request.params.saleId), eq(hold.stationId, tillOf(request).stationId)));
      return { done: true } as const;
    }
  );

  app.get(
    '/accounts/:id/available',
    {
      config,
      schema: {
        summary: 'What an account can still spend today, or on the day of an authorization',
        params: z.object({ id: idSchema }),
        querystring: z.object({ authorizedAt: instantSchema.optional() }),
        response: { 200: availabilitySchema },
      },
    },
    async request => {
      const day = sql`(coalesce(${request.query.authorizedAt ?? null}::timestamptz, now()) at time zone account.time_zone)::date`;
      const [found] = await db
        .select({
          account: accountFields,
          amount: sql<number>`${sql.raw(fundsLeft('null'))}`,
          volume: sql<number | null>`(select ${sql.raw(volumeLeft('null', 'asked.day'))} from (select ${day} as day) as asked)`,
        })
        .from(account)
        .where(eq(account.id, request.params.id));
      if (!found) throw notFound();
      return {
        ...found,
        amount: cents(Math.max(0, found.amount)),
        volume: found.volume === null ? null : centilitres(Math.max(0, found.volume)),
      };
    }
  );
};
