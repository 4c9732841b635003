import type { StaffMember } from '@pumpside/domain/api/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';

/** Marks an employee who cannot work a till yet, or any more. */
export function StaffBadge({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation('staff');
  if (!member.active) return <Badge label={t('badge.deactivated')} />;
  if (member.invitedUntil) return <Badge tone="info" label={t('badge.invited')} />;
  if (member.password === 'first') return <Badge tone="info" label={t('badge.first')} />;
  return member.password === 'none' && <Badge tone="warning" label={t('badge.none')} />;
}
