import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { passwordForm } from '../forms';
import { useConfirmPassword } from '../hooks/useCredentials';
import { useOperator } from '../hooks/useOperator';

export function PasswordPrompt(): ReactNode {
  const { t } = useTranslation(['sign-in', 'common']);
  const operator = useOperator();
  const confirm = useConfirmPassword();
  const { control, handleSubmit } = useZodForm(passwordForm, { password: '' });
  const submit = handleSubmit(confirm.run);
  return (
    <Page width="dialog" centred>
      <Card title={t('gate.title')}>
        <Text muted>{t('gate.why', { name: operator?.displayName })}</Text>
        <TextField control={control} name="password" label={t('password')} secret enterKeyHint="go" onSubmitEditing={submit} />
        <Notice message={confirm.error} />
        <Button label={t('common:continue')} busy={confirm.busy} onPress={submit} />
      </Card>
    </Page>
  );
}
