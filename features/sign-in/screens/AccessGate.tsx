import type { Role } from '@pumpside/domain/staff';
import { Activity, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/EmptyState';
import { useHasRole, useLock, useLocked, usePasswordFresh } from '../hooks/useOperator';
import { PasswordPrompt } from './PasswordPrompt';

interface Props {
  role: Role;
  needsPassword?: boolean;
  /** Wraps what is shown in place of content that draws its own frame. */
  frame?(content: ReactNode): ReactNode;
  children: ReactNode;
}

export function AccessGate({ role, needsPassword, frame = content => content, children }: Props): ReactNode {
  const { t } = useTranslation('sign-in');
  const locked = useLocked();
  const open = usePasswordFresh() || !needsPassword;
  const lock = useLock();
  const action = lock && { label: t('gate.switch'), onPress: lock };
  if (!useHasRole(role))
    return frame(
      <EmptyState icon="account-key-outline" title={t(role === 'admin' ? 'gate.needsAdmin' : 'gate.needsSupervisor')} action={action} />
    );
  // Content that is only hidden keeps a half-filled form through an idle lock, and runs no query meanwhile.
  return (
    <>
      <Activity mode={open ? 'visible' : 'hidden'}>{children}</Activity>
      {!open && !locked && frame(<PasswordPrompt />)}
    </>
  );
}
