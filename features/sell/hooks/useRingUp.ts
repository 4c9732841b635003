import type { Product } from '@pumpside/domain/catalogue';
import { Refusal } from '@pumpside/domain/refusal';
import { ageNeededFor } from '@pumpside/domain/sale/ageCheck';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartEdits } from '@/features/cart/hooks/useCart';
import { showToast } from '@/shared/hooks/toast';
import { useServices } from '@/shared/hooks/useServices';
import { useStableCallback } from '@/shared/hooks/useStableCallback';

export interface RingUp {
  add(product: Product): void;
  /** Sends a code to its product, card or coupon. Rejects with the reason if it is none of them, or is refused. */
  takeCode(code: string): Promise<void>;
  /** Goods held back until the cashier has checked the customer's age, which is asked once in a sale. */
  heldBack: Product[];
  answerAge(oldEnough: boolean): void;
}

/** The ways into the cart. `onTaken` is called whenever one of them has led somewhere. */
export function useRingUp(onTaken: () => void): RingUp {
  const { t } = useTranslation('sell');
  const { cart, productFinder, lookups } = useServices();
  const edits = useCartEdits();
  const [heldBack, setHeldBack] = useState<Product[]>([]);
  const checked = useRef({ saleId: '', age: 0 });

  const add = useStableCallback((product: Product) => {
    const ageKnown = checked.current.saleId === cart.store.getState().sale?.id ? checked.current.age : 0;
    if (product.active && ageNeededFor([product]) > ageKnown) setHeldBack(others => [...others, product]);
    else void edits.add(product);
    onTaken();
  });

  const takeCode = useStableCallback(async (code: string) => {
    const product = await productFinder.byBarcode(code);
    if (product) return add(product);
    const found = await lookups.cardOrCoupon(code);
    if (!found) throw new Refusal('sell:refusal.unknownCode', { code: code.slice(0, 40) });
    if ('card' in found) await cart.attachCustomer(found.card.customer);
    else await cart.addCoupon(found.coupon).then(() => showToast(t('couponAdded', { code: found.coupon.code })));
    onTaken();
  });

  async function answerAge(oldEnough: boolean): Promise<void> {
    setHeldBack([]);
    for (const product of oldEnough ? heldBack : []) {
      const sale = await edits.add(product);
      if (sale) checked.current = { saleId: sale.id, age: ageNeededFor(heldBack) };
    }
  }

  return { add, takeCode, heldBack, answerAge };
}
