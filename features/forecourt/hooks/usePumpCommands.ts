import type { Centilitres } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import { refuse } from '@pumpside/domain/sale/refuse';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useMemo } from 'react';
import { useServices } from '@/shared/hooks/useServices';
import type { StalledFills } from '../services/StalledFills';
import type { UnpaidFills } from '../services/UnpaidFills';

export interface PumpCommands extends Pick<StalledFills, 'cancel' | 'move'>, Pick<UnpaidFills, 'park' | 'writeOff' | 'typeIn'> {
  /** For a driver at the pump. The cart is left to the customer at the counter. */
  fillUp(nozzleId: string): Promise<Sale>;
  stop(pumpNo: number): Promise<void>;
  stopAll(): Promise<void>;
  /** Resolves with the pump's sale if that still needs the cashier. */
  release(pumpNo: number, reading?: Centilitres): Promise<Sale | undefined>;
  takeOver(deliveryId: string): Promise<Sale | undefined>;
}

/** Those that need a supervisor ask for their PIN in place. */
export function usePumpCommands(): PumpCommands {
  const { controller, fueling, operators, pumpBoard, saleBook, stalledFills, unpaidFills } = useServices();
  return useMemo(() => {
    const approved = <Result>(work: () => Promise<Result>): Promise<Result> => operators.withRole('supervisor', work);
    return {
      fillUp: nozzleId => fueling.fillUp(nozzleId, { withCart: false }),
      stop: pumpNo => controller.stopPump(pumpNo),
      stopAll: () => controller.stopAll(),
      cancel: saleId => stalledFills.cancel(saleId),
      move: (saleId, nozzleId) => stalledFills.move(saleId, nozzleId),
      park: saleId => unpaidFills.park(saleId),
      writeOff: (saleId, details) => approved(() => unpaidFills.writeOff(saleId, details)),
      typeIn: reading => approved(() => unpaidFills.typeIn(reading)),
      async release(pumpNo, reading) {
        // The reading comes before the PIN, so that the supervisor approves once, and approves the figure.
        if (reading === undefined && stalledFills.needsReading(pumpNo)) refuse('readingNeeded');
        const { sale } = pumpBoard.tile(pumpNo);
        await approved(() => stalledFills.release(pumpNo, reading));
        return sale ? saleBook.find(sale.id) : undefined;
      },
      takeOver: deliveryId =>
        unpaidFills.takeOver(deliveryId, { override: false }).catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.code !== 'controller:refusal.ownerSilent') throw error;
          return approved(() => unpaidFills.takeOver(deliveryId, { override: true }));
        }),
    };
  }, [controller, fueling, operators, pumpBoard, saleBook, stalledFills, unpaidFills]);
}
