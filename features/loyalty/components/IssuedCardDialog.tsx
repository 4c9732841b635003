import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { IssuedCard } from './IssuedCard';

interface Props {
  code: string;
  printError: string | null;
  onPrint(): unknown;
  onClose(): void;
}

export function IssuedCardDialog({ code, printError, onPrint, onClose }: Props): ReactNode {
  const { t } = useTranslation(['loyalty', 'common']);
  const footer = (
    <>
      <Button grow variant="outline" icon="printer-outline" label={t('issued.print')} onPress={onPrint} />
      <Button grow label={t('common:done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('issued.title')} onClose={onClose} footer={footer}>
      <IssuedCard code={code} />
      <Notice message={printError} />
    </Dialog>
  );
}
