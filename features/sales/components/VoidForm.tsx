import { reasonSchema } from '@pumpside/domain/fields';
import { netPaid, planRefunds } from '@pumpside/domain/sale/balance';
import { fuelLineOf } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { Action } from '@/shared/hooks/useAction';
import { useUnsavedChanges } from '@/shared/hooks/useUnsavedChanges';
import type { VoidOrder } from '../repositories/CorrectionRepository';
import type { SaleDetails } from '../services/SaleHistory';
import { RefundPlan } from './RefundPlan';
import { SaleLines } from './SaleLines';

const fuelSchema = z.enum(['ringUp', 'writeOff']);
const schema = z.object({ reason: reasonSchema, fuel: fuelSchema });

export function VoidForm({ details, action }: { details: SaleDetails; action: Action<[VoidOrder]> }): ReactNode {
  const { t } = useTranslation('sales');
  const { control, handleSubmit, watch, formState } = useZodForm(schema, { reason: '', fuel: 'ringUp' });
  const discarding = useUnsavedChanges(formState.isDirty);
  const { sale, voidObstacle } = details;
  const fuel = fuelLineOf(sale);
  const submit = handleSubmit(order => action.run(order));
  const obstacle = voidObstacle && t(`refusal.${voidObstacle}`);

  return (
    <Page
      footer={
        <Button grow large variant="danger" label={t('void.confirm')} busy={action.busy} disabledReason={obstacle} onPress={submit} />
      }
    >
      <Notice message={action.error} />
      <Card>
        <TextField control={control} name="reason" label={t('reason')} hint={t('void.reasonHint')} />
        {fuel && (
          <ChoiceField
            control={control}
            name="fuel"
            label={t('void.fuel', { volume: fuel.quantity })}
            options={fuelSchema.options.map(value => ({ value, label: t(`void.${value}`) }))}
            hint={t(`void.${watch('fuel')}Hint`, { pump: sale.fueling?.pumpNo })}
          />
        )}
      </Card>
      <RefundPlan
        refunds={planRefunds(sale, netPaid(sale), () => '')}
        pointsRestored={sale.pointsRedeemed}
        pointsTakenBack={sale.pointsEarned}
      />
      <SaleLines details={details} />
      <DiscardDialog question={discarding} />
    </Page>
  );
}
