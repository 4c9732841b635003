import type { Customer } from '@pumpside/domain/catalogue';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

export const useAttachedCustomerId = (): string | null => useStore(useServices().cart.store, ({ sale }) => sale?.customerId ?? null);

export function useAttachCustomer(): Action<[customer: Customer, then: () => void]> {
  const { cart } = useServices();
  return useAction(async (customer, then) => {
    await cart.attachCustomer(customer);
    then();
  });
}
