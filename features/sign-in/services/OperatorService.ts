import { Refusal } from '@pumpside/domain/refusal';
import { hasRole, type Employee, type Role } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { lastOperatorId } from '../repositories/sessionValues';
import type { PinGuard } from './PinGuard';
import type { SessionService } from './SessionService';
import type { Session } from './SessionState';

export interface AtTheTill {
  /** While the till is locked, whoever was there last. */
  operator: Employee | null;
  locked: boolean;
}

interface ApprovalRequest {
  role: Role;
  answer(approver: Employee | null): void;
}

type Deps = Pick<Core, 'db' | 'log'> & { stationCache: StationCache; session: SessionService; pinGuard: PinGuard };

const isAdmitted = ({ signedIn, carryingOn, revoked }: Session): boolean => (signedIn !== null || carryingOn) && !revoked;
const roleNeeded = (role: Role): Refusal =>
  new Refusal(role === 'admin' ? 'sign-in:refusal.adminNeeded' : 'sign-in:refusal.supervisorNeeded');

/** Who is acting at the till. A PIN decides that and nothing else: it never reaches the server. */
export class OperatorService {
  readonly store = createStore<AtTheTill>(() => ({ operator: null, locked: true }));
  /** The PIN prompt that `withRole` is waiting on. */
  readonly approval = createStore<{ request: ApprovalRequest | null }>(() => ({ request: null }));
  private approver: Employee | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    const id = await this.deps.db.read(reader => lastOperatorId.get(reader));
    this.store.setState({
      operator: this.activeEmployee(id) ?? this.activeEmployee(this.deps.session.store.getState().signedIn?.employee.id),
    });
  }

  start(): void {
    const { stationCache, session } = this.deps;
    this.subscriptions = [
      stationCache.store.subscribe(() => this.followStaff()),
      session.store.subscribe((now, before) => this.followSession(now, before)),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
  }

  /** The operator, or inside `withRole` the approver if only they have the role. */
  require(role: Role = 'cashier'): Employee {
    const { operator, locked } = this.store.getState();
    if (this.deps.session.store.getState().revoked) throw new Refusal('sign-in:refusal.deviceRevoked');
    if (locked || !operator) throw new Refusal('sign-in:refusal.locked');
    const actor = [operator, this.activeEmployee(this.approver?.id)].find(employee => employee && hasRole(employee.role, role));
    if (!actor) throw roleNeeded(role);
    return actor;
  }

  /** Unlocks the till, or hands it to another operator. */
  async unlock(employeeId: string, pin: string): Promise<void> {
    const { session, pinGuard, db, log } = this.deps;
    await pinGuard.check(this.requireActive(employeeId), pin);
    const state = session.store.getState();
    if (!isAdmitted(state)) throw new Refusal(state.revoked ? 'sign-in:refusal.deviceRevoked' : 'common:refusal.signedOut');
    if (employeeId !== state.signedIn?.employee.id) session.stepDown();
    this.store.setState({ operator: this.requireActive(employeeId), locked: false });
    // This only preselects a name after a restart, so the cashier does not wait for it.
    db.write(tx => lastOperatorId.set(tx, employeeId)).catch((error: unknown) => log.warn('The last operator was not stored', error));
  }

  lock(): void {
    this.approver = null;
    this.approval.getState().request?.answer(null);
    this.store.setState({ locked: true });
    this.deps.session.stepDown();
  }

  /** Runs `work` at once if the operator has the role. Otherwise someone who has it approves by PIN in place, for this work only. */
  async withRole<Result>(role: Role, work: () => Promise<Result>): Promise<Result> {
    if (hasRole(this.require().role, role)) return work();
    this.approval.getState().request?.answer(null);
    const approver = await new Promise<Employee | null>(resolve => {
      const answer = (employee: Employee | null): void => {
        this.approval.setState({ request: null });
        resolve(employee);
      };
      this.approval.setState({ request: { role, answer } });
    });
    if (!approver) throw roleNeeded(role);
    this.approver = approver;
    try {
      return await work();
    } finally {
      this.approver = null;
    }
  }

  async approve(employeeId: string, pin: string): Promise<void> {
    const { request } = this.approval.getState();
    if (!request) return;
    const approver = this.requireActive(employeeId);
    if (!hasRole(approver.role, request.role)) throw roleNeeded(request.role);
    await this.deps.pinGuard.check(approver, pin);
    request.answer(approver);
  }

  private activeEmployee(id: string | null | undefined): Employee | null {
    return this.deps.stationCache.store.getState().employees.find(employee => employee.id === id && employee.active) ?? null;
  }

  private requireActive(id: string): Employee {
    const employee = this.activeEmployee(id);
    if (!employee) throw new Refusal('sign-in:refusal.deactivated');
    return employee;
  }

  /** A pull may change the operator's role or deactivate them. */
  private followStaff(): void {
    const before = this.store.getState().operator;
    const operator = this.activeEmployee(before?.id);
    if (operator === before) return;
    if (!operator) this.lock();
    this.store.setState({ operator });
  }

  private followSession(now: Session, before: Session): void {
    if (isAdmitted(before) && !isAdmitted(now)) this.lock();
    if (now.signedIn && now.signedIn !== before.signedIn && this.store.getState().locked)
      this.store.setState({ operator: this.activeEmployee(now.signedIn.employee.id) });
  }
}
