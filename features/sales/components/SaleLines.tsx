import { sumBy } from '@pumpside/domain/money';
import { lineNet } from '@pumpside/domain/pricing/lines';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { SaleLine } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Heading } from '@/shared/components/Heading';
import { KeyValue } from '@/shared/components/KeyValue';
import { ListRow } from '@/shared/components/ListRow';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';
import type { SaleDetails } from '../services/SaleHistory';
import { OnPumpBadge, SaleBadges } from './SaleBadges';

/** A sale as it stands now: each line at its price after discounts, with what has come back. */
export function SaleLines({ details: { sale, returns, summary } }: { details: SaleDetails }): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  const format = useFormat();
  const returnedLines = returns.flatMap(({ lines }) => lines);

  const about = (line: SaleLine): string => {
    const inUnits = line.unit === 'litre' ? format.litres : format.quantity;
    const price = line.unit === 'litre' ? format.unitPrice(line.unitPrice) : format.piecePrice(line.unitPrice);
    const returned = sumBy(returnedLines, back => (back.lineId === line.id ? back.quantity : 0));
    const parts = [
      t('receipts:paper.times', { quantity: inUnits(line.quantity), price }),
      line.discount > 0 && t('detail.off', { amount: line.discount }),
      returned > 0 && t('detail.returned', { quantity: inUnits(returned) }),
    ];
    return dotted(...parts);
  };

  return (
    <Card flush testID="sale-lines">
      <Column gap="xs" padding="md">
        <Heading>{sale.receiptNumber ? receiptNumberText(sale.receiptNumber) : t('pump', { pump: sale.fueling?.pumpNo })}</Heading>
        <Text variant="small" muted>
          {dotted(format.dateTime(sale.settledAt ?? sale.createdAt), sale.operator.name)}
        </Text>
        <Row wrap gap="xs">
          {summary ? <SaleBadges {...summary} /> : <OnPumpBadge settlement={sale.settlement} />}
        </Row>
      </Column>
      {sale.lines.map(line => (
        <ListRow key={line.id} title={line.name} subtitle={about(line)} value={format.amount(lineNet(line))} />
      ))}
      <Column gap="xs" padding="md">
        {sale.pointsRedeemed > 0 && <KeyValue label={t('receipts:paper.paidInPoints')} value={format.amount(-sale.pointsRedeemed)} />}
        <KeyValue variant="title" label={t('receipts:paper.total')} value={format.money(sale.total)} />
      </Column>
    </Card>
  );
}
