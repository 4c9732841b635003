import { hasRole, type Role } from '@pumpside/domain/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '@/shared/hooks/useAction';
import { useNow } from '@/shared/hooks/useNow';
import { useServices } from '@/shared/hooks/useServices';
import type { StaffPinProps } from '../components/StaffPin';
import { useOperator } from './useOperator';

function usePinCheck(role: Role, submit: (employeeId: string, pin: string) => Promise<void>): StaffPinProps {
  const { t } = useTranslation('sign-in');
  const { stationCache, pinGuard } = useServices();
  const staff = useStore(stationCache.store, view => view.employees)
    .filter(employee => employee.active && employee.pinHash !== null && hasRole(employee.role, role))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const operator = useOperator();
  const [picked, setPicked] = useState<string | null>(null);
  const employeeId = staff.find(({ id }) => staff.length === 1 || id === (picked ?? operator?.id))?.id ?? null;

  const check = useAction(submit);
  // A delay shows only once it is stored, so that a restart at the sight of it cannot undo it.
  const wait = employeeId === null || check.busy ? 0 : pinGuard.waitFor(employeeId);
  useNow(wait > 0 ? 500 : null);

  return {
    staff,
    employeeId,
    error: wait > 0 ? t('refusal.pinDelayed', { wait }) : check.error,
    disabled: wait > 0,
    onPick(id) {
      setPicked(id);
      check.clearError();
    },
    async onPin(pin) {
      if (employeeId === null) return;
      await check.run(employeeId, pin);
      if (pinGuard.waitFor(employeeId) > 0) check.clearError();
    },
  };
}

export function useUnlock(): StaffPinProps {
  const { operators } = useServices();
  return usePinCheck('cashier', (id, pin) => operators.unlock(id, pin));
}

export function useApprove(role: Role): StaffPinProps {
  const { operators } = useServices();
  return usePinCheck(role, (id, pin) => operators.approve(id, pin));
}

export function useApprovalRequest(): { role: Role; decline(): void } | null {
  const { request } = useStore(useServices().operators.approval);
  return request && { role: request.role, decline: () => request.answer(null) };
}
