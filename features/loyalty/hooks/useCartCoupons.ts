import { Refusal } from '@pumpside/domain/refusal';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

interface CartCoupons {
  codes: string[];
  add: Action<[code: string]>;
  remove: Action<[code: string]>;
}

export function useCartCoupons(onAdded?: (code: string) => void): CartCoupons {
  const { cart, lookups, api } = useServices();
  const add = useAction(async (code: string) => {
    const coupon = await lookups.coupon(code);
    if (!coupon)
      throw new Refusal(api.connection.getState().online ? 'loyalty:refusal.couponNotFound' : 'loyalty:refusal.couponNotFoundOffline');
    await cart.addCoupon(coupon);
    onAdded?.(coupon.code);
  });
  const remove = useAction((code: string) => {
    add.clearError();
    return cart.change({ type: 'couponRemoved', code });
  });
  const codes = useStore(
    cart.store,
    useShallow(({ sale }) => sale?.coupons.map(({ code }) => code) ?? [])
  );
  return { codes, add, remove };
}
