import type { Receipt } from '@pumpside/domain/receipts/receipt';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { radius, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { ReceiptRows } from './ReceiptRows';

function Lines({ lines }: { lines: readonly string[] }): ReactNode {
  return (
    lines.length > 0 && (
      <Text variant="small" muted align="center">
        {lines.join('\n')}
      </Text>
    )
  );
}

export const ReceiptPaper = memo(function ReceiptPaper({ receipt }: { receipt: Receipt }): ReactNode {
  const styles = useStyles();
  const { seller, sellerDetails, title, number, sections, footer } = receipt;
  return (
    <View testID="receipt" style={styles.paper}>
      <Text variant="strong" align="center">
        {seller}
      </Text>
      <Lines lines={sellerDetails} />
      {sections.map((section, index) => {
        const heading = index === 0 ? { label: title, value: number ?? undefined } : section.title && { label: section.title };
        return (
          <View key={index} style={styles.section}>
            <ReceiptRows rows={heading ? [{ ...heading, style: 'strong' }, ...section.rows] : section.rows} />
          </View>
        );
      })}
      {footer.length > 0 && (
        <View style={styles.section}>
          <Lines lines={footer} />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  section: { gap: 2, marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderColor: colors.divider },
}));
