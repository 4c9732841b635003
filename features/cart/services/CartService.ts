import type { Customer, Product } from '@pumpside/domain/catalogue';
import { pieces } from '@pumpside/domain/money';
import type { Coupon } from '@pumpside/domain/promotions';
import { completed } from '@pumpside/domain/sale/balance';
import { reduceCart, type CartEvent } from '@pumpside/domain/sale/cartEvents';
import { isBlank, type FuelOrder } from '@pumpside/domain/sale/draft';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { createStore } from 'zustand/vanilla';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { SpendingGuard } from '@/features/sales/services/SpendingGuard';
import type { Core } from '@/shared/platform/Core';

export interface CartView {
  /** The draft, or the unpaid fill that was opened from its pump. Null when the cart is empty. */
  sale: Sale | null;
  /** The draft that waits while an unpaid fill is open. */
  waiting: Sale | null;
}

/** The sale that the cashier is working on. */
export class CartService {
  readonly store = createStore<CartView>(() => ({ sale: null, waiting: null }));
  private openedId: string | null = null;

  constructor(private readonly deps: Pick<Core, 'db' | 'clock'> & { saleBook: SaleBook; terms: SaleTerms; guard: SpendingGuard }) {}

  start(): void {
    this.deps.saleBook.store.subscribe(() => this.show());
    this.show();
  }

  /** Goods that come back from a pump make a second draft, which waits until the one on the screen is done. */
  get draft(): Sale | undefined {
    const { sale, waiting } = this.store.getState();
    const drafts = this.deps.saleBook.open.filter(({ state }) => state === 'draft');
    return drafts.find(({ id }) => id === (waiting ?? sale)?.id) ?? drafts[0];
  }

  addProduct(product: Product): Promise<Sale> {
    return this.edit(sale => {
      if (!product.active || product.kind !== 'goods') refuse('notOnSale');
      return reduceCart(sale, { type: 'lineAdded', line: this.deps.terms.line(product, pieces(1)) });
    });
  }

  /** Puts a preset in the draft, in place of any fuel that it has. */
  addFuel(nozzleId: string, order: Exclude<FuelOrder, { mode: 'fill' }>): Promise<Sale> {
    this.closeFill();
    return this.edit(() => this.quoteFuel(nozzleId, order));
  }

  /** The draft as `addFuel` would make it. Nothing is stored. */
  quoteFuel(nozzleId: string, order: FuelOrder): Sale {
    const { terms } = this.deps;
    const sale = this.draft ?? terms.newSale();
    const lineId = fuelLineOf(sale)?.id;
    return terms.withFuel(lineId ? reduceCart(sale, { type: 'lineRemoved', lineId }) : sale, nozzleId, order);
  }

  /** Give it the customer as `CachedBalances` reads them. */
  attachCustomer(customer: Customer): Promise<Sale> {
    return this.edit(sale =>
      reduceCart(sale, {
        type: 'customerAttached',
        customer: { ...customer, pointsBalance: this.deps.guard.spendablePoints(customer, sale.id) },
      })
    );
  }

  addCoupon(coupon: Coupon): Promise<Sale> {
    const { guard, terms, clock } = this.deps;
    return this.edit(sale => {
      const usedAt = guard.couponOnAnotherSale(coupon.code, sale.id) ? clock.now() : coupon.usedAt;
      return reduceCart(terms.current(sale), { type: 'couponAdded', coupon: { ...coupon, usedAt } });
    });
  }

  change(event: Exclude<CartEvent, { type: 'lineAdded' | 'customerAttached' | 'couponAdded' | 'termsRead' }>): Promise<Sale> {
    return this.edit(sale => reduceCart(sale, event));
  }

  /** Empties the draft. One whose card payment was refunded is kept as a record of that. */
  clear(): Promise<Sale> {
    this.closeFill();
    return this.commit(sale => {
      const events: CartEvent[] = [
        { type: 'customerDetached' },
        ...sale.lines.map(({ id }): CartEvent => ({ type: 'lineRemoved', lineId: id })),
        ...sale.coupons.map(({ code }): CartEvent => ({ type: 'couponRemoved', code })),
      ];
      return completed(this.deps.terms.current(events.reduce(reduceCart, sale)));
    });
  }

  /** Brings an unpaid fill from its pump into the cart. */
  openFill(saleId: string): void {
    this.openedId = saleId;
    this.show();
  }

  closeFill(): void {
    this.openedId = null;
    this.show();
  }

  /** Moves the waiting draft's goods, customer and coupons into the open fill. */
  takeInDraft(): Promise<Sale> {
    const { db, saleBook, terms } = this.deps;
    return db.write(async tx => {
      const { draft, fill } = this;
      if (!draft || !fill) refuse('cartEmpty');
      if (draft.payments.length > 0 || draft.pendingCard !== null) refuse('paymentStarted');
      const events = draft.lines.map((line): CartEvent => ({ type: 'lineAdded', line }));
      if (draft.customerId !== null && draft.customer) {
        events.push({ type: 'customerAttached', customer: { ...draft.customer, id: draft.customerId, blocked: false } });
      }
      const merged = events.reduce(reduceCart, fill);
      const coupons = draft.coupons.filter(({ code }) => !merged.coupons.some(coupon => coupon.code === code));
      await saleBook.drop(tx, draft.id);
      return saleBook.save(
        tx,
        coupons.reduce((sale, coupon) => reduceCart(sale, { type: 'couponAdded', coupon }), terms.current(merged))
      );
    });
  }

  private get fill(): Sale | undefined {
    return this.deps.saleBook.open.find(sale => sale.id === this.openedId && sale.settlement === 'due');
  }

  private edit(change: (sale: Sale) => Sale): Promise<Sale> {
    return this.commit(sale => this.deps.terms.current(change(sale)));
  }

  /** No money moves on an edit, so it shows while it is being stored, and is taken back if that fails. */
  private async commit(change: (sale: Sale) => Sale): Promise<Sale> {
    const { db, saleBook, terms } = this.deps;
    try {
      return await db.write(tx => {
        const sale = change(this.fill ?? this.draft ?? terms.newSale());
        if (!isBlank(sale)) this.store.setState({ sale });
        return saleBook.save(tx, sale);
      });
    } catch (error) {
      this.show();
      throw error;
    }
  }

  private show(): void {
    const { fill, draft = null } = this;
    const view = { sale: fill ?? draft, waiting: fill ? draft : null };
    const shown = this.store.getState();
    if (view.sale !== shown.sale || view.waiting !== shown.waiting) this.store.setState(view);
  }
}
