import type { AttentionItem } from '@pumpside/domain/api/attention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/shared/api/errors';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { errorText } from '@/shared/locales/errorText';
import { textOf } from '@/shared/locales/i18n';
import { Facts, type Fact } from './Facts';

/** What happened, to whom, and what to do about it. */
export function AttentionCard({ item }: { item: AttentionItem }): ReactNode {
  const { t } = useTranslation('attention');
  const format = useFormat();
  const { kind, details, refusal } = item;
  const worded = (name: string): string | undefined =>
    details[name]
      ?.toString()
      .split(',')
      .map(value => textOf(`attention:${name}.${value.trim()}`))
      .join(', ');
  const missing = kind === 'receiptGap' && { count: Number(details.to) - Number(details.from) + 1 };

  const facts: Fact[] = [
    [t(kind === 'silentTill' ? 'fact.lastContact' : 'fact.at'), format.dateTime(item.at)],
    [t('fact.entity'), worded('entity')],
    ...(['till', 'receiptNumber', 'operator', 'customer', 'cardCode'] as const).map((name): Fact => [t(`fact.${name}`), item[name]]),
    [t('fact.amount'), item.amount !== null && format.money(item.amount)],
    [t('fact.volume'), Boolean(details.volume) && format.litres(Number(details.volume))],
    ...(['grade', 'pumpNo', 'plate', 'note', 'approvedBy', 'otherReceipt'] as const).map((name): Fact => [
      t(`fact.${name}`),
      details[name]?.toString(),
    ]),
    [t('fact.reason'), worded('reason')],
    [t('fact.terms'), worded('terms')],
  ];

  return (
    <Card title={t(`kind.${kind}.title`)} gap="sm">
      <Text>{textOf(`attention:kind.${kind}.what`, { ...details, ...missing })}</Text>
      <Notice tone="warning" message={refusal && errorText(new ApiError(409, refusal))} />
      <Facts facts={facts} />
      <Notice tone="info" title={t('whatToDo')} message={!item.closedAt && t(`kind.${kind}.advice`)} />
    </Card>
  );
}
