import type { Product } from '@pumpside/domain/catalogue';
import { ageNeededFor, latestBirthDay } from '@pumpside/domain/sale/ageCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { useFormat } from '@/shared/hooks/useFormat';

interface Props {
  products: readonly Product[];
  /** The date at the station. */
  today: string;
  onConfirm(): void;
  onCancel(): void;
}

export function AgePrompt({ products, today, ...answers }: Props): ReactNode {
  const { t } = useTranslation('products');
  const format = useFormat();
  const age = ageNeededFor(products);
  return (
    <ConfirmDialog
      title={t('age.title', { age })}
      message={products.map(({ name }) => name).join('\n')}
      confirmLabel={t('age.confirm')}
      cancelLabel={t('age.refuse')}
      {...answers}
    >
      <Notice
        tone="warning"
        icon="card-account-details-outline"
        message={t('age.bornBy', { day: format.day(latestBirthDay(today, age)) })}
      />
    </ConfirmDialog>
  );
}
