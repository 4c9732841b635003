import { centilitres, type Centilitres, type Cents } from '@pumpside/domain/money';
import { lineValue, pumpDisagrees } from '@pumpside/domain/pricing/lines';
import { saleForFuel, withoutFuel } from '@pumpside/domain/sale/fuelEvents';
import { reducePayment } from '@pumpside/domain/sale/paymentEvents';
import { refuse, type SellingRefusal } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type Sale, type WriteOff } from '@pumpside/domain/sale/sale';
import { actorOf } from '@pumpside/domain/staff';
import type { FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { TypedFuelRepository } from '../repositories/TypedFuelRepository';
import type { NozzleBook } from './NozzleBook';
import type { ReviewList } from './ReviewList';

interface Deps extends Pick<Core, 'db' | 'newId'> {
  controller: FuelController;
  operators: OperatorService;
  saleBook: SaleBook;
  terms: SaleTerms;
  nozzleBook: NozzleBook;
  reviews: ReviewList;
}

/** Why a sale is more than its fuel, so that the fuel cannot leave it. */
function tieOf(sale: Sale): SellingRefusal | null {
  if (sale.settlement !== 'due' || !fuelLineOf(sale)) return 'notUnpaidFill';
  if (sale.payments.length > 0 || sale.pendingCard !== null) return 'paymentStarted';
  return sale.lines.length > 1 ? 'hasGoods' : null;
}

/** What can become of pumped fuel, other than being paid at the till that authorized it. */
export class UnpaidFills {
  private unsubscribe: Cancel | null = null;

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.unsubscribe = this.deps.controller.onHandOver({
      requested: deliveryId => this.letGo(deliveryId, false),
      taken: async deliveryId => void (await this.letGo(deliveryId, true)),
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Resolves with the unpaid sale, or with nothing if the delivery went to the review list. */
  async takeOver(deliveryId: string, options: { override: boolean }): Promise<Sale | undefined> {
    const { db, controller, operators, saleBook } = this.deps;
    operators.require(options.override ? 'supervisor' : 'cashier');
    await controller.claim(deliveryId, options);
    // The write for its `finished` is already in the queue.
    return db.read(async () => saleBook.authorizedAs(deliveryId));
  }

  writeOff(saleId: string, details: Pick<WriteOff, 'kind' | 'plate' | 'note'>): Promise<Sale> {
    const { db, operators, saleBook } = this.deps;
    return db.write(tx => {
      const writeOff = { ...details, approvedBy: actorOf(operators.require('supervisor')) };
      return saleBook.save(tx, reducePayment(saleBook.require(saleId), { type: 'writtenOff', writeOff }));
    });
  }

  /** Moves an unpaid fill to the review list, which frees its pump. */
  park(saleId: string): Promise<void> {
    const { db, operators, saleBook, reviews } = this.deps;
    return db.write(async tx => {
      operators.require();
      const sale = saleBook.require(saleId);
      const line = fuelLineOf(sale);
      const tie = tieOf(sale);
      if (tie || !line || !sale.fueling) refuse(tie ?? 'notUnpaidFill');
      const { authorizationId: id, pumpNo, nozzleNo, authorizedAt: finishedAt } = sale.fueling;
      const typed = {
        id,
        pumpNo,
        nozzleNo,
        finishedAt,
        volume: centilitres(line.quantity),
        amount: lineValue(line),
        unitPrice: line.unitPrice,
      };
      await reviews.raise(tx, { reason: 'parked', delivery: sale.fueling.delivery ?? typed, saleId: null, volumeRecorded: centilitres(0) });
      await saleBook.drop(tx, sale.id);
    });
  }

  /** An unpaid fill from what the pump's display shows, for when the controller is dead. */
  typeIn({ nozzleId, volume, amount }: { nozzleId: string; volume: Centilitres; amount: Cents | null }): Promise<Sale> {
    const { db, operators, saleBook, terms, newId } = this.deps;
    return db.write(async tx => {
      const typedBy = actorOf(operators.require('supervisor'));
      const { pumpNo, nozzleNo } = terms.gradeOn(nozzleId)?.nozzle ?? refuse('gradeUnavailable');
      // What the display shows is then that sale's fuel, which a release records.
      if (saleBook.open.some(sale => sale.state === 'awaitingFuel' && sale.fueling?.pumpNo === pumpNo))
        refuse('pumpBusy', { pump: pumpNo });
      const start = terms.withFuel(terms.newSale(), nozzleId, { mode: 'volume', value: volume });
      const line = { ...(fuelLineOf(start) ?? refuse('gradeUnavailable')), pumpAmount: amount };
      if (pumpDisagrees(line)) refuse('readingDisagrees', { amount: line.amount });
      const fueling = { authorizationId: newId(), pumpNo, nozzleNo, authorizedAt: start.createdAt, delivery: null, typedBy };
      await TypedFuelRepository.add(tx, fueling, volume);
      return saleBook.save(tx, saleForFuel(start, { line, rules: start.rules, fueling }));
    });
  }

  /** A sale that money has touched keeps its fuel even when another till has `taken` it. The server then flags it as paid twice. */
  private letGo(deliveryId: string, taken: boolean): Promise<boolean> {
    const { db, saleBook, nozzleBook } = this.deps;
    return db.write(async tx => {
      const sale = saleBook.authorizedAs(deliveryId);
      if (!sale) return (await nozzleBook.find(tx, deliveryId)) === null;
      const untouched = sale.payments.length === 0 && sale.pendingCard === null && sale.accountUse === null;
      if (taken ? !untouched : tieOf(sale)) return false;
      await saleBook.save(tx, withoutFuel(sale.lines.length > 1 ? sale : { ...sale, customerId: null, customer: null, coupons: [] }));
      await nozzleBook.remove(tx, deliveryId);
      return true;
    });
  }
}
