import { getProduct, listProducts, type ManagedProduct } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useOpenRecord } from '@/features/management/hooks/useOpenRecord';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { useFormat } from '@/shared/hooks/useFormat';
import { ProductFields } from '../components/ProductFields';
import { isPriced } from '../hooks/usePriceChange';
import { useProductEditor } from '../hooks/useProductEditor';
import { priceText } from '../priceText';
import { PriceCard } from './PriceCard';

const RANGES = ['onSale', 'notOnSale'] as const;

export function ProductsSection(): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [range, setRange] = useState<(typeof RANGES)[number]>('onSale');
  const list = usePagedList(listProducts, { query: { kind: 'goods', range } });
  const { current, record, open, openNew, replace } = useOpenRecord(getProduct);
  return (
    <RecordBrowser
      list={list}
      searchLabel={t('products.search')}
      header={
        <>
          <Choices
            label={t('range.label')}
            options={RANGES.map(value => ({ value, label: t(`range.${value}`) }))}
            value={range}
            onChange={setRange}
          />
          <Button icon="plus" label={t('products.add')} onPress={openNew} />
        </>
      }
      empty={{ icon: 'package-variant-closed', title: t(`products.empty.${range}`), message: t(`products.emptyHelp.${range}`) }}
      renderItem={item => (
        <ListRow
          title={item.name}
          subtitle={item.barcode}
          value={item.price === null ? undefined : priceText(format, item, item.price)}
          selected={item.id === current}
          onPress={() => open(item.id)}
        />
      )}
      prompt={t('products.choose')}
      openId={current}
      detail={record && <Loaded query={record}>{product => <ProductPage product={product} onCreated={replace} />}</Loaded>}
      onClose={() => open(null)}
    />
  );
}

function ProductPage({ product, onCreated }: { product: ManagedProduct | null; onCreated(id: string): void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const editor = useProductEditor('goods', product, product ? undefined : onCreated);
  const priced = product && isPriced(product) && product;
  return (
    <EditorPage editor={editor} labels={t('field', { returnObjects: true })}>
      {priced && <PriceCard product={priced} />}
      <Card title={priced ? t('products.details') : (product?.name ?? t('products.new'))}>
        <ProductFields editor={editor} kind="goods" product={product} />
      </Card>
    </EditorPage>
  );
}
