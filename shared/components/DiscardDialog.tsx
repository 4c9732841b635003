import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscardQuestion } from '@/shared/hooks/useUnsavedChanges';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ question }: { question: DiscardQuestion }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      open={question.open}
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => question.answer(true)}
      onCancel={() => question.answer(false)}
    />
  );
}
