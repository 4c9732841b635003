import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import type { Matches } from '../services/ProductFinder';

/** Shorter than the gap between a typist's keys and longer than a scanner's. */
const DEBOUNCE_MS = 25;

export interface ProductSearch {
  data: Matches | undefined;
  error: unknown;
  refetch(): unknown;
}

/** The last matches stay until the next are in. Searches are answered in order, so an old answer never replaces a newer one. */
export function useProductSearch(text: string): ProductSearch {
  const { productFinder, stationCache } = useServices();
  const productsVersion = useStore(stationCache.productsVersion);
  const [result, setResult] = useState<Omit<ProductSearch, 'refetch'>>({ data: undefined, error: null });

  const search = useMemo(() => {
    const run = (wanted: string): Promise<void> =>
      productFinder.search(wanted).then(
        data => setResult({ data, error: null }),
        (error: unknown) => setResult({ data: undefined, error })
      );
    return debounce(run, DEBOUNCE_MS, { leading: true });
  }, [productFinder]);

  useEffect(() => void search(text), [search, text, productsVersion]);
  useEffect(() => search.cancel, [search]);
  return useMemo(() => ({ ...result, refetch: () => search(text) }), [result, search, text]);
}
