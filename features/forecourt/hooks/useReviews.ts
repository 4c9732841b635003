import type { ReviewItem } from '@pumpside/domain/forecourt/review';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import type { ReviewList } from '../services/ReviewList';

export function useReviews(): Pick<ReviewList, 'ringUp' | 'explain'> & { open: readonly ReviewItem[] } {
  const { reviews, operators } = useServices();
  return {
    open: useStore(reviews.store, ({ open }) => open),
    ringUp: itemId => reviews.ringUp(itemId),
    explain: (...closing) => operators.withRole('supervisor', () => reviews.explain(...closing)),
  };
}
