import { priceAt, type Product } from '@pumpside/domain/catalogue';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '@/shared/components/Heading';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { radius, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { useQuickKeys } from '../hooks/useQuickKeys';

/** The heading and two rows of four keys. */
export const QUICK_GOODS_HEIGHT = 228;

export const QuickGoods = memo(function QuickGoods({ columns, onPick }: { columns: 2 | 4; onPick(product: Product): void }): ReactNode {
  const { t } = useTranslation('sell');
  const format = useFormat();
  const styles = useStyles();
  const now = useNow();
  const products = useQuickKeys();
  if (products.length === 0) return null;
  return (
    <View role="group" aria-label={t('quickGoods')}>
      <Heading variant="label" muted style={styles.heading}>
        {t('quickGoods')}
      </Heading>
      <View style={styles.keys}>
        {products.map(product => (
          <View key={product.id} style={[styles.cell, columns === 4 && styles.quarter]}>
            <Touchable onPress={() => onPick(product)} style={styles.key}>
              <Text variant="label" numberOfLines={2}>
                {product.name}
              </Text>
              <Text variant="strong" tone="info">
                {format.piecePrice(priceAt(product, now))}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  heading: { marginTop: space.md, marginBottom: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, marginBottom: -space.xs },
  cell: { width: '50%', minHeight: 80, padding: space.xs },
  quarter: { width: '25%', minHeight: 96 },
  key: {
    flex: 1,
    justifyContent: 'space-between',
    padding: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
}));
