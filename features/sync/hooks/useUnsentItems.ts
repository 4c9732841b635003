import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { UnsentItem } from '../services/OutboxReview';

const PAGE = 50;

interface UnsentItems {
  query: UseQueryResult<UnsentItem[]>;
  showMore(): void;
  shiftOpen: boolean;
  retry: Action<[itemId: string]>;
  acceptLoss: Action<[itemId: string, note: string]>;
}

export function useUnsentItems(): UnsentItems {
  const { outbox, outboxReview, operators, shifts } = useServices();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery({
    queryKey: ['unsent', limit],
    queryFn: () => outboxReview.unsent(limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => outbox.store.subscribe(() => void refetch()), [outbox, refetch]);
  return {
    query,
    shiftOpen: useStore(shifts.store, ({ shift }) => shift !== null),
    showMore: () => query.data?.length === limit && setLimit(limit + PAGE),
    retry: useAction(itemId => operators.withRole('supervisor', () => outboxReview.retry(itemId))),
    acceptLoss: useAction((itemId, note) => operators.withRole('supervisor', () => outboxReview.acceptLoss(itemId, note))),
  };
}
