import { isDeepStrictEqual } from 'node:util';
import type { Centilitres } from '@pumpside/domain/money';
import type { PumpStatus, Transaction } from '../PumpDriver';
import { dataOf, idleSchema, liftedSchema, totalsSchema, transactionSchema, type Reply } from './packets';
import type { PtsClient, Urgency } from './PtsClient';

/** A poll may be answered with totals, prices, a tag or a display before it is answered with a status. */
const POLLS_FOR_A_STATUS = 6;
/** One lost reply does not put a pump offline. */
const FAILURES_UNTIL_OFFLINE = 2;
const ARMING_REQUESTS = ['PumpAuthorize', 'PumpStop', 'PumpEmergencyStop'];

/** What was last seen of one pump. */
export class PtsStatus {
  status: PumpStatus = { state: 'offline' };
  /** The protocol has no status for an armed pump, only these hints on an idle one. */
  mayBeArmed = false;
  /** Totals that have come in answer to polls, by nozzle. */
  readonly totals = new Map<number, Centilitres>();

  constructor(
    readonly pumpNo: number,
    private readonly client: PtsClient,
    private readonly onChange: (failure?: unknown) => void
  ) {}

  get transaction(): Transaction | null {
    return this.status.state === 'offline' ? null : this.status.transaction;
  }

  /** Never rejects: a pump that cannot be read is offline. */
  async refresh(urgency?: Urgency): Promise<void> {
    const failures: unknown[] = [];
    for (let polls = 0; polls < POLLS_FOR_A_STATUS && failures.length < FAILURES_UNTIL_OFFLINE; polls += 1) {
      try {
        const status = this.read(await this.client.send({ Type: 'PumpGetStatus', Data: { Pump: this.pumpNo } }, urgency));
        if (status) return this.become(status);
      } catch (error) {
        failures.push(error);
      }
    }
    this.become({ state: 'offline' }, failures.at(-1));
  }

  private read(reply: Reply): PumpStatus | null {
    const liftedNozzleNo = dataOf(reply, liftedSchema).NozzleUp || null;
    switch (reply.Type) {
      case 'PumpOfflineStatus':
        return { state: 'offline' };
      case 'PumpIdleStatus':
        return { state: 'idle', liftedNozzleNo, transaction: this.readIdle(reply) };
      case 'PumpFillingStatus': {
        const transaction = dataOf(reply, transactionSchema);
        return { state: 'flowing', liftedNozzleNo: transaction.nozzleNo, transaction };
      }
      case 'PumpEndOfTransactionStatus':
        return { state: 'ended', liftedNozzleNo, transaction: dataOf(reply, transactionSchema) };
      case 'PumpTotals': {
        const { Nozzle, Volume } = dataOf(reply, totalsSchema);
        // A pump that has no total to give reports zero, which must not pass for a new meter.
        if (Volume > 0) this.totals.set(Nozzle, Volume);
        return null;
      }
      default:
        return null;
    }
  }

  private readIdle(reply: Reply): Transaction | null {
    const { Transaction, Request, LastTransaction: no, ...last } = dataOf(reply, idleSchema);
    this.mayBeArmed = Transaction > 0 || ARMING_REQUESTS.includes(Request);
    if (no === 0 || no === Transaction || last.LastNozzle === 0) return null;
    return { no, nozzleNo: last.LastNozzle, volume: last.LastVolume, amount: last.LastAmount, unitPrice: last.LastPrice };
  }

  private become(status: PumpStatus, failure?: unknown): void {
    if (status.state !== 'idle') this.mayBeArmed = false;
    if (isDeepStrictEqual(status, this.status)) return;
    this.status = status;
    this.onChange(failure);
  }
}
