import { customerSchema, nozzleMappingSchema, stationSchema, type Product } from '@pumpside/domain/catalogue';
import type { Centilitres, UnitPrice } from '@pumpside/domain/money';
import { couponSchema, discountRuleSchema } from '@pumpside/domain/promotions';
import { employeeSchema } from '@pumpside/domain/staff';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { product, stationProduct } from '../catalogue/schema';
import { account, customer } from '../customers/schema';
import { nozzle } from '../forecourt/schema';
import { coupon, discountRule } from '../promotions/schema';
import { employee } from '../staff/schema';
import { station } from '../stations/schema';

// Each record as tills get it, for `db.select(…)`.

export const isoText = (instant: SQLWrapper): SQL => sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function columnsOf<Key extends string, Table extends Record<Key, PgColumn>>(
  table: Table,
  schema: { shape: Record<Key, unknown> }
): Pick<Table, Key> {
  return Object.fromEntries(Object.keys(schema.shape).map(key => [key, table[key as Key]])) as Pick<Table, Key>;
}

export const stationFields = columnsOf(station, stationSchema);
export const employeeFields = columnsOf(employee, employeeSchema);
export const nozzleFields = columnsOf(nozzle, nozzleMappingSchema);
export const customerFields = columnsOf(customer, customerSchema);
export const ruleFields = columnsOf(discountRule, discountRuleSchema.options[0]);
export const couponFields = columnsOf(coupon, couponSchema.options[0]);

const ownPrices = sql`price where price.product_id = station_product.product_id and price.station_id = station_product.station_id
  and cancelled_at is null`;

/** Select them from `stationProduct` joined with `product`. */
export const productFields = {
  id: stationProduct.productId,
  name: product.name,
  shortName: product.shortName,
  kind: product.kind,
  unit: product.unit,
  price: sql<UnitPrice>`(select price.price from ${ownPrices} and valid_from <= statement_timestamp() order by valid_from desc, price.id desc limit 1)`,
  priceChanges: sql<Product['priceChanges']>`to_json(array(
    select json_build_object('from', ${isoText(sql`valid_from`)}, 'price', price.price)
    from ${ownPrices} and valid_from > statement_timestamp() order by valid_from, price.id))`,
  taxRate: stationProduct.taxRate,
  barcode: product.barcode,
  minimumAge: product.minimumAge,
  active: stationProduct.active,
  updatedAt: stationProduct.updatedAt,
};

/** SQL for the centilitres that `account` has drawn on a day. */
export const volumeUsedOn = (day: string): string =>
  `greatest((select volume from account_day where account_id = account.id and account_day.day = ${day}), 0)`;
const ACCOUNT_TODAY = '(now() at time zone account.time_zone)::date';

export const accountFields = {
  id: account.id,
  customerId: account.customerId,
  type: account.type,
  balance: account.balance,
  creditLimit: account.creditLimit,
  dailyVolumeLimit: account.dailyVolumeLimit,
  timeZone: account.timeZone,
  volumeUsed: sql<Centilitres>`${sql.raw(volumeUsedOn(ACCOUNT_TODAY))}`,
  usageDay: sql<string>`${sql.raw(ACCOUNT_TODAY)}`,
  allowedProductIds: account.allowedProductIds,
  anyProduct: account.anyProduct,
  vehiclePlates: account.vehiclePlates,
  blocked: account.blocked,
  revision: account.revision,
  updatedAt: account.updatedAt,
};
