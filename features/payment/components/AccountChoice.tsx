import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { Notice } from '@/shared/components/Notice';
import { Select } from '@/shared/components/Select';
import { useLayout } from '@/shared/hooks/useLayout';
import type { TenderForm } from '../hooks/useTender';

/** A fleet with more vehicles gets a list to search. */
const PLATES_IN_A_ROW = 3;

export function AccountChoice({ form: { offers = [], offer, plate, choose } }: { form: TenderForm }): ReactNode {
  const { t } = useTranslation('payment');
  const { short } = useLayout();
  const plates = offer?.account.vehiclePlates.map(value => ({ value, label: value })) ?? [];
  const Plates = plates.length > PLATES_IN_A_ROW - Number(short) ? Select : Choices;
  return (
    <>
      <Choices
        label={t('account.label')}
        options={offers.map(({ account, amount, payable, limit, online }) => ({
          value: account.id,
          label: t(`method.${account.type}Account`),
          detail: t(online ? 'account.available' : 'account.availableOffline', { amount: Math.max(0, amount) }),
          disabledReason: payable === 0 && limit && t(`unavailable.${limit}`),
        }))}
        layout={offers.length > 2 ? 'scroll' : 'segments'}
        value={offer?.account.id}
        onChange={accountId => choose({ accountId, typed: null })}
      />
      {plates.length > 0 && (
        <Plates label={t('account.vehicle')} options={plates} value={plate} onChange={chosen => choose({ plate: chosen })} />
      )}
      {offer?.limit && (
        <Notice tone="info" title={t(`unavailable.${offer.limit}`)} message={t('account.paysPart', { amount: offer.payable })} />
      )}
    </>
  );
}
