import type { Sale } from '@pumpside/domain/sale/sale';
import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useCallback, useState } from 'react';
import { useServices } from '@/shared/hooks/useServices';
import type { SaleSummary } from '../repositories/SaleHistoryRepository';
import type { SaleDetails } from '../services/SaleHistory';

const PAGE = 100;
const REREAD_MS = 300;

/** Reads again when sales change or sync, and only while the screen shows, so that selling never waits behind a hidden list. */
function useRereading<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const { outbox, saleBook } = useServices();
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      const reread = debounce(() => void refetch(), REREAD_MS, { leading: true, maxWait: REREAD_MS });
      const cancels = [outbox.store.subscribe(reread), saleBook.store.subscribe(reread), reread.cancel];
      void refetch({ cancelRefetch: false });
      return () => cancels.forEach(cancel => cancel());
    }, [outbox, saleBook, refetch])
  );
  return query;
}

export interface ListedSales {
  /** Sales that are on a pump and not yet settled, newest first. */
  onPumps: Sale[];
  settled: SaleSummary[];
}

export function useSaleList(search: string): { query: UseQueryResult<ListedSales>; showMore(): void } {
  const { saleHistory, saleBook } = useServices();
  const [shown, setShown] = useState({ search, limit: PAGE });
  const limit = shown.search === search ? shown.limit : PAGE;
  const query = useRereading(
    useQuery({
      queryKey: ['sales', search, limit],
      queryFn: async () => ({
        settled: await saleHistory.list(search, limit),
        onPumps: search === '' ? saleBook.open.filter(({ fueling }) => fueling).reverse() : [],
      }),
      placeholderData: keepPreviousData,
      gcTime: 0,
    })
  );
  return { query, showMore: () => query.data?.settled.length === limit && setShown({ search, limit: 2 * limit }) };
}

export function useSaleDetails(saleId: string): UseQueryResult<SaleDetails | null> {
  const { saleHistory } = useServices();
  return useRereading(useQuery({ queryKey: ['sale', saleId], queryFn: () => saleHistory.details(saleId), gcTime: 0 }));
}
