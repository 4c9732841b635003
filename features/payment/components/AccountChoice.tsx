import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { KeyValue } from '@/shared/components/KeyValue';
import { Select } from '@/shared/components/Select';
import { Column } from '@/shared/components/Stack';
import type { TenderForm } from '../hooks/useTender';

/** A fleet with more vehicles gets a list to search. */
const PLATES_IN_A_ROW = 3;

export function AccountChoice({ form: { offers = [], offer, plate, choose } }: { form: TenderForm }): ReactNode {
  const { t } = useTranslation('payment');
  const plates = offer?.account.vehiclePlates.map(value => ({ value, label: value })) ?? [];
  const Plates = plates.length > PLATES_IN_A_ROW ? Select : Choices;
  const accounts = offers.map(({ account, amount, payable, limit, online }) => ({
    value: account.id,
    label: t(`method.${account.type}Account`),
    detail: t(online ? 'account.available' : 'account.availableOffline', { amount: Math.max(0, amount) }),
    disabledReason: payable === 0 && limit && t(`unavailable.${limit}`),
  }));
  const [first, second] = accounts;
  return (
    <>
      {second && (
        <Choices
          label={t('account.label')}
          options={accounts}
          layout={offers.length > 2 ? 'scroll' : 'segments'}
          value={offer?.account.id}
          onChange={accountId => choose({ accountId, typed: null })}
        />
      )}
      <Column gap="none">
        {first && !second && <KeyValue label={first.label} value={first.detail} />}
        {offer?.limit && (
          <KeyValue tone="warning" label={t(`unavailable.${offer.limit}`)} value={t('account.paysPart', { amount: offer.payable })} />
        )}
      </Column>
      {plates.length > 0 && (
        <Plates label={t('account.vehicle')} options={plates} value={plate} onChange={chosen => choose({ plate: chosen })} />
      )}
    </>
  );
}
