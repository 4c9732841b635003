import type { Tier } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { priceText } from '@/features/catalogue/priceText';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';
import type { useRuleExample } from '../hooks/useRuleExample';
import { ruleScope, ruleTitle } from '../wording';

type Example = NonNullable<ReturnType<typeof useRuleExample>>;

export const purchaseText = ({ product, quantity }: Example, format: Format): string =>
  i18n.t(`example.line.${product.unit}`, {
    ns: 'promotions',
    name: product.name,
    quantity,
    price: priceText(format, product, product.price),
  });

export function ExampleCard({ example, tier }: { example: Example | null; tier: Tier | null }): ReactNode {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const title = t(`example.for.${tier ?? 'walkIn'}`);
  if (!example) {
    return (
      <Card title={title} gap="sm">
        <Text variant="small" muted>
          {t('example.waiting')}
        </Text>
      </Card>
    );
  }
  const { beatenBy } = example;
  return (
    <Card title={title} gap="sm">
      <KeyValue label={purchaseText(example, format)} value={format.amount(example.subtotal)} />
      <KeyValue label={t('example.discount')} value={format.amount(-example.discountTotal)} tone="success" />
      <KeyValue label={t('example.total')} value={format.money(example.total)} variant="title" testID="example-total" />
      {beatenBy && <Notice tone="warning" title={t('example.beaten')} message={`${ruleTitle(beatenBy)} · ${ruleScope(beatenBy)}`} />}
      {example.total === 0 && <Notice tone="warning" message={t('example.free')} />}
    </Card>
  );
}
