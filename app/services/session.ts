import type { WithSync } from './sync';

export interface WithSession extends WithSync {}

export const tables: string[] = [];

export function wire(deps: WithSync): WithSession {
  return deps;
}
