import type { Instant } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from '@/features/scanner/components/QrCode';
import { Card } from '@/shared/components/Card';
import { Progress } from '@/shared/components/Progress';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { isBatch, type Issue } from '../couponForm';
import { offerConditions, offerTitle } from '../wording';
import { IssueBadge } from './IssueBadge';

export function IssueCard({ issue, now }: { issue: Issue; now: Instant }): ReactNode {
  const { t } = useTranslation('promotions');
  const facts = offerConditions(issue);
  if (!isBatch(issue)) {
    facts.push(issue.usedAt ? t('single.usedAt', { at: issue.usedAt }) : t(issue.singleUse ? 'single.once' : 'single.often'));
    if (issue.customerName) facts.push(t('single.issuedTo', { name: issue.customerName }));
  }
  return (
    <Card title={isBatch(issue) ? issue.name : issue.id} action={<IssueBadge issue={issue} now={now} />}>
      <Column gap="xs">
        <Text variant="headline">{offerTitle(issue)}</Text>
        <Text muted>{facts.join('\n')}</Text>
      </Column>
      {isBatch(issue) ? (
        <Progress label={t('batch.used', { used: issue.used, size: issue.size })} done={issue.used} total={issue.size} />
      ) : (
        <Column align="center">
          <QrCode value={issue.id} label={t('single.qr')} size={174} />
        </Column>
      )}
    </Card>
  );
}
