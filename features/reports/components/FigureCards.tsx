import type { ReactNode } from 'react';
import { Card } from '@/shared/components/Card';
import { useSideBySide } from '@/shared/components/ListDetail';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { Tone } from '@/shared/theme/tokens';

export interface Figure {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

/** Two to a row, or four where there is room. */
export function FigureCards({ figures }: { figures: readonly Figure[] }): ReactNode {
  const roomy = useSideBySide();
  const longest = Math.max(...figures.map(({ value }) => value.length));
  return (
    <Row wrap align="stretch">
      {figures.map(({ label, value, note, tone }) => (
        <Card key={label} role="group" aria-label={label} gap="xs" style={{ flexGrow: 1, flexBasis: roomy ? '20%' : '40%' }}>
          <Text variant="small" muted>
            {label}
          </Text>
          <Text variant={longest <= (roomy ? 11 : 8) ? 'headline' : longest <= (roomy ? 14 : 11) ? 'subtitle' : 'label'}>{value}</Text>
          {note ? (
            <Text variant="caption" tone={tone} muted>
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}
