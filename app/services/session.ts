import { PreferenceService } from '@/features/settings/services/PreferenceService';
import { OfflineShiftService } from '@/features/shifts/services/OfflineShiftService';
import { ShiftService } from '@/features/shifts/services/ShiftService';
import { CredentialService } from '@/features/sign-in/services/CredentialService';
import { OperatorService } from '@/features/sign-in/services/OperatorService';
import { PinGuard } from '@/features/sign-in/services/PinGuard';
import { SessionService } from '@/features/sign-in/services/SessionService';
import type { WithSync } from './sync';

export interface WithSession extends WithSync {
  session: SessionService;
  pinGuard: PinGuard;
  operators: OperatorService;
  credentials: CredentialService;
  shifts: ShiftService;
  offlineShift: OfflineShiftService;
  preferences: PreferenceService;
}

export function wireSession(base: WithSync): WithSession {
  const pinGuard = new PinGuard(base);
  const signIn = { ...base, session: new SessionService({ ...base, pinGuard }), pinGuard };
  const deps = { ...signIn, operators: new OperatorService(signIn) };
  const shifts = new ShiftService(deps);
  return {
    ...deps,
    credentials: new CredentialService(deps),
    shifts,
    offlineShift: new OfflineShiftService({ ...deps, shifts }),
    preferences: new PreferenceService(deps),
  };
}
