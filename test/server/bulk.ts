import { createHash } from 'node:crypto';
import type { TestServer } from './startServer';

type Kind = 'customer' | 'account' | 'product';
const SEED = 'pumpside';

/** The id of the nth record. Ids scatter across an index as the server's random ones do. */
export const bulkId = (kind: Kind, n: number): string =>
  createHash('md5')
    .update(`${SEED} ${kind} ${n}`)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
const bulkIdSql = (kind: Kind, n = 'n'): string => `md5('${SEED} ${kind} ' || ${n})::uuid::text`;
export const bulkCard = (n: number): string => String(7e15 + n);
export const bulkBarcode = (n: number): string => String(2e12 + n);

export const TREES = 'Alder Aspen Beech Birch Cedar Elm Fir Hazel Holly Juniper Larch Linden Maple Oak Pine Rowan Spruce Teak Willow Yew';
const FLAVOURS =
  'apple berry caramel date espresso fig ginger honey iced jasmine kiwi lemon mint nut orange peach quince rye salted toffee';
const GOODS = 'bar biscuits cake crisps drink gum juice mix wafer yoghurt';
const SIZES = 'mini small medium large family';

/** Goes round the words, moving on at every `step`th n. */
const wordOf = (words: string, step: number) => `('{${words.split(' ')}}'::text[])[n / ${step} % ${words.split(' ').length} + 1]`;
const each = (count: number, step = 1) => `from generate_series(${step}, ${count}, ${step}) as n`;

/** Like autovacuum, this leaves empty tables alone: PostgreSQL would plan as if they stayed empty. */
export async function vacuum({ query }: TestServer) {
  const filled = await query('select relid::regclass::text as name from pg_stat_user_tables where pg_relation_size(relid) > 0');
  await Promise.all(filled.map(({ name }) => query(`vacuum analyze ${name}`)));
}

/** Gives bulk customers the names and addresses that only an administrator sees. */
export const addBulkDetails = ({ query }: TestServer, from: number, to: number) =>
  query(`insert into customer_details (customer_id, name, email, search_key)
    select ${bulkIdSql('customer')}, name, email, lower(name) || ' ' || email from generate_series(${from}, ${to}) as n, lateral (
      select ${wordOf(TREES, 1)} || ' ' || initcap(translate(left(md5(n::text), 8), '0123456789', 'ghilmnorst')) as name,
        'c' || n || '@example.com' as email) as own`);

/** Fills a database quickly and the same every time: customers, every tenth with an account, goods at 2.50, coupons `K1`…, and past sales. */
export async function addBulk(server: TestServer, stationId: string, { customers = 0, products = 0, coupons = 0, sales = 0 }) {
  const { query } = server;
  await query(`insert into customer (id, card_code, phone, initials)
    select ${bulkIdSql('customer')}, (${bulkCard(0)} + n)::text, (12030000000 + n)::text, chr(65 + n % 26) || chr(65 + n / 26 % 26) ${each(customers)}`);
  await query(`insert into account (id, customer_id, type, credit_limit, daily_volume_limit, time_zone, allowed_product_ids, vehicle_plates)
    select ${bulkIdSql('account')}, ${bulkIdSql('customer')}, 'commercial', 1e10, 1e10, 'UTC', '{${bulkId('product', 1)},${bulkId('product', 2)}}',
      array['AB-' || n] ${each(customers, 10)}`);
  await query(
    `insert into product (id, owner_station_id, name, kind, unit, barcode, barcode_key, search_key)
     select ${bulkIdSql('product')}, $1, name, 'goods', 'piece', barcode, '0' || barcode, lower(name) ${each(products)}, lateral (
       select concat_ws(' ', ${wordOf(TREES, 1)}, ${wordOf(FLAVOURS, 20)}, ${wordOf(GOODS, 400)}, ${wordOf(SIZES, 4000)}) as name,
         (${bulkBarcode(0)} + n)::text as barcode) as own`,
    stationId
  );
  await query(`insert into price (station_id, product_id, price) select $1, ${bulkIdSql('product')}, 2500 ${each(products)}`, stationId);
  await query(`insert into station_product (station_id, product_id) select $1, ${bulkIdSql('product')} ${each(products)}`, stationId);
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
  await vacuum(server);
}
