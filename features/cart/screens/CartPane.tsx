import { paymentStarted } from '@pumpside/domain/sale/cartEvents';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useCustomerCard } from '@/features/loyalty/hooks/useCustomerCard';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { shieldLastTap } from '@/shared/hooks/doubleTap';
import { useLayout } from '@/shared/hooks/useLayout';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { space } from '@/shared/theme/tokens';
import { CustomerRow } from '../components/CustomerRow';
import { FillHeader } from '../components/FillHeader';
import { PayButton } from '../components/PayButton';
import { Totals } from '../components/Totals';
import { useCart, useCartEdits } from '../hooks/useCart';
import { CartContents } from './CartContents';

/** Where the cart's buttons lead. Each keeps its identity. */
export interface CartLinks {
  addGoods(): void;
  addCoupon(): void;
  /** Identifies a customer, or shows the attached one's card. */
  openCustomer(): void;
  openPumpSheet(pumpNo: number): void;
  pay(): void;
}

interface Props {
  links: CartLinks;
  /** Takes the place of the lines and the totals while the cart is empty, as the last receipt does. */
  whileEmpty?: { body: ReactNode; action: ReactNode } | null;
}

/** The cart at every size: a column beside the pumps, or the content of a sheet. */
export function CartPane({ links, whileEmpty }: Props): ReactNode {
  const { t } = useTranslation('cart');
  const { wide, short, compact, sideWidth } = useLayout();
  const roomForIcons = !wide || sideWidth >= 340;
  const { sale, waiting } = useCart(view => view);
  const edits = useCartEdits();
  const accounts = useCustomerCard(sale?.customerId ?? null).data?.accounts.length ?? 0;
  const removeCustomer = useStableCallback(() => edits.change({ type: 'customerDetached' }));
  const instead = sale ? null : whileEmpty;
  const fill = sale?.fueling;

  const scroller = useRef<ScrollView>(null);
  const lineCount = sale?.lines.length ?? 0;
  const linesBefore = useRef(lineCount);
  useEffect(() => {
    if (lineCount < linesBefore.current) shieldLastTap();
    if (lineCount > Math.max(1, linesBefore.current) && !short) scroller.current?.scrollToEnd({ animated: false });
    linesBefore.current = lineCount;
  }, [lineCount, short]);

  const additions = useMemo(
    () => (
      <Row>
        <Button grow variant="outline" icon={roomForIcons ? 'plus' : undefined} label={t('addGoods')} onPress={links.addGoods} />
        <Button
          grow
          variant="outline"
          icon={roomForIcons ? 'ticket-percent-outline' : undefined}
          label={t('coupon.add')}
          onPress={links.addCoupon}
        />
      </Row>
    ),
    [t, links, roomForIcons]
  );
  const totals = (sale || !(instead || short)) && <Totals sale={sale} />;
  // In a low window the lines need the room, and Pay shows the total.
  const low = short || compact;

  return (
    <View role="region" aria-label={t('title')} testID="cart" style={styles.pane}>
      <ScrollView
        ref={scroller}
        key={instead ? 'instead' : 'cart'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {fill && (
          <FillHeader
            pumpNo={fill.pumpNo}
            waiting={waiting}
            onTakeIn={edits.takeInDraft}
            onMore={() => links.openPumpSheet(fill.pumpNo)}
            onPutBack={edits.closeFill}
          />
        )}
        <CustomerRow customer={sale?.customer ?? null} accounts={accounts} onOpen={links.openCustomer} onRemove={removeCustomer} />
        {sale && paymentStarted(sale) && <Notice tone="warning" message={t(sale.pendingCard === null ? 'partlyPaid' : 'cardPending')} />}
        {sale ? (
          <CartContents sale={sale} />
        ) : (
          (instead?.body ?? (!short && <EmptyState icon="cart-outline" title={t('empty')} message={t('emptyHelp')} />))
        )}
        {short && additions}
        {low && totals}
      </ScrollView>
      <Divider />
      <View style={[styles.pinned, short && styles.pinnedShort]}>
        {!short && additions}
        {!low && totals}
        {instead?.action ?? <PayButton sale={sale} onPress={links.pay} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
  pinned: { gap: space.sm, padding: space.md, paddingTop: space.sm },
  pinnedShort: { paddingBottom: space.sm },
});
