import type { WithLoyalty } from './loyalty';

export interface WithSelling extends WithLoyalty {}

export const tables: string[] = [];

export function wire(deps: WithLoyalty): WithSelling {
  return deps;
}
