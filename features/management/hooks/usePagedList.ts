import type { Endpoint, InputOf, Page } from '@pumpside/domain/api/endpoint';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useServices } from '@/shared/hooks/useServices';
import { FRESH, SERVER_DATA } from './useServer';

const TYPING_PAUSE_MS = 150;

export interface Paged<Item> {
  /** Undefined until the first page is in. */
  data: Item[] | undefined;
  error: unknown;
  fetching: boolean;
  refetch(): unknown;
  loadMore(): void;
  search: string;
  setSearch(text: string): void;
}

/** A list that the server pages and searches. `input.query` holds its other filters. */
export function usePagedList<Route extends Endpoint, Item>(
  route: Route & { reply: z.ZodType<Page<Item>> },
  input: InputOf<Route> & { query: object }
): Paged<Item> {
  const { management } = useServices();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const searchSoon = useMemo(() => debounce(setSearch, TYPING_PAUSE_MS), []);
  useEffect(() => searchSoon.cancel, [searchSoon]);

  const { data, error, isFetching, hasNextPage, fetchNextPage, isFetchNextPageError, refetch } = useInfiniteQuery({
    ...FRESH,
    queryKey: [SERVER_DATA, route.path, input, search],
    queryFn: ({ pageParam: after }) =>
      management.call<Route>(route, { ...input, query: { ...input.query, search: search || undefined, after } }) as Promise<Page<Item>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
  });

  return {
    data: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    error,
    fetching: isFetching || typed.trim() !== search,
    refetch: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
    loadMore: () => void (hasNextPage && !isFetching && !error && fetchNextPage()),
    search: typed,
    setSearch(text) {
      setTyped(text);
      searchSoon(text.trim());
    },
  };
}
