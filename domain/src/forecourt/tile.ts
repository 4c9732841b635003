import { isUnpaidFill, MAX_UNPAID_FILLS, type HeldDelivery, type PumpView } from '../link/controller';
import type { Centilitres, Cents } from '../money';
import type { Sale } from '../sale/sale';
import type { NozzleRun } from './nozzle';

/** `notArmed` is a paid sale whose pump refused it. `toPay`, `refund` and `paid` are the three ends of "done". */
export type TileStatus =
  'unreachable' | 'offline' | 'idle' | 'lifted' | 'authorized' | 'fueling' | 'error' | 'notArmed' | 'toPay' | 'refund' | 'paid';

export interface PumpTile {
  pumpNo: number;
  status: TileStatus;
  /** The nozzle that the status is about. */
  nozzleNo: number | null;
  liftedNozzleNo: number | null;
  /** This till's sale that the status is about. */
  sale: Sale | null;
  /** What the pump shows while it is occupied. `otherTill` names the owner when that is not this till. */
  live: { volume: Centilitres; amount: Cents; fault: NozzleRun['fault']; otherTill: string | null } | null;
  /** This till's open sales on the pump, oldest first. */
  sales: Sale[];
  /** Other tills' unsettled deliveries. */
  elsewhere: HeldDelivery[];
  /** Why the pump cannot take a new sale. */
  obstacle: 'unreachable' | 'pumpOffline' | 'pumpBusy' | 'tooManyUnpaid' | null;
}

interface Sources {
  pumpNo: number;
  tillId: string | undefined;
  connected: boolean;
  pump: PumpView | undefined;
  run: NozzleRun | undefined;
  sales: Sale[];
  settled: Sale | undefined;
}

type Headline = Pick<PumpTile, 'status'> & Partial<Pick<PumpTile, 'sale' | 'nozzleNo' | 'live'>>;

/** A fill that was running when the link went down would otherwise wait for ever, and keep its shift open. */
export const needsRelease = (state: TileStatus | NozzleRun['state'], connected: boolean): boolean =>
  state === 'error' || (state === 'fueling' && !connected);

/** Lays this till's own records over the bridge's view of a pump. */
export function pumpTile(given: Sources): PumpTile {
  const sources = given.connected ? given : { ...given, pump: undefined };
  const { pumpNo, pump, sales, tillId } = sources;
  const elsewhere = pump?.deliveries.filter(({ owner }) => owner !== null && owner.id !== tillId) ?? [];
  const { status, sale = null, nozzleNo = sale?.fueling?.nozzleNo ?? null, live = null } = occupied(sources) ?? atRest(sources, elsewhere);
  return {
    pumpNo,
    status,
    nozzleNo,
    liftedNozzleNo: pump?.liftedNozzleNo ?? null,
    sale,
    live,
    sales,
    elsewhere,
    obstacle: obstacleOf(sources),
  };
}

function occupied({ run, pump, sales, tillId }: Sources): Headline | null {
  if (run && run.state !== 'idle' && run.state !== 'done') {
    const sale = sales.find(({ fueling }) => fueling?.authorizationId === run.authorizationId);
    return {
      status: run.state,
      nozzleNo: run.nozzleNo,
      sale,
      live: { volume: run.lastVolume, amount: run.lastAmount, fault: run.fault, otherTill: null },
    };
  }
  if (!pump?.fill) return null;
  const { state, nozzleNo, volume, amount, owner } = pump.fill;
  return { status: state, nozzleNo, live: { volume, amount, fault: null, otherTill: owner && owner.id !== tillId ? owner.name : null } };
}

/** Money that waits on this till shows even with the link down. */
function atRest({ connected, pump, sales, settled }: Sources, elsewhere: HeldDelivery[]): Headline {
  const unarmed = sales.find(({ state }) => state === 'awaitingFuel');
  if (unarmed) return { status: 'notArmed', sale: unarmed };
  if (sales[0]) return { status: sales[0].settlement === 'due' ? 'toPay' : 'refund', sale: sales[0] };
  if (!connected) return { status: 'unreachable' };
  if (pump?.online && pump.liftedNozzleNo) return { status: 'lifted', nozzleNo: pump.liftedNozzleNo };
  const unpaid = elsewhere.find(isUnpaidFill);
  if (unpaid) return { status: 'toPay', nozzleNo: unpaid.delivery.nozzleNo };
  if (!pump?.online) return { status: 'offline' };
  return settled ? { status: 'paid', sale: settled } : { status: 'idle' };
}

function obstacleOf({ connected, pump, run }: Sources): PumpTile['obstacle'] {
  if (!connected) return 'unreachable';
  if (!pump?.online) return 'pumpOffline';
  if (run || pump.fill) return 'pumpBusy';
  return pump.deliveries.filter(isUnpaidFill).length >= MAX_UNPAID_FILLS ? 'tooManyUnpaid' : null;
}
