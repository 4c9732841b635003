import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { statement } from '../database/statement';
import type { Finding } from '../flags/schema';
import { counterOf, itemOf, type Arrival } from './arrival';
import type { Facts } from './facts';

const CLOCK_TOLERANCE_MS = 10 * 60_000;

/** An old item may only have waited offline, but none is made in the future or before its till was bound. */
function impossibleTime(arrival: Arrival): string | undefined {
  const now = Date.now();
  const outside = (time: string | undefined, earliest: number): string | undefined =>
    time && (Date.parse(time) < earliest - CLOCK_TOLERANCE_MS || Date.parse(time) > now + CLOCK_TOLERANCE_MS) ? time : undefined;
  return outside(arrival.sentAt, now) ?? outside(itemOf(arrival)?.createdAt, Date.parse(arrival.device.boundAt));
}

/** What an item that is seen for the first time shows about its till. */
export function* tillFindings(arrival: Arrival, { receiptSeen, nextCounter }: Facts): Iterable<Finding> {
  const tillTime = impossibleTime(arrival);
  if (tillTime) yield { kind: 'wrongClock', details: { tillTime } };

  const { receiptNumber, saleId } = arrival;
  const counter = counterOf(arrival) ?? 0;
  if (counter > nextCounter) yield { kind: 'receiptGap', details: { from: nextCounter, to: counter - 1 } };
  if (receiptSeen && receiptNumber) yield { kind: 'receiptReused', saleId, details: { receiptNumber: receiptNumberText(receiptNumber) } };
}

export const fillsGap = (arrival: Arrival, facts: Facts): boolean =>
  (counterOf(arrival) ?? Infinity) < facts.nextCounter && !facts.receiptSeen;

export const closeFilledGaps = statement<{ deviceId: string }>(
  'close filled gaps',
  `update flag set resolved_at = now()
   where device_id = $deviceId and kind = 'receiptGap' and resolved_at is null
     and int8range(details['from']::bigint, details['to']::bigint, '[]') <@ (select receipts_received from device where id = $deviceId)`
);
