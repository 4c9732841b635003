import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import type { StoredReceipt } from '../repositories/ReceiptRepository';

const useRecentReceipt = (subjectId: string): StoredReceipt | undefined =>
  useStore(useServices().receipts.store, ({ recent }) => recent.find(stored => stored.subjectId === subjectId));

/** All that has been issued about a sale, top-up, cash movement or shift, oldest first. */
export function useReceipts(subjectId: string, enabled: boolean = true): UseQueryResult<StoredReceipt[]> {
  const { receipts } = useServices();
  const latestId = useRecentReceipt(subjectId)?.id;
  return useQuery({ queryKey: ['receipts', subjectId, latestId], queryFn: () => receipts.about(subjectId), enabled, gcTime: 0 });
}

/** One that has just been issued is there in the first frame. Null if there is none. */
export function useLatestReceipt(subjectId: string): { data: StoredReceipt | null | undefined; error: unknown; refetch(): unknown } {
  const recent = useRecentReceipt(subjectId);
  const { data, error, refetch } = useReceipts(subjectId, !recent);
  return { data: recent ?? (data && (data.at(-1) ?? null)), error, refetch };
}
