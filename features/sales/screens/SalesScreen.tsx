import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrintFailureNotice } from '@/features/receipts/screens/PrintFailureNotice';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListDetail, useSideBySide } from '@/shared/components/ListDetail';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAppNavigation, type TabParams } from '@/shared/navigation/routes';
import { space } from '@/shared/theme/tokens';
import { useWaitingCardRefund } from '../hooks/useCorrection';
import { SaleDetail, type SaleDetailExtras } from './SaleDetail';
import { SaleList } from './SaleList';

function WaitingRefundNotice(): ReactNode {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const waiting = useWaitingCardRefund();
  if (!waiting) return null;
  const { saleId, kind } = waiting.order;
  return (
    <View style={styles.notice}>
      <Notice
        tone="refund"
        icon="credit-card-refund-outline"
        message={t('card.waiting', { amount: waiting.amount })}
        action={{ label: t('card.finish'), onPress: () => navigation.navigate('Correction', { saleId, kind }) }}
      />
    </View>
  );
}

export function SalesScreen(extras: SaleDetailExtras): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const sideBySide = useSideBySide();
  const { params } = useRoute<RouteProp<TabParams, 'Sales'>>();
  const [openId, setOpenId] = useState(params?.saleId);
  useEffect(() => {
    if (params?.saleId) setOpenId(params.saleId);
  }, [params]);

  return (
    <Screen title={t('common:tab.Sales')} onBack={openId && !sideBySide ? () => setOpenId(undefined) : undefined}>
      <WaitingRefundNotice />
      <PrintFailureNotice style={styles.notice} />
      <ListDetail
        list={<SaleList openId={openId} onOpen={setOpenId} />}
        detail={openId && <SaleDetail key={openId} saleId={openId} {...extras} />}
        placeholder={<EmptyState icon="gesture-tap" title={t('detail.choose')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm } });
