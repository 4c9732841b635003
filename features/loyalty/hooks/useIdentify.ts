import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/shared/hooks/useServices';

/** Holds the answer to the latest code only, so a slow lookup never shows the customer before. */
export function useIdentify(): UseMutationResult<CustomerCard | null, Error, string> {
  const { lookups } = useServices();
  return useMutation({ mutationFn: code => lookups.customer(code), networkMode: 'always' });
}
