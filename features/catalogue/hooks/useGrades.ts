import type { Page } from '@pumpside/domain/api/endpoint';
import { listProducts, type ManagedProduct } from '@pumpside/domain/api/products';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerData } from '@/features/management/hooks/useServer';

/** Every station's fuel grades. They are shared and no two have one name, so even a chain's fit on a page. */
export const useGrades = (): UseQueryResult<Page<ManagedProduct>> => useServerData(listProducts, { query: { kind: 'fuel', limit: 200 } });
