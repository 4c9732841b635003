import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { useHandOut } from '../hooks/usePrinting';
import type { StoredReceipt } from '../repositories/ReceiptRepository';

export function HandOutButtons({ stored }: { stored: StoredReceipt | null | undefined }): ReactNode {
  const { t } = useTranslation('receipts');
  const { print, share, atPrinter } = useHandOut(stored);
  return (
    <>
      <Button grow variant="outline" icon="printer-outline" label={t('print')} busy={print.busy || atPrinter} onPress={print.run} />
      <Button grow variant="outline" icon="share-variant-outline" label={t('share')} busy={share.busy} onPress={share.run} />
    </>
  );
}
