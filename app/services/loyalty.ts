import type { WithReceipts } from './receipts';

export interface WithLoyalty extends WithReceipts {}

export const tables: string[] = [];

export function wire(deps: WithReceipts): WithLoyalty {
  return deps;
}
