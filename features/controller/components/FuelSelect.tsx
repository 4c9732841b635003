import type { Product } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/shared/components/Select';
import type { MappingEdits, PlannedNozzle } from '../mapping';

const OFF_SALE = '';

export interface MappingProps {
  nozzles: PlannedNozzle[];
  fuels: Product[];
  onEdit(edits: MappingEdits): void;
}

/** Chooses one fuel for one nozzle or for many. Nozzles that are in use keep theirs. */
export function FuelSelect({ nozzles, fuels, onEdit, ...labelled }: MappingProps & { label: string; hint?: string }): ReactNode {
  const { t } = useTranslation('controller');
  const chosen = [...new Set(nozzles.map(({ productId }) => productId ?? OFF_SALE))];
  const free = nozzles.filter(({ locked, changed }) => !locked || changed);
  const options = fuels.filter(({ id, active }) => active || chosen.includes(id)).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Select
      options={[...options, { value: OFF_SALE, label: t('nozzles.offSale') }]}
      value={chosen.length === 1 ? chosen[0] : null}
      placeholder={t('nozzles.mixed')}
      disabled={free.length === 0}
      onChange={productId => onEdit(Object.fromEntries(free.map(({ id }) => [id, productId === OFF_SALE ? null : productId])))}
      {...labelled}
    />
  );
}
