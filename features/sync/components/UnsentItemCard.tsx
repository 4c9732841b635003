import type { OutboxItem } from '@pumpside/domain/api/outbox';
import type { Cents } from '@pumpside/domain/money';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { MAX_ATTEMPTS } from '../backoff';
import type { UnsentItem } from '../services/OutboxReview';

interface Props {
  unsent: UnsentItem;
  onRetry(): void;
  onAcceptLoss(): void;
  onOpenSale: (() => void) | null;
}

function amountOf({ payload }: OutboxItem): Cents | null {
  if ('total' in payload) return payload.total;
  return 'amount' in payload ? payload.amount : null;
}

export function UnsentItemCard({ unsent, onRetry, onAcceptLoss, onOpenSale }: Props): ReactNode {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { item, state, attempts, lastError, decided } = unsent;
  const failed = state === 'failed';
  const amount = amountOf(item);
  const number = 'receiptNumber' in item.payload && item.payload.receiptNumber ? receiptNumberText(item.payload.receiptNumber) : '';
  const kind = item.entity === 'shift' && item.payload.state === 'closed' ? 'shiftClosed' : item.entity;

  return (
    <Card gap="sm" testID={`sync-item-${state}`}>
      <Row align="flex-start">
        <Column gap="xs" grow>
          <Text variant="strong">{t(`entity.${kind}`, { number })}</Text>
          <Text variant="small" muted>
            {format.dateTime(item.createdAt)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          {amount !== null && <Text variant="strong">{format.money(amount)}</Text>}
          <Badge
            label={t(failed ? 'failed' : 'pending')}
            tone={failed ? 'danger' : 'warning'}
            icon={failed ? 'alert-circle' : 'clock-outline'}
          />
        </Column>
      </Row>
      {lastError !== null && <Text tone="danger">{lastError}</Text>}
      {!failed && attempts > 0 && attempts < MAX_ATTEMPTS && (
        <Text variant="small" muted>
          {t('attempts', { attempts, most: MAX_ATTEMPTS })}
        </Text>
      )}
      {decided && (
        <Text variant="small" muted>
          {t('decided')}
        </Text>
      )}
      {failed && !decided && (
        <Row gap="sm" wrap>
          <Button variant="outline" icon="refresh" label={t('retry')} onPress={onRetry} />
          <Button variant="outline" icon="check" label={t('loss.open')} onPress={onAcceptLoss} />
          {onOpenSale && <Button variant="text" icon="receipt-text-outline" label={t('openSale')} onPress={onOpenSale} />}
        </Row>
      )}
    </Card>
  );
}
