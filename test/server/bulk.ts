import type { TestServer } from './startServer';

/** Fills a database quickly: customers `c1`…, every tenth with an account `a10`…, products `p1`… at 2.50, coupons `K1`…, and past sales. */
export async function addBulk({ query }: TestServer, stationId: string, { customers = 0, products = 0, coupons = 0, sales = 0 }) {
  const each = (count: number, step = 1) => `from generate_series(${step}, ${count}, ${step}) as n`;
  await query(
    `insert into customer (id, card_code, phone, initials) select 'c' || n, (7000000000000000 + n)::text, (12020000000 + n)::text, 'TC' ${each(customers)}`
  );
  await query(`insert into account (id, customer_id, type, credit_limit, daily_volume_limit, time_zone, allowed_product_ids, vehicle_plates)
    select 'a' || n, 'c' || n, 'commercial', 1e10, 1e10, 'UTC', '{p1,p2}', array['AB-' || n] ${each(customers, 10)}`);
  await query(
    `insert into product (id, owner_station_id, name, kind, unit, barcode, barcode_key, search_key)
     select 'p' || n, $1, 'Product ' || n, 'goods', 'piece', (2000000000000 + n)::text, '0' || 2000000000000 + n, 'product ' || n ${each(products)}`,
    stationId
  );
  await query(`insert into price (station_id, product_id, price) select $1, 'p' || n, 2500 ${each(products)}`, stationId);
  await query(`insert into station_product (station_id, product_id) select $1, 'p' || n ${each(products)}`, stationId);
  await query(
    `insert into coupon (code, station_id, kind, value, valid_from, valid_to, single_use)
     select 'K' || n, $1, 'fixed', 100, '2020-01-01Z', '2100-01-01Z', true ${each(coupons)}`,
    stationId
  );
  await query(
    `with sold as (
       insert into sale (id, item_id, delivery_id, shift_id, station_id, device_id, operator_id, at, day, hour, voided, subtotal, total, cash, card,
         client_account, commercial_account, discount_total, points_redeemed, points_earned, tax_total, waived, written_off, fuel_volume, fuel_amount, delivery_use)
       select gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), md5((n / 500)::text)::uuid, $1, 'past', 'past', at, at::date, extract(hour from at),
         false, 5000, 5000, 5000, 0, 0, 0, 0, 0, 0, 868, 0, 0, 0, 0, 0
       ${each(sales)}, lateral (select now() - n * interval '2 minutes' as at) as past
       returning item_id
     )
     insert into received_item (id, station_id, device_id, seq, payload_hash) select item_id, $1, 'past', 1, '' from sold`,
    stationId
  );
  // Like autovacuum, this leaves empty tables alone: PostgreSQL would plan as if they stayed empty.
  const filled = await query('select relid::regclass::text as name from pg_stat_user_tables where pg_relation_size(relid) > 0');
  await query(`vacuum analyze ${filled.map(({ name }) => name)}`);
}
