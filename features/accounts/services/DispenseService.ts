import { affordableVolume, dispenseLimit, type DispenseLimit } from '@pumpside/domain/loyalty/dispenseLimit';
import { centilitres, cents, type Centilitres, type Cents } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import type { Vehicle } from '@pumpside/domain/sale/accountShare';
import { refuse } from '@pumpside/domain/sale/refuse';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { FuelingService } from '@/features/forecourt/services/FuelingService';
import type { AccountAllowance } from '@/features/sales/services/SpendingGuard';

export interface DispenseOrder {
  allowance: AccountAllowance;
  nozzleId: string;
  /** Null asks for as much as the account allows. */
  requested: Centilitres | null;
}

export interface DispenseQuote extends DispenseLimit {
  /** What the account pays if all of it is taken. */
  total: Cents;
}

const WHY_NOTHING = {
  affordable: 'notEnoughFunds',
  dailyRemaining: 'dailyLimitReached',
  requested: 'invalidPreset',
  largestPreset: 'invalidPreset',
} as const;

/** Presets a pump to what the account of the cart's customer allows. */
export class DispenseService {
  constructor(private readonly deps: { fueling: FuelingService }) {}

  /** Null while no sale can be made, as once the customer has left the cart. */
  preview(order: DispenseOrder): DispenseQuote | null {
    try {
      return this.quote(order);
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  /** The allowance may be a few seconds old: the hold that comes with the authorization has the last word. */
  async authorize(order: DispenseOrder, vehicle: Vehicle): Promise<Sale> {
    const { volume, setBy } = this.quote(order);
    if (volume === 0) refuse(WHY_NOTHING[setBy]);
    return this.deps.fueling.dispense({ nozzleId: order.nozzleId, volume, account: order.allowance.account, vehicle });
  }

  private quote({ allowance, nozzleId, requested }: DispenseOrder): DispenseQuote {
    const { fueling } = this.deps;
    const affordable = affordableVolume(fueling.quoteDispense(nozzleId, centilitres(1)), allowance.amount);
    const limit = dispenseLimit({ requested, dailyRemaining: allowance.volume, affordable });
    return { ...limit, total: limit.volume > 0 ? fueling.quoteDispense(nozzleId, limit.volume).total : cents(0) };
  }
}
