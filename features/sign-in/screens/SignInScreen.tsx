import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Heading } from '@/shared/components/Heading';
import { Logo } from '@/shared/components/Logo';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAppNavigation } from '@/shared/navigation/routes';
import { LoginFields } from '../components/LoginFields';
import { signInForm } from '../forms';
import { useSession } from '../hooks/useSession';
import { useServerUrl, useSignIn, useUnsentCount } from '../hooks/useSessionActions';
import { serverAddressSchema } from '../serverAddress';

interface Props {
  /** Other ways in, shown over the form. */
  children?: ReactNode;
}

export function SignInScreen({ children }: Props): ReactNode {
  const { t } = useTranslation(['sign-in', 'staff']);
  const navigation = useAppNavigation();
  const expired = useSession(session => session.expired);
  const unsent = useUnsentCount();
  const signIn = useSignIn();
  const form = useZodForm(signInForm, { serverUrl: useServerUrl(), employeeId: '', password: '' });
  const boundTo = useSession(({ device, serverUrl }) => device && serverUrl);
  const moving = boundTo !== null && (serverAddressSchema.safeParse(form.watch('serverUrl')).data ?? boundTo) !== boundTo;
  const submit = form.handleSubmit(signIn.run);

  const follow = async (route: 'ForgottenPassword' | 'AcceptInvitation'): Promise<void> => {
    if (await form.trigger('serverUrl', { shouldFocus: true }))
      navigation.push(route, { serverUrl: serverAddressSchema.parse(form.getValues('serverUrl')) });
  };

  return (
    <Screen>
      <Page width="dialog" centred>
        <Notice tone="info" message={expired ? t('expired') : unsent > 0 && t('waiting', { count: unsent })} />
        {children}
        <Card>
          <Row gap="md">
            <Logo size={56} />
            <Column gap="none" grow>
              <Heading variant="headline">{t('title')}</Heading>
              <Text variant="small" muted>
                {t('tagline')}
              </Text>
            </Column>
          </Row>
          <TextField
            control={form.control}
            name="serverUrl"
            label={t('serverAddress')}
            inputMode="url"
            autoCapitalize="none"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('employeeId')}
          />
          <LoginFields form={form} onSubmit={submit} />
          {moving && (
            <TextField
              control={form.control}
              name="pin"
              label={t('pinToMove')}
              secret
              inputMode="numeric"
              maxLength={4}
              onSubmitEditing={submit}
            />
          )}
          <Notice message={signIn.error} />
          <Button large label={t('submit')} busy={signIn.busy} onPress={submit} />
        </Card>
        <Row wrap gap="none" justify="center">
          <Button variant="text" label={t('staff:forgotten.link')} onPress={() => follow('ForgottenPassword')} />
          <Button variant="text" label={t('staff:invitation.link')} onPress={() => follow('AcceptInvitation')} />
        </Row>
      </Page>
    </Screen>
  );
}
