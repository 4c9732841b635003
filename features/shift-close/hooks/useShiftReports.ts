import type { Shift } from '@pumpside/domain/counter/shift';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { StoredReceipt } from '@/features/receipts/repositories/ReceiptRepository';
import { useShift } from '@/features/shifts/hooks/useShift';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { useAppNavigation } from '@/shared/navigation/routes';

const PAGE = 20;

export function useClosedShifts(): UseInfiniteQueryResult<Shift[]> {
  const { shiftReports } = useServices();
  return useInfiniteQuery({
    queryKey: ['closedShifts', useShift()?.id],
    queryFn: ({ pageParam }) => shiftReports.closedShifts(PAGE, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === PAGE ? pages.length * PAGE : null),
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}

export function useTakeXReport(): Action {
  const { shiftReports } = useServices();
  const navigation = useAppNavigation();
  return useAction(async () => {
    const { subjectId } = await shiftReports.takeXReport();
    navigation.navigate('ShiftReport', { shiftId: subjectId });
  });
}

export interface ReportsOfShift {
  shift: Shift | null;
  /** Oldest first, so a Z-report is last. */
  reports: StoredReceipt[];
}

export function useReportsOfShift(shiftId: string): UseQueryResult<ReportsOfShift> {
  const { shiftReports, receipts } = useServices();
  return useQuery({
    queryKey: ['reportsOfShift', shiftId],
    queryFn: async () => ({ shift: await shiftReports.find(shiftId), reports: await receipts.about(shiftId) }),
    gcTime: 0,
  });
}
