import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/connect';
import type { Settings } from '../settings';

export interface ServerDeps {
  db: Database;
  settings: Settings;
}

/** A feature's routes. Each one declares `config.access`. */
export type Routes = FastifyPluginAsyncZod<ServerDeps>;
