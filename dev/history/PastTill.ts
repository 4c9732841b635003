import { randomUUID } from 'node:crypto';
import type { OutboxRecord } from '@pumpside/domain/api/outbox';
import type { SaleVoid } from '@pumpside/domain/counter/corrections';
import { expectedCash, shiftTotals } from '@pumpside/domain/counter/shiftTotals';
import type { Instant } from '@pumpside/domain/fields';
import { cents } from '@pumpside/domain/money';
import { planRefunds } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { Actor, Role } from '@pumpside/domain/staff';
import type { BoundDevice } from '@pumpside/server/auth/identify';
import type { Database } from '@pumpside/server/database/connect';
import { receiveItem } from '@pumpside/server/outbox/receiveItem';
import { LOGINS } from '../logins';

const FLOAT = cents(15_000);

export const staffAs = (role: Role): Actor => ({ id: LOGINS[role].employeeId, name: LOGINS[role].displayName });

/** Hands records to the server as a till's outbox does, so they pass every check that real ones do. */
export class PastTill {
  shiftId = randomUUID();
  private seq = 0;
  private counter = 0;
  private sales: Sale[] = [];
  private voids: SaleVoid[] = [];

  constructor(
    private readonly db: Database,
    private readonly device: BoundDevice
  ) {}

  async push(record: OutboxRecord, createdAt: Instant): Promise<void> {
    await receiveItem(this.db, this.device, { id: randomUUID(), version: 1, seq: ++this.seq, dependsOn: null, createdAt, ...record });
  }

  async sell(paid: Sale): Promise<Sale> {
    const sale = { ...paid, settledAt: paid.createdAt, receiptNumber: { prefix: this.device.receiptPrefix, counter: ++this.counter } };
    this.sales.push(sale);
    await this.push({ entity: 'sale', payload: sale }, sale.createdAt);
    return sale;
  }

  async voidSale(sale: Sale, reason: string): Promise<void> {
    const { id: saleId, shiftId, createdAt: at } = sale;
    const refunds = planRefunds(sale, sale.total, randomUUID).map(refund => ({ ...refund, state: 'given' as const }));
    const payload = { id: randomUUID(), saleId, shiftId, reason, refunds, approvedBy: staffAs('supervisor'), at };
    this.voids.push(payload);
    await this.push({ entity: 'void', payload }, at);
  }

  async closeShift(shift: { employeeId: string; openedAt: Instant; closedAt: Instant }, variance: number): Promise<void> {
    const totals = shiftTotals({
      sales: this.sales.splice(0),
      voids: this.voids.splice(0),
      returns: [],
      topUps: [],
      movements: [],
      reviews: [],
    });
    const expected = expectedCash(FLOAT, totals);
    const drawer = { openingFloat: FLOAT, expectedCash: expected, countedCash: cents(expected + variance) };
    const closed = { state: 'closed' as const, closedBy: staffAs('supervisor'), report: { ...totals, meters: [] } };
    await this.push(
      { entity: 'shift', payload: { id: this.shiftId, stationId: this.device.stationId, ...shift, ...drawer, ...closed } },
      shift.closedAt
    );
    this.shiftId = randomUUID();
  }
}
