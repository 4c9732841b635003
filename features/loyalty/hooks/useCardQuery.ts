import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/shared/hooks/useServices';

/** A query about a customer that runs again after each sale, pull and lookup. Nothing is kept, so no old balance ever shows. */
export function useCardQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const { lookups } = useServices();
  const query = useQuery({ gcTime: 0, ...options });
  const { refetch, isEnabled } = query;
  useEffect(() => (isEnabled ? lookups.watch(() => void refetch()) : undefined), [lookups, isEnabled, refetch]);
  return query;
}
