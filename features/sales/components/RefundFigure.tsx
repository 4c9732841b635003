import type { Cents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { radius } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';

export function RefundFigure({ label, amount }: { label: string; amount: Cents }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Column accessible role="status" testID="refund-figure" gap="none" padding="md" align="center" style={styles.ground}>
      <Text variant="strong" tone="refund" align="center">
        {label}
      </Text>
      <Text variant="figure" tone="refund">
        {format.money(amount)}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ tones }) => ({ ground: { borderRadius: radius.md, backgroundColor: tones.refund.soft } }));
