import { paysFor, placeOf, type Account } from '@pumpside/domain/catalogue';
import { dayIn } from '@pumpside/domain/days';
import { reduceNozzle, startRun } from '@pumpside/domain/forecourt/nozzle';
import { centilitres, type Centilitres } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import { accountUseFor, type Vehicle } from '@pumpside/domain/sale/accountShare';
import { netPaid } from '@pumpside/domain/sale/balance';
import { reduceFuel, withoutFuel } from '@pumpside/domain/sale/fuelEvents';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import type { CartService } from '@/features/cart/services/CartService';
import { ControllerUnreachable, type FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { SpendingGuard } from '@/features/sales/services/SpendingGuard';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import type { NozzleBook } from './NozzleBook';
import type { PumpBoard } from './PumpBoard';

interface Deps extends Pick<Core, 'db' | 'clock' | 'newId'> {
  controller: FuelController;
  saleBook: SaleBook;
  terms: SaleTerms;
  guard: SpendingGuard;
  cart: CartService;
  nozzleBook: NozzleBook;
  pumpBoard: PumpBoard;
}

/** Puts sales on pumps. A sale is stored before its pump is armed. */
export class FuelingService {
  /** The authorizations that are stored or being stored, and whose answer from the controller is still to come. */
  readonly arming = new Set<string>();

  constructor(private readonly deps: Deps) {}

  /** Refuses unless the link is up and the nozzle can take a sale. */
  checkReady(nozzleId: string, productId?: string): void {
    const grade = this.deps.terms.gradeOn(nozzleId);
    if (!grade?.product.active || (productId ?? grade.product.id) !== grade.product.id) refuse('gradeUnavailable');
    const { obstacle, pumpNo } = this.deps.pumpBoard.tile(grade.nozzle.pumpNo);
    if (obstacle === 'unreachable') throw new ControllerUnreachable();
    if (obstacle) refuse(obstacle, { pump: pumpNo });
  }

  /** `withCart` takes the draft's goods, customer and coupons along. Without it the cart is left to the customer at the counter. */
  async fillUp(nozzleId: string, { withCart }: { withCart: boolean }): Promise<Sale> {
    const { cart, terms } = this.deps;
    const draft = withCart ? cart.draft : undefined;
    return this.startUnpaid(draft, terms.withFuel(draft ?? terms.newSale(), nozzleId, { mode: 'fill', value: null }), nozzleId);
  }

  /** The sale that `dispense` would make for the cart's customer. Goods stay in the cart; with none, its coupons come along. */
  quoteDispense(nozzleId: string, volume: Centilitres): Sale {
    const { cart, terms } = this.deps;
    const inCart = cart.store.getState().sale;
    if (!inCart?.customer) refuse('noCustomer');
    const { customerId, customer } = inCart;
    const alone = inCart.state === 'draft' && inCart.lines.length === 0 && inCart.payments.length === 0;
    return terms.withFuel(alone ? inCart : { ...terms.newSale(), customerId, customer }, nozzleId, { mode: 'volume', value: volume });
  }

  /** Arms a nozzle for at most `volume`. The account is charged for what flows, with no further step. */
  async dispense({
    nozzleId,
    volume,
    account,
    vehicle,
  }: {
    nozzleId: string;
    volume: Centilitres;
    account: Account;
    vehicle: Vehicle;
  }): Promise<Sale> {
    const sale = this.quoteDispense(nozzleId, volume);
    if (!paysFor(account, fuelLineOf(sale)?.productId)) refuse('productNotAllowed');
    const accountUse = accountUseFor(sale, account, vehicle, sale.total, dayIn(account.timeZone, this.deps.clock.now()));
    return this.startUnpaid(this.deps.saleBook.find(sale.id), { ...sale, accountUse }, nozzleId);
  }

  /**
   * Stores a sale as waiting on a nozzle, through `commit`, and then arms the pump. If the controller refuses, a paid sale stays on
   * its tile to be moved or cancelled; an unpaid one goes back to the cart and this rejects.
   */
  async putOnPump(sale: Sale, nozzleId: string, commit: (write: (tx: Transaction) => Promise<Sale>) => Promise<Sale>): Promise<Sale> {
    const { saleBook, nozzleBook, clock, newId } = this.deps;
    const authorization = { authorizationId: newId(), ...placeOf(nozzleId), authorizedAt: clock.now() };
    this.arming.add(authorization.authorizationId);
    try {
      const waiting = await commit(async tx => {
        await nozzleBook.save(tx, startRun(authorization));
        return saleBook.save(tx, reduceFuel(sale, { type: 'authorized', authorization, nozzleId }));
      });
      await this.arm(waiting, nozzleId, authorization.authorizationId);
      return waiting;
    } finally {
      this.arming.delete(authorization.authorizationId);
    }
  }

  /** The controller never armed this authorization, and now never will. */
  recordUnarmed(authorizationId: string): Promise<void> {
    const { db, saleBook, nozzleBook } = this.deps;
    return db.write(async tx => {
      const run = nozzleBook.active(authorizationId);
      if (!run) return;
      await nozzleBook.save(tx, reduceNozzle(run, { event: 'closed', volume: centilitres(0) }));
      const sale = saleBook.authorizedAs(authorizationId);
      if (sale?.state !== 'awaitingFuel' || netPaid(sale) > 0) return;
      // A customer alone must not turn up in the cart once the sale now in it is done.
      if (this.deps.cart.draft && sale.lines.length === 1 && sale.payments.length === 0) await saleBook.drop(tx, sale.id);
      else await saleBook.save(tx, withoutFuel(sale));
    });
  }

  private startUnpaid(before: Sale | undefined, sale: Sale, nozzleId: string): Promise<Sale> {
    const { guard, saleBook } = this.deps;
    this.checkReady(nozzleId);
    return this.putOnPump(sale, nozzleId, write =>
      guard.commit(sale, tx => {
        this.checkReady(nozzleId);
        if (saleBook.find(sale.id) !== before) refuse('totalChanged');
        return write(tx);
      })
    );
  }

  private async arm(sale: Sale, nozzleId: string, authorizationId: string): Promise<void> {
    const { productId, presetMode, presetValue, unitPrice } = fuelLineOf(sale) ?? refuse('fuelFinal');
    try {
      // An approved card is stored without any check, and the nozzle may have been remapped while the terminal was busy.
      if (this.deps.terms.gradeOn(nozzleId)?.product.id !== productId) refuse('gradeUnavailable');
      await this.deps.controller.authorize(nozzleId, { authorizationId, mode: presetMode ?? 'fill', value: presetValue, unitPrice });
    } catch (error) {
      // Without a clear no, the pump may be armed. The sale waits, and the next connection finds out.
      if (error instanceof ControllerUnreachable || !(error instanceof Refusal)) return;
      await this.recordUnarmed(authorizationId);
      if (netPaid(sale) === 0) throw error;
    }
  }
}
