import type { CataloguePage } from '@pumpside/domain/api/pull';
import type { Instant } from '@pumpside/domain/fields';
import { Column, is, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { only, statement } from '../database/statement';
import * as fields from './fields';

// PostgreSQL writes the JSON and the server passes it on as text, since parsing 100,000 records would only undo that work.

const dialect = new PgDialect({ casing: 'snake_case' });

function selectList(selection: Record<string, Column | SQL>): string {
  const items = Object.entries(selection).map(([name, field]) => {
    const isInstant = is(field, Column) && field.getSQLType().startsWith('timestamp');
    return sql`${isInstant ? fields.isoText(field) : field} as ${sql.identifier(name)}`;
  });
  return dialect.sqlToQuery(sql.join(items, sql`, `)).sql;
}

const JSON_ROWS = `coalesce(string_agg(row_to_json(record)::text, ','), '')`;

/** The upper bound keeps a prepared plan on the index, whatever `since` turns out to be. */
const CHANGED = `updated_at between $since and 'infinity'`;

/** A scheduled price that has begun is sent again as the price, so that a till with a slow clock gets it too. */
const PRICE_BEGAN = `select product_id from price where station_id = $stationId and valid_from > created_at and valid_from between $since and now()`;

const SECTIONS = {
  discountRules: {
    select: fields.ruleFields,
    table: 'discount_rule',
    key: 'id',
    changed: `station_id = $stationId and ${CHANGED}`,
    join: '',
  },
  products: {
    select: fields.productFields,
    table: 'station_product',
    key: 'product_id',
    changed: `station_id = $stationId and (${CHANGED} or product_id = any(array(${PRICE_BEGAN})))`,
    join: 'join product on product.id = station_product.product_id',
  },
  coupons: { select: fields.couponFields, table: 'coupon', key: 'code', changed: CHANGED, join: '' },
  accounts: { select: fields.accountFields, table: 'account', key: 'id', changed: CHANGED, join: '' },
  customers: { select: fields.customerFields, table: 'customer', key: 'id', changed: CHANGED, join: '' },
};
type Section = keyof typeof SECTIONS;
export const SECTION_ORDER = Object.keys(SECTIONS) as Section[];

const oldestTransaction = statement<object, { start: Date }>(
  'oldest transaction',
  `select date_trunc('milliseconds', least(min(xact_start), now())) as start from pg_stat_activity
   where datname = current_database() and backend_type = 'client backend'`
);

/** Whatever a later read cannot see is stamped at or after this. It must be its own statement, to come before that read's snapshot. */
export async function safeSince(db: Database): Promise<Instant> {
  return only(await oldestTransaction(db, {})).start.toISOString();
}

/** Restoring a dump makes the tables anew, in this cluster or another, and recovering to a point in time starts a new timeline. */
const EPOCH = `md5(concat_ws(' ', (pg_control_system()).system_identifier, left(pg_walfile_name(pg_current_wal_lsn()), 8), 'device'::regclass::oid,
  (select oid from pg_database where datname = current_database())))`;

export interface Scope {
  stationId: string;
  deviceId: string;
  since: string;
}

type Head = Pick<CataloguePage, 'itemsReceived' | 'disputesEnded' | 'epoch'> &
  Record<'station' | 'employees' | 'nozzles', string> & { serverTime: Date; counts: number[] | null };

/** What every page carries and, if asked, how many records of each section have changed. */
export const readHead = statement<Scope & { counting: boolean }, Head>(
  'pull head',
  `select
     (select ${JSON_ROWS} from (select ${selectList(fields.stationFields)} from station where id = $stationId) as record) as station,
     (select ${JSON_ROWS} from (select ${selectList(fields.employeeFields)} from employee where station_id = $stationId order by display_name, id) as record) as employees,
     (select ${JSON_ROWS} from (select ${selectList(fields.nozzleFields)} from nozzle where station_id = $stationId order by pump_no, nozzle_no) as record) as nozzles,
     case when (select $counting::boolean) then array[${Object.values(SECTIONS).map(({ table, changed }) => `(select count(*)::int from ${table} where ${changed})`)}] end as counts,
     to_json(array(
       select json_build_object('id', item_id, 'customerRevision', customer_revision, 'accountRevision', account_revision)
       from dispute, lateral (select * from received_item where id = item_id and payload_hash = dispute.payload_hash limit 1) as accepted
       where dispute.station_id = $stationId and state <> 'open' and dispute.device_id = $deviceId and resolved_at >= $since)) as "disputesEnded",
     items_received as "itemsReceived", ${EPOCH} as epoch, now() as "serverTime"
   from device where id = $deviceId`
);

interface Chunk {
  /** The records' JSON, with commas between. */
  records: string;
  count: number;
  lastKey: string | null;
}

/** Changed records in the order of their keys. It is planned for each call, since the best plan depends on how old `since` is. */
export async function readChanged(db: Database, section: Section, params: Scope & { after: string; limit: number }): Promise<Chunk> {
  const { select, table, key, changed, join } = SECTIONS[section];
  const read = statement<typeof params, Chunk>(
    '',
    `select ${JSON_ROWS} as records, count(*)::int, max(${'id' in select ? 'id' : key}) as "lastKey" from (
       select ${selectList(select)}
       from (select * from ${table} where ${changed} and ${key} > $after order by ${key} limit $limit) as ${table} ${join}
     ) as record`
  );
  return only(await read(db, params));
}
