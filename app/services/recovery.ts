import { SalePruner } from '@/features/sales/services/SalePruner';
import { OutboxReview } from '@/features/sync/services/OutboxReview';
import type { WithCounter } from './counter';

export interface WithRecovery extends WithCounter {
  outboxReview: OutboxReview;
  salePruner: SalePruner;
}

export const tables: string[] = [];

export function wire(deps: WithCounter): WithRecovery {
  return { ...deps, outboxReview: new OutboxReview(deps), salePruner: new SalePruner(deps) };
}
