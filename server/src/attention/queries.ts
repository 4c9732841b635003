import type { AttentionItem } from '@pumpside/domain/api/attention';
import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { keyset, mentioning } from '../management/paging';
import { isoText } from '../pull/fields';
import { attentionSources } from './sources';

const closedAt = sql`coalesce(item.resolved_at, attention_note.at)`;
const receiptNumber = sql`coalesce(item.receipt_number, sale.receipt_number)`;
const writeOff = (field: string): SQL => sql`received_item.payload -> 'writeOff' #>> ${`{${field}}`}`;

export const STATES = { open: sql`${closedAt} is null`, closed: sql`${closedAt} is not null` };

/** PostgreSQL leaves out each join that a query reads nothing from. */
const joins = sql`
  left join attention_note on attention_note.item_id = item.id
  left join device on device.id = item.device_id
  left join sale on sale.id = item.sale_id and sale.station_id = device.station_id
  left join received_item on received_item.id = sale.item_id and sale.write_off_kind is not null
  left join employee on employee.id = sale.operator_id and employee.station_id = sale.station_id
  left join product on product.id = coalesce(item.details ->> 'productId', sale.fuel_product_id)
  left join account on account.id = item.account_id
  left join customer on customer.id = coalesce(item.customer_id, account.customer_id, sale.customer_id)
  left join customer_details on customer_details.customer_id = customer.id`;

const details = sql`jsonb_strip_nulls(jsonb_build_object(
  'grade', product.name, 'volume', nullif(sale.fuel_volume, 0), 'pumpNo', split_part(sale.nozzle_id, '-', 1),
  'plate', ${writeOff('plate')}, 'note', ${writeOff('note')}, 'approvedBy', ${writeOff('approvedBy,name')},
  'otherReceipt', (select receipt_number from sale where id = (item.details ->> 'otherSaleId')::uuid)) || item.details)`;

/** The page is chosen first, so that only its items are described. */
export async function pageOfAttention(db: Queryable, stationId: string, which: SQL, query: PageQuery): Promise<Page<AttentionItem>> {
  const page = keyset([sql`item.at`, sql`item.id`], query, 'desc');
  const order = sql.join(page.order, sql`, `);
  const names = sql`device.name, employee.display_name, customer_details.name, customer.card_code`;
  const { rows } = await db.execute<AttentionItem & { cursor: string }>(sql`
    select item.id, item.kind, ${isoText(sql`item.at`)} as at, device.name as till, coalesce(item.amount, sale.total) as amount,
      ${receiptNumber} as "receiptNumber", employee.display_name as operator, customer_details.name as customer,
      customer.card_code as "cardCode", ${details} as details, item.refusal, ${isoText(closedAt)} as "closedAt",
      coalesce(item.resolved_by, attention_note.actor) ->> 'name' as "closedBy", coalesce(item.note, attention_note.note) as "closingNote",
      ${page.cursor} as cursor
    from (
      select item.* from (${attentionSources(stationId)}) as item ${joins}
      where ${and(which, page.after, mentioning([receiptNumber, names, writeOff('plate')], query.search))}
      order by ${order} limit ${page.limit}
    ) as item ${joins}
    order by ${order}`);
  return page.pageOf(rows);
}
