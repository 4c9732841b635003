import type { Product } from '@pumpside/domain/catalogue';
import { Refusal } from '@pumpside/domain/refusal';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { showError } from '@/shared/hooks/toast';
import { useServices } from '@/shared/hooks/useServices';
import type { CartService, CartView } from '../services/CartService';

export type CartChange = Parameters<CartService['change']>[0];

export interface CartEdits {
  add(product: Product): Promise<Sale | null>;
  change(event: CartChange): Promise<Sale | null>;
  clear(): Promise<Sale | null>;
  takeInDraft(): Promise<Sale | null>;
  closeFill(): void;
}

export function useCart<Part>(select: (view: CartView) => Part): Part {
  return useStore(useServices().cart.store, select);
}

/** Unlike an action, an edit is never busy: every tap counts. One that is refused says why, and resolves with null. */
export function useCartEdits(): CartEdits {
  const { cart, log } = useServices();
  return useMemo(() => {
    const explain = (error: unknown): null => {
      if (!(error instanceof Refusal)) log.error('A change to the cart failed', error);
      showError(error);
      return null;
    };
    return {
      add: product => cart.addProduct(product).catch(explain),
      change: event => cart.change(event).catch(explain),
      clear: () => cart.clear().catch(explain),
      takeInDraft: () => cart.takeInDraft().catch(explain),
      closeFill: () => cart.closeFill(),
    };
  }, [cart, log]);
}
