import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { useFormat } from '@/shared/hooks/useFormat';
import type { StoredReceipt } from '../repositories/ReceiptRepository';

interface Props {
  receipts: readonly StoredReceipt[];
  chosenId: number;
  onChoose(id: number): void;
}

export function ReceiptChoices({ receipts, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation('receipts');
  const format = useFormat();
  if (receipts.length < 2) return null;
  const options = receipts.map(({ id, at, receipt }) => ({ value: id, label: receipt.title, detail: format.time(at) }));
  return <Choices label={t('choose')} layout="wrap" options={options} value={chosenId} onChange={onChoose} />;
}
