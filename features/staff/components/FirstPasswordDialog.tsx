import type { StaffMember } from '@pumpside/domain/api/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Dialog } from '@/shared/components/Dialog';
import { Labelled } from '@/shared/components/Labelled';
import { Text } from '@/shared/components/Text';

export function FirstPasswordDialog({ member, password, onClose }: { member: StaffMember; password: string; onClose(): void }): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in', 'common']);
  return (
    <Dialog title={t('firstPassword.title')} onClose={onClose} footer={<Button grow label={t('common:done')} onPress={onClose} />}>
      <Text>{t('firstPassword.handOver', { name: member.displayName })}</Text>
      <Card>
        <Labelled label={t('sign-in:employeeId')}>
          <Text variant="title" selectable>
            {member.id}
          </Text>
        </Labelled>
        <Labelled label={t('sign-in:password')}>
          <Text variant="title" selectable testID="first-password">
            {password}
          </Text>
        </Labelled>
      </Card>
    </Dialog>
  );
}
