import { CardService } from '@/features/loyalty/services/CardService';
import { LookupService } from '@/features/loyalty/services/LookupService';
import type { WithReceipts } from './receipts';

export interface WithLoyalty extends WithReceipts {
  lookups: LookupService;
  cards: CardService;
}

export function wireLoyalty(deps: WithReceipts): WithLoyalty {
  const lookups = new LookupService(deps);
  return { ...deps, lookups, cards: new CardService({ ...deps, lookups }) };
}
