import { sumOf } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { showToast } from '@/shared/hooks/toast';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { AccountChoice } from '../components/AccountChoice';
import { MethodChoice } from '../components/MethodChoice';
import { PaymentSummary } from '../components/PaymentSummary';
import { usePayment, usePumpProblem } from '../hooks/usePayment';
import { useTender, type Method, type TenderForm } from '../hooks/useTender';
import { entryWords, methodOptions } from '../tenderWords';

/** Takes one payment after another until the sale is paid. It opens on exact cash. */
export function TenderSheet({ sale, onClose }: { sale: Sale; onClose(): void }): ReactNode {
  const { t } = useTranslation('payment');
  const payment = usePayment();
  const form = useTender(sale);
  const pumpProblem = usePumpProblem(sale);
  const { run, busy, error, clearError } = useAction((work: () => Promise<void>) => work());
  const methods = methodOptions(sale, form, t);
  const { action, ...entry } = entryWords(form, t, useFormat());

  const choose: TenderForm['choose'] = change => {
    clearError();
    form.choose(change);
  };
  const chooseMethod = (method: Method): void => choose({ method, typed: null });

  const take = (): unknown => run(form.take);
  const undo = async (): Promise<void> => {
    const amount = sumOf(sale.payments.filter(({ method }) => method === 'cash'));
    await payment.undoPayments(sale.id);
    if (amount > 0) showToast(t('handBack', { amount }), 'refund');
  };
  const summary = <PaymentSummary sale={sale} onUndo={() => run(undo)} />;

  return (
    <Sheet
      title={t('title')}
      // A payment under way goes through whether or not the sheet is there, and its change must be seen.
      onClose={() => busy || onClose()}
      footer={
        <Button
          grow
          large
          variant="pay"
          testID="confirm-payment"
          label={action}
          disabledReason={!busy && pumpProblem}
          busy={busy}
          onPress={take}
        />
      }
    >
      {form.due === 0 ? (
        <>
          {summary}
          <Notice message={error} />
        </>
      ) : (
        <AmountEntry
          label={t(`entry.${form.method}`)}
          unit={form.method === 'points' ? 'count' : 'money'}
          value={form.text}
          onChange={typed => choose({ typed })}
          onSubmit={take}
          error={error}
          {...entry}
        >
          {summary}
          <MethodChoice label={t('methods')} options={methods} value={form.method} onChange={chooseMethod} />
          {form.method === 'account' && <AccountChoice form={{ ...form, choose }} />}
        </AmountEntry>
      )}
    </Sheet>
  );
}
