import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/shared/hooks/useServices';
import { useCardQuery } from './useCardQuery';

/** A customer and their accounts as this till knows them. */
export function useCustomerCard(customerId: string | null): UseQueryResult<CustomerCard | null> {
  const { lookups } = useServices();
  return useCardQuery({ queryKey: ['card', customerId], queryFn: customerId === null ? skipToken : () => lookups.cached(customerId) });
}
