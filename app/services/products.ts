import { ProductFinder } from '@/features/products/services/ProductFinder';
import { QuickKeyService } from '@/features/sell/services/QuickKeyService';
import type { WithController } from './controller';

export interface WithProducts extends WithController {
  productFinder: ProductFinder;
  quickKeys: QuickKeyService;
}

export function wireProducts(deps: WithController): WithProducts {
  return { ...deps, productFinder: new ProductFinder(deps), quickKeys: new QuickKeyService(deps) };
}
