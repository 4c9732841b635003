import { sql, type SQL } from 'drizzle-orm';
import { deviceHasOpenShift } from '../stations/deviceRoutes';

/** A till syncs every five minutes while it is on, and may be switched off between shifts. */
const silence = sql`case when ${deviceHasOpenShift} then interval '1 hour' else interval '2 days' end`;

/**
 * Everything that is or was on a station's list. An id starts with where the item comes from.
 * A silent till's id holds its last contact, so that it returns to the list if it falls silent again.
 */
export const attentionSources = (stationId: string): SQL => sql`
  select 'dispute.' || id as id, 'dispute' as kind, raised_at as at, device_id, sale_id, null as customer_id, null as account_id,
    receipt_number, amount, jsonb_build_object('entity', entity) as details, refusal, resolved_at, resolved_by, note
  from dispute where station_id = ${stationId}

  union all
  select 'flag.' || id, kind, raised_at, device_id, sale_id, customer_id, account_id,
    null, null, details, null, resolved_at, resolved_by, note
  from flag where station_id = ${stationId}

  union all
  select 'sale.' || id, 'driveOff', at, device_id, id, null, null,
    null, written_off, '{}', null, null, null, null
  from sale where station_id = ${stationId} and write_off_kind = 'driveOff' and not voided

  union all
  select 'review.' || id, 'review', raised_at, device_id, (record ->> 'saleId')::uuid, null, null,
    null, (record #>> '{delivery,amount}')::bigint,
    jsonb_build_object('reason', reason, 'productId', record -> 'productId', 'pumpNo', record #> '{delivery,pumpNo}',
      'volume', record #> '{delivery,volume}'),
    null, resolved_at, record #> '{resolution,by}', record #>> '{resolution,note}'
  from review_item where station_id = ${stationId}

  union all
  select 'twice.' || review_item.id, 'recordedTwice', greatest(raised_at, sold.at), sold.device_id, sold.id, null, null,
    null, null, '{}', null, null, null, null
  from review_item,
    lateral (select id, device_id, at from sale
      where delivery_id = (record #>> '{delivery,id}')::uuid and sale.station_id = review_item.station_id and not voided limit 1) as sold
  where station_id = ${stationId} and record #>> '{resolution,saleId}' is null and record -> 'volumeRecorded' < record #> '{delivery,volume}'
  union all
  select concat_ws('.', 'till', id, extract(epoch from last_contact_at)::bigint), 'silentTill', last_contact_at, id, null, null, null,
    null, null, '{}', null, null, null, null
  from device where station_id = ${stationId} and revoked_at is null and last_contact_at < now() - ${silence}`;
