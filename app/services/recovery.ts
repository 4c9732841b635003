import type { WithCounter } from './counter';

export interface WithRecovery extends WithCounter {}

export const tables: string[] = [];

export function wire(deps: WithCounter): WithRecovery {
  return deps;
}
