import type { Endpoint, InputOf, ReplyOf } from '@pumpside/domain/api/endpoint';
import { keepPreviousData, skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { useCallback, useEffect, useRef } from 'react';
import { ApiError } from '@/shared/api/errors';
import { useServices } from '@/shared/hooks/useServices';

export const SERVER_DATA = 'server';

/** Nothing is kept once its screen closes, since it holds names that a till must not, and a failure shows at once. */
export const FRESH = { staleTime: 0, gcTime: 0, retry: false, networkMode: 'always' } as const;

export type CallServer = <Route extends Endpoint>(route: Route, input: InputOf<Route>) => Promise<ReplyOf<Route>>;

/** Gives a function that calls an endpoint. After a change or a conflict, whatever is on screen is read again before it settles. */
export function useServer(): CallServer {
  const { management } = useServices();
  const queries = useQueryClient();
  return useCallback<CallServer>(
    async (route, input) => {
      if (route.method === 'GET') return management.call(route, input);
      const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: [SERVER_DATA] });
      try {
        const reply = await management.call(route, input);
        management.pullChanges();
        await refresh();
        return reply;
      } catch (error) {
        if (error instanceof ApiError && error.status === 409) await refresh();
        throw error;
      }
    },
    [management, queries]
  );
}

/** Reads an endpoint, or nothing while `input` is null. With `keepPrevious`, the last reply stays until the one for a new input is in. */
export function useServerData<Route extends Endpoint>(
  route: Route,
  input: InputOf<Route> | null,
  { keepPrevious = false }: { keepPrevious?: boolean } = {}
): UseQueryResult<ReplyOf<Route>> {
  const { management } = useServices();
  const queryKey = [SERVER_DATA, route.path, input];
  const shown = useRef<{ queryKey: unknown; data: unknown }>(undefined);
  const query = useQuery({
    ...FRESH,
    queryKey,
    // The lock hides a screen, and the cache then drops its reply. Coming back without one would close a half-filled form.
    initialData: () => (dequal(shown.current?.queryKey, queryKey) ? shown.current?.data : undefined),
    queryFn: input === null ? skipToken : (): Promise<unknown> => management.call(route, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }) as UseQueryResult<ReplyOf<Route>>;
  useEffect(() => {
    if (!query.isPlaceholderData) shown.current = { queryKey, data: query.data };
  });
  return query;
}
