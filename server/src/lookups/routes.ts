import { customerCardSchema } from '@pumpside/domain/api/loyalty';
import { codeKey, phoneKey } from '@pumpside/domain/codes';
import { textSchema } from '@pumpside/domain/fields';
import { couponSchema } from '@pumpside/domain/promotions';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { readCard } from '../cards/readCard';
import { customer } from '../customers/schema';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { coupon } from '../promotions/schema';
import { couponFields } from '../pull/fields';

/** A camera reads any QR code, and one that is too long to be ours is simply not found. */
export const LONGEST_SCAN = 7089;

export const lookupRoutes: Routes = async (app, { db }) => {
  const config = { access: 'till' } as const;
  const params = z.object({ code: textSchema(LONGEST_SCAN) });

  app.get(
    '/customers/by-code/:code',
    {
      config,
      schema: { summary: 'Find a customer by card code or phone-style identifier', params, response: { 200: customerCardSchema } },
    },
    ({ params: { code } }) => {
      const idBy = (column: Column, key: string | null): SQL => sql`(select id from ${customer} where ${column} = ${key})`;
      // A card number wins over a phone number with the same digits.
      return readCard(
        db,
        eq(customer.id, sql`coalesce(${idBy(customer.cardCode, codeKey(code))}, ${idBy(customer.phone, phoneKey(code))})`)
      );
    }
  );

  app.get(
    '/coupons/:code',
    { config, schema: { summary: 'Find a coupon', params, response: { 200: couponSchema } } },
    async ({ params: { code } }) => {
      const [found] = await db
        .select(couponFields)
        .from(coupon)
        .where(eq(coupon.code, codeKey(code)));
      if (!found) throw notFound('Coupon not found');
      return couponSchema.parse(found);
    }
  );
};
