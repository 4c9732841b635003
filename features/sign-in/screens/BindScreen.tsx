import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { useSession } from '../hooks/useSession';
import { useUnsentCount } from '../hooks/useSessionActions';
import { BindForm } from './BindForm';
import { StepScreen } from './StepScreen';

export function BindScreen(): ReactNode {
  const { t } = useTranslation('sign-in');
  const revoked = useSession(session => session.revoked);
  const canBind = useSession(({ signedIn, passwordFresh }) => passwordFresh && signedIn?.employee.role === 'admin');
  const unsent = useUnsentCount();
  return (
    <StepScreen>
      <Notice tone="warning" title={t('bind.revokedTitle')} message={revoked && t('bind.revoked')} />
      <Notice tone="info" message={unsent > 0 && t('bind.sending', { count: unsent })} />
      {canBind ? (
        <BindForm />
      ) : (
        <Card>
          <EmptyState icon="link-variant" tone="info" title={t('bind.adminNeeded')} message={t('bind.adminNeededHelp')} />
        </Card>
      )}
    </StepScreen>
  );
}
