import type { ReceiptRow } from '@pumpside/domain/receipts/receipt';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme/tokens';

const VARIANTS = { plain: 'small', detail: 'small', strong: 'label', total: 'title' } as const;

export function ReceiptRows({ rows }: { rows: readonly ReceiptRow[] }): ReactNode {
  return rows.map(({ label, value, style }, index) => {
    const look = { variant: VARIANTS[style ?? 'plain'], muted: style === 'detail' };
    return (
      <View key={index} accessible testID="receipt-row" style={[styles.row, style === 'detail' && styles.detail]}>
        <Text grow {...look}>
          {label}
        </Text>
        {value ? (
          <Text align="right" style={styles.value} {...look}>
            {value}
          </Text>
        ) : null}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  detail: { paddingLeft: 12 },
  value: { maxWidth: '70%' },
});
