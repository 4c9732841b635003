import { listProducts, productNameSchema, type ProductName } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/features/management/components/PagedList';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Button } from '@/shared/components/Button';
import { Choices } from '@/shared/components/Choices';
import { Labelled } from '@/shared/components/Labelled';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useField, type FieldProps } from '@/shared/forms/useField';
import { useGrades } from '../hooks/useGrades';

interface Options {
  label: string;
  /** What choosing no product means. Without it, one must be chosen. */
  anyLabel?: string;
  fuelOnly?: boolean;
}

/** One of this station's products, or null. The grades are at hand, and goods are searched for. */
export function ProductField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  anyLabel,
  fuelOnly,
}: FieldProps<Values, Output> & Options): ReactNode {
  const { t } = useTranslation('catalogue');
  const { field, error } = useField({ control, name });
  const [searching, setSearching] = useState(false);
  const chosen: ProductName | null = field.value;
  const grades = useGrades().data?.items.filter(({ active }) => active) ?? [];
  const atHand = chosen && !grades.some(({ id }) => id === chosen.id) ? [...grades, chosen] : grades;
  const choose = (product: ProductName | undefined): void => {
    setSearching(false);
    field.onChange(product ? productNameSchema.parse(product) : null);
  };
  return (
    <Labelled label={label} error={error}>
      <Choices
        layout="wrap"
        label={label}
        options={[...(anyLabel ? [{ value: '', label: anyLabel }] : []), ...atHand.map(({ id, name }) => ({ value: id, label: name }))]}
        value={chosen?.id ?? ''}
        onChange={value => choose(atHand.find(({ id }) => id === value))}
      />
      {!fuelOnly && (
        <Button
          variant="text"
          icon="magnify"
          label={t('picker.goods')}
          onPress={() => setSearching(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {searching && <GoodsPicker onChoose={choose} onClose={() => setSearching(false)} />}
    </Labelled>
  );
}

function GoodsPicker({ onChoose, onClose }: { onChoose(product: ProductName): void; onClose(): void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const list = usePagedList(listProducts, { query: { kind: 'goods', range: 'onSale' } });
  return (
    <Sheet title={t('picker.goods')} scroll={false} onClose={onClose}>
      <PagedList
        list={list}
        searchLabel={t('products.search')}
        empty={{ icon: 'package-variant-closed', title: t('products.empty.onSale') }}
        renderItem={item => <ListRow title={item.name} subtitle={item.barcode} onPress={() => onChoose(item)} />}
      />
    </Sheet>
  );
}
