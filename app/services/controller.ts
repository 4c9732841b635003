import type { WithSession } from './session';

export interface WithController extends WithSession {}

export const tables: string[] = [];

export function wire(deps: WithSession): WithController {
  return deps;
}
