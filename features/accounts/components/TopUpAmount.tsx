import { parseCents } from '@pumpside/domain/decimal';
import { cents, type Cents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { useLayout } from '@/shared/hooks/useLayout';
import type { TopUpSteps } from '../hooks/useTopUp';

const QUICK = ['20', '50', '100', '200'].map(value => ({ label: value, value }));

interface Props {
  balance: Cents;
  typed: string;
  onType(text: string): void;
  steps: TopUpSteps;
  children: ReactNode;
}

export function TopUpAmount({ balance, typed, onType, steps, children }: Props): ReactNode {
  const { t } = useTranslation('accounts');
  const { short } = useLayout();
  const amount = parseCents(typed) ?? cents(0);
  const footer = (
    <>
      <Button grow large icon="cash" label={t('topUp.cash')} onPress={() => steps.chooseCash(amount)} />
      <Button grow large icon="credit-card-outline" label={t('topUp.card')} onPress={() => steps.startCard(amount)} />
    </>
  );
  return (
    <Page centred width={short ? 'page' : 'dialog'} footer={footer}>
      <AmountEntry
        label={t('topUp.amount')}
        value={typed}
        onChange={text => {
          steps.clearError();
          onType(text);
        }}
        quick={QUICK}
        hint={t('topUp.newBalance', { amount: balance + amount })}
        error={steps.error}
      >
        {children}
      </AmountEntry>
    </Page>
  );
}
