import { isInTextField, useKeys } from '@/shared/hooks/useKeys';
import { useServices } from '@/shared/hooks/useServices';
import { SHORTCUT_NAMES, SHORTCUTS, type Shortcut } from '../shortcuts';
import type { SellFlow } from './useSellFlow';

export function useShortcuts(flow: SellFlow): void {
  const { operators } = useServices();
  const actions: Record<Shortcut, () => void> = {
    help: () => flow.show({ kind: 'shortcuts' }),
    search: flow.addGoods,
    pump: () => flow.show({ kind: 'pumpNumber' }),
    customer: flow.openCustomer,
    coupon: flow.addCoupon,
    pay: flow.pay,
    lock: () => operators.lock(),
  };
  useKeys(event => {
    const name = event.key === '?' && !isInTextField(event) ? 'help' : SHORTCUT_NAMES.find(known => SHORTCUTS[known] === event.key);
    if (!name || event.altKey || event.ctrlKey || event.metaKey) return false;
    actions[name]();
    return true;
  });
}
