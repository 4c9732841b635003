import type { Account, Customer } from '@pumpside/domain/catalogue';
import type { Sale } from '@pumpside/domain/sale/sale';
import { COUPONS_TAKEN } from '../holds/queries';
import { volumeUsedOn } from '../pull/fields';

export interface SaleFacts {
  saleStored: boolean;
  saleVoided: boolean;
  customer: Pick<Customer, 'blocked' | 'pointsBalance'> | null;
  /** `volumeUsed` is that of the sale's day. */
  account: Pick<
    Account,
    'blocked' | 'balance' | 'creditLimit' | 'dailyVolumeLimit' | 'volumeUsed' | 'allowedProductIds' | 'anyProduct'
  > | null;
  /** The sale's single-use coupons that another sale has used or holds. */
  couponsTaken: string[];
  unknownTerms: string[];
  /** The sales that already have its delivery. */
  deliverySales: { id: string; voided: boolean }[];
}

/** One of the things that a sale was priced on, as columns that its record must have now or have had once. */
interface Term {
  term: 'price' | 'taxRate' | 'rule' | 'coupon' | 'tier' | 'operator';
  subject: string;
  columns: object;
}

function termsOf({ lines, rules, coupons, couponCodes, customerId, customer, operator }: Sale, stationId: string): Term[] {
  const terms: Term[] = [{ term: 'operator', subject: operator.id, columns: { id: operator.id } }];
  for (const { productId, unitPrice, taxRate } of lines) {
    terms.push({ term: 'price', subject: productId, columns: { price: unitPrice } });
    terms.push({ term: 'taxRate', subject: productId, columns: { tax_rate: taxRate } });
  }
  for (const { id, kind, value, productId, tier } of rules.filter(({ id }) => lines.some(({ ruleId }) => ruleId === id))) {
    terms.push({ term: 'rule', subject: id, columns: { kind, value, tier, product_id: productId, station_id: stationId } });
  }
  for (const { code, kind, value, productId, minTotal } of coupons.filter(({ code }) => couponCodes.includes(code))) {
    terms.push({ term: 'coupon', subject: code, columns: { kind, value, product_id: productId, min_total: minTotal } });
  }
  if (customerId && customer) terms.push({ term: 'tier', subject: customerId, columns: { tier: customer.tier } });
  return terms;
}

export const balancesOf = ({
  customerId,
  accountUse,
  couponCodes,
}: Sale): { customerId: string | null; accountId?: string; couponCodes: string[] } => ({
  customerId,
  accountId: accountUse?.accountId,
  couponCodes,
});

export function saleQuestion(sale: Sale, stationId: string): object {
  return {
    saleId: sale.id,
    ...balancesOf(sale),
    day: sale.accountUse?.day,
    deliveryId: sale.fueling?.delivery?.id,
    terms: termsOf(sale, stationId),
  };
}

export const SALE_QUESTION =
  '"saleId" uuid, "customerId" text, "accountId" text, day date, "couponCodes" text[], "deliveryId" uuid, terms json';

/** A select list that gives `SaleFacts` from the row `given`, which has the columns of `SALE_QUESTION` and "stationId". */
export const SALE_FACTS = `
  exists (select from sale where id = "saleId") as "saleStored",
  exists (select from sale_void where sale_id = "saleId" and station_id = "stationId") as "saleVoided",
  (select json_build_object('blocked', blocked, 'pointsBalance', points_balance) from customer where id = "customerId") as customer,
  (select json_build_object('blocked', blocked, 'balance', balance, 'creditLimit', credit_limit, 'dailyVolumeLimit', daily_volume_limit,
     'volumeUsed', ${volumeUsedOn('given.day')}, 'allowedProductIds', allowed_product_ids, 'anyProduct', any_product)
   from account where id = "accountId") as account,
  ${COUPONS_TAKEN} as "couponsTaken",
  to_json(array(select json_build_object('id', id, 'voided', voided) from sale where delivery_id = "deliveryId")) as "deliverySales",
  array(
    select term from json_to_recordset(terms) as claimed (term text, subject text, columns jsonb)
    where coalesce(nullif(case term
      when 'price' then (select true from price where product_id = subject and station_id = "stationId" and price = columns['price']::int limit 1)
      when 'taxRate' then (
        select columns['tax_rate']::int in (tax_rate, (select tax_rate from station where id = "stationId"))
        from station_product where station_id = "stationId" and product_id = subject)
      when 'rule' then (select to_jsonb(discount_rule) @> columns from discount_rule where id = subject)
      when 'coupon' then (select to_jsonb(coupon) @> columns from coupon where code = subject)
      when 'tier' then (select tier = columns ->> 'tier' from customer where id = subject)
      when 'operator' then (select station_id = "stationId" from employee where id = subject)
    end, false), (select true from former_terms where subject in (claimed.subject, "stationId") and record @> columns limit 1)) is null
  ) as "unknownTerms"`;
