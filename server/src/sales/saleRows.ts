import { centilitres, cents, type Cents } from '@pumpside/domain/money';
import type { Instant } from '@pumpside/domain/fields';
import { lineNet } from '@pumpside/domain/pricing/lines';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { sumOf } from '@pumpside/domain/sale/balance';
import type { Payment } from '@pumpside/domain/sale/payment';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { tzOffset } from '@date-fns/tz';
import type { BoundDevice } from '../auth/identify';
import type { payment, sale, saleLine } from './schema';

export interface SaleRows {
  sales: (typeof sale.$inferSelect)[];
  lines: (typeof saleLine.$inferSelect)[];
  payments: (typeof payment.$inferSelect)[];
}

export function localTimeOf(at: Instant, timeZone: string): { day: string; hour: number } {
  const local = new Date(Date.parse(at) + tzOffset(timeZone, new Date(at)) * 60_000);
  return { day: local.toISOString().slice(0, 10), hour: local.getUTCHours() };
}

export function sumsByMethod(transfers: readonly Pick<Payment, 'method' | 'amount'>[]): Record<Payment['method'], Cents> {
  const by = (wanted: Payment['method']): Cents => sumOf(transfers.filter(({ method }) => method === wanted));
  return { cash: by('cash'), card: by('card'), clientAccount: by('clientAccount'), commercialAccount: by('commercialAccount') };
}

type Placing = Pick<SaleRows['sales'][number], 'itemId' | 'voided' | 'deliveryUse'>;

export function saleRowsOf(record: Sale, device: Pick<BoundDevice, 'id' | 'stationId' | 'timeZone'>, placing: Placing): SaleRows {
  const { id, shiftId, customerId, settlement, subtotal, discountTotal, pointsRedeemed, pointsEarned, total, payMethod, waived } = record;
  const at = record.settledAt ?? record.createdAt;
  const fuel = fuelLineOf(record);

  const payments = [
    ...record.payments.map(paid => ({ kind: 'payment' as const, ...paid })),
    ...record.refunds.map(back => ({
      ...back,
      kind: back.state === 'given' ? ('refund' as const) : ('unclaimedRefund' as const),
      amount: cents(-back.amount),
    })),
  ].map(({ kind, method, amount, approvalCode }, position) => ({ saleId: id, position, kind, method, amount, approvalCode }));

  const lines = record.lines.map((line, position) => {
    const { productId, kind, quantity, unitPrice, taxRate, discount } = line;
    return { saleId: id, position, productId, kind, quantity, unitPrice, taxRate, discount, net: lineNet(line) };
  });

  // On Node 20, a literal that begins with a spread is many times slower to add to.
  const row = {
    stationId: device.stationId,
    deviceId: device.id,
    ...{ id, shiftId, at, customerId, settlement, subtotal, discountTotal, pointsRedeemed, pointsEarned, total, payMethod, waived },
    ...placing,
    ...localTimeOf(at, device.timeZone),
    ...sumsByMethod(payments),
    receiptNumber: record.receiptNumber && receiptNumberText(record.receiptNumber),
    operatorId: record.operator.id,
    accountId: record.accountUse?.accountId ?? null,
    taxTotal: sumOf(record.tax),
    writtenOff: cents(record.writeOff?.amount ?? 0),
    writeOffKind: record.writeOff?.kind ?? null,
    fuelProductId: fuel?.productId ?? null,
    fuelVolume: centilitres(fuel?.quantity ?? 0),
    fuelAmount: fuel ? lineNet(fuel) : cents(0),
    nozzleId: fuel?.nozzleId ?? null,
    deliveryId: record.fueling?.delivery?.id ?? null,
  };
  return { sales: [row], lines, payments };
}
