import type { Activity } from '@pumpside/domain/loyalty/cards';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import { useServices } from '@/shared/hooks/useServices';
import type { IssuedCoupon } from '../services/CardService';
import { useCardQuery } from './useCardQuery';

export function useIssuedCoupons(customerId: string): UseQueryResult<IssuedCoupon[]> {
  const { cards } = useServices();
  return useCardQuery({ queryKey: ['card', customerId, 'coupons'], queryFn: () => cards.coupons(customerId) });
}

/** Every ledger entry raises a revision, so the list is fetched again exactly when it has changed. */
export function useActivity({ customer, accounts }: CustomerCard, online: boolean): UseQueryResult<Activity> {
  const { cards } = useServices();
  return useQuery({
    queryKey: ['card', customer.id, 'activity', [customer, ...accounts].map(({ revision }) => revision)],
    queryFn: () => cards.activity(customer.id),
    enabled: online,
    placeholderData: keepPreviousData,
  });
}
