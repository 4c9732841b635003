import type { Session } from './services/SessionState';

/** `office` is an administrator managing from an unbound device. */
export type Stage = 'signIn' | 'newPassword' | 'bind' | 'newPin' | 'office' | 'till';

/** The first step that still stands between this device and selling. */
export function stageOf({ signedIn, carryingOn, device, revoked, officeOnly }: Session): Stage {
  if (!signedIn) return carryingOn && !revoked ? 'till' : 'signIn';
  if (signedIn.mustChangePassword) return 'newPassword';
  if (!device) return officeOnly ? 'office' : 'bind';
  if (revoked) return 'bind';
  return signedIn.employee.pinHash === null ? 'newPin' : 'till';
}
