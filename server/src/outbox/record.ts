import type { Queryable, Transaction } from '../database/connect';
import { insertFromJson } from '../database/insertMany';
import { only, statement } from '../database/statement';
import { flag, type Finding } from '../flags/schema';
import type { HttpError } from '../http/errors';
import { POST_POINTS } from '../ledgers/post';
import { payment, sale, saleLine } from '../sales/schema';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { bodyText, counterOf, itemOf, type Arrival } from './arrival';
import { originOf, type Effects } from './booking';
import type { Facts, Revisions } from './facts';
import { tillFindings } from './tillFindings';

const runOf = (value: string): string => `int8multirange(int8range(${value}, ${value}, '[]'))`;

/** What every answered item leaves behind: it is counted once for its till, its flags are raised and its sale's hold ends. */
const NOTE_ARRIVAL = `
  counted as (
    update device set
      items_received = items_received + ($isNew or not seqs_received @> $seq::bigint)::int,
      seqs_received = seqs_received + ${runOf('$seq')},
      receipts_received = receipts_received + case when $counter::bigint is null then '{}' else ${runOf('$counter')} end
    where id = $deviceId
    returning id
  ),
  flagged as (
    ${insertFromJson(flag, '$flags', ['stationId', 'deviceId', 'kind', 'saleId', 'customerId', 'accountId', 'details'])} on conflict do nothing
  ),
  released as (delete from hold where sale_id = (select $heldSaleId::uuid) and station_id = $stationId)`;

function arrivalParams(arrival: Arrival, facts: Facts, findings: readonly Finding[] = []): object {
  const { id, seq, hash, entity, saleId, device } = arrival;
  const isNew = facts.firstHash === null;
  const flags = [...findings.map(finding => ({ saleId, ...finding })), ...(isNew ? tillFindings(arrival, facts) : [])];
  return {
    id,
    seq,
    hash,
    entity,
    isNew,
    ...originOf(device),
    counter: counterOf(arrival),
    flags: JSON.stringify(flags.map(finding => ({ ...finding, ...originOf(device) }))),
    heldSaleId: entity === 'sale' ? saleId : null,
  };
}

// Reading from `counted` first locks the till before the customer, in the order of `lockBalances`.
const accept = statement<object, Revisions>(
  'accept item',
  `with ${NOTE_ARRIVAL}, ${POST_POINTS},
     sold as (${insertFromJson(sale, '$sales')}),
     lined as (${insertFromJson(saleLine, '$lines')}),
     paid as (${insertFromJson(payment, '$payments')})
   insert into received_item (id, station_id, device_id, seq, entity, payload_hash, payload, customer_revision, account_revision)
   select $id::uuid, $stationId, counted.id, $seq, $entity::text, $hash::text, $payload::json,
     coalesce((select revision from points_posted), $customerRevision), $accountRevision::int
   from counted
   returning customer_revision as "customerRevision", account_revision as "accountRevision"`
);

/** Stores an item's key with its effects, in one statement. */
export async function recordAccepted(
  db: Queryable,
  arrival: Arrival,
  facts: Facts,
  effects: Effects,
  findings?: Finding[]
): Promise<Revisions> {
  const { saleRows, ...rest } = effects;
  const params = {
    sales: JSON.stringify(saleRows?.sales),
    lines: JSON.stringify(saleRows?.lines),
    payments: JSON.stringify(saleRows?.payments),
    payload: itemOf(arrival)?.payload,
    ...arrivalParams(arrival, facts, findings),
    ...rest,
  };
  return only(await accept(db, params));
}

const keep = statement<object>(
  'dispute item',
  `with ${NOTE_ARRIVAL}
   insert into dispute (item_id, payload_hash, station_id, device_id, body, entity, sale_id, receipt_number, amount, refusal)
   values ($id, $hash, $stationId, $deviceId, $body, $entity, $saleId, $receiptNumber, $amount, $refusal)
   on conflict (item_id, payload_hash) do update set refusal = excluded.refusal, attempts = dispute.attempts + 1`
);

export async function recordDisputed(
  tx: Transaction,
  arrival: Arrival,
  facts: Facts,
  { code, message, details }: HttpError
): Promise<void> {
  const { saleId, amount, receiptNumber } = arrival;
  await keep(tx, {
    ...arrivalParams(arrival, facts),
    ...{ saleId, amount, body: bodyText(arrival), receiptNumber: receiptNumber && receiptNumberText(receiptNumber) },
    refusal: { code, error: message, details },
  });
}

const repeat = statement<object>('repeat item', `with ${NOTE_ARRIVAL} select from counted`);

/** A till that was bound anew sends its old items under a new identity, whose count must come to include them. */
export async function recordRepeat(tx: Transaction, arrival: Arrival, facts: Facts): Promise<void> {
  await repeat(tx, arrivalParams(arrival, facts));
}
