import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useOnline } from '@/shared/hooks/useOnline';
import { useUnsavedChanges } from '@/shared/hooks/useUnsavedChanges';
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
  const question = useUnsavedChanges(formState.isDirty && !issued);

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
      <DiscardDialog question={question} />
    </Screen>
  );
}
