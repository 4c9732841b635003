import type { ReviewItem } from '@pumpside/domain/forecourt/review';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { ExplainDialog } from '../components/ExplainDialog';
import { useReviews } from '../hooks/useReviews';

/** Fills that nobody owns, and figures that disagree. */
export function ReviewSheet({ onDone }: { onDone(sale?: Sale): void }): ReactNode {
  const { t } = useTranslation('forecourt');
  const format = useFormat();
  const reviews = useReviews();
  const [explaining, setExplaining] = useState<Pick<ReviewItem, 'id' | 'volumeRecorded'> | null>(null);
  const ringUp = useAction((itemId: string) => reviews.ringUp(itemId).then(onDone));
  const stopExplaining = (): void => setExplaining(null);

  return (
    <>
      <Sheet title={t('review.title')} onClose={() => onDone()}>
        <Notice message={ringUp.error} />
        {reviews.open.length === 0 && <EmptyState icon="check-all" tone="success" title={t('review.none')} />}
        {reviews.open.map(({ id, reason, delivery, volumeRecorded }) => (
          <Card key={id} gap="sm">
            <KeyValue variant="strong" label={t('pump', { pump: delivery.pumpNo })} value={format.money(delivery.amount)} />
            <KeyValue label={format.dateTime(delivery.finishedAt)} value={t('tile.litresAt', delivery)} />
            <Text variant="small">{t(`review.reason.${reason}`, { recorded: volumeRecorded })}</Text>
            <Row>
              <Button grow variant="outline" label={t('review.explain')} onPress={() => setExplaining({ id, volumeRecorded })} />
              {volumeRecorded === 0 && <Button grow label={t('ringUp')} onPress={() => ringUp.run(id)} />}
            </Row>
          </Card>
        ))}
      </Sheet>
      {explaining !== null && (
        <ExplainDialog
          volumeRecorded={explaining.volumeRecorded}
          onSubmit={(note, volumeSold) => reviews.explain(explaining.id, note, volumeSold).then(stopExplaining)}
          onCancel={stopExplaining}
        />
      )}
    </>
  );
}
