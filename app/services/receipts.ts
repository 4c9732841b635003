import type { WithProducts } from './products';

export interface WithReceipts extends WithProducts {}

export const tables: string[] = [];

export function wire(deps: WithProducts): WithReceipts {
  return deps;
}
