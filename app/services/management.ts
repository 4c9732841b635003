import type { WithRecovery } from './recovery';

export interface WithManagement extends WithRecovery {}

export const tables: string[] = [];

export function wire(deps: WithRecovery): WithManagement {
  return deps;
}
