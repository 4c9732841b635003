import { acceptInvitation } from '@pumpside/domain/api/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';
import { CodeForm } from '../components/CodeForm';
import { useCodeRedemption } from '../hooks/useMailedCode';

export function AcceptInvitationScreen({ route }: ScreenProps<'AcceptInvitation'>): ReactNode {
  const { t } = useTranslation('staff');
  const redemption = useCodeRedemption(route.params.serverUrl, acceptInvitation);
  return (
    <Screen title={t('invitation.title')}>
      <Page width="dialog" centred>
        <Card>
          <Text>{t('invitation.help')}</Text>
          <CodeForm redemption={redemption} />
        </Card>
      </Page>
    </Screen>
  );
}
