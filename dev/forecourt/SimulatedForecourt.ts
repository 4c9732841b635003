import { EventEmitter } from 'node:events';
import type { PumpDriver } from '@pumpside/bridge/drivers/PumpDriver';
import { Refused } from '@pumpside/bridge/Refused';
import { unitPrice } from '@pumpside/domain/money';
import { SimulatedPump } from './SimulatedPump';

export interface ForecourtShape {
  pumpCount?: number;
  /** Every pump has one nozzle for each, in this order. */
  grades?: string[];
}

const GRADES = ['Unleaded 95', 'Super 98', 'Diesel'];

/** A station's pumps. They outlive any bridge, so a test can kill one and start another. */
export class SimulatedForecourt {
  readonly events = new EventEmitter<{ change: [SimulatedPump] }>();
  readonly all: SimulatedPump[];

  constructor({ pumpCount = 8, grades = GRADES }: ForecourtShape = {}) {
    this.all = Array.from({ length: pumpCount }, (_, index) => {
      const nozzles = grades.map((grade, place) => ({
        grade,
        unitPrice: unitPrice(1799),
        millilitres: (index * 7 + place + 12) * 1_234_560,
      }));
      const pump: SimulatedPump = new SimulatedPump(index + 1, nozzles, () => this.events.emit('change', pump));
      return pump;
    });
  }

  pump(pumpNo: number): SimulatedPump {
    const pump = this.all[pumpNo - 1];
    if (!pump) throw new Refused('unknownNozzle');
    return pump;
  }

  /** A driver for one run of a bridge. */
  driver(): PumpDriver {
    let listener: ((pump: SimulatedPump) => void) | null = null;
    const reach = (pumpNo: number): SimulatedPump => {
      if (!listener || !this.pump(pumpNo).online) throw new Refused('pumpOffline');
      return this.pump(pumpNo);
    };

    return {
      open: async onChange => {
        listener = ({ pumpNo }) => onChange(pumpNo);
        this.events.on('change', listener);
      },
      close: async () => {
        if (listener) this.events.off('change', listener);
        listener = null;
      },
      nozzles: () =>
        this.all.flatMap(({ pumpNo, nozzles }) =>
          nozzles.map(({ grade, unitPrice }, index) => ({ pumpNo, nozzleNo: index + 1, grade, unitPrice }))
        ),
      status: pumpNo => this.all[pumpNo - 1]?.status ?? { state: 'offline' },
      arm: async order => {
        const pump = reach(order.pumpNo);
        const known = [pump.order?.transactionNo, pump.display?.no].includes(order.transactionNo);
        if (!known && pump.state !== 'idle') throw new Refused('pumpBusy');
        if (!known) pump.arm(order);
        return order.transactionNo;
      },
      halt: async pumpNo => reach(pumpNo).halt(),
      conclude: async (pumpNo, transactionNo) => {
        const pump = reach(pumpNo);
        if (pump.order?.transactionNo === transactionNo) pump.halt();
        return pump.history.findLast(({ no }) => no === transactionNo) ?? null;
      },
      acknowledge: async pumpNo => reach(pumpNo).acknowledge(),
      readMeter: async ({ pumpNo, nozzleNo }) => (this.pump(pumpNo).status.state === 'idle' ? this.pump(pumpNo).meter(nozzleNo) : null),
      setPrices: async prices => {
        for (const { pumpNo, nozzleNo, unitPrice } of prices)
          Object.assign(this.all[pumpNo - 1]?.nozzles[nozzleNo - 1] ?? {}, { unitPrice });
      },
    };
  }
}
