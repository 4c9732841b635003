import type { PushReply } from '@pumpside/domain/api/outbox';
import type { Queryable } from '../database/connect';
import { only, statement } from '../database/statement';
import { SALE_FACTS, SALE_QUESTION, saleQuestion, type SaleFacts } from '../sales/saleFacts';
import { counterOf, itemOf, type Arrival } from './arrival';

export type Revisions = Omit<PushReply, 'id'>;

export interface Facts extends SaleFacts {
  /** What an item with this id was answered when it was accepted. */
  accepted: Revisions | null;
  /** The hash with which this id was first seen, accepted or disputed. */
  firstHash: string | null;
  dependencySeen: boolean;
  receiptSeen: boolean;
  /** One past the till's highest receipt counter. */
  nextCounter: number;
}

// The one JSON parameter hides the values from the planner. It would otherwise plan again for each sale, to skip the parts with nulls.
const read = statement<{ given: object }, Facts>(
  'item facts',
  `select
     (select json_build_object('customerRevision', customer_revision, 'accountRevision', account_revision) from received_item where id = "itemId") as accepted,
     coalesce(
       (select payload_hash from received_item where id = "itemId"),
       (select payload_hash from dispute where item_id = "itemId" order by raised_at limit 1)
     ) as "firstHash",
     "dependsOn" is null or exists (select from received_item where id = "dependsOn") or exists (select from dispute where item_id = "dependsOn")
       as "dependencySeen",
     (receipts_received @> counter) is true as "receiptSeen",
     coalesce(upper(receipts_received), 1) as "nextCounter",
     ${SALE_FACTS}
   from json_to_record($given) as given ("deviceId" text, "stationId" text, "itemId" uuid, "dependsOn" uuid, counter bigint, ${SALE_QUESTION})
   join device on device.id = "deviceId"`
);

/** In one round trip, what the server knows about an item and all that it needs to judge a sale. */
export async function loadFacts(db: Queryable, arrival: Arrival): Promise<Facts> {
  const { id: deviceId, stationId } = arrival.device;
  const item = itemOf(arrival);
  const question = item?.entity === 'sale' && saleQuestion(item.payload, stationId);
  const given = { deviceId, stationId, itemId: arrival.id, dependsOn: item?.dependsOn, counter: counterOf(arrival), ...question };
  return only(await read(db, { given }));
}
