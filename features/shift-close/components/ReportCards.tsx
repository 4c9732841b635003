import type { Receipt } from '@pumpside/domain/receipts/receipt';
import type { ReactNode } from 'react';
import { ReceiptRows } from '@/features/receipts/components/ReceiptRows';
import { Card } from '@/shared/components/Card';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';

/** The drawer, the card terminal, the grades and the nozzles: what is checked against something outside the till. */
const CHECKED_SECTIONS = 4;

/** The stored report with a card for each section, which reads better on a screen than a metre of paper. */
export function ReportCards({ report: { seller, number, sections } }: { report: Receipt }): ReactNode {
  const { wide } = useLayout();
  const cards = sections.map(({ title = seller, rows }, index) => (
    <Card key={index} role="group" aria-label={title} title={title} action={index === 0 && <Text muted>{number}</Text>} gap="xs">
      <ReceiptRows rows={rows} />
    </Card>
  ));
  if (!wide) return cards;
  return (
    <Row gap="md" align="flex-start">
      <Column grow>{cards.slice(0, -CHECKED_SECTIONS)}</Column>
      <Column grow>{cards.slice(-CHECKED_SECTIONS)}</Column>
    </Row>
  );
}
