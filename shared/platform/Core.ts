import type { ApiClient } from '@/shared/api/ApiClient';
import type { Database } from '@/shared/database/Database';
import type { Platform } from './Platform';

/** What every service can ask for. A service's constructor names the part that it needs. */
export interface Core extends Omit<Platform, 'sqlite' | 'http'> {
  db: Database;
  api: ApiClient;
}

/** Steps that a service may have. The till runs each step on all services, in the order in which they were built. */
export interface Lifecycle {
  /** Reads stored state. It runs before the first screen, so it stays small and touches no network. */
  load?(): Promise<void>;
  /** Begins background work. */
  start?(): void;
  stop?(): void;
}
