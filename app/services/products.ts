import type { WithController } from './controller';

export interface WithProducts extends WithController {}

export const tables: string[] = [];

export function wire(deps: WithController): WithProducts {
  return deps;
}
