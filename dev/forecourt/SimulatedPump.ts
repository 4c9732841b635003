import { MAX_TRANSACTION_NO, type Order, type PumpStatus, type Transaction } from '@pumpside/bridge/drivers/PumpDriver';
import { parseDecimal } from '@pumpside/domain/decimal';
import { centilitres, cents, scaleHalfUp, type Centilitres, type UnitPrice } from '@pumpside/domain/money';

export interface SimulatedNozzle {
  grade: string;
  unitPrice: UnitPrice;
  /** The lifetime total. A pump measures more finely than it shows. */
  millilitres: number;
}

function millilitresOf(litres: string): number {
  const millilitres = parseDecimal(litres, 3);
  if (millilitres === null) throw new Error(`"${litres}" is not a number of litres.`);
  return millilitres;
}

const shown = (millilitres: number): Centilitres => centilitres(scaleHalfUp(millilitres, 1, 10));

function limitOf({ mode, value, unitPrice }: Order): number {
  if (value === null) return Infinity;
  return mode === 'volume' ? value * 10 : scaleHalfUp(value, 10_000, unitPrice);
}

/** A dispenser and what a driver can do to it. It goes on whether or not a bridge is watching. Litres are text, such as `'31.50'`. */
export class SimulatedPump {
  online = true;
  liftedNozzleNo: number | null = null;
  state: 'idle' | 'armed' | 'flowing' | 'ended' = 'idle';
  /** What the pump is armed for, or is delivering. */
  order: Order | null = null;
  /** Every fill that has ended, oldest first. */
  readonly history: Transaction[] = [];
  private lastTransactionNo = 0;
  private millilitres = 0;
  private awaitingArming: (() => void)[] = [];

  constructor(
    readonly pumpNo: number,
    readonly nozzles: SimulatedNozzle[],
    private readonly onChange: () => void
  ) {}

  lift(nozzleNo: number | null): void {
    this.liftedNozzleNo = nozzleNo;
    this.onChange();
  }

  /** Offline, a pump takes no commands and reports nothing, but fuel can still flow. */
  setOnline(online: boolean): void {
    this.online = online;
    this.onChange();
  }

  whenArmed(): Promise<void> {
    return this.state === 'armed' || this.state === 'flowing'
      ? Promise.resolve()
      : new Promise(resolve => this.awaitingArming.push(resolve));
  }

  start(): void {
    this.progress('0');
  }

  /** Lets fuel flow until the display shows these litres, or the preset. */
  progress(litres: string): void {
    this.flowTo(Math.min(millilitresOf(litres), limitOf(this.requireOrder())));
    this.onChange();
  }

  /** Hangs the nozzle up at these litres, which may over-run the preset. Without them, the pump stops on its preset. */
  finish(litres?: string): void {
    const millilitres = litres === undefined ? limitOf(this.requireOrder()) : millilitresOf(litres);
    this.flowTo(Number.isFinite(millilitres) ? millilitres : this.millilitres);
    this.halt();
  }

  /** Waits for an authorization, then fuels. */
  async deliver(litres?: string): Promise<void> {
    await this.whenArmed();
    this.finish(litres);
  }

  /** Starts a fill that no till authorized, as a pump in manual mode does. */
  startUnauthorized(nozzleNo: number): void {
    if (this.state !== 'idle') throw new Error(`Pump ${this.pumpNo} is not idle.`);
    const transactionNo = (this.lastTransactionNo % MAX_TRANSACTION_NO) + 1;
    this.arm({ pumpNo: this.pumpNo, nozzleNo, transactionNo, mode: 'fill', value: null, unitPrice: this.nozzle(nozzleNo).unitPrice });
    this.start();
  }

  /** Moves a meter with no transaction, as fuel does that is pumped while the controller is dead. */
  leak(nozzleNo: number, litres: string): void {
    this.nozzle(nozzleNo).millilitres += millilitresOf(litres);
  }

  /** The controller loses the open transaction, as in a power cut. Only the meter remembers. */
  forget(): void {
    this.become('idle');
  }

  arm(order: Order): void {
    this.order = order;
    this.lastTransactionNo = order.transactionNo;
    this.millilitres = 0;
    this.become('armed');
    for (const resolve of this.awaitingArming.splice(0)) resolve();
  }

  halt(): void {
    if (this.state === 'armed') this.become('idle');
    if (this.state !== 'flowing') return;
    this.history.push(this.transaction());
    this.liftedNozzleNo = null;
    this.become('ended');
  }

  acknowledge(): void {
    if (this.state === 'ended') this.become('idle');
  }

  meter(nozzleNo: number): Centilitres {
    return shown(this.nozzle(nozzleNo).millilitres);
  }

  get isAtLimit(): boolean {
    return this.order !== null && this.millilitres === limitOf(this.order);
  }

  /** What the display shows, online or not. */
  get display(): Transaction | null {
    return this.state === 'flowing' ? this.transaction() : (this.history.at(-1) ?? null);
  }

  get status(): PumpStatus {
    const { online, state, liftedNozzleNo } = this;
    if (!online) return { state: 'offline' };
    if (state === 'flowing' || state === 'ended') return { state, liftedNozzleNo, transaction: this.transaction() };
    return { state: 'idle', liftedNozzleNo, transaction: this.display };
  }

  private transaction(): Transaction {
    const { transactionNo: no, nozzleNo, mode, value, unitPrice } = this.order as Order;
    const amount = mode === 'amount' && this.isAtLimit ? Number(value) : scaleHalfUp(this.millilitres, unitPrice, 10_000);
    return { no, nozzleNo, volume: shown(this.millilitres), amount: cents(amount), unitPrice };
  }

  private flowTo(millilitres: number): void {
    const { nozzleNo } = this.requireOrder();
    if (millilitres < this.millilitres) throw new Error(`Pump ${this.pumpNo} has already delivered more than that.`);
    this.nozzle(nozzleNo).millilitres += millilitres - this.millilitres;
    this.millilitres = millilitres;
    this.liftedNozzleNo = nozzleNo;
    this.state = 'flowing';
  }

  private become(state: SimulatedPump['state']): void {
    this.state = state;
    if (state === 'idle') this.order = null;
    this.onChange();
  }

  private requireOrder(): Order {
    if (!this.order || this.state === 'ended') throw new Error(`Pump ${this.pumpNo} is not authorized.`);
    return this.order;
  }

  private nozzle(nozzleNo: number): SimulatedNozzle {
    const nozzle = this.nozzles[nozzleNo - 1];
    if (!nozzle) throw new Error(`Pump ${this.pumpNo} has no nozzle ${nozzleNo}.`);
    return nozzle;
  }
}
