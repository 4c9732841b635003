import type { Role } from '@pumpside/domain/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/shared/components/Dialog';
import { StaffPin } from '../components/StaffPin';
import { useApprovalRequest, useApprove } from '../hooks/usePinCheck';

function ApproverPin({ role }: { role: Role }): ReactNode {
  return <StaffPin {...useApprove(role)} />;
}

/** Answers `operators.withRole`. */
export function ApprovalPrompt(): ReactNode {
  const { t } = useTranslation('sign-in');
  const request = useApprovalRequest();
  if (!request) return null;
  return (
    <Dialog title={t(request.role === 'admin' ? 'approval.admin' : 'approval.supervisor')} onClose={request.decline}>
      <ApproverPin role={request.role} />
    </Dialog>
  );
}
