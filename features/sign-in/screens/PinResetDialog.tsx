import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useZodForm } from '@/shared/forms/useZodForm';
import { LoginFields } from '../components/LoginFields';
import { NewPinPad } from '../components/NewPinPad';
import { signInForm } from '../forms';
import { useChoosePin } from '../hooks/useCredentials';
import { useServerUrl, useSignIn } from '../hooks/useSessionActions';

/** The way past the lock for someone who has a password but no PIN, or has forgotten it. */
export function PinResetDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['sign-in', 'common']);
  const signIn = useSignIn();
  const choose = useChoosePin();
  const [password, setPassword] = useState<string | null>(null);
  const form = useZodForm(signInForm, { serverUrl: useServerUrl(), employeeId: '', password: '' });
  const submit = form.handleSubmit(async request => {
    if (await signIn.run(request)) setPassword(request.password);
  });

  return (
    <Dialog
      title={t('pin.new')}
      onClose={onClose}
      footer={password === null && <Button grow label={t('common:continue')} busy={signIn.busy} onPress={submit} />}
    >
      {password === null ? (
        <>
          <Text muted>{t('pin.resetWhy')}</Text>
          <LoginFields form={form} onSubmit={submit} />
          <Notice message={signIn.error} />
        </>
      ) : (
        <NewPinPad onChosen={pin => choose.run({ pin, password })} busy={choose.busy} error={choose.error} />
      )}
    </Dialog>
  );
}
