import { healthSchema } from '@pumpside/domain/api/auth';
import { Refusal } from '@pumpside/domain/refusal';
import { Errand } from '@/features/sign-in/services/Errand';
import type { SessionService } from '@/features/sign-in/services/SessionService';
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
    const { api } = this.deps;
    return api.request({ method: 'GET', path: '/ready', reply: healthSchema, timeoutMs: api.counterTimeoutMs });
  }
}
