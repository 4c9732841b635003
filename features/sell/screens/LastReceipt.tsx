import { changeOf, sumOf } from '@pumpside/domain/sale/balance';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePumpTile } from '@/features/forecourt/hooks/usePumps';
import { MoneyBanner } from '@/shared/components/MoneyBanner';
import { LatestReceipt, ReceiptButtons } from '@/features/receipts/screens/ReceiptPane';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Column, Row } from '@/shared/components/Stack';
import type { SellFlow } from '../hooks/useSellFlow';

interface Props {
  sale: Sale;
  flow: SellFlow;
}

function outcomeOf(sale: Sale, t: TFunction<'sell'>): ComponentProps<typeof MoneyBanner> {
  const refunded = sumOf(sale.refunds);
  // A prepayment's change was handed over when it was paid.
  const squared = sale.state === 'completed' && sale.fueling && fuelLineOf(sale)?.presetMode !== 'fill' && refunded > 0;
  if (sale.writeOff) return { tone: 'neutral', icon: 'file-sign', label: t('outcome.writtenOff'), amount: sale.writeOff.amount };
  if (squared)
    return {
      tone: 'neutral',
      icon: 'cash-refund',
      label: t(sale.settlement === 'paid' ? 'outcome.refunded' : 'outcome.unclaimed'),
      amount: refunded,
    };
  const change = changeOf({ payments: sale.payments.slice(-1) });
  if (change > 0) return { tone: 'refund', icon: 'hand-coin-outline', label: t('outcome.change'), amount: change };
  return { tone: 'success', icon: 'check-circle', label: t(sale.settlement ? 'outcome.paid' : 'outcome.prepaid'), amount: sale.total };
}

/** The slip shows before the pump has answered, so a refusal has to reach the cashier here. */
function PumpRefusal({ saleId, pumpNo: pump, flow }: { saleId: string; pumpNo: number; flow: SellFlow }): ReactNode {
  const { t } = useTranslation('sell');
  const tile = usePumpTile(pump);
  const waiting = tile?.sales.some(({ id, state }) => id === saleId && state === 'awaitingFuel');
  if (!waiting || (tile?.live && tile.sale?.id === saleId)) return null;
  return <Notice message={t('pumpRefused', { pump })} action={{ label: t('moveOrCancel'), onPress: () => flow.openPumpSheet(pump) }} />;
}

/** What came of the last sale, over its receipt or prepayment slip. */
export function LastReceipt({ sale, flow }: Props): ReactNode {
  const { t } = useTranslation('sell');
  return (
    <Column gap="sm" testID="last-receipt">
      <MoneyBanner {...outcomeOf(sale, t)} />
      {sale.state === 'awaitingFuel' && sale.fueling && <PumpRefusal saleId={sale.id} pumpNo={sale.fueling.pumpNo} flow={flow} />}
      <Row>
        <ReceiptButtons subjectId={sale.id} />
      </Row>
      <LatestReceipt subjectId={sale.id} />
    </Column>
  );
}

export function NextSaleButton({ flow }: Pick<Props, 'flow'>): ReactNode {
  const { t } = useTranslation('sell');
  return <Button grow large label={t('nextSale')} onPress={flow.close} />;
}
