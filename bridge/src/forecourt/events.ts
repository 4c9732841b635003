import { nozzleIdOf } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import type { ControllerEvent } from '@pumpside/domain/link/controller';
import { centilitres, cents } from '@pumpside/domain/money';
import type { Transaction } from '../drivers/PumpDriver';
import type { Fill, Held } from '../journal/records';

export type Figures = Pick<Transaction, 'volume' | 'amount'>;
export const NO_FUEL: Figures = { volume: centilitres(0), amount: cents(0) };

/** Within one revision the volume only rises, and no fill reaches this many centilitres. */
const SEQ_PER_REVISION = 1e9;

/** Where a fill stands, as an event. */
export function fillEvent(pumpNo: number, fill: Fill, { volume, amount }: Figures, at: Instant): ControllerEvent {
  const report = {
    nozzleId: nozzleIdOf(pumpNo, fill.nozzleNo),
    authorizationId: fill.preset.authorizationId,
    seq: fill.revision * SEQ_PER_REVISION + volume,
    volume,
    amount,
    at,
  };
  if (fill.error) return { ...report, event: 'error', reason: fill.error };
  if (fill.stage !== 'flowing') return { ...report, event: 'authorized' };
  return { ...report, event: volume === 0 ? 'started' : 'progress' };
}

export function finishedEvent({ delivery, origin, revision }: Held): ControllerEvent {
  return {
    event: 'finished',
    nozzleId: nozzleIdOf(delivery.pumpNo, delivery.nozzleNo),
    authorizationId: delivery.id,
    seq: revision * SEQ_PER_REVISION,
    volume: delivery.volume,
    amount: delivery.amount,
    at: delivery.finishedAt,
    delivery,
    origin,
  };
}
