import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AccountAllowance } from '@/features/sales/services/SpendingGuard';
import { useServices } from '@/shared/hooks/useServices';

/** A fleet's other drivers may be filling up anywhere. */
const REFRESH_MS = 10_000;

export function useAllowance(accountId: string): UseQueryResult<AccountAllowance> {
  const { guard } = useServices();
  return useQuery({
    queryKey: ['allowance', accountId],
    queryFn: () => guard.allowance(accountId),
    gcTime: 0,
    refetchInterval: REFRESH_MS,
  });
}
