import { priceReturn, type ReturnPicks } from '@pumpside/domain/counter/returns';
import { reasonSchema } from '@pumpside/domain/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { Action } from '@/shared/hooks/useAction';
import { useUnsavedChanges } from '@/shared/hooks/useUnsavedChanges';
import type { ReturnOrder } from '../repositories/CorrectionRepository';
import type { SaleDetails } from '../services/SaleHistory';
import { RefundPlan } from './RefundPlan';
import { ReturnLinePicker } from './ReturnLinePicker';

const schema = z.object({ reason: reasonSchema });

export function ReturnForm({
  details: { sale, returns, returnable },
  action,
}: {
  details: SaleDetails;
  action: Action<[ReturnOrder]>;
}): ReactNode {
  const { t } = useTranslation('sales');
  const { control, handleSubmit, formState } = useZodForm(schema, { reason: '' });
  const [picks, setPicks] = useState<ReturnPicks>({});
  const priced = Object.values(picks).some(Boolean) ? priceReturn(sale, returns, picks, () => '') : null;
  const discarding = useUnsavedChanges(formState.isDirty || priced !== null);

  const footer = (
    <Button
      grow
      large
      label={t('return.confirm', { amount: priced?.total ?? 0 })}
      busy={action.busy}
      disabledReason={!priced && t('refusal.nothingPicked')}
      onPress={handleSubmit(({ reason }) => action.run({ reason, picks, returnsSeen: returns.length }))}
    />
  );
  return (
    <Page footer={footer}>
      <Notice message={action.error} />
      <Card title={t('return.pick')}>
        {returnable.map(offer => (
          <ReturnLinePicker
            key={offer.line.id}
            {...offer}
            picked={picks[offer.line.id] ?? 0}
            onPick={picked => setPicks({ ...picks, [offer.line.id]: picked })}
          />
        ))}
        <TextField control={control} name="reason" label={t('reason')} />
      </Card>
      {priced && <RefundPlan {...priced} />}
      <DiscardDialog question={discarding} />
    </Page>
  );
}
