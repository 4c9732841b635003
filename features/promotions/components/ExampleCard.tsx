import type { Tier } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { priceText } from '@/features/catalogue/priceText';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import type { useRuleExample } from '../hooks/useRuleExample';
import { ruleScope, ruleTitle } from '../wording';

export function ExampleCard({ example, tier }: { example: ReturnType<typeof useRuleExample>; tier: Tier | null }): ReactNode {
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
  const { product, quantity, beatenBy } = example;
  const line = t(`example.line.${product.unit}`, { name: product.name, quantity, price: priceText(format, product, product.price) });
  return (
    <Card title={title} gap="sm">
      <KeyValue label={line} value={format.amount(example.subtotal)} />
      <KeyValue label={t('example.discount')} value={format.amount(-example.discountTotal)} tone="success" />
      <KeyValue label={t('example.total')} value={format.money(example.total)} variant="title" testID="example-total" />
      {beatenBy && <Notice tone="warning" title={t('example.beaten')} message={`${ruleTitle(beatenBy)} · ${ruleScope(beatenBy)}`} />}
      {example.total === 0 && <Notice tone="warning" message={t('example.free')} />}
    </Card>
  );
}
