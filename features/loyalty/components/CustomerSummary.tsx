import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import type { Account } from '@pumpside/domain/catalogue';
import { cardEnding } from '@pumpside/domain/loyalty/cards';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { CustomerAvatar } from './CustomerAvatar';

interface Props {
  card: CustomerCard;
  /** Buttons for an account that can be used. */
  accountActions?(account: Account): ReactNode;
}

export const CustomerSummary = memo(function CustomerSummary({ card: { customer, accounts }, accountActions }: Props): ReactNode {
  const { t } = useTranslation('loyalty');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card flush testID="customer-summary">
      <Row gap="md" padding="md">
        <CustomerAvatar large initials={customer.initials} tier={customer.tier} />
        <Column gap="none" grow>
          <Text variant="subtitle">{t(`tier.${customer.tier}`)}</Text>
          <Text variant="small" muted>
            {t('summary.ending', { ending: cardEnding(customer.cardCode) })}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="headline" testID="points-balance">
            {format.count(customer.pointsBalance)}
          </Text>
          <Text variant="small" muted>
            {t('summary.points', { count: customer.pointsBalance })}
          </Text>
        </Column>
      </Row>
      {accounts.map(account => (
        <Column key={account.id} padding="md" style={styles.account}>
          <AccountLine account={account} />
          {!customer.blocked && !account.blocked && accountActions?.(account)}
        </Column>
      ))}
    </Card>
  );
});

function AccountLine({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('loyalty');
  const format = useFormat();
  const styles = useStyles();
  const { type, balance, creditLimit, dailyVolumeLimit, volumeUsed, vehiclePlates, blocked } = account;
  const terms = [
    creditLimit > 0 && t('summary.credit', { amount: creditLimit }),
    dailyVolumeLimit !== null && t('summary.leftToday', { volume: Math.max(0, dailyVolumeLimit - volumeUsed) }),
    vehiclePlates.length > 1 ? t('summary.vehicles', { count: vehiclePlates.length }) : vehiclePlates[0],
  ].filter(term => typeof term === 'string');
  return (
    <Row gap="md" align="flex-start">
      <Icon name={type === 'client' ? 'wallet-outline' : 'truck-outline'} />
      <Column gap="xs" grow>
        <Row>
          <Text grow>{t(`accountType.${type}`)}</Text>
          <Text variant="strong" testID="account-balance">
            {format.money(balance)}
          </Text>
        </Row>
        {blocked && <Badge tone="danger" icon="cancel" label={t('blocked')} />}
        {!blocked && terms.length > 0 && (
          <Row wrap gap="none" style={styles.terms}>
            {terms.map(term => (
              <Text key={term} variant="small" muted>
                {term}
              </Text>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  account: { borderTopWidth: 1, borderColor: colors.divider },
  terms: { columnGap: space.md },
}));
