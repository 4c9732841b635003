import type { Refund } from '@pumpside/domain/sale/payment';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumOf } from '@pumpside/domain/sale/balance';
import { Button } from '@/shared/components/Button';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { EnterButton } from '@/shared/components/EnterButton';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Column } from '@/shared/components/Stack';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { approvalFormSchema } from '@/shared/forms/approvalForm';
import { MoneyBanner } from '@/shared/components/MoneyBanner';
import { usePayment } from '../hooks/usePayment';

interface Props {
  sale: Sale;
  refund: Refund;
  /** Shows the sale's pump, so that a refund nobody has come for does not keep the next driver waiting. */
  onOpenPump(pumpNo: number): void;
  onClose(): void;
}

export function RefundSheet({ sale, refund, onOpenPump, onClose }: Props): ReactNode {
  const { t } = useTranslation(['payment', 'cart']);
  const format = useFormat();
  const payment = usePayment();
  const { control, handleSubmit } = useZodForm(approvalFormSchema, { code: '' });
  const [leaving, setLeaving] = useState(false);
  const give = useAction((code: string | null) => payment.giveRefund(sale.id, refund.id, code));
  const leave = useAction(() => payment.leaveRefundUnclaimed(sale.id));
  const toCard = refund.method === 'card';
  const confirm = (): unknown => (toCard ? handleSubmit(({ code }) => give.run(code))() : give.run(null));
  const otherWays = sumOf(sale.refunds) - refund.amount;
  const pump = sale.settlement === 'refundDue' ? sale.fueling?.pumpNo : undefined;

  const footer = (
    <>
      <Button grow large variant="outline" label={t('refund.unclaimed')} onPress={() => setLeaving(true)} />
      <EnterButton grow large label={t(toCard ? 'refund.cardDone' : 'refund.cashDone')} busy={give.busy} onPress={confirm} />
    </>
  );
  return (
    <>
      <Sheet title={t('refund.title')} onClose={onClose} footer={footer}>
        <MoneyBanner
          tone="refund"
          icon={toCard ? 'credit-card-refund-outline' : 'cash-refund'}
          label={t(toCard ? 'refund.card' : 'refund.cash')}
          amount={refund.amount}
        />
        {pump !== undefined && (
          <Column gap="xs">
            <KeyValue label={t('refund.pumped', { pump })} value={format.litres(fuelLineOf(sale)?.quantity ?? 0)} />
            <KeyValue label={t('refund.paid')} value={format.amount(sumOf(sale.payments))} />
            <KeyValue label={t('refund.total')} value={format.amount(-sale.total)} />
            {otherWays > 0 && <KeyValue label={t('refund.otherWays')} value={format.amount(-otherWays)} />}
          </Column>
        )}
        {toCard && (
          <TextField
            control={control}
            name="code"
            label={t('card.code')}
            hint={t('card.codeHint')}
            autoFocus
            autoCapitalize="characters"
            onSubmitEditing={confirm}
          />
        )}
        <Notice message={give.error} />
        {pump !== undefined && <Button variant="text" label={t('cart:fill.more', { pump })} onPress={() => onOpenPump(pump)} />}
      </Sheet>
      <ConfirmDialog
        open={leaving}
        title={t('refund.leaveTitle')}
        message={t('refund.leaveHelp')}
        confirmLabel={t('refund.leave')}
        busy={leave.busy}
        error={leave.error}
        onConfirm={leave.run}
        onCancel={() => setLeaving(false)}
      />
    </>
  );
}
