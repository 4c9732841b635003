import { topUpTable } from '@/features/accounts/repositories/TopUpRepository';
import type { FuelController } from '@/features/controller/services/FuelController';
import { forecourtTables } from '@/features/forecourt/repositories/ForecourtRepository';
import { ManagementService } from '@/features/management/services/ManagementService';
import { receiptTable } from '@/features/receipts/repositories/ReceiptRepository';
import { correctionTable } from '@/features/sales/repositories/CorrectionRepository';
import { holdTable } from '@/features/sales/repositories/HoldRepository';
import { saleTable } from '@/features/sales/repositories/SaleRepository';
import { SalePruner } from '@/features/sales/services/SalePruner';
import { cashMovementTable } from '@/features/shift-close/repositories/CashMovementRepository';
import { shiftTable } from '@/features/shifts/repositories/ShiftRepository';
import { syncTables } from '@/features/sync/repositories/tables';
import { OutboxReview } from '@/features/sync/services/OutboxReview';
import { ApiClient } from '@/shared/api/ApiClient';
import { Database } from '@/shared/database/Database';
import { storedValueTable } from '@/shared/database/StoredValue';
import type { Core, Lifecycle } from '@/shared/platform/Core';
import type { Platform } from '@/shared/platform/Platform';
import { wireAccounts } from './accounts';
import { wireController } from './controller';
import { wireCounter, type WithCounter } from './counter';
import { wireLoyalty } from './loyalty';
import { wireProducts } from './products';
import { wireReceipts } from './receipts';
import { wireSelling } from './selling';
import { wireSession } from './session';
import { wireSync } from './sync';

export interface Till extends WithCounter {
  outboxReview: OutboxReview;
  salePruner: SalePruner;
  management: ManagementService;
  /** Ends background work and closes the database. */
  shutDown(): Promise<void>;
}

declare module '@/shared/hooks/useServices' {
  interface Services extends Till {}
}

const FIRST_TABLES = [
  storedValueTable,
  syncTables,
  shiftTable,
  receiptTable,
  saleTable,
  holdTable,
  forecourtTables,
  topUpTable,
  correctionTable,
  cashMovementTable,
];

/** One script for each version of the till's database. A released script never changes. */
const MIGRATIONS = [FIRST_TABLES.join(';')];

/** Builds and starts the whole till, less its screens. Each group of services can use those wired before it. */
export async function createTill({ sqlite, http, ...platform }: Platform & { controller?: FuelController }): Promise<Till> {
  const core: Core = { ...platform, db: new Database(sqlite), api: new ApiClient(http, platform.clock) };
  const base = wireProducts(wireController(wireSession(wireSync(core))));
  const deps = wireCounter(wireAccounts(wireSelling(wireLoyalty(wireReceipts(base)))));
  const services = {
    ...deps,
    outboxReview: new OutboxReview(deps),
    salePruner: new SalePruner(deps),
    management: new ManagementService(deps),
  };

  const lifecycles = Object.entries(services).flatMap(([name, service]) => (name in core ? [] : [service as Lifecycle]));
  await core.db.migrate(MIGRATIONS);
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
