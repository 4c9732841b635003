import rateLimit, { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/connect';
import { tooManyRequests } from '../http/errors';
import type { ServerDeps } from '../http/routes';
import { tally } from './attempts';

/** A process adds to the shared count in this many steps, so it can let through a hundredth of the limit too many. */
const STEPS = 100;

function sharedStore(db: Database): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    private window = 0;
    private readonly counts = new Map<string, { own: number; others: number }>();

    incr: FastifyRateLimitStore['incr'] = (key, done, windowMs, max) => {
      this.count(key, windowMs, max).then(current => done(null, { current, ttl: windowMs - (Date.now() % windowMs) }), done);
    };

    child(): this {
      return this;
    }

    private async count(key: string, windowMs: number, max: number): Promise<number> {
      const window = Math.floor(Date.now() / windowMs);
      if (window !== this.window) this.counts.clear();
      this.window = window;

      const counts = this.counts.get(key) ?? { own: 0, others: 0 };
      this.counts.set(key, counts);
      const own = (counts.own += 1);
      const step = Math.ceil(max / STEPS);
      if (own % step === 0 && own + counts.others <= max) {
        const shared = await tally(db, { key: `requests ${window} ${key}`, seconds: windowMs / 1000 }, step);
        counts.others = Math.max(0, shared.count - own);
      }
      return own + counts.others;
    }
  };
}

/** Limits each till, each employee without a till, and each address without either. */
export async function limitRequests(app: FastifyInstance, { db, settings }: ServerDeps): Promise<void> {
  await app.register(rateLimit, {
    store: sharedStore(db),
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: ({ caller, ip }) => (caller ? `caller ${caller.device?.id ?? caller.employee.id}` : ip),
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / 1000)),
  });
}
