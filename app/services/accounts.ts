import type { WithSelling } from './selling';

export interface WithAccounts extends WithSelling {}

export const tables: string[] = [];

export function wire(deps: WithSelling): WithAccounts {
  return deps;
}
