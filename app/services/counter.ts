import type { WithAccounts } from './accounts';

export interface WithCounter extends WithAccounts {}

export const tables: string[] = [];

export function wire(deps: WithAccounts): WithCounter {
  return deps;
}
