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
  const { api, cart, productFinder, lookups } = useServices();
  const edits = useCartEdits();
  const [heldBack, setHeldBack] = useState<Product[]>([]);
  const checked = useRef({ saleId: '', age: 0 });
  const saleInCart = (): string | undefined => cart.store.getState().sale?.id;

  const add = useStableCallback((product: Product) => {
    const ageKnown = checked.current.saleId === saleInCart() ? checked.current.age : 0;
    if (product.active && ageNeededFor([product]) > ageKnown) setHeldBack(others => [...others, product]);
    else void edits.add(product);
    onTaken();
  });

  const takeCode = useStableCallback(async (code: string) => {
    const product = await productFinder.byBarcode(code);
    if (product) return add(product);
    const scannedFor = saleInCart();
    const found = await lookups.cardOrCoupon(code);
    const { online } = api.connection.getState();
    if (!found) throw new Refusal(online ? 'sell:refusal.unknownCode' : 'sell:refusal.unknownOffline', { code: code.slice(0, 40) });
    // A slow answer must not put this customer's card on the next one's sale.
    if (scannedFor && scannedFor !== saleInCart()) throw new Refusal('sell:refusal.answeredLate');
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
