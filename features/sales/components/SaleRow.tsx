import type { Sale } from '@pumpside/domain/sale/sale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import type { SaleSummary } from '../repositories/SaleHistoryRepository';
import { OnPumpBadge, SaleBadges } from './SaleBadges';

interface Props {
  /** A settled sale's summary, or a sale that is still on its pump. */
  sale: SaleSummary | Sale;
  selected: boolean;
  onOpen(saleId: string): void;
}

export const SaleRow = memo(function SaleRow({ sale, selected, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  const format = useFormat();
  const styles = useStyles();
  const settled = 'syncState' in sale;
  const [name, lineCount] = settled ? [sale.firstLine, sale.lineCount] : [sale.lines[0]?.name, sale.lines.length];
  const method = sale.payMethod && sale.payMethod !== 'points' && t(`receipts:method.${sale.payMethod}`);
  // Until an account's fill ends, its total is only the most that it may take.
  const priced = settled || sale.state !== 'awaitingFuel' || sale.payments.length > 0;
  const facts = settled ? [sale.receiptNumber, format.time(sale.settledAt), method] : [t('pump', { pump: sale.fueling?.pumpNo }), method];

  return (
    <Touchable testID="sale-row" aria-current={selected} onPress={() => onOpen(sale.id)} style={[styles.row, selected && styles.selected]}>
      <Row>
        <Text grow numberOfLines={1}>
          {lineCount > 1 ? t('list.andMore', { name, count: lineCount - 1 }) : (name ?? t('list.noFuel'))}
        </Text>
        {priced && (
          <Text variant="strong" muted={sale.state === 'voided'} style={sale.state === 'voided' && styles.struck}>
            {format.amount(sale.total)}
          </Text>
        )}
      </Row>
      <Row wrap gap="xs" justify="flex-end">
        <Text variant="caption" muted style={styles.facts}>
          {dotted(...facts)}
        </Text>
        <Row wrap gap="xs" justify="flex-end" style={styles.badges}>
          {settled ? <SaleBadges {...sale} /> : <OnPumpBadge settlement={sale.settlement} />}
        </Row>
      </Row>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    outlineOffset: -3,
  },
  selected: { backgroundColor: tones.info.soft },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1 },
}));
