import { decimalText, parseCents } from '@pumpside/domain/decimal';
import { cents, type Cents } from '@pumpside/domain/money';
import { likelyCash } from '@pumpside/domain/sale/likelyCash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Button } from '@/shared/components/Button';
import { Heading } from '@/shared/components/Heading';
import { Page } from '@/shared/components/Page';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayout } from '@/shared/hooks/useLayout';
import type { TopUpSteps } from '../hooks/useTopUp';

export function TopUpCash({ amount, steps }: { amount: Cents; steps: TopUpSteps }): ReactNode {
  const { t } = useTranslation(['accounts', 'common', 'payment']);
  const format = useFormat();
  const { short } = useLayout();
  const [typed, setTyped] = useState(decimalText(amount, 2));
  const given = parseCents(typed) ?? cents(0);
  const confirm = (): unknown => steps.payCash(amount, given);
  // The way back lies where Cash was, so that a double tap cannot confirm.
  const footer = (
    <>
      <Button grow large variant="outline" label={t('topUp.changeAmount')} onPress={steps.changeAmount} />
      <Button grow large variant="pay" label={t('common:confirm')} busy={steps.busy} onPress={confirm} />
    </>
  );
  return (
    <Page centred width={short ? 'page' : 'dialog'} footer={footer}>
      <AmountEntry
        label={t('topUp.given')}
        value={typed}
        onChange={text => {
          steps.clearError();
          setTyped(text);
        }}
        onSubmit={confirm}
        quick={[amount, ...likelyCash(amount)].map(value => ({
          label: value === amount ? t('payment:quick.exact') : format.quantity(value),
          value: decimalText(value, 2),
        }))}
        hint={given < amount ? t('refusal.cashShort', { amount }) : t('topUp.change', { amount: given - amount })}
        error={steps.error}
      >
        <Heading align="center">{t('topUp.givenFor', { amount })}</Heading>
      </AmountEntry>
    </Page>
  );
}
