import type { Employee } from '@pumpside/domain/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { Notice } from '@/shared/components/Notice';
import { Select } from '@/shared/components/Select';
import { useArrowKeys } from '@/shared/hooks/useArrowKeys';
import { PinPad, type PinPadProps } from './PinPad';

/** More names than this would push the keypad off a phone's screen. */
const MOST_CHIPS = 6;

export interface StaffPinProps extends PinPadProps {
  staff: Employee[];
  employeeId: string | null;
  onPick(employeeId: string): void;
}

/** A name and its PIN. Two employees may have chosen the same PIN, so it cannot name anyone by itself. */
export function StaffPin({ staff, employeeId, onPick, disabled, children, ...pad }: StaffPinProps): ReactNode {
  const { t } = useTranslation('sign-in');
  useArrowKeys(
    'across',
    staff.map(({ id }) => id),
    employeeId ?? '',
    onPick
  );
  if (staff.length === 0) return <Notice tone="warning" message={t('pin.nobody')} />;
  const choice = {
    label: t('pin.who'),
    options: staff.map(({ id, displayName }) => ({ value: id, label: displayName })),
    value: employeeId,
    onChange: onPick,
  };
  return (
    <PinPad {...pad} disabled={disabled || employeeId === null} hint={employeeId === null ? t('pin.chooseName') : undefined}>
      {children}
      {staff.length > MOST_CHIPS ? <Select {...choice} /> : <Choices layout="grid" {...choice} />}
    </PinPad>
  );
}
