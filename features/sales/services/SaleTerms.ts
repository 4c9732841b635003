import type { Delivery } from '@pumpside/domain/delivery';
import { saleForFuel } from '@pumpside/domain/sale/fuelEvents';
import { nozzleIdOf, priceAt, type NozzleMapping, type Product } from '@pumpside/domain/catalogue';
import { quantity, type Quantity } from '@pumpside/domain/money';
import { paymentStarted, reduceCart } from '@pumpside/domain/sale/cartEvents';
import { asPreset, newLine, newSale, type FuelOrder } from '@pumpside/domain/sale/draft';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type Sale, type SaleLine } from '@pumpside/domain/sale/sale';
import { actorOf } from '@pumpside/domain/staff';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Core } from '@/shared/platform/Core';

export interface Grade {
  nozzle: NozzleMapping;
  product: Product;
}

/** Gives sales and lines the operator, shift, prices and rules of this moment. */
export class SaleTerms {
  constructor(
    private readonly deps: Pick<Core, 'clock' | 'newId'> & { stationCache: StationCache; operators: OperatorService; shifts: ShiftService }
  ) {}

  newSale(): Sale {
    return newSale({ id: this.deps.newId(), createdAt: this.deps.clock.now(), ...this.seller() });
  }

  line(product: Product, howMuch: Quantity): SaleLine {
    const { newId, stationCache, clock } = this.deps;
    return newLine(newId(), product, howMuch, stationCache.requireStation(), clock.now());
  }

  gradeOn(nozzleId: string): Grade | null {
    const { nozzles, fuels } = this.deps.stationCache.store.getState();
    const nozzle = nozzles.find(({ id }) => id === nozzleId);
    const product = fuels.find(({ id }) => id === nozzle?.productId);
    return nozzle && product ? { nozzle, product } : null;
  }

  withFuel(sale: Sale, nozzleId: string, { mode, value }: FuelOrder): Sale {
    const product = this.gradeOn(nozzleId)?.product;
    if (!product?.active) refuse('gradeUnavailable');
    const line = asPreset({ ...this.line(product, quantity(0)), nozzleId, presetMode: mode, presetValue: value });
    return this.current(reduceCart(sale, { type: 'lineAdded', line }));
  }

  /** An unpaid sale at the pump's own price, or null if its grade is unknown. Without `productId` it is the nozzle's. */
  saleForDelivery(start: Parameters<typeof newSale>[0], delivery: Delivery, productId: string | null = null): Sale | null {
    const { id, pumpNo, nozzleNo, volume, amount, unitPrice } = delivery;
    const { fuels, rules } = this.deps.stationCache.store.getState();
    const nozzleId = nozzleIdOf(pumpNo, nozzleNo);
    const product = fuels.find(fuel => fuel.id === productId) ?? this.gradeOn(nozzleId)?.product;
    if (!product) return null;
    return saleForFuel(start, {
      line: { ...this.line(product, volume), nozzleId, unitPrice, pumpAmount: amount },
      rules,
      fueling: { authorizationId: id, pumpNo, nozzleNo, authorizedAt: start.createdAt, delivery, typedBy: null },
    });
  }

  /** Prices an unpaid sale on today's terms, as far as they are not frozen. */
  current(sale: Sale): Sale {
    const stamped = { ...sale, ...this.seller() };
    if (paymentStarted(sale)) return stamped;
    const { rules, fuels } = this.deps.stationCache.store.getState();
    const at = this.deps.clock.now();
    const fuel = fuels.find(({ id }) => id === fuelLineOf(sale)?.productId);
    return reduceCart(stamped, { type: 'termsRead', rules, at, fuelPrice: (fuel && priceAt(fuel, at)) || null });
  }

  private seller(): Pick<Sale, 'shiftId' | 'operator'> {
    return { operator: actorOf(this.deps.operators.require()), shiftId: this.deps.shifts.requireOpen().id };
  }
}
