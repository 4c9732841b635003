import type { Customer } from '@pumpside/domain/catalogue';
import { cardEnding } from '@pumpside/domain/loyalty/cards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useOnline } from '@/shared/hooks/useOnline';
import { IssuedCardDialog } from '../components/IssuedCardDialog';
import { useCardIssue } from '../hooks/useCardIssue';

export function ReplaceCardButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('loyalty');
  const online = useOnline();
  const { replace, issued, print, dismiss } = useCardIssue();
  // After a lost reply a pull may bring the new code. Trying again must still name the lost one.
  const [lost, setLost] = useState<Customer | null>(null);
  const close = (): void => {
    setLost(null);
    replace.clearError();
  };

  return (
    <>
      <Button
        variant="outline"
        icon="card-account-details-outline"
        label={t('card.replace')}
        disabledReason={!online && t('needsServer')}
        onPress={() => setLost(customer)}
      />
      {lost && (
        <ConfirmDialog
          destructive
          title={t('replace.title')}
          message={t('replace.message', { ending: cardEnding(lost.cardCode) })}
          confirmLabel={t('replace.confirm')}
          busy={replace.busy}
          error={replace.error}
          onConfirm={async () => (await replace.run(lost)) && close()}
          onCancel={close}
        />
      )}
      {issued && <IssuedCardDialog code={issued.cardCode} printError={print.error} onPrint={print.run} onClose={dismiss} />}
    </>
  );
}
