import type { Product } from '@pumpside/domain/catalogue';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PendingTopUpNotice } from '@/features/accounts/screens/PendingTopUpNotice';
import { PumpGrid } from '@/features/forecourt/screens/PumpGrid';
import { PrintFailureNotice } from '@/features/receipts/screens/PrintFailureNotice';
import { Notice } from '@/shared/components/Notice';
import { useLayout } from '@/shared/hooks/useLayout';
import { errorText } from '@/shared/locales/errorText';
import { size, space } from '@/shared/theme/tokens';
import { StatusStrip, STRIP_HEIGHT } from '../components/StatusStrip';
import type { SellFlow } from '../hooks/useSellFlow';
import { usePumpReportError, useTillStatus } from '../hooks/useTillStatus';
import { PHONE_COUNTER_HEIGHT } from './PhoneCounter';
import { QUICK_GOODS_HEIGHT, QuickGoods } from './QuickGoods';

function LiveStatus({ flow, keyboard }: { flow: SellFlow; keyboard: boolean }): ReactNode {
  const onShortcuts = keyboard ? () => flow.show({ kind: 'shortcuts' }) : undefined;
  return <StatusStrip {...useTillStatus()} onReview={() => flow.show({ kind: 'reviews' })} onShortcuts={onShortcuts} />;
}

/** The pumps and the quick keys. Notices come under them, where they move nothing. */
export const ForecourtPane = memo(function ForecourtPane({ flow, onPick }: { flow: SellFlow; onPick(product: Product): void }): ReactNode {
  const { t } = useTranslation('sell');
  const { width, height, wide, short, sideWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const reportError = usePumpReportError();

  // The room comes from the window and not from a measurement, so that the first frame has its pumps.
  const margin = wide && !short ? space.md : space.sm;
  const bars = size.topBar + STRIP_HEIGHT + (short ? size.touch : size.touchLarge) + 1;
  const beneath = !wide ? PHONE_COUNTER_HEIGHT : short ? 0 : QUICK_GOODS_HEIGHT;

  return (
    <View style={styles.pane}>
      <LiveStatus flow={flow} keyboard={wide && !short && Platform.OS === 'web'} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: margin }}>
        <PumpGrid
          width={width - insets.left - insets.right - 2 * margin - (wide ? sideWidth : 0)}
          height={height - insets.top - insets.bottom - bars - beneath - (wide ? margin : 0)}
          onPress={flow.openPump}
        />
        <QuickGoods columns={wide ? 4 : 2} onPick={onPick} />
      </ScrollView>
      <View style={[styles.notices, { marginHorizontal: margin }]}>
        {reportError !== null && <Notice title={t('pumpReportFailed')} message={errorText(reportError)} />}
        <PendingTopUpNotice />
        <PrintFailureNotice />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ pane: { flex: 1 }, notices: { gap: space.xs } });
