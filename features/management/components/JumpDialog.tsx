import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import type { SecondLook } from '../hooks/useSecondLook';

interface Props {
  look: SecondLook;
  /** What the price is for. */
  name: string;
  shown(price: number): string;
  onConfirmed(): unknown;
}

export function JumpDialog({ look: { jump, answer }, name, shown, onConfirmed }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  if (!jump) return null;
  return (
    <ConfirmDialog
      title={t('jump.title')}
      message={t('jump.message', { name, before: shown(jump.before), after: shown(jump.after) })}
      confirmLabel={t('jump.confirm', { price: shown(jump.after) })}
      cancelLabel={t('jump.cancel')}
      onConfirm={() => {
        answer(true);
        onConfirmed();
      }}
      onCancel={() => answer(false)}
    />
  );
}
