import type { WithManagement } from './management';

export interface WithReports extends WithManagement {}

export const tables: string[] = [];

export function wire(deps: WithManagement): WithReports {
  return deps;
}
