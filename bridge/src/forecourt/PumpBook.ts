import { isDeepStrictEqual } from 'node:util';
import { nozzleIdOf } from '@pumpside/domain/catalogue';
import type { Withdrawal } from '@pumpside/domain/link/controller';
import { amountOf, centilitres, type Centilitres, type UnitPrice } from '@pumpside/domain/money';
import type { Context } from '../Context';
import { MAX_TRANSACTION_NO, type Transaction } from '../drivers/PumpDriver';
import type { Change, Fill, Held, RecordOf } from '../journal/records';
import { Refused } from '../Refused';
import { finishedEvent } from './events';
import { compareMeter, SMALLEST_SURPLUS } from './meters';

type PumpRecord = RecordOf<'pumps'>;
type Fuel = Omit<Transaction, 'no'>;

const RECORDED_KEPT = 8;

/** One pump's part of the ledger. Each method is one atomic write. */
export class PumpBook {
  constructor(
    private readonly pumpNo: number,
    private readonly context: Context
  ) {}

  get isNew(): boolean {
    return !this.context.ledger.table('pumps').has(String(this.pumpNo));
  }

  get fill(): Fill | null {
    return this.record.fill;
  }

  /** The fill that may still deliver fuel, or may have. */
  get openFill(): Fill | null {
    return this.fill?.stage === 'empty' ? null : this.fill;
  }

  get held(): Held[] {
    return [...this.context.ledger.table('held').values()].filter(({ delivery }) => delivery.pumpNo === this.pumpNo);
  }

  /** Changes with every authorization and every transaction. */
  get position(): string {
    const { lastTransactionNo, recorded } = this.record;
    return [lastTransactionNo, ...recorded].join();
  }

  hasRecorded({ no }: Transaction): boolean {
    return this.record.recorded.includes(no);
  }

  outcomeOf(authorizationId: string): Withdrawal | undefined {
    const { ledger } = this.context;
    const held = ledger.table('held').get(authorizationId);
    return held ? { outcome: 'delivered', delivery: held.delivery } : ledger.table('outcomes').get(authorizationId);
  }

  /** What a pump delivered before the bridge first saw it is not the bridge's to record. */
  begin(history: Transaction | null): Promise<void> {
    return this.write(history ? this.noting(history) : {});
  }

  async open(order: Pick<Fill, 'preset' | 'owner' | 'nozzleNo'>): Promise<Fill> {
    const status = this.context.driver.status(this.pumpNo);
    // A number that the pump already reports would make the new fill look finished.
    const taken = [...this.record.recorded, status.state !== 'offline' && status.transaction?.no];
    let transactionNo = this.record.lastTransactionNo;
    do transactionNo = (transactionNo % MAX_TRANSACTION_NO) + 1;
    while (taken.includes(transactionNo));
    const authorizedAt = this.context.clock.now();
    const fill: Fill = { ...order, transactionNo, authorizedAt, stage: 'armed', ending: null, error: null, revision: 1 };
    const { ledger } = this.context;
    await ledger.commit(() => {
      // Two deliveries under one id would be taken for one.
      const inUse = [...ledger.table('pumps').values()].some(pump => pump.fill?.preset.authorizationId === order.preset.authorizationId);
      if (inUse || this.outcomeOf(order.preset.authorizationId)) throw new Refused('badCommand');
      return [this.changed({ fill, lastTransactionNo: transactionNo })];
    });
    return fill;
  }

  async amend(fill: Fill, change: Partial<Fill>): Promise<void> {
    if (!isDeepStrictEqual(fill, { ...fill, ...change })) await this.write({ fill: { ...fill, ...change, revision: fill.revision + 1 } });
  }

  clear(): Promise<void> {
    return this.write({ fill: null });
  }

  /** Ends a fill without a delivery. An error stays on the pump until it is released. */
  close(fill: Fill, outcome: 'nothingFlowed' | 'unknown'): Promise<void> {
    const stays = fill.error !== null && fill.ending !== 'released';
    return this.write({ fill: stays ? { ...fill, stage: 'empty' } : null }, ['outcomes', fill.preset.authorizationId, { outcome }]);
  }

  /** Makes sure that an authorization that has not arrived can never arm the pump. */
  bar(authorizationId: string): Promise<void> {
    return this.context.ledger.commit(() => [['outcomes', authorizationId, { outcome: 'neverSeen' }]]);
  }

  /** Records a transaction as the delivery of a fill, or as nobody's. */
  deliver(transaction: Transaction, fill: Fill | null): Promise<void> {
    const key = nozzleIdOf(this.pumpNo, transaction.nozzleNo);
    const meter = this.context.ledger.table('meters').get(key);
    const moved = meter ? { ...meter, expected: meter.expected + transaction.volume, fills: meter.fills + 1 } : null;
    return this.hold(transaction, fill, transaction.volume > 0 ? this.noting(transaction) : {}, ['meters', key, moved]);
  }

  /** Records fuel that a meter shows and no delivery holds, as a fill's or as nobody's. */
  async audit(reading: { nozzleNo: number; total: Centilitres; unitPrice: UnitPrice }, fill: Fill | null): Promise<void> {
    const { ledger } = this.context;
    const { nozzleNo, total, unitPrice } = reading;
    const key = nozzleIdOf(this.pumpNo, nozzleNo);
    const before = ledger.table('meters').get(key);
    const { meter, surplus } = compareMeter(before, total, fill?.stage === 'flowing' ? 1 : SMALLEST_SURPLUS);
    if (surplus === 0) return ledger.commit(() => (isDeepStrictEqual(before, meter) ? [] : [['meters', key, meter]]));
    const volume = centilitres(surplus);
    const fuel = { nozzleNo, volume, amount: amountOf(volume, unitPrice), unitPrice };
    return this.hold(fuel, fill, fill ? this.noting({ no: fill.transactionNo }) : {}, ['meters', key, meter]);
  }

  private async hold(
    { nozzleNo, volume, amount, unitPrice }: Fuel,
    fill: Fill | null,
    pump: Partial<PumpRecord>,
    meter: Change
  ): Promise<void> {
    const { clock, newId, tills, log } = this.context;
    const id = fill?.preset.authorizationId ?? newId();
    const delivery = { id, pumpNo: this.pumpNo, nozzleNo, volume, amount, unitPrice, finishedAt: clock.now() };
    const held: Held = fill
      ? { delivery, origin: fill.preset.mode === 'fill' ? 'fillUp' : 'prepaid', owner: fill.owner, revision: fill.revision + 1 }
      : { delivery, origin: 'unauthorized', owner: null, revision: 1 };
    await this.write(fill ? { ...pump, fill: null } : pump, meter, ['held', id, held]);
    log.info(held, 'Recorded a delivery');
    tills.report(held.owner, finishedEvent(held));
  }

  private get record(): PumpRecord {
    return this.context.ledger.table('pumps').get(String(this.pumpNo)) ?? { fill: null, lastTransactionNo: 0, recorded: [] };
  }

  private noting({ no }: Pick<Transaction, 'no'>): Partial<PumpRecord> {
    return { lastTransactionNo: no, recorded: [...this.record.recorded, no].slice(-RECORDED_KEPT) };
  }

  private write(pump: Partial<PumpRecord>, ...others: Change[]): Promise<void> {
    return this.context.ledger.commit(() => [this.changed(pump), ...others]);
  }

  private changed(pump: Partial<PumpRecord>): Change {
    return ['pumps', String(this.pumpNo), { ...this.record, ...pump }];
  }
}
