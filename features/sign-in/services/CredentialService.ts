import { Refusal } from '@pumpside/domain/refusal';
import type { SyncService } from '@/features/sync/services/SyncService';
import { ApiError } from '@/shared/api/errors';
import type { OperatorService } from './OperatorService';
import type { PinGuard } from './PinGuard';
import type { PasswordChange, PinChoice, SessionService } from './SessionService';

/** The password and PIN of whoever is using the device, who need not be the one whose token it holds. */
export class CredentialService {
  constructor(private readonly deps: { session: SessionService; operators: OperatorService; pinGuard: PinGuard; sync: SyncService }) {}

  /** Makes the device's token the user's own, with every right that their role has. */
  async confirmPassword(password: string): Promise<void> {
    const { session, operators } = this.deps;
    const { serverUrl, device, signedIn } = session.store.getState();
    const user = device ? operators.require() : signedIn?.employee;
    if (!user || serverUrl === null) throw new Refusal('common:refusal.signedOut');
    await session.signIn({ serverUrl, employeeId: user.id, password }).catch((error: unknown) => {
      throw error instanceof ApiError && error.status === 401 ? new Refusal('sign-in:refusal.wrongPassword') : error;
    });
    const { operator, locked } = operators.store.getState();
    if (device && (locked || operator?.id !== user.id)) session.stepDown();
  }

  async changePassword(change: PasswordChange): Promise<void> {
    const { session } = this.deps;
    if (!session.store.getState().signedIn?.mustChangePassword) await this.confirmPassword(change.currentPassword);
    await session.changePassword(change);
    this.syncSoon();
  }

  /** Sets the PIN of whoever has just signed in, and unlocks the till for them. */
  async choosePin(choice: PinChoice): Promise<void> {
    await this.deps.operators.unlock(await this.setPin(choice), choice.pin);
  }

  async changePin(change: Required<PinChoice>): Promise<void> {
    await this.confirmPassword(change.password);
    await this.setPin(change);
  }

  private async setPin(change: PinChoice): Promise<string> {
    const { id } = await this.deps.session.choosePin(change);
    this.deps.pinGuard.forgive(id);
    this.syncSoon();
    return id;
  }

  /** A round that began earlier may have been refused for the old password, or may bring the old PIN back. */
  private syncSoon(): void {
    this.deps.sync.syncNow().catch(() => undefined);
  }
}
