import type { ReactNode } from 'react';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import type { Tone } from '@/shared/theme/tokens';

export function SyncCounter({ label, value, tone, testID }: { label: string; value: string; tone?: Tone; testID: string }): ReactNode {
  return (
    <Card gap="xs" style={{ flex: 1 }}>
      <Text variant="small" muted>
        {label}
      </Text>
      <Text variant="figure" tone={tone} testID={testID}>
        {value}
      </Text>
    </Card>
  );
}
