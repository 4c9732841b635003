import type { WithAccounts } from './accounts';

export interface WithCounter extends WithAccounts {}

export const tables: string[] = [];

export function wire(deps: WithAccounts): WithCounter {
  deps.saleBook.follow((tx, sale, before) => deps.receipts.followSale(tx, sale, before));
  return deps;
}
