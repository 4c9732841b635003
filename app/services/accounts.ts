import { DispenseService } from '@/features/accounts/services/DispenseService';
import { TopUpService } from '@/features/accounts/services/TopUpService';
import type { WithSelling } from './selling';

export interface WithAccounts extends WithSelling {
  dispense: DispenseService;
  topUps: TopUpService;
}

export function wireAccounts(deps: WithSelling): WithAccounts {
  return { ...deps, dispense: new DispenseService(deps), topUps: new TopUpService(deps) };
}
