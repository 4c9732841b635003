import { Refusal } from '@pumpside/domain/refusal';
import { z } from 'zod';
import { Errand } from '@/features/sign-in/services/Errand';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import { COUNTER_TIMEOUT_MS } from '@/shared/api/ApiClient';
import type { Core } from '@/shared/platform/Core';
import type { ShiftService } from './ShiftService';

/** Lets an open shift go on by PIN while nobody is signed in, for as long as there is no server to sign in to. */
export class OfflineShiftService {
  private readonly watching: Errand;

  constructor(private readonly deps: Pick<Core, 'api' | 'clock'> & { session: SessionService; shifts: ShiftService }) {
    this.watching = new Errand(deps, async () => {
      if (!deps.session.store.getState().carryingOn) return;
      await this.probe();
      deps.session.setCarryingOn(false);
    });
  }

  stop(): void {
    this.watching.abandon();
  }

  serverAnswers(): Promise<boolean> {
    return this.probe().then(
      () => true,
      () => false
    );
  }

  async carryOn(): Promise<void> {
    const { session, shifts } = this.deps;
    shifts.requireOpen();
    if (session.store.getState().revoked) throw new Refusal('sign-in:refusal.deviceRevoked');
    if (await this.serverAnswers()) throw new Refusal('shifts:refusal.serverIsBack');
    session.setCarryingOn(true);
    this.watching.begin();
  }

  /** Readiness, not health: a server that is up without its database signs nobody in. */
  private probe(): Promise<unknown> {
    return this.deps.api.request({ method: 'GET', path: '/ready', reply: z.object({ status: z.string() }), timeoutMs: COUNTER_TIMEOUT_MS });
  }
}
