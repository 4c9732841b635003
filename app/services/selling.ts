import { CartService } from '@/features/cart/services/CartService';
import { BridgeReconciler } from '@/features/forecourt/services/BridgeReconciler';
import { FillRecorder } from '@/features/forecourt/services/FillRecorder';
import { FuelingService } from '@/features/forecourt/services/FuelingService';
import { NozzleBook } from '@/features/forecourt/services/NozzleBook';
import { PumpBoard } from '@/features/forecourt/services/PumpBoard';
import { PumpListener } from '@/features/forecourt/services/PumpListener';
import { ReviewList } from '@/features/forecourt/services/ReviewList';
import { StalledFills } from '@/features/forecourt/services/StalledFills';
import { UnpaidFills } from '@/features/forecourt/services/UnpaidFills';
import { PaymentService } from '@/features/payment/services/PaymentService';
import { Holds } from '@/features/sales/services/Holds';
import { SaleBook } from '@/features/sales/services/SaleBook';
import { SaleTerms } from '@/features/sales/services/SaleTerms';
import { SpendingGuard } from '@/features/sales/services/SpendingGuard';
import type { WithLoyalty } from './loyalty';

interface WithCart extends WithLoyalty {
  saleBook: SaleBook;
  terms: SaleTerms;
  holds: Holds;
  guard: SpendingGuard;
  cart: CartService;
}

interface WithPumps extends WithCart {
  nozzleBook: NozzleBook;
  reviews: ReviewList;
  recorder: FillRecorder;
  pumpBoard: PumpBoard;
  fueling: FuelingService;
}

export interface WithSelling extends WithPumps {
  pumpListener: PumpListener;
  reconciler: BridgeReconciler;
  stalledFills: StalledFills;
  unpaidFills: UnpaidFills;
  payment: PaymentService;
}

function wireCart(deps: WithLoyalty): WithCart {
  const base = { ...deps, saleBook: new SaleBook(deps), terms: new SaleTerms(deps) };
  const holds = new Holds(base);
  const guard = new SpendingGuard({ ...base, holds });
  return { ...base, holds, guard, cart: new CartService({ ...base, guard }) };
}

function wirePumps(deps: WithCart): WithPumps {
  const base = { ...deps, nozzleBook: new NozzleBook(deps), reviews: new ReviewList(deps) };
  const pumpBoard = new PumpBoard(base);
  return { ...base, recorder: new FillRecorder(base), pumpBoard, fueling: new FuelingService({ ...base, pumpBoard }) };
}

export function wireSelling(deps: WithLoyalty): WithSelling {
  const base = wirePumps(wireCart(deps));
  const pumpListener = new PumpListener(base);
  return {
    ...base,
    pumpListener,
    reconciler: new BridgeReconciler({ ...base, pumpListener }),
    stalledFills: new StalledFills(base),
    unpaidFills: new UnpaidFills(base),
    payment: new PaymentService(base),
  };
}
