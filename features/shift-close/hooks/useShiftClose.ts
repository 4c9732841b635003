import type { Cents } from '@pumpside/domain/money';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { useAppNavigation } from '@/shared/navigation/routes';
import type { Blocker } from '../services/CloseBlockers';

interface ShiftClose {
  blockers: Blocker[];
  unsentCount: number;
  reviewCount: number;
  metersUnreachable: boolean;
  /** Null on a till whose drawer opens by hand. */
  openDrawer: Action | null;
  close: Action<[countedCash: Cents]>;
}

export function useShiftClose(): ShiftClose {
  const { closeBlockers, shiftReports, outbox, reviews, controller, printing } = useServices();
  const navigation = useAppNavigation();
  const [blockers, setBlockers] = useState(() => closeBlockers.list());
  useEffect(() => {
    const update = (): void => setBlockers(before => replaceEqualDeep(before, closeBlockers.list()));
    update();
    return closeBlockers.watch(update);
  }, [closeBlockers]);
  const openDrawer = useAction(() => printing.openDrawer());

  return {
    blockers,
    unsentCount: useStore(outbox.store, ({ pending, failed }) => pending + failed),
    reviewCount: useStore(reviews.store, ({ open }) => open.length),
    metersUnreachable: useStore(controller.store, ({ link }) => link !== 'connected' && link !== 'notSetUp'),
    openDrawer: useStore(printing.store, ({ setup }) => setup.printer !== null && setup.opensDrawer) ? openDrawer : null,
    close: useAction(async countedCash => {
      const shift = await shiftReports.closeShift(countedCash);
      navigation.navigate('ShiftReport', { shiftId: shift.id });
    }),
  };
}
