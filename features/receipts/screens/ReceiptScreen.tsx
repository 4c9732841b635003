import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation/routes';
import { PrintFailureNotice } from './PrintFailureNotice';
import { LatestReceipt, ReceiptButtons } from './ReceiptPane';

/** The last step of a flow. `children` go over the paper. */
export function ReceiptPage({ subjectId, children }: { subjectId: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <>
      <ReceiptButtons subjectId={subjectId} />
      <Button grow label={t('done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Page width="dialog" footer={footer}>
      <PrintFailureNotice />
      {children}
      <LatestReceipt subjectId={subjectId} />
    </Page>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation('receipts');
  return (
    <Screen title={t('title.sale')}>
      <ReceiptPage subjectId={route.params.subjectId} />
    </Screen>
  );
}
