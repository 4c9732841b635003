import { requestResetCode, resetPassword } from '@pumpside/domain/api/codes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { CodeForm } from '../components/CodeForm';
import { useCodeRedemption, useResetRequest } from '../hooks/useMailedCode';

const schema = requestResetCode.body.pick({ employeeId: true });

export function ForgottenPasswordScreen({ route }: ScreenProps<'ForgottenPassword'>): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const request = useResetRequest(route.params.serverUrl);
  const redemption = useCodeRedemption(route.params.serverUrl, resetPassword);
  const { control, handleSubmit } = useZodForm(schema, { employeeId: '' });
  const [askedFor, setAskedFor] = useState<string | null>(null);
  const ask = handleSubmit(async ({ employeeId }) => {
    redemption.clearError();
    if (await request.run(employeeId)) setAskedFor(employeeId);
  });

  return (
    <Screen title={t('forgotten.title')}>
      <Page width="dialog" centred>
        {askedFor ? (
          <Card>
            <Notice tone="info" icon="email-outline" message={t('forgotten.sent', { id: askedFor })} />
            <CodeForm employeeId={askedFor} redemption={redemption} />
            <Button variant="text" label={t('forgotten.again')} onPress={() => setAskedFor(null)} />
          </Card>
        ) : (
          <Card>
            <Text>{t('forgotten.help')}</Text>
            <TextField
              control={control}
              name="employeeId"
              label={t('sign-in:employeeId')}
              autoCapitalize="none"
              autoComplete="username"
              onSubmitEditing={ask}
            />
            <Notice message={request.error} />
            <Button label={t('forgotten.send')} busy={request.busy} onPress={ask} />
          </Card>
        )}
        <Text variant="small" muted align="center">
          {t('forgotten.noEmail')}
        </Text>
      </Page>
    </Screen>
  );
}
