import {
  bindReplySchema,
  doneSchema,
  type changePasswordSchema,
  type choosePinSchema,
  loginReplySchema,
  type BindRequest,
  type Device,
} from '@pumpside/domain/api/auth';
import type { Station } from '@pumpside/domain/catalogue';
import { Refusal } from '@pumpside/domain/refusal';
import { employeeSchema, type Employee } from '@pumpside/domain/staff';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Access } from '@/shared/api/ApiClient';
import { wentUnanswered } from '@/shared/api/errors';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import type { SignedIn } from '../repositories/sessionValues';
import { serverAddressSchema } from '../serverAddress';
import { Errand } from './Errand';
import type { PinGuard } from './PinGuard';
import { SessionState, type Session } from './SessionState';

export interface SignInRequest {
  serverUrl: string;
  employeeId: string;
  password: string;
  /** Only for moving a bound till to another address. */
  pin?: string;
}

export type PasswordChange = z.infer<typeof changePasswordSchema>;
export type PinChoice = z.infer<typeof choosePinSchema>;

/** Who is signed in to the server, and which station's till this device is. */
export class SessionService {
  readonly store: StoreApi<Session>;
  private readonly state: SessionState;
  private readonly steppingDown: Errand;

  constructor(
    private readonly deps: Pick<Core, 'db' | 'api' | 'secrets' | 'clock' | 'log'> & { stationCache: StationCache; pinGuard: PinGuard }
  ) {
    this.state = new SessionState(deps);
    this.store = this.state.store;
    this.steppingDown = new Errand(deps, () => this.stepTokenDown());
  }

  async load(): Promise<void> {
    await this.state.load();
  }

  start(): void {
    this.deps.api.events.on('unauthorized', this.onUnauthorized).on('deviceRevoked', this.onRevoked);
    this.steppingDown.begin();
  }

  stop(): void {
    this.deps.api.events.off('unauthorized', this.onUnauthorized).off('deviceRevoked', this.onRevoked);
    this.steppingDown.abandon();
  }

  /** A revoked device still has its identity, so that fuel already flowing is recorded. `operators.require` is what stops it selling. */
  requireDevice(): Device {
    const { device } = this.store.getState();
    if (!device) throw new Refusal('common:refusal.notBound');
    return device;
  }

  async signIn({ serverUrl: address, employeeId, password, pin }: SignInRequest): Promise<void> {
    const { api, stationCache } = this.deps;
    const { data: serverUrl } = serverAddressSchema.safeParse(address);
    if (!serverUrl) throw new Refusal('sign-in:invalid.https');

    const anonymous = { serverUrl, token: null, deviceKey: null };
    const body = { employeeId: employeeId.trim().toLowerCase(), password };
    await this.checkMove(serverUrl, body.employeeId, pin);
    const { token, employee, station, mustChangePassword } = await api.request(
      { method: 'POST', path: '/auth/login', body, reply: loginReplySchema },
      anonymous
    );

    const own = this.store.getState().device && stationCache.requireStation();
    if (own && employee.stationId !== own.id) {
      this.retire({ ...anonymous, token });
      throw new Refusal('sign-in:refusal.otherStation', { station: own.name });
    }
    const replaced = api.access.getState();
    await this.state.save(
      { serverUrl, signedIn: { employee, station, mustChangePassword }, tokenCanManage: true },
      { secrets: { token }, passing: { passwordFresh: true, expired: false, carryingOn: false }, also: tx => this.cache(tx, employee) }
    );
    this.retire(replaced);
  }

  /** The shift, open sales and the outbox stay as they are for whoever signs in next. */
  async signOut(): Promise<void> {
    const access = this.deps.api.access.getState();
    await this.endSignIn(false);
    this.retire(access);
  }

  /** A revoked till sends its old key along, so the server revives the same device and its queue keeps its owner. */
  async bind(body: BindRequest): Promise<void> {
    const { api, stationCache } = this.deps;
    const signedIn = this.requireSignedIn();
    const { station, device, deviceKey } = await api.request({ method: 'POST', path: '/stations/bind', body, reply: bindReplySchema });
    const employee = { ...signedIn.employee, stationId: station.id };
    await this.state.save(
      { device, revoked: false, officeOnly: false, guideDue: signedIn.station === null, signedIn: { ...signedIn, employee, station } },
      { secrets: { deviceKey }, also: tx => stationCache.remember(tx, { station, employee }) }
    );
  }

  setOfficeOnly(officeOnly: boolean): Promise<void> {
    return this.state.save({ officeOnly });
  }

  setCarryingOn(carryingOn: boolean): void {
    this.store.setState({ carryingOn });
  }

  /** An unbound device never pulls, so it would go on showing money and dates as they were at sign-in. */
  noteStationChanged(changes: Partial<Station>): Promise<void> {
    const signedIn = this.requireSignedIn();
    return this.state.save({ signedIn: { ...signedIn, station: signedIn.station && { ...signedIn.station, ...changes } } });
  }

  noteGuideShown(): Promise<void> {
    return this.state.withdraw({ guideDue: false });
  }

  async changePassword(body: PasswordChange): Promise<void> {
    await this.deps.api.request({ method: 'POST', path: '/auth/password', body, reply: doneSchema });
    await this.state.save({ signedIn: { ...this.requireSignedIn(), mustChangePassword: false } });
  }

  /** Sets the PIN of whoever is signed in. Replacing one needs their password. */
  async choosePin(body: PinChoice): Promise<Employee> {
    const employee = await this.deps.api.request({ method: 'POST', path: '/auth/pin', body, reply: employeeSchema });
    await this.state.save({ signedIn: { ...this.requireSignedIn(), employee } }, { also: tx => this.cache(tx, employee) });
    return employee;
  }

  /** From now on managing needs the password again, here and, as soon as it can be told, on the server. */
  stepDown(): void {
    if (!this.store.getState().passwordFresh) return;
    this.store.setState({ passwordFresh: false });
    this.steppingDown.begin();
  }

  /** A bound till gives its key and its sales to its server, and believes what that says about staff. So the new one cannot vouch for itself. */
  private async checkMove(to: string, employeeId: string, pin: string | undefined): Promise<void> {
    const { stationCache, pinGuard } = this.deps;
    const { device, serverUrl } = this.store.getState();
    if (!device || to === serverUrl) return;
    const admin = stationCache.store.getState().employees.find(({ id, role, active }) => id === employeeId && role === 'admin' && active);
    if (!admin || !pin) throw new Refusal('sign-in:refusal.otherServer', { address: serverUrl ?? '' });
    await pinGuard.check(admin, pin);
  }

  private async stepTokenDown(): Promise<void> {
    const { api } = this.deps;
    const isDue = ({ tokenCanManage, passwordFresh }: Session): boolean => tokenCanManage && !passwordFresh;
    if (!isDue(this.store.getState())) return;
    const { token } = api.access.getState();
    await api.request({ method: 'POST', path: '/auth/step-down', body: {}, reply: doneSchema }).catch((error: unknown) => {
      if (wentUnanswered(error)) throw error;
      // A token that the server will not demote must not stay on the till.
      if (token === api.access.getState().token) return this.signOut();
    });
    if (token === api.access.getState().token) await this.state.withdraw({ tokenCanManage: false });
  }

  private requireSignedIn(): SignedIn {
    const { signedIn } = this.store.getState();
    if (!signedIn) throw new Refusal('common:refusal.signedOut');
    return signedIn;
  }

  private async cache(tx: Transaction, employee: Employee): Promise<void> {
    if (this.store.getState().device) await this.deps.stationCache.remember(tx, { employee });
  }

  /** If the server cannot be told, the token expires there by itself, and nobody holds it meanwhile. */
  private retire(access: Access): void {
    if (access.token !== null)
      this.deps.api.request({ method: 'POST', path: '/auth/logout', body: {}, reply: doneSchema }, access).catch(() => undefined);
  }

  private endSignIn(expired: boolean): Promise<void> {
    return this.state.withdraw(
      { signedIn: null, tokenCanManage: false, officeOnly: false },
      { passwordFresh: false, carryingOn: false, expired }
    );
  }

  private readonly onUnauthorized = (): void => void this.endSignIn(true);

  private readonly onRevoked = (): void => {
    const { device, revoked } = this.store.getState();
    if (device && !revoked) void this.state.withdraw({ revoked: true });
  };
}
