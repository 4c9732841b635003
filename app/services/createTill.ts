import type { FuelController } from '@/features/controller/services/FuelController';
import { ApiClient } from '@/shared/api/ApiClient';
import { Database } from '@/shared/database/Database';
import { storedValueTable } from '@/shared/database/StoredValue';
import type { Core, Lifecycle } from '@/shared/platform/Core';
import type { Platform } from '@/shared/platform/Platform';
import * as accounts from './accounts';
import * as controller from './controller';
import * as counter from './counter';
import * as loyalty from './loyalty';
import * as management from './management';
import * as products from './products';
import * as receipts from './receipts';
import * as recovery from './recovery';
import * as reports from './reports';
import * as selling from './selling';
import * as session from './session';
import * as sync from './sync';

export interface Till extends reports.WithReports {
  /** Ends background work and closes the database. */
  shutDown(): Promise<void>;
}

declare module '@/shared/hooks/useServices' {
  interface Services extends Till {}
}

const GROUPS = [sync, session, controller, products, receipts, loyalty, selling, accounts, counter, recovery, management, reports];

/** One script for each version of the till's database. A released script never changes. */
const MIGRATIONS = [[storedValueTable, ...GROUPS.flatMap(group => group.tables)].join(';')];

/** Builds and starts the whole till, less its screens. Each group of services can use those wired before it. */
export async function createTill({ sqlite, http, ...platform }: Platform & { controller?: FuelController }): Promise<Till> {
  const core: Core = { ...platform, db: new Database(sqlite), api: new ApiClient(http, platform.clock) };
  await core.db.migrate(MIGRATIONS);

  const base = products.wire(controller.wire(session.wire(sync.wire(core))));
  const trading = counter.wire(accounts.wire(selling.wire(loyalty.wire(receipts.wire(base)))));
  const services = reports.wire(management.wire(recovery.wire(trading)));

  const lifecycles = Object.entries(services).flatMap(([name, service]) => (name in core ? [] : [service as Lifecycle]));
  for (const service of lifecycles) await service.load?.();
  for (const service of lifecycles) service.start?.();

  return {
    ...services,
    shutDown() {
      for (const service of lifecycles) service.stop?.();
      return core.db.close();
    },
  };
}
