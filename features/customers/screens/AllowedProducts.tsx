import { listProducts, productNameSchema, type ProductName } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '@/features/management/components/Actions';
import { PagedList } from '@/features/management/components/PagedList';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { Labelled } from '@/shared/components/Labelled';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Column, Row } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { space } from '@/shared/theme/tokens';
import { productsText } from '../accountForm';
import { useAllMatching } from '../hooks/useAllMatching';

interface Props {
  grades: ProductName[];
  value: ProductName[];
  onChange(products: ProductName[]): void;
  error: string | undefined;
}

export function AllowedProducts({ grades, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('customers');
  const [choosing, setChoosing] = useState(false);
  const goods = value.filter(({ kind }) => kind === 'goods');
  const allow = (products: ProductName[], allowed: boolean): void => {
    const ids = new Set(products.map(({ id }) => id));
    onChange([...value.filter(({ id }) => !ids.has(id)), ...(allowed ? products.map(product => productNameSchema.parse(product)) : [])]);
  };
  return (
    <Labelled label={t('account.field.allowedProducts')} hint={productsText(goods) || t('account.productsHint')} error={error}>
      <Row wrap>
        {grades.map(grade => {
          const allowed = value.some(({ id }) => id === grade.id);
          const icon = allowed ? 'checkbox-marked' : 'checkbox-blank-outline';
          return <Chip key={grade.id} label={grade.name} icon={icon} selected={allowed} onPress={() => allow([grade], !allowed)} />;
        })}
        <Button
          variant="outline"
          icon="basket-outline"
          label={t('goods.open', { count: goods.length })}
          onPress={() => setChoosing(true)}
        />
      </Row>
      {choosing && <GoodsSheet goods={goods} allow={allow} onClose={() => setChoosing(false)} />}
    </Labelled>
  );
}

interface SheetProps {
  goods: ProductName[];
  allow(products: ProductName[], allowed: boolean): void;
  onClose(): void;
}

/** It lists every station's goods, since the account is good at all of them. */
function GoodsSheet({ goods, allow, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(['customers', 'catalogue', 'common']);
  const list = usePagedList(listProducts, { query: { kind: 'goods' } });
  const allowAll = useAllMatching(list.search, products => allow(products, true));
  return (
    <Sheet
      title={t('goods.open', { count: goods.length })}
      scroll={false}
      onClose={onClose}
      footer={<Button grow label={t('common:done')} onPress={onClose} />}
    >
      <PagedList
        list={list}
        searchLabel={t('catalogue:products.search')}
        header={
          <>
            <Actions
              buttons={[
                list.search !== '' && { label: t('goods.allMatching'), busy: allowAll.busy, onPress: allowAll.run },
                { label: t('goods.none'), onPress: () => allow(goods, false) },
              ]}
            />
            <Notice message={allowAll.error} />
          </>
        }
        empty={{ icon: 'package-variant-closed', title: t('catalogue:products.empty.onSale') }}
        renderItem={item => (
          <Column style={{ paddingHorizontal: space.md }}>
            <SwitchRow
              key={item.id}
              label={item.name}
              value={goods.some(({ id }) => id === item.id)}
              onChange={allowed => allow([item], allowed)}
            />
          </Column>
        )}
      />
    </Sheet>
  );
}
