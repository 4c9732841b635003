import { parseDecimal } from '@pumpside/domain/decimal';
import { pieces, quantity, type Quantity } from '@pumpside/domain/money';
import type { SaleLine } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';

interface Props {
  line: SaleLine;
  onSet(howMuch: Quantity): void;
  onClose(): void;
}

export function QuantityDialog({ line, onSet, onClose }: Props): ReactNode {
  const { t } = useTranslation(['cart', 'common']);
  const [text, setText] = useState(String(line.quantity / 100));
  const counted = line.unit === 'piece';
  const typed = parseDecimal(text, counted ? 0 : 2);
  const set = (): void => {
    if (typed !== null) onSet(counted ? pieces(typed) : quantity(typed));
  };
  const footer = (
    <>
      <Button grow variant="dangerOutline" label={t('common:remove')} onPress={() => onSet(quantity(0))} />
      <Button grow label={t('quantity.set')} disabledReason={typed === null && t('quantity.needed')} onPress={set} />
    </>
  );
  return (
    <Dialog title={line.name} onClose={onClose} footer={footer}>
      <AmountEntry label={t('quantity.label')} unit={counted ? 'count' : 'litres'} value={text} onChange={setText} onSubmit={set} />
    </Dialog>
  );
}
