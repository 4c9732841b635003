import { MAX_ALLOWED_PRODUCTS } from '@pumpside/domain/api/accounts';
import { listProducts, type ProductName } from '@pumpside/domain/api/products';
import { Refusal } from '@pumpside/domain/refusal';
import { useServer } from '@/features/management/hooks/useServer';
import { useAction, type Action } from '@/shared/hooks/useAction';

/** Reads all the goods that a search finds, past the pages on screen. */
export function useAllMatching(search: string, onFound: (products: ProductName[]) => void): Action {
  const call = useServer();
  return useAction(async () => {
    const found: ProductName[] = [];
    let after: string | undefined;
    do {
      const page = await call(listProducts, { query: { kind: 'goods', search, after, limit: 200 } });
      found.push(...page.items);
      if (found.length > MAX_ALLOWED_PRODUCTS) throw new Refusal('customers:refusal.tooManyProducts', { limit: MAX_ALLOWED_PRODUCTS });
      after = page.next ?? undefined;
    } while (after);
    onFound(found);
  });
}
