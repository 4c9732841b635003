import { healthSchema } from '@pumpside/domain/api/auth';
import { HttpError } from './errors';
import type { Routes } from './routes';

const HEALTHY = { service: 'pumpside', status: 'ok' } as const;

export const healthRoutes: Routes = async (app, { db }) => {
  const probe = { config: { access: 'public', rateLimit: false }, logLevel: 'warn' } as const;

  app.get('/health', { ...probe, schema: { summary: 'The process is up', response: { 200: healthSchema } } }, async () => HEALTHY);

  app.get('/ready', { ...probe, schema: { summary: 'The database answers', response: { 200: healthSchema } } }, async () => {
    await db.$client.query('select 1').catch(() => {
      throw new HttpError(503, 'notReady', 'The database does not answer.');
    });
    return HEALTHY;
  });
};
