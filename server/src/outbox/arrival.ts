import { outboxItemSchema, pushEnvelopeSchema, type OutboxItem } from '@pumpside/domain/api/outbox';
import { uuidSchema, type Instant } from '@pumpside/domain/fields';
import { amountSchema, type Cents } from '@pumpside/domain/money';
import { receiptNumberSchema, type ReceiptNumber } from '@pumpside/domain/receiptNumber';
import { looksLikeCardNumber } from '@pumpside/domain/sale/payment';
import { configure } from 'safe-stable-stringify';
import { z } from 'zod';
import type { BoundDevice } from '../auth/identify';
import { digestOf } from '../auth/secrets';
import { HttpError } from '../http/errors';

/** An item as it came in, with whatever can be told about it even if it fails its schema. */
export interface Arrival {
  device: BoundDevice;
  id: string;
  seq: number;
  sentAt?: Instant;
  hash: string;
  body: unknown;
  item: OutboxItem | HttpError;
  entity: OutboxItem['entity'] | null;
  /** The sale that the item is, or corrects. */
  saleId: string | null;
  receiptNumber: ReceiptNumber | null;
  amount: Cents | null;
}

/** Sorts keys, so that the hash does not depend on their order. */
const stringify = configure({ maximumDepth: 16 });

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);
const entitySchema = orNull(z.enum(outboxItemSchema.options.map(({ shape }) => shape.entity.value)));
const outlineSchema = z.object({
  id: orNull(uuidSchema),
  saleId: orNull(uuidSchema),
  receiptNumber: orNull(receiptNumberSchema),
  total: orNull(amountSchema),
  amount: orNull(amountSchema),
});

const firstIssue = ({ issues: [issue] }: z.ZodError): string => `${issue?.path.join('.') || 'body'}: ${issue?.message}`;

export const unreadable = (problem: string): HttpError =>
  new HttpError(422, 'invalidPayload', `The server cannot read this item (${problem}).`);

/** It passed its schema, and PostgreSQL still could not hold one of its values. */
export const unstorable = (): HttpError => new HttpError(422, 'unstorable', 'This item holds a value that cannot be stored.');

/** Throws only if the item has no id or sequence number to be kept under. */
export function arrivalOf(device: BoundDevice, body: unknown): Arrival {
  const envelope = pushEnvelopeSchema.safeParse(body);
  if (!envelope.success) throw new HttpError(400, 'invalidRequest', firstIssue(envelope.error));
  const { id, seq, sentAt, entity, payload } = envelope.data;
  const parsed = outboxItemSchema.safeParse(body);
  const outline = (parsed.data?.payload ?? outlineSchema.safeParse(payload).data ?? {}) as Partial<z.infer<typeof outlineSchema>>;
  return {
    device,
    id,
    seq,
    sentAt,
    body,
    // With the station in the hash, another station's item is never taken for a repeat.
    hash: digestOf(`${device.stationId} ${stringify({ entity, payload })}`),
    item: parsed.success ? parsed.data : unreadable(firstIssue(parsed.error)),
    entity: entitySchema.parse(entity),
    saleId: (entity === 'sale' ? outline.id : outline.saleId) ?? null,
    receiptNumber: outline.receiptNumber ?? null,
    amount: outline.total ?? outline.amount ?? null,
  };
}

export const itemOf = ({ item }: Arrival): OutboxItem | null => (item instanceof HttpError ? null : item);

/** The till's own receipt counter, which is the one that can have gaps. */
export const counterOf = ({ receiptNumber, device }: Arrival): number | null =>
  receiptNumber?.prefix === device.receiptPrefix ? receiptNumber.counter : null;

/** The item as text to keep. A card number typed as an approval code fails the schema, and must not be stored even then. */
export function bodyText({ body }: Arrival): string | undefined {
  return stringify(body, (key, value) =>
    key === 'approvalCode' && typeof value !== 'object' && looksLikeCardNumber(String(value)) ? 'REMOVED' : value
  );
}
