import { hasRole, type Employee, type Role } from '@pumpside/domain/staff';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import { useSession } from './useSession';

/** Who is using the app: the till's operator, or on an unbound device whoever is signed in. */
export function useOperator(): Employee | null {
  const operator = useStore(useServices().operators.store, till => till.operator);
  const unbound = useSession(({ device, signedIn }) => (device ? null : (signedIn?.employee ?? null)));
  return unbound ?? operator;
}

export function useHasRole(role: Role): boolean {
  const operator = useOperator();
  return operator !== null && hasRole(operator.role, role);
}

/** Whether the device's token is the user's own, and they typed the password since they last left it. */
export function usePasswordFresh(): boolean {
  const operator = useOperator();
  return useSession(({ passwordFresh, signedIn }) => passwordFresh && signedIn?.employee.id === operator?.id);
}

/** An unbound device has no lock. */
export function useLock(): (() => void) | undefined {
  const { operators } = useServices();
  return useSession(({ device }) => device !== null) ? () => operators.lock() : undefined;
}

export function useLocked(): boolean {
  const bound = useSession(({ device }) => device !== null);
  return useStore(useServices().operators.store, till => till.locked) && bound;
}
