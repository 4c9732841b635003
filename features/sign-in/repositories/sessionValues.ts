import type { Device, LoginReply } from '@pumpside/domain/api/auth';
import { StoredValue } from '@/shared/database/StoredValue';

export type SignedIn = Pick<LoginReply, 'employee' | 'station' | 'mustChangePassword'>;

/** The token and the device's key are not here but in the secret store. */
export interface StoredSession {
  serverUrl: string | null;
  signedIn: SignedIn | null;
  /** The server still lets the token manage. */
  tokenCanManage: boolean;
  device: Device | null;
  revoked: boolean;
  /** An administrator chose to manage from this device without binding it. */
  officeOnly: boolean;
  /** Binding created the station, and its first-run guide has not been shown yet. */
  guideDue: boolean;
}

export const NO_SESSION: StoredSession = {
  serverUrl: null,
  signedIn: null,
  tokenCanManage: false,
  device: null,
  revoked: false,
  officeOnly: false,
  guideDue: false,
};

export interface WrongPins {
  count: number;
  /** The delay that the last one started has not been sat out. */
  delayed: boolean;
}

export const storedSession = new StoredValue<StoredSession>('session', NO_SESSION);
export const lastOperatorId = new StoredValue<string | null>('session.lastOperator', null);
export const wrongPins = new StoredValue<[employeeId: string, tries: WrongPins][]>('session.wrongPins', []);
