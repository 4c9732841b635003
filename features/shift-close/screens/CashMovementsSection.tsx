import { cashMovementSchema, type CashMovement } from '@pumpside/domain/counter/shift';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintFailureNotice } from '@/features/receipts/screens/PrintFailureNotice';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';
import { typedDecimal } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';
import { useAppNavigation } from '@/shared/navigation/routes';
import { useCashMovements, useShiftTopUps } from '../hooks/useCashMovements';

const schema = cashMovementSchema.pick({ kind: true, reason: true }).extend({ amount: typedDecimal(2, cashMovementSchema.shape.amount) });

const ICONS = { safeDrop: 'safe-square-outline', paidIn: 'tray-arrow-down', paidOut: 'tray-arrow-up' } as const;

function MovementRow({ movement: { id, saleId, kind, amount, reason, operator, at } }: { movement: CashMovement }): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <ListRow
      chevron
      testID="cash-movement"
      icon={ICONS[kind]}
      title={reason}
      subtitle={dotted(t(`title.${kind}`), format.time(at), operator.name)}
      value={format.amount(kind === 'paidIn' ? amount : -amount)}
      onPress={() => navigation.navigate('Receipt', { subjectId: saleId ?? id })}
    />
  );
}

function TopUpsCard(): ReactNode {
  const { t } = useTranslation(['shift-close', 'receipts']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const topUps = useShiftTopUps();
  if (topUps.length === 0) return null;
  return (
    <Card flush title={t('report.topUps')}>
      {topUps.map(({ id, receiptNumber, method, amount, operator, at }) => (
        <ListRow
          key={id}
          chevron
          icon="wallet-plus-outline"
          title={receiptNumberText(receiptNumber)}
          subtitle={dotted(t(`receipts:method.${method}`), format.time(at), operator.name)}
          value={format.amount(amount)}
          onPress={() => navigation.navigate('Receipt', { subjectId: id })}
        />
      ))}
    </Card>
  );
}

export function CashMovementsSection(): ReactNode {
  const { t } = useTranslation(['shift-close', 'receipts']);
  const { query, record } = useCashMovements();
  const { control, handleSubmit, reset, watch } = useZodForm(schema, { kind: 'safeDrop', amount: '', reason: '' });
  const submit = handleSubmit(async order => {
    if (!(await record.run(order))) return;
    reset();
    showToast(t(`cash.${order.kind}Done`, { amount: order.amount }));
  });

  return (
    <Page>
      <PrintFailureNotice />
      <Card>
        <ChoiceField
          control={control}
          name="kind"
          label={t('cash.kind')}
          hint={t(`cash.${watch('kind')}Hint`)}
          options={schema.shape.kind.options.map(kind => ({ value: kind, label: t(`receipts:title.${kind}`) }))}
        />
        <DecimalField control={control} name="amount" label={t('cash.amount')} />
        <TextField control={control} name="reason" label={t('receipts:paper.reason')} onSubmitEditing={() => submit()} />
        <Notice message={record.error} />
        <Button label={t('cash.record')} busy={record.busy} onPress={submit} />
      </Card>
      <Card flush title={t('reports.thisShift')}>
        <Loaded query={query}>
          {movements =>
            movements.length === 0 ? (
              <EmptyState icon="cash-register" title={t('cash.none')} />
            ) : (
              movements.map(movement => <MovementRow key={movement.id} movement={movement} />)
            )
          }
        </Loaded>
      </Card>
      <TopUpsCard />
    </Page>
  );
}
