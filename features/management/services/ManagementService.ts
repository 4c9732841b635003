import { PATH_PARAMETER, type Endpoint, type InputOf, type ReplyOf } from '@pumpside/domain/api/endpoint';
import type { z } from 'zod';
import type { SyncService } from '@/features/sync/services/SyncService';
import type { Core } from '@/shared/platform/Core';

const SLOW_TIMEOUT_MS = 5 * 60_000;

export class ManagementService {
  constructor(private readonly deps: Pick<Core, 'api'> & { sync: SyncService }) {}

  call<Route extends Endpoint>({ method, path, reply, slow }: Route, input: InputOf<Route>): Promise<ReplyOf<Route>> {
    const { params, query, body } = input as { params?: Record<string, string>; query?: object; body?: unknown };
    return this.deps.api.request({
      method,
      path: path.replace(PATH_PARAMETER, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
      reply: reply as z.ZodType<ReplyOf<Route>>,
      query,
      // Without a body, axios would call a POST a form, which the server does not take.
      body: body ?? (method === 'POST' || method === 'PUT' ? {} : undefined),
      ...(body instanceof ArrayBuffer && { headers: { 'content-type': 'application/octet-stream' } }),
      ...(slow && { slow, timeoutMs: SLOW_TIMEOUT_MS }),
    });
  }

  /** Brings a change to this till without waiting for its next sync. An unbound device has none, and the Sync tab shows a failure. */
  pullChanges(): void {
    this.deps.sync.syncNow().catch(() => undefined);
  }
}
