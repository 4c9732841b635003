import type { Sale } from '@pumpside/domain/sale/sale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CustomerAvatar } from '@/features/loyalty/components/CustomerAvatar';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';

interface Props {
  customer: Sale['customer'];
  accounts: number;
  onOpen(): void;
  onRemove(): void;
}

export const CustomerRow = memo(function CustomerRow({ customer, accounts, onOpen, onRemove }: Props): ReactNode {
  const { t } = useTranslation(['cart', 'loyalty']);
  const styles = useStyles();
  if (!customer)
    return <Button variant="outline" icon="account-plus-outline" label={t('customer.add')} onPress={onOpen} style={styles.empty} />;

  const points = t('customer.points', { count: customer.pointsBalance });
  return (
    <View testID="cart-customer" style={[styles.row, customer.tier === 'gold' && styles.gold]}>
      <Touchable accessibilityHint={t('customer.open')} onPress={onOpen} style={styles.card}>
        <CustomerAvatar initials={customer.initials} tier={customer.tier} />
        <Column gap="none" grow>
          <Text variant="label">{t(`loyalty:tier.${customer.tier}`)}</Text>
          <Text variant="small" muted numberOfLines={1}>
            {accounts > 0 ? `${points} · ${t('customer.accounts', { count: accounts })}` : points}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label={t('customer.remove')} onPress={onRemove} />
    </View>
  );
});

const useStyles = makeStyles(({ tones }) => ({
  empty: { minHeight: size.touchLarge, borderStyle: 'dashed' },
  row: {
    minHeight: size.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: tones.info.soft,
  },
  gold: { backgroundColor: tones.warning.soft },
  card: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12, paddingVertical: space.xs },
}));
