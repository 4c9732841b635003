import { isPayable } from '@pumpside/domain/sale/cartEvents';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { CartLinks } from '@/features/cart/screens/CartPane';
import { stackedBehind } from '@/features/forecourt/tileFace';
import { useLayout } from '@/shared/hooks/useLayout';
import { useServices } from '@/shared/hooks/useServices';
import { useAppNavigation, type TabParams } from '@/shared/navigation/routes';

/** What the Sell tab shows over, or beside, the pumps and the cart. There is one at a time. */
export type Task =
  | { kind: 'cart' | 'search' | 'camera' | 'reviews' | 'shortcuts' | 'pumpNumber' }
  | { kind: 'pump'; pumpNo: number }
  | { kind: 'payment'; saleId: string }
  | { kind: 'receipt'; sale: Sale; besidePumps: boolean };

export interface SellFlow extends CartLinks {
  show(task: Task): void;
  close(): void;
  /** Closes whatever would hide that something has just gone into the cart. */
  makeWay(): void;
  /** Does what a tap on the pump's tile most likely means. */
  openPump(pumpNo: number): void;
  takePayment(sale: Sale): void;
  /** Goes on to what a sale needs next: the cart, a refund or its receipt. Without a sale, back to the pumps. */
  proceed(sale?: Sale): void;
}

const IN_THE_WAY: Task['kind'][] = ['receipt', 'search', 'camera'];

export function useSellFlow(): [Task | null, SellFlow] {
  const { cart, pumpBoard, saleBook } = useServices();
  const navigation = useAppNavigation();
  const { wide, short } = useLayout();
  const [task, setTask] = useState<Task | null>(null);

  const flow = useMemo((): SellFlow => {
    const makeWay = (): void => setTask(shown => (shown && IN_THE_WAY.includes(shown.kind) ? null : shown));
    const openPumpSheet = (pumpNo: number): void => setTask({ kind: 'pump', pumpNo });
    const takePayment = ({ id }: Sale): void => setTask({ kind: 'payment', saleId: id });

    function proceed(sale?: Sale): void {
      if (sale?.settlement === 'refundDue') return takePayment(sale);
      if (sale?.receiptNumber || sale?.state === 'awaitingFuel')
        return setTask({ kind: 'receipt', sale, besidePumps: !short && !cart.store.getState().sale });
      if (sale?.settlement === 'due') cart.openFill(sale.id);
      setTask(sale && isPayable(sale) && !wide ? { kind: 'cart' } : null);
    }

    return {
      ...{ makeWay, openPumpSheet, takePayment, proceed },
      show: setTask,
      close: () => setTask(null),
      addGoods: () => setTask({ kind: 'search' }),
      addCoupon: () => navigation.navigate('CouponScan'),
      openCustomer() {
        const customerId = cart.store.getState().sale?.customerId;
        if (customerId) navigation.navigate('CustomerCard', { customerId });
        else navigation.navigate('CustomerIdentify');
      },
      pay() {
        const { sale } = cart.store.getState();
        if (sale?.lines.length) takePayment(sale);
      },
      openPump(pumpNo) {
        const tile = pumpBoard.tile(pumpNo);
        const { status, sale, liftedNozzleNo } = tile;
        const obvious = (status === 'toPay' || status === 'refund') && liftedNozzleNo === null && stackedBehind(tile) === 0;
        if (sale && obvious && sale.id !== cart.store.getState().sale?.id) proceed(sale);
        else openPumpSheet(pumpNo);
      },
    };
  }, [cart, pumpBoard, navigation, wide, short]);

  // The next sale puts the last one's receipt away.
  useEffect(
    () => cart.store.subscribe((now, before) => now.sale && !before.sale && setTask(shown => (shown?.kind === 'receipt' ? null : shown))),
    [cart]
  );

  // A card may have been charged just before the till stopped.
  useEffect(() => {
    const unanswered = saleBook.open.find(sale => sale.pendingCard !== null);
    if (!unanswered) return;
    if (unanswered.settlement === 'due') cart.openFill(unanswered.id);
    setTask({ kind: 'payment', saleId: unanswered.id });
  }, [cart, saleBook]);

  const { params } = useRoute<RouteProp<TabParams, 'Sell'>>();
  useEffect(() => {
    if (!params?.pumpNo) return;
    setTask({ kind: 'pump', pumpNo: params.pumpNo });
    navigation.setParams({ pumpNo: undefined });
  }, [params, navigation]);

  return [task, flow];
}
