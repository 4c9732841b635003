import type { ManagedProduct } from '@pumpside/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { DecimalField } from '@/shared/forms/DecimalField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import type { ProductEditor, ProductForm } from '../hooks/useProductEditor';

interface Props {
  editor: ProductEditor;
  kind: ManagedProduct['kind'];
  product: ManagedProduct | null;
}

export function ProductFields({ editor: { control, submit }, kind, product }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const field = (name: keyof ProductForm) => ({ control, name, label: t(`field.${name}`), onSubmitEditing: submit });
  const owned = !product?.ownedBy;
  const priced = (product?.price ?? null) !== null;
  return (
    <>
      {!owned && <Notice tone="info" message={t('ownedBy', { station: product.ownedBy })} />}
      {!owned && product.barcode !== null && <KeyValue label={t('field.barcode')} value={product.barcode} />}
      {!owned && product.minimumAge !== null && <KeyValue label={t('field.minimumAge')} value={String(product.minimumAge)} />}
      {owned && <TextField {...field('name')} autoFocus={!product} />}
      {owned && kind === 'fuel' && <TextField {...field('shortName')} hint={t('hint.shortName')} />}
      {!priced && <DecimalField {...field('price')} label={t(`price.${kind}`)} />}
      {/* A scanner ends its code with Enter, which must not save a half-filled form. */}
      {owned && kind === 'goods' && (
        <TextField {...field('barcode')} hint={t('hint.barcode')} autoCapitalize="none" onSubmitEditing={undefined} />
      )}
      <DecimalField {...field('taxRate')} suffix="%" hint={t('hint.taxRate')} />
      {owned && kind === 'goods' && <TextField {...field('minimumAge')} hint={t('hint.minimumAge')} inputMode="numeric" />}
      {priced && <SwitchField control={control} name="active" label={t('field.active')} />}
    </>
  );
}
