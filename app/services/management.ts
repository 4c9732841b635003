import { ManagementService } from '@/features/management/services/ManagementService';
import type { WithRecovery } from './recovery';

export interface WithManagement extends WithRecovery {
  management: ManagementService;
}

export const tables: string[] = [];

export function wire(deps: WithRecovery): WithManagement {
  return { ...deps, management: new ManagementService(deps) };
}
