import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation/routes';
import { useLatestReceipt } from '../hooks/useReceipts';
import type { StoredReceipt } from '../repositories/ReceiptRepository';
import { HandOutButtons } from './HandOutButtons';
import { PrintFailureNotice } from './PrintFailureNotice';
import { LatestReceipt } from './ReceiptPane';

interface HandOutProps {
  stored: StoredReceipt | null | undefined;
  width: 'dialog' | 'page';
  children: ReactNode;
}

/** The last step of a flow, with Print, Share and Done under it. */
export function HandOutPage({ stored, width, children }: HandOutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <>
      <HandOutButtons stored={stored} />
      <Button grow label={t('done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Page width={width} footer={footer}>
      <PrintFailureNotice />
      {children}
    </Page>
  );
}

/** `children` go over the paper. */
export function ReceiptPage({ subjectId, children }: { subjectId: string; children?: ReactNode }): ReactNode {
  return (
    <HandOutPage stored={useLatestReceipt(subjectId).data} width="dialog">
      {children}
      <LatestReceipt subjectId={subjectId} />
    </HandOutPage>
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
