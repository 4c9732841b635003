import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { itemCount } from '../itemCount';

interface Props {
  pumpNo: number;
  /** The draft that the fill has pushed aside. */
  waiting: Sale | null;
  onTakeIn(): void;
  onMore(): void;
  onPutBack(): void;
}

/** Says that the cart shows an unpaid fill, and not the sale that was being built. */
export function FillHeader({ pumpNo: pump, waiting, onTakeIn, onMore, onPutBack }: Props): ReactNode {
  const { t } = useTranslation('cart');
  const styles = useStyles();
  return (
    <>
      <Row gap="none" style={styles.header}>
        <Icon name="gas-station" size={20} tone="due" />
        <Text variant="strong" tone="due" grow style={styles.title}>
          {t('fill.title', { pump })}
        </Text>
        <IconButton icon="dots-horizontal" label={t('fill.more', { pump })} onPress={onMore} />
        <IconButton icon="arrow-u-left-top" label={t('fill.putBack', { pump })} onPress={onPutBack} />
      </Row>
      {waiting && (
        <Notice
          tone="info"
          icon="cart-outline"
          message={waiting.lines.length > 0 ? t('fill.itemsWaiting', { count: itemCount(waiting) }) : t('fill.cardWaiting')}
          action={{ label: t('fill.takeIn'), onPress: onTakeIn }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  header: { paddingLeft: 12, borderRadius: radius.md, backgroundColor: tones.due.soft },
  title: { marginLeft: space.sm },
}));
