import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/shared/hooks/useOnline';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ContactFields } from '../components/ContactFields';
import { IssuedCardDialog } from '../components/IssuedCardDialog';
import { BLANK_CONTACT, contactFormSchema } from '../contactForm';
import { useCardIssue } from '../hooks/useCardIssue';

export function EnrollScreen({ navigation }: ScreenProps<'Enroll'>): ReactNode {
  const { t } = useTranslation(['loyalty', 'common']);
  const online = useOnline();
  const { control, handleSubmit, formState } = useZodForm(contactFormSchema, BLANK_CONTACT);
  const { enroll, issued, print } = useCardIssue();
  const submit = handleSubmit(contact => enroll.run(contact));
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(formState.isDirty && !issued, ({ data }) => setLeaving(data.action));

  return (
    <Screen title={t('enroll.title')}>
      <Page footer={<Button grow large label={t('enroll.submit')} busy={enroll.busy} onPress={submit} />}>
        {online ? <Notice message={enroll.error} /> : <Notice tone="warning" icon="cloud-off-outline" message={t('enroll.offline')} />}
        <Card>
          <ContactFields control={control} onSubmit={submit} />
        </Card>
      </Page>
      {issued && (
        <IssuedCardDialog
          code={issued.cardCode}
          printError={print.error}
          onPrint={print.run}
          onClose={() => navigation.replace('CustomerCard', { customerId: issued.id })}
        />
      )}
      {leaving && (
        <ConfirmDialog
          destructive
          title={t('common:discard.title')}
          message={t('common:discard.message')}
          confirmLabel={t('common:discard.confirm')}
          cancelLabel={t('common:discard.cancel')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
