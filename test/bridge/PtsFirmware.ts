import type { Transaction } from '@pumpside/bridge/drivers/PumpDriver';
import { unitPrice } from '@pumpside/domain/money';
import type { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import type { SimulatedPump } from '@/dev/forecourt/SimulatedPump';

const OK = { Message: 'OK' };
const error = (Code: number) => ({ Error: true, Code, Message: 'JSONPTS_ERROR' });
const answer = (Type: string, Data: object) => ({ Type, Data });
const MODES = { Amount: 'amount', Volume: 'volume', FullTank: 'fill' };

function fieldsOf(transaction: Transaction | null, prefix = '') {
  const { no = 0, nozzleNo = 0, volume = 0, amount = 0, unitPrice = 0 } = transaction ?? {};
  const fields = { Transaction: no, Nozzle: nozzleNo, Volume: volume / 100, Amount: amount / 100, Price: unitPrice / 1000 };
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [prefix + name, value]));
}

/** Answers jsonPTS packets for simulated pumps. Where the specification is silent, a field chooses the behaviour. */
export class PtsFirmware {
  units = 'L';
  stopDisarms = true;
  emergencyStopDisarms = true;
  /** Older firmware shows nothing on an armed pump. */
  showsArming = true;
  hasMemoryCard = true;
  /** A grade that no nozzle sells. */
  spareGradePrice = 0.899;
  /** Codes with which to refuse the next packets of a type. */
  readonly refusals: Record<string, number[]> = {};
  private readonly totalsAsked = new Map<number, { nozzleNo: number; polls: number }>();
  private readonly ours = new WeakSet<object>();

  constructor(private readonly pumps: SimulatedForecourt) {}

  answer({ Type, Data }) {
    const refusal = this.refusals[Type]?.shift();
    if (refusal) return error(refusal);
    if (!Type.startsWith('Pump')) return this.configure(Type, Data);
    const pump = this.pumps.all[Data.Pump - 1];
    return pump ? this.control(pump, Type, Data) : error(52);
  }

  private configure(Type: string, Data) {
    const { all } = this.pumps;
    const grades = all[0].nozzles.map((nozzle, index) => ({ Id: index + 1, Name: nozzle.grade, Price: nozzle.unitPrice / 1000 }));
    const FuelGradeIds = Array.from({ length: 6 }, (_, index) => grades[index]?.Id ?? 0);
    switch (Type) {
      case 'GetMeasurementUnits':
        return answer('MeasurementUnits', { Volume: this.units, Temperature: 'C' });
      case 'GetPumpsConfiguration':
        return answer('PumpsConfiguration', { Ports: [], Pumps: all.map(({ pumpNo }) => ({ Id: pumpNo, Port: 1, Address: pumpNo })) });
      case 'GetFuelGradesConfiguration':
        return answer('FuelGradesConfiguration', { FuelGrades: [...grades, { Id: 9, Name: 'LPG', Price: this.spareGradePrice }] });
      case 'GetPumpNozzlesConfiguration':
        return answer('PumpNozzlesConfiguration', { PumpNozzles: all.map(({ pumpNo }) => ({ PumpId: pumpNo, FuelGradeIds })) });
      case 'SetFuelGradesPrices': {
        const priceOf = (id: number) => Data.FuelGradesPrices.find(({ FuelGradeId }) => FuelGradeId === id)?.Price ?? 0;
        for (const { nozzles } of all)
          nozzles.forEach((nozzle, index) => (nozzle.unitPrice = unitPrice(Math.round(priceOf(index + 1) * 1000))));
        this.spareGradePrice = priceOf(9);
        return OK;
      }
      default:
        return error(1);
    }
  }

  private control(pump: SimulatedPump, Type: string, Data) {
    const heldByOther = pump.order !== null && !this.ours.has(pump.order);
    switch (Type) {
      case 'PumpGetStatus':
        return this.status(pump);
      case 'PumpAuthorize':
        return heldByOther ? error(40) : this.authorize(pump, Data);
      case 'PumpStop':
        if (heldByOther) return error(40);
        if (pump.online && (pump.state === 'flowing' || this.stopDisarms)) pump.halt();
        return OK;
      case 'PumpEmergencyStop':
        if (pump.online && (pump.state === 'flowing' || this.emergencyStopDisarms)) pump.halt();
        if (pump.online) pump.acknowledge();
        return OK;
      case 'PumpCloseTransaction':
        if (pump.status.state !== 'ended') return error(69);
        if (heldByOther || pump.order?.transactionNo !== Data.Transaction) return error(heldByOther ? 40 : 27);
        pump.acknowledge();
        return OK;
      case 'PumpGetTransactionInformation':
        return this.information(pump, Data);
      case 'PumpGetTotals':
        if (pump.state !== 'idle' || this.totalsAsked.has(pump.pumpNo)) return error(41);
        this.totalsAsked.set(pump.pumpNo, { nozzleNo: Data.Nozzle, polls: 0 });
        return OK;
      default:
        return error(1);
    }
  }

  private status(pump: SimulatedPump) {
    const { status, pumpNo: Pump } = pump;
    if (status.state === 'offline') return answer('PumpOfflineStatus', { Pump });
    const asked = this.totalsAsked.get(Pump);
    if (asked && asked.polls++ > 0) {
      this.totalsAsked.delete(Pump);
      return answer('PumpTotals', { Pump, Nozzle: asked.nozzleNo, Volume: pump.nozzles[asked.nozzleNo - 1].millilitres / 1000, Amount: 0 });
    }
    const NozzleUp = status.liftedNozzleNo ?? 0;
    if (status.state === 'flowing') return answer('PumpFillingStatus', { Pump, ...fieldsOf(status.transaction), FlowRate: 27 });
    if (status.state === 'ended') return answer('PumpEndOfTransactionStatus', { Pump, NozzleUp, ...fieldsOf(status.transaction) });
    const arming = this.showsArming && pump.state === 'armed' && { Request: 'PumpAuthorize', Transaction: pump.order?.transactionNo };
    return answer('PumpIdleStatus', {
      Pump,
      NozzleUp,
      Request: asked ? 'PumpGetTotals' : '',
      ...arming,
      ...fieldsOf(status.transaction, 'Last'),
    });
  }

  private authorize(pump: SimulatedPump, { Pump, Nozzle, Type, Dose, Price, Transaction = ((pump.display?.no ?? 0) % 65_535) + 1 }) {
    if (!pump.nozzles[Nozzle - 1]) return error(33);
    if (Transaction < 1 || Transaction > 65_535) return error(26);
    if (this.totalsAsked.has(Pump)) return error(41);
    if (pump.state !== 'idle') return error(pump.state === 'armed' ? 39 : 42);
    const value = Dose === undefined ? null : Math.round(Dose * 100);
    const order = {
      pumpNo: Pump,
      nozzleNo: Nozzle,
      mode: MODES[Type],
      value,
      unitPrice: unitPrice(Math.round(Price * 1000)),
      transactionNo: Transaction,
    };
    this.ours.add(order);
    pump.arm(order);
    return answer('PumpAuthorizeConfirmation', { Pump, Transaction });
  }

  private information(pump: SimulatedPump, { Pump, Transaction }) {
    const inform = (State: string, fields = {}) => answer('PumpTransactionInformation', { ...fields, Pump, Transaction, State });
    if (pump.order?.transactionNo === Transaction)
      return inform({ armed: 'Authorized', flowing: 'Filling', ended: 'EndOfTransaction' }[pump.state]);
    if (!this.hasMemoryCard) return error(7);
    const stored = pump.history.findLast(({ no }) => no === Transaction);
    return stored ? inform('Finished', fieldsOf(stored)) : inform('Not found');
  }
}
