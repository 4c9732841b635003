import type { ManagedCustomer } from '@pumpside/domain/api/customers';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

export function useCardPrint(customer: ManagedCustomer): Action {
  const { cards } = useServices();
  return useAction(() => cards.print(customer));
}
