import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { PasswordForm } from './PasswordSection';
import { StepScreen } from './StepScreen';

export function NewPasswordScreen(): ReactNode {
  const { t } = useTranslation('sign-in');
  return (
    <StepScreen>
      <Card title={t('newPassword.title')}>
        <Text muted>{t('newPassword.why')}</Text>
        <PasswordForm />
      </Card>
    </StepScreen>
  );
}
