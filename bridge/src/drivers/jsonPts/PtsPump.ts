import { setTimeout as sleep } from 'node:timers/promises';
import type { LinkRefusal } from '@pumpside/domain/link/commands';
import type { Centilitres } from '@pumpside/domain/money';
import { z } from 'zod';
import { Refused } from '../../Refused';
import { MAX_TRANSACTION_NO, type Order, type Transaction } from '../PumpDriver';
import { authorizePacket, CODE, confirmationSchema, dataOf, failedWith, informationSchema, transactionSchema, type Reply } from './packets';
import type { PtsClient, Urgency } from './PtsClient';
import type { PtsStatus } from './PtsStatus';

const TRIES = 8;
/** An authorization that has not gone through by then is of no use to the cashier who asked for it. */
const ARMING_MS = 8000;
/** The controller looks a transaction up among this many. */
const STORED_TRANSACTIONS = 1000;
const OPEN_STATES = ['WaitingNozzleUpForAuthorization', 'Authorized', 'Filling', 'EndOfTransaction'];

const REFUSALS: Record<number, LinkRefusal> = {
  [CODE.pumpOutOfRange]: 'unknownNozzle',
  [CODE.nozzleOutOfRange]: 'unknownNozzle',
  [CODE.pumpNotConfigured]: 'unknownNozzle',
  [CODE.duplicateAuthorization]: 'pumpBusy',
  [CODE.heldByOtherUser]: 'pumpBusy',
  [CODE.otherRequestRunning]: 'pumpBusy',
  [CODE.filling]: 'pumpBusy',
  [CODE.repeatedAtOtherPrice]: 'pumpBusy',
  [CODE.tankLow]: 'tankLow',
};

const refusalOf = ({ Code: code = 0 }: Reply): Refused => new Refused(REFUSALS[code] ?? 'pumpRefused', { code });

/** The commands for one pump. None trusts a confirmation where it can read the pump's state instead. */
export class PtsPump {
  /** A pump does one thing at a time, and reading meters must not keep a customer waiting. */
  private arming = false;

  constructor(
    private readonly client: PtsClient,
    readonly seen: PtsStatus,
    private readonly pollMs: number
  ) {}

  arm(order: Order, repeated: boolean): Promise<number> {
    this.arming = true;
    return this.authorize(order, repeated).finally(async () => {
      await this.seen.refresh();
      this.arming = false;
    });
  }

  async halt(): Promise<void> {
    const reply = await this.send('PumpStop', {}, 'stop')
      .catch(() => null)
      .then(first => (first && (!first.Error || failedWith(first, CODE.notFilling)) ? null : this.send('PumpEmergencyStop', {}, 'stop')))
      .finally(() => this.seen.refresh());
    if (reply?.Error) throw refusalOf(reply);
    this.requireOnline();
  }

  /** The specification does not say that a plain stop disarms a pump, so an emergency stop follows if it has not. */
  async conclude(no: number): Promise<Transaction | null> {
    const { seen } = this;
    for (let attempt = 0; attempt < TRIES; attempt += 1) {
      this.requireOnline();
      const stop = attempt === 0 ? 'PumpStop' : attempt === TRIES / 2 && 'PumpEmergencyStop';
      if (stop && (seen.status.state === 'idle' || seen.transaction?.no === no)) await this.send(stop, {}, 'stop').catch(() => null);
      const stored = await this.lookUp(no).finally(() => seen.refresh());
      this.requireOnline();

      const { transaction } = seen;
      if (transaction?.no === no && seen.status.state !== 'flowing') return transaction;
      if (transaction?.no !== no && stored !== 'open' && !seen.mayBeArmed) return this.isBehind(no) ? stored : null;
      await sleep(this.pollMs);
    }
    throw new Error(`Pump ${seen.pumpNo} could not be disarmed.`);
  }

  async acknowledge(no: number): Promise<void> {
    try {
      const reply = await this.send('PumpCloseTransaction', { Transaction: no });
      // Only an emergency stop closes a transaction that someone else opened.
      if (failedWith(reply, CODE.heldByOtherUser, CODE.userDiffers)) dataOf(await this.send('PumpEmergencyStop'), z.unknown());
      else if (!failedWith(reply, CODE.notAtEnd, CODE.transactionDiffers)) dataOf(reply, z.unknown());
    } finally {
      await this.seen.refresh();
    }
  }

  async readMeter(nozzleNo: number): Promise<Centilitres | null> {
    const { seen } = this;
    let asked = false;
    for (let attempt = 0; attempt < TRIES && seen.status.state === 'idle' && !seen.mayBeArmed && !this.arming; attempt += 1) {
      if (!asked) seen.totals.delete(nozzleNo);
      asked ||= await this.send('PumpGetTotals', { Nozzle: nozzleNo }, 'poll').then(
        reply => !reply.Error,
        () => false
      );
      await sleep(this.pollMs);
      await seen.refresh('poll');
      const total = seen.totals.get(nozzleNo);
      if (asked && total !== undefined) return total;
    }
    return null;
  }

  private async authorize(order: Order, repeated: boolean): Promise<number> {
    const end = performance.now() + ARMING_MS;
    let no: number | undefined = order.transactionNo;
    let mayHaveArrived = repeated;
    for (let attempt = 1; ; attempt += 1) {
      if (mayHaveArrived && no !== undefined && (await this.exists(no))) return no;
      const isLast = attempt >= TRIES || performance.now() > end;
      if (mayHaveArrived && (isLast || no === undefined)) throw new Error(`Pump ${order.pumpNo} may or may not be armed.`);

      const reply: Reply | null = await this.client.send(authorizePacket(order, no)).catch(() => null);
      if (reply && !reply.Error) return dataOf(reply, confirmationSchema).Transaction;
      if (!reply || mayHaveArrived) mayHaveArrived = true;
      // After its numbers wrap, a controller may hold every one to be taken.
      else if (failedWith(reply, CODE.transactionExists) && no !== undefined) no = undefined;
      else if (isLast || !failedWith(reply, CODE.otherRequestRunning)) throw refusalOf(reply);
      await sleep(this.pollMs);
    }
  }

  private async exists(no: number): Promise<boolean> {
    const stored = await this.lookUp(no);
    await this.seen.refresh();
    if (this.seen.status.state === 'offline') throw new Error(`Pump ${this.seen.pumpNo} went offline.`);
    return stored === 'open' || this.seen.transaction?.no === no || (stored !== null && this.isBehind(no));
  }

  /** Unless the pump has counted past a number, a stored transaction with that number is an old one from before a reset. */
  private isBehind(no: number): boolean {
    const { transaction } = this.seen;
    return transaction !== null && (transaction.no - no + MAX_TRANSACTION_NO) % MAX_TRANSACTION_NO < STORED_TRANSACTIONS;
  }

  private async lookUp(no: number): Promise<Transaction | 'open' | null> {
    const reply = await this.send('PumpGetTransactionInformation', { Transaction: no });
    // Without its memory card a controller knows only the transaction that is open.
    if (failedWith(reply, CODE.transactionNotFound, CODE.noCard, CODE.cardNotMounted, CODE.cardFailed)) return null;
    const { State } = dataOf(reply, informationSchema);
    return OPEN_STATES.includes(State) ? 'open' : (State === 'Finished' && transactionSchema.safeParse(reply.Data).data) || null;
  }

  private requireOnline(): void {
    if (this.seen.status.state === 'offline') throw new Refused('pumpOffline');
  }

  private send(Type: string, data: object = {}, urgency?: Urgency): Promise<Reply> {
    return this.client.send({ Type, Data: { Pump: this.seen.pumpNo, ...data } }, urgency);
  }
}
