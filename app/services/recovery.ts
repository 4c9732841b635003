import { OutboxReview } from '@/features/sync/services/OutboxReview';
import type { WithCounter } from './counter';

export interface WithRecovery extends WithCounter {
  outboxReview: OutboxReview;
}

export const tables: string[] = [];

export function wire(deps: WithCounter): WithRecovery {
  return { ...deps, outboxReview: new OutboxReview(deps) };
}
